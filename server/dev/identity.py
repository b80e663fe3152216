"""Test logins: in development, an Apple or Google identity token is the email address to sign in with."""

import email_validator
from fastapi import FastAPI

from burjlens.accounts.apple import get_apple_verifier
from burjlens.accounts.config import RateLimitSettings
from burjlens.accounts.email_codes import get_rate_limits
from burjlens.accounts.google import get_google_verifier
from burjlens.accounts.identity_tokens import InvalidIdentityError, VerifiedIdentity
from burjlens.accounts.models import Provider
from burjlens.accounts.schemas import AppleCredentials, GoogleCredentials, normalize_email

# Browser tests sign in far more often from one address than a person does.
RATE_LIMITS = RateLimitSettings(
    code_requests_per_address=10_000, code_requests_per_client=100_000, code_checks_per_client=100_000
)


def create_test_identity(provider: Provider, identity_token: str) -> VerifiedIdentity:
    try:
        email = normalize_email(identity_token)
    except ValueError:
        raise InvalidIdentityError("a development token must be an email address") from None
    return VerifiedIdentity(provider, subject=email, verified_email=email)


class FakeAppleVerifier:
    def verify_credentials(self, credentials: AppleCredentials) -> VerifiedIdentity:
        return create_test_identity(Provider.APPLE, credentials.identity_token)


class FakeGoogleVerifier:
    def verify_credentials(self, credentials: GoogleCredentials) -> VerifiedIdentity:
        return create_test_identity(Provider.GOOGLE, credentials.identity_token)


def install_identity_stand_ins(app: FastAPI) -> None:
    app.dependency_overrides[get_apple_verifier] = FakeAppleVerifier
    app.dependency_overrides[get_google_verifier] = FakeGoogleVerifier
    app.dependency_overrides[get_rate_limits] = lambda: RATE_LIMITS
    # Accepts addresses in the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
