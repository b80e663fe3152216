import hashlib
from collections.abc import Callable
from pathlib import Path

from sqlalchemy import Engine
from sqlmodel import Session, select

from burjlens.database import open_engine
from burjlens.migration import upgrade_database
from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.build_files import SNAPSHOT_FILE_NAME
from burjlens.snapshots.models import PublishedSnapshot
from burjlens.snapshots.outline_store import OutlineStore
from burjlens.snapshots.publishing import compute_snapshot_id, publish_build
from dev.database import create_database_if_missing
from dev.defaults import DevSettings
from dev.directory_cache import update_directory

SERVER_DIRECTORY = Path(__file__).parents[1]
PACKAGE_DIRECTORY = SERVER_DIRECTORY / "src" / "burjlens"
SAMPLE_SOURCE_PATHS = [SERVER_DIRECTORY / "dev" / "sample"]
PIPELINE_SOURCE_PATHS = [
    PACKAGE_DIRECTORY / "pipeline",
    PACKAGE_DIRECTORY / "snapshots" / "schemas.py",
    SERVER_DIRECTORY / "poetry.lock",
]


def prepare_environment(
    settings: DevSettings, build_directory: Path | None, report_progress: Callable[[str], None]
) -> None:
    create_database_if_missing(settings.database_url)
    with open_engine(settings.database_url) as engine:
        upgrade_database(engine)
        if build_directory is None:
            data_directory = settings.data_directory or _update_sample(settings.dev_directory, report_progress)
            build_directory = _update_build(data_directory.resolve(), settings.dev_directory, report_progress)
        _publish_if_changed(engine, build_directory, settings.volume_directory, report_progress)


def _update_sample(dev_directory: Path, report_progress: Callable[[str], None]) -> Path:
    def write_sample(directory: Path) -> None:
        from dev.sample import generate_sample

        report_progress("Generating sample data")
        generate_sample(directory)

    sample_directory = dev_directory / "sample"
    update_directory(sample_directory, SAMPLE_SOURCE_PATHS, write_sample)
    return sample_directory


def _update_build(data_directory: Path, dev_directory: Path, report_progress: Callable[[str], None]) -> Path:
    def write_build(directory: Path) -> None:
        from burjlens.pipeline.build import build_snapshot

        build_snapshot(data_directory, directory, report_progress)

    if not data_directory.is_dir():
        raise PipelineError(f"DATA_DIRECTORY {data_directory} is not a directory")
    path_hash = hashlib.sha256(bytes(data_directory)).hexdigest()[:8]
    build_directory = dev_directory / "builds" / f"{data_directory.name}-{path_hash}"
    update_directory(build_directory, [data_directory, *PIPELINE_SOURCE_PATHS], write_build)
    return build_directory


def _publish_if_changed(
    engine: Engine, build_directory: Path, volume_directory: Path, report_progress: Callable[[str], None]
) -> None:
    snapshot_path = build_directory / SNAPSHOT_FILE_NAME
    with Session(engine) as session:
        previous = session.exec(select(PublishedSnapshot)).one_or_none()
    if (
        previous
        and previous.id == compute_snapshot_id(snapshot_path.read_bytes())
        # A later build with the same snapshot can have another history.
        and previous.published_at.timestamp() > snapshot_path.stat().st_mtime
        and OutlineStore(volume_directory).has_version(previous.outline_version)
    ):
        report_progress(f"Up to date: {previous.describe_contents()}")
        return
    if previous:
        report_progress(f"Replacing {previous.describe_contents()}")
    published = publish_build(engine, build_directory, volume_directory, force=True)
    report_progress(f"Published {published.describe_contents()}")
