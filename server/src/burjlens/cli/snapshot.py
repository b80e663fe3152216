from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer

from burjlens.cli.console import print_status, report_errors, show_progress

app = typer.Typer(help="Build, publish and evaluate price snapshots.", no_args_is_help=True)

InputDataDirectory = Annotated[
    Path,
    typer.Option(envvar="DATA_DIRECTORY", exists=True, file_okay=False, help="Holds registry/ and geography/."),
]


@app.command("build")
@report_errors()
def run_build(
    data_directory: InputDataDirectory,
    output_directory: Annotated[Path, typer.Option(file_okay=False, help="Receives the build.")],
) -> None:
    """Estimate prices from a data directory. Needs no database."""
    from burjlens.pipeline.build import build_snapshot

    with show_progress() as report_progress:
        report = build_snapshot(data_directory, output_directory, report_progress)
        report_progress(
            f"Wrote {output_directory}: {report.priced_building_count:,} of {report.listed_building_count:,} "
            f"buildings priced, from records to {report.as_of}"
        )


@app.command("publish")
@report_errors()
def run_publish(
    build_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False, help="Output of `snapshot build`.")],
    force: Annotated[bool, typer.Option("--force", help="Publish a build that would be rejected.")] = False,
) -> None:
    """Make a build the current snapshot, in one transaction."""
    from burjlens.config import StorageSettings
    from burjlens.database import open_engine
    from burjlens.snapshots.publishing import publish_build

    settings = StorageSettings()
    with open_engine(settings.database_url) as engine, show_progress() as report_progress:
        report_progress(f"Publishing {build_directory}")
        published = publish_build(engine, build_directory, settings.data_directory, force=force)
        report_progress(f"Published {published.describe_contents()}")


@app.command("backtest")
@report_errors()
def evaluate_estimates(
    data_directory: InputDataDirectory,
    plot_path: Annotated[Path, typer.Option(dir_okay=False, help="Receives the plot.")] = Path("backtest.png"),
    cutoffs: Annotated[
        list[datetime] | None,
        typer.Option("--cutoff", formats=["%Y-%m-%d"], help="Replaces the default cutoffs. Can be repeated."),
    ] = None,
) -> None:
    """Predict past deals from the records before each cutoff, print the error table and draw its plot."""
    from burjlens.pipeline.backtest import run_backtest

    print_status(f"Reading {data_directory} and estimating prices at each cutoff")
    run_backtest(data_directory, plot_path, [cutoff.date() for cutoff in cutoffs or []])
    print_status(f"Wrote {plot_path}")
