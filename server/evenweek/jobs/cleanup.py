from datetime import UTC, datetime

from sqlmodel import SQLModel, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.auth.tokens import expire_idle_tokens
from evenweek.database import SessionFactory, get_table
from evenweek.media.cleanup import remove_unused_media
from evenweek.passkeys.models import PasskeyChallenge
from evenweek.password_resets.models import PasswordReset
from evenweek.rate_limits.models import RateLimitCounter
from evenweek.settings import Settings


async def expire_rows(session_factory: SessionFactory, _settings: Settings) -> None:
    """Only frees storage and drops personal data: every request checks expiry times itself."""
    async with session_factory.begin() as session:
        await expire_idle_tokens(session)
        for model in (PasswordReset, PasskeyChallenge, RateLimitCounter):
            await delete_expired_rows(session, model)


async def delete_expired_rows(session: AsyncSession, model: type[SQLModel]) -> None:
    table = get_table(model)
    [primary_key] = table.primary_key
    # Waiting for a row that a request has locked could deadlock with that request.
    expired_keys = select(primary_key).where(table.c.expires_at <= datetime.now(UTC)).with_for_update(skip_locked=True)
    await session.exec(delete(table).where(primary_key.in_(expired_keys)))


async def clean_up_media(session_factory: SessionFactory, settings: Settings) -> None:
    async with session_factory.begin() as session:
        await remove_unused_media(session, settings.media_directory)
