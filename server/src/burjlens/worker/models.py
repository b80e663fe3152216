from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import DateTime, String
from sqlmodel import Field, SQLModel


class RunStatus(StrEnum):
    RUNNING = "RUNNING"
    PUBLISHED = "PUBLISHED"
    REJECTED = "REJECTED"
    FAILED = "FAILED"


class DailyRun(SQLModel, table=True):
    """The latest attempt at one day's snapshot. A killed worker leaves its attempt RUNNING."""

    __tablename__ = "daily_runs"

    day: date = Field(primary_key=True)
    attempt_count: int
    started_at: datetime = Field(sa_type=DateTime(timezone=True))
    status: RunStatus = Field(sa_type=String)
    detail: str | None = None
