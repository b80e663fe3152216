import re
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from burjlens.errors import describe_validation_error
from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.build_files import HISTORY_FILE_NAME, OUTLINES_DIRECTORY_NAME, SNAPSHOT_FILE_NAME
from burjlens.snapshots.outline_store import OUTLINE_VERSION_PATTERN
from burjlens.snapshots.schemas import History, Snapshot

ModelT = TypeVar("ModelT", bound=BaseModel)


class InvalidBuildError(PipelineError):
    pass


@dataclass(frozen=True)
class Build:
    snapshot: Snapshot
    snapshot_body: bytes
    history: History
    tile_directory: Path


def read_build(build_directory: Path) -> Build:
    """Reads and validates an output directory of `burjlens snapshot build`."""
    snapshot_path = build_directory / SNAPSHOT_FILE_NAME
    history_path = build_directory / HISTORY_FILE_NAME
    tile_directory = build_directory / OUTLINES_DIRECTORY_NAME
    for path in (snapshot_path, history_path, tile_directory):
        if not path.exists():
            raise InvalidBuildError(f"{build_directory} is not a complete build: {path.name} is missing")

    snapshot_body = snapshot_path.read_bytes()
    snapshot = _parse_file(Snapshot, snapshot_path, snapshot_body)
    if not re.fullmatch(OUTLINE_VERSION_PATTERN, snapshot.outline_version):
        raise InvalidBuildError(
            f"{snapshot_path}: outlineVersion {snapshot.outline_version!r} does not match {OUTLINE_VERSION_PATTERN}"
        )
    history = _parse_file(History, history_path, history_path.read_bytes())
    return Build(snapshot, snapshot_body, history, tile_directory)


def _parse_file(model: type[ModelT], path: Path, content: bytes) -> ModelT:
    try:
        return model.model_validate_json(content)
    except ValidationError as error:
        raise InvalidBuildError(f"{path}: {describe_validation_error(error)}") from error
