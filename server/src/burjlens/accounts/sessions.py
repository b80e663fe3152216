"""Session tokens: a signed JWT that names a row, so that deleting the row revokes the token."""

from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import BaseModel, SecretStr
from sqlmodel import Session, col, delete

from burjlens.accounts.models import AccountSession, get_current_time
from burjlens.errors import ApiError
from burjlens.events.publisher import EventType, publish_event

SESSION_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"


class SessionClaims(BaseModel):
    account_id: UUID
    session_id: UUID
    expiry_timestamp: int


class InvalidSessionError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401, "invalid_session", "The bearer token is missing, expired or revoked", {"WWW-Authenticate": "Bearer"}
        )


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def create_session_token(session: Session, account_id: UUID, secret: SecretStr) -> str:
    row = AccountSession(account_id=account_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(row)
    payload = {"sub": str(account_id), "jti": str(row.id), "exp": row.expires_at}
    return jwt.encode(payload, load_signing_key(secret), ALGORITHM)


def decode_session_token(token: str, secret: SecretStr) -> SessionClaims:
    try:
        payload = jwt.decode(token, load_signing_key(secret), [ALGORITHM], options={"require": ["sub", "jti", "exp"]})
    except jwt.InvalidTokenError:
        raise InvalidSessionError from None
    return SessionClaims(account_id=payload["sub"], session_id=payload["jti"], expiry_timestamp=payload["exp"])


def revoke_session(session: Session, claims: SessionClaims) -> None:
    session.exec(delete(AccountSession).where(col(AccountSession.id) == claims.session_id))
    publish_event(session, EventType.SESSION_REVOKED, claims.account_id, claims.session_id)
    session.commit()
