from datetime import timedelta
from functools import partial

from fastapi import BackgroundTasks, Request
from sqlalchemy import Engine
from sqlmodel import Session, col, delete, select

from burjlens.accounts.apple import AppleClient, create_apple_client
from burjlens.accounts.config import AppleSettings
from burjlens.accounts.identity_tokens import InvalidIdentityError, ProviderUnavailableError
from burjlens.accounts.models import (
    AccountSession,
    AppleRevocation,
    EmailCode,
    RateLimitCounter,
    UsedNonce,
    get_current_time,
)
from burjlens.provider_limits import get_provider_semaphores, run_with_semaphore

MAX_RETRY_DELAY_MINUTES = 6 * 60


def revoke_next_apple_token(session: Session, client: AppleClient) -> bool:
    """Returns False if no revocation is due or Apple is unavailable."""
    revocation = session.exec(
        select(AppleRevocation)
        .where(AppleRevocation.next_attempt_at <= get_current_time())
        .order_by(col(AppleRevocation.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if revocation is None:
        return False
    try:
        client.revoke_refresh_token(revocation.refresh_token)
    except ProviderUnavailableError:
        delay_minutes = min(2**revocation.attempt_count, MAX_RETRY_DELAY_MINUTES)
        revocation.attempt_count += 1
        revocation.next_attempt_at = get_current_time() + timedelta(minutes=delay_minutes)
        session.commit()
        return False
    except InvalidIdentityError:
        pass  # The token is already invalid at Apple.
    session.delete(revocation)
    session.commit()
    return True


def revoke_queued_apple_tokens(engine: Engine, client: AppleClient | None) -> None:
    with Session(engine) as session:
        while client and revoke_next_apple_token(session, client):
            pass


def schedule_apple_revocations(background_tasks: BackgroundTasks, request: Request, client: AppleClient | None) -> None:
    revoke_tokens = partial(revoke_queued_apple_tokens, request.app.state.engine, client)
    background_tasks.add_task(run_with_semaphore, get_provider_semaphores(request).apple, revoke_tokens)


def delete_expired_rows(engine: Engine) -> None:
    with Session(engine) as session:
        for table in (AccountSession, EmailCode, RateLimitCounter, UsedNonce):
            session.exec(delete(table).where(col(table.expires_at) <= get_current_time()))
            session.commit()


def run_queued_jobs(engine: Engine) -> None:
    """The worker calls this every minute."""
    delete_expired_rows(engine)
    revoke_queued_apple_tokens(engine, create_apple_client(AppleSettings()))
