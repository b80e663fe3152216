import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request
from sse_starlette import EventSourceResponse, ServerSentEvent

from burjlens.accounts.dependencies import SignedClaims, get_current_account
from burjlens.errors import ApiError
from burjlens.events.broker import EventBroker, Subscription

LISTENER_TIMEOUT_SECONDS = 2
PING_INTERVAL_SECONDS = 20
SEND_TIMEOUT_SECONDS = 30


@asynccontextmanager
async def run_event_broker(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_broker = EventBroker()
    task = asyncio.create_task(app.state.event_broker.listen_forever(app.state.settings.database_url))
    yield
    task.cancel()
    await asyncio.wait([task])


router = APIRouter(tags=["events"], lifespan=run_event_broker)


async def open_subscription(claims: SignedClaims, request: Request) -> AsyncIterator[Subscription]:
    broker: EventBroker = request.app.state.event_broker
    try:
        await asyncio.wait_for(broker.is_listening.wait(), LISTENER_TIMEOUT_SECONDS)
    except TimeoutError:
        raise ApiError(503, "database_unavailable", "The event listener is disconnected") from None
    with broker.subscribe_session(claims.account_id, claims.session_id) as subscription:
        expiry_timer = asyncio.get_running_loop().call_later(claims.expiry_timestamp - time.time(), subscription.close)
        try:
            yield subscription
        finally:
            expiry_timer.cancel()


def create_message(name: str) -> ServerSentEvent:
    # Clients discard an event that has no data.
    return ServerSentEvent("{}", event=name)


async def generate_messages(subscription: Subscription) -> AsyncIterator[ServerSentEvent]:
    yield create_message("ready")
    async for event_type in subscription.receive_events():
        yield create_message(event_type)


# The session is checked after the subscription opens, so a revocation between the two cannot be missed.
@router.get(
    "/events",
    response_class=EventSourceResponse,
    dependencies=[Depends(open_subscription), Depends(get_current_account)],
)
async def stream_events(subscription: Annotated[Subscription, Depends(open_subscription)]) -> EventSourceResponse:
    """Sends `ready`, then `snapshot_published`, `watchlist_changed`, `entitlement_changed` and `ping` events.

    An event carries no data and none is replayed, so a client syncs after `ready`. `session_revoked` ends the stream.
    """
    return EventSourceResponse(
        generate_messages(subscription),
        ping=PING_INTERVAL_SECONDS,
        ping_message_factory=lambda: create_message("ping"),
        send_timeout=SEND_TIMEOUT_SECONDS,
    )
