import hashlib
import logging
from datetime import UTC, datetime, timedelta
from typing import Annotated, Protocol

import httpx
import jwt
from fastapi import Depends, Request
from pydantic import SecretStr

from burjlens.accounts.config import APP_BUNDLE_ID, AppleSettings
from burjlens.accounts.identity_tokens import (
    CLOCK_SKEW,
    PROVIDER_TIMEOUT_SECONDS,
    IdentityTokenDecoder,
    InvalidIdentityError,
    Nonce,
    ProviderUnavailableError,
    VerifiedIdentity,
    get_verified_email,
)
from burjlens.accounts.models import Provider, get_current_time
from burjlens.accounts.schemas import AppleCredentials
from burjlens.errors import ApiError

logger = logging.getLogger(__name__)

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleVerifier(Protocol):
    def verify_credentials(self, credentials: AppleCredentials) -> VerifiedIdentity: ...


class AppleClient:
    def __init__(self, settings: AppleSettings, private_key: SecretStr) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(private_key.get_secret_value(), "ES256")
        self._decoder = IdentityTokenDecoder(f"{settings.apple_sign_in_url}/auth/keys", [ISSUER], [APP_BUNDLE_ID])
        # Loading the certificate store takes longer than the rest of a sign-in.
        self._ssl_context = httpx.create_ssl_context()

    def verify_credentials(self, credentials: AppleCredentials) -> VerifiedIdentity:
        claims = self._decoder.decode_token(credentials.identity_token)
        if credentials.nonce is None or claims.get("nonce") != hashlib.sha256(credentials.nonce.encode()).hexdigest():
            raise InvalidIdentityError("nonce absent or different")
        refresh_token = self._exchange_authorization_code(credentials.authorization_code)
        nonce = Nonce(claims["nonce"], datetime.fromtimestamp(claims["exp"], UTC) + CLOCK_SKEW)
        return VerifiedIdentity(Provider.APPLE, claims["sub"], get_verified_email(claims), refresh_token, nonce)

    def revoke_refresh_token(self, refresh_token: str) -> None:
        self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def _exchange_authorization_code(self, code: str) -> str:
        response = self._post_form("/auth/token", code=code, grant_type="authorization_code")
        return str(response.json()["refresh_token"])

    def _post_form(self, path: str, **fields: str) -> httpx.Response:
        url = self._settings.apple_sign_in_url + path
        form = {"client_id": APP_BUNDLE_ID, "client_secret": self._create_client_secret(), **fields}
        try:
            response = httpx.post(url, data=form, timeout=PROVIDER_TIMEOUT_SECONDS, verify=self._ssl_context)
            if response.status_code == httpx.codes.BAD_REQUEST and "invalid_grant" in response.text:
                raise InvalidIdentityError("Apple reported invalid_grant")
            return response.raise_for_status()
        except httpx.HTTPError as error:
            logger.error("Apple's %s failed: %s", path, error)
            raise ProviderUnavailableError from None

    def _create_client_secret(self) -> str:
        now = get_current_time()
        return jwt.encode(
            {
                "iss": self._settings.apple_team_id,
                "sub": APP_BUNDLE_ID,
                "aud": ISSUER,
                "iat": now,
                "exp": now + CLIENT_SECRET_LIFETIME,
            },
            self._private_key,
            "ES256",
            {"kid": self._settings.apple_sign_in_key_id},
        )


def create_apple_client(settings: AppleSettings) -> AppleClient | None:
    private_key = settings.apple_sign_in_private_key
    return AppleClient(settings, private_key) if private_key else None


async def get_apple_client(request: Request) -> AppleClient | None:
    client: AppleClient | None = request.app.state.apple_sign_in_client
    return client


OptionalAppleClient = Annotated[AppleClient | None, Depends(get_apple_client)]


async def get_apple_verifier(client: OptionalAppleClient) -> AppleVerifier:
    if client is None:
        raise ApiError(404, "provider_not_configured", "Apple sign-in is disabled: APPLE_SIGN_IN_KEY_ID is not set")
    return client


def verify_apple_credentials(
    credentials: AppleCredentials, verifier: Annotated[AppleVerifier, Depends(get_apple_verifier)]
) -> VerifiedIdentity:
    return verifier.verify_credentials(credentials)


AppleIdentity = Annotated[VerifiedIdentity, Depends(verify_apple_credentials)]
