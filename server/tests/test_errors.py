from fastapi.testclient import TestClient


def test_an_unknown_path_has_the_shared_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_an_unexpected_exception_has_the_shared_error_body_without_its_message(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    with TestClient(app, raise_server_exceptions=False) as client:
        response = client.get("/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internal_server_error")
    assert "internal detail" not in response.text
