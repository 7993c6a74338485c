"""Stand-ins for SMTP, APNs and FCM."""

from dataclasses import dataclass, field

from behalfly.gateways.mail import Mail
from behalfly.gateways.push import Device, DevicePlatform, PushAlert
from behalfly.gateways.push_payloads import (
    Payload,
    build_apns_payload,
    build_fcm_payload,
    encode_payload,
)


def build_payload(device: Device, alert: PushAlert) -> Payload:
    """Return the request body that APNs or FCM would receive."""
    if device.platform == DevicePlatform.IOS:
        return build_apns_payload(alert)
    return build_fcm_payload(device.token, alert)


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.to}: {mail.subject}\n\n{mail.text}\n", flush=True)


class ConsolePushGateway:
    async def send_push(self, device: Device, alert: PushAlert) -> None:
        payload = encode_payload(build_payload(device, alert)).decode()
        print(f"Push to {device.platform}: {payload}", flush=True)


@dataclass
class RecordingMailer:
    mails: list[Mail] = field(default_factory=list)

    async def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)


@dataclass
class RecordingPushGateway:
    pushes: list[tuple[Device, PushAlert]] = field(default_factory=list)

    async def send_push(self, device: Device, alert: PushAlert) -> None:
        self.pushes.append((device, alert))
