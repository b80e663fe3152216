from burjlens.snapshots.schemas import BuildingHistory
from tests.snapshots.builds import create_series


def get_history(client, building_id):
    return BuildingHistory.model_validate(client.get(f"/buildings/{building_id}/history").json())


def test_returns_the_series_of_the_building_and_of_its_area(client, publish):
    publish()

    assert get_history(client, "way-0") == BuildingHistory(
        building=[create_series(100_000, "BUILDING")], area=[create_series(90_000, "AREA")]
    )


def test_returns_only_the_area_for_a_building_without_records(client, publish):
    publish()

    assert get_history(client, "way-1") == BuildingHistory(building=[], area=[create_series(90_000, "AREA")])


def test_returns_404_for_a_building_that_left_the_snapshot(client, publish):
    publish(building_count=10)
    publish(building_count=9)

    response = client.get("/buildings/way-9/history")

    assert (response.status_code, response.json()["code"]) == (404, "building_not_found")


def test_rejects_an_id_with_a_null_character(client):
    assert client.get("/buildings/way%00/history").status_code == 422
