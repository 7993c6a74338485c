from dataclasses import dataclass
from datetime import timedelta

from behalfly.documents.models import Document, DocumentKind
from behalfly.files.content_types import PDF_OR_DOCX
from behalfly.files.service import store_file
from behalfly.users.models import User
from dev.seed.context import SeedContext
from dev.seed.pdf import render_pdf


@dataclass(frozen=True)
class Revision:
    age_days: int
    body: str
    notes: str


MAYA_EXPERIENCE = """
EXPERIENCE
Senior Product Designer, Carewell Clinics
- Redesigned clinic booking, which raised completed bookings by 31%.
- Built the design system that four product teams use.

Product Designer, Tally Payments
- Cut merchant onboarding from three days to 20 minutes.

EDUCATION
BA Interaction Design, Glasgow School of Art
"""

MAYA_RESUMES = [
    Revision(77, f"Product Designer\n{MAYA_EXPERIENCE}", "First draft, from our intake call."),
    Revision(
        42,
        f"Senior Product Designer, London\n{MAYA_EXPERIENCE}",
        "Cut to one page, with a result for every role.",
    ),
    Revision(
        14,
        f"Senior Product Designer for health and payments, London\n{MAYA_EXPERIENCE}",
        "Aimed at **health and fintech** roles.\n\n"
        "- Leads with the clinic booking redesign\n"
        "- Adds your design system work\n"
        "- Links to [your portfolio](https://example.com/maya)",
    ),
]

MAYA_COVER_LETTER = Revision(
    5,
    "Dear hiring team,\n\nI have spent four years making it easier to see a doctor. At Carewell, "
    "my redesign of clinic booking raised completed bookings by 31%, and I would like to do the "
    "same for Northwind Health's patients.\n\nYours sincerely,\nMaya Chen",
    "Opens with the booking case study, since that is the team they are hiring for.",
)

MAYA_HEADLINE = "Senior Product Designer | Health and payments | Design systems"
MAYA_SUMMARY = (
    "I design the parts of a product that people cannot afford to get wrong: booking a doctor, "
    "taking a payment. Most recently I raised completed clinic bookings by 31%."
)
MAYA_PROFILE = Revision(
    30,
    f"{MAYA_HEADLINE}\n\n{MAYA_SUMMARY}",
    f"## Headline\n\n{MAYA_HEADLINE}\n\n## About\n\n{MAYA_SUMMARY}",
)

JONAS_RESUMES = [
    Revision(77, "Backend Engineer\n\nEight years of Python, Go and PostgreSQL.", "First draft."),
    Revision(
        35,
        "Senior Backend Engineer\n\nLed a billing migration for 2 million accounts.",
        "Moves the billing migration to the top.",
    ),
]

ROSA_RESUME = Revision(
    77, "Data Analyst\n\nBuilt the forecasts behind a 40-store retail chain.", "First draft."
)


async def seed_history(
    context: SeedContext, client: User, kind: DocumentKind, title: str, revisions: list[Revision]
) -> None:
    for version, revision in enumerate(revisions, start=1):
        file = await store_file(
            context.session,
            context.gateways.storage,
            render_pdf(client.name, revision.body),
            name=f"{client.name} - {title}.pdf",
            accepted_types=PDF_OR_DOCX,
            client_id=client.id,
            uploader_id=context.writer.id,
        )
        context.session.add(
            Document(
                client_id=client.id,
                kind=kind,
                title=title,
                version=version,
                notes=revision.notes,
                file=file,
                author=context.writer,
                created_at=context.now - timedelta(days=revision.age_days),
            )
        )


async def seed_documents(context: SeedContext) -> None:
    histories = [
        (context.maya, DocumentKind.RESUME, "Resume", MAYA_RESUMES),
        (context.maya, DocumentKind.COVER_LETTER, "Northwind Health", [MAYA_COVER_LETTER]),
        (context.maya, DocumentKind.PROFILE, "LinkedIn profile", [MAYA_PROFILE]),
        (context.jonas, DocumentKind.RESUME, "Resume", JONAS_RESUMES),
        (context.rosa, DocumentKind.RESUME, "Resume", [ROSA_RESUME]),
    ]
    for client, kind, title, revisions in histories:
        await seed_history(context, client, kind, title, revisions)
