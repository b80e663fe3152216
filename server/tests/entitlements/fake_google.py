"""An in-process stand-in for Google's token endpoint, signing certificates and Play Developer API."""

import json
import re
import time
from io import BytesIO
from urllib.parse import parse_qs, unquote

import jwt
import requests
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat, PublicFormat
from requests.adapters import BaseAdapter

from tests.entitlements.app_store_signer import get_time

TOKEN_URL = "https://oauth2.googleapis.com/token"
CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
PURCHASES_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/com.burjlens.app/purchases"
PUSH_AUDIENCE = "https://api.burjlens.example/notifications/google"
PUSH_SERVICE_ACCOUNT = "push@burjlens.example"
ACCESS_TOKEN = "access-token"

KEY = rsa.generate_private_key(65537, 2048)
SERVICE_ACCOUNT = {
    "type": "service_account",
    "client_email": "api@burjlens.example",
    "private_key": KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode(),
    "token_uri": TOKEN_URL,
}


def create_push_token(key=KEY, **claims):
    now = int(time.time())
    default_claims = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_SERVICE_ACCOUNT,
        "email_verified": True,
        "iat": now,
        "exp": now + 3600,
    }
    return jwt.encode(default_claims | claims, jwt.Key.load(key, "RS256"), "RS256", {"kid": "key-1"})


class FakeGoogle(BaseAdapter):
    def __init__(self):
        self.subscriptions = {}
        self.acknowledged_tokens = []
        self.acknowledgement_timeout_count = 0
        self.api_error_status = None

    def set_subscription(
        self,
        token="token-1",
        state="ACTIVE",
        product_id="burjlens.pro.monthly",
        expiry_day=29,
        order_id="GPA.1",
        acknowledgement="ACKNOWLEDGED",
        **fields,
    ):
        expiry_time = get_time(expiry_day).isoformat()
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [{"productId": product_id, "expiryTime": expiry_time, "latestSuccessfulOrderId": order_id}],
        } | fields

    def send(self, request, **_options):
        response = requests.Response()
        response.status_code, body = self.handle_request(request)
        response.raw = BytesIO(json.dumps(body).encode())
        return response

    def close(self):
        pass

    def handle_request(self, request):
        if request.url == CERTIFICATES_URL:
            return 200, {"key-1": KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.PKCS1).decode()}
        if request.url == TOKEN_URL:
            [assertion] = parse_qs(request.body.decode())["assertion"]
            claims = jwt.decode(assertion, jwt.Key.load(KEY.public_key(), "RS256"), ["RS256"], audience=TOKEN_URL)
            assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
            return 200, {"access_token": ACCESS_TOKEN, "expires_in": 3600}
        assert request.headers["Authorization"] == f"Bearer {ACCESS_TOKEN}"
        if self.api_error_status:
            return self.api_error_status, {}
        return self.handle_api_call(f"{request.method} {request.url.removeprefix(PURCHASES_URL)}")

    def handle_api_call(self, call):
        if match := re.fullmatch(r"GET /subscriptionsv2/tokens/([^/?#]+)", call):
            subscription = self.subscriptions.get(unquote(match[1]))
            return (200, subscription) if subscription else (400, {})
        match = re.fullmatch(r"POST /subscriptions/[\w.]+/tokens/([^/?#]+):acknowledge", call)
        assert match, f"Unexpected call: {call}"
        if self.acknowledgement_timeout_count > 0:
            self.acknowledgement_timeout_count -= 1
            raise requests.Timeout
        self.subscriptions[match[1]]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.acknowledged_tokens.append(match[1])
        return 200, {}
