import os

import pytest
from cryptography.fernet import Fernet
from pydantic import ValidationError

from lightstack.config import ProductionSettings, load_service_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/lightstack",
    "REDIS_URL": "redis://localhost/0",
    "PUBLIC_URL": "https://api.example.com",
    "SESSION_SECRET_KEY": "s" * 32,
    "TOKEN_ENCRYPTION_KEYS": ",".join(Fernet.generate_key().decode() for _ in range(2)),
    "UPLOAD_DIRECTORY": "uploads",
    "MEDIA_CACHE_DIRECTORY": "media",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch: pytest.MonkeyPatch) -> dict[str, str]:
    variables = dict(REQUIRED_VARIABLES)
    monkeypatch.setattr(os, "environ", variables)
    return variables


def test_plain_database_url_selects_psycopg() -> None:
    assert ProductionSettings().database_url == "postgresql+psycopg://localhost/lightstack"


def test_encryption_keys_are_separated_by_commas() -> None:
    assert len(ProductionSettings().token_encryption_keys) == 2


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_refuses_to_start_without(environment: dict[str, str], name: str) -> None:
    del environment[name]

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


@pytest.mark.parametrize("name", ["SESSION_SECRET_KEY", "TOKEN_ENCRYPTION_KEYS", "DATABASE_URL"])
def test_invalid_secret_is_named_but_not_shown(environment: dict[str, str], name: str) -> None:
    environment[name] = "invalid-secret"

    with pytest.raises(ValidationError, match=name.lower()) as raised:
        ProductionSettings()

    assert "invalid-secret" not in str(raised.value)


def test_service_is_configured_by_its_id_and_secret(environment: dict[str, str]) -> None:
    environment |= {"FLICKR_CLIENT_ID": "id", "FLICKR_CLIENT_SECRET": "secret"}

    assert list(load_service_settings()) == ["flickr"]


def test_client_id_without_its_secret_is_refused(environment: dict[str, str]) -> None:
    environment["FLICKR_CLIENT_ID"] = "id"

    with pytest.raises(ValueError, match="FLICKR_CLIENT_SECRET"):
        load_service_settings()
