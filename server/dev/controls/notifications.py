"""Runs the worker's delivery step on request, and returns what it has sent so far."""

from fastapi import APIRouter, Request

from behalfly.chat.unread import get_unread_totals
from behalfly.gateways.mail import Mail
from behalfly.gateways.push import DevicePlatform
from behalfly.gateways.push_payloads import Payload
from behalfly.notifications.mail_delivery import send_due_mail
from behalfly.notifications.push_delivery import PushDelivery
from dev.gateways import RecordingMailer, RecordingPushGateway, build_payload

router = APIRouter()
mailer = RecordingMailer()
push_gateway = RecordingPushGateway()


@router.get("/pushes")
async def list_push_payloads(token: str, request: Request) -> list[Payload]:
    """Return the APNs or FCM request bodies for the device `token`, oldest first."""
    gateways = dict.fromkeys(DevicePlatform, push_gateway)
    delivery = PushDelivery(request.app.state.session_factory, gateways, get_unread_totals)
    await delivery.send_due_pushes()
    await delivery.send_due_bulk_pushes()
    return [
        build_payload(device, alert)
        for device, alert in push_gateway.pushes
        if device.token == token
    ]


@router.get("/mail")
async def list_mail(to: str, request: Request) -> list[Mail]:
    await send_due_mail(request.app.state.session_factory, mailer)
    return [mail for mail in mailer.mails if mail.to == to]
