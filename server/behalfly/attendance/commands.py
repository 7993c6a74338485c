"""Operator commands for offices and attendance."""

from datetime import date

import click
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.attendance import export, offices
from behalfly.attendance.schemas import OfficeName
from behalfly.core.commands import run_in_transaction, validate_as
from behalfly.core.fields import CalendarDate


@click.command()
@click.option("--name", required=True, type=validate_as(OfficeName))
@run_in_transaction
async def create_office(session: AsyncSession, name: str) -> str:
    """Add an office at which the team can check in."""
    await offices.create_office(session, name)
    return f"Created office: name={name}"


@click.command()
@click.option("--from", "from_date", type=validate_as(CalendarDate), metavar="YYYY-MM-DD")
@click.option("--to", "to_date", type=validate_as(CalendarDate), metavar="YYYY-MM-DD")
@run_in_transaction
async def export_attendance(
    session: AsyncSession, from_date: date | None, to_date: date | None
) -> None:
    """Write check-ins as CSV to standard output. Both dates are inclusive."""
    if from_date and to_date and from_date > to_date:
        raise click.UsageError(f"--from is after --to: from={from_date}, to={to_date}")
    click.echo(await export.export_attendance(session, from_date, to_date), nl=False)


COMMANDS = [create_office, export_attendance]
