from fastapi import APIRouter, BackgroundTasks, Depends, Request

from burjlens.accounts.dependencies import BearerCredentials, CurrentAccount
from burjlens.accounts.rate_limits import enforce_rate_limit
from burjlens.database import DatabaseSession
from burjlens.entitlements import play_service, service
from burjlens.entitlements.dependencies import AppStore, PlayStore, manage_store_clients
from burjlens.entitlements.play_store import InvalidPushTokenError
from burjlens.entitlements.schemas import (
    AppleNotificationRequest,
    ApplePurchaseRequest,
    EntitlementResponse,
    GoogleNotificationRequest,
    GooglePurchaseRequest,
)
from burjlens.provider_limits import limit_apple_requests, limit_google_requests

# Each submission spends the Play Developer API quota that all accounts share.
MAX_HOURLY_GOOGLE_SUBMISSIONS = 60

router = APIRouter(tags=["entitlements"], lifespan=manage_store_clients)


@router.get("/entitlement")
def get_entitlement(account: CurrentAccount, session: DatabaseSession) -> EntitlementResponse:
    with session.begin():
        return service.get_entitlement(session, account.id)


@router.post("/purchases/apple", dependencies=[Depends(limit_apple_requests)])
def submit_apple_purchase(
    body: ApplePurchaseRequest, account: CurrentAccount, app_store: AppStore, session: DatabaseSession
) -> EntitlementResponse:
    """Verifies a signed transaction, and moves its subscription to the caller's account."""
    state = service.require_known_product(app_store.verify_transaction(body.signed_transaction))
    with session.begin():
        service.record_purchase(session, state, account.id)
        return service.get_entitlement(session, account.id)


@router.post("/purchases/google", dependencies=[Depends(limit_google_requests)])
def submit_google_purchase(
    body: GooglePurchaseRequest,
    account: CurrentAccount,
    play_store: PlayStore,
    session: DatabaseSession,
    request: Request,
    background_tasks: BackgroundTasks,
) -> EntitlementResponse:
    """Verifies a purchase token with Google Play, and moves its subscription to the caller's account."""
    enforce_rate_limit(session, f"google_purchase:{account.id}", MAX_HOURLY_GOOGLE_SUBMISSIONS)
    purchase = play_service.sync_purchase(session, play_store, body.purchase_token, account.id)
    if purchase.needs_acknowledgement:
        background_tasks.add_task(play_service.acknowledge_purchase, request.app.state.engine, play_store, purchase.id)
    with session.begin():
        return service.get_entitlement(session, account.id)


@router.post("/notifications/apple", status_code=204, dependencies=[Depends(limit_apple_requests)])
def receive_apple_notification(body: AppleNotificationRequest, app_store: AppStore, session: DatabaseSession) -> None:
    """App Store Server Notifications, version 2. The payload's signature authenticates the call."""
    if state := app_store.verify_notification(body.signed_payload):
        service.record_purchase(session, state)
        session.commit()


@router.post("/notifications/google", status_code=204, dependencies=[Depends(limit_google_requests)])
def receive_google_notification(
    body: GoogleNotificationRequest, credentials: BearerCredentials, play_store: PlayStore, session: DatabaseSession
) -> None:
    """Real-time developer notifications. The bearer token is the OIDC token of a Pub/Sub push subscription."""
    if credentials is None:
        raise InvalidPushTokenError
    if notification := play_store.verify_notification(credentials.credentials, body.message.data):
        play_service.apply_notification(session, play_store, notification)
