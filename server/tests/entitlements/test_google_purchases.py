from datetime import datetime

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from burjlens.entitlements import endpoints
from burjlens.entitlements.jobs import retry_acknowledgements, run_queued_jobs
from tests.entitlements.app_store_signer import get_time
from tests.entitlements.fake_google import create_push_token

INVESTOR = "burjlens.investor.monthly"
VOIDED_NOTIFICATION = {"voidedPurchaseNotification": {"purchaseToken": "token-1", "orderId": "GPA.1"}}


def create_change_notification(token="token-1"):
    return {"subscriptionNotification": {"notificationType": 2, "purchaseToken": token}}


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("ACTIVE", "PRO"),
        ("IN_GRACE_PERIOD", "PRO"),
        ("CANCELED", "PRO"),
        ("PENDING", "FREE"),
        ("PENDING_PURCHASE_CANCELED", "FREE"),
        ("ON_HOLD", "FREE"),
        ("PAUSED", "FREE"),
        ("EXPIRED", "FREE"),
    ],
)
def test_the_subscription_state_decides_the_plan(api, google, state, expected_plan):
    google.set_subscription(state=state)

    assert api.submit_google().json()["plan"] == expected_plan


@pytest.mark.parametrize("token", ["forged", "x/../token-1", "token-1?a=b", "token-1#a"])
def test_an_unknown_token_grants_nothing(api, google, token):
    google.set_subscription("token-1")

    assert (api.submit_google(token).json()["code"], api.get_plan()) == ("invalid_proof", "FREE")


@pytest.mark.parametrize("token", ["", "..", "a\x00", "a" * 2049], ids=["empty", "dots", "NUL", "too long"])
def test_a_malformed_token_is_refused(api, token):
    assert api.submit_google(token).status_code == 422


def test_an_unknown_product_is_rejected(api, google):
    google.set_subscription(product_id="burjlens.unknown")

    assert api.submit_google().json()["code"] == "invalid_proof"


@pytest.mark.parametrize("status", [401, 403, 429, 500])
def test_an_api_failure_is_retryable_and_keeps_the_entitlement(api, google, status):
    google.set_subscription()
    api.submit_google()
    google.api_error_status = status

    assert (api.submit_google().status_code, api.get_plan()) == (503, "PRO")


def test_submissions_above_the_hourly_limit_are_refused(api, monkeypatch):
    monkeypatch.setattr(endpoints, "MAX_HOURLY_GOOGLE_SUBMISSIONS", 2)

    assert [api.submit_google("forged").status_code for _ in range(3)] == [400, 400, 429]


def test_a_new_purchase_is_acknowledged(api, google):
    google.set_subscription(acknowledgement="PENDING")

    api.submit_google()

    assert google.acknowledged_tokens == ["token-1"]


def test_a_pending_purchase_is_not_acknowledged(api, google, engine, play_store):
    google.set_subscription(state="PENDING", acknowledgement="PENDING")

    api.submit_google()
    retry_acknowledgements(engine, play_store)

    assert google.acknowledged_tokens == []


def test_an_acknowledgement_that_times_out_is_retried_until_it_succeeds(api, google, engine, play_store):
    google.set_subscription(acknowledgement="PENDING")
    google.acknowledgement_timeout_count = 2
    entitlement = api.submit_google().json()

    for _ in range(3):
        retry_acknowledgements(engine, play_store)

    assert google.acknowledged_tokens == ["token-1"]
    assert api.get_entitlement() == entitlement


def test_a_purchase_that_the_app_acknowledged_is_not_acknowledged_again(api, google, engine, play_store):
    google.set_subscription(acknowledgement="PENDING")
    api.notify_google(create_change_notification())
    google.set_subscription(acknowledgement="ACKNOWLEDGED")

    retry_acknowledgements(engine, play_store)

    assert google.acknowledged_tokens == []


def test_a_purchase_made_signed_out_is_acknowledged_by_the_worker(api, google, engine, play_store):
    google.set_subscription(acknowledgement="PENDING")
    api.notify_google(create_change_notification())

    retry_acknowledgements(engine, play_store)

    assert google.acknowledged_tokens == ["token-1"]


