"""Encryption at rest. The first key of `TOKEN_ENCRYPTION_KEYS` encrypts; any of them decrypts."""

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from pydantic import TypeAdapter
from sqlalchemy import select

from lightstack.accounts.models import LinkedAccount
from lightstack.connectors.errors import ServiceMisconfiguredError
from lightstack.connectors.identity import Credentials
from lightstack.extensions import db
from lightstack.runtime import get_settings

_credentials_adapter = TypeAdapter(Credentials)


def create_cipher() -> MultiFernet:
    keys = get_settings().token_encryption_keys
    return MultiFernet([Fernet(key.get_secret_value()) for key in keys])


def encrypt_credentials(credentials: Credentials) -> bytes:
    return create_cipher().encrypt(_credentials_adapter.dump_json(credentials))


def decrypt_credentials(encrypted_credentials: bytes) -> Credentials:
    try:
        return _credentials_adapter.validate_json(create_cipher().decrypt(encrypted_credentials))
    except InvalidToken as error:
        detail = "No key in TOKEN_ENCRYPTION_KEYS decrypts an account's service token"
        raise ServiceMisconfiguredError(detail=detail) from error


def rotate_credentials() -> int:
    """Encrypt every account's credentials with the first key, and return the account count."""
    account_ids = db.session.scalars(select(LinkedAccount.id)).all()
    for account_id in account_ids:
        # The row lock keeps a concurrent token refresh from being overwritten.
        account = db.session.get(LinkedAccount, account_id, with_for_update=True)
        if account is not None:
            credentials = decrypt_credentials(account.encrypted_credentials)
            account.encrypted_credentials = encrypt_credentials(credentials)
        db.session.commit()
    return len(account_ids)
