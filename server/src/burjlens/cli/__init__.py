"""The `burjlens` command. Each command imports what it needs when it runs, which keeps startup fast."""

import json
from typing import Annotated

import typer

from burjlens.cli import snapshot, sources
from burjlens.cli.console import print_status, report_errors

app = typer.Typer(
    help="The BurjLens API and price pipeline.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(snapshot.app, name="snapshot")
app.add_typer(sources.app, name="sources")


@app.command("serve")
@report_errors()
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Run the API."""
    from burjlens.cli.server import check_api_settings, run_server

    check_api_settings()
    run_server("burjlens.app:create_app", host=host, port=port, worker_count=workers)


@app.command("worker")
@report_errors()
def run_worker() -> None:
    """Download, build and publish once a day, and retry queued work every minute."""
    from burjlens.cli.worker import run_scheduler

    run_scheduler()


@app.command("migrate")
@report_errors()
def migrate_database() -> None:
    """Upgrade the database named by DATABASE_URL to the current schema."""
    from burjlens.config import DatabaseSettings
    from burjlens.database import open_engine
    from burjlens.migration import upgrade_database

    with open_engine(DatabaseSettings().database_url) as engine:
        upgrade_database(engine)
    print_status("The database schema is current.")


@app.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    from burjlens.app import create_api

    typer.echo(json.dumps(create_api().openapi(), indent=2))
