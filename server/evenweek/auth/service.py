"""Password checks open short transactions of their own, so that no pooled connection waits for the hashing thread."""

from http import HTTPStatus

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.locking import lock_account
from evenweek.accounts.models import Account
from evenweek.accounts.service import find_account_by_email
from evenweek.auth.passwords import hash_password, verify_password
from evenweek.auth.schemas import AuthResponse, Credentials, PasswordChange
from evenweek.auth.tokens import issue_token, revoke_tokens
from evenweek.database import SessionFactory
from evenweek.errors import ApiError
from evenweek.passkeys.service import delete_all_passkeys
from evenweek.password_resets.models import PasswordReset
from evenweek.rate_limits.limits import FAILED_LOGIN_LIMIT
from evenweek.rate_limits.service import RateLimiter


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, "invalid_credentials", "email or password is incorrect")


async def log_in_with_password(
    session_factory: SessionFactory, rate_limiter: RateLimiter, credentials: Credentials
) -> AuthResponse:
    verified_account = await verify_credentials(session_factory, rate_limiter, credentials.email, credentials.password)
    async with session_factory.begin() as session:
        return issue_token(session, await lock_verified_account(session, verified_account))


async def change_account_password(
    session_factory: SessionFactory, rate_limiter: RateLimiter, email: str, change: PasswordChange, current_token: str
) -> None:
    try:
        verified_account = await verify_credentials(session_factory, rate_limiter, email, change.current_password)
        password_hash = await hash_password(change.new_password)
        async with session_factory.begin() as session:
            account = await lock_verified_account(session, verified_account)
            await replace_password(session, account, password_hash, current_token)
    except InvalidCredentialsError:
        # A 401 would sign the app out.
        raise ApiError(HTTPStatus.FORBIDDEN, "incorrect_password", "currentPassword is incorrect") from None


async def replace_password(
    session: AsyncSession, account: Account, password_hash: str, current_token: str | None = None
) -> None:
    """Revoke every passkey, reset code and token but `current_token`. The caller holds the row lock of `account`."""
    account.password_hash = password_hash
    await revoke_tokens(session, account.id, excluded_token=current_token)
    await session.exec(delete(PasswordReset).where(col(PasswordReset.user_id) == account.id))
    # Whoever knew the old password may have added a passkey.
    await delete_all_passkeys(session, account.id)


async def verify_credentials(
    session_factory: SessionFactory, rate_limiter: RateLimiter, email: str, password: str
) -> Account:
    # The attempt counts as failed until it succeeds, so that concurrent attempts cannot exceed the limit.
    await rate_limiter.count_attempt(FAILED_LOGIN_LIMIT, email)
    async with session_factory() as session:
        account = await find_account_by_email(session, email)
    is_password_valid = await verify_password(password, account.password_hash if account else None)
    if account is None or not is_password_valid:
        raise InvalidCredentialsError
    await rate_limiter.refund_attempt(FAILED_LOGIN_LIMIT, email)
    return account


async def lock_verified_account(session: AsyncSession, verified_account: Account) -> Account:
    """Refuse a password that was replaced while it was being verified."""
    account = await lock_account(session, verified_account.id)
    if account.password_hash != verified_account.password_hash:
        raise InvalidCredentialsError
    return account
