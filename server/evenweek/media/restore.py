from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.deletion_log import UUID_GLOB
from evenweek.accounts.models import Account
from evenweek.media.cleanup import remove_account_media
from evenweek.media.models import Photo
from evenweek.media.photos import PHOTOS_DIRECTORY_NAME


async def reconcile_photos(session: AsyncSession, media_directory: Path) -> None:
    """Give each file that is newer than the restored database its row, or remove it if its account is missing too.

    Neither the daily cleanup nor an account's deletion would ever find such a file otherwise.
    """
    now = datetime.now(UTC)
    for account_id, file_names in list_file_names_by_account(media_directory).items():
        if await session.get(Account, account_id) is None:
            await remove_account_media(media_directory, account_id)
        elif file_names:
            rows = [{"user_id": account_id, "file_name": name, "last_used_at": now} for name in file_names]
            await session.exec(insert(Photo).on_conflict_do_nothing(), params=rows)


def list_file_names_by_account(media_directory: Path) -> dict[UUID, list[str]]:
    return {
        UUID(directory.name): [path.name for path in directory.glob("*.webp")]
        for directory in (media_directory / PHOTOS_DIRECTORY_NAME).glob(UUID_GLOB)
    }
