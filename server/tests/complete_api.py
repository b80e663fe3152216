"""The production app on a loopback port, with every optional endpoint enabled against the local stand-ins."""

import json
import os
import socket
import threading
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from unittest.mock import patch

import requests
import uvicorn
from pydantic import AnyUrl

from burjlens.app import create_app
from burjlens.entitlements.config import PlayStoreSettings
from burjlens.entitlements.dependencies import get_play_store
from burjlens.entitlements.play_store import PlayStoreClient
from tests.accounts.identity_provider import run_identity_provider
from tests.accounts.mailbox import Mailbox, run_mailbox
from tests.entitlements import fake_google
from tests.entitlements.app_store_signer import APP_ID, ROOT_CERTIFICATE
from tests.factories import OPERATOR_TOKEN

RATE_LIMIT_NAMES = ("CODE_REQUESTS_PER_ADDRESS", "CODE_REQUESTS_PER_CLIENT", "CODE_CHECKS_PER_CLIENT")


@dataclass
class CompleteApi:
    url: str
    mailbox: Mailbox
    google: fake_google.FakeGoogle


def create_environment(key_directory):
    (key_directory / "root.cer").write_bytes(ROOT_CERTIFICATE)
    (key_directory / "service-account.json").write_text(json.dumps(fake_google.SERVICE_ACCOUNT))
    return dict.fromkeys(RATE_LIMIT_NAMES, "1000000") | {
        "OPERATOR_TOKEN": OPERATOR_TOKEN,
        "ANDROID_CERTIFICATE_FINGERPRINTS": "00:11",
        "APP_STORE_ROOT_CERTIFICATE_PATH": str(key_directory / "root.cer"),
        "APP_STORE_APP_ID": str(APP_ID),
        "APP_STORE_CHECK_REVOCATION": "false",
        "PLAY_STORE_SERVICE_ACCOUNT_PATH": str(key_directory / "service-account.json"),
        "PLAY_STORE_PUSH_AUDIENCE": fake_google.PUSH_AUDIENCE,
        "PLAY_STORE_PUSH_SERVICE_ACCOUNT": fake_google.PUSH_SERVICE_ACCOUNT,
    }


@contextmanager
def serve_in_thread(app):
    """The socket listens at once, so a request that precedes the app's startup waits in its backlog."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, ws="none", timeout_graceful_shutdown=5))
        thread = threading.Thread(target=server.run, args=[[listener]])
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread.start()
        try:
            requests.get(f"{url}/health", timeout=60).raise_for_status()
            yield url
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def run_complete_api(settings):
    with ExitStack() as stack:
        mailbox = stack.enter_context(run_mailbox())
        provider = stack.enter_context(run_identity_provider())
        google = fake_google.FakeGoogle()
        google_session = stack.enter_context(requests.Session())
        google_session.mount("https://", google)

        app = create_app(settings.model_copy(update={"smtp_url": AnyUrl(f"smtp://127.0.0.1:{mailbox.port}")}))
        with patch.dict(os.environ, provider.create_environment() | create_environment(settings.data_directory)):
            play_store = PlayStoreClient(PlayStoreSettings(), google_session)
            app.dependency_overrides[get_play_store] = lambda: play_store
            url = stack.enter_context(serve_in_thread(app))
        yield CompleteApi(url, mailbox, google)
