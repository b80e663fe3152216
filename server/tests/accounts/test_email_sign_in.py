import logging
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from burjlens.accounts.models import EmailCode, RateLimitCounter, get_current_time
from burjlens.app import create_app
from tests.accounts.factories import create_account, get_error, set_column

EMAIL = "user@example.com"


def request_code(client, email=EMAIL, headers=None, **fields):
    return client.post("/auth/email/request", json={"email": email, **fields}, headers=headers)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(client, mailbox):
    request_code(client)
    return mailbox.get_latest_code()


def test_mailed_code_starts_a_session(client, code):
    token = verify_code(client, code).json()["token"]

    account = client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()

    assert (account["email"], account["provider"]) == (EMAIL, "EMAIL")


def test_case_and_surrounding_spaces_select_the_same_account(client, mailbox, session):
    account = create_account(session, EMAIL)
    request_code(client, " User@Example.COM ")

    response = verify_code(client, mailbox.get_latest_code(), "USER@example.com\t")

    assert response.json()["account"]["id"] == str(account.id)


def test_code_is_accepted_in_arabic_digits(client, code):
    assert verify_code(client, code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))).status_code == 200


def test_mail_is_in_the_requested_language(client, mailbox):
    request_code(client, language="ar")

    assert mailbox.messages[0]["Subject"] == "رمز تسجيل الدخول إلى BurjLens"


def test_code_is_single_use(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_code_is_single_use_under_concurrent_requests(client, code):
    with ThreadPoolExecutor(8) as pool:
        statuses = Counter(pool.map(lambda _: verify_code(client, code).status_code, range(8)))

    assert statuses == {200: 1, 400: 7}


def test_code_is_bound_to_its_address(client, code):
    assert get_error(verify_code(client, code, "other@example.com")) == (400, "invalid_code")


def test_code_is_valid_for_ten_minutes(code, session):
    lifetime = session.exec(select(EmailCode)).one().expires_at - get_current_time()

    assert timedelta(minutes=9) < lifetime <= timedelta(minutes=10)


def test_expired_code_is_rejected(client, code, session):
    set_column(session, EmailCode, expires_at=get_current_time())

    assert get_error(verify_code(client, code)) == (400, "invalid_code")


def test_fifth_attempt_can_succeed(client, code):
    for _ in range(4):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == 200


def test_sixth_attempt_is_rejected_even_with_the_right_code(client, code):
    for _ in range(5):
        verify_code(client, get_wrong_code(code))

    assert get_error(verify_code(client, code)) == (429, "too_many_attempts")


def test_concurrent_requests_share_the_five_attempts(client, code):
    with ThreadPoolExecutor(12) as pool:
        statuses = Counter(pool.map(lambda _: verify_code(client, get_wrong_code(code)).status_code, range(12)))

    assert statuses == {400: 5, 429: 7}


def test_new_code_resets_the_attempts(client, code, mailbox, session):
    set_column(session, EmailCode, attempt_count=5)

    request_code(client)

    assert verify_code(client, mailbox.get_latest_code()).status_code == 200


def test_database_holds_neither_code_nor_address(code, session):
    stored = session.exec(select(EmailCode)).one()

    assert code not in stored.code_hash
    assert EMAIL not in stored.email_hash


def test_response_does_not_reveal_who_has_an_account(client, session):
    create_account(session, EMAIL)

    known, unknown = request_code(client), request_code(client, "other@example.com")

    assert (known.status_code, known.content, known.headers) == (204, unknown.content, unknown.headers)


@pytest.mark.parametrize(
    "email",
    [
        "user@example.com\r\nBcc: other@example.com",
        "user@example.com, other@example.com",
        "Name <user@example.com>",
        "=?utf-8?q?a=0ABcc=3Aother?=@example.com",
        "user\x00@example.com",
        "user",
        "",
        "a" * 400 + "@example.com",
    ],
)
def test_malformed_address_is_rejected_without_mail(client, mailbox, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")
    assert mailbox.messages == []


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "12345\x00", "¹²³⁴⁵⁶", 123456])
def test_malformed_code_is_rejected(client, code):
    assert get_error(verify_code(client, code)) == (422, "invalid_request")


def test_address_limit_is_shared_between_processes(client, settings):
    for _ in range(5):
        request_code(client)

    with TestClient(create_app(settings), client=("203.0.113.9", 1)) as other_process:
        response = request_code(other_process)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_limit_resets_when_its_window_ends(client, session):
    for _ in range(6):
        request_code(client)
    set_column(session, RateLimitCounter, expires_at=get_current_time())

    assert request_code(client).status_code == 204


def test_client_limit_ignores_a_forwarded_address_from_the_client(app, monkeypatch):
    monkeypatch.setenv("CODE_REQUESTS_PER_CLIENT", "2")

    with TestClient(app) as client:
        statuses = [
            request_code(client, f"user{index}@example.com", {"X-Forwarded-For": f"203.0.113.{index}"}).status_code
            for index in range(3)
        ]

    assert statuses == [204, 204, 429]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("203.0.113.1", "203.0.113.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:203.0.113.1", "::ffff:203.0.113.2", 204),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_prefix(app, monkeypatch, first_host, second_host, expected_status):
    monkeypatch.setenv("CODE_REQUESTS_PER_CLIENT", "1")
    with TestClient(app, client=(first_host, 1)) as client:
        request_code(client)

    with TestClient(app, client=(second_host, 1)) as client:
        assert request_code(client).status_code == expected_status


def test_code_checks_are_limited_per_client(app, monkeypatch):
    monkeypatch.setenv("CODE_CHECKS_PER_CLIENT", "1")

    with TestClient(app) as client:
        verify_code(client, "000000")

        assert get_error(verify_code(client, "000000", "other@example.com")) == (429, "rate_limited")


def test_logs_hold_no_code_token_or_address(client, mailbox, caplog):
    caplog.set_level(logging.DEBUG, "burjlens")
    mailbox.reply = f"550 {EMAIL} is unknown"
    request_code(client)
    code = mailbox.get_latest_code()

    token = verify_code(client, code).json()["token"]

    assert "Mail delivery" in caplog.text
    assert [secret for secret in (EMAIL, code, token) if secret in caplog.text] == []
