import shutil
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

import anyio
from sqlalchemy import tuple_
from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.meals.models import OwnRecipe, PlanEntry
from evenweek.media.models import Photo
from evenweek.media.photos import PHOTO_URL_PREFIX, get_photo_directory

# A phone can upload a photo and then stay offline before it pushes the recipe.
UNUSED_MEDIA_GRACE_PERIOD = timedelta(days=30)


async def remove_account_media(media_directory: Path, account_id: UUID) -> None:
    """Remove the files of a deleted account, whose rows are already gone. Repeating the call is harmless."""
    with suppress(FileNotFoundError):
        await anyio.to_thread.run_sync(shutil.rmtree, get_photo_directory(media_directory, account_id))


async def remove_unused_media(session: AsyncSession, media_directory: Path) -> None:
    """Remove each photo that no recipe or plan entry of its owner has used for the grace period. Call it daily."""
    now = datetime.now(UTC)
    await mark_used_photos(session, now)

    statement = delete(Photo).where(col(Photo.last_used_at) < now - UNUSED_MEDIA_GRACE_PERIOD)
    for account_id, file_name in await session.exec(statement.returning(col(Photo.user_id), col(Photo.file_name))):
        await anyio.Path(get_photo_directory(media_directory, account_id), file_name).unlink(missing_ok=True)


async def mark_used_photos(session: AsyncSession, now: datetime) -> None:
    recipe_urls = select(OwnRecipe.user_id, OwnRecipe.image_url)
    snapshot_urls = select(PlanEntry.user_id, func.jsonb_extract_path_text(PlanEntry.recipe_snapshot, "imageUrl"))
    photo_url = PHOTO_URL_PREFIX + col(Photo.file_name)
    is_used = tuple_(col(Photo.user_id), photo_url).in_(recipe_urls.union_all(snapshot_urls))
    await session.exec(update(Photo).where(is_used).values(last_used_at=now))
