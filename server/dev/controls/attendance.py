from fastapi import APIRouter

from behalfly.attendance.offices import create_office
from behalfly.core.database import DatabaseSession

router = APIRouter()


@router.put("/offices/{name}", status_code=204)
async def put_office(name: str, session: DatabaseSession) -> None:
    await create_office(session, name)
