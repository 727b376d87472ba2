import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from evenweek.accounts.models import Account
from evenweek.auth.dependencies import get_detached_account
from evenweek.database import TRANSIENT_DATABASE_ERRORS, SessionFactory
from evenweek.errors import ApiError
from evenweek.sync.notifications import ChangeRelay
from evenweek.sync.schemas import SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10


async def serve_socket(websocket: WebSocket, session_factory: SessionFactory, relay: ChangeRelay) -> None:
    await websocket.accept()
    try:
        account = await authenticate_socket(websocket, session_factory)
    except WebSocketDisconnect:
        return
    except (ApiError, TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    except TRANSIENT_DATABASE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return

    with relay.subscribe(account.id) as change_event:
        sender = asyncio.create_task(send_notifications(websocket, change_event))
        try:
            # The phone sends nothing after its token, so the next message is the disconnect.
            await websocket.receive()
        finally:
            sender.cancel()


async def authenticate_socket(websocket: WebSocket, session_factory: SessionFactory) -> Account:
    """The token arrives in the first message, because a URL ends up in proxy logs."""
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    authentication = SocketAuthentication.model_validate_json(message.get("text") or "")
    return await get_detached_account(session_factory, authentication.token)


async def send_notifications(websocket: WebSocket, change_event: asyncio.Event) -> None:
    """The first notification goes out at once, to cover changes made while the phone was not connected."""
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_json({"type": "changed"})
            await change_event.wait()
            change_event.clear()
