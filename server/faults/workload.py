"""A client and a recruiter who write continuously, and the record of what was acknowledged."""

import asyncio
from collections import Counter
from uuid import uuid4

from dev.processes import wait_until

MESSAGE_TEXT = "Confidential salary figure"
STATUS_PATH = ["applied", "interview", "offer"]


class Workload:
    def __init__(self, client, recruiter):
        self.client = client
        self.recruiter = recruiter
        self.app_clients = [client, recruiter]
        self.sent_message_ids = {client: [], recruiter: []}
        self.attachment_contents = {}
        self.application_ids = []
        self.reset_mail_count = 0
        self._completed_counts = Counter()
        self._is_stopping = False

    def start(self):
        self._listeners = [asyncio.create_task(each.follow_events()) for each in self.app_clients]
        self._writers = {
            write: asyncio.create_task(self._repeat_write(write, interval_seconds))
            for write, interval_seconds in [
                (self._exchange_messages, 0.1),
                (self._advance_application, 0.3),
                (self._send_attachment, 1.5),
            ]
        }

    async def request_reset_mail(self):
        # The two users alternate, because a user's new code replaces their queued mail.
        body = {"email": self.app_clients[self.reset_mail_count % 2].user.email}
        (await self.client.send_request("POST", "/auth/forgot", json=body)).raise_for_status()
        self.reset_mail_count += 1

    async def wait_for_writes(self, include_attachments=True):
        """Wait until each kind of write has been started and completed after this call."""
        writes = [self._exchange_messages, self._advance_application]
        writes += [self._send_attachment] if include_attachments else []
        expected_counts = Counter({write: self._completed_counts[write] + 2 for write in writes})

        def has_completed_writes():
            for task in [*self._listeners, *self._writers.values()]:
                if task.done():
                    task.result()
            return self._completed_counts >= expected_counts

        await wait_until(has_completed_writes, "writes succeed")

    async def wait_for_503(self):
        await wait_until(lambda: self.client.status_counts[503], "the API answers 503")

    async def finish_writes(self):
        self._is_stopping = True
        await asyncio.gather(*self._writers.values())

    async def close(self):
        tasks = [*self._listeners, *self._writers.values()]
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        for app_client in self.app_clients:
            await app_client.http.aclose()

    async def _repeat_write(self, write, interval_seconds):
        while not self._is_stopping:
            await write()
            self._completed_counts[write] += 1
            await asyncio.sleep(interval_seconds)

    async def _exchange_messages(self):
        for sender in self.app_clients:
            message = await sender.send_message(text=MESSAGE_TEXT)
            self.sent_message_ids[sender].append(message["id"])

    async def _send_attachment(self):
        content = b"%PDF-1.7\n" + uuid4().bytes * 1000
        path = f"{self.client.conversation_path}/attachments"
        upload = await self.client.request_json("POST", path, files={"file": content})
        message = await self.client.send_message(attachmentRef=upload["attachmentRef"])
        self.sent_message_ids[self.client].append(message["id"])
        self.attachment_contents[message["id"]] = content

    async def _advance_application(self):
        # When only a response was lost, the retry is refused with 409 or 403.
        fields = {"company": f"Company {uuid4().hex}", "roleTitle": "Engineer"}
        response = await self.recruiter.send_request(
            "POST", f"/clients/{self.client.client_id}/applications", json=fields
        )
        assert response.status_code in (201, 409)
        application_id = response.json().get("existing", response.json())["id"]
        for status in STATUS_PATH:
            response = await self.recruiter.send_request(
                "POST", f"/applications/{application_id}/status-changes", json={"to": status}
            )
            assert response.status_code in (201, 403)
        self.application_ids.append(application_id)
