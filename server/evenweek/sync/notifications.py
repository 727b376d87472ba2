"""Carries "this account changed" from the worker that committed to the WebSockets of every worker."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.database import open_connection

CHANNEL = "account_changes"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


async def publish_change(session: AsyncSession, account_id: UUID) -> None:
    """PostgreSQL delivers the notification when the transaction of `session` commits."""
    await session.exec(select(func.pg_notify(CHANNEL, str(account_id))))


class ChangeRelay:
    def __init__(self) -> None:
        self._events_by_account: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[asyncio.Event]:
        events = self._events_by_account[str(account_id)]
        event = asyncio.Event()
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account[str(account_id)]

    async def listen_forever(self, database_url: str) -> None:
        while True:
            try:
                await self._listen_until_disconnected(database_url)
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, asyncpg.InternalClientError) as error:
                logger.warning("LISTEN connection lost (%s), reconnecting", type(error.__cause__ or error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self, database_url: str) -> None:
        connection = await open_connection(database_url)
        try:
            await connection.add_listener(CHANNEL, self._handle_notification)
            # Notifications sent while there was no listener are gone, so every subscriber has to sync.
            for account_id in self._events_by_account:
                self._notify_subscribers(account_id)
            while True:
                await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=KEEPALIVE_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(self, _connection: object, _pid: int, _channel: str, payload: object) -> None:
        self._notify_subscribers(str(payload))

    def _notify_subscribers(self, account_id: str) -> None:
        for event in self._events_by_account.get(account_id, ()):
            event.set()


@asynccontextmanager
async def run_change_relay(database_url: str) -> AsyncIterator[ChangeRelay]:
    relay = ChangeRelay()
    task = asyncio.create_task(relay.listen_forever(database_url))
    try:
        yield relay
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
