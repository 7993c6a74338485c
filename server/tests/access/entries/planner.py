from functools import partial

from tests.access.rules import OTHER_CLIENT, Route

NEW_TASK = {"json": {"title": "Send portfolio", "due": "2090-06-05"}}
NEW_GOAL = {"json": {"title": "Coffee chats", "target": 5, "periodEnd": "2090-06-30"}}

ClientRoute = partial(Route, allowed="client")


async def create_task(context):
    return {"task_id": (await context.client_api.post("/tasks", **NEW_TASK)).json()["id"]}


async def create_goal(context):
    return {"goal_id": (await context.client_api.post("/goals", **NEW_GOAL)).json()["id"]}


ROUTES = [
    ClientRoute("GET /tasks", open_to=OTHER_CLIENT),
    ClientRoute("POST /tasks", request=NEW_TASK, open_to=OTHER_CLIENT),
    ClientRoute("GET /tasks/{task_id}", create_task),
    ClientRoute("PATCH /tasks/{task_id}", create_task, NEW_TASK),
    ClientRoute("DELETE /tasks/{task_id}", create_task),
    ClientRoute("GET /goals", open_to=OTHER_CLIENT),
    ClientRoute("POST /goals", request=NEW_GOAL, open_to=OTHER_CLIENT),
    ClientRoute("GET /goals/{goal_id}", create_goal),
    ClientRoute("PATCH /goals/{goal_id}", create_goal, NEW_GOAL),
    ClientRoute("POST /goals/{goal_id}/progress", create_goal, {"json": {"delta": 1}}),
    ClientRoute("DELETE /goals/{goal_id}", create_goal),
    ClientRoute("GET /planner/reminders", open_to=OTHER_CLIENT),
]
