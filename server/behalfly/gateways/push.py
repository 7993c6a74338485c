from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class ApnsEnvironment(StrEnum):
    """The APNs server that issued an iOS token. Development builds use the sandbox."""

    SANDBOX = "sandbox"
    PRODUCTION = "production"


@dataclass(frozen=True)
class Device:
    platform: DevicePlatform
    token: str
    environment: ApnsEnvironment = ApnsEnvironment.PRODUCTION


@dataclass(frozen=True)
class PushAlert:
    """One notification as a device displays it."""

    title: str
    body: str
    data: Mapping[str, str]
    channel_id: str
    # A device replaces an alert that has the same collapse_id, so a repeated send shows once.
    collapse_id: str
    thread_id: str
    badge_count: int


class PushGateway(Protocol):
    async def send_push(self, device: Device, alert: PushAlert) -> None:
        """Raises TransientDeliveryError or PermanentDeliveryError unless `alert` is accepted."""
