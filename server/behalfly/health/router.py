from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from behalfly.core.database import DatabaseSession
from behalfly.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    await session.execute(select(1))
    return Health()
