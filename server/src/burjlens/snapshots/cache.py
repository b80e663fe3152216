import asyncio
import gzip
import logging
import time
from collections.abc import Mapping

from fastapi import Response
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session, select

from burjlens.snapshots.models import PublishedSnapshot
from burjlens.snapshots.negotiation import matches_entity_tag, select_encoding

logger = logging.getLogger(__name__)

RECHECK_INTERVAL_SECONDS = 1.0
# After this long, requests stop waiting for a recheck and get the cached snapshot.
RECHECK_WAIT_SECONDS = 0.5


class CachedSnapshot:
    """The responses of one snapshot, created once and shared by all requests."""

    def __init__(self, published: PublishedSnapshot) -> None:
        self.id = published.id
        self._quoted_tag = f'"{published.id}"'
        # The tag is weak, because all encodings share it.
        cache_headers = {
            "ETag": f"W/{self._quoted_tag}",
            "Cache-Control": "public, no-cache",
            "Vary": "Accept-Encoding",
        }
        self._not_modified_response = Response(status_code=304, headers=cache_headers)

        body = gzip.decompress(published.gzip_body)
        headers = {**cache_headers, "Content-Type": "application/json", "X-Uncompressed-Length": str(len(body))}
        self._responses = {
            "br": Response(published.brotli_body, headers={**headers, "Content-Encoding": "br"}),
            "gzip": Response(published.gzip_body, headers={**headers, "Content-Encoding": "gzip"}),
            "identity": Response(body, headers=headers),
        }

    def select_response(self, request_headers: Mapping[str, str]) -> Response:
        if matches_entity_tag(request_headers.get("if-none-match", ""), self._quoted_tag):
            return self._not_modified_response
        return self._responses[select_encoding(request_headers.get("accept-encoding", ""), ("br", "gzip"))]


class SnapshotCache:
    """Holds the published snapshot in memory, and keeps serving it while the database is unavailable."""

    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._snapshot: CachedSnapshot | None = None
        self._first_load_lock = asyncio.Lock()
        self._recheck_task: asyncio.Task[None] | None = None
        self._checked_at = 0.0

    async def get_snapshot(self) -> CachedSnapshot | None:
        if self._snapshot is None:
            async with self._first_load_lock:
                if self._snapshot is None:
                    self._checked_at = time.monotonic()
                    await asyncio.to_thread(self._load_if_changed)
            return self._snapshot

        now = time.monotonic()
        if self._recheck_task is None and now - self._checked_at >= RECHECK_INTERVAL_SECONDS:
            self._checked_at = now
            self._recheck_task = asyncio.create_task(self._recheck_snapshot())
        if self._recheck_task is not None:
            await asyncio.wait([self._recheck_task], timeout=max(0, self._checked_at + RECHECK_WAIT_SECONDS - now))
        return self._snapshot

    async def wait_for_recheck(self) -> None:
        if self._recheck_task is not None:
            await self._recheck_task

    async def _recheck_snapshot(self) -> None:
        try:
            await asyncio.to_thread(self._load_if_changed)
        except SQLAlchemyError as error:
            logger.warning("Serving the cached snapshot, because the recheck failed: %s", error)
        finally:
            self._recheck_task = None

    def _load_if_changed(self) -> None:
        query = select(PublishedSnapshot)
        if self._snapshot is not None:
            query = query.where(PublishedSnapshot.id != self._snapshot.id)
        with Session(self._engine) as session:
            published = session.exec(query).one_or_none()
        if published is not None:
            self._snapshot = CachedSnapshot(published)
