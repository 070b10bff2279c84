"""Settings from environment variables, validated at start. `.env.example` describes each."""

from pathlib import Path
from typing import Annotated, get_args

from cryptography.fernet import Fernet
from pydantic import AnyHttpUrl, Field, RedisDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from lightstack.connectors.capabilities import Service
from lightstack.connectors.http import DEFAULT_TIMEOUT_SECONDS

APP_RETURN_URL = "lightstack://link"


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, extra="ignore", frozen=True, hide_input_in_errors=True
    )


class Settings(EnvironmentSettings):
    database_url: str = Field(repr=False)
    public_url: AnyHttpUrl
    session_secret_key: SecretStr = Field(min_length=32)
    token_encryption_keys: Annotated[list[SecretStr], NoDecode] = Field(min_length=1)
    upload_directory: Path
    media_cache_directory: Path

    media_cache_max_bytes: int = Field(default=5 * 1024**3, ge=1)
    database_pool_size: int = Field(default=10, ge=1)
    trusted_proxy_count: int = Field(default=0, ge=0)
    link_return_urls: tuple[str, ...] = (APP_RETURN_URL,)
    websocket_origins: tuple[str, ...] = ()

    service_timeout_seconds: float = Field(default=DEFAULT_TIMEOUT_SECONDS, gt=0)
    failure_cache_seconds: float = Field(default=1, ge=0)
    flickr_hourly_call_limit: int = Field(default=3600, ge=1)
    guest_quota_share: float = Field(default=0.4, gt=0, le=1)
    account_quota_share: float = Field(default=0.8, gt=0, le=1)
    guest_requests_per_minute: int = Field(default=300, ge=1)
    account_requests_per_minute: int = Field(default=1200, ge=1)

    upload_staged_limit_bytes: int = Field(default=5 * 1024**3, ge=1)
    upload_lease_seconds: float = Field(default=60, gt=0)
    upload_retry_seconds: float = Field(default=10, ge=0)
    upload_orphan_seconds: float = Field(default=24 * 3600, ge=0)

    operator_email: str | None = None
    mail_server: str = "localhost"
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_use_tls: bool = True
    mail_sender: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, url: str) -> str:
        scheme, _, address = url.partition("://")
        if scheme not in {"postgresql", "postgresql+psycopg"}:
            raise ValueError("DATABASE_URL must start with postgresql://")
        return f"postgresql+psycopg://{address}"

    @field_validator("token_encryption_keys", mode="before")
    @classmethod
    def split_keys(cls, keys: object) -> object:
        return [key.strip() for key in keys.split(",")] if isinstance(keys, str) else keys

    @field_validator("token_encryption_keys")
    @classmethod
    def validate_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class ProductionSettings(Settings):
    redis_url: RedisDsn = Field(repr=False)


class ServiceSettings(EnvironmentSettings):
    """Each variable has its service as a prefix, as in `FLICKR_CLIENT_ID`."""

    client_id: str = ""
    client_secret: str = Field(default="", repr=False)
    base_url: str | None = None
    config_id: str | None = None


def load_service_settings() -> dict[Service, ServiceSettings]:
    """Return the settings of each service whose client id and secret are both set."""
    configured_services = {}
    for service in get_args(Service):
        prefix = f"{service.upper()}_"
        settings = ServiceSettings(_env_prefix=prefix)
        if bool(settings.client_id) != bool(settings.client_secret):
            raise ValueError(f"Set both {prefix}CLIENT_ID and {prefix}CLIENT_SECRET, or neither")
        if settings.client_id:
            configured_services[service] = settings
    return configured_services
