from typing import Annotated, Protocol

from fastapi import Depends, Request

from burjlens.accounts.config import GoogleSettings
from burjlens.accounts.identity_tokens import IdentityTokenDecoder, VerifiedIdentity, get_verified_email
from burjlens.accounts.models import Provider
from burjlens.accounts.schemas import GoogleCredentials
from burjlens.errors import ApiError

ISSUERS = ["https://accounts.google.com", "accounts.google.com"]


class GoogleVerifier(Protocol):
    def verify_credentials(self, credentials: GoogleCredentials) -> VerifiedIdentity: ...


class GoogleClient:
    def __init__(self, settings: GoogleSettings) -> None:
        self._decoder = IdentityTokenDecoder(settings.google_keys_url, ISSUERS, settings.google_client_ids)

    def verify_credentials(self, credentials: GoogleCredentials) -> VerifiedIdentity:
        claims = self._decoder.decode_token(credentials.identity_token)
        return VerifiedIdentity(Provider.GOOGLE, claims["sub"], get_verified_email(claims))


def create_google_client(settings: GoogleSettings) -> GoogleClient | None:
    return GoogleClient(settings) if settings.google_client_ids else None


async def get_google_verifier(request: Request) -> GoogleVerifier:
    client: GoogleClient | None = request.app.state.google_sign_in_client
    if client is None:
        raise ApiError(404, "provider_not_configured", "Google sign-in is disabled: GOOGLE_CLIENT_IDS is not set")
    return client


def verify_google_credentials(
    credentials: GoogleCredentials, verifier: Annotated[GoogleVerifier, Depends(get_google_verifier)]
) -> VerifiedIdentity:
    return verifier.verify_credentials(credentials)


GoogleIdentity = Annotated[VerifiedIdentity, Depends(verify_google_credentials)]
