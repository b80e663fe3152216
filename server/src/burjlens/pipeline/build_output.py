"""Writes a build's files so that the output directory never holds a snapshot beside files of another build."""

import tempfile
from collections.abc import Mapping
from pathlib import Path

from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.build_files import OUTLINES_DIRECTORY_NAME, SNAPSHOT_FILE_NAME

TILE_PATH_PATTERN = "[0-9]*/[0-9]*.json"


def write_build_files(output_directory: Path, files: Mapping[str, bytes], tiles: Mapping[str, bytes]) -> None:
    """Replace the previous build in `output_directory`, and leave its other files as they are."""
    contents = {f"{OUTLINES_DIRECTORY_NAME}/{path}": tile for path, tile in tiles.items()} | dict(files)
    try:
        output_directory.mkdir(parents=True, exist_ok=True)
        with tempfile.TemporaryDirectory(dir=output_directory, prefix=".staging-") as staging_name:
            staged_paths = {name: Path(staging_name, str(index)) for index, name in enumerate(contents)}
            for name, content in contents.items():
                staged_paths[name].write_bytes(content)
            _move_staged_files(staged_paths, output_directory)
    except OSError as error:
        raise PipelineError(f"{output_directory}: cannot write the build: {error}") from error


def _move_staged_files(staged_paths: Mapping[str, Path], output_directory: Path) -> None:
    outlines_directory = output_directory / OUTLINES_DIRECTORY_NAME
    outlines_directory.mkdir(exist_ok=True)
    # The snapshot is removed first and moved last, so an interrupted move leaves nothing that could be published.
    (output_directory / SNAPSHOT_FILE_NAME).unlink(missing_ok=True)
    for tile_path in list(outlines_directory.glob(TILE_PATH_PATTERN)):
        tile_path.unlink()
    for name in sorted(staged_paths, key=lambda name: name == SNAPSHOT_FILE_NAME):
        (output_directory / name).parent.mkdir(exist_ok=True)
        staged_paths[name].replace(output_directory / name)
