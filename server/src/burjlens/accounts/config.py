from typing import Annotated, Self

from pydantic import BeforeValidator, Field, PositiveInt, SecretStr, model_validator
from pydantic_settings import NoDecode

from burjlens.config import EnvironmentSettings

APP_BUNDLE_ID = "com.burjlens.app"


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_list)]


class RateLimitSettings(EnvironmentSettings):
    """Requests allowed per hour."""

    code_requests_per_address: PositiveInt = 5
    code_requests_per_client: PositiveInt = 60
    code_checks_per_client: PositiveInt = 300


class AppleSettings(EnvironmentSettings):
    apple_team_id: str | None = None
    apple_sign_in_key_id: str | None = None
    apple_sign_in_private_key: SecretStr | None = None
    apple_sign_in_url: str = "https://appleid.apple.com"

    @model_validator(mode="after")
    def check_complete(self) -> Self:
        has_key = self.apple_sign_in_key_id or self.apple_sign_in_private_key
        if has_key and not (self.apple_team_id and self.apple_sign_in_key_id and self.apple_sign_in_private_key):
            raise ValueError("Apple sign-in needs APPLE_TEAM_ID, APPLE_SIGN_IN_KEY_ID and APPLE_SIGN_IN_PRIVATE_KEY")
        return self


class GoogleSettings(EnvironmentSettings):
    google_client_ids: CommaSeparatedList = Field(default_factory=list)
    google_keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"
