"""The request bodies that APNs and FCM receive."""

import json
from bisect import bisect_right
from collections.abc import Callable
from typing import Any

from behalfly.gateways.push import PushAlert

MAX_PAYLOAD_BYTES = 4096
MAX_TITLE_LENGTH = 200

Payload = dict[str, Any]


def build_apns_payload(alert: PushAlert) -> Payload:
    return _fit_body(
        alert.body,
        lambda body: {
            "aps": {
                "alert": {"title": _truncate_text(alert.title, MAX_TITLE_LENGTH), "body": body},
                "sound": "default",
                "thread-id": alert.thread_id,
                "badge": alert.badge_count,
            },
            # expo-notifications reads a remote notification's data from this key only.
            "body": dict(alert.data),
        },
    )


def build_fcm_payload(token: str, alert: PushAlert) -> Payload:
    # The app sees only the tag of a notification that FCM displayed, and dismisses by thread.
    tag = f"{alert.thread_id}.{alert.collapse_id}"
    return _fit_body(
        alert.body,
        lambda body: {
            "message": {
                "token": token,
                "notification": {
                    "title": _truncate_text(alert.title, MAX_TITLE_LENGTH),
                    "body": body,
                },
                "data": dict(alert.data),
                "android": {
                    "priority": "high",
                    "notification": {"channel_id": alert.channel_id, "tag": tag},
                },
            }
        },
    )


def encode_payload(payload: Payload) -> bytes:
    return json.dumps(payload, ensure_ascii=False, separators=(",", ":")).encode()


def _fit_body(body: str, build_payload: Callable[[str], Payload]) -> Payload:
    """Returns the payload with the longest prefix of `body` that fits MAX_PAYLOAD_BYTES."""

    def measure_payload(body_length: int) -> int:
        return len(encode_payload(build_payload(_truncate_text(body, body_length))))

    if measure_payload(len(body)) <= MAX_PAYLOAD_BYTES:
        return build_payload(body)
    # A character takes 1 to 6 bytes in JSON, so the length is searched for, not computed.
    max_length = bisect_right(range(1, len(body)), MAX_PAYLOAD_BYTES, key=measure_payload)
    return build_payload(_truncate_text(body, max_length))


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1] + "…"
