"""HTTP handling that APNs and FCM have in common."""

import asyncio
from collections.abc import Mapping
from datetime import timedelta

import httpx

from behalfly.gateways.errors import TransientDeliveryError
from behalfly.gateways.push_payloads import Payload, encode_payload

REQUEST_TIMEOUT_SECONDS = 8
MAX_CONCURRENT_REQUESTS = 16
DEFAULT_RATE_LIMIT_DELAY = timedelta(seconds=60)


class PushHttpClient:
    def __init__(self, service_name: str) -> None:
        self._service_name = service_name
        self._tls_context = httpx.create_ssl_context()
        self._request_slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._client = self._create_client()

    async def post_payload(
        self, url: str, payload: Payload, headers: Mapping[str, str]
    ) -> httpx.Response:
        """Raises TransientDeliveryError for a network error, a 429 or a 5xx."""
        try:
            async with self._request_slots, asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                response = await self._post_or_reconnect(url, encode_payload(payload), headers)
        except (httpx.TransportError, TimeoutError) as error:
            raise TransientDeliveryError(
                f"{self._service_name} request failed: error={type(error).__name__}"
            ) from error
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
            raise TransientDeliveryError(
                f"{self._service_name} request failed: status={response.status_code}",
                retry_after=_get_retry_delay(response),
            )
        return response

    async def _post_or_reconnect(
        self, url: str, content: bytes, headers: Mapping[str, str]
    ) -> httpx.Response:
        client = self._client
        try:
            return await client.post(url, content=content, headers=headers)
        except BaseException:
            # httpx does not reset the HTTP/2 stream of a failed or cancelled request. Once such
            # streams reach the server's limit, every later request on the connection fails.
            if client is self._client:
                self._client = self._create_client()
                await client.aclose()
            raise

    def _create_client(self) -> httpx.AsyncClient:
        return httpx.AsyncClient(
            http2=True,
            verify=self._tls_context,
            timeout=None,
            headers={"content-type": "application/json"},
            # APNs treats frequent reconnection as abuse; httpx's default expiry is 5 seconds.
            limits=httpx.Limits(keepalive_expiry=300),
        )


def _get_retry_delay(response: httpx.Response) -> timedelta:
    retry_after = response.headers.get("retry-after", "")
    if retry_after.isdecimal():
        return timedelta(seconds=int(retry_after))
    return timedelta(0) if response.is_server_error else DEFAULT_RATE_LIMIT_DELAY
