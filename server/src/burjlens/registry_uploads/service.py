import hashlib
import re
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

MAX_FILE_NAME_LENGTH = 80


def store_registry_file(content: BinaryIO, client_file_name: str, data_directory: Path) -> Path:
    """Validates the file and moves it to `registry/uploads/`. Raises PipelineError if the pipeline cannot read it.

    The stored name starts with a hash of the content, so an upload never overwrites a different file.
    """
    # Imported here, so that only an API process that receives an upload loads DuckDB.
    from burjlens.pipeline.registry import validate_registry_file

    file_name = re.sub(r"[^A-Za-z0-9._-]+", "_", client_file_name)[-MAX_FILE_NAME_LENGTH:].lstrip(".") or "upload"
    uploads_directory = data_directory / "registry" / "uploads"
    uploads_directory.mkdir(parents=True, exist_ok=True)

    # Outside registry/, where a running build cannot see it, and on the same volume, so that the move is atomic.
    with TemporaryDirectory(prefix=".upload-", dir=data_directory) as staging_directory:
        staged_path = Path(staging_directory) / file_name
        with staged_path.open("w+b") as staged_file:
            shutil.copyfileobj(content, staged_file)
            staged_file.seek(0)
            content_hash = hashlib.file_digest(staged_file, "sha256").hexdigest()
        validate_registry_file(staged_path)
        return staged_path.replace(uploads_directory / f"{content_hash[:12]}-{file_name}")
