import csv
import gzip
from pathlib import Path

import pytest

from burjlens.pipeline.build import build_snapshot
from burjlens.pipeline.build_report import BuildReport
from burjlens.snapshots.schemas import Snapshot

DATA_DIRECTORY = Path(__file__).parents[4] / "shared" / "data" / "uae"
MAIN_AREAS = {"Marsa Dubai", "Burj Khalifa", "Business Bay", "Al Thanyah Fifth", "Al Barsha South Fourth"}

pytestmark = pytest.mark.skipif(not DATA_DIRECTORY.is_dir(), reason=f"needs real data in {DATA_DIRECTORY}")


@pytest.fixture(scope="module")
def output_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("build")
    build_snapshot(DATA_DIRECTORY, directory)
    return directory


@pytest.fixture(scope="module")
def report(output_directory):
    return BuildReport.model_validate_json((output_directory / "report.json").read_bytes())


@pytest.fixture(scope="module")
def snapshot(output_directory):
    return Snapshot.model_validate_json((output_directory / "snapshot.json").read_bytes())


def test_lists_and_prices_enough_buildings(report):
    assert report.listed_building_count >= 4200
    assert report.priced_building_count >= 2300
    assert report.directly_priced_building_count >= 800


def test_links_most_ready_sales_in_the_main_areas(report):
    areas = [area for area in report.area_coverage if area.registry_area in MAIN_AREAS]

    assert sum(area.linked_sale_count for area in areas) >= 0.65 * sum(area.sale_count for area in areas) > 0


def test_links_the_towers_around_the_demo_spot(output_directory):
    with (output_directory / "matches.csv").open(encoding="utf-8") as file:
        links = {(row["building_name"], row["registry_building"]) for row in csv.DictReader(file)}

    assert links >= {
        ("Burj Khalifa", "Burj Khalifa"),
        ("29 Boulevard Tower 1", "29 BLVD T1"),
        ("29 Boulevard Tower 2", "BD 29 BLVD T2"),
        ("Stand Point Tower A", "BD Standpoint A"),
        ("Forte", ""),
    }


def test_lists_no_well_known_office_or_hotel(snapshot):
    names = {"Boulevard Plaza Tower 1", "HSBC Tower", "The Burlington", "Almas Tower", "Prime Tower", "Ciel Tower"}

    assert not names & {building.name for building in snapshot.buildings}


def test_the_snapshot_is_small_on_the_wire(output_directory):
    assert len(gzip.compress((output_directory / "snapshot.json").read_bytes())) < 600_000
