from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from behalfly.auth.dependencies import ClientUser
from behalfly.core.database import DatabaseSession
from behalfly.core.pagination import Page
from behalfly.planner import queries, service
from behalfly.planner.models import Goal, Task
from behalfly.planner.schemas import (
    GoalCreate,
    GoalFilters,
    GoalProgressChange,
    GoalRead,
    GoalUpdate,
    PlannerReminders,
    TaskCreate,
    TaskFilters,
    TaskRead,
    TaskUpdate,
)

router = APIRouter(tags=["planner"])


@router.get("/tasks")
async def list_tasks(
    filters: Annotated[TaskFilters, Query()], session: DatabaseSession, client: ClientUser
) -> Page[TaskRead]:
    return await queries.list_tasks(session, client, filters)


@router.post("/tasks", status_code=201, response_model=TaskRead)
async def create_task(body: TaskCreate, session: DatabaseSession, client: ClientUser) -> Task:
    return await service.create_item(session, client, Task, body)


@router.get("/tasks/{task_id}", response_model=TaskRead)
async def get_task(task_id: UUID, session: DatabaseSession, client: ClientUser) -> Task:
    return await queries.get_own_item(session, client, Task, task_id)


@router.patch("/tasks/{task_id}", response_model=TaskRead)
async def update_task(
    task_id: UUID, body: TaskUpdate, session: DatabaseSession, client: ClientUser
) -> Task:
    return await service.update_item(session, client, Task, task_id, body.get_changes())


@router.delete("/tasks/{task_id}", status_code=204)
async def delete_task(task_id: UUID, session: DatabaseSession, client: ClientUser) -> None:
    await service.delete_item(session, client, Task, task_id)


@router.get("/goals")
async def list_goals(
    filters: Annotated[GoalFilters, Query()], session: DatabaseSession, client: ClientUser
) -> Page[GoalRead]:
    return await queries.list_goals(session, client, filters)


@router.post("/goals", status_code=201, response_model=GoalRead)
async def create_goal(body: GoalCreate, session: DatabaseSession, client: ClientUser) -> Goal:
    return await service.create_item(session, client, Goal, body)


@router.get("/goals/{goal_id}", response_model=GoalRead)
async def get_goal(goal_id: UUID, session: DatabaseSession, client: ClientUser) -> Goal:
    return await queries.get_own_item(session, client, Goal, goal_id)


@router.patch("/goals/{goal_id}", response_model=GoalRead)
async def update_goal(
    goal_id: UUID, body: GoalUpdate, session: DatabaseSession, client: ClientUser
) -> Goal:
    return await service.update_item(session, client, Goal, goal_id, body.get_changes())


@router.post("/goals/{goal_id}/progress", response_model=GoalRead)
async def change_goal_progress(
    goal_id: UUID, body: GoalProgressChange, session: DatabaseSession, client: ClientUser
) -> Goal:
    return await service.change_goal_progress(session, client, goal_id, body.delta)


@router.delete("/goals/{goal_id}", status_code=204)
async def delete_goal(goal_id: UUID, session: DatabaseSession, client: ClientUser) -> None:
    await service.delete_item(session, client, Goal, goal_id)


@router.get("/planner/reminders")
async def list_planner_reminders(session: DatabaseSession, client: ClientUser) -> PlannerReminders:
    """List the unfinished tasks and goals whose reminders come next, up to 100 of each."""
    return await queries.list_reminders(session, client)
