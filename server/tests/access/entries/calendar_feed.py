from tests.access.rules import EVERYONE, SIGNED_IN, Route


async def create_feed(context):
    url = (await context.client_api.put("/me/calendar-subscription")).json()["url"]
    return {"token": url.rsplit("/", 1)[1].removesuffix(".ics")}


ROUTES = [
    Route("GET /me/calendar-subscription", open_to=SIGNED_IN),
    Route("PUT /me/calendar-subscription", open_to=SIGNED_IN),
    Route("DELETE /me/calendar-subscription", open_to=SIGNED_IN),
    # The token in the path authorizes. tests/schedule/test_calendar_feed.py covers it.
    Route("GET /calendar-feeds/{token}.ics", setup=create_feed, open_to=EVERYONE),
]
