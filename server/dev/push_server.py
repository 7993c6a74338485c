"""A loopback server that speaks the APNs, FCM v1 and Google OAuth protocols, for tests."""

import asyncio
import json
import secrets
import socket
import time
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

import jwt
import trustme
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from hypercorn import Config
from hypercorn.asyncio import serve
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from behalfly.gateways.push import DevicePlatform

APNS_KEY_ID = "KEY1234567"
APNS_TEAM_ID = "TEAM123456"
APNS_TOPIC = "com.behalfly.app"
FCM_PROJECT_ID = "behalfly-test"
MAX_PAYLOAD_BYTES = 4096
MAX_STREAM_COUNT = 20


@dataclass(frozen=True)
class PushRequest:
    platform: DevicePlatform
    token: str
    path: str
    headers: Mapping[str, str]
    payload: dict[str, Any]
    received_at: float = field(default_factory=time.perf_counter)

    @property
    def data(self) -> dict[str, str]:
        is_ios = self.platform == DevicePlatform.IOS
        return dict(self.payload["body"] if is_ios else self.payload["message"]["data"])

    @property
    def collapse_id(self) -> str:
        if self.platform == DevicePlatform.IOS:
            return self.headers["apns-collapse-id"]
        return str(self.payload["message"]["android"]["notification"]["tag"])


class PushServer:
    def __init__(self) -> None:
        self.accepted: list[PushRequest] = []
        self.access_tokens: list[str] = []
        # Runs before a valid push is accepted. It may wait, or return another response.
        self.intercept: Callable[[PushRequest], Awaitable[Response | None]] | None = None
        # The variables that point a worker at this server and make it trust the certificate.
        self.environment: dict[str, str] = {}
        self.apns_key = ec.generate_private_key(ec.SECP256R1())
        self.fcm_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    async def handle_apns_push(self, request: Request) -> Response:
        if request.scope["http_version"] != "2":
            return Response(status_code=505)
        provider_token = request.headers["authorization"].removeprefix("bearer ")
        public_key = jwt.Key.load(self.apns_key.public_key(), "ES256")
        claims = jwt.decode(provider_token, public_key, algorithms=["ES256"])
        key_id = jwt.get_unverified_header(provider_token)["kid"]
        if (claims["iss"], key_id) != (APNS_TEAM_ID, APNS_KEY_ID):
            return create_apns_error(403, "InvalidProviderToken")
        if time.time() - claims["iat"] > 3600:
            return create_apns_error(403, "ExpiredProviderToken")
        if request.headers["apns-topic"] != APNS_TOPIC:
            return create_apns_error(400, "DeviceTokenNotForTopic")
        if len(await request.body()) > MAX_PAYLOAD_BYTES:
            return create_apns_error(413, "PayloadTooLarge")
        token = request.path_params["token"]
        return await self._accept_push(request, DevicePlatform.IOS, token) or Response()

    async def handle_fcm_push(self, request: Request) -> Response:
        if request.headers["authorization"].removeprefix("Bearer ") not in self.access_tokens:
            return create_fcm_error(401)
        if len(await request.body()) > MAX_PAYLOAD_BYTES:
            return create_fcm_error(400, "INVALID_ARGUMENT")
        message = (await request.json())["message"]
        if not all(isinstance(value, str) for value in message["data"].values()):
            return create_fcm_error(400, "INVALID_ARGUMENT")
        refusal = await self._accept_push(request, DevicePlatform.ANDROID, message["token"])
        return refusal or JSONResponse({"name": f"projects/{FCM_PROJECT_ID}/messages/1"})

    async def handle_oauth_grant(self, request: Request) -> Response:
        form = await request.form()
        claims = jwt.decode(
            str(form["assertion"]),
            jwt.Key.load(self.fcm_key.public_key(), "RS256"),
            algorithms=["RS256"],
            options={"verify_aud": False},
        )
        if not claims["scope"].endswith("/auth/firebase.messaging"):
            return JSONResponse({"error": "invalid_scope"}, 400)
        self.access_tokens.append(secrets.token_hex())
        return JSONResponse({"access_token": self.access_tokens[-1], "expires_in": 3600})

    async def _accept_push(
        self, request: Request, platform: DevicePlatform, token: str
    ) -> Response | None:
        push = PushRequest(platform, token, request.url.path, request.headers, await request.json())
        refusal = await self.intercept(push) if self.intercept else None
        if refusal is None:
            self.accepted.append(push)
        return refusal


def create_apns_error(status_code: int, reason: str) -> Response:
    return JSONResponse({"reason": reason}, status_code)


def create_fcm_error(status_code: int, error_code: str | None = None) -> Response:
    error: dict[str, Any] = {"code": status_code}
    if error_code:
        error_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
        error["details"] = [{"@type": error_type, "errorCode": error_code}]
    return JSONResponse({"error": error}, status_code)


@asynccontextmanager
async def run_push_server(directory: Path) -> AsyncIterator[PushServer]:
    """Serve on a free port. Keys and certificates are written to `directory`."""
    server = PushServer()
    app: Any = Starlette(
        routes=[
            Route(path, endpoint, methods=["POST"])
            for path, endpoint in [
                ("/{environment}/3/device/{token}", server.handle_apns_push),
                (f"/v1/projects/{FCM_PROJECT_ID}/messages:send", server.handle_fcm_push),
                ("/token", server.handle_oauth_grant),
            ]
        ]
    )
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"https://127.0.0.1:{listener.getsockname()[1]}"
    server.environment = _write_credentials(server, url, directory)
    config = Config.from_mapping(
        bind=[f"fd://{listener.detach()}"],
        certfile=str(directory / "server.pem"),
        keyfile=str(directory / "server.pem"),
        loglevel="warning",
        graceful_timeout=1,
        h2_max_concurrent_streams=MAX_STREAM_COUNT,
        keep_alive_timeout=600,
        keep_alive_max_requests=1_000_000,
    )
    stop_requested = asyncio.Event()
    serving = asyncio.create_task(serve(app, config, shutdown_trigger=stop_requested.wait))
    try:
        yield server
    finally:
        stop_requested.set()
        await serving


def _write_credentials(server: PushServer, url: str, directory: Path) -> dict[str, str]:
    authority = trustme.CA()
    authority.cert_pem.write_to_path(directory / "ca.pem")
    certificate = authority.issue_cert("127.0.0.1")
    certificate.private_key_and_cert_chain_pem.write_to_path(directory / "server.pem")

    (directory / "apns.p8").write_text(_encode_private_key(server.apns_key))
    service_account = {
        "type": "service_account",
        "project_id": FCM_PROJECT_ID,
        "client_email": "worker@example.com",
        "private_key": _encode_private_key(server.fcm_key),
        "token_uri": f"{url}/token",
    }
    (directory / "service-account.json").write_text(json.dumps(service_account))
    return {
        "APNS_KEY_FILE": str(directory / "apns.p8"),
        "APNS_KEY_ID": APNS_KEY_ID,
        "APNS_TEAM_ID": APNS_TEAM_ID,
        "APNS_PRODUCTION_URL": f"{url}/production",
        "APNS_SANDBOX_URL": f"{url}/sandbox",
        "FCM_SERVICE_ACCOUNT_FILE": str(directory / "service-account.json"),
        "FCM_URL": url,
        "SSL_CERT_FILE": str(directory / "ca.pem"),
        "REQUESTS_CA_BUNDLE": str(directory / "ca.pem"),
        "no_proxy": "127.0.0.1",
    }


def _encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
