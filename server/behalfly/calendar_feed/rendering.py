"""Events as an iCalendar (RFC 5545) document."""

import re
from datetime import UTC, timedelta
from uuid import UUID

import icalendar

from behalfly.schedule.schemas import EventRead

REFRESH_INTERVAL = timedelta(hours=1)
# RFC 5545 text allows tabs and escaped line breaks, and no other control character.
CONTROL_CHARACTERS = re.compile(rb"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


def build_component(event: EventRead, user_id: UUID) -> icalendar.Event:
    summary = event.title if event.client_id == user_id else f"{event.client_name}: {event.title}"
    details = {"Host": event.host_name, "Join": event.join_url}
    description = "\n".join(f"{label}: {value}" for label, value in details.items() if value)
    return icalendar.Event.new(
        uid=event.id,
        sequence=event.revision,
        stamp=event.updated_at,
        last_modified=event.updated_at,
        # icalendar reads a backslash before "N" as a line break. The NUL separates the two until
        # `render_calendar` removes it.
        summary=summary.replace("\\N", "\\\x00N"),
        description=description or None,
        start=event.start.astimezone(UTC),
        end=event.effective_end.astimezone(UTC),
        url=event.join_url,
    )


def render_calendar(events: list[EventRead], user_id: UUID) -> bytes:
    calendar = icalendar.Calendar.new(
        uid=user_id,
        name="Behalfly",
        prodid="-//Behalfly//Schedule//EN",
        method="PUBLISH",
        refresh_interval=REFRESH_INTERVAL,
        subcomponents=[build_component(event, user_id) for event in events],
    )
    return CONTROL_CHARACTERS.sub(b"", calendar.to_ical())
