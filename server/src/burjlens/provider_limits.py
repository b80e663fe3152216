"""Limits concurrent calls to Apple, Google and the mail server, so that an outage cannot take every worker thread."""

import asyncio
from collections.abc import AsyncIterator, Callable

from fastapi import Request
from fastapi.concurrency import run_in_threadpool

MAX_CALL_COUNT_PER_PROVIDER = 5


class ProviderSemaphores:
    def __init__(self) -> None:
        self.apple = asyncio.Semaphore(MAX_CALL_COUNT_PER_PROVIDER)
        self.google = asyncio.Semaphore(MAX_CALL_COUNT_PER_PROVIDER)
        self.mail = asyncio.Semaphore(MAX_CALL_COUNT_PER_PROVIDER)


def get_provider_semaphores(request: Request) -> ProviderSemaphores:
    semaphores: ProviderSemaphores = request.app.state.provider_semaphores
    return semaphores


# List these two in a route's `dependencies`, which run before it takes a database session.
async def limit_apple_requests(request: Request) -> AsyncIterator[None]:
    async with get_provider_semaphores(request).apple:
        yield


async def limit_google_requests(request: Request) -> AsyncIterator[None]:
    async with get_provider_semaphores(request).google:
        yield


async def run_with_semaphore(semaphore: asyncio.Semaphore, function: Callable[[], None]) -> None:
    """For background tasks. Waiting for `semaphore` takes no worker thread."""
    async with semaphore:
        await run_in_threadpool(function)
