import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from evenweek.auth.dependencies import get_detached_account
from evenweek.database import TRANSIENT_DATABASE_ERRORS, SessionFactory
from evenweek.errors import ApiError
from evenweek.sync.notifications import ChangeRelay
from evenweek.sync.schemas import SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10


async def serve_socket(websocket: WebSocket, session_factory: SessionFactory, relay: ChangeRelay) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await send_notifications(websocket, session_factory, relay, await receive_token(websocket))
        except (ApiError, TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except TRANSIENT_DATABASE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    """The token arrives in the first message, because a URL ends up in proxy logs."""
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketAuthentication.model_validate_json(message.get("text") or "").token


async def send_notifications(
    websocket: WebSocket, session_factory: SessionFactory, relay: ChangeRelay, token: str
) -> None:
    """Return when the phone disconnects, and raise ApiError once `token` is no longer valid.

    The first notification goes out at once, to cover changes made while the phone was not connected.
    """
    account = await get_detached_account(session_factory, token)
    with relay.subscribe(account.id) as subscription:
        # The phone sends nothing after its token, so the next message is the disconnect.
        disconnect_task = asyncio.create_task(websocket.receive())
        disconnect_task.add_done_callback(lambda _task: subscription.event.set())
        try:
            while not disconnect_task.done():
                await websocket.send_json({"type": "changed"})
                if subscription.needs_token_check:
                    subscription.needs_token_check = False
                    await get_detached_account(session_factory, token)
                await subscription.event.wait()
                subscription.event.clear()
        finally:
            disconnect_task.cancel()
