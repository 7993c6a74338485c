"""The seeded clients' job searches."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import cycle

from behalfly.applications.models import ApprovalState


@dataclass(frozen=True)
class Job:
    company: str
    role_title: str
    # Each status in order, with its age in days.
    history: dict[str, int]
    notes: str = ""
    salary_note: str | None = None
    approval: ApprovalState | None = None
    decline_reason: str | None = None
    has_confirmation: bool = False


COMPANIES = [
    "Alder Energy",
    "Brightwell",
    "Copperleaf",
    "Dovetail Homes",
    "Evergreen Pensions",
    "Foxglove Health",
    "Granary",
    "Halcyon Travel",
    "Inkwell Learning",
    "Juniper Pay",
    "Kestrel Insurance",
    "Larkspur",
    "Meridian Rail",
    "Nimbus Retail",
    "Oakmere",
    "Pebble Finance",
    "Quayside Media",
    "Redwing Logistics",
    "Saltmarsh",
    "Tidewater Labs",
    "Upland Foods",
    "Verity Legal",
    "Wren Mobility",
    "Yarrow Care",
    "Zephyr Cloud",
    "Ashgrove Digital",
    "Bluebell Bank",
    "Cinder Games",
    "Driftwood Studio",
    "Ember Telecom",
    "Fieldstone",
    "Gable Property",
    "Heron Analytics",
    "Ivybridge",
    "Jetty Software",
    "Kiln & Co",
    "Linden Pharmacy",
    "Moorland",
]


def build_routine_jobs(role_titles: Sequence[str], histories: list[dict[str, int]]) -> list[Job]:
    return list(map(Job, COMPANIES, cycle(role_titles), histories))


def build_unanswered(*ages: int) -> list[dict[str, int]]:
    return [{"applied": age} for age in ages]


def build_rejected(*ages: int) -> list[dict[str, int]]:
    return [{"applied": age, "rejected": age - 9} for age in ages]


MAYA_JOBS = [
    Job(
        "Northwind Health",
        "Senior Product Designer",
        {"applied": 4, "screening": 2, "interview": 0},
        notes="They liked the clinic booking case study. Lead with it.",
        salary_note="Range is £85–95k. Ask for £93k.",
        has_confirmation=True,
    ),
    Job(
        "Lumen Bank",
        "Design Lead, Payments",
        {"applied": 37, "screening": 30, "interview": 22, "offer": 1},
        notes="The written offer is in your inbox. Talk to Daniel before you reply.",
        salary_note="£98k base and a 10% bonus. There is room on the base.",
        has_confirmation=True,
    ),
    Job(
        "Fernway",
        "Staff Designer",
        {"applied": 3, "screening": 1},
        notes="Their recruiter will call about notice period and salary.",
    ),
    Job("Orbital Labs", "Product Designer", {"applied": 2}, has_confirmation=True),
    Job(
        "Harbor & Pine",
        "UX Manager",
        {"planned": 2},
        notes="You would manage four designers, which is new for you. Two office days a week.",
        salary_note="£90–100k",
        approval=ApprovalState.PENDING,
    ),
    Job(
        "Solace Clinics",
        "Principal Designer",
        {"planned": 2},
        notes="Fully remote, and very close to your booking work.",
        approval=ApprovalState.PENDING,
    ),
    Job("Tandem Money", "Lead Product Designer", {"planned": 3}, approval=ApprovalState.APPROVED),
    Job(
        "Luckystar",
        "Senior Product Designer",
        {"planned": 6},
        approval=ApprovalState.DECLINED,
        decline_reason="Not interested in this company",
    ),
    Job("Marlowe Systems", "Design Systems Lead", {"planned": 3}),
    Job("Pennywise", "Senior UX Designer", {"planned": 5}),
    *build_routine_jobs(
        ["Senior Product Designer", "Lead Designer", "Senior UX Designer", "Service Designer"],
        [
            *build_unanswered(2, 2, 2, 3, 3, 3, 4, 4, 4, 8, 9, 10, 16, 17, 23, 29, 31, 44, 51),
            *build_unanswered(52, 58, 64, 66),
            *build_rejected(24, 38, 45, 53, 59, 65),
            *({"applied": age, "screening": age - 5} for age in (9, 11, 18, 25)),
            {"applied": 11, "screening": 8, "interview": 3},
            {"applied": 32, "interview": 7},
            {"applied": 39, "screening": 32, "interview": 25, "rejected": 15},
            {"applied": 60, "screening": 52, "rejected": 46},
            {"applied": 46, "withdrawn": 36},
        ],
    ),
]

JONAS_JOBS = [
    Job(
        "Parcelio",
        "Senior Backend Engineer",
        {"applied": 31, "screening": 24, "interview": 16, "offer": 2},
        salary_note="£105k and options. They expect a counter-offer.",
    ),
    Job("Ledgerline", "Staff Engineer, Billing", {"planned": 1}, approval=ApprovalState.APPROVED),
    *build_routine_jobs(
        ["Senior Backend Engineer", "Platform Engineer", "Staff Software Engineer"],
        [
            *build_unanswered(0, 0, 0, 0, 0, 1, 2, 3, 7, 8, 10, 15, 17, 22, 30, 36, 43, 50, 57),
            *build_rejected(23, 37, 46, 64),
            {"applied": 14, "screening": 6},
            {"applied": 51, "screening": 44, "interview": 38, "rejected": 29},
        ],
    ),
]

ROSA_JOBS = build_routine_jobs(
    ["Data Analyst", "Senior Insights Analyst", "Analytics Engineer"],
    [
        *build_unanswered(0, 0, 0, 0, 1, 8, 9, 16, 22, 29, 37, 44),
        *build_rejected(18, 52, 65),
        {"applied": 10, "screening": 3},
        {"planned": 1},
    ],
)
