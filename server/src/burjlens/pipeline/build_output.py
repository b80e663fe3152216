"""Writes a build's files so that the output directory never holds a snapshot beside files of another build."""

import shutil
import tempfile
from collections.abc import Mapping
from pathlib import Path

from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.build_files import OUTLINES_DIRECTORY_NAME, SNAPSHOT_FILE_NAME


def write_build_files(output_directory: Path, files: Mapping[str, bytes], tiles: Mapping[str, bytes]) -> None:
    """Replace the previous build in `output_directory`, and leave its other files as they are."""
    try:
        output_directory.mkdir(parents=True, exist_ok=True)
        with tempfile.TemporaryDirectory(dir=output_directory, prefix=".staging-") as staging_name:
            staging_directory = Path(staging_name)
            (staging_directory / OUTLINES_DIRECTORY_NAME).mkdir()
            contents = {**files, **{f"{OUTLINES_DIRECTORY_NAME}/{path}": tile for path, tile in tiles.items()}}
            for relative_path, content in contents.items():
                path = staging_directory / relative_path
                path.parent.mkdir(exist_ok=True)
                path.write_bytes(content)
            _move_into_place(staging_directory, output_directory)
    except OSError as error:
        raise PipelineError(f"{output_directory}: cannot write the build: {error}") from error


def _move_into_place(staging_directory: Path, output_directory: Path) -> None:
    # The snapshot is removed first and moved last, so an interrupted move leaves nothing that could be published.
    (output_directory / SNAPSHOT_FILE_NAME).unlink(missing_ok=True)
    if (output_directory / OUTLINES_DIRECTORY_NAME).exists():
        shutil.rmtree(output_directory / OUTLINES_DIRECTORY_NAME)
    for path in sorted(staging_directory.iterdir(), key=lambda path: path.name == SNAPSHOT_FILE_NAME):
        path.replace(output_directory / path.name)
