import secrets
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import Field, SecretStr

from burjlens.config import MIN_SECRET_LENGTH, EnvironmentSettings
from burjlens.errors import ApiError

operator_bearer = HTTPBearer(scheme_name="OperatorToken", auto_error=False)


class OperatorSettings(EnvironmentSettings):
    operator_token: SecretStr | None = Field(default=None, min_length=MIN_SECRET_LENGTH)


async def require_operator(
    request: Request, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(operator_bearer)]
) -> None:
    settings: OperatorSettings = request.app.state.operator_settings
    if settings.operator_token is None:
        raise ApiError(404, "not_configured", "Uploads are disabled, because OPERATOR_TOKEN is not set")
    expected_token = settings.operator_token.get_secret_value()
    if credentials is None or not secrets.compare_digest(credentials.credentials.encode(), expected_token.encode()):
        raise ApiError(
            401, "invalid_operator_token", "The bearer token is not OPERATOR_TOKEN", {"WWW-Authenticate": "Bearer"}
        )
