from fastapi import APIRouter, Depends

from behalfly.auth.dependencies import CurrentClaims, get_current_user
from behalfly.core.database import DatabaseSession
from behalfly.notifications.schemas import PushTokenRegistration
from behalfly.notifications.tokens import register_push_token

router = APIRouter(tags=["notifications"])


@router.put("/me/push-token", status_code=204, dependencies=[Depends(get_current_user)])
async def put_push_token(
    body: PushTokenRegistration, session: DatabaseSession, claims: CurrentClaims
) -> None:
    await register_push_token(session, claims.session_id, body)
