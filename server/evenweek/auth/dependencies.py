from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from evenweek.accounts.models import Account
from evenweek.auth.tokens import authenticate_token
from evenweek.database import SessionDependency, SessionFactoryDependency


async def get_bearer_token(authorization: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]) -> str:
    return authorization.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_account(session: SessionDependency, token: BearerToken) -> Account:
    return await authenticate_token(session, token)


CurrentAccount = Annotated[Account, Depends(get_current_account)]


async def get_detached_account(session_factory: SessionFactoryDependency, token: BearerToken) -> Account:
    async with session_factory.begin() as session:
        return await authenticate_token(session, token)


# For a route that must not hold a pooled connection from its start, because it is slow or opens its own transactions.
DetachedAccount = Annotated[Account, Depends(get_detached_account)]
