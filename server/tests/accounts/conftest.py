import threading

import pytest

from tests.accounts.identity_provider import APPLE_CLIENT_KEY_PEM, IdentityProviderServer
from tests.accounts.mailbox import mailbox  # noqa: F401


@pytest.fixture(autouse=True)
def provider(monkeypatch):
    with IdentityProviderServer() as server:
        monkeypatch.setenv("APPLE_TEAM_ID", "TEAM123456")
        monkeypatch.setenv("APPLE_SIGN_IN_KEY_ID", "KEY1234567")
        monkeypatch.setenv("APPLE_SIGN_IN_PRIVATE_KEY", APPLE_CLIENT_KEY_PEM)
        monkeypatch.setenv("APPLE_SIGN_IN_URL", server.url)
        monkeypatch.setenv("GOOGLE_CLIENT_IDS", "web-client, ios-client")
        monkeypatch.setenv("GOOGLE_KEYS_URL", f"{server.url}/certs")
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}).start()
        yield server
        server.shutdown()
