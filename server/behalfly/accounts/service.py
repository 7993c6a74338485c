"""Creation, deactivation and deletion of accounts."""

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.accounts.assignments import delete_assignments, publish_member_assignments
from behalfly.accounts.schemas import UserCreate
from behalfly.auth.lockout import clear_login_failures
from behalfly.auth.sessions import revoke_user_sessions
from behalfly.chat.conversations import create_conversations
from behalfly.core.dates import get_now
from behalfly.core.errors import ConflictError, NotFoundError
from behalfly.notifications.outbox import enqueue_mail
from behalfly.users.models import Assignment, Role, User
from behalfly.users.service import require_database_timezone

INVITATION_TEMPLATE = """\
Hi {name},

Your Behalfly account is ready. To choose your password:

1. Open the Behalfly app and tap "Invited? Set your password".
2. Enter {email} and tap "Send code".
3. Enter the code that we email you, and your new password.
"""


async def get_user_by_email(session: AsyncSession, email: str) -> User:
    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        raise NotFoundError(f"User not found: email={email}")
    return user


async def create_user(session: AsyncSession, fields: UserCreate, password_hash: str | None) -> User:
    """Create a user. Without `password_hash`, mail an invitation to set a password."""
    await require_database_timezone(session, fields.timezone)
    user = await session.scalar(
        insert(User)
        .values(**fields.model_dump(by_alias=False), password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_in_use", f"User already exists: email={fields.email}")
    if user.role == Role.CLIENT:
        await create_conversations(session, user.id)
    if password_hash is None:
        text = INVITATION_TEMPLATE.format(name=user.name, email=user.email)
        await enqueue_mail(session, user, subject="Welcome to Behalfly", text=text)
    return user


async def deactivate_user(session: AsyncSession, user: User) -> None:
    user.deactivated_at = user.deactivated_at or get_now()
    # The update waits for a sign-in in progress, so the revocation includes its session.
    await session.flush()
    await revoke_user_sessions(session, user.id)
    await publish_member_assignments(session, user)


async def reactivate_user(session: AsyncSession, user: User) -> None:
    user.deactivated_at = None
    await publish_member_assignments(session, user)


async def delete_user(session: AsyncSession, user: User) -> None:
    """Delete a client with all records. Keep a team member's name for the clients' history."""
    await deactivate_user(session, user)
    await clear_login_failures(session, user.email)
    await delete_assignments(
        session, or_(Assignment.client_id == user.id, Assignment.team_member_id == user.id)
    )
    if user.role == Role.CLIENT:
        # Foreign keys cascade to the records, and the worker then deletes the unused files.
        await session.delete(user)
    else:
        user.deleted_at = get_now()
        user.email = f"{user.id}@deleted.invalid"
        user.password_hash = None
