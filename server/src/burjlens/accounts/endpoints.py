from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, BackgroundTasks, Depends, FastAPI, Request
from sqlmodel import Session

from burjlens.accounts import service
from burjlens.accounts.apple import AppleIdentity, OptionalAppleClient, create_apple_client
from burjlens.accounts.config import AppleSettings, GoogleSettings, RateLimitSettings
from burjlens.accounts.dependencies import CurrentAccount, SignedClaims, get_current_account
from burjlens.accounts.email_codes import EmailCodes
from burjlens.accounts.google import GoogleIdentity, create_google_client
from burjlens.accounts.jobs import schedule_apple_revocations
from burjlens.accounts.mail import CodePurpose
from burjlens.accounts.models import Account, Provider
from burjlens.accounts.schemas import (
    AccountResponse,
    EmailCodeRequest,
    EmailCodeVerification,
    SignInResponse,
)
from burjlens.accounts.sessions import create_session_token, revoke_session
from burjlens.config import AppSettings, Settings
from burjlens.database import DatabaseSession
from burjlens.provider_limits import limit_apple_requests, limit_google_requests


@asynccontextmanager
async def load_sign_in_settings(app: FastAPI) -> AsyncIterator[None]:
    app.state.rate_limits = RateLimitSettings()
    app.state.apple_sign_in_client = create_apple_client(AppleSettings())
    app.state.google_sign_in_client = create_google_client(GoogleSettings())
    yield


router = APIRouter(tags=["accounts"], lifespan=load_sign_in_settings)


def complete_sign_in(session: Session, account: Account, settings: Settings) -> SignInResponse:
    token = create_session_token(session, account.id, settings.session_secret)
    session.commit()
    return SignInResponse(token=token, account=AccountResponse.model_validate(account, from_attributes=True))


@router.post("/auth/email/request", status_code=204)
def request_email_code(body: EmailCodeRequest, email_codes: EmailCodes) -> None:
    """The response is the same whether or not the address has an account."""
    email_codes.send_code(body.email, CodePurpose.SIGN_IN, body.language)


@router.post("/auth/email/verify")
def verify_email_code(
    body: EmailCodeVerification, email_codes: EmailCodes, session: DatabaseSession, settings: AppSettings
) -> SignInResponse:
    email_codes.consume_code(body.email, CodePurpose.SIGN_IN, body.code)
    return complete_sign_in(session, service.find_or_create_account(session, body.email, Provider.EMAIL), settings)


# Dependencies run in order, so a request that waits for Apple or Google holds no database session.
@router.post("/auth/apple", dependencies=[Depends(limit_apple_requests)])
def sign_in_with_apple(identity: AppleIdentity, session: DatabaseSession, settings: AppSettings) -> SignInResponse:
    return complete_sign_in(session, service.link_identity(session, identity), settings)


@router.post("/auth/google", dependencies=[Depends(limit_google_requests)])
def sign_in_with_google(identity: GoogleIdentity, session: DatabaseSession, settings: AppSettings) -> SignInResponse:
    return complete_sign_in(session, service.link_identity(session, identity), settings)


@router.post("/auth/logout", status_code=204, dependencies=[Depends(get_current_account)])
def sign_out(claims: SignedClaims, session: DatabaseSession) -> None:
    """Revokes this session only."""
    revoke_session(session, claims)


@router.get("/account")
async def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse.model_validate(account, from_attributes=True)


@router.delete("/account", status_code=204)
def delete_account(
    account: CurrentAccount,
    session: DatabaseSession,
    apple_client: OptionalAppleClient,
    background_tasks: BackgroundTasks,
    request: Request,
) -> None:
    """Deletes the account, its sessions and its watchlist. A store subscription continues."""
    service.delete_account(session, account.id)
    session.commit()
    schedule_apple_revocations(background_tasks, request, apple_client)
