"""Verifies App Store signed data: certificate chain, marker OIDs, signature, bundle id and environment."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException, VerificationStatus

from burjlens.entitlements.config import AppStoreSettings
from burjlens.entitlements.errors import InvalidProofError, StoreUnavailableError
from burjlens.entitlements.models import PurchaseState, Store

Payload = TypeVar("Payload")


def parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


def decode_signed_data(decode: Callable[[str], Payload], signed_data: str) -> Payload:
    try:
        return decode(signed_data)
    except VerificationException as error:
        if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise StoreUnavailableError("Apple's certificate status service is unreachable") from error
        raise InvalidProofError(f"The signed data was rejected: {error.status.name}") from error


class AppStoreVerifier:
    def __init__(self, verifier: SignedDataVerifier) -> None:
        self._verifier = verifier

    def verify_transaction(self, signed_transaction: str) -> PurchaseState | None:
        """Returns None if the transaction is genuine but not a subscription."""
        transaction = decode_signed_data(self._verifier.verify_and_decode_signed_transaction, signed_transaction)
        if not (
            transaction.originalTransactionId
            and transaction.productId
            and transaction.purchaseDate
            and transaction.signedDate
            and transaction.expiresDate
        ):
            return None
        return PurchaseState(
            store=Store.APPLE,
            id=transaction.originalTransactionId,
            product_id=transaction.productId,
            period_started_at=parse_timestamp(transaction.purchaseDate),
            reported_at=parse_timestamp(transaction.signedDate),
            expires_at=None if transaction.revocationDate else parse_timestamp(transaction.expiresDate),
        )

    def verify_notification(self, signed_payload: str) -> PurchaseState | None:
        """Returns None if the notification carries no subscription transaction, as a test notification does."""
        data = decode_signed_data(self._verifier.verify_and_decode_notification, signed_payload).data
        if data is None or data.signedTransactionInfo is None:
            return None
        state = self.verify_transaction(data.signedTransactionInfo)
        if state and data.signedRenewalInfo:
            renewal = decode_signed_data(self._verifier.verify_and_decode_renewal_info, data.signedRenewalInfo)
            if renewal.gracePeriodExpiresDate:
                state.grace_expires_at = parse_timestamp(renewal.gracePeriodExpiresDate)
        return state


def create_app_store_verifier(settings: AppStoreSettings) -> AppStoreVerifier | None:
    if settings.app_store_root_certificate_path is None:
        return None
    return AppStoreVerifier(
        SignedDataVerifier(
            root_certificates=[settings.app_store_root_certificate_path.read_bytes()],
            enable_online_checks=settings.app_store_check_revocation,
            environment=Environment(settings.app_store_environment),
            bundle_id=settings.app_store_bundle_id,
            app_apple_id=settings.app_store_app_id,
        )
    )
