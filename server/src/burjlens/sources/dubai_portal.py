"""The file listing of data.dubai.

A dataset lists cumulative exports. Each part of an export has a `file_folder` such as
`transactions_2026-07-21_18-21-58_0001`, which holds the same rows in several file formats.
"""

import re
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from pydantic import AliasPath, BaseModel, Field, HttpUrl, ValidationError

from burjlens.errors import describe_validation_error
from burjlens.pipeline.geography.dubai_communities import read_communities
from burjlens.pipeline.registry import validate_registry_file
from burjlens.pipeline.registry.files import GZIP_MAGIC_NUMBER
from burjlens.sources.client import DownloadError, InvalidResponseError, SourceClient

PAGE_SIZE = 200
MAX_PAGE_COUNT = 50
PART_NUMBER_PATTERN = re.compile(r"_(\d{4})$")


@dataclass(frozen=True)
class Dataset:
    id: int
    name: str
    file_extension: str
    validate_file: Callable[[Path], object]


SALES_DATASET = Dataset(470061, "dubai-sales", ".csv", validate_registry_file)
RENTS_DATASET = Dataset(468586, "dubai-rents", ".csv", validate_registry_file)
COMMUNITIES_DATASET = Dataset(461494, "dubai-communities", ".kml", read_communities)


class ListedFile(BaseModel):
    file_name: str
    file_url: HttpUrl
    file_size: int


class ListedPart(BaseModel):
    file_folder: str
    files: list[ListedFile]

    @property
    def export_name(self) -> str:
        return PART_NUMBER_PATTERN.sub("", self.file_folder)

    @property
    def number(self) -> int:
        match = PART_NUMBER_PATTERN.search(self.file_folder)
        return int(match[1]) if match else 1


class ListingPage(BaseModel):
    parts: list[ListedPart] = Field(validation_alias=AliasPath("data", "metadata"))
    has_more: bool = Field(default=False, validation_alias=AliasPath("data", "pagination", "has_more"))


def list_newest_export(client: SourceClient, dataset: Dataset) -> dict[str, ListedFile]:
    """Returns the files of the newest export in part order, keyed by `file_folder/file_name`."""
    return client.run_with_retries(f"{dataset.name} listing", lambda: _fetch_newest_export(client, dataset))


def download_export_file(client: SourceClient, dataset: Dataset, key: str, size_bytes: int, path: Path) -> None:
    def fetch_signed_url() -> str:
        files = _fetch_newest_export(client, dataset)
        if key not in files:
            raise DownloadError(f"{dataset.name}: the export changed during the download of {key}")
        return str(files[key].file_url)

    def validate_file(path: Path) -> None:
        # A .gz file is sometimes delivered uncompressed. It then has no checksum that would reveal a truncation.
        with path.open("rb") as file:
            is_gzip = file.read(len(GZIP_MAGIC_NUMBER)) == GZIP_MAGIC_NUMBER
        if not is_gzip and path.stat().st_size < size_bytes:
            raise InvalidResponseError(f"received {path.stat().st_size} bytes, expected at least {size_bytes}")
        dataset.validate_file(path)

    client.download_file(fetch_signed_url, path, validate_file)


def _fetch_newest_export(client: SourceClient, dataset: Dataset) -> dict[str, ListedFile]:
    parts = _fetch_parts(client, dataset)
    if not parts:
        raise DownloadError(f"{dataset.name}: dataset {dataset.id} lists no export")
    newest_export_name = max(part.export_name for part in parts)
    parts = [part for part in parts if part.export_name == newest_export_name]
    numbers = {part.number for part in parts}
    if missing_numbers := set(range(1, max(numbers))) - numbers:
        raise DownloadError(f"{dataset.name}: {newest_export_name} lacks the parts {sorted(missing_numbers)}")
    files = {
        f"{part.file_folder}/{file.file_name}": file for part in parts for file in _select_data_files(part, dataset)
    }
    return dict(sorted(files.items()))


def _select_data_files(part: ListedPart, dataset: Dataset) -> list[ListedFile]:
    files = [
        file
        for file in part.files
        if file.file_name.removesuffix(".gz").endswith(dataset.file_extension) and "schema" not in file.file_name
    ]
    if not files:
        raise DownloadError(f"{dataset.name}: {part.file_folder} has no {dataset.file_extension} file")
    return files


def _fetch_parts(client: SourceClient, dataset: Dataset) -> list[ListedPart]:
    parts = []
    for page_number in range(1, MAX_PAGE_COUNT + 1):
        response = client.http_client.get(
            str(client.settings.dubai_listing_url),
            params={"datasetId": dataset.id, "page": page_number, "pageSize": PAGE_SIZE, "sortDir": "desc"},
        )
        try:
            page = ListingPage.model_validate_json(response.raise_for_status().content)
        except ValidationError as error:
            raise InvalidResponseError(f"unexpected listing ({describe_validation_error(error)})") from error
        parts += page.parts
        if not page.has_more:
            return parts
    raise DownloadError(f"{dataset.name}: the listing has more than {MAX_PAGE_COUNT} pages")
