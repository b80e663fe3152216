"""Settings of the development server. Production has no such defaults."""

from pathlib import Path

from pydantic import AnyUrl, Field

from burjlens.config import EnvironmentSettings, Settings

# Without a host, libpq uses the local socket and the current user.
DEFAULT_DATABASE_URL = "postgresql:///burjlens_dev"


class DevSettings(EnvironmentSettings):
    database_url: str = Field(default=DEFAULT_DATABASE_URL, pattern=r"^postgres(ql)?://", repr=False)
    session_secret: str = "development-only-session-secret-not-for-production"
    smtp_url: AnyUrl = AnyUrl("smtp://127.0.0.1:1025")
    mail_from: str = "BurjLens <no-reply@burjlens.example>"
    # The pipeline's input, which is only read. Without it, the generated sample is used.
    data_directory: Path | None = None
    dev_directory: Path = Path(__file__).parents[2] / ".dev"

    @property
    def volume_directory(self) -> Path:
        """Takes the role that DATA_DIRECTORY has in production: published outlines and uploads."""
        return self.dev_directory / "volume"

    def create_api_settings(self) -> Settings:
        return Settings(
            database_url=self.database_url,
            data_directory=self.volume_directory,
            session_secret=self.session_secret,
            smtp_url=self.smtp_url,
            mail_from=self.mail_from,
        )
