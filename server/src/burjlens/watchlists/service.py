"""Merges watchlist changes by item id. No result depends on a device's clock."""

from collections.abc import Sequence
from datetime import UTC
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BindParameter, DateTime, String, Uuid, any_, literal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.types import TypeEngine
from sqlmodel import Session, col, func, select, update

from burjlens.accounts.models import Account
from burjlens.accounts.sessions import InvalidSessionError
from burjlens.errors import ApiError
from burjlens.events.publisher import EventType, publish_event
from burjlens.watchlists.models import WatchlistItem
from burjlens.watchlists.schemas import WatchItem, WatchlistChanges, WatchlistResponse

# Bounds the size of a response. It is far above the number of buildings in a snapshot.
MAX_WATCHLIST_SIZE = 50_000


def bind_array(values: Sequence[object], element_type: TypeEngine[Any]) -> BindParameter[Any]:
    """One parameter for all of `values`, which keeps a statement's size independent of their count."""
    return literal(values, ARRAY(element_type))


def read_watchlist(session: Session, account_id: UUID) -> WatchlistResponse:
    rows = session.exec(
        select(WatchlistItem.id, WatchlistItem.building_id, WatchlistItem.added_at)
        .where(WatchlistItem.account_id == account_id, col(WatchlistItem.building_id).is_not(None))
        .order_by(col(WatchlistItem.added_at), col(WatchlistItem.id))
    )
    items_by_building_id: dict[str | None, WatchItem] = {}
    for item_id, building_id, added_at in rows:
        items_by_building_id.setdefault(building_id, WatchItem(id=item_id, building_id=building_id, added_at=added_at))
    return WatchlistResponse(items=list(items_by_building_id.values()))


def remove_items(session: Session, account_id: UUID, item_ids: list[UUID]) -> int:
    """Tombstones every live item of the buildings that `item_ids` name, and returns the number of those items."""
    if not item_ids:
        return 0
    ids = bind_array(item_ids, Uuid())
    is_in_account = col(WatchlistItem.account_id) == account_id
    building_ids = session.exec(
        select(WatchlistItem.building_id).where(is_in_account, WatchlistItem.id == any_(ids))
    ).all()
    result = session.exec(
        update(WatchlistItem)
        .where(is_in_account, col(WatchlistItem.building_id) == any_(bind_array(building_ids, String())))
        .values(building_id=None, added_at=None)
        .execution_options(synchronize_session=False)
    )
    # An unknown id gets a tombstone too, because the request that saves it can arrive later.
    tombstones = select(literal(account_id), func.unnest(ids))
    session.exec(insert(WatchlistItem).from_select(["account_id", "id"], tombstones).on_conflict_do_nothing())
    return result.rowcount


def add_items(session: Session, account_id: UUID, items: list[WatchItem]) -> int:
    """Ignores ids that the account has already used, and returns the number of new items."""
    if not items:
        return 0
    rows = select(
        literal(account_id),
        func.unnest(bind_array([item.id for item in items], Uuid())),
        func.unnest(bind_array([item.building_id for item in items], String())),
        func.unnest(bind_array([item.added_at.astimezone(UTC) for item in items], DateTime(timezone=True))),
    )
    statement = insert(WatchlistItem).from_select(["account_id", "id", "building_id", "added_at"], rows)
    return session.exec(statement.on_conflict_do_nothing().execution_options(preserve_rowcount=True)).rowcount


def merge_changes(session: Session, account_id: UUID, changes: WatchlistChanges) -> WatchlistResponse:
    # The row lock serializes the account's devices, and its deletion.
    if session.get(Account, account_id, with_for_update={"key_share": True}) is None:
        raise InvalidSessionError
    # Removals come first, so that a building removed and then saved again under a new id stays.
    removed_count = remove_items(session, account_id, changes.removed_item_ids)
    added_count = add_items(session, account_id, changes.items)
    watchlist = read_watchlist(session, account_id)
    if len(watchlist.items) > MAX_WATCHLIST_SIZE:
        raise ApiError(422, "watchlist_too_large", f"A watchlist holds at most {MAX_WATCHLIST_SIZE} buildings")
    if removed_count or added_count:
        publish_event(session, EventType.WATCHLIST_CHANGED, account_id)
    return watchlist
