from collections import Counter

import pytest

from dev.processes import wait_until
from faults.interception import hold_requests, refuse_requests
from faults.invariants import assert_recovered, list_displayed_pushes


def list_retried_platforms(pushes):
    attempt_counts = Counter((push.platform, push.collapse_id) for push in pushes)
    return {platform for (platform, _), count in attempt_counts.items() if count > 1}


@pytest.mark.parametrize("fault", [refuse_requests, hold_requests])
async def test_pushes_are_retried_until_their_servers_recover(deployment, workload, fault):
    with fault(deployment.push_server) as pushes:
        await wait_until(
            lambda: list_retried_platforms(pushes) == {"ios", "android"},
            "both services get a retry",
        )

    await assert_recovered(deployment, workload)


@pytest.mark.parametrize("fault", [refuse_requests, hold_requests])
async def test_mail_is_retried_until_its_server_recovers(deployment, workload, fault):
    with fault(deployment.smtp_server) as attempts:
        await workload.request_reset_mail()
        await wait_until(lambda: len(attempts) > 1, "the mail is retried")

    await assert_recovered(deployment, workload)


async def test_push_is_sent_while_a_mail_hangs(deployment, sign_in_pair):
    client, recruiter = await sign_in_pair()

    with hold_requests(deployment.smtp_server) as attempts:
        await client.send_request("POST", "/auth/forgot", json={"email": client.user.email})
        await wait_until(lambda: attempts, "the mail is in flight")
        log_offset = len(deployment.worker.read_log())
        await recruiter.send_message(text="Hello")
        await wait_until(lambda: list_displayed_pushes(deployment, client), "the push arrives")

        assert "SMTP failed" not in deployment.worker.read_log()[log_offset:]
