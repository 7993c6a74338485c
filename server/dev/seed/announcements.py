from datetime import timedelta

from behalfly.announcements.models import Announcement
from behalfly.core.dates import get_day_start, to_local_date
from dev.seed.context import SeedContext

# The text, and the days from today on which it starts and stops showing.
ANNOUNCEMENTS = [
    ("New: see the exact resume and cover letter that went out with each application.", -20, -12),
    (
        "Salary workshop on Friday at 5 pm. Bring your questions about offers, equity and "
        "counter-offers, and Daniel will work through them live.",
        -1,
        7,
    ),
    ("Our offices close for a training day next week. We will answer messages after it.", 8, 12),
]


async def seed_announcements(context: SeedContext) -> None:
    timezone = context.admin.timezone
    today = to_local_date(context.now, timezone)
    context.session.add_all(
        Announcement(
            text=text,
            starts_at=get_day_start(today + timedelta(days=start_offset), timezone)
            + timedelta(hours=9),
            ends_at=get_day_start(today + timedelta(days=end_offset), timezone),
            is_push_queued=start_offset < 0,
            created_by=context.admin.id,
        )
        for text, start_offset, end_offset in ANNOUNCEMENTS
    )
