from sqlmodel import update

from burjlens.accounts.models import Account, Provider
from burjlens.accounts.sessions import create_session_token


def create_account(session, email=None):
    account = Account(email=email, provider=Provider.EMAIL)
    session.add(account)
    session.commit()
    return account


def create_bearer_headers(session, settings, account=None):
    """Starts a session for `account`, or for a new account."""
    token = create_session_token(session, (account or create_account(session)).id, settings.session_secret)
    session.commit()
    return {"Authorization": f"Bearer {token}"}


def get_error(response):
    return response.status_code, response.json()["code"]


def set_column(session, table, **values):
    """Updates every row of `table`."""
    session.exec(update(table).values(**values))
    session.commit()
