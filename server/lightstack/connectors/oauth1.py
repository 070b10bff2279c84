"""OAuth 1.0a (RFC 5849): request signing and the three-legged sign-in."""

from collections.abc import Mapping
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlencode

import httpx2
from authlib.oauth1 import ClientAuth

from lightstack.connectors.errors import (
    LinkDeniedError,
    LinkFailedError,
    ServiceMisconfiguredError,
    ServiceUnavailableError,
)
from lightstack.connectors.http import raise_for_outage, send_request
from lightstack.connectors.identity import Credentials, LinkCallback, LinkRequest
from lightstack.connectors.protocols import ConnectorContext

FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"


@dataclass(frozen=True, kw_only=True)
class OAuth1Endpoints:
    request_token_url: str
    authorize_url: str
    access_token_url: str


def create_authorization_header(
    context: ConnectorContext,
    credentials: Credentials,
    method: str,
    url: str,
    form_fields: Mapping[str, str] | None = None,
) -> str:
    """Sign `url`, with its query string, and `form_fields`. Other bodies are not signed."""
    auth = ClientAuth(
        context.client_id,
        context.client_secret,
        token=credentials.access_token,
        token_secret=credentials.token_secret,
    )
    return _sign_request(auth, method, url, form_fields)


class OAuth1Flow:
    def __init__(self, context: ConnectorContext, endpoints: OAuth1Endpoints) -> None:
        self._context = context
        self._endpoints = endpoints

    def start_link(self, callback_url: str, authorize_parameters: Mapping[str, str]) -> LinkRequest:
        auth = ClientAuth(
            self._context.client_id, self._context.client_secret, redirect_uri=callback_url
        )
        response = self._post_signed(self._endpoints.request_token_url, auth)
        if response.is_client_error:
            detail = f"The request token was refused with HTTP {response.status_code}"
            raise ServiceMisconfiguredError(detail=detail)
        token = _parse_token(response)
        query = urlencode({"oauth_token": token.access_token, **authorize_parameters})
        return LinkRequest(
            authorize_url=f"{self._endpoints.authorize_url}?{query}",
            lookup_key=token.access_token,
            secrets={"token_secret": token.token_secret or ""},
        )

    def exchange_verifier(self, callback: LinkCallback) -> Credentials:
        if not callback.parameters.get("oauth_verifier"):
            raise LinkDeniedError(detail="The callback has no oauth_verifier")
        auth = ClientAuth(
            self._context.client_id,
            self._context.client_secret,
            token=callback.parameters.get("oauth_token"),
            token_secret=callback.secrets["token_secret"],
            verifier=callback.parameters["oauth_verifier"],
        )
        response = self._post_signed(self._endpoints.access_token_url, auth)
        if response.is_client_error:
            detail = f"The access token was refused with HTTP {response.status_code}"
            raise LinkFailedError(detail=detail)
        return _parse_token(response)

    def _post_signed(self, url: str, auth: ClientAuth) -> httpx2.Response:
        client = self._context.http_client
        headers = {"Authorization": _sign_request(auth, "POST", url, None)}
        response = send_request(client, client.build_request("POST", url, headers=headers))
        raise_for_outage(response)
        return response


def _sign_request(
    auth: ClientAuth, method: str, url: str, form_fields: Mapping[str, str] | None
) -> str:
    headers = {"Content-Type": FORM_CONTENT_TYPE} if form_fields else {}
    _, signed_headers, _ = auth.prepare(method, url, headers, urlencode(form_fields or {}))
    return str(signed_headers["Authorization"])


def _parse_token(response: httpx2.Response) -> Credentials:
    fields = dict(parse_qsl(response.text))
    if "oauth_token" not in fields or "oauth_token_secret" not in fields:
        raise ServiceUnavailableError(detail="The token response lacks oauth_token or its secret")
    return Credentials(
        access_token=fields["oauth_token"], token_secret=fields["oauth_token_secret"]
    )
