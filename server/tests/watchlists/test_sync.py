from concurrent.futures import ThreadPoolExecutor

import pytest

from burjlens.watchlists import service
from tests.accounts.factories import create_bearer_headers, get_error
from tests.watchlists.factories import create_item


@pytest.fixture(autouse=True)
def sign_in(client, session, settings):
    client.headers.update(create_bearer_headers(session, settings))


def put_changes(client, items=(), removed=(), headers=None):
    body = {"items": list(items), "removedItemIds": [item["id"] for item in removed]}
    return client.put("/watchlist", json=body, headers=headers)


def sync_items(client, items=(), removed=(), headers=None):
    return put_changes(client, items, removed, headers).raise_for_status().json()["items"]


def get_items(client):
    return client.get("/watchlist").json()["items"]


def test_saved_item_is_returned_as_sent(client):
    item = create_item("way-1")

    assert sync_items(client, [item]) == get_items(client) == [item]


def test_merge_returns_one_item_per_building(client):
    sync_items(client, [create_item("way-1"), create_item("way-3")])

    items = sync_items(client, [create_item("way-1"), create_item("way-2")])

    assert sorted(item["buildingId"] for item in items) == ["way-1", "way-2", "way-3"]


def test_removal_covers_every_item_of_the_building(client):
    on_phone, on_tablet = create_item("way-1"), create_item("way-1")
    sync_items(client, [on_phone, on_tablet])

    assert sync_items(client, removed=[on_tablet]) == []


def test_old_copy_does_not_restore_a_removed_building(client):
    item = create_item("way-1")
    sync_items(client, [item])
    sync_items(client, removed=[item])

    assert sync_items(client, [item]) == []


def test_removal_that_arrives_before_its_save_wins(client):
    item = create_item("way-1")
    sync_items(client, removed=[item])

    assert sync_items(client, [item]) == []


def test_building_can_be_removed_and_saved_again_in_one_request(client):
    old, new = create_item("way-1"), create_item("way-1")
    sync_items(client, [old])

    assert sync_items(client, [new], removed=[old]) == [new]


def test_retried_removal_keeps_a_later_save(client):
    old, new = create_item("way-1"), create_item("way-1")
    sync_items(client, [old])
    sync_items(client, removed=[old])
    sync_items(client, [new])

    assert sync_items(client, removed=[old]) == [new]


def test_repeated_id_in_one_request_is_stored_once(client):
    item = create_item("way-1")

    assert sync_items(client, [item, item]) == [item]


def test_wrong_device_clock_does_not_change_the_result(client):
    from_future, from_past = create_item("way-1", "2099-01-01T00:00:00Z"), create_item("way-1", "1970-01-01T00:00:00Z")
    sync_items(client, [from_future])
    sync_items(client, removed=[from_future])

    assert sync_items(client, [from_past]) == [from_past]


def test_concurrent_saves_are_all_kept(client):
    with ThreadPoolExecutor(8) as pool:
        list(pool.map(lambda index: sync_items(client, [create_item(f"way-{index}")]), range(16)))

    assert len(get_items(client)) == 16


def test_account_cannot_read_another_accounts_items(client, session, settings):
    sync_items(client, [create_item("way-1")])

    assert sync_items(client, headers=create_bearer_headers(session, settings)) == []


def test_account_cannot_remove_another_accounts_items(client, session, settings):
    item = create_item("way-1")
    sync_items(client, [item])
    other_account = create_bearer_headers(session, settings)
    sync_items(client, [item], headers=other_account)

    sync_items(client, removed=[item], headers=other_account)

    assert get_items(client) == [item]


def test_local_copy_can_be_merged_into_a_second_account(client, session, settings):
    item = create_item("way-1")
    sync_items(client, [item])

    assert sync_items(client, [item], headers=create_bearer_headers(session, settings)) == [item]


def test_ten_thousand_items_are_saved_and_removed(client):
    items = [create_item(f"way-{index}") for index in range(10_000)]

    assert len(sync_items(client, items)) == 10_000
    assert sync_items(client, removed=items[1:]) == items[:1]


@pytest.mark.parametrize("field", ["items", "removed"])
def test_more_than_ten_thousand_items_are_rejected(client, field):
    assert get_error(put_changes(client, **{field: [create_item("way-1")] * 10_001})) == (422, "invalid_request")


def test_request_past_the_size_limit_changes_nothing(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_WATCHLIST_SIZE", 1)

    response = put_changes(client, [create_item("way-1"), create_item("way-2")])

    assert (get_error(response), get_items(client)) == ((422, "watchlist_too_large"), [])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "not-a-uuid"),
        ("buildingId", ""),
        ("buildingId", "way-1\x00"),
        ("buildingId", "way-1\n"),
        ("buildingId", "w" * 65),
        ("addedAt", "yesterday"),
        ("addedAt", "2027-01-10T08:00:00"),
        ("addedAt", "0001-01-01T00:00:00+04:00"),
        ("addedAt", "9999-12-31T23:59:59-04:00"),
    ],
)
def test_malformed_field_is_named_in_the_error(client, field, value):
    response = put_changes(client, [create_item("way-1") | {field: value}])

    assert get_error(response) == (422, "invalid_request")
    assert f"items.0.{field}" in response.json()["message"]


def test_offset_beyond_postgresqls_range_is_converted_to_utc(client):
    [item] = sync_items(client, [create_item("way-1", "2027-01-10T23:00:00+23:00")])

    assert item["addedAt"] == "2027-01-10T00:00:00Z"
