from tests.access.rules import EVERYONE, SIGNED_IN, Route

ROUTES = [
    Route("GET /me/calendar-subscription", open_to=SIGNED_IN),
    Route("PUT /me/calendar-subscription", open_to=SIGNED_IN),
    Route("DELETE /me/calendar-subscription", open_to=SIGNED_IN),
    # The token in the path authorizes. tests/schedule/test_calendar_feed.py covers it.
    Route("GET /calendar-feeds/{token}.ics", open_to=EVERYONE),
]
