"""Stores what the stores report, and derives an account's entitlement from it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, exists, select

from burjlens.accounts.models import Account, get_current_time
from burjlens.accounts.sessions import InvalidSessionError
from burjlens.entitlements.errors import InvalidProofError
from burjlens.entitlements.models import PlayRevocation, Purchase, PurchaseState
from burjlens.entitlements.products import PLAN_RANKS, PRODUCTS
from burjlens.entitlements.schemas import EntitlementResponse
from burjlens.events.publisher import EventType, publish_event


def get_state_version(state: PurchaseState) -> tuple[datetime, datetime, bool]:
    """Keeping the greatest version makes the result independent of delivery order and of duplicates.

    The billing period comes first, so a late refund of a past period leaves the current one. A refund wins a tie.
    """
    return state.period_started_at, state.reported_at, state.expires_at is None


def get_access_expiry(state: PurchaseState) -> datetime | None:
    if state.expires_at and state.grace_expires_at:
        return max(state.expires_at, state.grace_expires_at)
    return state.expires_at


def notify_accounts(session: Session, *account_ids: UUID | None) -> None:
    for account_id in set(account_ids) - {None}:
        publish_event(session, EventType.ENTITLEMENT_CHANGED, account_id)


def record_purchase(session: Session, state: PurchaseState, account_id: UUID | None = None) -> Purchase:
    """Merges `state` into its row, and moves the purchase to `account_id` if one is given. The caller commits."""
    # The lock keeps a concurrent account deletion from violating the foreign key.
    if account_id and session.get(Account, account_id, with_for_update={"key_share": True}) is None:
        raise InvalidSessionError
    session.exec(insert(Purchase).values(state.model_dump()).on_conflict_do_nothing())
    purchase = session.get_one(Purchase, (state.store, state.id), with_for_update=True, populate_existing=True)
    previous_owner_id = purchase.account_id
    previous_access = (purchase.product_id, get_access_expiry(purchase))

    if get_state_version(state) > get_state_version(purchase):
        purchase.sqlmodel_update(state.model_dump(exclude={"grace_expires_at"}))
    # Only notifications carry Apple's grace period, so a newer transaction from the app must not clear it.
    purchase.grace_expires_at = max(filter(None, [purchase.grace_expires_at, state.grace_expires_at]), default=None)
    purchase.account_id = account_id or previous_owner_id

    access = (purchase.product_id, get_access_expiry(purchase))
    if purchase.account_id != previous_owner_id or access != previous_access:
        notify_accounts(session, previous_owner_id, purchase.account_id)
    return purchase


def require_known_product(state: PurchaseState | None) -> PurchaseState:
    if state is None or state.product_id not in PRODUCTS:
        raise InvalidProofError(f"The purchase is not a subscription to one of {sorted(PRODUCTS)}")
    return state


def get_entitlement(session: Session, account_id: UUID) -> EntitlementResponse:
    """The highest plan among the account's active purchases, and of equal plans the one that expires last."""
    is_revoked = exists().where(col(PlayRevocation.id).in_([col(Purchase.id), col(Purchase.order_id)]))
    statement = select(Purchase).where(
        Purchase.account_id == account_id, col(Purchase.product_id).in_(PRODUCTS), ~is_revoked
    )
    now = get_current_time()
    entitlements = []
    for purchase in session.exec(statement):
        expires_at = get_access_expiry(purchase)
        if expires_at and expires_at > now:
            plan, period = PRODUCTS[purchase.product_id]
            entitlements.append(
                EntitlementResponse(plan=plan, period=period, expires_at=expires_at, store=purchase.store)
            )
    return max(entitlements, key=lambda item: (PLAN_RANKS[item.plan], item.expires_at), default=EntitlementResponse())
