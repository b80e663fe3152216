from typing import Annotated, Self, TypeVar

import jwt
from pydantic import BeforeValidator, Field, PositiveInt, SecretStr, field_validator, model_validator
from pydantic_settings import NoDecode

from burjlens.config import EnvironmentSettings

APP_BUNDLE_ID = "com.burjlens.app"


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


Item = TypeVar("Item")
CommaSeparatedList = Annotated[list[Item], NoDecode, BeforeValidator(split_list)]
# Quotes or brackets around an id would make every token's audience differ.
GoogleClientId = Annotated[str, Field(pattern=r"^[\w.-]+$")]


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

    @field_validator("apple_sign_in_private_key")
    @classmethod
    def check_private_key(cls, private_key: SecretStr | None) -> SecretStr | None:
        if private_key:
            try:
                # A public key loads too, and fails only when it signs.
                jwt.encode({}, jwt.Key.load(private_key.get_secret_value(), "ES256"), "ES256")
            except jwt.InvalidKeyError:
                raise ValueError("expected the text of the key's .p8 file") from None
        return private_key


class GoogleSettings(EnvironmentSettings):
    google_client_ids: CommaSeparatedList[GoogleClientId] = Field(default_factory=list)
    google_keys_url: str = "https://www.googleapis.com/oauth2/v3/certs"
