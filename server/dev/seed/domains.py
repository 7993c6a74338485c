"""The seed function of every domain, in dependency order."""

from dev.seed.announcements import seed_announcements
from dev.seed.applications import seed_applications
from dev.seed.attendance import seed_attendance
from dev.seed.chat import seed_chat
from dev.seed.documents import seed_documents
from dev.seed.progress import seed_progress
from dev.seed.schedule import seed_schedule

DOMAIN_SEEDERS = [
    seed_documents,
    seed_applications,
    seed_chat,
    seed_schedule,
    seed_announcements,
    seed_attendance,
    seed_progress,
]
