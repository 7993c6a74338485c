import shlex

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.dates import get_now
from behalfly.notifications.outbox import enqueue_mail
from behalfly.profile.schemas import ProfileUpdate
from behalfly.users.models import Role, User
from behalfly.users.service import require_database_timezone

DELETION_MAIL_TEMPLATE = """\
{name} ({email}) asked in the app for their Behalfly account to be deleted.

To delete it, run this on the server:

python -m behalfly delete-user --email={email_argument}
"""


async def update_profile(session: AsyncSession, user: User, update: ProfileUpdate) -> None:
    for name, value in update.get_changes().items():
        setattr(user, name, value)
    await require_database_timezone(session, user.timezone)


async def request_deletion(session: AsyncSession, user: User) -> None:
    await session.refresh(user, with_for_update={"key_share": True})
    if user.deletion_requested_at is not None:
        return
    user.deletion_requested_at = get_now()
    text = DELETION_MAIL_TEMPLATE.format(
        name=user.name, email=user.email, email_argument=shlex.quote(user.email)
    )
    for admin in await session.scalars(select(User).where(User.role == Role.ADMIN, User.is_active)):
        await enqueue_mail(session, admin, subject="Account deletion request", text=text)
