"""Support for operator commands."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import wraps
from typing import Any, Concatenate, ParamSpec

import click
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from behalfly.core.database import open_transaction
from behalfly.core.errors import ApiError
from behalfly.core.settings import DatabaseSettings

Options = ParamSpec("Options")


class CommandGroup(click.Group):
    """Reports an operator's mistakes as one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(error.detail) from error
        except ValidationError as error:
            details = (": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors())
            raise click.ClickException("; ".join(details)) from error
        except OperationalError as error:
            reason = str(error.orig).splitlines()[0]
            raise click.ClickException(f"Database at DATABASE_URL failed: {reason}") from error
        except ProgrammingError as error:
            if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
                raise
            raise click.ClickException("Database schema is out of date: run `migrate`") from error


def validate_as(annotation: Any) -> Callable[[str], Any]:
    """Create a click option `type` from a pydantic type, such as `Email`."""

    def parse_value(value: str) -> Any:
        try:
            return TypeAdapter(annotation).validate_python(value)
        except ValidationError as error:
            raise click.BadParameter(error.errors()[0]["msg"]) from error

    # click shows this name as the option's placeholder in --help.
    parse_value.__name__ = "text"
    return parse_value


def run_in_transaction(
    command: Callable[Concatenate[AsyncSession, Options], Awaitable[str | None]],
) -> Callable[Options, None]:
    """Run `command` in one transaction, and print the text that it returns after the commit."""

    @wraps(command)
    def run_command(*args: Options.args, **kwargs: Options.kwargs) -> None:
        async def run_and_commit() -> str | None:
            async with open_transaction(DatabaseSettings().database_url) as session:
                return await command(session, *args, **kwargs)

        if (output := asyncio.run(run_and_commit())) is not None:
            click.echo(output)

    return run_command
