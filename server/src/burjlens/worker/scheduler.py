from datetime import UTC, datetime
from functools import partial
from pathlib import Path

from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import Engine

from burjlens.accounts import jobs as account_jobs
from burjlens.entitlements import jobs as entitlement_jobs
from burjlens.sources.config import SourceSettings
from burjlens.worker.daily_run import run_if_due
from burjlens.worker.refresh import refresh_snapshot


def create_scheduler(engine: Engine, data_directory: Path, source_settings: SourceSettings) -> BlockingScheduler:
    """Each job runs at startup and then every minute, in its own thread, so a build does not delay queued work."""

    def refresh_snapshot_if_due() -> None:
        run_if_due(engine, datetime.now(UTC), partial(refresh_snapshot, engine, data_directory, source_settings))

    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    add_job = partial(scheduler.add_job, trigger="interval", minutes=1, next_run_time=datetime.now(UTC))
    # The second instance returns at the advisory lock. Without it APScheduler logs a warning each minute of a build.
    add_job(refresh_snapshot_if_due, id="daily_snapshot", max_instances=2)
    add_job(account_jobs.run_queued_jobs, id="account_jobs", args=[engine])
    add_job(entitlement_jobs.run_queued_jobs, id="entitlement_jobs", args=[engine])
    return scheduler
