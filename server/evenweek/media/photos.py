"""Members' photos. A URL is resolved within the caller's own directory, so it cannot name another member's file."""

from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from anyio import to_thread
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.locking import lock_account
from evenweek.errors import ApiError
from evenweek.media.files import build_file_name, write_file_atomically
from evenweek.media.models import Photo

MAX_PHOTO_COUNT = 500
PHOTO_URL_PREFIX = "/media/photos/"
PHOTOS_DIRECTORY_NAME = "photos"


def get_photo_directory(media_directory: Path, account_id: UUID) -> Path:
    return media_directory / PHOTOS_DIRECTORY_NAME / str(account_id)


async def store_photo(session: AsyncSession, media_directory: Path, account_id: UUID, webp_bytes: bytes) -> str:
    """Return the photo's URL. A retried upload gets the same URL and counts once."""
    # The row lock keeps concurrent uploads within the limit, and makes a deletion of the account wait for the file.
    await lock_account(session, account_id)

    file_name = build_file_name(webp_bytes)
    # This lock waits for a cleanup that is removing the same file.
    photo = await session.get(Photo, (account_id, file_name), with_for_update=True)
    if photo is None:
        await check_photo_count(session, account_id)
        session.add(Photo(user_id=account_id, file_name=file_name, last_used_at=datetime.now(UTC)))
    else:
        photo.last_used_at = datetime.now(UTC)

    path = get_photo_directory(media_directory, account_id) / file_name
    await to_thread.run_sync(write_file_atomically, path, webp_bytes)
    return PHOTO_URL_PREFIX + file_name


async def check_photo_count(session: AsyncSession, account_id: UUID) -> None:
    photo_count = (await session.exec(select(func.count()).where(Photo.user_id == account_id))).one()
    if photo_count >= MAX_PHOTO_COUNT:
        message = f"an account can store at most {MAX_PHOTO_COUNT} images"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "too_many_images", message)
