"""An emailed code works only with the token of its request, so another client can neither replace nor exhaust it."""

import secrets
import string
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.locking import lock_account, lock_account_by_email
from evenweek.auth.passwords import hash_password
from evenweek.auth.schemas import AuthResponse
from evenweek.auth.service import replace_password
from evenweek.auth.tokens import issue_token
from evenweek.database import SessionFactory
from evenweek.digests import calculate_sha256
from evenweek.errors import ApiError
from evenweek.mail import Mail
from evenweek.password_resets.models import PasswordReset
from evenweek.password_resets.schemas import CODE_DIGIT_COUNT, PasswordResetConfirmation

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

MAIL_TEMPLATE = """\
Your Evenweek code is {code}

Enter it in the app within {lifetime_minutes} minutes to choose a new password.
That signs out your other phones and removes any passkeys,
which you can add again in Settings.

If you didn't ask for this, there is nothing to do.
Your password stays the same.
"""


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        message = (
            f"code is incorrect, already used, older than {CODE_LIFETIME_MINUTES} minutes, "
            f"or past its {MAX_ATTEMPT_COUNT} attempts"
        )
        super().__init__(HTTPStatus.BAD_REQUEST, "invalid_code", message)


@dataclass(frozen=True)
class StartedReset:
    reset_token: str
    # None for an unregistered email.
    mail: Mail | None


async def start_reset(session: AsyncSession, email: str) -> StartedReset:
    account = await lock_account_by_email(session, email)
    reset_token = secrets.token_urlsafe(32)
    code = "".join(secrets.choice(string.digits) for _ in range(CODE_DIGIT_COUNT))
    session.add(
        PasswordReset(
            token_hash=calculate_sha256(reset_token),
            user_id=account.id if account else None,
            code_hash=hash_code(reset_token, code),
            expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    body = MAIL_TEMPLATE.format(code=code, lifetime_minutes=CODE_LIFETIME_MINUTES)
    return StartedReset(reset_token, Mail(email, "Reset your Evenweek password", body) if account else None)


async def complete_reset(session_factory: SessionFactory, confirmation: PasswordResetConfirmation) -> AuthResponse:
    account_id = await verify_code(session_factory, confirmation.reset_token, confirmation.code)
    password_hash = await hash_password(confirmation.new_password)
    async with session_factory.begin() as session:
        account = await lock_account(session, account_id)
        # A concurrent request may have used the code during the hashing.
        if await session.get(PasswordReset, calculate_sha256(confirmation.reset_token)) is None:
            raise InvalidCodeError
        await replace_password(session, account, password_hash)
        return issue_token(session, account)


async def verify_code(session_factory: SessionFactory, reset_token: str, code: str) -> UUID:
    """Commit the attempt first, so that a wrong `code` counts, and return the account id."""
    async with session_factory.begin() as session:
        reset = await session.get(PasswordReset, calculate_sha256(reset_token), with_for_update=True)
        if reset is None or reset.attempt_count >= MAX_ATTEMPT_COUNT or reset.expires_at <= datetime.now(UTC):
            raise InvalidCodeError
        reset.attempt_count += 1
    if not secrets.compare_digest(reset.code_hash, hash_code(reset_token, code)) or reset.user_id is None:
        raise InvalidCodeError
    return reset.user_id


def hash_code(reset_token: str, code: str) -> str:
    """Include `reset_token`, because the hash of a short code alone can be reversed by enumeration."""
    return calculate_sha256(f"{reset_token}:{code}")
