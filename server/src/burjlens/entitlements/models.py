from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel


class Store(StrEnum):
    APPLE = "APPLE"
    GOOGLE = "GOOGLE"


class PurchaseState(SQLModel):
    """What a store reported about a subscription at `reported_at`.

    `id` is Apple's original transaction id or Google's purchase token. `expires_at` is None when the store grants no
    access: the payment is refunded, pending or on hold.
    """

    store: Store = Field(primary_key=True)
    id: str = Field(primary_key=True)
    product_id: str
    period_started_at: datetime
    reported_at: datetime
    expires_at: datetime | None
    grace_expires_at: datetime | None = None
    order_id: str | None = None
    needs_acknowledgement: bool = False


class Purchase(PurchaseState, table=True):
    """The newest state of a subscription. It outlives its account, so that a refund stays in force."""

    __table_args__ = (Index("ix_purchase_unacknowledged", "id", postgresql_where=text("needs_acknowledgement")),)

    account_id: UUID | None = Field(default=None, foreign_key="account.id", ondelete="SET NULL", index=True)


class PlayRevocation(SQLModel, table=True):
    """The id of a voided Google Play order, or a purchase token that a plan change replaced."""

    __tablename__ = "play_revocation"

    id: str = Field(primary_key=True)
