from http import HTTPStatus

from evenweek.accounts.models import Account
from evenweek.errors import ApiError


def format_cursor(account: Account, version: int) -> str:
    return f"{account.sync_epoch.hex}.{version}"


def parse_cursor(account: Account, cursor: str | None) -> int:
    """Return the last version that the phone has pulled."""
    if cursor is None:
        return 0
    epoch, version = cursor.split(".")
    if epoch != account.sync_epoch.hex or int(version) > account.sync_version:
        message = "cursor predates a database restore: push every record and pull with a null cursor"
        raise ApiError(HTTPStatus.CONFLICT, "cursor_expired", message)
    return int(version)
