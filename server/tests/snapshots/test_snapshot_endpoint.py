import threading
from unittest.mock import Mock

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from burjlens.snapshots import cache


def fail_database_queries(app):
    event.listen(app.state.engine, "before_execute", Mock(side_effect=OperationalError(None, None, ConnectionError())))


def test_returns_404_before_the_first_publish(client):
    response = client.get("/snapshot")

    assert (response.status_code, response.json()["code"]) == (404, "snapshot_not_published")


def test_serves_the_first_snapshot_as_soon_as_it_is_published(client, publish):
    client.get("/snapshot")

    publish()

    assert client.get("/snapshot").status_code == 200


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("gzip, deflate, br", "br"),
        ("gzip", "gzip"),
        ("GZIP;q=0.5", "gzip"),
        ("br;q=0, gzip", "gzip"),
        ("br; q=0.000, *", "gzip"),
        ("*", "br"),
        ("identity", None),
        ("", None),
    ],
)
def test_serves_the_built_bytes_in_an_accepted_encoding(
    client, publish, build_directory, accept_encoding, expected_encoding
):
    publish()

    response = client.get("/snapshot", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.content == (build_directory / "snapshot.json").read_bytes()


def test_states_the_uncompressed_length(client, publish):
    publish()

    response = client.get("/snapshot", headers={"Accept-Encoding": "gzip"})

    assert int(response.headers["X-Uncompressed-Length"]) == len(response.content)


@pytest.mark.parametrize("if_none_match", ["", "*"])
def test_lets_a_shared_cache_store_and_revalidate(client, publish, if_none_match):
    published = publish()

    headers = client.get("/snapshot", headers={"If-None-Match": if_none_match}).headers

    assert headers["Cache-Control"] == "public, no-cache"
    assert headers["Vary"] == "Accept-Encoding"
    assert headers["ETag"] == f'W/"{published.id}"'


@pytest.mark.parametrize("template", ['W/"{}"', '"{}"', '"other", W/"{}"', "*"])
def test_returns_304_for_a_matching_validator(client, publish, template):
    published = publish()

    response = client.get("/snapshot", headers={"If-None-Match": template.format(published.id)})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize("template", ['"other"', '"{}0"', '"0{}"'])
def test_returns_200_for_another_validator(client, publish, template):
    published = publish()

    assert client.get("/snapshot", headers={"If-None-Match": template.format(published.id)}).status_code == 200


@pytest.mark.usefixtures("recheck_every_request")
def test_serves_a_new_snapshot_without_a_restart(client, publish):
    publish()
    previous_etag = client.get("/snapshot").headers["ETag"]

    publish(building_count=11)

    assert len(client.get("/snapshot", headers={"If-None-Match": previous_etag}).json()["buildings"]) == 11


def test_runs_no_query_within_the_recheck_interval(app, client, publish, monkeypatch):
    monkeypatch.setattr(cache, "RECHECK_INTERVAL_SECONDS", 3600)
    publish()
    client.get("/snapshot")
    record_query = Mock()
    event.listen(app.state.engine, "before_execute", record_query)

    client.get("/snapshot")

    record_query.assert_not_called()


@pytest.mark.usefixtures("recheck_every_request")
def test_keeps_serving_while_the_database_is_down(app, client, publish):
    publish()
    expected = client.get("/snapshot").content

    fail_database_queries(app)

    assert client.get("/snapshot").content == expected


def test_keeps_serving_while_a_recheck_is_blocked(app, client, publish, monkeypatch):
    monkeypatch.setattr(cache, "RECHECK_INTERVAL_SECONDS", 0)
    monkeypatch.setattr(cache, "RECHECK_WAIT_SECONDS", 0.01)
    publish()
    previous_etag = client.get("/snapshot").headers["ETag"]
    publish(building_count=11)
    unblocked = threading.Event()
    event.listen(app.state.engine, "before_cursor_execute", lambda *_: unblocked.wait(10))

    response = client.get("/snapshot")
    unblocked.set()

    assert response.headers["ETag"] == previous_etag


def test_returns_503_when_the_database_is_down_and_nothing_is_cached(app, client):
    fail_database_queries(app)

    response = client.get("/snapshot")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
