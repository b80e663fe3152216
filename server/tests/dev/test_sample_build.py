import pytest

from burjlens.pipeline.build import build_snapshot
from burjlens.snapshots.build_files import HISTORY_FILE_NAME, SNAPSHOT_FILE_NAME
from burjlens.snapshots.schemas import AggregationLevel, Bedroom, Emirate, History, Snapshot
from dev.sample import generate_sample

BUILDING_COUNT = 500


@pytest.fixture(scope="module")
def output_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("sample")
    generate_sample(directory / "data", BUILDING_COUNT)
    build_snapshot(directory / "data", directory / "output")
    return directory / "output"


@pytest.fixture(scope="module")
def snapshot(output_directory):
    return Snapshot.model_validate_json((output_directory / SNAPSHOT_FILE_NAME).read_bytes())


def test_is_marked_as_a_sample(snapshot):
    assert snapshot.is_sample


def test_credits_no_real_registry(snapshot):
    assert {source.name for source in snapshot.sources} == {"Generated sample"}


def test_lists_every_apartment_building(snapshot):
    assert len(snapshot.buildings) == BUILDING_COUNT


def test_areas_get_their_common_names(snapshot):
    expected_names = {
        "Downtown Dubai",
        "Dubai Marina",
        "Business Bay",
        "Jumeirah Lake Towers",
        "Jumeirah Village Circle",
    }

    assert expected_names <= {area.name for area in snapshot.areas}


def test_only_ras_al_khaimah_has_no_prices(snapshot):
    priced_ids = {estimate.building_id for estimate in snapshot.estimates}
    priced_emirates = {building.emirate for building in snapshot.buildings if building.id in priced_ids}

    assert priced_emirates == set(Emirate) - {Emirate.RAK}


def test_has_figures_at_every_aggregation_level(snapshot):
    levels = {estimate.rent_statistics.aggregation_level for estimate in snapshot.estimates if estimate.rent_statistics}

    assert levels == set(AggregationLevel)


def test_marina_towers_have_2br_rents_on_both_sides_of_aed_150_000(snapshot):
    marina_ids = {building.id for building in snapshot.buildings if building.name.startswith("Marina ")}
    rents_aed = [
        estimate.rent_aed_year
        for estimate in snapshot.estimates
        if estimate.building_id in marina_ids and estimate.bedroom == Bedroom.BR2
    ]

    assert min(rents_aed) < 150_000 < max(rents_aed)


def test_a_landmark_has_its_own_quarterly_history(output_directory, snapshot):
    history = History.model_validate_json((output_directory / HISTORY_FILE_NAME).read_bytes())
    [tower] = [building for building in snapshot.buildings if building.name == "Princess Tower"]

    assert max(len(series.points) for series in history.buildings[tower.id]) >= 16
