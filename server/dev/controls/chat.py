from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from behalfly.chat.models import Message
from behalfly.core.database import DatabaseSession
from behalfly.core.dates import get_now

router = APIRouter()


@router.put("/messages/{message_id}/age", status_code=204)
async def set_message_age(
    message_id: UUID, minutes: Annotated[int, Body(embed=True)], session: DatabaseSession
) -> None:
    message = await session.get_one(Message, message_id)
    message.sent_at = get_now() - timedelta(minutes=minutes)
