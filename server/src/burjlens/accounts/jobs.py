from sqlalchemy import Engine
from sqlmodel import Session, col, delete

from burjlens.accounts.models import AccountSession, EmailCode, RateLimitCounter, get_current_time


def delete_expired_rows(engine: Engine) -> None:
    with Session(engine) as session:
        for table in (AccountSession, EmailCode, RateLimitCounter):
            session.exec(delete(table).where(col(table.expires_at) <= get_current_time()))
        session.commit()


def run_queued_jobs(engine: Engine) -> None:
    """The worker calls this every minute."""
    delete_expired_rows(engine)
