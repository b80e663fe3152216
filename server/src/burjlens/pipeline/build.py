"""Builds the snapshot, the history, the outline tiles and the reports from a data directory."""

import csv
import io
from collections.abc import Callable
from pathlib import Path

from burjlens.pipeline.build_output import write_build_files
from burjlens.pipeline.build_report import BuildReport, create_build_report
from burjlens.pipeline.catalog.assembly import Catalog, assemble_catalog
from burjlens.pipeline.cost_assumptions import COST_ASSUMPTIONS
from burjlens.pipeline.errors import PipelineError
from burjlens.pipeline.estimation import compute_history, estimate_prices
from burjlens.pipeline.outline_tiles import compute_outline_version, create_outline_tiles
from burjlens.pipeline.registry import read_registry
from burjlens.snapshots.build_files import HISTORY_FILE_NAME, MATCHES_FILE_NAME, REPORT_FILE_NAME, SNAPSHOT_FILE_NAME
from burjlens.snapshots.schemas import Snapshot

SAMPLE_MARKER_FILE_NAME = "sample.json"
MATCHES_HEADER = "building_id,building_name,registry_area,registry_building,registry_project,match_method"


def build_snapshot(
    data_directory: Path, output_directory: Path, report_progress: Callable[[str], None] = lambda message: None
) -> BuildReport:
    """The same input gives the same bytes. `output_directory` is not touched until every file has been computed."""
    report_progress("Reading registry files")
    with read_registry(data_directory / "registry") as registry:
        if not registry.sources:
            raise PipelineError(f"{data_directory / 'registry'}: no usable sale or rent record")
        as_of = max(source.as_of for source in registry.sources)

        report_progress("Reading outlines and linking them to the registry")
        catalog = assemble_catalog(data_directory, registry.connection, as_of)

        report_progress(f"Estimating prices for {len(catalog.buildings):,} buildings")
        prices = estimate_prices(registry.connection, catalog.buildings, catalog.links)

        report_progress("Computing quarterly history")
        history = compute_history(registry.connection, catalog.buildings, catalog.links)

    report_progress("Writing files")
    tiles = create_outline_tiles(catalog.footprints, {building.id for building in catalog.buildings})
    snapshot = Snapshot(
        as_of=as_of,
        is_sample=(data_directory / SAMPLE_MARKER_FILE_NAME).is_file(),
        outline_version=compute_outline_version(tiles),
        sources=registry.sources,
        areas=catalog.areas,
        buildings=catalog.buildings,
        estimates=prices.estimates,
        area_estimates=prices.area_estimates,
        cost_assumptions=COST_ASSUMPTIONS,
    )
    report = create_build_report(snapshot, catalog, registry.file_reports)
    files = {
        SNAPSHOT_FILE_NAME: snapshot.model_dump_json(),
        HISTORY_FILE_NAME: history.model_dump_json(),
        MATCHES_FILE_NAME: _format_matches(catalog),
        REPORT_FILE_NAME: report.model_dump_json(indent=2),
    }
    write_build_files(output_directory, {name: text.encode() for name, text in files.items()}, tiles)
    return report


def _format_matches(catalog: Catalog) -> str:
    names = {building.id: building.name for building in catalog.buildings}
    text = io.StringIO()
    writer = csv.writer(text, lineterminator="\n")
    writer.writerow(MATCHES_HEADER.split(","))
    writer.writerows(
        (
            link.building_id,
            names[link.building_id],
            link.registry_area,
            link.registry_building,
            link.registry_project,
            link.match_method,
        )
        for link in catalog.links.buildings
    )
    return text.getvalue()
