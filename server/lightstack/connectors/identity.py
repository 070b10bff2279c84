"""Records of signing in and of acting as a linked account."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime


@dataclass(frozen=True, kw_only=True)
class Credentials:
    """Stored encrypted. `extra` holds service-specific values, such as an API host."""

    access_token: str = field(repr=False)
    token_secret: str | None = field(default=None, repr=False)
    refresh_token: str | None = field(default=None, repr=False)
    expires_at: datetime | None = None
    extra: Mapping[str, str] = field(default_factory=dict, repr=False)


@dataclass(frozen=True, kw_only=True)
class RemoteAccount:
    """The linked account on whose behalf a connector calls its service."""

    account_id: str
    remote_user_id: str
    display_name: str
    credentials: Credentials


@dataclass(frozen=True, kw_only=True)
class LinkRequest:
    """`lookup_key` is the value of `state` or `oauth_token` that the callback will carry.

    `secrets` (a PKCE verifier, a request token's secret) is kept encrypted until the callback.
    """

    authorize_url: str
    lookup_key: str
    secrets: Mapping[str, str] = field(default_factory=dict, repr=False)


@dataclass(frozen=True, kw_only=True)
class LinkCallback:
    """`parameters` is the callback's query string; `secrets` comes from the `LinkRequest`."""

    callback_url: str
    parameters: Mapping[str, str] = field(repr=False)
    secrets: Mapping[str, str] = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class RemoteIdentity:
    remote_user_id: str
    display_name: str
    credentials: Credentials
    avatar_url: str | None = None
    first_added_at: datetime | None = None
    non_public_photo_limit: int | None = None
