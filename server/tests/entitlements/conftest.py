import json
from base64 import b64encode

import pytest
import requests

from burjlens.entitlements.app_store import create_app_store_verifier
from burjlens.entitlements.config import AppStoreSettings, PlayStoreSettings
from burjlens.entitlements.dependencies import get_app_store, get_play_store
from burjlens.entitlements.play_store import PlayStoreClient
from tests.accounts.factories import create_account, create_bearer_headers
from tests.entitlements import fake_google
from tests.entitlements.app_store_signer import APP_ID, ROOT_CERTIFICATE, AppStoreSigner


class EntitlementApi:
    """The endpoints as one account and the stores call them."""

    def __init__(self, client, account, headers):
        self.client = client
        self.account = account
        self.headers = headers

    def get_entitlement(self):
        return self.client.get("/entitlement", headers=self.headers).json()

    def get_plan(self):
        return self.get_entitlement()["plan"]

    def submit_apple(self, signed_transaction):
        body = {"signedTransaction": signed_transaction}
        return self.client.post("/purchases/apple", json=body, headers=self.headers)

    def submit_google(self, token="token-1"):
        return self.client.post("/purchases/google", json={"purchaseToken": token}, headers=self.headers)

    def notify_apple(self, signed_payload):
        return self.client.post("/notifications/apple", json={"signedPayload": signed_payload})

    def notify_google(self, notification, push_token=None):
        data = json.dumps({"packageName": "com.burjlens.app"} | notification).encode()
        headers = {"Authorization": f"Bearer {push_token or fake_google.create_push_token()}"}
        body = {"message": {"data": b64encode(data).decode()}}
        return self.client.post("/notifications/google", json=body, headers=headers)


@pytest.fixture
def signer():
    return AppStoreSigner()


@pytest.fixture
def app_store(tmp_path):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(ROOT_CERTIFICATE)
    settings = AppStoreSettings(
        app_store_root_certificate_path=root_path, app_store_app_id=APP_ID, app_store_check_revocation=False
    )
    return create_app_store_verifier(settings)


@pytest.fixture
def google():
    return fake_google.FakeGoogle()


@pytest.fixture(scope="session")
def play_store_settings(tmp_path_factory):
    key_path = tmp_path_factory.mktemp("play") / "service-account.json"
    key_path.write_text(json.dumps(fake_google.SERVICE_ACCOUNT))
    return PlayStoreSettings(
        play_store_service_account_path=key_path,
        play_store_push_audience=fake_google.PUSH_AUDIENCE,
        play_store_push_service_account=fake_google.PUSH_SERVICE_ACCOUNT,
    )


@pytest.fixture
def play_store(google, play_store_settings):
    with requests.Session() as http:
        http.mount("https://", google)
        yield PlayStoreClient(play_store_settings, http)


@pytest.fixture
def create_api(app, client, session, settings, app_store, play_store):
    app.dependency_overrides[get_app_store] = lambda: app_store
    app.dependency_overrides[get_play_store] = lambda: play_store

    def create_for_new_account():
        account = create_account(session)
        return EntitlementApi(client, account, create_bearer_headers(session, settings, account))

    return create_for_new_account


@pytest.fixture
def api(create_api):
    return create_api()
