from pathlib import Path
from typing import Annotated

import typer

from burjlens.cli.console import report_errors, show_progress
from burjlens.pipeline.errors import PipelineError

app = typer.Typer(help="Fetch the pipeline's inputs.", no_args_is_help=True)


@app.command("download")
@report_errors()
def run_download(
    data_directory: Annotated[
        Path, typer.Option(envvar="DATA_DIRECTORY", file_okay=False, help="Receives registry/ and geography/.")
    ],
) -> None:
    """Fetch the published registry files, area polygons and building outlines."""
    from burjlens.sources.config import SourceSettings
    from burjlens.sources.download import download_sources

    with show_progress() as report_progress:
        failures = download_sources(data_directory, SourceSettings(), report_progress)
        if failures:
            raise PipelineError(f"These sources keep their previous files: {'; '.join(failures)}")
        report_progress(f"Every source in {data_directory} is up to date")
