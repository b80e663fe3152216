"""These tests run Uvicorn, because TestClient cannot read a response that does not end."""

import socket
import threading
from contextlib import ExitStack
from datetime import timedelta

import httpx
import pytest
import uvicorn
from sqlalchemy import text

from burjlens.accounts import sessions
from burjlens.events import broker
from burjlens.events.publisher import EVENT_CHANNEL, EventType, publish_event
from tests.accounts.factories import create_account, create_bearer_headers
from tests.watchlists.factories import create_item


@pytest.fixture
def http(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        with httpx.Client(base_url=f"http://127.0.0.1:{listener.getsockname()[1]}", timeout=20) as http:
            yield http
        server.should_exit = True
        thread.join()


@pytest.fixture
def open_stream(http):
    """Returns an iterator over the names of the events after `ready`."""
    with ExitStack() as stack:

        def open_stream(headers):
            response = stack.enter_context(http.stream("GET", "/events", headers=headers))
            names = (line.removeprefix("event: ") for line in response.iter_lines() if line.startswith("event: "))
            assert next(names) == "ready"
            return names

        yield open_stream


@pytest.fixture
def account(session):
    return create_account(session)


@pytest.fixture
def headers(session, settings, account):
    return create_bearer_headers(session, settings, account)


def commit_event(session, event_type, account_id=None):
    publish_event(session, event_type, account_id)
    session.commit()


def terminate_listener(session):
    statement = """
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = :name
    """
    session.exec(text(statement), params={"name": EVENT_CHANNEL})
    session.commit()


def test_change_through_another_process_reaches_the_stream(open_stream, headers, client):
    events = open_stream(headers)

    client.put("/watchlist", json={"items": [create_item("way-1")]}, headers=headers)

    assert next(events) == "watchlist_changed"


def test_request_that_changes_nothing_sends_no_event(open_stream, headers, http):
    body = {"items": [create_item("way-1")]}
    events = open_stream(headers)
    http.put("/watchlist", json=body, headers=headers)
    next(events)

    http.put("/watchlist", json=body, headers=headers)

    http.post("/auth/logout", headers=headers)
    assert list(events) == ["session_revoked"]


def test_snapshot_event_reaches_every_account(open_stream, session, settings):
    streams = [open_stream(create_bearer_headers(session, settings)) for _ in range(2)]

    commit_event(session, EventType.SNAPSHOT_PUBLISHED)

    assert [next(events) for events in streams] == ["snapshot_published"] * 2


def test_event_of_another_account_is_not_delivered(open_stream, headers, session, http):
    events = open_stream(headers)

    commit_event(session, EventType.ENTITLEMENT_CHANGED, create_account(session).id)

    http.post("/auth/logout", headers=headers)
    assert list(events) == ["session_revoked"]


def test_sign_out_keeps_the_stream_of_another_device(open_stream, headers, session, settings, account, http):
    events = open_stream(create_bearer_headers(session, settings, account))

    http.post("/auth/logout", headers=headers)

    commit_event(session, EventType.ENTITLEMENT_CHANGED, account.id)
    assert next(events) == "entitlement_changed"


def test_deletion_closes_the_stream_of_another_device(open_stream, headers, session, settings, account, http):
    events = open_stream(create_bearer_headers(session, settings, account))

    http.delete("/account", headers=headers)

    assert list(events) == ["session_revoked"]


def test_stream_closes_when_its_session_expires(open_stream, session, settings, http, monkeypatch):
    http.get("/health")
    monkeypatch.setattr(sessions, "SESSION_LIFETIME", timedelta(seconds=3))

    assert list(open_stream(create_bearer_headers(session, settings))) == []


def test_open_stream_holds_no_database_connection(open_stream, headers, app):
    open_stream(headers)

    assert app.state.engine.pool.checkedout() == 0


def test_unknown_notification_is_ignored(open_stream, headers, session):
    events = open_stream(headers)

    session.exec(text(f"NOTIFY {EVENT_CHANNEL}, 'unknown'"))

    commit_event(session, EventType.SNAPSHOT_PUBLISHED)
    assert next(events) == "snapshot_published"


def test_lost_database_connection_closes_the_stream(open_stream, headers, session):
    events = open_stream(headers)

    terminate_listener(session)

    assert list(events) == []


def test_events_resume_after_a_lost_database_connection(open_stream, headers, session, monkeypatch):
    monkeypatch.setattr(broker, "RECONNECT_DELAY_SECONDS", 0)
    closed_events = open_stream(headers)
    terminate_listener(session)
    list(closed_events)

    events = open_stream(headers)

    commit_event(session, EventType.SNAPSHOT_PUBLISHED)
    assert next(events) == "snapshot_published"
