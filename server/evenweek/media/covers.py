"""Public images of catalog recipes. A replaced cover stays, because plans and offline phones keep its URL."""

from pathlib import Path

from evenweek.media.files import build_file_name, write_file_atomically

COVER_URL_PREFIX = "/media/covers/"


def get_cover_path(media_directory: Path, file_name: str) -> Path:
    return media_directory / "covers" / file_name


def store_cover(media_directory: Path, webp_bytes: bytes) -> str:
    """Return the cover's URL."""
    file_name = build_file_name(webp_bytes)
    write_file_atomically(get_cover_path(media_directory, file_name), webp_bytes)
    return COVER_URL_PREFIX + file_name


def is_stored_cover(media_directory: Path, url: str) -> bool:
    _, _, file_name = url.rpartition("/")
    return url == COVER_URL_PREFIX + file_name and get_cover_path(media_directory, file_name).is_file()
