"""The operator's entry: `python -m behalfly`."""

import click

from behalfly.accounts.commands import COMMANDS as ACCOUNT_COMMANDS
from behalfly.attendance.commands import COMMANDS as ATTENDANCE_COMMANDS
from behalfly.core.commands import CommandGroup
from behalfly.core.discovery import import_domain_modules
from behalfly.core.settings import DatabaseSettings
from behalfly.migrations.runner import migrate_database


@click.group(cls=CommandGroup, commands=[*ACCOUNT_COMMANDS, *ATTENDANCE_COMMANDS])
def run_cli() -> None:
    """Administer the Behalfly database at DATABASE_URL."""
    import_domain_modules("models")


@run_cli.command()
def migrate() -> None:
    """Bring the database schema up to date."""
    migrate_database(DatabaseSettings().database_url)
    click.echo("Database schema is up to date")
