from datetime import datetime
from typing import Annotated

from pydantic import Base64Bytes, Field

from burjlens.entitlements.models import Store
from burjlens.entitlements.products import Period, Plan
from burjlens.schemas import ApiModel

# A notification nests two signed objects, and each of the three carries a 4 kB certificate chain.
SignedData = Annotated[str, Field(max_length=65_536, pattern=r"^[!-~]+$")]
# The value becomes a URL path segment, which must not be "." or "..".
PlayIdentifier = Annotated[str, Field(max_length=2_048, pattern=r"^[A-Za-z0-9_-][!-~]*$")]


class EntitlementResponse(ApiModel):
    plan: Plan = Plan.FREE
    period: Period = Period.NONE
    expires_at: datetime | None = None
    store: Store | None = None


class ApplePurchaseRequest(ApiModel):
    signed_transaction: SignedData


class GooglePurchaseRequest(ApiModel):
    purchase_token: PlayIdentifier


class AppleNotificationRequest(ApiModel):
    signed_payload: SignedData


class PubSubMessage(ApiModel):
    data: Base64Bytes = Field(max_length=16_384)


class GoogleNotificationRequest(ApiModel):
    message: PubSubMessage
