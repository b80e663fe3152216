"""Verification of OpenID Connect identity tokens, shared by Apple and Google."""

import logging
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

import jwt

from burjlens.accounts.models import Provider
from burjlens.accounts.schemas import normalize_email
from burjlens.errors import ApiError

logger = logging.getLogger(__name__)

CLOCK_SKEW = timedelta(seconds=60)
PROVIDER_TIMEOUT_SECONDS = 5
KEY_CACHE_SECONDS = 3600
# The least time between key downloads that an unknown key id can cause.
KEY_REFRESH_COOLDOWN_SECONDS = 30


@dataclass(frozen=True)
class Nonce:
    sha256: str
    token_expires_at: datetime


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: Provider
    subject: str
    verified_email: str | None
    apple_refresh_token: str | None = None
    nonce: Nonce | None = None


class InvalidIdentityError(ApiError):
    def __init__(self, cause: str) -> None:
        super().__init__(401, "invalid_identity_token", f"The identity token was rejected: {cause}")


class ProviderUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "provider_unavailable", "The identity provider is unavailable", {"Retry-After": "5"})


class IdentityTokenDecoder:
    def __init__(self, keys_url: str, issuers: list[str], audiences: list[str]) -> None:
        self._issuers = issuers
        self._audiences = audiences
        self._key_client = jwt.PyJWKClient(
            keys_url,
            lifespan=KEY_CACHE_SECONDS,
            timeout=PROVIDER_TIMEOUT_SECONDS,
            cooldown_duration=KEY_REFRESH_COOLDOWN_SECONDS,
        )

    def decode_token(self, token: str) -> dict[str, Any]:
        try:
            return jwt.decode(
                token,
                self._key_client.get_signing_key_from_jwt(token),
                algorithms=["RS256"],
                issuer=self._issuers,
                audience=self._audiences,
                leeway=CLOCK_SKEW,
                options={"require": ["sub", "iat", "exp"]},
            )
        except jwt.InvalidTokenError as error:
            raise InvalidIdentityError(type(error).__name__) from None
        # PyJWKClient lets a reset connection (OSError) and a body that is not JSON (ValueError) through.
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
            logger.error("Key download from %s failed: %s", self._key_client.uri, error)
            raise ProviderUnavailableError from None
        except jwt.PyJWKClientError:
            raise InvalidIdentityError("unknown signing key") from None


def get_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple sends email_verified as a boolean or as a string.
    if claims.get("email_verified") in (True, "true"):
        with suppress(ValueError):
            return normalize_email(claims.get("email", ""))
    return None
