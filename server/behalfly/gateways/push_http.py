"""HTTP handling that APNs and FCM have in common."""

from collections.abc import Mapping
from datetime import timedelta

import httpx

from behalfly.gateways.errors import TransientDeliveryError
from behalfly.gateways.push_payloads import Payload, encode_payload

REQUEST_TIMEOUT_SECONDS = 8
DEFAULT_RATE_LIMIT_DELAY = timedelta(seconds=60)


class PushHttpClient:
    def __init__(self, service_name: str) -> None:
        self._service_name = service_name
        self._client = httpx.AsyncClient(
            http2=True,
            timeout=REQUEST_TIMEOUT_SECONDS,
            headers={"content-type": "application/json"},
            # APNs treats frequent reconnection as abuse; httpx's default expiry is 5 seconds.
            limits=httpx.Limits(max_keepalive_connections=4, keepalive_expiry=300),
        )

    async def post_payload(
        self, url: str, payload: Payload, headers: Mapping[str, str]
    ) -> httpx.Response:
        """Raises TransientDeliveryError for a network error, a 429 or a 5xx."""
        try:
            response = await self._client.post(
                url, content=encode_payload(payload), headers=headers
            )
        except httpx.TransportError as error:
            raise TransientDeliveryError(
                f"{self._service_name} request failed: error={type(error).__name__}"
            ) from error
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
            raise TransientDeliveryError(
                f"{self._service_name} request failed: status={response.status_code}",
                retry_after=_get_retry_delay(response),
            )
        return response


def _get_retry_delay(response: httpx.Response) -> timedelta:
    retry_after = response.headers.get("retry-after", "")
    if retry_after.isdecimal():
        return timedelta(seconds=int(retry_after))
    return timedelta(0) if response.is_server_error else DEFAULT_RATE_LIMIT_DELAY
