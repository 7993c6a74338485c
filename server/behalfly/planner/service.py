"""Writes of tasks and goals, which only their client may make."""

from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.planner.events import PlannerUpdated
from behalfly.planner.models import Goal, ItemT, PlannerItem
from behalfly.planner.queries import get_own_item
from behalfly.planner.schemas import MAX_GOAL_COUNT, GoalCreate, TaskCreate
from behalfly.realtime.publishing import publish_to_users
from behalfly.users.models import User


async def publish_change(session: AsyncSession, client: User) -> None:
    await publish_to_users(session, [client.id], PlannerUpdated(client_id=client.id))


async def create_item(
    session: AsyncSession, client: User, model: type[ItemT], body: TaskCreate | GoalCreate
) -> ItemT:
    """Create the item. A retry after a lost response finds it, and applies any newer values."""
    await session.execute(
        insert(model).values(client_id=client.id, **dict(body)).on_conflict_do_nothing()
    )
    return await update_item(session, client, model, body.id, dict(body))


async def update_item(
    session: AsyncSession, client: User, model: type[ItemT], item_id: UUID, changes: dict[str, Any]
) -> ItemT:
    item = await get_own_item(session, client, model, item_id, lock=True)
    for name, value in changes.items():
        setattr(item, name, value)
    await publish_change(session, client)
    return item


async def delete_item(
    session: AsyncSession, client: User, model: type[PlannerItem], item_id: UUID
) -> None:
    await session.delete(await get_own_item(session, client, model, item_id, lock=True))
    await publish_change(session, client)


async def change_goal_progress(
    session: AsyncSession, client: User, goal_id: UUID, delta: int
) -> Goal:
    """Add `delta` to the count under a row lock, so that simultaneous requests all count."""
    goal = await get_own_item(session, client, Goal, goal_id, lock=True)
    goal.current = min(max(goal.current + delta, 0), MAX_GOAL_COUNT)
    await publish_change(session, client)
    return goal
