import threading
from unittest.mock import Mock

from burjlens.worker import scheduler


def test_starts_the_daily_run_and_both_queues_without_one_blocking_another(engine, settings, monkeypatch):
    all_started = threading.Barrier(4, timeout=30)
    job = Mock(side_effect=lambda *_: str(all_started.wait()))
    monkeypatch.setattr(scheduler, "refresh_snapshot", lambda engine, *_: job(engine))
    monkeypatch.setattr(scheduler.account_jobs, "run_queued_jobs", lambda engine: job(engine))
    monkeypatch.setattr(scheduler.entitlement_jobs, "run_queued_jobs", lambda engine: job(engine))
    worker = scheduler.create_scheduler(engine, settings.data_directory, Mock())

    threading.Thread(target=worker.start, daemon=True).start()
    all_started.wait()
    worker.shutdown()

    assert [call.args for call in job.call_args_list] == [(engine,)] * 3
