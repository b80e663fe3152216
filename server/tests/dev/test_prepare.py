import uuid
from unittest.mock import Mock

import psycopg
import pytest
from sqlalchemy import make_url
from typer.testing import CliRunner

from burjlens.pipeline import build
from dev import __main__ as dev_cli
from dev import sample
from dev.database import create_database_if_missing
from dev.defaults import DevSettings
from dev.prepare import prepare_environment
from tests.snapshots.builds import get_published_id, write_build


@pytest.fixture
def build_snapshot(monkeypatch):
    def write_named_build(data_directory, output_directory, _report_progress):
        write_build(output_directory, is_sample=data_directory.name == "sample")

    monkeypatch.setattr(build, "build_snapshot", Mock(side_effect=write_named_build))
    return build.build_snapshot


@pytest.fixture
def generate_sample(monkeypatch):
    monkeypatch.setattr(sample, "generate_sample", Mock(side_effect=lambda path: (path / "sample.json").touch()))
    return sample.generate_sample


@pytest.fixture
def prepare(settings, tmp_path, build_snapshot, generate_sample):
    def run(data_directory=None, build_directory=None):
        messages = []
        dev_settings = DevSettings(
            database_url=settings.database_url, data_directory=data_directory, dev_directory=tmp_path / "dev"
        )
        prepare_environment(dev_settings, build_directory, messages.append)
        return messages

    return run


def test_a_second_run_generates_builds_and_publishes_nothing(prepare, generate_sample, build_snapshot):
    prepare()

    [message] = prepare()

    assert message.startswith("Up to date")
    assert (generate_sample.call_count, build_snapshot.call_count) == (1, 1)


def test_rebuilds_when_an_input_file_changes(prepare, settings, build_snapshot):
    prepare(settings.data_directory)
    (settings.data_directory / "portal-ids.csv").touch()

    prepare(settings.data_directory)

    assert build_snapshot.call_count == 2


def test_rebuilds_after_an_interrupted_build(prepare, build_snapshot):
    write_named_build, build_snapshot.side_effect = build_snapshot.side_effect, KeyboardInterrupt
    with pytest.raises(KeyboardInterrupt):
        prepare()
    build_snapshot.side_effect = write_named_build

    assert prepare()[-1].startswith("Published")


def test_keeps_one_build_for_each_input(prepare, settings, engine, build_snapshot):
    prepare()
    sample_id = get_published_id(engine)
    prepare(settings.data_directory)

    prepare()

    assert (build_snapshot.call_count, get_published_id(engine)) == (2, sample_id)


def test_says_that_the_sample_replaces_real_prices(prepare, settings):
    prepare(settings.data_directory)

    *_, replaced, published = prepare()

    assert "real prices" in replaced
    assert "sample prices" in published


def test_does_not_write_to_the_data_directory(prepare, settings):
    prepare(settings.data_directory)

    assert list(settings.data_directory.iterdir()) == []


def test_publishes_an_existing_build_without_building(prepare, engine, tmp_path, build_snapshot):
    prepare(build_directory=write_build(tmp_path / "build"))

    assert get_published_id(engine) is not None
    build_snapshot.assert_not_called()


def test_creates_a_missing_database(database_url):
    name = f"burjlens_test_{uuid.uuid4().hex}"

    create_database_if_missing(make_url(database_url).set(database=name).render_as_string(hide_password=False))

    with psycopg.connect(database_url, autocommit=True) as connection:
        assert connection.execute(f"DROP DATABASE {name}").statusmessage == "DROP DATABASE"


def test_an_unreachable_database_gives_one_line(tmp_path):
    environment = {"DATABASE_URL": f"postgresql:///burjlens?host={tmp_path}"}

    [line] = CliRunner().invoke(dev_cli.app, ["prepare"], env=environment).output.splitlines()

    assert "Start PostgreSQL" in line
