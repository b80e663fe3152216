import os
from unittest.mock import Mock

import pytest

from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.publishing import BuildRejectedError
from burjlens.worker import refresh
from tests.snapshots.builds import get_published_id, write_build


@pytest.fixture
def run_refresh(engine, settings, monkeypatch):
    def run(run_name, *, download_failures=(), build_error=None, **build_options):
        def build_snapshot(_data_directory, output_directory, _report_progress):
            if build_error:
                raise build_error
            write_build(output_directory, **build_options)

        monkeypatch.setattr(refresh, "download_sources", Mock(return_value=download_failures))
        monkeypatch.setattr(refresh, "build_snapshot", build_snapshot)
        return refresh.refresh_snapshot(engine, settings.data_directory, Mock(), run_name)

    return run


def test_publishes_with_the_previous_files_of_a_failed_source_and_says_so(run_refresh, engine):
    detail = run_refresh("day-1", download_failures=["ajman-sales.csv: HTTP 500"])

    assert get_published_id(engine)[:12] in detail
    assert "not updated: ajman-sales.csv: HTTP 500" in detail


def test_a_failed_build_keeps_the_previous_snapshot(run_refresh, engine):
    run_refresh("day-1")
    previous_id = get_published_id(engine)

    with pytest.raises(PipelineError):
        run_refresh("day-2", build_error=PipelineError("truncated file"))

    assert get_published_id(engine) == previous_id


def test_keeps_a_rejected_build_for_a_forced_publish(run_refresh, settings):
    run_refresh("day-1")

    with pytest.raises(BuildRejectedError, match="builds/day-2 --force"):
        run_refresh("day-2", building_count=1)

    assert (settings.data_directory / "builds/day-2/snapshot.json").exists()


def test_keeps_only_the_newest_builds(run_refresh, settings):
    builds_directory = settings.data_directory / "builds"
    for index in range(9):
        (builds_directory / str(index)).mkdir(parents=True)
        os.utime(builds_directory / str(index), (index, index))

    run_refresh("9")

    assert sorted(path.name for path in builds_directory.iterdir()) == list("3456789")