def test_a_worker_without_play_settings_leaves_the_queue(api, google, engine):
    google.set_subscription(acknowledgement="PENDING")
    api.notify_google(create_change_notification())

    run_queued_jobs(engine)

    assert google.acknowledged_tokens == []


def test_a_renewal_notification_extends_the_entitlement(api, google):
    google.set_subscription(expiry_day=1)
    api.submit_google()
    google.set_subscription(expiry_day=31, order_id="GPA.1..0")

    api.notify_google(create_change_notification())

    assert datetime.fromisoformat(api.get_entitlement()["expiresAt"]) == get_time(31)


def test_a_repeated_voided_notification_ends_the_entitlement(api, google):
    google.set_subscription()
    api.submit_google()

    statuses = [api.notify_google(VOIDED_NOTIFICATION).status_code for _ in range(2)]

    assert (statuses, api.get_plan()) == ([204, 204], "FREE")


def test_an_order_voided_before_its_submission_grants_nothing(api, google):
    google.set_subscription()
    api.notify_google(VOIDED_NOTIFICATION)

    assert api.submit_google().json()["plan"] == "FREE"


def test_a_voided_past_order_leaves_the_current_period(api, google):
    google.set_subscription(order_id="GPA.1..0")
    api.submit_google()

    api.notify_google(VOIDED_NOTIFICATION)

    assert api.get_plan() == "PRO"


def test_an_upgrade_stays_with_the_owner_of_the_replaced_purchase(api, google):
    google.set_subscription()
    api.submit_google()
    google.set_subscription("token-2", product_id=INVESTOR, order_id="GPA.2", linkedPurchaseToken="token-1")

    api.notify_google(create_change_notification("token-2"))

    assert api.get_plan() == "INVESTOR"


def test_a_replaced_token_grants_nothing_to_another_account(api, create_api, google):
    google.set_subscription()
    google.set_subscription("token-2", product_id=INVESTOR, order_id="GPA.2", linkedPurchaseToken="token-1")
    api.submit_google("token-2")

    assert create_api().submit_google("token-1").json()["plan"] == "FREE"


def test_a_pending_upgrade_keeps_the_current_plan(api, google):
    google.set_subscription()
    api.submit_google()
    google.set_subscription("token-2", "PENDING", INVESTOR, order_id=None, linkedPurchaseToken="token-1")

    assert api.submit_google("token-2").json()["plan"] == "PRO"


@pytest.mark.parametrize(
    "token_options",
    [
        {"key": rsa.generate_private_key(65537, 2048)},
        {"aud": "https://other.example"},
        {"iss": "https://other.example"},
        {"email": "other@burjlens.example"},
        {"email_verified": False},
        {"exp": 1},
    ],
    ids=lambda options: next(iter(options)),
)
def test_a_notification_with_an_invalid_push_token_changes_nothing(api, google, token_options):
    google.set_subscription()
    api.submit_google()

    response = api.notify_google(VOIDED_NOTIFICATION, create_push_token(**token_options))

    assert (response.status_code, api.get_plan()) == (401, "PRO")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_a_notification_without_a_push_token_is_refused(api, client, headers):
    assert client.post("/notifications/google", json={"message": {"data": "e30="}}, headers=headers).status_code == 401


def test_a_notification_for_another_app_is_ignored(api, google):
    google.set_subscription()
    api.submit_google()

    response = api.notify_google(VOIDED_NOTIFICATION | {"packageName": "com.example.other"})

    assert (response.status_code, api.get_plan()) == (204, "PRO")


@pytest.mark.parametrize("notification", [{"testNotification": {}}, create_change_notification("unknown")])
def test_a_notification_that_no_retry_could_apply_is_accepted(api, notification):
    assert api.notify_google(notification).status_code == 204


def test_a_notification_during_an_outage_asks_for_redelivery(api, google):
    google.api_error_status = 503

    assert api.notify_google(create_change_notification()).status_code == 503
