import gzip

import pytest
from fastapi.testclient import TestClient

from burjlens.body_limit import DEFAULT_MAX_BODY_BYTES
from burjlens.pipeline.registry import read_registry
from burjlens.registry_uploads.endpoints import MAX_UPLOAD_BYTES
from tests.factories import OPERATOR_TOKEN
from tests.sources.fake_publisher import create_registry_csv

URL = "/admin/registry-files"


@pytest.fixture
def operator(app, monkeypatch):
    monkeypatch.setenv("OPERATOR_TOKEN", OPERATOR_TOKEN)
    with TestClient(app, headers={"Authorization": f"Bearer {OPERATOR_TOKEN}"}) as client:
        yield client


def upload_file(client, content, file_name="sharjah.csv"):
    return client.post(URL, files={"file": (file_name, content)})


def list_files(settings):
    return [path for path in settings.data_directory.rglob("*") if path.is_file()]


@pytest.mark.parametrize("content", [create_registry_csv(), gzip.compress(create_registry_csv())], ids=["csv", "gzip"])
def test_the_next_build_reads_an_uploaded_file(operator, settings, content):
    assert upload_file(operator, content).status_code == 201

    with read_registry(settings.data_directory / "registry") as registry:
        assert [(source.emirate, source.record_count) for source in registry.sources] == [("SHJ", 1)]


def test_accepts_a_file_above_the_default_body_limit(operator):
    header, row = create_registry_csv().splitlines(keepends=True)
    content = header + row * (DEFAULT_MAX_BODY_BYTES // len(row) + 1)

    assert upload_file(operator, content).json()["sizeBytes"] == len(content)


def test_stores_a_repeated_upload_once(operator, settings):
    upload_file(operator, create_registry_csv())
    upload_file(operator, create_registry_csv())

    assert len(list_files(settings)) == 1


def test_keeps_a_different_file_of_the_same_name(operator, settings):
    upload_file(operator, create_registry_csv(1_000_000))
    upload_file(operator, create_registry_csv(2_000_000))

    assert len(list_files(settings)) == 2


@pytest.mark.parametrize("file_name", ["../../outside.csv", ".hidden", "..", "مبيعات [1]*.csv", "x" * 500])
def test_stores_any_file_name_as_a_visible_file_in_the_uploads_directory(operator, settings, file_name):
    response = upload_file(operator, create_registry_csv(), file_name)

    [path] = (settings.data_directory / "registry" / "uploads").glob("[!.]*")
    assert path == settings.data_directory / response.json()["path"]


@pytest.mark.parametrize(
    "content",
    [b"", b"name,price\nTower,1\n", b"\xff\x00\xfe", gzip.compress(create_registry_csv())[:-12]],
    ids=["empty", "unknown-header", "binary", "truncated"],
)
def test_rejects_an_unreadable_file_by_name_and_stores_nothing(operator, settings, content):
    response = upload_file(operator, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_registry_file")
    assert "sharjah.csv" in response.json()["message"]
    assert list_files(settings) == []


@pytest.mark.parametrize("body", [{"json": {}}, {"data": {"file": "text"}}, {"files": {"other": b"text"}}])
def test_requires_the_file_field(operator, body):
    assert operator.post(URL, **body).status_code == 422


def test_rejects_a_body_above_the_upload_limit(operator):
    response = operator.post(URL, files={"file": b""}, headers={"Content-Length": str(MAX_UPLOAD_BYTES + 1)})

    assert response.json() == {"code": "body_too_large", "message": "The request body exceeds 268435456 bytes"}


@pytest.mark.parametrize("authorization", [b"", b"Bearer wrong", "Bearer é".encode("latin-1")])
def test_rejects_a_wrong_token_without_reading_the_body(operator, authorization):
    chunks = iter([b"unread"])
    headers = {"Authorization": authorization, "Content-Type": "multipart/form-data; boundary=x"}

    response = operator.post(URL, content=(chunk for chunk in chunks), headers=headers)

    assert (response.status_code, list(chunks)) == (401, [b"unread"])


def test_is_disabled_without_an_operator_token(client):
    response = upload_file(client, create_registry_csv())

    assert (response.status_code, response.json()["code"]) == (404, "not_configured")
