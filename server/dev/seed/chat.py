from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from behalfly.applications.submissions import find_resume_id
from behalfly.chat.models import Conversation, ConversationSection, Message
from behalfly.chat.participants import select_participant_ids
from behalfly.chat.unread import advance_read_mark
from behalfly.files.content_types import PDF_OR_IMAGE
from behalfly.files.service import store_file
from behalfly.users.models import User
from dev.seed.context import SeedContext
from dev.seed.pdf import render_pdf

HOUR_MINUTES = 60
DAY_MINUTES = 24 * HOUR_MINUTES

INTERVIEW_BRIEF = (
    "Senior Product Designer, Northwind Health\n\n"
    "You will meet the head of design and a product manager for one hour. Bring one case study: "
    "they asked about the clinic booking redesign by name."
)


@dataclass(frozen=True)
class SeedMessage:
    sender: User
    age_minutes: int
    text: str = ""
    attachment_id: UUID | None = None
    document_id: UUID | None = None


async def seed_conversation(
    context: SeedContext,
    client: User,
    section: ConversationSection,
    messages: list[SeedMessage],
    unread_count: int = 0,
) -> None:
    session = context.session
    result = await session.scalars(
        select(Conversation).filter_by(client_id=client.id, section=section)
    )
    conversation = result.one()
    for sequence, message in enumerate(messages, start=1):
        conversation.last_sequence = conversation.last_revision = sequence
        conversation.message_count = sequence
        conversation.last_message_at = context.now - timedelta(minutes=message.age_minutes)
        session.add(
            Message(
                id=uuid4(),
                conversation_id=conversation.id,
                sender_id=message.sender.id,
                sequence=sequence,
                revision=sequence,
                text=message.text,
                attachment_id=message.attachment_id,
                document_id=message.document_id,
                sent_at=conversation.last_message_at,
            )
        )
    for participant in await session.scalars(
        select(User).where(User.id.in_(select_participant_ids(conversation.id)))
    ):
        await advance_read_mark(session, participant, conversation.id, len(messages) - unread_count)


async def seed_maya_conversations(context: SeedContext) -> None:
    maya, priya, tom, daniel = context.maya, context.recruiter, context.writer, context.coach
    brief = await store_file(
        context.session,
        context.gateways.storage,
        render_pdf("Interview brief", INTERVIEW_BRIEF),
        name="Interview brief.pdf",
        accepted_types=PDF_OR_IMAGE,
        client_id=maya.id,
        uploader_id=priya.id,
    )
    general_messages = [
        SeedMessage(priya, 69 * DAY_MINUTES, "Welcome, Maya! Ask us anything here."),
        SeedMessage(maya, DAY_MINUTES + 50, "Is this worth a try? https://example.com/jobs/4821"),
        SeedMessage(priya, DAY_MINUTES + 42, "Yes, it’s a strong match. I’m on it."),
        SeedMessage(priya, 34, "Good news: Northwind wants to interview you next week."),
        SeedMessage(priya, 33, attachment_id=brief.id),
        SeedMessage(maya, 30, "Brilliant! An afternoon works best for me."),
        SeedMessage(priya, 26, "It’s booked. You’ll find it in your schedule."),
        SeedMessage(daniel, 12, "Congratulations! We’ll rehearse the case study before then."),
    ]
    await seed_conversation(context, maya, ConversationSection.GENERAL, general_messages, 2)

    resume_id = await find_resume_id(context.session, maya, context.now.date())
    resume_messages = [
        SeedMessage(tom, 14 * DAY_MINUTES, "Version 3 is ready for you."),
        SeedMessage(
            maya,
            DAY_MINUTES + 2 * HOUR_MINUTES,
            "Could we mention that I mentored two junior designers?",
            document_id=resume_id,
        ),
        SeedMessage(tom, DAY_MINUTES, "Good idea. I’ll add it to the next version."),
    ]
    await seed_conversation(context, maya, ConversationSection.RESUME_UPDATES, resume_messages, 1)


async def seed_chat(context: SeedContext) -> None:
    await seed_maya_conversations(context)

    jonas, rosa, priya = context.jonas, context.rosa, context.recruiter
    jonas_messages = [
        SeedMessage(priya, DAY_MINUTES, "The written offer is in. Congratulations, Jonas!"),
        SeedMessage(jonas, 3 * HOUR_MINUTES + 1, "Thank you! The base is lower than I hoped."),
        SeedMessage(jonas, 3 * HOUR_MINUTES, "Should I counter before our salary review?"),
    ]
    await seed_conversation(context, jonas, ConversationSection.GENERAL, jonas_messages, 2)

    rosa_messages = [
        SeedMessage(rosa, 4 * DAY_MINUTES + 20, "I’m open to hybrid roles in Bristol too."),
        SeedMessage(priya, 4 * DAY_MINUTES, "Noted. That opens up quite a few."),
    ]
    await seed_conversation(context, rosa, ConversationSection.GENERAL, rosa_messages)
