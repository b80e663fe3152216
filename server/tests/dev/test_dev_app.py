import pytest
from fastapi.testclient import TestClient

from burjlens.snapshots.publishing import publish_build
from dev.app import create_dev_app
from tests.snapshots.builds import write_build


@pytest.fixture
def get_cors_headers(settings, engine, tmp_path, monkeypatch):
    publish_build(engine, write_build(tmp_path / "build"), tmp_path)
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("DEV_DIRECTORY", str(tmp_path))
    with TestClient(create_dev_app()) as client:
        yield lambda origin: client.get("/snapshot", headers={"Origin": origin}).headers


@pytest.mark.parametrize("origin", ["http://localhost:5173", "http://127.0.0.1:40000"])
def test_allows_the_preview_on_any_local_port_to_read_the_snapshot_headers(get_cors_headers, origin):
    headers = get_cors_headers(origin)

    assert headers["Access-Control-Allow-Origin"] == origin
    assert headers["Access-Control-Expose-Headers"] == "ETag, Retry-After, X-Uncompressed-Length"


def test_cors_headers_do_not_accumulate_on_the_shared_snapshot_response(get_cors_headers):
    get_cors_headers("http://localhost:5173")

    assert "Access-Control-Allow-Origin" not in get_cors_headers("http://localhost.example")


def test_allows_no_other_origin(get_cors_headers):
    assert "Access-Control-Allow-Origin" not in get_cors_headers("http://localhost.example")
