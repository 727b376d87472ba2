"""Counts attempts in PostgreSQL, so that a limit holds across workers. A window starts at its first attempt."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.database import SessionFactory
from evenweek.digests import calculate_sha256
from evenweek.errors import ApiError
from evenweek.rate_limits.limits import RateLimit
from evenweek.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class Quota:
    scope: str
    key_hash: str
    max_attempt_count: int


@dataclass(frozen=True)
class RateLimiter:
    """Each method commits its own transaction, so that a count survives the failure of its request.

    Call them before the request's session runs a statement: requests that hold one pooled connection while they wait
    for a second one can exhaust the pool.
    """

    session_factory: SessionFactory
    client_ip: str
    ip_limit_multiplier: int

    async def count_attempt(self, limit: RateLimit, email: str = "") -> None:
        """Raise a 429 past `limit`. The refusal rolls back, so one address cannot use up the quota of `email`."""
        now = datetime.now(UTC)
        async with self.session_factory.begin() as session:
            for quota in self._list_quotas(limit, email):
                counter = await increment_counter(session, quota.key_hash, now, timedelta(minutes=limit.window_minutes))
                if counter.attempt_count > quota.max_attempt_count:
                    raise create_limit_error(limit, quota, counter.expires_at - now)

    async def refund_attempt(self, limit: RateLimit, email: str) -> None:
        attempt_count = col(RateLimitCounter.attempt_count)
        async with self.session_factory.begin() as session:
            for quota in self._list_quotas(limit, email):
                await session.exec(
                    update(RateLimitCounter)
                    .where(col(RateLimitCounter.key_hash) == quota.key_hash, attempt_count > 0)
                    .values(attempt_count=attempt_count - 1)
                )

    def _list_quotas(self, limit: RateLimit, email: str) -> list[Quota]:
        # Every transaction locks its counters in this order, which rules out deadlocks.
        scopes = [
            ("email and IP address", f"{email} {self.client_ip}", limit.max_per_email_and_ip),
            ("email", email, limit.max_per_email),
            ("IP address", self.client_ip, limit.max_per_ip * self.ip_limit_multiplier),
        ]
        return [
            Quota(scope, calculate_sha256(f"{limit.name}:{scope}:{key}"), max_attempt_count)
            for scope, key, max_attempt_count in scopes
            if max_attempt_count is not None
        ]


async def increment_counter(session: AsyncSession, key_hash: str, now: datetime, window: timedelta) -> RateLimitCounter:
    is_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, attempt_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter)
    )
    counter: RateLimitCounter = (await session.exec(statement)).scalar_one()
    return counter


def create_limit_error(limit: RateLimit, quota: Quota, remaining_time: timedelta) -> ApiError:
    message = f"at most {quota.max_attempt_count} {limit.name} in {limit.window_minutes} minutes per {quota.scope}"
    headers = {"Retry-After": str(math.ceil(remaining_time.total_seconds()))}
    return ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message, headers)
