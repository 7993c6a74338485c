import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable, Collection, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import all_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.auth.models import AuthSession
from behalfly.core.database import SessionFactory
from behalfly.core.dates import get_now
from behalfly.gateways.errors import UnregisteredTokenError
from behalfly.gateways.push import Device, DevicePlatform, PushAlert, PushGateway
from behalfly.notifications.dispatch import RetryDelay, attempt_send, drain_outbox
from behalfly.notifications.models import NotificationKind, PushToken, QueuedNotification
from behalfly.users.access import select_audience_ids
from behalfly.users.models import User

BATCH_SIZE = 50

BadgeCountLoader = Callable[[AsyncSession, Collection[UUID]], Awaitable[Mapping[UUID, int]]]


@dataclass(frozen=True)
class PushDelivery:
    """Sends each due push to the devices on which its recipient is signed in at that time."""

    session_factory: SessionFactory
    gateways: Mapping[DevicePlatform, PushGateway]
    get_badge_counts: BadgeCountLoader

    async def send_due_pushes(self) -> None:
        await drain_outbox(
            self.session_factory, NotificationKind.PUSH, BATCH_SIZE, self._send_batch
        )

    async def send_due_bulk_pushes(self) -> None:
        await drain_outbox(
            self.session_factory, NotificationKind.BULK_PUSH, BATCH_SIZE, self._send_batch
        )

    async def _send_batch(self, pushes: Sequence[QueuedNotification]) -> list[RetryDelay]:
        async with self.session_factory() as session:
            tokens = await self._get_tokens_by_push_id(session, pushes)
            badge_counts = await self.get_badge_counts(
                session, {push.recipient_id for push in pushes}
            )
        return await asyncio.gather(
            *(
                self._send_to_devices(push, tokens[push.id], badge_counts.get(push.recipient_id, 0))
                for push in pushes
            )
        )

    async def _get_tokens_by_push_id(
        self, session: AsyncSession, pushes: Sequence[QueuedNotification]
    ) -> defaultdict[UUID, list[PushToken]]:
        rows = await session.execute(
            select(QueuedNotification.id, PushToken)
            .join_from(QueuedNotification, User)
            .join(AuthSession)
            .join(PushToken)
            .where(
                QueuedNotification.id.in_(push.id for push in pushes),
                QueuedNotification.client_id.is_(None)
                | User.id.in_(select_audience_ids(QueuedNotification.__table__.c.client_id)),
                User.is_active,
                AuthSession.expires_at > get_now(),
                AuthSession.id != all_(QueuedNotification.completed_session_ids),
                PushToken.platform.in_(self.gateways),
            )
        )
        tokens = defaultdict(list)
        for push_id, token in rows:
            tokens[push_id].append(token)
        return tokens

    async def _send_to_devices(
        self, push: QueuedNotification, tokens: Sequence[PushToken], badge_count: int
    ) -> RetryDelay:
        alert = build_alert(push, badge_count)
        retry_delays = await asyncio.gather(
            *(attempt_send(push, self._send_to_device(token, alert)) for token in tokens)
        )
        push.completed_session_ids += [
            token.session_id
            for token, retry_delay in zip(tokens, retry_delays, strict=True)
            if retry_delay is None
        ]
        return max((delay for delay in retry_delays if delay is not None), default=None)

    async def _send_to_device(self, token: PushToken, alert: PushAlert) -> None:
        device = Device(token.platform, token.token, token.environment)
        try:
            await self.gateways[device.platform].send_push(device, alert)
        except UnregisteredTokenError:
            # iOS reissues the same token after a sign-in, so a newer session's row is kept.
            async with self.session_factory.begin() as session:
                await session.execute(
                    delete(PushToken).filter_by(token=token.token, session_id=token.session_id)
                )


def build_alert(push: QueuedNotification, badge_count: int) -> PushAlert:
    data = push.content["data"]
    return PushAlert(
        title=push.content["title"],
        body=push.content["body"],
        # The app ignores a tap on a push for an account that is no longer the signed-in one.
        data={**data, "userId": str(push.recipient_id)},
        # The app creates these two Android channels.
        channel_id="messages" if data["type"] == "message" else "updates",
        collapse_id=data.get("messageId", str(push.id)),
        thread_id=data.get("conversationId", data["type"]),
        badge_count=badge_count,
    )
