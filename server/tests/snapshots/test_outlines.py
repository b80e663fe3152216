import os

import pytest

from tests.snapshots.builds import TILE_X, TILE_Y


def get_tile(client, version="v1", **options):
    return client.get(f"/outlines/{version}/{TILE_X}/{TILE_Y}.json", **options)


def backdate_version(settings, version):
    os.utime(settings.data_directory / "outlines" / version, (0, 0))


@pytest.mark.parametrize(("accept_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)])
def test_serves_a_tile_in_an_accepted_encoding(client, publish, accept_encoding, expected_encoding):
    publish()

    response = get_tile(client, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert [outline["id"] for outline in response.json()["outlines"]] == ["way-0"]


def test_marks_a_tile_immutable(client, publish):
    publish()

    assert "immutable" in get_tile(client).headers["Cache-Control"]


def test_serves_an_empty_tile_of_a_known_version(client, publish):
    publish()

    response = client.get("/outlines/v1/0/0.json")

    assert (response.status_code, response.json()) == (200, {"outlines": []})


def test_returns_404_for_an_unknown_version(client, publish):
    publish()

    response = get_tile(client, "v2")

    assert (response.status_code, response.json()["code"]) == (404, "outline_version_not_found")


@pytest.mark.parametrize("path", ["%2e%2e/0/0", ".partial/0/0", "v1%00/0/0", "v1/-1/0", "v1/0/32768", "v1/x/0"])
def test_rejects_an_invalid_tile_path(client, path):
    assert client.get(f"/outlines/{path}.json").status_code == 422


def test_keeps_a_long_lived_version_for_the_retention_period_after_its_replacement(client, publish, settings):
    publish(outline_version="v1")
    backdate_version(settings, "v1")

    publish(outline_version="v2")
    publish(outline_version="v3")

    assert get_tile(client, "v1").status_code == 200


def test_removes_a_version_after_the_retention_period(client, publish, settings):
    publish(outline_version="v1")
    publish(outline_version="v2")
    backdate_version(settings, "v1")

    publish(outline_version="v2")

    assert get_tile(client, "v1").status_code == 404


def test_discards_the_tiles_of_an_interrupted_copy(client, publish, settings):
    stale_tile_path = settings.data_directory / "outlines" / ".partial" / "0" / "0.json"
    stale_tile_path.parent.mkdir(parents=True)
    stale_tile_path.write_text("{")

    publish()

    assert client.get("/outlines/v1/0/0.json").json() == {"outlines": []}
