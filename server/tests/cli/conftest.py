import pytest


@pytest.fixture
def environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": settings.mail_from,
    }
