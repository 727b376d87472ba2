"""Logs without personal data: no IP addresses, URLs, headers, bodies or exception messages."""

import copy
import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Prints the type and frames of an exception but not its message, which can quote an email or a record."""

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        if isinstance(record.args, tuple):
            record.args = tuple(type(arg).__name__ if isinstance(arg, BaseException) else arg for arg in record.args)
        if record.exc_info and record.exc_info[1]:
            record.exc_text = format_redacted_traceback(record.exc_info[1])
        return super().format(record)


def format_redacted_traceback(error: BaseException) -> str:
    errors = [error]
    # The loop also visits the errors that it appends.
    for visited_error in errors:
        errors.extend([cause for cause in list_causes(visited_error) if cause not in errors])
    return "\n".join(
        f"Traceback (most recent call last):\n{''.join(traceback.format_tb(chained_error.__traceback__))}"
        f"{type(chained_error).__module__}.{type(chained_error).__qualname__}"
        for chained_error in reversed(errors)
    )


def list_causes(error: BaseException) -> list[BaseException]:
    if isinstance(error, BaseExceptionGroup):
        return list(error.exceptions)
    cause = error.__cause__ or error.__context__
    return [cause] if cause else []


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "INFO"},
    # At INFO, Uvicorn logs the client address and query string of every request and WebSocket.
    "loggers": {"uvicorn": {"level": "WARNING"}},
}
