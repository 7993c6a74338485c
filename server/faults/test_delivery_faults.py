import pytest

from dev.processes import wait_until
from faults.interception import hold_requests, refuse_requests
from faults.invariants import assert_recovered, list_displayed_pushes


@pytest.fixture
def read_worker_log(deployment):
    offset = len(deployment.worker.read_log())
    return lambda: deployment.worker.read_log()[offset:]


@pytest.mark.parametrize("fault", [refuse_requests, hold_requests])
async def test_pushes_are_sent_once_their_servers_recover(
    deployment, workload, read_worker_log, fault
):
    with fault(deployment.push_server):
        await wait_until(lambda: "APNs request failed" in read_worker_log(), "APNs fails")
        await wait_until(lambda: "FCM request failed" in read_worker_log(), "FCM fails")

    await assert_recovered(deployment, workload)


@pytest.mark.parametrize("fault", [refuse_requests, hold_requests])
async def test_mail_is_sent_once_its_server_recovers(deployment, workload, read_worker_log, fault):
    with fault(deployment.smtp_server):
        await workload.request_reset_mail()
        await wait_until(lambda: "SMTP" in read_worker_log(), "SMTP fails")

    await assert_recovered(deployment, workload)


async def test_push_is_sent_while_a_mail_hangs(deployment, sign_in_pair, read_worker_log):
    client, recruiter = await sign_in_pair()

    with hold_requests(deployment.smtp_server) as attempts:
        await client.send_request("POST", "/auth/forgot", json={"email": client.user.email})
        await wait_until(lambda: attempts, "the mail is in flight")
        await recruiter.send_message(text="Hello")
        await wait_until(lambda: list_displayed_pushes(deployment, client), "the push arrives")

        assert "SMTP" not in read_worker_log()


async def test_fcm_is_called_while_apns_hangs(deployment, sign_in_pair, read_worker_log):
    client, recruiter = await sign_in_pair()

    with hold_requests(deployment.push_server) as pushes:

        def has_push_for(app_client):
            return any(push.token == app_client.push_token for push in pushes)

        await recruiter.send_message(text="Hello")
        await wait_until(lambda: has_push_for(client), "the APNs push is in flight")
        await client.send_message(text="Hello")
        await wait_until(lambda: has_push_for(recruiter), "the FCM push is in flight")

        assert "APNs" not in read_worker_log()
