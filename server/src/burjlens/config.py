"""Settings read from environment variables. Secrets and addresses have no defaults."""

from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from pydantic import AnyUrl, Field, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    # Validation errors are logged, and the input holds secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class ProxySettings(EnvironmentSettings):
    # Uvicorn's own default trusts loopback, which would let any local client choose its address.
    forwarded_allow_ips: str | None = None


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class StorageSettings(DatabaseSettings):
    data_directory: Path


class Settings(StorageSettings):
    """What every API process requires. Optional settings are declared by the package that reads them."""

    session_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps", "smtp+starttls"], host_required=True)]
    mail_from: str


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
