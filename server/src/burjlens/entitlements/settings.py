from typing import Literal, Self

from pydantic import FilePath, model_validator
from pydantic_settings import SettingsConfigDict

from burjlens.config import EnvironmentSettings

APPLICATION_ID = "com.burjlens.app"


class AppStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    root_certificate_path: FilePath | None = None
    bundle_id: str = APPLICATION_ID
    # Apple's library skips signature verification in its other environments (Xcode, LocalTesting).
    environment: Literal["Production", "Sandbox"] = "Production"
    app_id: int | None = None
    check_revocation: bool = True

    @model_validator(mode="after")
    def require_app_id(self) -> Self:
        if self.root_certificate_path and self.environment == "Production" and self.app_id is None:
            raise ValueError("APP_STORE_APP_ID is required when APP_STORE_ENVIRONMENT is Production")
        return self


class PlayStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="PLAY_STORE_")

    service_account_path: FilePath | None = None
    package_name: str = APPLICATION_ID
    push_audience: str | None = None
    push_service_account: str | None = None

    @model_validator(mode="after")
    def require_push_settings(self) -> Self:
        # Without notifications, a renewal or a refund would not reach the account.
        if self.service_account_path and not (self.push_audience and self.push_service_account):
            raise ValueError(
                "PLAY_STORE_PUSH_AUDIENCE and PLAY_STORE_PUSH_SERVICE_ACCOUNT are required "
                "when PLAY_STORE_SERVICE_ACCOUNT_PATH is set"
            )
        return self
