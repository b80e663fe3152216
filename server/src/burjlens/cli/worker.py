import logging
import os
import signal

from sqlmodel import Session, select

from burjlens.accounts.config import AppleSettings
from burjlens.config import StorageSettings
from burjlens.database import open_engine
from burjlens.entitlements.config import PlayStoreSettings
from burjlens.sources.config import SourceSettings
from burjlens.worker.models import DailyRun
from burjlens.worker.scheduler import create_scheduler


def run_scheduler() -> None:
    settings = StorageSettings()
    # The queued jobs read these, and would otherwise fail every minute.
    AppleSettings()
    PlayStoreSettings()
    with open_engine(settings.database_url) as engine:
        # Fails now, with one line, if the database is unreachable or not migrated.
        with Session(engine) as session:
            session.exec(select(DailyRun).limit(1))
        scheduler = create_scheduler(engine, settings.data_directory, SourceSettings())

        logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
        logging.getLogger("burjlens").setLevel(logging.INFO)
        # Every job is safe to interrupt, and a normal exit would wait for the thread of a running build.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: os._exit(0))
        logging.getLogger(__name__).info("Worker started")
        scheduler.start()
