"""A signed-in user who follows the app's protocol: retry a write, and refetch after `ready`."""

import asyncio
import json
import time
from collections import Counter
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

import httpx
from websockets.asyncio.client import connect
from websockets.exceptions import WebSocketException

from dev.processes import WAIT_TIMEOUT_SECONDS
from dev.settings import TEST_PASSWORD

RECONNECT_DELAY_SECONDS = 0.2
# Each retry of an upload counts toward the limit of 60 a minute.
RETRY_DELAY_SECONDS = 1.1


class AppClient:
    def __init__(self, deployment, user, client_id):
        self.user = user
        self.client_id = client_id
        self.push_token = uuid4().hex
        self.status_counts = Counter()
        self.max_response_seconds = 0
        self.connection_count = 0
        self.refetch_count = 0
        self._checkpoint_id = None
        # What the app would display.
        self.message_ids = set()
        self.application_versions = {}
        self._deployment = deployment
        self.http = httpx.AsyncClient(
            base_url=deployment.base_url, verify=deployment.tls_context, timeout=60, trust_env=False
        )

    async def sign_in(self):
        credentials = {"email": self.user.email, "password": TEST_PASSWORD}
        self.tokens = await self.request_json("POST", "/auth/login", json=credentials)
        self.http.headers["Authorization"] = f"Bearer {self.tokens['accessToken']}"
        conversations = await self.request_json("GET", "/conversations?section=general")
        self.conversation_path = f"/conversations/{conversations['items'][0]['id']}"

    async def register_push_token(self, platform):
        registration = {"token": self.push_token, "platform": platform}
        (await self.send_request("PUT", "/me/push-token", json=registration)).raise_for_status()

    async def send_request(self, method, path, **options):
        """Repeat the request until its status is not 503."""
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            start_time = time.monotonic()
            response = await self.http.request(method, path, **options)
            duration = time.monotonic() - start_time
            self.max_response_seconds = max(self.max_response_seconds, duration)
            self.status_counts[response.status_code] += 1
            if response.status_code != 503:
                return response
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"Status is still 503: method={method}, path={path}")

    async def request_json(self, method, path, **options):
        return (await self.send_request(method, path, **options)).raise_for_status().json()

    async def send_message(self, **fields):
        body = {"id": str(uuid4()), **fields}
        return await self.request_json("POST", f"{self.conversation_path}/messages", json=body)

    async def list_messages(self):
        return await self._list_all(f"{self.conversation_path}/messages")

    async def list_applications(self):
        return await self._list_all(f"/clients/{self.client_id}/applications")

    @asynccontextmanager
    async def open_socket(self, base_url, checkpoint_id=None, **options):
        url = f"{base_url.replace('http', 'ws', 1)}/ws"
        frame = {"type": "auth", "token": self.tokens["accessToken"], "checkpointId": checkpoint_id}
        async with connect(url, proxy=None, max_queue=None, **options) as socket:
            await socket.send(json.dumps(frame))
            yield socket

    async def follow_events(self):
        base_url, tls_context = self._deployment.base_url, self._deployment.tls_context
        while True:
            with suppress(WebSocketException, ConnectionError):
                async with self.open_socket(
                    base_url, self._checkpoint_id, ssl=tls_context
                ) as socket:
                    async for frame in socket:
                        await self._apply_event(json.loads(frame))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _apply_event(self, event):
        self._checkpoint_id = event.get("checkpointId") or self._checkpoint_id
        match event["type"]:
            case "ready":
                # A delayed refetch is skipped, so that it cannot hide a gap in the replay.
                if event["refetchDelayMs"] == 0:
                    await self._refetch_records()
                self.connection_count += 1
            case "message.new":
                self.message_ids.add(event["message"]["id"])
            case "application.updated":
                self._update_application(event["applicationId"], event["version"])

    async def _refetch_records(self):
        self.refetch_count += 1
        self.message_ids.update(message["id"] for message in await self.list_messages())
        for application in await self.list_applications():
            self._update_application(application["id"], application["version"])

    def _update_application(self, application_id, version):
        known_version = self.application_versions.get(application_id, version)
        self.application_versions[application_id] = max(known_version, version)

    async def _list_all(self, path):
        items, params = [], {"limit": 100}
        while True:
            page = await self.request_json("GET", path, params=params)
            items += page["items"]
            if page["nextCursor"] is None:
                return items
            params["cursor"] = page["nextCursor"]
