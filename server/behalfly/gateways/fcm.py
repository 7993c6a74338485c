"""Firebase Cloud Messaging, HTTP v1 API."""

import asyncio
from functools import partial

import httpx
from google.auth.credentials import TokenState
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import BaseModel, FilePath

from behalfly.gateways.errors import (
    PermanentDeliveryError,
    TransientDeliveryError,
    UnregisteredTokenError,
)
from behalfly.gateways.push import Device, PushAlert
from behalfly.gateways.push_http import REQUEST_TIMEOUT_SECONDS, PushHttpClient
from behalfly.gateways.push_payloads import build_fcm_payload

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


class FcmSettings(BaseModel):
    service_account_file: FilePath
    url: str = "https://fcm.googleapis.com"


class FcmGateway:
    def __init__(self, settings: FcmSettings) -> None:
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.service_account_file, scopes=[OAUTH_SCOPE]
        )
        self._send_url = f"{settings.url}/v1/projects/{self._credentials.project_id}/messages:send"
        self._client = PushHttpClient("FCM")
        self._refresh_lock = asyncio.Lock()

    async def send_push(self, device: Device, alert: PushAlert) -> None:
        response = await self._client.post_payload(
            self._send_url,
            build_fcm_payload(device.token, alert),
            {"authorization": f"Bearer {await self._get_access_token()}"},
        )
        if response.is_success:
            return
        # A wrong project id is a 404 too, so only the error code identifies a dead token.
        error_code = _get_error_code(response)
        if error_code == "UNREGISTERED":
            raise UnregisteredTokenError("FCM no longer knows the device token")
        raise PermanentDeliveryError(
            f"FCM rejected the push: status={response.status_code}, error_code={error_code}"
        )

    async def _get_access_token(self) -> str:
        async with self._refresh_lock:
            if self._credentials.token_state != TokenState.FRESH:
                request = partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS)
                try:
                    await asyncio.to_thread(self._credentials.refresh, request)
                except GoogleAuthError as error:
                    raise TransientDeliveryError(
                        f"FCM access token refresh failed: error={type(error).__name__}"
                    ) from error
        return str(self._credentials.token)


def _get_error_code(response: httpx.Response) -> str | None:
    details = response.json()["error"].get("details", [])
    return next((detail["errorCode"] for detail in details if "errorCode" in detail), None)
