from tests.access.rules import SIGNED_IN, Route

ANNOUNCEMENT = {"text": "Workshop", "startsAt": "2020-01-01T00:00Z", "endsAt": "2020-01-02T00:00Z"}


async def create_announcement(context):
    response = await context.admin_api.post("/announcements", json=ANNOUNCEMENT)
    return {"announcement_id": response.json()["id"]}


ROUTES = [
    Route("GET /announcements", open_to=SIGNED_IN),
    Route(
        "POST /announcements", request={"json": ANNOUNCEMENT}, allowed="admin", is_staff_only=True
    ),
    Route(
        "POST /announcements/{announcement_id}/end",
        create_announcement,
        allowed="admin",
        is_staff_only=True,
    ),
]
