from behalfly.attendance.offices import create_office, find_office
from tests.access.rules import UNASSIGNED_MEMBER, Route

CHECK_IN = {"json": {"office": "London"}}
# Each member reaches their own records only.
ANY_MEMBER = {"open_to": UNASSIGNED_MEMBER, "is_staff_only": True}


async def check_in(context):
    async with context.session_factory.begin() as session:
        if not await find_office(session, "London"):
            await create_office(session, "London")
    await context.recruiter_api.post("/attendance/check-in", **CHECK_IN)
    return {}


ROUTES = [
    Route("GET /offices", **ANY_MEMBER),
    Route("GET /attendance", **ANY_MEMBER),
    Route("GET /attendance/current", **ANY_MEMBER),
    Route("POST /attendance/check-in", check_in, CHECK_IN, **ANY_MEMBER),
    Route("POST /attendance/check-out", check_in, **ANY_MEMBER),
]
