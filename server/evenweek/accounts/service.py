from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.deletion_log import is_deletion_logged
from evenweek.accounts.models import Account, PendingDeletion
from evenweek.accounts.schemas import ProfileContent
from evenweek.errors import ApiError
from evenweek.sync.push import push_changes
from evenweek.sync.validation import ValidChange
from evenweek.vocabularies import EffortType, UnitSystem

DEFAULT_PROFILE = ProfileContent(
    units=UnitSystem.METRIC,
    week_start=1,
    diet_tags=[],
    gym_access=True,
    day_start_hour=0,
    default_servings=2,
    rest_duration_sec=90,
    effort_type=EffortType.RPE,
)


async def choose_account_id(session: AsyncSession, deletion_log_directory: Path, previous_id: UUID | None) -> UUID:
    """Return `previous_id` if a restore lost that account, so that its phones resume and upload their records."""
    # The checks follow the order of a deletion's steps, so that a concurrent deletion is seen by one of them.
    if (
        previous_id is None
        or await session.get(Account, previous_id) is not None
        or await session.get(PendingDeletion, previous_id) is not None
        or await to_thread.run_sync(is_deletion_logged, deletion_log_directory, previous_id)
    ):
        return uuid4()
    return previous_id


async def create_account(session: AsyncSession, account_id: UUID, email: str, password_hash: str) -> Account:
    account = Account(id=account_id, email=email, password_hash=password_hash, created_at=datetime.now(UTC))
    session.add(account)
    try:
        await session.flush()
    except IntegrityError:
        raise ApiError(HTTPStatus.CONFLICT, "email_taken", "email is already registered") from None

    # With updated_at 0, any edit on a phone outranks the defaults.
    profile = ValidChange(type="profile", id="profile", updated_at=0, content=DEFAULT_PROFILE)
    await push_changes(session, account, [profile])
    return account


async def find_account_by_email(session: AsyncSession, email: str) -> Account | None:
    return (await session.exec(select(Account).where(Account.email == email))).first()
