from pathlib import Path

import pytest

from burjlens.pipeline.build_output import write_build_files
from burjlens.pipeline.errors import PipelineError


def read_files(directory):
    return {
        path.relative_to(directory).as_posix(): path.read_bytes() for path in directory.rglob("*") if path.is_file()
    }


def raise_disk_full(*arguments):
    raise OSError("No space left on device")


def test_a_rebuild_removes_stale_tiles(tmp_path):
    write_build_files(tmp_path, {"snapshot.json": b"old"}, {"1/1.json": b"old"})

    write_build_files(tmp_path, {"snapshot.json": b"new"}, {"2/2.json": b"new"})

    assert read_files(tmp_path) == {"snapshot.json": b"new", "outlines/2/2.json": b"new"}


@pytest.mark.parametrize("relative_path", ["notes.txt", "outlines/notes.txt"])
def test_keeps_unrelated_files(tmp_path, relative_path):
    (tmp_path / "outlines").mkdir()
    (tmp_path / relative_path).write_bytes(b"mine")

    write_build_files(tmp_path, {"snapshot.json": b"new"}, {"1/1.json": b"new"})

    assert read_files(tmp_path)[relative_path] == b"mine"


def test_a_failed_write_keeps_the_previous_build(tmp_path, monkeypatch):
    write_build_files(tmp_path, {"snapshot.json": b"old"}, {"1/1.json": b"old"})
    monkeypatch.setattr(Path, "write_bytes", raise_disk_full)

    with pytest.raises(PipelineError, match="No space left"):
        write_build_files(tmp_path, {"snapshot.json": b"new"}, {})

    assert read_files(tmp_path) == {"snapshot.json": b"old", "outlines/1/1.json": b"old"}


def test_an_interrupted_move_leaves_no_snapshot(tmp_path):
    write_build_files(tmp_path, {"snapshot.json": b"old"}, {})
    (tmp_path / "history.json").mkdir()

    with pytest.raises(PipelineError):
        write_build_files(tmp_path, {"snapshot.json": b"new", "history.json": b"new"}, {})

    assert not (tmp_path / "snapshot.json").exists()
