import time

import jwt
import pytest
from pydantic import ValidationError
from sqlmodel import select

from burjlens.accounts.jobs import run_queued_jobs
from burjlens.accounts.models import AccountSession, get_current_time
from burjlens.accounts.sessions import load_signing_key
from burjlens.config import Settings
from tests.accounts.factories import create_account, create_bearer_headers, get_error, set_column

INVALID_SESSION = (401, "invalid_session")
PROTECTED_ROUTES = [
    ("GET", "/account"),
    ("DELETE", "/account"),
    ("POST", "/auth/logout"),
    ("GET", "/watchlist"),
    ("PUT", "/watchlist"),
    ("GET", "/events"),
]


@pytest.fixture
def headers(session, settings):
    return create_bearer_headers(session, settings)


@pytest.fixture
def claims(headers):
    return jwt.decode(headers["Authorization"].removeprefix("Bearer "), options={"verify_signature": False})


def get_account(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


def test_session_is_valid_for_ninety_days(claims):
    assert round((claims["exp"] - time.time()) / 86_400) == 90


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_needs_a_session(client, method, path):
    assert get_error(client.request(method, path)) == INVALID_SESSION


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_rejects_a_token_after_sign_out(client, headers, method, path):
    client.post("/auth/logout", headers=headers)

    assert get_error(client.request(method, path, headers=headers)) == INVALID_SESSION


def test_sign_out_keeps_the_sessions_of_other_devices(client, session, settings):
    account = create_account(session)
    phone, tablet = (create_bearer_headers(session, settings, account) for _ in range(2))

    client.post("/auth/logout", headers=phone)

    assert client.get("/account", headers=tablet).status_code == 200


def test_expired_token_is_rejected(client, claims, settings):
    token = jwt.encode(claims | {"exp": 1}, load_signing_key(settings.session_secret), "HS256")

    assert get_error(get_account(client, token)) == INVALID_SESSION


@pytest.mark.parametrize(("algorithm", "key"), [("HS256", jwt.Key.load("a" * 32, "HS256")), ("none", None)])
def test_token_without_our_signature_is_rejected(client, claims, algorithm, key):
    assert get_error(get_account(client, jwt.encode(claims, key, algorithm))) == INVALID_SESSION


def test_short_secret_is_rejected(settings):
    with pytest.raises(ValidationError, match="session_secret"):
        Settings(**settings.model_dump() | {"session_secret": "short"})


def test_missing_secret_is_rejected(settings, monkeypatch):
    monkeypatch.delenv("SESSION_SECRET", raising=False)

    with pytest.raises(ValidationError, match="session_secret"):
        Settings(**settings.model_dump(exclude={"session_secret"}))


def test_queued_jobs_delete_only_expired_sessions(engine, session, settings, headers):
    set_column(session, AccountSession, expires_at=get_current_time())
    account = create_account(session)
    create_bearer_headers(session, settings, account)

    run_queued_jobs(engine)

    assert session.exec(select(AccountSession.account_id)).all() == [account.id]
