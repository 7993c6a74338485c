from datetime import date, datetime, timedelta

import pytest
from sqlalchemy import select

from behalfly.core.dates import get_day_start, get_week_start, select_local_date, to_local_date
from behalfly.core.fields import get_timezone_names


@pytest.mark.parametrize(
    ("instant", "timezone"),
    [("2027-01-09T07:30Z", "America/Los_Angeles"), ("2027-01-07T11:30Z", "Pacific/Auckland")],
)
def test_instant_near_midnight_is_on_the_local_date(instant, timezone):
    assert to_local_date(datetime.fromisoformat(instant), timezone) == date(2027, 1, 8)


@pytest.mark.parametrize("day", [date(2026, 12, 28), date(2027, 1, 3)])
def test_week_starts_on_monday(day):
    assert get_week_start(day) == date(2026, 12, 28)


def test_day_on_which_daylight_saving_starts_has_23_hours():
    start, end = (get_day_start(date(2027, 3, day), "America/Los_Angeles") for day in (14, 15))

    assert end - start == timedelta(hours=23)


async def test_postgresql_agrees_on_the_date_in_every_accepted_time_zone(session_factory):
    instant = datetime.fromisoformat("2020-01-08T11:30Z")
    names = list(get_timezone_names())

    async with session_factory() as session:
        result = await session.execute(
            select(*(select_local_date(instant, name) for name in names))
        )

    assert list(result.one()) == [to_local_date(instant, name) for name in names]
