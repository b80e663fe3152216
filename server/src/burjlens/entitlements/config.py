from typing import Literal, Self

from cryptography import x509
from google.oauth2 import service_account
from pydantic import FilePath, model_validator

from burjlens.accounts.config import APP_BUNDLE_ID
from burjlens.config import EnvironmentSettings

PLAY_API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"


class AppStoreSettings(EnvironmentSettings):
    app_store_root_certificate_path: FilePath | None = None
    app_store_bundle_id: str = APP_BUNDLE_ID
    # Apple's library skips signature verification in its other environments (Xcode, LocalTesting).
    app_store_environment: Literal["Production", "Sandbox"] = "Production"
    app_store_app_id: int | None = None
    app_store_check_revocation: bool = True

    @model_validator(mode="after")
    def check_usable(self) -> Self:
        if self.app_store_root_certificate_path is None:
            return self
        if self.app_store_environment == "Production" and self.app_store_app_id is None:
            raise ValueError("APP_STORE_APP_ID is required when APP_STORE_ENVIRONMENT is Production")
        # Apple's library parses the certificate only when it verifies, and would then reject every purchase.
        try:
            x509.load_der_x509_certificate(self.app_store_root_certificate_path.read_bytes())
        except ValueError:
            raise ValueError("APP_STORE_ROOT_CERTIFICATE_PATH is not a certificate in DER format") from None
        return self


class PlayStoreSettings(EnvironmentSettings):
    play_store_service_account_path: FilePath | None = None
    play_store_package_name: str = APP_BUNDLE_ID
    play_store_push_audience: str | None = None
    play_store_push_service_account: str | None = None

    @model_validator(mode="after")
    def check_usable(self) -> Self:
        if self.play_store_service_account_path is None:
            return self
        # Without notifications, a renewal or a refund would not reach the account.
        if not (self.play_store_push_audience and self.play_store_push_service_account):
            raise ValueError(
                "PLAY_STORE_PUSH_AUDIENCE and PLAY_STORE_PUSH_SERVICE_ACCOUNT are required "
                "when PLAY_STORE_SERVICE_ACCOUNT_PATH is set"
            )
        try:
            self.load_credentials()
        except ValueError:
            raise ValueError("PLAY_STORE_SERVICE_ACCOUNT_PATH is not a service account's JSON key") from None
        return self

    def load_credentials(self) -> service_account.Credentials:
        credentials: service_account.Credentials = service_account.Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            self.play_store_service_account_path, scopes=[PLAY_API_SCOPE]
        )
        return credentials
