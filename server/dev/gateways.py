"""Stand-ins for SMTP, APNs and FCM."""

from pathlib import Path

from behalfly.gateways.mail import Mail
from behalfly.gateways.push import Device, DevicePlatform, PushAlert
from behalfly.gateways.push_payloads import build_apns_payload, build_fcm_payload, encode_payload


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.to}: {mail.subject}\n\n{mail.text}\n", flush=True)


class RecordingPushGateway:
    """Appends a JSON line `{platform, token, payload}` per push to `record_path`.

    `payload` is the request body that APNs or FCM would receive.
    """

    def __init__(self, record_path: Path) -> None:
        record_path.parent.mkdir(parents=True, exist_ok=True)
        self._record_path = record_path

    async def send_push(self, device: Device, alert: PushAlert) -> None:
        payload = (
            build_apns_payload(alert)
            if device.platform == DevicePlatform.IOS
            else build_fcm_payload(device.token, alert)
        )
        record = {"platform": device.platform, "token": device.token, "payload": payload}
        with self._record_path.open("ab") as record_file:
            record_file.write(encode_payload(record) + b"\n")
        print(f"Push to {device.platform}: {alert.title}: {alert.body}", flush=True)
