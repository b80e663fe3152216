"""A real SMTP server on a free local port."""

import email
import email.policy
import re
import socket
import threading
from contextlib import contextmanager

import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl


class Mailbox:
    def __init__(self):
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]
        self.messages = []
        self.recipients = []
        self.reply = "250 OK"
        self._unread_messages = threading.Semaphore(0)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        self._unread_messages.release()
        return self.reply

    def wait_for_code(self):
        """Mail is sent after the response, and only TestClient waits for it."""
        assert self._unread_messages.acquire(timeout=30)
        return self.get_latest_code()

    def get_latest_code(self):
        return re.search(r"\b[0-9]{6}\b", self.messages[-1].get_content())[0]


@contextmanager
def run_mailbox(**smtp_options):
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, **smtp_options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


@pytest.fixture(autouse=True)
def mailbox(settings):
    with run_mailbox() as mailbox:
        settings.smtp_url = AnyUrl(f"smtp://127.0.0.1:{mailbox.port}")
        yield mailbox
