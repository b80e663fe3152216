import time
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from pathlib import Path

import httpx

from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.geography.area_extraction import create_areas_file
from burjlens.pipeline.geography.areas import AREAS_FILE_NAME
from burjlens.pipeline.geography.osm import PBF_FILE_NAME
from burjlens.pipeline.registry import validate_registry_file
from burjlens.sources.client import SourceClient
from burjlens.sources.config import SourceSettings
from burjlens.sources.dubai_portal import (
    COMMUNITIES_DATASET,
    RENTS_DATASET,
    SALES_DATASET,
    Dataset,
    download_export_file,
    list_newest_export,
)
from burjlens.sources.staging import StagingArea, open_staging_area

AJMAN_SOURCE_NAME = "ajman-sales"
# Lists the export that a source directory holds. The build ignores dot files.
MANIFEST_FILE_NAME = ".export"
REQUEST_TIMEOUT_SECONDS = 60


def download_sources(
    data_directory: Path,
    settings: SourceSettings,
    report_progress: Callable[[str], None],
    max_geography_age: timedelta = timedelta(0),
) -> list[str]:
    """Updates each source independently, and returns one message for each that failed and kept its previous files."""
    failures = []
    with (
        open_staging_area(data_directory) as staging_area,
        httpx.Client(
            timeout=REQUEST_TIMEOUT_SECONDS, follow_redirects=True, headers={"User-Agent": "BurjLens"}
        ) as http_client,
    ):
        client = SourceClient(http_client, settings, report_progress)
        for update_source in (
            partial(_update_dubai_records, dataset=SALES_DATASET),
            partial(_update_dubai_records, dataset=RENTS_DATASET),
            _update_ajman_sales,
            partial(_update_geography, directory=data_directory / "geography", max_age=max_geography_age),
        ):
            try:
                update_source(client, staging_area)
            except PipelineError as error:
                failures.append(str(error))
                report_progress(f"Failed: {error}")
    return failures


def _update_dubai_records(client: SourceClient, staging_area: StagingArea, dataset: Dataset) -> None:
    files = list_newest_export(client, dataset)
    manifest = "".join(f"{key} {file.file_size}\n" for key, file in files.items())
    part_names = [f"{dataset.name}-{number:04}.csv.gz" for number in range(1, len(files) + 1)]
    source_directory = staging_area.get_source_directory(dataset.name)
    is_complete = all((source_directory / name).exists() for name in (MANIFEST_FILE_NAME, *part_names))
    if is_complete and (source_directory / MANIFEST_FILE_NAME).read_text() == manifest:
        client.report_progress(f"{dataset.name} is up to date")
        return
    with staging_area.create_directory() as staged_directory:
        for part_name, (key, file) in zip(part_names, files.items(), strict=True):
            download_export_file(client, dataset, key, file.file_size, staged_directory / part_name)
        (staged_directory / MANIFEST_FILE_NAME).write_text(manifest)
        staging_area.replace_source(dataset.name, staged_directory)


def _update_ajman_sales(client: SourceClient, staging_area: StagingArea) -> None:
    with staging_area.create_directory() as staged_directory:
        path = staged_directory / f"{AJMAN_SOURCE_NAME}.csv"
        client.download_file(lambda: str(client.settings.ajman_sales_url), path, validate_registry_file)
        staging_area.replace_source(AJMAN_SOURCE_NAME, staged_directory)


def _update_geography(client: SourceClient, staging_area: StagingArea, directory: Path, max_age: timedelta) -> None:
    paths = [directory / PBF_FILE_NAME, directory / AREAS_FILE_NAME]
    if all(path.exists() and time.time() - path.stat().st_mtime < max_age.total_seconds() for path in paths):
        client.report_progress("geography is up to date")
        return
    with staging_area.create_directory() as staged_directory:
        communities_path = _download_communities(client, staged_directory)
        client.download_file(lambda: str(client.settings.osm_extract_url), staged_directory / PBF_FILE_NAME)
        client.report_progress("Extracting areas")
        create_areas_file(staged_directory / PBF_FILE_NAME, communities_path, staged_directory / AREAS_FILE_NAME)
        directory.mkdir(exist_ok=True)
        for path in paths:
            (staged_directory / path.name).replace(path)


def _download_communities(client: SourceClient, staged_directory: Path) -> Path:
    key, file = next(iter(list_newest_export(client, COMMUNITIES_DATASET).items()))
    path = staged_directory / f"{COMMUNITIES_DATASET.name}.kml.gz"
    download_export_file(client, COMMUNITIES_DATASET, key, file.file_size, path)
    return path
