from burjlens.config import Settings

OPERATOR_TOKEN = "test-operator-token-of-at-least-32-characters"


def create_settings(database_url, data_directory):
    return Settings(
        database_url=database_url,
        data_directory=data_directory,
        session_secret="test-session-secret-of-at-least-32-characters",
        smtp_url="smtp://127.0.0.1:1025",
        mail_from="BurjLens <no-reply@burjlens.example>",
    )
