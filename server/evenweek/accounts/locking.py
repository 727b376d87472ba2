from http import HTTPStatus
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.models import Account
from evenweek.errors import ApiError


class AccountDeletedError(ApiError):
    """Tells a phone to wipe itself."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, "account_deleted", "account has been deleted")


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Lock and reload the account's row.

    Every transaction calls this before it writes rows of the account. It then runs entirely before or entirely after a
    concurrent deletion, and cannot deadlock with it.
    """
    account = await session.get(Account, account_id, with_for_update=True, populate_existing=True)
    if account is None:
        raise AccountDeletedError
    return account


async def lock_account_by_email(session: AsyncSession, email: str) -> Account | None:
    return (await session.exec(select(Account).where(Account.email == email).with_for_update())).first()
