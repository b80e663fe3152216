from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import psycopg
import pytest

from burjlens.events.publisher import EVENT_CHANNEL, Event, EventType
from burjlens.snapshots import publishing
from burjlens.snapshots.build_reader import InvalidBuildError
from burjlens.snapshots.history import find_building_history
from burjlens.snapshots.publishing import BuildRejectedError, publish_build
from tests.snapshots.builds import get_published_id, write_build


@pytest.mark.parametrize(
    "change",
    [
        {"building_count": 8},
        {"building_count": 100},
        {"buy_aed": 2_300_000},
        {"buy_aed": 1_700_000},
        {"rent_aed_year": 115_000},
    ],
)
def test_accepts_a_change_within_the_limits(publish, engine, change):
    publish()

    published = publish(**change)

    assert get_published_id(engine) == published.id


@pytest.mark.parametrize(
    ("change", "expected_reason"),
    [
        ({"building_count": 7}, "3 of 10 priced buildings are lost"),
        ({"rent_aed_year": None, "buy_aed": None}, "10 of 10 priced buildings are lost"),
        ({"buy_aed": 2_320_000}, r"median buy price moves \+16.0%, from AED 2,000,000 to 2,320,000"),
        ({"rent_aed_year": 84_000}, "median yearly rent moves -16.0%"),
        ({"rent_aed_year": None}, "no building has a yearly rent"),
        ({"is_sample": True}, "sample data would replace real data"),
    ],
)
def test_rejects_a_change_beyond_the_limits_with_the_reason(publish, engine, change, expected_reason):
    previous = publish()

    with pytest.raises(BuildRejectedError, match=expected_reason):
        publish(**change)

    assert get_published_id(engine) == previous.id


def test_force_publishes_a_rejected_build(publish, engine):
    publish()

    published = publish(building_count=1, force=True)

    assert get_published_id(engine) == published.id


def test_real_data_replaces_a_sample_whatever_its_prices(publish, engine):
    publish(is_sample=True)

    published = publish(building_count=1, buy_aed=500_000)

    assert get_published_id(engine) == published.id


def test_publishing_one_build_twice_keeps_its_id(publish):
    assert publish().id == publish().id


def test_a_failure_before_the_commit_keeps_the_previous_snapshot_and_history(publish, engine, session, monkeypatch):
    previous = publish()
    monkeypatch.setattr(publishing, "publish_event", Mock(side_effect=ConnectionError))

    with pytest.raises(ConnectionError):
        publish(rent_aed_year=105_000)

    assert get_published_id(engine) == previous.id
    assert find_building_history(session, "way-0").building[0].points[0].value_aed == 100_000


def test_concurrent_publishers_leave_one_snapshot(engine, settings, tmp_path):
    directories = [write_build(tmp_path / str(index), buy_aed=2_000_000 + index) for index in range(4)]

    with ThreadPoolExecutor() as executor:
        published = list(executor.map(lambda path: publish_build(engine, path, settings.data_directory), directories))

    assert get_published_id(engine) in {snapshot.id for snapshot in published}


def test_notifies_listeners(publish, database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")

        publish()

        [notification] = connection.notifies(timeout=10, stop_after=1)
    assert Event.model_validate_json(notification.payload) == Event(type=EventType.SNAPSHOT_PUBLISHED)


def test_names_the_missing_file_of_an_incomplete_build(engine, settings, build_directory):
    (write_build(build_directory) / "history.json").unlink()

    with pytest.raises(InvalidBuildError, match=r"history\.json is missing"):
        publish_build(engine, build_directory, settings.data_directory)


def test_rejects_a_truncated_snapshot_file_even_when_forced(engine, settings, build_directory):
    snapshot_path = write_build(build_directory) / "snapshot.json"
    snapshot_path.write_bytes(snapshot_path.read_bytes()[:-20])

    with pytest.raises(InvalidBuildError, match=r"snapshot\.json: content: Invalid JSON"):
        publish_build(engine, build_directory, settings.data_directory, force=True)


def test_rejects_an_outline_version_that_is_a_path(publish):
    with pytest.raises(InvalidBuildError, match="outlineVersion"):
        publish(outline_version="../registry")
