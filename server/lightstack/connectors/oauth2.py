"""OAuth 2 (RFC 6749): the authorisation code flow with PKCE, and token refresh."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, timedelta
from secrets import token_urlsafe
from typing import Literal, Protocol, runtime_checkable

import httpx2
from authlib.oauth2 import ClientAuth, OAuth2Client
from authlib.oauth2.rfc6749.parameters import prepare_token_request

from lightstack.connectors.errors import (
    LinkDeniedError,
    LinkFailedError,
    ServiceMisconfiguredError,
    TokenRevokedError,
)
from lightstack.connectors.http import (
    JsonObject,
    parse_json_object,
    raise_for_outage,
    translate_parse_errors,
    translate_transport_errors,
)
from lightstack.connectors.identity import Credentials, LinkCallback, LinkRequest
from lightstack.connectors.protocols import ConnectorContext

_TOKEN_REQUEST_HEADERS = {
    "Accept": "application/json",
    "Content-Type": "application/x-www-form-urlencoded",
}


@runtime_checkable
class TokenRefresher(Protocol):
    def refresh_credentials(self, credentials: Credentials) -> Credentials:
        """Raises `TokenRevokedError` when the service refuses the refresh token."""


@dataclass(frozen=True, kw_only=True)
class OAuth2Provider:
    """`revoked_grant_errors` are the token endpoint's `error` values for a revoked grant.

    `stored_fields` names the token response fields to keep in `Credentials.extra`.
    """

    authorize_url: str
    token_url: str
    scope: str | None = None
    uses_pkce: bool = False
    authorize_parameters: Mapping[str, str] = field(default_factory=dict)
    token_method: Literal["GET", "POST"] = "POST"
    revoked_grant_errors: tuple[str, ...] = ("invalid_grant",)
    stored_fields: tuple[str, ...] = ()


class OAuth2Flow:
    """The base class of an OAuth 2 connector, which adds `finish_link`."""

    def __init__(self, context: ConnectorContext, provider: OAuth2Provider) -> None:
        self._context = context
        self._provider = provider

    def start_link(self, callback_url: str) -> LinkRequest:
        secrets = {"code_verifier": token_urlsafe(48)} if self._provider.uses_pkce else {}
        client: OAuth2Client[object, object] = OAuth2Client(
            session=None,
            client_id=self._context.client_id,
            scope=self._provider.scope,
            redirect_uri=callback_url,
            code_challenge_method="S256",
        )
        authorize_url, state = client.create_authorization_url(
            self._provider.authorize_url, **secrets, **self._provider.authorize_parameters
        )
        return LinkRequest(authorize_url=authorize_url, lookup_key=state, secrets=secrets)

    def exchange_code(self, callback: LinkCallback) -> Credentials:
        error = callback.parameters.get("error", "access_denied")
        if error != "access_denied":
            raise LinkFailedError(detail=f"error is {error[:80]!r}")
        if not callback.parameters.get("code"):
            raise LinkDeniedError(detail="The callback has no code")
        return self.exchange_grant(
            "authorization_code",
            code=callback.parameters["code"],
            redirect_uri=callback.callback_url,
            **callback.secrets,
        )

    def exchange_grant(self, grant_type: str, **parameters: str) -> Credentials:
        """Request a token during sign-in. `grant_type` may be a service's own extension."""
        body = self._request_token(grant_type, parameters)
        if body.get("error") == "invalid_client":
            raise ServiceMisconfiguredError(detail="The token endpoint refused the client secret")
        if "access_token" not in body:
            detail = f"The token endpoint refused grant_type {grant_type}"
            raise LinkFailedError(detail=detail)
        return parse_credentials(body, self._provider.stored_fields)

    def _request_token(self, grant_type: str, parameters: Mapping[str, str]) -> JsonObject:
        request = self._build_token_request(prepare_token_request(grant_type, "", **parameters))
        # The caller's deadline does not apply: abandoning a single-use refresh loses the grant.
        with translate_transport_errors():
            response = self._context.http_client.send(request)
        raise_for_outage(response)
        return parse_json_object(response)

    def _build_token_request(self, form: str) -> httpx2.Request:
        client, url = self._context.http_client, self._provider.token_url
        auth = ClientAuth(
            self._context.client_id, self._context.client_secret, "client_secret_post"
        )
        _, headers, form = auth.prepare("POST", url, dict(_TOKEN_REQUEST_HEADERS), form)
        if self._provider.token_method == "GET":
            return client.build_request("GET", f"{url}?{form}")
        return client.build_request("POST", url, headers=headers, content=form)


class RefreshableOAuth2Flow(OAuth2Flow):
    """A `TokenRefresher`, for a service that issues refresh tokens."""

    def refresh_credentials(self, credentials: Credentials) -> Credentials:
        if credentials.refresh_token is None:
            raise TokenRevokedError(detail="The account has no refresh token")
        body = self._request_token("refresh_token", {"refresh_token": credentials.refresh_token})
        if body.get("error") in self._provider.revoked_grant_errors:
            raise TokenRevokedError(detail=f"The refresh was refused with {body['error']}")
        if "access_token" not in body:
            raise ServiceMisconfiguredError(detail=f"The refresh failed with {body.get('error')}")
        refreshed = parse_credentials(body)
        return replace(
            refreshed,
            refresh_token=refreshed.refresh_token or credentials.refresh_token,
            extra=credentials.extra,
        )


@translate_parse_errors()
def parse_credentials(body: JsonObject, stored_fields: tuple[str, ...] = ()) -> Credentials:
    lifetime_seconds = int(body.get("expires_in") or 0)
    expires_at = datetime.now(UTC) + timedelta(seconds=lifetime_seconds)
    return Credentials(
        access_token=body["access_token"],
        refresh_token=body.get("refresh_token"),
        expires_at=expires_at if lifetime_seconds else None,
        extra={name: str(body[name]) for name in stored_fields if name in body},
    )


def create_bearer_header(credentials: Credentials) -> dict[str, str]:
    return {"Authorization": f"Bearer {credentials.access_token}"}
