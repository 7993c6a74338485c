"""Apple Push Notification service, with token-based authentication."""

import time
from urllib.parse import quote

import httpx
import jwt
from pydantic import BaseModel, FilePath

from behalfly.gateways.errors import PermanentDeliveryError, UnregisteredTokenError
from behalfly.gateways.push import ApnsEnvironment, Device, PushAlert
from behalfly.gateways.push_http import PushHttpClient
from behalfly.gateways.push_payloads import build_apns_payload

# APNs rejects a provider token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60


class ApnsSettings(BaseModel):
    key_file: FilePath
    key_id: str
    team_id: str
    # The app's bundle identifier.
    topic: str = "com.behalfly.app"
    production_url: str = "https://api.push.apple.com"
    sandbox_url: str = "https://api.sandbox.push.apple.com"


class ApnsGateway:
    def __init__(self, settings: ApnsSettings) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(settings.key_file.read_bytes(), "ES256")
        self._client = PushHttpClient("APNs")
        self._renew_provider_token()

    async def send_push(self, device: Device, alert: PushAlert) -> None:
        if time.time() - self._issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._renew_provider_token()
        is_sandbox = device.environment == ApnsEnvironment.SANDBOX
        base_url = self._settings.sandbox_url if is_sandbox else self._settings.production_url
        response = await self._client.post_payload(
            f"{base_url}/3/device/{quote(device.token, safe='')}",
            build_apns_payload(alert),
            {
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": self._settings.topic,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-collapse-id": alert.collapse_id,
            },
        )
        if response.status_code == httpx.codes.GONE:
            raise UnregisteredTokenError("APNs no longer knows the device token")
        if not response.is_success:
            raise PermanentDeliveryError(
                f"APNs rejected the push: status={response.status_code}, body={response.text}"
            )

    def _renew_provider_token(self) -> None:
        self._issued_at: int = int(time.time())
        self._provider_token: str = jwt.encode(
            {"iss": self._settings.team_id, "iat": self._issued_at},
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._settings.key_id},
        )
