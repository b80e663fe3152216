"""The development entry point: `python -m dev`."""

from pathlib import Path
from typing import Annotated

import typer

from burjlens.cli.console import report_errors, show_progress

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("prepare")
@report_errors()
def run_prepare(
    build_directory: Annotated[
        Path | None, typer.Option(exists=True, file_okay=False, help="Publish this build instead of making one.")
    ] = None,
) -> None:
    """Create and migrate the database, and publish a snapshot of DATA_DIRECTORY or of the sample."""
    from dev.defaults import DevSettings
    from dev.prepare import prepare_environment

    with show_progress() as report_progress:
        prepare_environment(DevSettings(), build_directory, report_progress)


@app.command("serve")
@report_errors()
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the API with development defaults and stand-ins."""
    from burjlens.cli.server import run_server

    run_server("dev.app:create_dev_app", host=host, port=port)


if __name__ == "__main__":
    app()
