from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from evenweek.auth.schemas import AuthResponse
from evenweek.database import SessionDependency, SessionFactoryDependency
from evenweek.password_resets.schemas import PasswordResetConfirmation, PasswordResetRequest, PasswordResetResponse
from evenweek.password_resets.service import complete_reset, start_reset
from evenweek.rate_limits.dependencies import RateLimiterDependency
from evenweek.rate_limits.limits import RESET_MAIL_LIMIT
from evenweek.services import ServicesDependency

router = APIRouter(prefix="/auth/password-reset", tags=["auth"])


@router.post("/request", status_code=HTTPStatus.ACCEPTED)
async def request_password_reset(
    request: PasswordResetRequest,
    session: SessionDependency,
    rate_limiter: RateLimiterDependency,
    services: ServicesDependency,
    background_tasks: BackgroundTasks,
) -> PasswordResetResponse:
    """Mail a code if the email is registered. The response is the same either way."""
    await rate_limiter.count_attempt(RESET_MAIL_LIMIT, request.email)
    reset = await start_reset(session, request.email)
    if reset.mail:
        # Sent after the response, so that its duration does not reveal a registered email.
        background_tasks.add_task(services.mailer.send_mail, reset.mail)
    return PasswordResetResponse(reset_token=reset.reset_token)


@router.post("/confirm")
async def confirm_password_reset(
    confirmation: PasswordResetConfirmation, session_factory: SessionFactoryDependency
) -> AuthResponse:
    """Replace the password, revoke every token and passkey, and sign in. A refused code is a 400 `invalid_code`."""
    return await complete_reset(session_factory, confirmation)
