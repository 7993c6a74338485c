"""Reads of a client's own tasks and goals."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now, get_today
from behalfly.core.errors import ForbiddenError, NotFoundError
from behalfly.core.pagination import MAX_PAGE_SIZE, Page, fetch_page
from behalfly.planner.models import Goal, ItemT, Task
from behalfly.planner.schemas import GoalFilters, GoalRead, PlannerReminders, TaskFilters, TaskRead
from behalfly.users.models import User


async def get_own_item(
    session: AsyncSession, client: User, model: type[ItemT], item_id: UUID, *, lock: bool = False
) -> ItemT:
    item = await session.get(model, item_id, with_for_update=lock)
    if item is None:
        raise NotFoundError(f"{model.__name__} not found: id={item_id}")
    if item.client_id != client.id:
        raise ForbiddenError(
            "forbidden", f"{model.__name__} belongs to another client: id={item_id}"
        )
    return item


async def list_tasks(session: AsyncSession, client: User, filters: TaskFilters) -> Page[TaskRead]:
    statement = select(Task).where(Task.client_id == client.id)
    if filters.from_:
        statement = statement.where(Task.due >= filters.from_)
    if filters.to:
        statement = statement.where(Task.due <= filters.to)
    if filters.period:
        is_past = Task.done & (Task.due < get_today(client.timezone))
        statement = statement.where(is_past if filters.period == "past" else ~is_past)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        filters,
        keys=[Task.due, Task.created_at, Task.id],
        descending=filters.period == "past",
    )
    tasks = [TaskRead.model_validate(row[0]) for row in rows]
    return Page[TaskRead](items=tasks, next_cursor=next_cursor)


async def list_goals(session: AsyncSession, client: User, filters: GoalFilters) -> Page[GoalRead]:
    statement = select(Goal).where(Goal.client_id == client.id)
    if filters.period:
        is_past = Goal.period_end < get_today(client.timezone)
        statement = statement.where(is_past if filters.period == "past" else ~is_past)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        filters,
        keys=[Goal.period_end, Goal.created_at, Goal.id],
        descending=filters.period == "past",
    )
    goals = [GoalRead.model_validate(row[0]) for row in rows]
    return Page[GoalRead](items=goals, next_cursor=next_cursor)


async def list_active_goals(session: AsyncSession, client: User, limit: int = 5) -> list[GoalRead]:
    """Return the goals whose period has not ended in the client's time zone, soonest end first."""
    page = await list_goals(session, client, GoalFilters(period="current", limit=limit))
    return page.items


def select_next_reminders(client: User, model: type[ItemT]) -> Select[ItemT]:
    return (
        select(model)
        .where(model.client_id == client.id, model.reminder_at > get_now())
        .order_by(model.reminder_at, model.id)
        .limit(MAX_PAGE_SIZE)
    )


async def list_reminders(session: AsyncSession, client: User) -> PlannerReminders:
    tasks = await session.scalars(select_next_reminders(client, Task).where(~Task.done))
    goals = await session.scalars(
        select_next_reminders(client, Goal).where(Goal.current < Goal.target)
    )
    return PlannerReminders.model_validate({"tasks": tasks.all(), "goals": goals.all()})
