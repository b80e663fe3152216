import subprocess
import sys
from datetime import UTC, date, datetime, timedelta
from unittest.mock import Mock

from sqlalchemy import func, select

from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.publishing import BuildRejectedError
from burjlens.worker.daily_run import ADVISORY_LOCK_KEY, MAX_ATTEMPT_COUNT, RETRY_DELAY, run_if_due
from burjlens.worker.models import DailyRun, RunStatus

# 03:00 on 11 January in the UAE.
START_TIME = datetime(2027, 1, 10, 23, tzinfo=UTC)
RUN_DAY = date(2027, 1, 11)
KILLED_WORKER_SCRIPT = """
import os, signal, sys
from datetime import datetime
from burjlens.database import create_database_engine
from burjlens.worker.daily_run import run_if_due

engine = create_database_engine(sys.argv[1])
run_if_due(engine, datetime.fromisoformat(sys.argv[2]), lambda _: os.kill(os.getpid(), signal.SIGKILL))
"""


def run_at_times(engine, job, times):
    """PostgreSQL releases the lock shortly after its connection closes, so this waits for the release each time."""
    for now in times:
        with engine.begin() as connection:
            connection.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
        run_if_due(engine, now, job)
    return [call.args[0] for call in job.call_args_list]


def test_runs_once_per_day_from_three_in_the_morning_uae_time(engine):
    offsets = [timedelta(0), timedelta(minutes=1), timedelta(hours=23, minutes=59), timedelta(days=1)]

    run_names = run_at_times(engine, Mock(return_value="done"), [START_TIME + offset for offset in offsets])

    assert run_names == ["2027-01-11-1", "2027-01-12-1"]


def test_a_second_worker_does_nothing_while_the_first_is_running(engine):
    second_job = Mock()

    def run_second_worker(_run_name):
        run_if_due(engine, START_TIME, second_job)
        return "done"

    run_names = run_at_times(engine, Mock(side_effect=run_second_worker), [START_TIME])

    assert run_names == ["2027-01-11-1"]
    second_job.assert_not_called()


def test_retries_a_failed_run_after_the_delay(engine):
    job = Mock(side_effect=[PipelineError("no records"), "done"])

    assert run_at_times(engine, job, [START_TIME, START_TIME + RETRY_DELAY / 2]) == ["2027-01-11-1"]
    assert run_at_times(engine, job, [START_TIME + RETRY_DELAY]) == ["2027-01-11-1", "2027-01-11-2"]


def test_stops_retrying_at_the_attempt_limit(engine):
    times = [START_TIME + index * RETRY_DELAY for index in range(MAX_ATTEMPT_COUNT + 2)]

    assert len(run_at_times(engine, Mock(side_effect=RuntimeError), times)) == MAX_ATTEMPT_COUNT


def test_does_not_retry_a_rejected_build(engine):
    job = Mock(side_effect=BuildRejectedError("median moved"))

    assert run_at_times(engine, job, [START_TIME, START_TIME + RETRY_DELAY]) == ["2027-01-11-1"]


def test_records_the_reason_of_a_rejection(engine, session):
    run_at_times(engine, Mock(side_effect=BuildRejectedError("median moved")), [START_TIME])

    run = session.get(DailyRun, RUN_DAY)
    assert (run.status, run.detail) == (RunStatus.REJECTED, "median moved")


def test_takes_over_at_once_from_a_killed_worker(engine, database_url):
    subprocess.run([sys.executable, "-c", KILLED_WORKER_SCRIPT, database_url, START_TIME.isoformat()], check=False)

    assert run_at_times(engine, Mock(return_value="done"), [START_TIME]) == ["2027-01-11-2"]
