from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Provider(StrEnum):
    APPLE = "APPLE"
    GOOGLE = "GOOGLE"
    EMAIL = "EMAIL"


class Account(SQLModel, table=True):
    """`email` is a verified address in lower case, and `provider` is that of the first sign-in."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(default=None, unique=True)
    provider: Provider
    created_at: datetime = Field(default_factory=get_current_time)


class Identity(SQLModel, table=True):
    """An Apple or Google user who signs in to an account."""

    provider: Provider = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    apple_refresh_token: str | None = None


class AccountSession(SQLModel, table=True):
    """A session token is valid only while its row exists."""

    __tablename__ = "account_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class EmailCode(SQLModel, table=True):
    """The latest one-time code of an address and purpose. Both are stored as keyed hashes."""

    __tablename__ = "email_code"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class UsedNonce(SQLModel, table=True):
    """The nonce of an accepted Apple identity token, kept until that token expires."""

    __tablename__ = "used_nonce"

    nonce_hash: str = Field(primary_key=True)
    expires_at: datetime


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counter"

    key_hash: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime


class AppleRevocation(SQLModel, table=True):
    """The refresh token of a deleted account, kept until Apple confirms its revocation."""

    __tablename__ = "apple_revocation"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    refresh_token: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(default_factory=get_current_time)
