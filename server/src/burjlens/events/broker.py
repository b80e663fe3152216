"""Distributes the notifications of one LISTEN connection to this process's open streams."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg

from burjlens.database import CONNECT_TIMEOUT_SECONDS
from burjlens.events.publisher import EVENT_CHANNEL, Event, EventType

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """Holds each event type at most once, so a slow client needs constant memory."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self._pending_types: set[EventType] = set()
        self._has_changed = asyncio.Event()
        self._is_closed = False

    def deliver_event(self, event_type: EventType) -> None:
        self._pending_types.add(event_type)
        self._has_changed.set()

    def close(self) -> None:
        self._is_closed = True
        self._has_changed.set()

    async def receive_events(self) -> AsyncIterator[EventType]:
        while self._pending_types or not self._is_closed:
            if self._pending_types:
                yield self._pending_types.pop()
            else:
                self._has_changed.clear()
                await self._has_changed.wait()


class EventBroker:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_session(self, account_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        self._subscriptions[account_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[account_id].remove(subscription)
            if not self._subscriptions[account_id]:
                del self._subscriptions[account_id]

    async def listen_forever(self, database_url: str) -> None:
        while True:
            try:
                await self._listen_until_disconnected(database_url)
            except psycopg.Error as error:
                logger.warning("Event listener disconnected, retrying in %d s: %s", RECONNECT_DELAY_SECONDS, error)
            self.is_listening.clear()
            # Notifications are lost while nobody listens. A client that reconnects is authenticated again and syncs.
            for subscription in self._find_subscriptions(account_id=None):
                subscription.close()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self, database_url: str) -> None:
        # TCP keepalives detect a server that disappeared without closing the connection.
        async with await psycopg.AsyncConnection.connect(
            database_url,
            autocommit=True,
            application_name=EVENT_CHANNEL,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=15,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self.is_listening.set()
            async for notification in connection.notifies():
                self._dispatch_notification(notification.payload)

    def _dispatch_notification(self, payload: str) -> None:
        try:
            event = Event.model_validate_json(payload)
        except ValueError:
            # A newer process can publish an event type that this one does not have.
            logger.warning("Ignored an unknown notification on %s", EVENT_CHANNEL)
            return
        for subscription in self._find_subscriptions(event.account_id):
            if event.session_id in (None, subscription.session_id):
                subscription.deliver_event(event.type)
                if event.type is EventType.SESSION_REVOKED:
                    subscription.close()

    def _find_subscriptions(self, account_id: UUID | None) -> set[Subscription]:
        if account_id is None:
            return set[Subscription]().union(*self._subscriptions.values())
        return self._subscriptions.get(account_id, set())
