"""Conversions between instants and the calendar dates of an IANA time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, cast, func


def get_now() -> datetime:
    return datetime.now(UTC)


def to_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_today(timezone: str) -> date:
    return to_local_date(get_now(), timezone)


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())


def get_day_start(day: date, timezone: str) -> datetime:
    """Return the first instant of `day` in `timezone`, in UTC."""
    return datetime.combine(day, time.min, ZoneInfo(timezone)).astimezone(UTC)


def select_local_date(
    instant: SQLColumnExpression[datetime] | datetime, timezone: SQLColumnExpression[str] | str
) -> ColumnElement[date]:
    """Build the SQL equivalent of `to_local_date`."""
    return cast(func.timezone(timezone, instant), Date)
