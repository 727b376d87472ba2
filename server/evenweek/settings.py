import os
import sys
from collections.abc import Mapping
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Any, Literal, Self, TypeVar
from urllib.parse import urlsplit

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    IPvAnyNetwork,
    SecretStr,
    StringConstraints,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_at_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


def check_writable_directory(path: Path) -> Path:
    if not path.is_dir() or not os.access(path, os.W_OK):
        raise ValueError(f"{path} must be an existing, writable directory")
    return path


def check_url_port(url: str) -> str:
    """An unescaped special character in the password ends up in the port, and the drivers' errors would quote it."""
    try:
        _ = urlsplit(url).port
    except ValueError:
        raise ValueError("URL must have a numeric port and a percent-encoded password") from None
    return url


ItemT = TypeVar("ItemT")
CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(split_at_commas)]
WritableDirectory = Annotated[Path, AfterValidator(check_writable_directory)]
DatabaseUrl = Annotated[str, StringConstraints(pattern=r"^postgres(ql)?://"), AfterValidator(check_url_port)]
RedisUrl = Annotated[str, StringConstraints(pattern=r"^rediss?://[^/]+(/[0-9]*)?$"), AfterValidator(check_url_port)]
Port = Annotated[int, Field(ge=1, le=65535)]
DomainName = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]+(\.[a-z0-9-]+)*$")]
SecureOrigin = Annotated[str, StringConstraints(pattern=r"^(https://[a-z0-9.-]+|http://localhost)(:[0-9]+)?$")]
AppleAppId = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$")]
Sha256Fingerprint = Annotated[str, StringConstraints(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class EnvironmentSettings(BaseSettings):
    """Read from environment variables of the same names in upper case."""

    # The values hold credentials, which a validation error must not print.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class StorageSettings(DatabaseSettings):
    # It has to exist, so that a mistyped path or an unmounted volume is noticed at start.
    media_directory: WritableDirectory


class Settings(StorageSettings):
    deletion_log_directory: WritableDirectory
    # Without it the admin routes are closed.
    editor_token: Annotated[SecretStr, Field(min_length=32)] | None = None
    # Raises every per-IP rate limit, for a network where many members share one address.
    ip_rate_limit_multiplier: int = Field(default=1, ge=1)

    passkey_domain: DomainName
    # Defaults to https://PASSKEY_DOMAIN.
    passkey_origin: SecureOrigin | None = None
    ios_app_ids: CommaSeparated[AppleAppId] = Field(default_factory=list)
    android_package_name: str | None = None
    android_certificate_fingerprints: CommaSeparated[Sha256Fingerprint] = Field(default_factory=list)

    @model_validator(mode="after")
    def validate_android_app(self) -> Self:
        if bool(self.android_package_name) != bool(self.android_certificate_fingerprints):
            raise ValueError("ANDROID_PACKAGE_NAME and ANDROID_CERTIFICATE_FINGERPRINTS must be set together")
        return self


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    # Defaults to the standard port of smtp_encryption.
    smtp_port: Port | None = None
    smtp_encryption: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr

    @model_validator(mode="after")
    def validate_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_password is not None and self.smtp_encryption == "none":
            raise ValueError("SMTP_ENCRYPTION must be starttls or tls when SMTP_PASSWORD is set")
        return self


class ProductionSettings(Settings, SmtpSettings):
    """Adds the settings that the development entry does not need."""

    redis_url: RedisUrl
    api_host: str = "127.0.0.1"
    api_port: Port = 8000
    api_worker_count: int = Field(default=1, ge=1)
    # Only these peers can set the client address, with X-Forwarded-For.
    trusted_proxies: CommaSeparated[IPvAnyNetwork] = Field(default=[ip_network("127.0.0.1"), ip_network("::1")])


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsT], overrides: Mapping[str, Any] = {}) -> SettingsT:
    """Exit with one line that names each missing or invalid environment variable."""
    try:
        return settings_type(**overrides)
    except ValidationError as error:
        messages = [
            f"{str(details['loc'][0]).upper()}: {details['msg']}" if details["loc"] else details["msg"]
            for details in error.errors()
        ]
        sys.exit(f"Invalid settings: {'; '.join(messages)}")


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
