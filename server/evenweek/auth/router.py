from http import HTTPStatus

from fastapi import APIRouter

from evenweek.accounts.service import create_account
from evenweek.auth.dependencies import BearerToken
from evenweek.auth.passwords import hash_password
from evenweek.auth.schemas import AuthResponse, Credentials
from evenweek.auth.service import authenticate_credentials
from evenweek.auth.tokens import issue_token, revoke_token
from evenweek.database import SessionDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=HTTPStatus.CREATED)
async def sign_up(credentials: Credentials, session: SessionDependency) -> AuthResponse:
    account = await create_account(session, credentials.email, await hash_password(credentials.password))
    return issue_token(session, account)


@router.post("/login")
async def log_in(credentials: Credentials, session: SessionDependency) -> AuthResponse:
    return issue_token(session, await authenticate_credentials(session, credentials))


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(token: BearerToken, session: SessionDependency) -> None:
    await revoke_token(session, token)
