"""Sends events to every API process through PostgreSQL's NOTIFY."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import Session, func, select

EVENT_CHANNEL = "burjlens_events"


class EventType(StrEnum):
    SNAPSHOT_PUBLISHED = "snapshot_published"
    WATCHLIST_CHANGED = "watchlist_changed"
    ENTITLEMENT_CHANGED = "entitlement_changed"
    SESSION_REVOKED = "session_revoked"


class Event(BaseModel):
    type: EventType
    account_id: UUID | None = None
    session_id: UUID | None = None


def publish_event(
    session: Session, event_type: EventType, account_id: UUID | None = None, session_id: UUID | None = None
) -> None:
    """Delivers the event when `session` commits, and not at all if it rolls back.

    Without `account_id` every stream receives it. `session_id` narrows it to the streams of one sign-in.
    """
    event = Event(type=event_type, account_id=account_id, session_id=session_id)
    session.exec(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
