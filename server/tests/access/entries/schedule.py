from tests.access.rules import SIGNED_IN, Route

START = "2090-06-05T10:00:00Z"
NEW_EVENT = {"json": {"type": "meeting", "title": "Search review", "start": START}}


async def create_event(context):
    response = await context.recruiter_api.post(f"/clients/{context.client.id}/events", **NEW_EVENT)
    return {"event_id": response.json()["id"]}


ROUTES = [
    Route("GET /events", open_to=SIGNED_IN),
    Route("GET /clients/{client_id}/events"),
    Route("POST /clients/{client_id}/events", request=NEW_EVENT, is_staff_only=True),
    Route("GET /events/{event_id}", create_event),
    Route("PATCH /events/{event_id}", create_event, NEW_EVENT, is_staff_only=True),
    Route("DELETE /events/{event_id}", create_event, is_staff_only=True),
    Route("GET /clients/{client_id}/booking-options", is_staff_only=True),
    Route(
        "GET /clients/{client_id}/event-overlaps",
        request={"params": {"start": START}},
        is_staff_only=True,
    ),
]
