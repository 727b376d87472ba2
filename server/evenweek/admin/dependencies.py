import secrets
from http import HTTPStatus

from evenweek.auth.dependencies import BearerToken
from evenweek.errors import ApiError
from evenweek.settings import SettingsDependency


async def require_editor(token: BearerToken, settings: SettingsDependency) -> None:
    """Guard an admin router: `APIRouter(dependencies=[Depends(require_editor)])`."""
    if settings.editor_token is None:
        raise ApiError(HTTPStatus.FORBIDDEN, "editor_api_disabled", "EDITOR_TOKEN is not set on this server")
    # compare_digest accepts non-ASCII input only as bytes.
    if not secrets.compare_digest(token.encode(), settings.editor_token.get_secret_value().encode()):
        raise ApiError(HTTPStatus.FORBIDDEN, "invalid_editor_token", "bearer token is not the editor token")
