from datetime import UTC, datetime
from http import HTTPStatus

from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.models import Account
from evenweek.accounts.recovery import derive_account_id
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


async def create_account(session: AsyncSession, email: str, password_hash: str, recovery_key: str) -> Account:
    account = Account(
        id=derive_account_id(email, recovery_key),
        email=email,
        password_hash=password_hash,
        recovery_key=recovery_key,
        created_at=datetime.now(UTC),
    )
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
