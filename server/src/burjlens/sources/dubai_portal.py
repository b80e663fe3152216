"""The file listing of data.dubai.

A dataset lists cumulative exports. Each part of an export has a `file_folder` such as
`transactions_2026-07-21_18-21-58_0001`, which holds the same rows in several file formats.
"""

import re
from dataclasses import dataclass
from pathlib import Path

from pydantic import AliasPath, BaseModel, Field, HttpUrl, ValidationError

from burjlens.errors import describe_validation_error
from burjlens.sources.client import DownloadError, InvalidResponseError, SourceClient

PAGE_SIZE = 200
MAX_PAGE_COUNT = 50
PART_NUMBER_PATTERN = re.compile(r"_\d{4}$")


@dataclass(frozen=True)
class Dataset:
    id: int
    name: str
    file_extension: str


SALES_DATASET = Dataset(470061, "dubai-sales", ".csv")
RENTS_DATASET = Dataset(468586, "dubai-rents", ".csv")
COMMUNITIES_DATASET = Dataset(461494, "dubai-communities", ".kml")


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

    client.download_file(fetch_signed_url, path, min_size_bytes=size_bytes)


def _fetch_newest_export(client: SourceClient, dataset: Dataset) -> dict[str, ListedFile]:
    parts = _fetch_parts(client, dataset)
    if not parts:
        raise DownloadError(f"{dataset.name}: dataset {dataset.id} lists no export")
    newest_export_name = max(part.export_name for part in parts)
    files = {
        f"{part.file_folder}/{file.file_name}": file
        for part in parts
        if part.export_name == newest_export_name
        for file in _select_data_files(part, dataset)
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
