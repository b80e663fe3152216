"""Generated directories that are reused until their inputs change."""

import hashlib
import shutil
from collections.abc import Callable, Iterable
from pathlib import Path

FINGERPRINT_FILE_NAME = ".fingerprint"


def compute_fingerprint(paths: Iterable[Path]) -> str:
    """Hashes the name, size and modification time of each path, and of the files below each directory."""
    digest = hashlib.sha256()
    for root in paths:
        for path in sorted(root.rglob("*")) if root.is_dir() else [root]:
            if path.is_file() and "__pycache__" not in path.parts:
                stat = path.stat()
                digest.update(repr((str(path), stat.st_size, stat.st_mtime_ns)).encode())
    return digest.hexdigest()


def update_directory(directory: Path, input_paths: Iterable[Path], generate: Callable[[Path], object]) -> None:
    """Calls `generate(directory)` unless its last complete run had the same inputs."""
    fingerprint = compute_fingerprint(input_paths)
    fingerprint_path = directory / FINGERPRINT_FILE_NAME
    if fingerprint_path.exists() and fingerprint_path.read_text() == fingerprint:
        return
    if directory.exists():
        shutil.rmtree(directory)
    directory.mkdir(parents=True)
    generate(directory)
    fingerprint_path.write_text(fingerprint)
