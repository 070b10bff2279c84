"""Session tokens. Each opens one account, and is checked against that account's row."""

from datetime import timedelta
from functools import lru_cache

from flask import request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import SecretStr
from sqlalchemy import update

from lightstack.accounts.models import LinkedAccount
from lightstack.accounts.snapshot import AccountSnapshot, load_account
from lightstack.connectors.errors import TokenExpiredError, TokenRevokedError
from lightstack.database import get_current_time
from lightstack.errors import UnauthorizedError
from lightstack.extensions import db
from lightstack.runtime import get_settings

DECODED_TOKEN_CACHE_SIZE = 4096
LAST_USED_PRECISION = timedelta(days=1)
_TOKEN_ACCOUNT_ID_KEY = "lightstack.token_account_id"
_ACCOUNT_KEY = "lightstack.account"


def get_token_account_id() -> str | None:
    """Return the account id in the request's bearer token, or None without a valid token."""
    if _TOKEN_ACCOUNT_ID_KEY not in request.environ:
        authorization = request.authorization
        token = authorization.token if authorization and authorization.type == "bearer" else None
        request.environ[_TOKEN_ACCOUNT_ID_KEY] = _decode_account_id(token) if token else None
    account_id: str | None = request.environ[_TOKEN_ACCOUNT_ID_KEY]
    return account_id


def get_optional_account() -> AccountSnapshot | None:
    """Return None for a guest, who sends no `account` parameter."""
    return require_account() if "account" in request.args else None


def require_account(*, allow_inactive: bool = False) -> AccountSnapshot:
    """Return the account in the `account` parameter, which the bearer token must open."""
    if _ACCOUNT_KEY not in request.environ:
        account_id = request.args.get("account")
        request.environ[_ACCOUNT_KEY] = _open_account(get_token_account_id(), account_id)
    account: AccountSnapshot = request.environ[_ACCOUNT_KEY]
    if not allow_inactive:
        ensure_active(account)
    return account


def guard_account_parameter() -> None:
    """Run before every route, so that none reads a body or a cache for an unopened account.

    The account routes check tokens themselves, because they accept a removed account's token.
    """
    is_guarded = request.blueprint not in {None, "accounts"} and request.method != "OPTIONS"
    if is_guarded and "account" in request.args:
        require_account(allow_inactive=True)


def authenticate(token: str, account_id: str) -> AccountSnapshot:
    """Open an account, active or not, with a token that arrived outside an HTTP header."""
    return _open_account(_decode_account_id(token), account_id)


def ensure_active(account: AccountSnapshot) -> None:
    if account.status == "expired":
        raise TokenExpiredError(detail="The account's status is expired")
    if account.status == "revoked":
        raise TokenRevokedError(detail="The account's status is revoked")


def _decode_account_id(token: str) -> str | None:
    return _decode_with_key(token, get_settings().session_secret_key)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def _decode_with_key(token: str, _secret_key: SecretStr) -> str | None:
    """Tokens never expire, so the result depends only on the token and the app's secret key."""
    try:
        return str(decode_token(token)["sub"])
    except (JWTExtendedException, PyJWTError):
        return None


def _open_account(token_account_id: str | None, account_id: str | None) -> AccountSnapshot:
    if token_account_id is None or token_account_id != account_id:
        raise UnauthorizedError("The request needs `account` and that account's bearer token")
    account = load_account(token_account_id)
    if account is None:
        raise UnauthorizedError("The account has been removed")
    _record_use(account)
    return account


def _record_use(account: AccountSnapshot) -> None:
    now = get_current_time()
    if now - account.last_used_at < LAST_USED_PRECISION:
        return
    with db.engine.begin() as connection:
        connection.execute(
            update(LinkedAccount).where(LinkedAccount.id == account.id).values(last_used_at=now)
        )
