"""A local server with Apple's and Google's key, token and revocation endpoints."""

import hashlib
import json
import threading
import time
import uuid
from contextlib import contextmanager
from functools import cache
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
APPLE_CLIENT_KEY_PEM = APPLE_CLIENT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@cache
def get_signing_key(key_id):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def create_identity_token(claims, key_id="key-1", signing_key_id=None):
    """A claim whose value is None is left out."""
    now = int(time.time())
    defaults = {"sub": "user-1", "email": "user@example.com", "email_verified": True, "iat": now, "exp": now + 600}
    payload = {name: value for name, value in (defaults | claims).items() if value is not None}
    return jwt.encode(
        payload, jwt.Key.load(get_signing_key(signing_key_id or key_id), "RS256"), "RS256", {"kid": key_id}
    )


def create_google_body(key_id="key-1", signing_key_id=None, **claims):
    defaults = {"iss": "https://accounts.google.com", "aud": "web-client"}
    return {"identityToken": create_identity_token(defaults | claims, key_id, signing_key_id)}


def create_apple_body(**claims):
    nonce = uuid.uuid4().hex
    defaults = {
        "iss": "https://appleid.apple.com",
        "aud": "com.burjlens.app",
        "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
    }
    return {"identityToken": create_identity_token(defaults | claims), "nonce": nonce, "authorizationCode": "code-1"}


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        keys = [
            RSAAlgorithm.to_jwk(get_signing_key(key_id).public_key(), as_dict=True) | {"kid": key_id, "alg": "RS256"}
            for key_id in self.server.key_ids
        ]
        self.send_json({"keys": keys})

    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        self.server.forms.setdefault(self.path, []).append(form)
        self.send_json({"refresh_token": "refresh-1"} if self.path == "/auth/token" else {})

    def send_json(self, body):
        status, body = self.server.failures.get(self.path, (200, body))
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *args):
        pass


class IdentityProviderServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.key_ids = ["key-1"]
        self.forms = {}
        # Maps a path to the status and body that replace its normal response.
        self.failures = {}

    def create_environment(self):
        return {
            "APPLE_TEAM_ID": "TEAM123456",
            "APPLE_SIGN_IN_KEY_ID": "KEY1234567",
            "APPLE_SIGN_IN_PRIVATE_KEY": APPLE_CLIENT_KEY_PEM,
            "APPLE_SIGN_IN_URL": self.url,
            "GOOGLE_CLIENT_IDS": "web-client, ios-client",
            "GOOGLE_KEYS_URL": f"{self.url}/certs",
        }


@contextmanager
def run_identity_provider():
    with IdentityProviderServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}).start()
        try:
            yield server
        finally:
            server.shutdown()
