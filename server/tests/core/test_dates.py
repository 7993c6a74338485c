from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import select

from behalfly.core.dates import get_day_start, get_week_start, select_local_date, to_local_date


@pytest.mark.parametrize(
    ("text", "timezone"),
    [("2027-01-09T07:30Z", "America/Los_Angeles"), ("2027-01-07T11:30Z", "Pacific/Auckland")],
)
async def test_instant_near_midnight_is_on_the_local_date(session_factory, text, timezone):
    instant = datetime.fromisoformat(text)

    async with session_factory() as session:
        sql_date = await session.scalar(select(select_local_date(instant, timezone)))

    assert to_local_date(instant, timezone) == sql_date == date(2027, 1, 8)


@pytest.mark.parametrize("day", [date(2026, 12, 28), date(2027, 1, 3)])
def test_week_starts_on_monday(day):
    assert get_week_start(day) == date(2026, 12, 28)


def test_day_on_which_daylight_saving_starts_has_23_hours():
    start, end = (get_day_start(date(2027, 3, day), "America/Los_Angeles") for day in (14, 15))

    assert end - start == timedelta(hours=23)
