import logging
import shutil
from datetime import timedelta
from pathlib import Path

from sqlalchemy import Engine

from burjlens.pipeline.build import build_snapshot
from burjlens.snapshots.publishing import publish_build
from burjlens.sources.config import SourceSettings
from burjlens.sources.download import download_sources

logger = logging.getLogger(__name__)

RETAINED_BUILD_COUNT = 7
# New outlines change outlineVersion, which invalidates the tiles cached on phones and in the CDN.
MAX_GEOGRAPHY_AGE = timedelta(days=7)


def refresh_snapshot(engine: Engine, data_directory: Path, source_settings: SourceSettings, run_name: str) -> str:
    """Downloads, builds and publishes. A source that fails to download contributes its previous files."""
    failures = download_sources(data_directory, source_settings, logger.info, MAX_GEOGRAPHY_AGE)
    for failure in failures:
        logger.warning("Building with the previous files of a source: %s", failure)

    builds_directory = data_directory / "builds"
    builds_directory.mkdir(exist_ok=True)
    _remove_old_builds(builds_directory)
    build_snapshot(data_directory, builds_directory / run_name, logger.info)

    published = publish_build(engine, builds_directory / run_name, data_directory)
    return "; ".join([published.describe_contents(), *(f"not updated: {failure}" for failure in failures)])


def _remove_old_builds(builds_directory: Path) -> None:
    directories = [path for path in builds_directory.iterdir() if path.is_dir()]
    newest_first = sorted(directories, key=lambda path: path.stat().st_mtime, reverse=True)
    for directory in newest_first[RETAINED_BUILD_COUNT - 1 :]:
        shutil.rmtree(directory)
