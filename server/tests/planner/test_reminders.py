FUTURE_TIME = "2090-06-05T09:00:00Z"


async def test_reminders_are_of_unfinished_items_and_in_the_future(
    create_task, create_goal, client_api
):
    task = await create_task(reminderAt=FUTURE_TIME)
    goal = await create_goal(reminderAt=FUTURE_TIME, current=4)
    await create_task()
    await create_task(reminderAt="2020-06-05T09:00:00Z")
    await create_task(reminderAt=FUTURE_TIME, done=True)
    await create_goal(reminderAt=FUTURE_TIME, current=5)

    response = await client_api.get("/planner/reminders")

    assert response.json() == {"tasks": [task], "goals": [goal]}


async def test_reminders_omit_other_clients_items(create_task, create_goal, other_client_api):
    await create_task(reminderAt=FUTURE_TIME)
    await create_goal(reminderAt=FUTURE_TIME)

    response = await other_client_api.get("/planner/reminders")

    assert response.json() == {"tasks": [], "goals": []}
