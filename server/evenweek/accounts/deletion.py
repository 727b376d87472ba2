import logging
from uuid import UUID

from anyio import to_thread
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.deletion_log import log_deletion
from evenweek.accounts.locking import lock_account
from evenweek.accounts.models import Account, PendingDeletion
from evenweek.auth.tokens import list_token_hashes, revoke_tokens
from evenweek.database import SessionFactory
from evenweek.media.cleanup import remove_account_media
from evenweek.settings import Settings

logger = logging.getLogger(__name__)


async def start_deletion(session_factory: SessionFactory, settings: Settings, account_id: UUID) -> None:
    async with session_factory.begin() as session:
        await lock_account(session, account_id)
        token_hashes = await list_token_hashes(session, account_id)
        await delete_account_rows(session, account_id)
    # Only after the commit: an entry for a deletion that failed would make a restore delete an account in use.
    try:
        await to_thread.run_sync(log_deletion, settings.deletion_log_directory, account_id, token_hashes)
    except OSError:
        logger.exception("Deletion of account %s is committed, and its pending job writes the log entry", account_id)


async def delete_account_rows(session: AsyncSession, account_id: UUID) -> None:
    """Foreign keys cascade to every row of the account. Of its tokens only the hashes remain."""
    # This notifies the account's other phones, which sync, receive account_deleted and wipe themselves.
    await revoke_tokens(session, account_id)
    await session.exec(delete(Account).where(col(Account.id) == account_id))
    await session.merge(PendingDeletion(user_id=account_id))


async def complete_deletions(session_factory: SessionFactory, settings: Settings) -> None:
    async with session_factory() as session:
        account_ids = (await session.exec(select(PendingDeletion.user_id))).all()
    for account_id in account_ids:
        try:
            await complete_deletion(session_factory, settings, account_id)
        except OSError:
            logger.exception("Deletion of account %s stays pending", account_id)


async def complete_deletion(session_factory: SessionFactory, settings: Settings, account_id: UUID) -> None:
    # The API may have stopped between its commit and its log entry.
    await to_thread.run_sync(log_deletion, settings.deletion_log_directory, account_id)
    await remove_account_media(settings.media_directory, account_id)
    async with session_factory.begin() as session:
        await session.exec(delete(PendingDeletion).where(col(PendingDeletion.user_id) == account_id))
