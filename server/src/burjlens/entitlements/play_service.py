"""Google Play purchases. Their state is always read from the API, never from the app or from a notification."""

import logging
from uuid import UUID

from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from burjlens.accounts.models import get_current_time
from burjlens.entitlements.errors import InvalidProofError, StoreUnavailableError
from burjlens.entitlements.models import PlayRevocation, Purchase, PurchaseState, Store
from burjlens.entitlements.play_schemas import ENTITLED_STATES, UNPAID_STATES, DeveloperNotification
from burjlens.entitlements.play_store import PlayStoreClient
from burjlens.entitlements.service import notify_accounts, record_purchase, require_known_product

logger = logging.getLogger(__name__)


def record_revocation(session: Session, revoked_id: str, purchase_token: str) -> UUID | None:
    """Returns the id of the account that owns `purchase_token`, if any."""
    session.exec(insert(PlayRevocation).values(id=revoked_id).on_conflict_do_nothing())
    purchase = session.get(Purchase, (Store.GOOGLE, purchase_token))
    owner_id = purchase.account_id if purchase else None
    notify_accounts(session, owner_id)
    return owner_id


def sync_purchase(
    session: Session, client: PlayStoreClient, purchase_token: str, account_id: UUID | None = None
) -> Purchase:
    # Taken before the call, so that a slow response cannot overwrite a newer one.
    requested_at = get_current_time()
    subscription = client.fetch_subscription(purchase_token)
    item = subscription.line_items[0]
    is_entitled = subscription.subscription_state in ENTITLED_STATES
    state = PurchaseState(
        store=Store.GOOGLE,
        id=purchase_token,
        product_id=item.product_id,
        # The API only ever describes the current billing period, so the newest response always wins.
        period_started_at=requested_at,
        reported_at=requested_at,
        expires_at=item.expiry_time if is_entitled else None,
        order_id=item.latest_successful_order_id,
        needs_acknowledgement=is_entitled and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )
    purchase = record_purchase(session, require_known_product(state), account_id)

    replaced_token = subscription.linked_purchase_token
    if replaced_token and subscription.subscription_state not in UNPAID_STATES:
        replaced_owner_id = record_revocation(session, replaced_token, replaced_token)
        purchase.account_id = purchase.account_id or replaced_owner_id
    session.commit()
    return purchase


def apply_notification(session: Session, client: PlayStoreClient, notification: DeveloperNotification) -> None:
    if voided := notification.voided_purchase_notification:
        record_revocation(session, voided.order_id, voided.purchase_token)
        session.commit()
    if changed := notification.subscription_notification:
        try:
            sync_purchase(session, client, changed.purchase_token)
        except InvalidProofError as error:
            # Pub/Sub redelivers a message until it gets a 2xx response, and no retry would succeed.
            logger.warning("Ignored a Google Play notification: %s", error.detail)


def acknowledge_purchase(engine: Engine, client: PlayStoreClient, purchase_token: str) -> None:
    """Google refunds a purchase that is not acknowledged in 3 days. After a failure the purchase stays queued."""
    with Session(engine, expire_on_commit=False) as session:
        try:
            # The app may have acknowledged it meanwhile, or a call that timed out may have succeeded.
            purchase = sync_purchase(session, client, purchase_token)
            if purchase.needs_acknowledgement:
                client.acknowledge_purchase(purchase.product_id, purchase_token)
                purchase.needs_acknowledgement = False
                session.commit()
        except (InvalidProofError, StoreUnavailableError) as error:
            logger.warning("A Google Play acknowledgement failed and stays queued: %s", error.detail)
