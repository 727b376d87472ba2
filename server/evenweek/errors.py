import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from evenweek.database import TRANSIENT_DATABASE_ERRORS
from evenweek.schemas import ApiModel

MAX_REPORTED_FIELD_COUNT = 10

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(HTTPException):
    def __init__(self, status: HTTPStatus, code: str, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(status, message, headers)
        self.code = code


def format_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field without echoing its value, which can be a password."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'content'}: {error['msg']}"
        for error in errors[:MAX_REPORTED_FIELD_COUNT]
    )


def create_error_response(status: int, code: str, message: str, headers: Mapping[str, str] | None = None) -> Response:
    body = ErrorResponse(code=code, message=message).model_dump_json()
    return Response(body, status, headers, media_type="application/json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return create_error_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        message = format_validation_errors(error.errors())
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)

    # Starlette raises the error again afterwards, and Uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "unexpected server error")

    for error_type in TRANSIENT_DATABASE_ERRORS:
        app.add_exception_handler(error_type, handle_transient_error)


async def handle_transient_error(_request: Request, error: Exception) -> Response:
    logger.warning("PostgreSQL is unavailable (%s)", type(error.__cause__ or error).__name__)
    message = "database is unavailable, retry later"
    return create_error_response(HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", message)
