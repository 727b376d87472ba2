from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from evenweek.auth.dependencies import CurrentAccount, DetachedAccount
from evenweek.auth.schemas import AuthResponse
from evenweek.database import SessionDependency, SessionFactoryDependency
from evenweek.passkeys.ceremonies import build_login_options
from evenweek.passkeys.challenges import create_challenge
from evenweek.passkeys.schemas import (
    Passkey,
    PasskeyLogin,
    PasskeyLoginOptions,
    PasskeyRegistration,
    PasskeyRegistrationOptions,
)
from evenweek.passkeys.service import (
    complete_login,
    complete_registration,
    delete_passkey,
    find_credentials,
    start_registration,
)
from evenweek.rate_limits.dependencies import RateLimiterDependency
from evenweek.rate_limits.limits import PASSKEY_CHALLENGE_LIMIT
from evenweek.schemas import Page
from evenweek.settings import SettingsDependency

router = APIRouter(prefix="/auth/passkey", tags=["passkeys"])


@router.post("/register/options")
async def create_passkey_registration_options(
    account: DetachedAccount,
    session: SessionDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
) -> PasskeyRegistrationOptions:
    await rate_limiter.count_attempt(PASSKEY_CHALLENGE_LIMIT)
    return await start_registration(session, settings, account.id)


@router.post("/register", status_code=HTTPStatus.CREATED)
async def register_passkey(
    registration: PasskeyRegistration, account: CurrentAccount, session: SessionDependency, settings: SettingsDependency
) -> Passkey:
    return Passkey.model_validate(await complete_registration(session, settings, account.id, registration))


@router.post("/login/options")
async def create_passkey_login_options(
    session: SessionDependency, settings: SettingsDependency, rate_limiter: RateLimiterDependency
) -> PasskeyLoginOptions:
    await rate_limiter.count_attempt(PASSKEY_CHALLENGE_LIMIT)
    return build_login_options(settings, create_challenge(session, user_id=None))


@router.post("/login")
async def log_in_with_passkey(
    login: PasskeyLogin, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> AuthResponse:
    """A refusal is a 400: `unknown_passkey` for a removed passkey, `invalid_challenge` or `invalid_passkey`."""
    return await complete_login(session_factory, settings, login.credential)


@router.get("/credentials")
async def list_passkeys(account: CurrentAccount, session: SessionDependency) -> Page[Passkey]:
    """Oldest first, always on one page."""
    credentials = await find_credentials(session, account.id)
    return Page(items=[Passkey.model_validate(credential) for credential in credentials], next_cursor=None)


@router.delete("/credentials/{passkey_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_passkey(passkey_id: UUID, account: CurrentAccount, session: SessionDependency) -> None:
    await delete_passkey(session, account.id, passkey_id)
