"""Accepts the unsigned proofs of the app's fake store (dev/billing.fake.ts)."""

from datetime import UTC, datetime

from fastapi import FastAPI
from pydantic import AwareDatetime, ValidationError

from burjlens.entitlements.dependencies import get_app_store
from burjlens.entitlements.errors import InvalidProofError
from burjlens.entitlements.models import PurchaseState, Store
from burjlens.schemas import ApiModel


class FakeTransaction(ApiModel):
    subscription_id: str
    product_id: str
    purchased_at: AwareDatetime
    expires_at: AwareDatetime


class FakeAppStoreVerifier:
    def verify_transaction(self, signed_transaction: str) -> PurchaseState:
        try:
            transaction = FakeTransaction.model_validate_json(signed_transaction)
        except ValidationError as error:
            raise InvalidProofError("The proof is not a transaction of the fake store") from error
        return PurchaseState(
            store=Store.APPLE,
            id=transaction.subscription_id,
            product_id=transaction.product_id,
            period_started_at=transaction.purchased_at,
            reported_at=datetime.now(UTC),
            expires_at=transaction.expires_at,
        )

    def verify_notification(self, signed_payload: str) -> PurchaseState:
        return self.verify_transaction(signed_payload)


def install_store_stand_ins(app: FastAPI) -> None:
    app.dependency_overrides[get_app_store] = FakeAppStoreVerifier
