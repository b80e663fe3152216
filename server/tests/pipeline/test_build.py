import json
from datetime import date

import pytest

from burjlens.pipeline.build import build_snapshot
from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.schemas import History, Snapshot
from tests.pipeline.map_factories import create_building, write_geography
from tests.pipeline.registry.factories import BULK_SALE, format_csv
from tests.pipeline.test_build_output import read_files

SALE = BULK_SALE | {"area_name_en": "Burj Khalifa", "project_name_en": "FORTE", "building_name_en": "Forte T1"}
SALES = [
    SALE
    | {
        "transaction_id": f"{month}-{day}",
        "instance_date": f"2026-{month:02}-{day:02}",
        "actual_worth": 1_500_000 + day * 1000,
    }
    for month in (3, 6)
    for day in range(1, 31)
]
MORTGAGE = SALE | {"trans_group_en": "Mortgages", "procedure_name_en": "Mortgage Registration"}


def write_data(data_directory, rows=(*SALES, MORTGAGE)):
    write_geography(data_directory, [create_building("Forte Tower 1", height=280), create_building()])
    (data_directory / "registry").mkdir()
    (data_directory / "registry" / "sales.csv").write_text(format_csv(*rows), encoding="utf-8")
    return data_directory


def read_snapshot(output_directory):
    return Snapshot.model_validate_json((output_directory / "snapshot.json").read_bytes())


@pytest.fixture(scope="module")
def output_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("build") / "new" / "output"
    build_snapshot(write_data(tmp_path_factory.mktemp("data")), directory)
    return directory


def test_prices_a_linked_building_from_its_own_records(output_directory):
    levels = {e.building_id: e.buy_statistics.aggregation_level for e in read_snapshot(output_directory).estimates}

    assert levels["way-1"] == "BUILDING"


def test_the_data_date_is_the_newest_records(output_directory):
    assert read_snapshot(output_directory).as_of == date(2026, 6, 30)


def test_only_dubai_has_cost_assumptions(output_directory):
    assert [costs.emirate for costs in read_snapshot(output_directory).cost_assumptions] == ["DXB"]


def test_writes_the_history(output_directory):
    assert "way-1" in History.model_validate_json((output_directory / "history.json").read_bytes()).buildings


def test_writes_one_row_for_each_link(output_directory):
    assert (output_directory / "matches.csv").read_text().splitlines() == [
        "building_id,building_name,registry_area,registry_building,registry_project,match_method",
        "way-1,Forte Tower 1,Burj Khalifa,Forte T1,FORTE,exact",
    ]


def test_reports_the_building_counts(output_directory):
    report = json.loads((output_directory / "report.json").read_bytes())

    assert (report["listedBuildingCount"], report["directlyPricedBuildingCount"]) == (2, 1)


def test_reports_each_files_exclusions(output_directory):
    [file] = json.loads((output_directory / "report.json").read_bytes())["files"]

    assert (file["fileName"], file["acceptedCount"], sum(file["exclusionCounts"].values())) == ("sales.csv", 60, 1)


def test_the_same_input_gives_the_same_bytes(output_directory, tmp_path):
    build_snapshot(write_data(tmp_path), tmp_path / "output")

    assert read_files(tmp_path / "output") == read_files(output_directory)


def test_real_data_is_not_marked_as_a_sample(output_directory):
    assert not read_snapshot(output_directory).is_sample


def test_generated_data_is_marked_as_a_sample(tmp_path):
    (write_data(tmp_path) / "sample.json").write_text("{}")

    build_snapshot(tmp_path, tmp_path / "output")

    assert read_snapshot(tmp_path / "output").is_sample


def test_a_failed_build_writes_nothing(tmp_path):
    write_data(tmp_path, [MORTGAGE])

    with pytest.raises(PipelineError, match="no usable"):
        build_snapshot(tmp_path, tmp_path / "output")

    assert not (tmp_path / "output").exists()
