import pytest
from fastapi.testclient import TestClient

from burjlens.snapshots.publishing import publish_build
from tests.snapshots.builds import write_build


@pytest.fixture
def publish_building(engine, settings, tmp_path):
    def publish_building(name_json):
        snapshot_path = write_build(tmp_path / "build") / "snapshot.json"
        snapshot_path.write_text(snapshot_path.read_text().replace('"Tower 1"', name_json))
        publish_build(engine, snapshot_path.parent, settings.data_directory)

    return publish_building


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/delete-account", "/b/way-1", "/b/unknown"])
@pytest.mark.parametrize(("language", "direction"), [("en", "ltr"), ("ar", "rtl")])
def test_page_exists_in_each_language(client, publish_building, path, language, direction):
    publish_building('"Tower 1"')

    assert f'<html lang="{language}" dir="{direction}">' in client.get(path, params={"lang": language}).text


def test_language_defaults_to_the_browsers(client):
    assert "شروط الاستخدام" in client.get("/terms", headers={"Accept-Language": "ar-AE,en;q=0.8"}).text


def test_operator_comes_from_the_settings(app, monkeypatch):
    monkeypatch.setenv("OPERATOR_NAME", "Example & Co")
    monkeypatch.setenv("OPERATOR_EMAIL", "support@example.com")

    with TestClient(app) as client:
        assert 'Example &amp; Co at <a href="mailto:support@example.com">' in client.get("/privacy").text


def test_shared_link_opens_the_app(client, publish_building):
    publish_building('"Tower 1"')

    assert 'href="burjlens://b/way-1"' in client.get("/b/way-1").text


@pytest.mark.parametrize(("name_json", "expected_title"), [('"<b>A"', "&lt;b&gt;A"), ("null", "Apartment building")])
def test_shared_link_shows_the_name_as_text(client, publish_building, name_json, expected_title):
    publish_building(name_json)

    assert f"<h1>{expected_title}</h1>" in client.get("/b/way-1").text


def test_shared_link_follows_a_new_snapshot(client, publish_building):
    publish_building('"Old name"')
    client.get("/b/way-1")

    publish_building('"New name"')

    assert "New name" in client.get("/b/way-1").text


@pytest.mark.parametrize("building_id", ["way-999", "%00"])
def test_unknown_building_has_its_own_page(client, building_id):
    response = client.get(f"/b/{building_id}")

    assert (response.status_code, "We can’t find this building" in response.text) == (404, True)


def test_universal_links_name_the_team_and_the_path(app, monkeypatch):
    monkeypatch.setenv("APPLE_TEAM_ID", "TEAM123456")

    with TestClient(app) as client:
        details = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details == [{"appIDs": ["TEAM123456.com.burjlens.app"], "components": [{"/": "/b/*"}]}]


def test_app_links_name_each_certificate(app, monkeypatch):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", "AA:BB,CC:DD")

    with TestClient(app) as client:
        [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB", "CC:DD"]


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_link_file_without_settings_is_disabled(client, name):
    assert client.get(f"/.well-known/{name}").status_code == 404
