"""Outline tiles on the data volume: `outlines/<version>/<x>/<y>.json`, each with a gzip copy.

A version directory appears and disappears by rename, so it is always complete. Writers hold the publish lock.
"""

import gzip
import shutil
import time
from collections.abc import Collection
from datetime import timedelta
from pathlib import Path

OUTLINE_VERSION_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9_.-]{0,79}$"
GZIP_TILE_SUFFIX = ".json.gz"
# A phone that has not refreshed its snapshot still requests the tiles of a replaced version.
RETENTION_PERIOD = timedelta(days=90)


class OutlineStore:
    def __init__(self, data_directory: Path) -> None:
        self._directory = data_directory / "outlines"
        self._staging_directory = self._directory / ".partial"

    def has_version(self, version: str) -> bool:
        return (self._directory / version).is_dir()

    def get_tile_path(self, version: str, x: int, y: int) -> Path:
        return self._directory / version / str(x) / f"{y}.json"

    def add_version(self, version: str, tile_directory: Path) -> None:
        if self.has_version(version):
            return
        self._clear_staging_directory()
        self._staging_directory.mkdir(parents=True)
        for source_path in tile_directory.glob("*/*.json"):
            tile = source_path.read_bytes()
            target_path = self._staging_directory / source_path.relative_to(tile_directory)
            target_path.parent.mkdir(exist_ok=True)
            target_path.write_bytes(tile)
            target_path.with_suffix(GZIP_TILE_SUFFIX).write_bytes(gzip.compress(tile))
        self._staging_directory.rename(self._directory / version)

    def remove_expired_versions(self, versions_in_use: Collection[str]) -> None:
        """The modification time of a version's directory records when it was last in use."""
        expiry_timestamp = time.time() - RETENTION_PERIOD.total_seconds()
        self._clear_staging_directory()
        for version_directory in list(self._directory.iterdir()):
            if version_directory.name in versions_in_use:
                version_directory.touch()
            elif version_directory.is_dir() and version_directory.stat().st_mtime < expiry_timestamp:
                version_directory.rename(self._staging_directory)
                self._clear_staging_directory()

    def _clear_staging_directory(self) -> None:
        if self._staging_directory.exists():
            shutil.rmtree(self._staging_directory)
