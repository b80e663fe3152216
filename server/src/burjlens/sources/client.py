"""HTTP requests with retries, and downloads that are checked for completeness."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path
from typing import TypeVar

import httpx
from tenacity import RetryCallState, Retrying, retry_if_exception, stop_after_attempt, wait_exponential

from burjlens.pipeline.errors import PipelineError
from burjlens.sources.config import SourceSettings

PROGRESS_INTERVAL_SECONDS = 10
# An expired download URL gives 403.
TRANSIENT_CLIENT_STATUSES = {HTTPStatus.FORBIDDEN, HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}

ResultT = TypeVar("ResultT")


class DownloadError(PipelineError):
    pass


class InvalidResponseError(DownloadError):
    """A truncated or malformed response, which another attempt may not repeat."""


@dataclass(frozen=True)
class SourceClient:
    http_client: httpx.Client
    settings: SourceSettings
    report_progress: Callable[[str], None]

    def run_with_retries(self, label: str, request: Callable[[], ResultT]) -> ResultT:
        def report_retry(state: RetryCallState) -> None:
            cause = _describe_failure(state.outcome.exception() if state.outcome else None)
            self.report_progress(f"{label}: {cause}; retrying in {state.upcoming_sleep:.0f} s")

        retrying = Retrying(
            retry=retry_if_exception(_is_transient),
            stop=stop_after_attempt(self.settings.download_attempt_count),
            wait=wait_exponential(multiplier=self.settings.download_retry_delay_seconds),
            before_sleep=report_retry,
            reraise=True,
        )
        try:
            return retrying(request)
        except (httpx.HTTPError, InvalidResponseError) as error:
            raise DownloadError(f"{label}: {_describe_failure(error)}") from error

    def download_file(
        self,
        resolve_url: Callable[[], str],
        path: Path,
        validate_file: Callable[[Path], object] | None = None,
    ) -> None:
        """Retries until the file is complete and valid. `resolve_url` runs each time, because signed URLs expire."""

        def download_once() -> None:
            self._write_response(resolve_url(), path)
            try:
                if validate_file:
                    validate_file(path)
            except PipelineError as error:
                raise InvalidResponseError(str(error).removeprefix(f"{path.name}: ")) from error

        self.report_progress(f"Downloading {path.name}")
        self.run_with_retries(path.name, download_once)

    def _write_response(self, url: str, path: Path) -> None:
        reported_at = time.monotonic()
        with self.http_client.stream("GET", url, headers={"Accept-Encoding": "identity"}) as response:
            response.raise_for_status()
            with path.open("wb") as file:
                # Raw bytes: a .gz file served with Content-Encoding stays compressed, and keeps its checksum.
                for chunk in response.iter_raw():
                    file.write(chunk)
                    if time.monotonic() - reported_at >= PROGRESS_INTERVAL_SECONDS:
                        reported_at = time.monotonic()
                        self.report_progress(f"{path.name}: {file.tell() / 1e6:,.0f} MB received")


def _is_transient(error: BaseException) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.is_server_error or error.response.status_code in TRANSIENT_CLIENT_STATUSES
    return isinstance(error, httpx.TransportError | InvalidResponseError)


def _describe_failure(error: BaseException | None) -> str:
    # The message of an HTTPStatusError quotes the signed URL.
    if isinstance(error, httpx.HTTPStatusError):
        return f"HTTP {error.response.status_code} from {error.request.url.host}"
    return str(error) or type(error).__name__
