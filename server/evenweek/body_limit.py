from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from evenweek.errors import ApiError

MAX_JSON_BODY_BYTES = 4 * 1024 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized request body without buffering it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_JSON_BODY_BYTES:
        message = f"request body must be at most {MAX_JSON_BODY_BYTES} bytes, received {byte_count}"
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message)
