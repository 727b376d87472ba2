from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter
from fastapi.responses import FileResponse
from pydantic import StringConstraints

from evenweek.errors import ApiError
from evenweek.media.covers import get_cover_path
from evenweek.media.files import FILE_NAME_PATTERN
from evenweek.settings import SettingsDependency

COVER_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

FileName = Annotated[str, StringConstraints(pattern=FILE_NAME_PATTERN)]

router = APIRouter(prefix="/media", tags=["media"])


class WebpResponse(FileResponse):
    media_type = "image/webp"


@router.get("/covers/{file_name}", response_class=WebpResponse)
def get_cover(file_name: FileName, settings: SettingsDependency) -> WebpResponse:
    return create_image_response(get_cover_path(settings.media_directory, file_name), COVER_HEADERS)


def create_image_response(path: Path, headers: dict[str, str]) -> WebpResponse:
    if not path.is_file():
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", f"image {path.name} does not exist")
    return WebpResponse(path, headers=headers, media_type=WebpResponse.media_type)
