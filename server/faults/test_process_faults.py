import asyncio
import signal

import pytest

from dev.processes import wait_until
from faults.interception import hold_requests
from faults.invariants import APP_REQUEST_TIMEOUT_SECONDS, assert_recovered, assert_signed_in


async def test_other_api_process_takes_over_from_a_killed_one(deployment, workload):
    for api in deployment.apis:
        await api.stop(signal.SIGKILL)
        await workload.wait_for_writes()
        await api.start()

    await assert_recovered(deployment, workload)
    assert all(app_client.connection_count > 1 for app_client in workload.app_clients)


# The list of documents shares its path with an upload, for which the proxy waits longer.
@pytest.mark.parametrize("path_template", ["/me", "/clients/{client_id}/documents"])
async def test_reads_succeed_while_an_api_process_hangs(deployment, sign_in_pair, path_template):
    client, _ = await sign_in_pair()
    path = path_template.format(client_id=client.client_id)

    with deployment.apis[0].suspend():
        responses = await asyncio.gather(
            *(client.http.get(path, timeout=APP_REQUEST_TIMEOUT_SECONDS) for _ in range(4))
        )

    assert [response.status_code for response in responses] == [200] * 4


async def test_sends_of_a_killed_worker_are_repeated(deployment, workload):
    with (
        hold_requests(deployment.push_server) as held_pushes,
        hold_requests(deployment.smtp_server) as held_mail,
    ):
        await workload.request_reset_mail()
        await wait_until(lambda: held_pushes and held_mail, "a push and a mail are in flight")
        await deployment.worker.stop(signal.SIGKILL)
    await deployment.worker.start()

    await assert_recovered(deployment, workload)


@pytest.mark.parametrize(
    "stop_signal", [signal.SIGINT, signal.SIGQUIT], ids=["clean-shutdown", "crash"]
)
async def test_recovers_from_a_database_restart(deployment, workload, stop_signal):
    await deployment.postgres.stop(stop_signal)
    await workload.wait_for_503()
    await deployment.postgres.start()

    await assert_recovered(deployment, workload)


async def test_api_answers_503_while_the_database_hangs(deployment, workload):
    with deployment.postgres.suspend():
        await workload.wait_for_503()

    await assert_recovered(deployment, workload)


async def test_token_refresh_during_a_database_outage_returns_503(deployment, sign_in_pair):
    client, _ = await sign_in_pair()
    body = {"refreshToken": client.tokens["refreshToken"]}

    await deployment.postgres.stop()
    response = await client.http.post("/auth/refresh", json=body)
    await deployment.postgres.start()

    assert response.status_code == 503
    await assert_signed_in(client)


async def test_writes_succeed_while_the_broker_is_down(deployment, workload):
    await deployment.redis.stop(signal.SIGKILL)
    await workload.request_reset_mail()
    await workload.wait_for_writes()
    await deployment.redis.start()

    await assert_recovered(deployment, workload)


async def test_chat_works_while_the_file_store_is_down(deployment, workload):
    await deployment.file_store.stop()
    await workload.wait_for_503()
    await workload.wait_for_writes(include_attachments=False)
    await deployment.file_store.start()

    await assert_recovered(deployment, workload)


async def test_chat_works_while_the_file_store_hangs(deployment, workload):
    with deployment.file_store.suspend():
        await workload.wait_for_writes(include_attachments=False)
        await workload.wait_for_503()

    await assert_recovered(deployment, workload)
