"""Run after restoring a backup, before the API starts: python -m evenweek.finish_restore"""

import asyncio
import sys

from sqlalchemy.exc import DBAPIError
from sqlmodel import func, select, update

from evenweek.accounts.deletion import complete_deletions, delete_account_rows
from evenweek.accounts.deletion_log import read_deleted_account_ids, read_token_hashes
from evenweek.accounts.models import Account
from evenweek.auth.models import AuthToken
from evenweek.database import open_session_factory
from evenweek.media.restore import reconcile_photos
from evenweek.settings import ProductionSettings, Settings, load_settings


class EmptyDatabaseError(Exception):
    pass


async def finish_restore(settings: Settings) -> None:
    deleted_account_ids = read_deleted_account_ids(settings.deletion_log_directory)
    async with open_session_factory(settings.database_url) as session_factory:
        async with session_factory.begin() as session:
            # After a failed pg_restore, reconcile_photos would remove every photo.
            if await session.scalar(select(Account.id).limit(1)) is None:
                raise EmptyDatabaseError("the database at DATABASE_URL has no accounts. Run pg_restore first.")
            for account_id in deleted_account_ids:
                await delete_account_rows(session, account_id)
                for token_hash in read_token_hashes(settings.deletion_log_directory, account_id):
                    await session.merge(AuthToken(token_hash=token_hash, user_id=None, last_used_at=None))
            await reconcile_photos(session, settings.media_directory)
            # A new epoch invalidates every cursor, so that each phone pushes the changes that the backup lacks.
            result = await session.exec(update(Account).values(sync_epoch=func.gen_random_uuid()))
        await complete_deletions(session_factory, settings)
    print(f"Replayed {len(deleted_account_ids)} deletions and replaced the sync epoch of {result.rowcount} accounts.")


def run_command() -> None:
    try:
        asyncio.run(finish_restore(load_settings(ProductionSettings)))
    except (EmptyDatabaseError, OSError) as error:
        sys.exit(f"Cannot finish the restore: {error}")
    except DBAPIError as error:
        sys.exit(f"Cannot finish the restore: {error.orig}. Check DATABASE_URL, and run `alembic upgrade head` first.")


if __name__ == "__main__":
    run_command()
