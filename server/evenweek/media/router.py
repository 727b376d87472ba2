from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse
from pydantic import StringConstraints

from evenweek.auth.dependencies import CurrentAccount, DetachedAccount
from evenweek.database import SessionDependency
from evenweek.errors import ApiError
from evenweek.media.covers import get_cover_path
from evenweek.media.files import FILE_NAME_PATTERN
from evenweek.media.images import convert_upload
from evenweek.media.photos import get_photo_directory, store_photo
from evenweek.media.schemas import UploadResponse
from evenweek.settings import SettingsDependency

COVER_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}
PHOTO_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}

FileName = Annotated[str, StringConstraints(pattern=FILE_NAME_PATTERN)]

router = APIRouter(prefix="/media", tags=["media"])


class WebpResponse(FileResponse):
    media_type = "image/webp"


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_photo(
    file: UploadFile, account: DetachedAccount, session: SessionDependency, settings: SettingsDependency
) -> UploadResponse:
    # The session takes its connection after this, so uploads that wait to be decoded do not exhaust the pool.
    webp_bytes = await convert_upload(file)
    return UploadResponse(url=await store_photo(session, settings.media_directory, account.id, webp_bytes))


@router.get("/photos/{file_name}", response_class=WebpResponse)
def get_photo(file_name: FileName, account: CurrentAccount, settings: SettingsDependency) -> WebpResponse:
    return create_image_response(get_photo_directory(settings.media_directory, account.id) / file_name, PHOTO_HEADERS)


@router.get("/covers/{file_name}", response_class=WebpResponse)
def get_cover(file_name: FileName, settings: SettingsDependency) -> WebpResponse:
    return create_image_response(get_cover_path(settings.media_directory, file_name), COVER_HEADERS)


def create_image_response(path: Path, headers: dict[str, str]) -> WebpResponse:
    if not path.is_file():
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", f"image {path.name} does not exist")
    return WebpResponse(path, headers=headers, media_type=WebpResponse.media_type)
