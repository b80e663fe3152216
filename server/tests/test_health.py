from fastapi.testclient import TestClient

from burjlens.app import create_app


def test_health_succeeds_when_the_database_is_reachable(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_when_the_database_is_unreachable(settings, database_url):
    app = create_app(settings.model_copy(update={"database_url": database_url.replace("burjlens_test", "missing")}))

    with TestClient(app) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
