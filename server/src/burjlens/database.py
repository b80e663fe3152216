from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine

CONNECT_TIMEOUT_SECONDS = 5
MAX_REQUEST_SESSION_COUNT = 20
# For sessions that begin and end within one call: authentication, caches and background tasks.
RESERVED_CONNECTION_COUNT = 5


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=MAX_REQUEST_SESSION_COUNT + RESERVED_CONNECTION_COUNT,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters include email addresses and tokens, which must stay out of logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


@contextmanager
def open_engine(database_url: str) -> Iterator[Engine]:
    engine = create_database_engine(database_url)
    try:
        yield engine
    finally:
        engine.dispose()


async def get_session(request: Request) -> AsyncIterator[Session]:
    # A request can hold a connection while it waits for a worker thread. If the others waited for a connection in
    # those threads instead of on this semaphore, a burst would deadlock.
    async with request.app.state.session_semaphore:
        session = Session(request.app.state.engine, expire_on_commit=False)
        try:
            yield session
        finally:
            await run_in_threadpool(session.close)


# scope="function" returns the connection to the pool before the response is sent.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
