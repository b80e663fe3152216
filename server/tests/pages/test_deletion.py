import pytest

from tests.accounts.factories import create_account, create_bearer_headers

EMAIL = "user@example.com"


@pytest.fixture
def headers(session, settings):
    return create_bearer_headers(session, settings, create_account(session, EMAIL))


@pytest.fixture
def code(client, mailbox):
    client.post("/delete-account", data={"email": EMAIL})
    return mailbox.get_latest_code()


def confirm_deletion(client, code):
    return client.post("/delete-account/confirm", data={"email": EMAIL, "code": code})


def test_form_says_that_a_subscription_continues(client):
    assert "doesn’t cancel a subscription" in client.get("/delete-account").text


def test_mailed_code_deletes_the_account(client, headers, code):
    response = confirm_deletion(client, code)

    assert "Your account is deleted" in response.text
    assert client.get("/account", headers=headers).status_code == 401


def test_sign_in_code_does_not_delete_the_account(client, headers, mailbox):
    client.post("/auth/email/request", json={"email": EMAIL})

    response = confirm_deletion(client, mailbox.get_latest_code())

    assert "That code is wrong or has expired." in response.text
    assert client.get("/account", headers=headers).status_code == 200


def test_address_without_an_account_is_reported_only_after_the_code(client, code):
    assert "There is nothing to delete" in confirm_deletion(client, code).text


def test_invalid_address_is_shown_escaped_beside_its_error(client):
    response = client.post("/delete-account", data={"email": '"><script>'})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text
    assert "Enter a valid email address" in response.text


def test_code_requests_are_rate_limited(client):
    responses = [client.post("/delete-account", data={"email": EMAIL}) for _ in range(6)]

    assert (responses[-1].status_code, "Too many codes" in responses[-1].text) == (429, True)


def test_deletion_works_in_arabic(client, headers, mailbox):
    client.post("/delete-account?lang=ar", data={"email": EMAIL})

    response = client.post("/delete-account/confirm?lang=ar", data={"email": EMAIL, "code": mailbox.get_latest_code()})

    assert "تم حذف حسابك" in response.text
