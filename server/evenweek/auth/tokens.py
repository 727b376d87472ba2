import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.locking import AccountDeletedError, lock_account
from evenweek.accounts.models import Account
from evenweek.auth.models import AuthToken
from evenweek.auth.schemas import AuthResponse
from evenweek.digests import calculate_sha256
from evenweek.errors import ApiError
from evenweek.sync.notifications import publish_revocation

TOKEN_IDLE_TIMEOUT = timedelta(days=180)
LAST_USED_RESOLUTION = timedelta(days=1)


def issue_token(session: AsyncSession, account: Account) -> AuthResponse:
    token = f"{account.recovery_key}.{secrets.token_urlsafe(32)}"
    session.add(AuthToken(token_hash=calculate_sha256(token), user_id=account.id, last_used_at=datetime.now(UTC)))
    return AuthResponse(token=token, account_id=account.id, email=account.email)


async def delete_token(session: AsyncSession, token: str) -> None:
    statement = delete(AuthToken).where(col(AuthToken.token_hash) == calculate_sha256(token))
    account_id = await session.scalar(statement.returning(col(AuthToken.user_id)))
    if account_id is not None:
        await publish_revocation(session, account_id)


async def list_token_hashes(session: AsyncSession, account_id: UUID) -> list[str]:
    return list(await session.exec(select(AuthToken.token_hash).where(AuthToken.user_id == account_id)))


async def revoke_tokens(session: AsyncSession, account_id: UUID, excluded_token: str | None = None) -> None:
    statement = update(AuthToken).where(col(AuthToken.user_id) == account_id).values(last_used_at=None)
    if excluded_token is not None:
        statement = statement.where(col(AuthToken.token_hash) != calculate_sha256(excluded_token))
    await session.exec(statement)
    await publish_revocation(session, account_id)


async def expire_idle_tokens(session: AsyncSession) -> None:
    is_idle = col(AuthToken.last_used_at) < datetime.now(UTC) - TOKEN_IDLE_TIMEOUT
    await session.exec(update(AuthToken).where(is_idle).values(last_used_at=None))


async def authenticate_token(session: AsyncSession, token: str) -> Account:
    statement = select(AuthToken, Account).outerjoin(Account).where(AuthToken.token_hash == calculate_sha256(token))
    row = (await session.exec(statement)).first()
    if row is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", "bearer token is unknown")

    auth_token, account = row
    if auth_token.user_id is None:
        raise AccountDeletedError

    now = datetime.now(UTC)
    if auth_token.last_used_at is None or now - auth_token.last_used_at > TOKEN_IDLE_TIMEOUT:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", "bearer token has expired or was revoked")
    if now - auth_token.last_used_at > LAST_USED_RESOLUTION:
        await lock_account(session, account.id)
        await record_token_use(session, auth_token.token_hash, now)
    return account


async def record_token_use(session: AsyncSession, token_hash: str, used_at: datetime) -> None:
    # A token that a concurrent request has just revoked must stay revoked.
    is_active = col(AuthToken.last_used_at).is_not(None)
    await session.exec(
        update(AuthToken).where(col(AuthToken.token_hash) == token_hash, is_active).values(last_used_at=used_at)
    )
