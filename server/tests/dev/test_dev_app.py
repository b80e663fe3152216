import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app


@pytest.fixture
def get_cors_headers(settings, tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("DEV_DIRECTORY", str(tmp_path))
    with TestClient(create_dev_app()) as client:
        yield lambda origin: client.get("/health", headers={"Origin": origin}).headers


@pytest.mark.parametrize("origin", ["http://localhost:5173", "http://127.0.0.1:40000"])
def test_allows_the_preview_on_any_local_port_to_read_the_snapshot_headers(get_cors_headers, origin):
    headers = get_cors_headers(origin)

    assert headers["Access-Control-Allow-Origin"] == origin
    assert headers["Access-Control-Expose-Headers"] == "ETag, Retry-After, X-Uncompressed-Length"


def test_allows_no_other_origin(get_cors_headers):
    assert "Access-Control-Allow-Origin" not in get_cors_headers("http://localhost.example")
