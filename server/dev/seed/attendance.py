from datetime import timedelta
from random import Random

from behalfly.attendance.models import Attendance, Office
from behalfly.core.dates import get_day_start, to_local_date
from dev.seed.context import SeedContext

OFFICE_NAMES = ["London", "Manchester"]
WORKDAYS_PER_WEEK = 5


async def seed_attendance(context: SeedContext) -> None:
    """Seed the last two weeks. Nobody is checked in today."""
    context.session.add_all(Office(name=name) for name in OFFICE_NAMES)
    await context.session.flush()

    random = Random(0)
    for member in [context.recruiter, context.writer, context.coach, context.admin]:
        today = to_local_date(context.now, member.timezone)
        days = [today - timedelta(days=age_days) for age_days in range(1, 15)]
        workdays = [day for day in days if day.weekday() < WORKDAYS_PER_WEEK]
        for index, day in enumerate(workdays):
            arrival = timedelta(hours=8, minutes=random.randint(35, 70))
            check_in_at = get_day_start(day, member.timezone) + arrival
            duration = timedelta(hours=8, minutes=random.randint(0, 55))
            is_check_out_missing = index == 2
            context.session.add(
                Attendance(
                    user_id=member.id,
                    office="Manchester" if member is context.coach else "London",
                    timezone=member.timezone,
                    check_in_at=check_in_at,
                    check_out_at=None if is_check_out_missing else check_in_at + duration,
                    is_superseded=is_check_out_missing,
                )
            )
