"""Operator commands for users and assignments."""

import sys

import click
from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.accounts import assignments, service
from behalfly.accounts.schemas import UserCreate
from behalfly.auth.lockout import clear_login_failures, select_lockout_start
from behalfly.auth.passwords import hash_password
from behalfly.auth.schemas import NewPassword
from behalfly.core.commands import run_in_transaction, validate_as
from behalfly.core.fields import Email
from behalfly.core.settings import PasswordSettings
from behalfly.users.models import DEFAULT_REGION, DEFAULT_TIMEZONE, Role, TeamType, User

email_option = click.option("--email", required=True, type=validate_as(Email))
client_option = click.option("--client", required=True, type=validate_as(Email), metavar="EMAIL")
member_option = click.option("--member", required=True, type=validate_as(Email), metavar="EMAIL")


def read_password() -> str:
    fields = {"password": sys.stdin.readline().rstrip("\r\n")}
    return TypeAdapter(dict[str, NewPassword]).validate_python(fields)["password"]


@click.command()
@email_option
@click.option("--name", required=True)
@click.option("--role", required=True, type=click.Choice(Role, case_sensitive=False))
@click.option("--team-type", type=click.Choice(TeamType, case_sensitive=False))
@click.option("--timezone", default=DEFAULT_TIMEZONE, show_default=True, help="IANA name.")
@click.option("--region", default=DEFAULT_REGION, show_default=True, help="Region for holidays.")
@click.option("--password-stdin", is_flag=True, help="Read a password, and send no invitation.")
@run_in_transaction
async def create_user(session: AsyncSession, /, password_stdin: bool, **options: object) -> str:
    """Create an account and mail an invitation."""
    fields = UserCreate.model_validate(options)
    rounds = PasswordSettings().password_hash_rounds
    password_hash = await hash_password(read_password(), rounds) if password_stdin else None
    user = await service.create_user(session, fields, password_hash)
    return f"Created user: id={user.id}, email={user.email}"


@click.command()
@client_option
@member_option
@run_in_transaction
async def assign_member(session: AsyncSession, client: str, member: str) -> str:
    """Give a team member access to a client."""
    await assignments.assign_member(
        session,
        await service.get_user_by_email(session, client),
        await service.get_user_by_email(session, member),
    )
    return f"Assigned member: client={client}, member={member}"


@click.command()
@client_option
@member_option
@run_in_transaction
async def unassign_member(session: AsyncSession, client: str, member: str) -> str:
    """End a team member's access to a client."""
    await assignments.unassign_member(
        session,
        await service.get_user_by_email(session, client),
        await service.get_user_by_email(session, member),
    )
    return f"Unassigned member: client={client}, member={member}"


def format_user_row(user: User, is_locked: bool) -> str:
    states = {
        "deactivated": not user.is_active,
        "invited": user.password_hash is None,
        "locked": is_locked,
        "deletion-requested": user.deletion_requested_at is not None,
    }
    status = ",".join(state for state, applies in states.items() if applies) or "active"
    return f"{user.email:<36} {user.role:<6} {user.team_type or '-':<9} {status:<18} {user.name}"


@click.command()
@run_in_transaction
async def list_users(session: AsyncSession) -> str:
    """Print each user's email, role, team type, status and name."""
    rows = await session.execute(
        select(User, select_lockout_start(User.email).exists())
        .where(User.deleted_at.is_(None))
        .order_by(User.role, User.email)
    )
    return "\n".join(format_user_row(user, is_locked) for user, is_locked in rows)


@click.command()
@email_option
@run_in_transaction
async def unlock_user(session: AsyncSession, email: str) -> str:
    """End the lockout that follows failed sign-ins."""
    user = await service.get_user_by_email(session, email)
    await clear_login_failures(session, user.email)
    return f"Unlocked user: email={email}"


@click.command()
@email_option
@run_in_transaction
async def deactivate_user(session: AsyncSession, email: str) -> str:
    """Sign a user out everywhere and block sign-in."""
    await service.deactivate_user(session, await service.get_user_by_email(session, email))
    return f"Deactivated user: email={email}"


@click.command()
@email_option
@run_in_transaction
async def reactivate_user(session: AsyncSession, email: str) -> str:
    """Let a deactivated user sign in again."""
    await service.reactivate_user(session, await service.get_user_by_email(session, email))
    return f"Reactivated user: email={email}"


@click.command()
@email_option
@click.confirmation_option(prompt="Deletion cannot be undone. Continue?")
@run_in_transaction
async def delete_user(session: AsyncSession, email: str) -> str:
    """Delete an account.

    A client's records and files are deleted. A team member's name stays in clients' history.
    """
    await service.delete_user(session, await service.get_user_by_email(session, email))
    return f"Deleted user: email={email}"


COMMANDS = [
    create_user,
    assign_member,
    unassign_member,
    list_users,
    unlock_user,
    deactivate_user,
    reactivate_user,
    delete_user,
]
