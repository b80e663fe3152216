from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel


class WatchlistItem(SQLModel, table=True):
    """One save. A removed item stays as a tombstone without building or date, so its id is not accepted again."""

    __tablename__ = "watchlist_item"
    __table_args__ = (
        Index("ix_watchlist_item_live", "account_id", "building_id", postgresql_where=text("building_id IS NOT NULL")),
    )

    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    building_id: str | None
    added_at: datetime | None
