import pytest

from tests.accounts.identity_provider import run_identity_provider
from tests.accounts.mailbox import mailbox  # noqa: F401


@pytest.fixture(autouse=True)
def provider(monkeypatch):
    with run_identity_provider() as server:
        for name, value in server.create_environment().items():
            monkeypatch.setenv(name, value)
        yield server
