"""Interfaces to external services. An entry point constructs the implementations."""

from collections.abc import Mapping
from dataclasses import dataclass

from behalfly.gateways.mail import Mailer
from behalfly.gateways.push import DevicePlatform, PushGateway
from behalfly.gateways.storage import FileStorage


@dataclass(frozen=True)
class Gateways:
    """What an API process calls. Its mail and pushes go through the outbox instead."""

    storage: FileStorage


@dataclass(frozen=True)
class WorkerGateways(Gateways):
    mailer: Mailer
    # A platform for which the operator has no credentials has no entry.
    push_by_platform: Mapping[DevicePlatform, PushGateway]
