from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, SecretStr, StringConstraints
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Read from environment variables of the same names in upper case."""

    database_url: Annotated[str, StringConstraints(pattern=r"^postgres(ql)?://")]
    media_directory: Path
    # Without it the admin routes are closed.
    editor_token: Annotated[SecretStr, Field(min_length=32)] | None = None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
