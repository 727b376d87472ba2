from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from evenweek.accounts.models import Account
from evenweek.auth.tokens import authenticate_token
from evenweek.database import SessionDependency


async def get_bearer_token(authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]) -> str:
    return authorization.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_account(session: SessionDependency, token: BearerToken) -> Account:
    return await authenticate_token(session, token)


CurrentAccount = Annotated[Account, Depends(get_current_account)]
