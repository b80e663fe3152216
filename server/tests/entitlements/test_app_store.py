import jwt
import pytest

from burjlens.entitlements.errors import InvalidProofError
from tests.entitlements.app_store_signer import AppStoreSigner, create_key, get_time


def test_a_genuine_transaction_yields_its_product_and_expiry(app_store, signer):
    state = app_store.verify_transaction(signer.sign_transaction(expiry_day=29))

    assert (state.product_id, state.expires_at) == ("burjlens.pro.monthly", get_time(29))


@pytest.mark.parametrize(
    "chain_options",
    [{"root_key": create_key()}, {"intermediate_oid": None}, {"leaf_oid": None}, {"leaf_expiry_day": -2}],
    ids=["another root", "no intermediate marker", "no leaf marker", "expired leaf"],
)
def test_an_invalid_certificate_chain_is_rejected(app_store, chain_options):
    with pytest.raises(InvalidProofError):
        app_store.verify_transaction(AppStoreSigner(**chain_options).sign_transaction())


def test_a_genuine_chain_with_another_signing_key_is_rejected(app_store, signer):
    signer.leaf_key = create_key()

    with pytest.raises(InvalidProofError):
        app_store.verify_transaction(signer.sign_transaction())


def test_an_edited_payload_is_rejected(app_store, signer):
    header, _, signature = signer.sign_transaction().split(".")
    _, payload, _ = signer.sign_transaction(productId="burjlens.investor.monthly").split(".")

    with pytest.raises(InvalidProofError):
        app_store.verify_transaction(f"{header}.{payload}.{signature}")


def test_an_unsigned_transaction_is_rejected(app_store, signer):
    genuine = jwt.decode_complete(signer.sign_transaction(), options={"verify_signature": False})

    with pytest.raises(InvalidProofError):
        app_store.verify_transaction(jwt.encode(genuine["payload"], None, "none", {"x5c": genuine["header"]["x5c"]}))


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"bundleId": "com.example.other"}, "INVALID_APP_IDENTIFIER"),
        ({"environment": "Sandbox"}, "INVALID_ENVIRONMENT"),
        ({"environment": "Xcode"}, "INVALID_ENVIRONMENT"),
    ],
)
def test_a_transaction_of_another_app_or_environment_is_rejected(app_store, signer, fields, expected_cause):
    with pytest.raises(InvalidProofError, match=expected_cause):
        app_store.verify_transaction(signer.sign_transaction(**fields))


def test_a_genuine_notification_with_a_forged_transaction_is_rejected(app_store, signer):
    forged_transaction = AppStoreSigner(root_key=create_key()).sign_transaction()

    with pytest.raises(InvalidProofError):
        app_store.verify_notification(signer.sign_notification("DID_RENEW", forged_transaction))
