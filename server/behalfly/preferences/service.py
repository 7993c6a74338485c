from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.errors import ConflictError
from behalfly.preferences.events import PreferencesUpdated
from behalfly.preferences.models import SearchPreferences
from behalfly.preferences.schemas import SearchPreferencesDetail, SearchPreferencesUpdate
from behalfly.realtime.publishing import publish_to_client


async def get_preferences(session: AsyncSession, client_id: UUID) -> SearchPreferencesDetail:
    preferences = await session.get(SearchPreferences, client_id)
    if preferences is None:
        return SearchPreferencesDetail(client_id=client_id)
    return SearchPreferencesDetail.model_validate(preferences)


def has_preferences(client_id: SQLColumnExpression[UUID]) -> Exists:
    return exists().where(SearchPreferences.client_id == client_id, SearchPreferences.version > 0)


async def update_preferences(
    session: AsyncSession, client_id: UUID, body: SearchPreferencesUpdate
) -> SearchPreferencesDetail:
    preferences = await _lock_preferences(session, client_id)
    if body.version not in (None, preferences.version):
        raise ConflictError(
            "stale_version",
            f"Preferences changed: version={body.version}, current_version={preferences.version}",
            current=SearchPreferencesDetail.model_validate(preferences),
        )
    for name, value in body.get_changes().items():
        setattr(preferences, name, value)
    preferences.version += 1
    await publish_to_client(session, client_id, PreferencesUpdated(client_id=client_id))
    return SearchPreferencesDetail.model_validate(preferences)


async def store_approval_requirement(
    session: AsyncSession, client_id: UUID, is_required: bool
) -> SearchPreferencesDetail:
    preferences = await _lock_preferences(session, client_id)
    preferences.requires_approval = is_required
    await publish_to_client(session, client_id, PreferencesUpdated(client_id=client_id))
    return SearchPreferencesDetail.model_validate(preferences)


async def _lock_preferences(session: AsyncSession, client_id: UUID) -> SearchPreferences:
    await session.execute(
        insert(SearchPreferences).values(client_id=client_id).on_conflict_do_nothing()
    )
    return await session.get_one(
        SearchPreferences, client_id, with_for_update=True, populate_existing=True
    )
