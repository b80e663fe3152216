"""Downloads are written below `.downloads/`, where no build reads, and moved when they are complete."""

import fcntl
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from burjlens.sources.client import DownloadError


class StagingArea:
    def __init__(self, data_directory: Path) -> None:
        self._registry_directory = data_directory / "registry"
        self._partial_directory = data_directory / ".downloads" / "partial"
        self._backup_directory = data_directory / ".downloads" / "backup"

    def get_source_directory(self, source_name: str) -> Path:
        return self._registry_directory / source_name

    @contextmanager
    def create_directory(self) -> Iterator[Path]:
        self._partial_directory.mkdir()
        try:
            yield self._partial_directory
        finally:
            _remove_directory(self._partial_directory)

    def replace_source(self, source_name: str, staged_directory: Path) -> None:
        """Swaps whole directories, so `registry/` never mixes the parts of two exports."""
        source_directory = self.get_source_directory(source_name)
        self._registry_directory.mkdir(exist_ok=True)
        self._backup_directory.mkdir()
        if source_directory.exists():
            source_directory.rename(self._backup_directory / source_name)
        try:
            staged_directory.rename(source_directory)
        finally:
            self.restore_backups()

    def restore_backups(self) -> None:
        """Restores a source whose replacement was interrupted, and removes partial files."""
        for backup in list(self._backup_directory.glob("*")):
            if not self.get_source_directory(backup.name).exists():
                backup.rename(self.get_source_directory(backup.name))
        _remove_directory(self._backup_directory)
        _remove_directory(self._partial_directory)


@contextmanager
def open_staging_area(data_directory: Path) -> Iterator[StagingArea]:
    lock_path = data_directory / ".downloads" / ".lock"
    lock_path.parent.mkdir(parents=True, exist_ok=True)
    with lock_path.open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError as error:
            raise DownloadError(f"Another download into {data_directory} is running") from error
        staging_area = StagingArea(data_directory)
        staging_area.restore_backups()
        yield staging_area


def _remove_directory(directory: Path) -> None:
    if directory.exists():
        shutil.rmtree(directory)
