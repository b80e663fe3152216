import pytest
from sqlmodel import select

from burjlens.accounts.jobs import run_queued_jobs
from burjlens.accounts.models import Account, AccountSession, AppleRevocation, Identity, get_current_time
from burjlens.watchlists.models import WatchlistItem
from tests.accounts.factories import create_bearer_headers, set_column
from tests.accounts.identity_provider import create_apple_body
from tests.watchlists.factories import create_item


def sign_in_with_apple(client):
    return {"Authorization": f"Bearer {client.post('/auth/apple', json=create_apple_body()).json()['token']}"}


@pytest.fixture
def headers(client):
    headers = sign_in_with_apple(client)
    client.put("/watchlist", json={"items": [create_item("way-1")]}, headers=headers).raise_for_status()
    return headers


@pytest.fixture
def delete_during_outage(client, headers, provider):
    provider.failures["/auth/revoke"] = (503, {})
    client.delete("/account", headers=headers).raise_for_status()
    provider.failures.clear()


def test_deletion_removes_the_accounts_rows(client, headers, session):
    client.delete("/account", headers=headers)

    tables = (Account, Identity, AccountSession, WatchlistItem, AppleRevocation)
    assert [row for table in tables for row in session.exec(select(table))] == []


def test_deletion_ends_the_sessions_of_other_devices(client, headers):
    other_device = sign_in_with_apple(client)

    client.delete("/account", headers=headers)

    assert client.get("/account", headers=other_device).status_code == 401


def test_deletion_keeps_other_accounts(client, headers, session, settings):
    other_account = create_bearer_headers(session, settings)

    client.delete("/account", headers=headers)

    assert client.get("/account", headers=other_account).status_code == 200


def test_sign_in_after_deletion_starts_an_empty_account(client, headers):
    client.delete("/account", headers=headers)

    assert client.get("/watchlist", headers=sign_in_with_apple(client)).json() == {"items": []}


def test_deletion_revokes_apples_token(client, headers, provider):
    client.delete("/account", headers=headers)

    assert [form["token"] for form in provider.forms["/auth/revoke"]] == ["refresh-1"]


def test_data_is_deleted_at_once_when_revocation_fails(client, headers, session, delete_during_outage):
    assert session.exec(select(WatchlistItem)).all() == []
    assert client.get("/account", headers=headers).status_code == 401


def test_failed_revocation_waits_for_its_backoff(engine, provider, delete_during_outage):
    run_queued_jobs(engine)

    assert len(provider.forms["/auth/revoke"]) == 1


def test_failed_revocation_is_retried_until_it_succeeds(engine, session, provider, delete_during_outage):
    set_column(session, AppleRevocation, next_attempt_at=get_current_time())

    run_queued_jobs(engine)

    assert [form["token"] for form in provider.forms["/auth/revoke"]] == ["refresh-1", "refresh-1"]
    assert session.exec(select(AppleRevocation)).all() == []
