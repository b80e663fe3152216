from datetime import datetime
from itertools import permutations

import pytest

from tests.entitlements.app_store_signer import AppStoreSigner, create_key, get_time


@pytest.mark.parametrize(
    ("product_id", "expected"),
    [
        ("burjlens.pro.monthly", ("PRO", "MONTH")),
        ("burjlens.pro.yearly", ("PRO", "YEAR")),
        ("burjlens.investor.monthly", ("INVESTOR", "MONTH")),
    ],
)
def test_a_purchase_grants_the_plan_of_its_product(api, signer, product_id, expected):
    entitlement = api.submit_apple(signer.sign_transaction(productId=product_id)).json()

    assert (entitlement["plan"], entitlement["period"]) == expected


def test_a_forged_transaction_grants_nothing(api):
    response = api.submit_apple(AppStoreSigner(root_key=create_key()).sign_transaction())

    assert (response.status_code, response.json()["code"], api.get_plan()) == (400, "invalid_proof", "FREE")


@pytest.mark.parametrize("fields", [{"productId": "burjlens.unknown"}, {"expiry_day": None}])
def test_a_purchase_that_is_not_a_known_subscription_is_rejected(api, signer, fields):
    assert api.submit_apple(signer.sign_transaction(**fields)).json()["code"] == "invalid_proof"


def test_an_expired_transaction_grants_nothing(api, signer):
    assert api.submit_apple(signer.sign_transaction(start_day=-31, expiry_day=-1)).json()["plan"] == "FREE"


def test_a_refunded_transaction_grants_nothing(api, signer):
    assert api.submit_apple(signer.sign_refund()).json()["plan"] == "FREE"


def test_a_renewal_notification_extends_the_entitlement(api, signer):
    api.submit_apple(signer.sign_transaction(start_day=-31, expiry_day=-1))

    api.notify_apple(signer.sign_notification("DID_RENEW", signer.sign_transaction(start_day=-1, expiry_day=29)))

    assert datetime.fromisoformat(api.get_entitlement()["expiresAt"]) == get_time(29)


def test_a_refund_notification_ends_the_entitlement(api, signer):
    api.submit_apple(signer.sign_transaction())

    api.notify_apple(signer.sign_notification("REFUND", signer.sign_refund()))

    assert api.get_plan() == "FREE"


def test_a_refund_without_an_owner_overrides_an_older_transaction(api, signer):
    api.notify_apple(signer.sign_notification("REFUND", signer.sign_refund()))

    assert api.submit_apple(signer.sign_transaction()).json()["plan"] == "FREE"


def test_a_refund_wins_over_a_transaction_signed_at_the_same_time(api, signer):
    api.submit_apple(signer.sign_transaction(signed_day=0))

    api.notify_apple(signer.sign_notification("REFUND", signer.sign_refund(signed_day=0)))

    assert api.get_plan() == "FREE"


def test_a_refund_of_a_past_period_leaves_the_current_period(api, signer):
    api.submit_apple(signer.sign_transaction())

    api.notify_apple(signer.sign_notification("REFUND", signer.sign_refund(start_day=-31, expiry_day=-1)))

    assert api.get_plan() == "PRO"


def test_a_reversed_refund_restores_the_entitlement(api, signer):
    api.submit_apple(signer.sign_refund(signed_day=-0.5))

    api.notify_apple(signer.sign_notification("REFUND_REVERSED", signer.sign_transaction(signed_day=0)))

    assert api.get_plan() == "PRO"


def test_a_refunded_upgrade_does_not_revive_the_replaced_plan(api, signer):
    api.notify_apple(signer.sign_notification("REFUND", signer.sign_refund(productId="burjlens.investor.monthly")))

    response = api.submit_apple(signer.sign_transaction(start_day=-10, expiry_day=355, productId="burjlens.pro.yearly"))

    assert response.json()["plan"] == "FREE"


@pytest.mark.parametrize("order", list(permutations(["purchase", "renewal", "refund"])), ids="-".join)
def test_notifications_in_any_order_and_repeated_give_one_result(api, signer, order):
    first_transaction = signer.sign_transaction(start_day=-31, expiry_day=-1)
    notifications = {
        "purchase": signer.sign_notification("SUBSCRIBED", first_transaction),
        "renewal": signer.sign_notification("DID_RENEW", signer.sign_transaction()),
        "refund": signer.sign_notification("REFUND", signer.sign_refund()),
    }
    api.submit_apple(first_transaction)

    statuses = {api.notify_apple(notifications[name]).status_code for name in order * 2}

    assert (statuses, api.get_plan()) == ({204}, "FREE")


def test_a_grace_period_survives_a_newer_copy_of_the_expired_transaction(api, signer):
    expired_transaction = signer.sign_transaction(start_day=-31, expiry_day=-1)
    api.notify_apple(signer.sign_notification("DID_FAIL_TO_RENEW", expired_transaction, grace_expiry_day=15))

    response = api.submit_apple(signer.sign_transaction(start_day=-31, expiry_day=-1, signed_day=0))

    assert datetime.fromisoformat(response.json()["expiresAt"]) == get_time(15)


def test_a_forged_notification_changes_nothing(api, signer):
    api.submit_apple(signer.sign_transaction())

    response = api.notify_apple(AppStoreSigner(root_key=create_key()).sign_notification("REFUND", signer.sign_refund()))

    assert (response.status_code, api.get_plan()) == (400, "PRO")


def test_a_test_notification_is_accepted(api, signer):
    assert api.notify_apple(signer.sign_notification("TEST")).status_code == 204
