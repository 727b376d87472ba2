from http import HTTPStatus

from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.models import Account
from evenweek.accounts.service import find_account_by_email
from evenweek.auth.passwords import verify_password
from evenweek.auth.schemas import Credentials
from evenweek.errors import ApiError


async def authenticate_credentials(session: AsyncSession, credentials: Credentials) -> Account:
    account = await find_account_by_email(session, credentials.email)
    is_password_valid = await verify_password(credentials.password, account.password_hash if account else None)
    if account is None or not is_password_valid:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_credentials", "email or password is incorrect")
    return account
