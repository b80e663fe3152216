import json
import threading
from contextlib import ExitStack, closing
from http.client import HTTPConnection

import pytest
import requests

from burjlens.accounts import email_codes
from burjlens.accounts.apple import AppleClient
from burjlens.accounts.google import GoogleClient
from burjlens.entitlements.app_store import AppStoreVerifier
from burjlens.entitlements.errors import StoreUnavailableError
from burjlens.entitlements.play_store import PlayStoreClient
from tests.accounts.factories import create_account, create_bearer_headers
from tests.accounts.identity_provider import create_apple_body, create_google_body
from tests.complete_api import run_complete_api

# More than the 40 worker threads and the 20 request sessions.
REQUEST_COUNT = 50
TIMEOUT_SECONDS = 20
PROVIDER_CALLS = {
    "/auth/apple": (AppleClient, "verify_credentials", create_apple_body()),
    "/auth/google": (GoogleClient, "verify_credentials", create_google_body()),
    "/purchases/apple": (AppStoreVerifier, "verify_transaction", {"signedTransaction": "a.b.c"}),
    "/purchases/google": (PlayStoreClient, "fetch_subscription", {"purchaseToken": "token-1"}),
    "/notifications/apple": (AppStoreVerifier, "verify_notification", {"signedPayload": "a.b.c"}),
    "/notifications/google": (PlayStoreClient, "verify_notification", {"message": {"data": "e30="}}),
}


class BlockedProvider:
    def __init__(self):
        self.called = threading.Event()
        self.released = threading.Event()

    def block_call(self, *_arguments):
        self.called.set()
        self.released.wait()
        raise StoreUnavailableError("timeout")


@pytest.mark.parametrize("path", PROVIDER_CALLS)
def test_requests_blocked_on_a_provider_do_not_block_other_endpoints(path, settings, session, monkeypatch):
    owner, function_name, body = PROVIDER_CALLS[path]
    provider = BlockedProvider()
    monkeypatch.setattr(owner, function_name, provider.block_call)
    headers = create_bearer_headers(session, settings, create_account(session)) | {"Content-Type": "application/json"}

    with run_complete_api(settings) as api, ExitStack() as stack:
        stack.callback(provider.released.set)
        for _ in range(REQUEST_COUNT):
            connection = stack.enter_context(closing(HTTPConnection(api.url.removeprefix("http://"))))
            connection.request("POST", path, json.dumps(body), headers)
        assert provider.called.wait(TIMEOUT_SECONDS)

        response = requests.get(f"{api.url}/watchlist", headers=headers, timeout=TIMEOUT_SECONDS)

    assert response.status_code == 200


def test_blocked_mail_delivery_does_not_block_code_requests(settings, monkeypatch):
    released = threading.Event()
    monkeypatch.setattr(email_codes, "send_message", lambda *_arguments: released.wait())
    body = {"email": "user@example.com"}

    with run_complete_api(settings) as api, ExitStack() as stack:
        stack.callback(released.set)
        statuses = {
            requests.post(f"{api.url}/auth/email/request", json=body, timeout=TIMEOUT_SECONDS).status_code
            for _ in range(REQUEST_COUNT)
        }

    assert statuses == {204}
