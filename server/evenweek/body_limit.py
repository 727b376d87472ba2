from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from evenweek.errors import ApiError
from evenweek.media.images import MAX_IMAGE_BYTES

MAX_JSON_BODY_BYTES = 4 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024
UPLOAD_PATHS = {"/media", "/admin/media"}


class BodyLimitMiddleware:
    """Refuses an oversized request body without buffering it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = get_max_body_bytes(scope)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def get_max_body_bytes(scope: Scope) -> int:
    route_path = scope["path"].removeprefix(scope.get("root_path", ""))
    return MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES if route_path in UPLOAD_PATHS else MAX_JSON_BODY_BYTES


def check_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        message = f"request body must be at most {max_bytes} bytes, received {byte_count}"
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message)
