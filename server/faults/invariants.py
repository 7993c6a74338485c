"""What must hold after every fault."""

import json
import re
from collections import Counter

from dev.processes import wait_until
from dev.settings import TEST_PASSWORD
from faults.workload import MESSAGE_TEXT, STATUS_PATH

# After this the app reports that it is offline.
APP_REQUEST_TIMEOUT_SECONDS = 15


async def assert_recovered(deployment, workload):
    async def is_outbox_empty():
        rows = await deployment.fetch_rows("SELECT DISTINCT recipient_id FROM notification_outbox")
        return not any((each.user.id,) in rows for each in workload.app_clients)

    await workload.request_reset_mail()
    await workload.wait_for_writes()
    await workload.finish_writes()

    await assert_writes_exist_once(workload)
    for app_client in workload.app_clients:
        await wait_for_convergence(app_client)
        await assert_signed_in(app_client)
        assert app_client.max_response_seconds < APP_REQUEST_TIMEOUT_SECONDS
    await wait_until(is_outbox_empty, "the outbox is empty")
    assert_pushes_sent(deployment, workload)
    assert len(get_reset_codes(deployment, workload)) == workload.reset_mail_count
    assert all(process.is_running for process in deployment.application_processes)
    assert_logs_hold_no_secret(deployment, workload)
    for api in deployment.apis:
        assert all("event" in json.loads(line) for line in api.read_log().splitlines())


async def assert_writes_exist_once(workload):
    client = workload.client
    messages = await client.list_messages()
    for sender, sent_ids in workload.sent_message_ids.items():
        stored_ids = [each["id"] for each in messages if each["senderId"] == str(sender.user.id)]
        assert sorted(stored_ids) == sorted(sent_ids)

    for message_id, content in workload.attachment_contents.items():
        download = await client.send_request("GET", f"/messages/{message_id}/attachment")
        assert download.content == content

    stored_ids = [application["id"] for application in await client.list_applications()]
    assert sorted(stored_ids) == sorted(workload.application_ids)
    for application_id in stored_ids:
        application = await client.request_json("GET", f"/applications/{application_id}")
        assert [each["to"] for each in application["statusChanges"]] == ["planned", *STATUS_PATH]


async def wait_for_convergence(app_client):
    message_ids = {message["id"] for message in await app_client.list_messages()}
    versions = {each["id"]: each["version"] for each in await app_client.list_applications()}
    await wait_until(lambda: app_client.message_ids == message_ids, "messages converge")
    await wait_until(lambda: app_client.application_versions == versions, "applications converge")


async def assert_signed_in(app_client):
    body = {"refreshToken": app_client.tokens["refreshToken"]}
    assert (await app_client.send_request("POST", "/auth/refresh", json=body)).status_code == 200
    assert app_client.status_counts[401] == 0


def list_displayed_pushes(deployment, app_client):
    """Return the data of each alert on the device, where a repeated send replaces the first."""
    pushes = [
        each for each in deployment.push_server.accepted if each.token == app_client.push_token
    ]
    return list({push.collapse_id: push.data for push in pushes}.values())


def assert_pushes_sent(deployment, workload):
    def count_pushes(recipient, id_field):
        pushes = list_displayed_pushes(deployment, recipient)
        return Counter(data[id_field] for data in pushes if id_field in data)

    client, recruiter = workload.client, workload.recruiter
    assert count_pushes(client, "messageId") == Counter(workload.sent_message_ids[recruiter])
    assert count_pushes(recruiter, "messageId") == Counter(workload.sent_message_ids[client])
    # One for the interview and one for the offer.
    assert count_pushes(client, "applicationId") == Counter(workload.application_ids * 2)


def get_reset_codes(deployment, workload):
    return {
        re.search(r"\b\d{6}\b", mail.get_content()).group()
        for mail in deployment.smtp_server.accepted
        if mail["To"] in {app_client.user.email for app_client in workload.app_clients}
    }


def assert_logs_hold_no_secret(deployment, workload):
    secrets = [MESSAGE_TEXT, TEST_PASSWORD, *get_reset_codes(deployment, workload)]
    for each in workload.app_clients:
        secrets += [each.push_token, each.tokens["accessToken"], each.tokens["refreshToken"]]
    # The boundaries keep a code from matching inside an id or a timestamp.
    pattern = rf"(?<![\w.])({'|'.join(map(re.escape, secrets))})(?!\w)"
    for process in deployment.application_processes:
        assert re.findall(pattern, process.read_log()) == []
