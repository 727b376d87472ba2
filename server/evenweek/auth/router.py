from http import HTTPStatus

from fastapi import APIRouter

from evenweek.accounts.recovery import choose_recovery_key
from evenweek.accounts.service import create_account
from evenweek.auth.dependencies import BearerToken, DetachedAccount
from evenweek.auth.passwords import hash_password
from evenweek.auth.schemas import AuthResponse, Credentials, PasswordChange, SignUpRequest
from evenweek.auth.service import change_account_password, log_in_with_password
from evenweek.auth.tokens import delete_token, issue_token
from evenweek.database import SessionDependency, SessionFactoryDependency
from evenweek.rate_limits.dependencies import RateLimiterDependency
from evenweek.rate_limits.limits import SIGN_UP_LIMIT
from evenweek.settings import SettingsDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=HTTPStatus.CREATED)
async def sign_up(
    request: SignUpRequest,
    session: SessionDependency,
    rate_limiter: RateLimiterDependency,
    settings: SettingsDependency,
) -> AuthResponse:
    await rate_limiter.count_attempt(SIGN_UP_LIMIT)
    # The session takes its connection at its first statement, which follows the hashing.
    password_hash = await hash_password(request.password)
    recovery_key = await choose_recovery_key(
        session, settings.deletion_log_directory, request.email, request.previous_token
    )
    return issue_token(session, await create_account(session, request.email, password_hash, recovery_key))


@router.post("/login")
async def log_in(
    credentials: Credentials, session_factory: SessionFactoryDependency, rate_limiter: RateLimiterDependency
) -> AuthResponse:
    return await log_in_with_password(session_factory, rate_limiter, credentials)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(token: BearerToken, session: SessionDependency) -> None:
    await delete_token(session, token)


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    change: PasswordChange,
    account: DetachedAccount,
    token: BearerToken,
    session_factory: SessionFactoryDependency,
    rate_limiter: RateLimiterDependency,
) -> None:
    """Replace the password and sign the other phones out. A wrong current password is a 403 `incorrect_password`."""
    await change_account_password(session_factory, rate_limiter, account.email, change, token)
