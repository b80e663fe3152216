import pytest

from burjlens.snapshots import cache
from burjlens.snapshots.publishing import publish_build
from tests.snapshots.builds import write_build


@pytest.fixture
def build_directory(tmp_path):
    return tmp_path / "build"


@pytest.fixture
def publish(engine, settings, build_directory):
    def write_and_publish(*, force=False, **build_options):
        write_build(build_directory, **build_options)
        return publish_build(engine, build_directory, settings.data_directory, force=force)

    return write_and_publish


@pytest.fixture
def recheck_every_request(monkeypatch):
    monkeypatch.setattr(cache, "RECHECK_INTERVAL_SECONDS", 0)
    monkeypatch.setattr(cache, "RECHECK_WAIT_SECONDS", 30)
