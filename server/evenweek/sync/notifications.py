"""Carries "this account changed" from the worker that committed to the WebSockets of every worker."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import asyncpg
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.database import open_connection

CHANGE_CHANNEL = "account_changes"
REVOCATION_CHANNEL = "token_revocations"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


async def publish_change(session: AsyncSession, account_id: UUID) -> None:
    """PostgreSQL delivers the notification when the transaction of `session` commits."""
    await session.exec(select(func.pg_notify(CHANGE_CHANNEL, str(account_id))))


async def publish_revocation(session: AsyncSession, account_id: UUID) -> None:
    """Publish a change that also makes each WebSocket of the account check its token again."""
    await session.exec(select(func.pg_notify(REVOCATION_CHANNEL, str(account_id))))


@dataclass(eq=False)
class Subscription:
    event: asyncio.Event = field(default_factory=asyncio.Event)
    # True at first, for a revocation between the authentication and the subscription.
    needs_token_check: bool = True


class ChangeRelay:
    def __init__(self) -> None:
        self._subscriptions_by_account: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[Subscription]:
        subscriptions = self._subscriptions_by_account[str(account_id)]
        subscription = Subscription()
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_account[str(account_id)]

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
            await connection.add_listener(CHANGE_CHANNEL, self._handle_notification)
            await connection.add_listener(REVOCATION_CHANNEL, self._handle_notification)
            # Notifications sent while there was no listener are gone, so every subscriber has to sync.
            for account_id in self._subscriptions_by_account:
                self._notify_subscribers(account_id, needs_token_check=True)
            while True:
                await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=KEEPALIVE_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(self, _connection: object, _pid: int, channel: str, payload: object) -> None:
        self._notify_subscribers(str(payload), needs_token_check=channel == REVOCATION_CHANNEL)

    def _notify_subscribers(self, account_id: str, *, needs_token_check: bool) -> None:
        for subscription in self._subscriptions_by_account.get(account_id, ()):
            subscription.needs_token_check |= needs_token_check
            subscription.event.set()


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
