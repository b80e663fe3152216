"""The fields that the server reads from Google Play's responses and notifications."""

from datetime import datetime

from pydantic import Field

from burjlens.entitlements.schemas import PlayIdentifier
from burjlens.schemas import ApiModel

# A cancelled subscription does not renew, and keeps its access until it expires.
ENTITLED_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}
UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None
    latest_successful_order_id: str | None = None


class PlaySubscription(ApiModel):
    """SubscriptionPurchaseV2. The app sells no add-ons and defers no plan change, so there is one line item."""

    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None


class SubscriptionNotification(ApiModel):
    purchase_token: PlayIdentifier


class VoidedPurchaseNotification(ApiModel):
    purchase_token: PlayIdentifier
    order_id: PlayIdentifier


class DeveloperNotification(ApiModel):
    package_name: str
    subscription_notification: SubscriptionNotification | None = None
    voided_purchase_notification: VoidedPurchaseNotification | None = None
