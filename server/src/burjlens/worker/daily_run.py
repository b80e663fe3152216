"""Runs a job once per day across any number of workers."""

import logging
from collections.abc import Callable
from datetime import date, datetime, timedelta, timezone

from sqlalchemy import Engine, func, select
from sqlmodel import Session

from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.publishing import BuildRejectedError
from burjlens.worker.models import DailyRun, RunStatus

logger = logging.getLogger(__name__)

UAE_TIMEZONE = timezone(timedelta(hours=4))
START_TIME_AFTER_MIDNIGHT = timedelta(hours=3)
RETRY_DELAY = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 6
ADVISORY_LOCK_KEY = int.from_bytes(b"dailyrun")


def run_if_due(engine: Engine, now: datetime, job: Callable[[str], str]) -> None:
    """Calls `job(run_name)` if today's run is outstanding, and records its result in `daily_runs`."""
    with engine.connect() as connection:
        # A detached connection is closed instead of pooled, which releases the lock. So does the process's death.
        connection.detach()
        with Session(connection, expire_on_commit=False) as session:
            if not session.scalar(select(func.pg_try_advisory_lock(ADVISORY_LOCK_KEY))):
                return
            day = _get_run_day(now)
            previous = session.get(DailyRun, day)
            if previous and not _needs_retry(previous, now):
                return
            attempt_count = previous.attempt_count + 1 if previous else 1
            run = session.merge(
                DailyRun(day=day, attempt_count=attempt_count, started_at=now, status=RunStatus.RUNNING, detail=None)
            )
            session.commit()
            run.status, run.detail = _run_job(job, f"{day}-{attempt_count}")
            session.commit()


def _get_run_day(now: datetime) -> date:
    return (now.astimezone(UAE_TIMEZONE) - START_TIME_AFTER_MIDNIGHT).date()


def _needs_retry(run: DailyRun, now: datetime) -> bool:
    if run.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    # The caller holds the lock, so a RUNNING attempt belongs to a worker that was killed.
    return run.status == RunStatus.RUNNING or (run.status == RunStatus.FAILED and now >= run.started_at + RETRY_DELAY)


def _run_job(job: Callable[[str], str], run_name: str) -> tuple[RunStatus, str]:
    logger.info("Daily run %s started", run_name)
    try:
        detail = job(run_name)
    except Exception as error:
        status = RunStatus.REJECTED if isinstance(error, BuildRejectedError) else RunStatus.FAILED
        logger.error("Daily run %s %s: %s", run_name, status, error, exc_info=not isinstance(error, PipelineError))
        return status, str(error)
    logger.info("Daily run %s %s: %s", run_name, RunStatus.PUBLISHED, detail)
    return RunStatus.PUBLISHED, detail
