"""Reads of a client's own tasks and goals."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now, get_today
from behalfly.core.errors import ForbiddenError, NotFoundError
from behalfly.core.json_rows import select_json_rows
from behalfly.core.pagination import MAX_PAGE_SIZE, Page, SortKey, fetch_page
from behalfly.planner.models import Goal, ItemT, Task
from behalfly.planner.schemas import GoalFilters, GoalRead, PlannerReminders, TaskFilters, TaskRead
from behalfly.users.models import User

GOAL_SORT_KEYS: list[SortKey] = [Goal.period_end, Goal.created_at, Goal.id]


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


def is_past_goal(today: date | SQLColumnExpression[date]) -> ColumnElement[bool]:
    return Goal.period_end < today


async def list_goals(session: AsyncSession, client: User, filters: GoalFilters) -> Page[GoalRead]:
    statement = select(Goal).where(Goal.client_id == client.id)
    if filters.period:
        is_past = is_past_goal(get_today(client.timezone))
        statement = statement.where(is_past if filters.period == "past" else ~is_past)
    rows, next_cursor = await fetch_page(
        session, statement, filters, keys=GOAL_SORT_KEYS, descending=filters.period == "past"
    )
    goals = [GoalRead.model_validate(row[0]) for row in rows]
    return Page[GoalRead](items=goals, next_cursor=next_cursor)


def select_active_goals(
    client_id: SQLColumnExpression[UUID], today: SQLColumnExpression[date]
) -> Select[Goal]:
    """Select the goals whose period has not ended, soonest end first."""
    return (
        select(Goal)
        .where(Goal.client_id == client_id, ~is_past_goal(today))
        .order_by(*GOAL_SORT_KEYS)
    )


def select_next_reminders(model: type[ItemT]) -> Select[ItemT]:
    return (
        select(model)
        .where(model.client_id == bindparam("client_id"), model.reminder_at > bindparam("now"))
        .order_by(model.reminder_at, model.id)
        .limit(MAX_PAGE_SIZE)
    )


# Built once, because every client's app fetches it at launch and after each reconnection.
SELECT_REMINDERS = select(
    select_json_rows(select_next_reminders(Task).where(~Task.done)),
    select_json_rows(select_next_reminders(Goal).where(Goal.current < Goal.target)),
)


async def list_reminders(session: AsyncSession, client: User) -> PlannerReminders:
    result = await session.execute(SELECT_REMINDERS, {"client_id": client.id, "now": get_now()})
    tasks, goals = result.one()
    return PlannerReminders(tasks=tasks, goals=goals)
