from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from burjlens.accounts.models import Provider
from burjlens.schemas import ApiModel

CODE_LENGTH = 6


def normalize_email(address: str) -> str:
    """Returns the ASCII form in lower case. Raises ValueError if `address` is not a plain mail address."""
    # Mail software decodes an RFC 2047 encoded word, which could hide a line break or another address.
    if "=?" in address:
        raise ValueError("An email address cannot contain an encoded word")
    validated = validate_email(address.strip(), check_deliverability=False, allow_smtputf8=False)
    return str(validated.ascii_email).lower()


def convert_to_ascii_digits(code: str) -> str:
    return "".join(str(int(digit)) for digit in code)


EmailAddress = Annotated[
    str, Field(max_length=320, json_schema_extra={"format": "email"}), AfterValidator(normalize_email)
]
OneTimeCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=rf"^[0-9٠-٩۰-۹]{{{CODE_LENGTH}}}$"),
    AfterValidator(convert_to_ascii_digits),
]
Credential = Annotated[str, StringConstraints(max_length=8192, pattern=r"^[!-~]+$")]


class Language(StrEnum):
    ENGLISH = "en"
    ARABIC = "ar"


class EmailCodeRequest(ApiModel):
    email: EmailAddress
    language: Language = Language.ENGLISH


class EmailCodeVerification(ApiModel):
    email: EmailAddress
    code: OneTimeCode


class AppleCredentials(ApiModel):
    identity_token: Credential
    authorization_code: Credential
    nonce: Credential | None = Field(default=None, description="The raw nonce. Without it the response is 401.")


class GoogleCredentials(ApiModel):
    identity_token: Credential


class AccountResponse(ApiModel):
    id: UUID
    email: str | None
    provider: Provider
    created_at: datetime


class SignInResponse(ApiModel):
    token: str
    account: AccountResponse
