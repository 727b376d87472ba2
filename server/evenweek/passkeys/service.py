from collections.abc import Sequence
from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession
from webauthn import base64url_to_bytes

from evenweek.accounts.locking import lock_account
from evenweek.auth.schemas import AuthResponse
from evenweek.auth.tokens import issue_token
from evenweek.database import SessionFactory
from evenweek.errors import ApiError
from evenweek.passkeys.ceremonies import build_registration_options, verify_assertion, verify_attestation
from evenweek.passkeys.challenges import consume_challenge, create_challenge
from evenweek.passkeys.models import PasskeyChallenge, PasskeyCredential
from evenweek.passkeys.schemas import PasskeyAssertion, PasskeyRegistration, PasskeyRegistrationOptions
from evenweek.settings import Settings

MAX_PASSKEY_COUNT = 20


async def start_registration(session: AsyncSession, settings: Settings, account_id: UUID) -> PasskeyRegistrationOptions:
    account = await lock_account(session, account_id)
    credentials = await find_credentials(session, account_id)
    check_passkey_count(len(credentials))
    return build_registration_options(settings, account, credentials, create_challenge(session, account_id))


async def complete_registration(
    session: AsyncSession, settings: Settings, account_id: UUID, registration: PasskeyRegistration
) -> PasskeyCredential:
    await lock_account(session, account_id)
    check_passkey_count(len(await find_credentials(session, account_id)))
    challenge = await consume_challenge(session, registration.credential.response, account_id)
    verified_registration = verify_attestation(settings, registration.credential, challenge)
    credential = PasskeyCredential(
        user_id=account_id,
        credential_id=verified_registration.credential_id,
        public_key=verified_registration.credential_public_key,
        sign_count=verified_registration.sign_count,
        name=registration.name,
        created_at=datetime.now(UTC),
    )
    session.add(credential)
    try:
        await session.flush()
    except IntegrityError:
        raise ApiError(HTTPStatus.CONFLICT, "passkey_exists", "credential id is already registered") from None
    return credential


async def complete_login(
    session_factory: SessionFactory, settings: Settings, assertion: PasskeyAssertion
) -> AuthResponse:
    # Committed separately, so that a failed attempt also consumes the challenge.
    async with session_factory.begin() as session:
        challenge = await consume_challenge(session, assertion.response, user_id=None)
    async with session_factory.begin() as session:
        account = await lock_account(session, (await get_credential(session, assertion)).user_id)
        # Read again under the lock, because a concurrent request may have used or removed the credential.
        credential = await get_credential(session, assertion)
        credential.sign_count = verify_assertion(settings, assertion, challenge, credential)
        credential.last_used_at = datetime.now(UTC)
        return issue_token(session, account)


async def get_credential(session: AsyncSession, assertion: PasskeyAssertion) -> PasskeyCredential:
    statement = select(PasskeyCredential).where(PasskeyCredential.credential_id == base64url_to_bytes(assertion.id))
    credential = (await session.exec(statement.execution_options(populate_existing=True))).first()
    if credential is None:
        raise ApiError(HTTPStatus.BAD_REQUEST, "unknown_passkey", "credential id is not registered")
    return credential


async def find_credentials(session: AsyncSession, account_id: UUID) -> Sequence[PasskeyCredential]:
    statement = select(PasskeyCredential).where(PasskeyCredential.user_id == account_id)
    return (await session.exec(statement.order_by(col(PasskeyCredential.created_at)))).all()


async def delete_passkey(session: AsyncSession, account_id: UUID, passkey_id: UUID) -> None:
    await lock_account(session, account_id)
    credential = await session.get(PasskeyCredential, passkey_id)
    if credential is None or credential.user_id != account_id:
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", f"passkey {passkey_id} does not exist")
    await session.delete(credential)


async def delete_all_passkeys(session: AsyncSession, account_id: UUID) -> None:
    """Also cancel the registrations in progress. The caller holds the account's row lock."""
    await session.exec(delete(PasskeyCredential).where(col(PasskeyCredential.user_id) == account_id))
    await session.exec(delete(PasskeyChallenge).where(col(PasskeyChallenge.user_id) == account_id))


def check_passkey_count(existing_count: int) -> None:
    if existing_count >= MAX_PASSKEY_COUNT:
        message = f"an account can have at most {MAX_PASSKEY_COUNT} passkeys"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "too_many_passkeys", message)
