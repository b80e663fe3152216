import json
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest
from pydantic import ValidationError

from burjlens.entitlements.config import AppStoreSettings, PlayStoreSettings
from burjlens.events.publisher import EVENT_CHANNEL, Event
from dev.stores import install_store_stand_ins
from tests.accounts.factories import create_bearer_headers
from tests.entitlements.app_store_signer import get_time

FAKE_STORE_PROOF = json.dumps(
    {
        "subscriptionId": "subscription-1",
        "productId": "burjlens.pro.yearly",
        "purchasedAt": get_time(0).isoformat(),
        "expiresAt": get_time(365).isoformat(),
    },
    separators=(",", ":"),
)


@pytest.fixture
def read_notified_account_ids(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")

        def read_account_ids():
            # The round trip delivers every notification that was committed before it.
            connection.execute("SELECT 1")
            return {Event.model_validate_json(item.payload).account_id for item in connection.notifies(timeout=0)}

        yield read_account_ids


def test_an_account_without_purchases_is_free(api):
    assert api.get_entitlement() == {"plan": "FREE", "period": "NONE", "expiresAt": None, "store": None}


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/entitlement"), ("POST", "/purchases/apple"), ("POST", "/purchases/google")]
)
def test_a_session_is_required(client, method, path):
    assert client.request(method, path, json={}).status_code == 401


def test_the_higher_plan_wins_across_stores(api, signer, google):
    api.submit_apple(signer.sign_transaction(productId="burjlens.pro.yearly", expiry_day=364))
    google.set_subscription(product_id="burjlens.investor.monthly")

    entitlement = api.submit_google().json()

    assert (entitlement["plan"], entitlement["store"]) == ("INVESTOR", "GOOGLE")


def test_a_purchase_belongs_to_the_last_account_that_submitted_it(api, create_api, signer):
    other_api = create_api()
    api.submit_apple(signer.sign_transaction())

    other_api.submit_apple(signer.sign_transaction())

    assert (api.get_plan(), other_api.get_plan()) == ("FREE", "PRO")


def test_concurrent_submissions_leave_one_owner(create_api, signer):
    apis = [create_api() for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        statuses = set(executor.map(lambda api: api.submit_apple(signer.sign_transaction()).status_code, apis))

    assert (statuses, sorted(api.get_plan() for api in apis)) == ({200}, ["FREE", "FREE", "FREE", "PRO"])


def test_a_transfer_notifies_both_accounts(api, create_api, signer, read_notified_account_ids):
    other_api = create_api()
    api.submit_apple(signer.sign_transaction())
    read_notified_account_ids()

    other_api.submit_apple(signer.sign_transaction())

    assert read_notified_account_ids() == {api.account.id, other_api.account.id}


def test_a_refund_notifies_the_owner(api, signer, read_notified_account_ids):
    api.submit_apple(signer.sign_transaction())
    read_notified_account_ids()

    api.notify_apple(signer.sign_notification("REFUND", signer.sign_refund()))

    assert read_notified_account_ids() == {api.account.id}


def test_a_purchase_without_an_owner_notifies_nobody(api, signer, read_notified_account_ids):
    api.notify_apple(signer.sign_notification("SUBSCRIBED", signer.sign_transaction()))
    api.notify_apple(signer.sign_notification("REFUND", signer.sign_refund()))

    assert read_notified_account_ids() == set()


def test_a_subscription_outlives_its_account(api, create_api, signer, session):
    api.submit_apple(signer.sign_transaction())
    session.delete(api.account)
    session.commit()

    assert create_api().submit_apple(signer.sign_transaction()).json()["plan"] == "PRO"


def test_a_refund_outlives_its_account(api, create_api, signer, session):
    api.submit_apple(signer.sign_refund())
    session.delete(api.account)
    session.commit()

    assert create_api().submit_apple(signer.sign_transaction()).json()["plan"] == "FREE"


@pytest.mark.parametrize("path", ["/purchases/apple", "/purchases/google", "/notifications/apple"])
def test_a_store_without_settings_is_disabled(client, session, settings, path):
    response = client.post(path, json={}, headers=create_bearer_headers(session, settings))

    assert (response.status_code, response.json()["code"]) == (404, "store_disabled")


def test_an_environment_without_signatures_cannot_be_configured():
    with pytest.raises(ValidationError, match="'Production' or 'Sandbox'"):
        AppStoreSettings(app_store_environment="Xcode")


def test_production_requires_the_app_id():
    with pytest.raises(ValidationError, match="APP_STORE_APP_ID"):
        AppStoreSettings(app_store_root_certificate_path=__file__)


def test_google_play_requires_its_notification_settings():
    with pytest.raises(ValidationError, match="PLAY_STORE_PUSH_AUDIENCE"):
        PlayStoreSettings(play_store_service_account_path=__file__)


def test_the_production_verifier_rejects_a_proof_of_the_fake_store(api):
    assert api.submit_apple(FAKE_STORE_PROOF).json()["code"] == "invalid_proof"


def test_the_dev_stand_in_accepts_a_proof_of_the_fake_store(api, app):
    install_store_stand_ins(app)

    assert api.submit_apple(FAKE_STORE_PROOF).json()["plan"] == "PRO"
