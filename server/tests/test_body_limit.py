import pytest
from fastapi.testclient import TestClient

from burjlens.body_limit import DEFAULT_MAX_BODY_BYTES


@pytest.fixture
def client(app):
    @app.post("/echo")
    def get_length(text: dict[str, str]) -> int:
        return len(text["value"])

    with TestClient(app, headers={"Content-Type": "application/json"}) as client:
        yield client


def create_body(size_bytes):
    return b'{"value": "x"}'.ljust(size_bytes)


def test_accepts_a_body_at_the_limit(client):
    assert client.post("/echo", content=create_body(DEFAULT_MAX_BODY_BYTES)).json() == 1


@pytest.mark.parametrize("is_chunked", [False, True])
def test_rejects_a_larger_body_with_the_shared_error_body(client, is_chunked):
    body = create_body(DEFAULT_MAX_BODY_BYTES + 1)

    response = client.post("/echo", content=iter([body]) if is_chunked else body)

    assert response.status_code == 413
    assert response.json() == {"code": "body_too_large", "message": "The request body exceeds 2097152 bytes"}
