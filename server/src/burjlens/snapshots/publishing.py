import gzip
import hashlib
from datetime import UTC, datetime
from pathlib import Path

import brotli  # type: ignore[import-untyped]
from sqlalchemy import Engine, text
from sqlmodel import Session, delete, select

from burjlens.events.publisher import EventType, publish_event
from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.build_reader import Build, read_build
from burjlens.snapshots.guard import PriceSummary, find_rejection_reasons, summarize_prices
from burjlens.snapshots.history import replace_history
from burjlens.snapshots.models import PublishedSnapshot
from burjlens.snapshots.outline_store import OutlineStore

# Quality 10 takes over ten times as long, for a body that is a sixth smaller.
BROTLI_QUALITY = 9


class BuildRejectedError(PipelineError):
    pass


def compute_snapshot_id(snapshot_body: bytes) -> str:
    return hashlib.sha256(snapshot_body).hexdigest()


def publish_build(
    engine: Engine, build_directory: Path, data_directory: Path, *, force: bool = False
) -> PublishedSnapshot:
    """Makes the build current in one transaction. On any failure the previous snapshot stays in service."""
    build = read_build(build_directory)
    summary = summarize_prices(build.snapshot)
    with Session(engine, expire_on_commit=False) as session, session.begin():
        # EXCLUSIVE mode serializes publishers and does not block readers.
        session.execute(text(f"LOCK TABLE {PublishedSnapshot.__tablename__} IN EXCLUSIVE MODE"))
        previous = session.exec(select(PublishedSnapshot)).one_or_none()
        if previous and not force and (reasons := find_rejection_reasons(previous, summary)):
            raise BuildRejectedError(
                f"Build rejected: {'; '.join(reasons)}. "
                f"To publish it anyway, run: burjlens snapshot publish {build_directory} --force"
            )
        published = _create_published_snapshot(build, summary)

        # The tiles are stored before the commit, so no client sees a snapshot without its outlines.
        outline_store = OutlineStore(data_directory)
        outline_store.add_version(published.outline_version, build.tile_directory)
        outline_store.remove_expired_versions({row.outline_version for row in (previous, published) if row})

        session.exec(delete(PublishedSnapshot))
        session.add(published)
        replace_history(session, build.snapshot.buildings, build.history)
        publish_event(session, EventType.SNAPSHOT_PUBLISHED, account_id=None)
    return published


def _create_published_snapshot(build: Build, summary: PriceSummary) -> PublishedSnapshot:
    return PublishedSnapshot(
        id=compute_snapshot_id(build.snapshot_body),
        published_at=datetime.now(UTC),
        is_sample=summary.is_sample,
        outline_version=build.snapshot.outline_version,
        priced_building_ids=sorted(summary.priced_building_ids),
        median_rent_aed_year=summary.median_rent_aed_year,
        median_buy_aed=summary.median_buy_aed,
        gzip_body=gzip.compress(build.snapshot_body),
        brotli_body=brotli.compress(build.snapshot_body, quality=BROTLI_QUALITY),
    )
