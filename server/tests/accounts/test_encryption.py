import json
from dataclasses import replace

from cryptography.fernet import Fernet
from flask import Flask
from pydantic import SecretStr

from dev.backends import create_memory_backends
from lightstack.accounts.encryption import decrypt_credentials
from lightstack.accounts.models import LinkedAccount
from lightstack.app import create_app
from lightstack.config import Settings
from lightstack.connectors.identity import Credentials
from lightstack.extensions import db
from tests.support.api_client import AccountClient, read_json


def load_credentials(app: Flask, account_id: str) -> tuple[bytes, Credentials]:
    with app.app_context():
        stored_bytes = db.session.get_one(LinkedAccount, account_id).encrypted_credentials
        return stored_bytes, decrypt_credentials(stored_bytes)


def create_app_with_keys(settings: Settings, keys: list[SecretStr]) -> Flask:
    new_settings = settings.model_copy(update={"token_encryption_keys": keys})
    return create_app(new_settings, create_memory_backends(), {})


def test_service_token_is_not_stored_in_the_clear(app: Flask, owner: AccountClient) -> None:
    stored_bytes, credentials = load_credentials(app, owner.id)

    assert credentials.access_token.encode() not in stored_bytes


def test_service_token_is_not_sent_to_the_phone(app: Flask, owner: AccountClient) -> None:
    _, credentials = load_credentials(app, owner.id)

    assert credentials.access_token not in json.dumps([owner.account, owner.get_json("/accounts")])


def test_old_key_is_not_needed_after_rotation(
    app: Flask, settings: Settings, owner: AccountClient
) -> None:
    _, expected_credentials = load_credentials(app, owner.id)
    new_key = SecretStr(Fernet.generate_key().decode())
    rotating_app = create_app_with_keys(settings, [new_key, *settings.token_encryption_keys])

    rotating_app.test_cli_runner().invoke(args=["accounts", "rotate-keys"])

    _, credentials = load_credentials(create_app_with_keys(settings, [new_key]), owner.id)
    assert credentials == expected_credentials


def test_missing_key_gives_503_and_keeps_the_account(app: Flask, owner: AccountClient) -> None:
    with app.app_context():
        account = db.session.get_one(LinkedAccount, owner.id)
        account.encrypted_credentials = Fernet(Fernet.generate_key()).encrypt(b"{}")
        db.session.commit()

    assert "TOKEN_ENCRYPTION_KEYS" in read_json(owner.get("/photos"), 503)["detail"]
    assert owner.get_json("/accounts")["items"][0]["status"] == "active"


def test_session_token_is_refused_after_the_secret_key_changes(
    settings: Settings, owner: AccountClient
) -> None:
    assert owner.get("/accounts").status_code == 200
    new_settings = settings.model_copy(update={"session_secret_key": SecretStr("n" * 32)})
    client = create_app(new_settings, create_memory_backends(), {}).test_client()

    assert replace(owner, client=client).get("/accounts").status_code == 401
