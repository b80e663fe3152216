from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, DateTime, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class PublishedSnapshot(SQLModel, table=True):
    """The snapshot in service. Publishing replaces the only row."""

    __tablename__ = "published_snapshot"

    id: str = Field(primary_key=True, description="SHA-256 of the uncompressed body")
    published_at: datetime = Field(sa_type=DateTime(timezone=True))
    is_sample: bool
    outline_version: str
    priced_building_ids: list[str] = Field(sa_type=ARRAY(Text))
    median_rent_aed_year: float | None
    median_buy_aed: float | None
    gzip_body: bytes
    brotli_body: bytes

    def describe_contents(self) -> str:
        kind = "sample" if self.is_sample else "real"
        return f"snapshot {self.id[:12]} with {kind} prices for {len(self.priced_building_ids):,} buildings"


class AreaHistoryRecord(SQLModel, table=True):
    __tablename__ = "area_history"

    area_id: str = Field(primary_key=True)
    series: list[dict[str, Any]] = Field(sa_type=JSONB)


class BuildingHistoryRecord(SQLModel, table=True):
    """One row for each building of the published snapshot, also when it has no series."""

    __tablename__ = "building_history"

    building_id: str = Field(primary_key=True)
    area_id: str
    series: list[dict[str, Any]] = Field(sa_type=JSONB)
