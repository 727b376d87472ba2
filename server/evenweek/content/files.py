import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from evenweek.errors import format_validation_errors

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"

ContentT = TypeVar("ContentT")


class ContentError(Exception):
    def __init__(self, path: Path, reason: str) -> None:
        super().__init__(f"{path}: {reason}")


def list_content_files(directory: Path) -> list[Path]:
    paths = sorted(directory.glob("*.toml"))
    # Loading an empty directory would remove every bundled row.
    if not paths:
        raise ContentError(directory, "directory has no .toml file")
    return paths


def read_content_file(path: Path, content_type: type[ContentT]) -> ContentT:
    try:
        content = tomllib.loads(path.read_text(encoding="utf-8"))
        return TypeAdapter(content_type).validate_python(content)
    except ValidationError as error:
        raise ContentError(path, format_validation_errors(error.errors())) from error
    except (tomllib.TOMLDecodeError, UnicodeDecodeError) as error:
        raise ContentError(path, str(error)) from error
