from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket

from evenweek.auth.dependencies import CurrentAccount
from evenweek.database import SessionDependency, SessionFactoryDependency
from evenweek.sync.schemas import SyncRequest, SyncResponse
from evenweek.sync.service import exchange_changes
from evenweek.sync.websocket import serve_socket

MAX_PULL_COUNT = 1000

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("", response_model=SyncResponse)
async def sync_records(
    request: SyncRequest,
    account: CurrentAccount,
    session: SessionDependency,
    limit: Annotated[int, Query(ge=1, le=MAX_PULL_COUNT)] = MAX_PULL_COUNT,
) -> Response:
    """Push local changes, and pull up to `limit` changes made since the cursor."""
    result = await exchange_changes(session, account, request, limit)
    return Response(result.to_json(), media_type="application/json")


@router.websocket("/notifications")
async def stream_notifications(websocket: WebSocket, session_factory: SessionFactoryDependency) -> None:
    await serve_socket(websocket, session_factory, websocket.state.change_relay)
