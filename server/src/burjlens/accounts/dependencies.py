from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session, select

from burjlens.accounts.models import Account, AccountSession
from burjlens.accounts.sessions import InvalidSessionError, SessionClaims, decode_session_token
from burjlens.config import AppSettings

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session_claims(credentials: BearerCredentials, settings: AppSettings) -> SessionClaims:
    if credentials is None:
        raise InvalidSessionError
    return decode_session_token(credentials.credentials, settings.session_secret)


# Checks the signature and the expiry only. CurrentAccount also checks for revocation.
SignedClaims = Annotated[SessionClaims, Depends(get_session_claims)]


def get_current_account(claims: SignedClaims, request: Request) -> Account:
    # Not the request's DatabaseSession, so that authentication holds no connection once it returns.
    with Session(request.app.state.engine) as session:
        statement = select(Account).join(AccountSession).where(AccountSession.id == claims.session_id)
        account = session.exec(statement).one_or_none()
    if account is None:
        raise InvalidSessionError
    return account


CurrentAccount = Annotated[Account, Depends(get_current_account)]
