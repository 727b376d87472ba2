from collections.abc import AsyncIterator
from typing import Annotated

from anyio import Semaphore
from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.locking import AccountDeletedError
from evenweek.accounts.models import Account
from evenweek.auth.dependencies import DetachedAccount
from evenweek.database import SessionFactoryDependency
from evenweek.export.service import stream_export

EXPORT_HEADERS = {"Content-Disposition": 'attachment; filename="evenweek-export.json"', "Cache-Control": "no-store"}

# An export holds a pooled connection until its client has read it, so slow clients must not take the whole pool.
export_semaphore = Semaphore(4)

router = APIRouter(tags=["accounts"])


async def begin_snapshot(session_factory: SessionFactoryDependency) -> AsyncIterator[AsyncSession]:
    """Yield a transaction that sees no later write, and that ends after the response has been sent."""
    async with export_semaphore, session_factory() as session:
        connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        await connection.execute(text("SET LOCAL TIME ZONE 'UTC'"))
        yield session


@router.get("/export")
async def export_account(
    account: DetachedAccount, session: Annotated[AsyncSession, Depends(begin_snapshot)]
) -> StreamingResponse:
    """Every record of the member as one JSON document, which docs/accounts.md describes."""
    # This first query fixes the snapshot.
    if await session.get(Account, account.id) is None:
        raise AccountDeletedError
    return StreamingResponse(stream_export(session, account), headers=EXPORT_HEADERS, media_type="application/json")
