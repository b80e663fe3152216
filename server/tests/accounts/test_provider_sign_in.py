import time
from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from fastapi.testclient import TestClient

from burjlens.accounts import identity_tokens
from dev.identity import install_identity_stand_ins
from tests.accounts.factories import create_account, get_error
from tests.accounts.identity_provider import APPLE_CLIENT_KEY, create_apple_body, create_google_body

REJECTED = (401, "invalid_identity_token")
UNAVAILABLE = (503, "provider_unavailable")


def post_google(client, **claims):
    return client.post("/auth/google", json=create_google_body(**claims))


def post_apple(client, **claims):
    return client.post("/auth/apple", json=create_apple_body(**claims))


def get_account_id(response):
    return response.json()["account"]["id"]


@pytest.fixture(params=[post_apple, post_google])
def sign_in(request, client):
    return lambda **claims: request.param(client, **claims)


def test_valid_token_starts_a_session(client, sign_in):
    token = sign_in().json()["token"]

    assert client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()["email"] == "user@example.com"


@pytest.mark.parametrize("claims", [{"iss": "https://example.com"}, {"aud": "unknown"}, {"exp": 1}, {"sub": None}])
def test_wrong_claim_is_rejected(sign_in, claims):
    assert get_error(sign_in(**claims)) == REJECTED


@pytest.mark.parametrize(("seconds_ahead", "expected_status"), [(5, 200), (600, 401)])
def test_only_a_small_clock_skew_is_accepted(sign_in, seconds_ahead, expected_status):
    assert sign_in(iat=int(time.time()) + seconds_ahead).status_code == expected_status


@pytest.mark.parametrize(("email_verified", "expected_joined"), [("false", False), ("true", True), (True, True)])
def test_identity_joins_an_account_only_through_a_verified_email(sign_in, session, email_verified, expected_joined):
    account = create_account(session, "user@example.com")

    response = sign_in(email="User@example.com", email_verified=email_verified)

    assert (get_account_id(response) == str(account.id)) is expected_joined


def test_unverified_email_is_not_stored(sign_in):
    assert sign_in(email_verified=False).json()["account"]["email"] is None


def test_concurrent_first_sign_ins_create_one_account(sign_in):
    with ThreadPoolExecutor(4) as pool:
        account_ids = set(pool.map(lambda _: get_account_id(sign_in(email=None)), range(4)))

    assert len(account_ids) == 1


def test_same_subject_at_two_providers_is_two_accounts(client):
    assert get_account_id(post_apple(client, email=None)) != get_account_id(post_google(client, email=None))


def test_hide_my_email_keeps_one_account(client):
    first = post_apple(client, email="abc@privaterelay.appleid.com")

    assert get_account_id(post_apple(client, email=None, email_verified=None)) == get_account_id(first)


def test_apple_nonce_is_accepted_once(client):
    body = create_apple_body()

    assert [client.post("/auth/apple", json=body).status_code for _ in range(2)] == [200, 401]


@pytest.mark.parametrize("nonce", ["different", None])
def test_apple_request_with_a_wrong_or_absent_nonce_is_rejected(client, nonce):
    assert get_error(client.post("/auth/apple", json=create_apple_body() | {"nonce": nonce})) == REJECTED


def test_apple_token_without_a_nonce_is_rejected(client):
    assert get_error(post_apple(client, nonce=None)) == REJECTED


def test_apple_code_is_exchanged_with_a_signed_client_secret(client, provider):
    post_apple(client)

    [form] = provider.forms["/auth/token"]
    public_key = jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256")
    secret = jwt.decode(form["client_secret"], public_key, ["ES256"], audience="https://appleid.apple.com")
    assert (form["code"], form["grant_type"]) == ("code-1", "authorization_code")
    assert (secret["iss"], secret["sub"]) == ("TEAM123456", "com.burjlens.app")


@pytest.mark.parametrize(
    ("failure", "expected_error"),
    [((400, {"error": "invalid_grant"}), REJECTED), ((400, {"error": "invalid_client"}), UNAVAILABLE)],
)
def test_failed_apple_code_exchange_names_the_side_at_fault(client, provider, failure, expected_error):
    provider.failures["/auth/token"] = failure

    assert get_error(post_apple(client)) == expected_error


def test_apple_request_can_be_retried_after_an_outage(client, provider):
    body = create_apple_body()
    provider.failures["/auth/token"] = (503, {})
    client.post("/auth/apple", json=body)
    provider.failures.clear()

    assert client.post("/auth/apple", json=body).status_code == 200


@pytest.mark.parametrize("audience", ["web-client", "ios-client"])
def test_each_configured_google_client_id_is_accepted(client, audience):
    assert post_google(client, aud=audience).status_code == 200


@pytest.mark.parametrize("issuer", ["accounts.google.com", "https://accounts.google.com"])
def test_both_google_issuer_spellings_are_accepted(client, issuer):
    assert post_google(client, iss=issuer).status_code == 200


def test_signature_of_another_key_is_rejected(client):
    assert get_error(post_google(client, signing_key_id="key-2")) == REJECTED


def test_unpublished_key_is_rejected(client):
    assert get_error(post_google(client, key_id="key-2")) == REJECTED


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("a" * 32, "HS256"))])
def test_other_algorithm_is_rejected(client, algorithm, key):
    claims = jwt.decode(create_google_body()["identityToken"], options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm, {"kid": "key-1"})

    assert get_error(client.post("/auth/google", json={"identityToken": token})) == REJECTED


@pytest.mark.parametrize(("token", "expected_status"), [("text", 401), ("a.b.c", 401), ("a\x00b", 422), ("", 422)])
def test_malformed_token_is_rejected(client, token, expected_status):
    assert client.post("/auth/google", json={"identityToken": token}).status_code == expected_status


def test_rotated_key_is_downloaded(app, provider, monkeypatch):
    monkeypatch.setattr(identity_tokens, "KEY_REFRESH_COOLDOWN_SECONDS", 0)
    with TestClient(app) as client:
        post_google(client)
        provider.key_ids = ["key-2"]

        assert post_google(client, key_id="key-2").status_code == 200


@pytest.mark.parametrize("failure", [(503, {}), (200, {"keys": []})])
def test_key_server_outage_is_retryable(client, provider, failure):
    provider.failures["/certs"] = failure

    assert get_error(post_google(client)) == UNAVAILABLE


def test_cached_key_is_used_during_an_outage(client, provider):
    post_google(client)
    provider.failures["/certs"] = (503, {})

    assert post_google(client).status_code == 200


@pytest.mark.parametrize("post_credentials", [post_apple, post_google])
def test_provider_without_settings_is_disabled(app, monkeypatch, post_credentials):
    for name in ("GOOGLE_CLIENT_IDS", "APPLE_SIGN_IN_KEY_ID", "APPLE_SIGN_IN_PRIVATE_KEY"):
        monkeypatch.delenv(name)

    with TestClient(app) as client:
        assert get_error(post_credentials(client)) == (404, "provider_not_configured")


def test_incomplete_apple_settings_prevent_startup(app, monkeypatch):
    monkeypatch.delenv("APPLE_TEAM_ID")

    with pytest.raises(ValueError, match="APPLE_TEAM_ID"), TestClient(app):
        pass


def test_development_login_works_only_with_the_stand_ins(app, client):
    body = {"identityToken": "tester@example.com"}
    production_status = client.post("/auth/google", json=body).status_code

    install_identity_stand_ins(app)

    assert (production_status, client.post("/auth/google", json=body).status_code) == (401, 200)
