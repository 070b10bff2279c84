"""The three steps of a sign-in, for any protocol: start, callback and completion."""

import hashlib
import secrets
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from pydantic import TypeAdapter
from sqlalchemy import delete, update

from lightstack.accounts.encryption import create_cipher
from lightstack.accounts.lifecycle import SavedAccount, save_account
from lightstack.accounts.models import PendingLink
from lightstack.connectors.capabilities import Service
from lightstack.connectors.identity import LinkCallback, RemoteIdentity
from lightstack.database import get_current_time
from lightstack.errors import ApiError
from lightstack.extensions import db
from lightstack.runtime import get_connector, get_settings

CALLBACK_PATH = "/accounts/link/callback"
LINK_LIFETIME = timedelta(minutes=10)

_secrets_adapter = TypeAdapter(dict[str, str])
_identities_adapter = TypeAdapter(list[RemoteIdentity])


@dataclass(frozen=True)
class StartedLink:
    authorize_url: str
    link_secret: str


@dataclass(frozen=True)
class IdentityChoice:
    display_name: str
    authorization_code: str


def start_link(service: Service, return_url: str, user_id: str | None) -> StartedLink:
    link_request = get_connector(service).start_link(_get_callback_url())
    link_secret = secrets.token_urlsafe()
    payload = _secrets_adapter.dump_json(dict(link_request.secrets))
    db.session.add(
        PendingLink(
            user_id=user_id,
            service=service,
            return_url=return_url,
            link_secret_hash=_hash_secret(link_secret),
            lookup_key_hash=_hash_secret(link_request.lookup_key),
            encrypted_payload=create_cipher().encrypt(payload),
            expires_at=get_current_time() + LINK_LIFETIME,
        )
    )
    db.session.commit()
    return StartedLink(link_request.authorize_url, link_secret)


def claim_pending_link(lookup_key: str) -> PendingLink | None:
    """Clear the link's lookup key, so that its callback is handled only once."""
    pending_link = db.session.scalar(
        update(PendingLink)
        .where(PendingLink.lookup_key_hash == _hash_secret(lookup_key))
        .where(PendingLink.expires_at > get_current_time())
        .values(lookup_key_hash=None)
        .returning(PendingLink)
    )
    db.session.commit()
    return pending_link


def exchange_callback(
    pending_link: PendingLink, parameters: Mapping[str, str]
) -> list[IdentityChoice]:
    """Return an authorization code, `<secret>.<index>`, for each identity of the sign-in."""
    cipher = create_cipher()
    callback = LinkCallback(
        callback_url=_get_callback_url(),
        parameters=parameters,
        secrets=_secrets_adapter.validate_json(cipher.decrypt(pending_link.encrypted_payload)),
    )
    identities = list(get_connector(pending_link.service).finish_link(callback))
    code_secret = secrets.token_urlsafe()
    db.session.execute(
        update(PendingLink)
        .where(PendingLink.id == pending_link.id)
        .values(
            authorization_code_hash=_hash_secret(code_secret),
            encrypted_payload=cipher.encrypt(_identities_adapter.dump_json(identities)),
        )
    )
    db.session.commit()
    return [
        IdentityChoice(identity.display_name, f"{code_secret}.{index}")
        for index, identity in enumerate(identities)
    ]


def complete_link(authorization_code: str, link_secret: str, user_id: str | None) -> SavedAccount:
    code_secret, _, identity_index = authorization_code.partition(".")
    pending_link = db.session.scalar(
        delete(PendingLink)
        .where(PendingLink.authorization_code_hash == _hash_secret(code_secret))
        .where(PendingLink.link_secret_hash == _hash_secret(link_secret))
        .where(PendingLink.expires_at > get_current_time())
        .returning(PendingLink)
    )
    identity = _find_identity(pending_link, identity_index) if pending_link else None
    if pending_link is None or identity is None:
        raise ApiError(
            HTTPStatus.BAD_REQUEST,
            "link_invalid",
            "This sign-in has expired. Try again.",
            detail="authorizationCode is unknown, used or expired, or linkSecret does not match",
        )
    return save_account(user_id or pending_link.user_id, pending_link.service, identity)


def _find_identity(pending_link: PendingLink, identity_index: str) -> RemoteIdentity | None:
    payload = create_cipher().decrypt(pending_link.encrypted_payload)
    identities = _identities_adapter.validate_json(payload)
    return {str(index): identity for index, identity in enumerate(identities)}.get(identity_index)


def _get_callback_url() -> str:
    return get_settings().build_public_url(CALLBACK_PATH)


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
