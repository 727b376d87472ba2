import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.models import Account
from evenweek.auth.models import AuthToken
from evenweek.auth.schemas import AuthResponse
from evenweek.errors import ApiError

TOKEN_IDLE_TIMEOUT = timedelta(days=180)
LAST_USED_RESOLUTION = timedelta(days=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(session: AsyncSession, account: Account) -> AuthResponse:
    token = secrets.token_urlsafe(32)
    session.add(AuthToken(token_hash=hash_token(token), user_id=account.id, last_used_at=datetime.now(UTC)))
    return AuthResponse(token=token, account_id=account.id, email=account.email)


async def revoke_token(session: AsyncSession, token: str) -> None:
    await session.exec(delete(AuthToken).where(col(AuthToken.token_hash) == hash_token(token)))


async def authenticate_token(session: AsyncSession, token: str) -> Account:
    statement = select(AuthToken, Account).outerjoin(Account).where(AuthToken.token_hash == hash_token(token))
    row = (await session.exec(statement)).first()
    if row is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", "bearer token is unknown or revoked")

    auth_token, account = row
    if auth_token.user_id is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "account_deleted", "bearer token belongs to a deleted account")

    now = datetime.now(UTC)
    if now - auth_token.last_used_at > TOKEN_IDLE_TIMEOUT:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", "bearer token has expired")
    if now - auth_token.last_used_at > LAST_USED_RESOLUTION:
        auth_token.last_used_at = now
    return account
