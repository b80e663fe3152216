"""Progress and errors go to stderr, so that stdout holds only a command's result."""

import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TYPE_CHECKING

import typer
from rich.console import Console
from rich.text import Text

from burjlens.pipeline.errors import PipelineError

if TYPE_CHECKING:
    from pydantic_core import ErrorDetails

# Messages quote file names and registry text, which must not be parsed as Rich markup.
console = Console(stderr=True, markup=False, emoji=False, highlight=False, soft_wrap=True)


def print_status(message: str) -> None:
    console.print(message)


@contextmanager
def show_progress() -> Iterator[Callable[[str], None]]:
    """Yields a callback that prints a step with the elapsed time. A terminal also shows a spinner."""
    started_at = time.monotonic()

    def report_progress(message: str) -> None:
        console.print(Text.assemble((f"{time.monotonic() - started_at:6.1f} s  ", "dim"), message))

    with console.status(""):
        yield report_progress


@contextmanager
def report_errors() -> Iterator[None]:
    """Turns a failure that the operator can correct into one line and exit status 1."""
    try:
        yield
    except Exception as error:
        message = describe_error(error)
        if message is None:
            raise
        console.print(f"Error: {message}", style="red")
        raise typer.Exit(1) from error


def describe_error(error: Exception) -> str | None:
    from psycopg import errors as postgres_errors
    from pydantic import ValidationError
    from sqlalchemy.exc import DBAPIError

    match error:
        case PipelineError() | OSError():
            return str(error)
        case ValidationError() if error.title.endswith("Settings"):
            return f"Check the environment: {'; '.join(map(_describe_invalid_setting, error.errors()))}"
        case DBAPIError(orig=Exception() as driver_error):
            return describe_error(driver_error)
        case postgres_errors.OperationalError() | postgres_errors.InsufficientPrivilege():
            first_line = str(error).partition("\n")[0]
            return f"Cannot use the database. Start PostgreSQL, or correct DATABASE_URL ({first_line})"
        case postgres_errors.UndefinedTable():
            return "The database schema is out of date. Run: burjlens migrate"
    return None


def _describe_invalid_setting(cause: "ErrorDetails") -> str:
    message = cause["msg"].removeprefix("Value error, ")
    # A check of several variables has no location, and names them in its message.
    if not cause["loc"]:
        return message
    name = str(cause["loc"][0]).upper()
    return f"{name} is not set" if cause["type"] == "missing" else f"{name} is invalid ({message})"
