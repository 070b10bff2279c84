"""Sends one account's Graph API requests and translates their failures."""

import hashlib
import hmac
import re
from dataclasses import dataclass
from pathlib import Path
from typing import NoReturn

import httpx2

from lightstack.connectors.bearer_client import BearerClient, parse_error_body, require_trusted_url
from lightstack.connectors.errors import (
    ConnectorError,
    InvalidPageTokenError,
    NotFoundError,
    RateLimitedError,
    RequestRejectedError,
    ServiceUnavailableError,
    TokenExpiredError,
    TokenRevokedError,
)
from lightstack.connectors.http import JsonObject, raise_for_outage, translate_parse_errors
from lightstack.connectors.identity import Credentials
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.queries import PageRequest
from lightstack.connectors.transfers import save_response

MAX_PAGE_SIZE = 100
INVALID_TOKEN_CODES = (102, 190)
EXPIRED_TOKEN_SUBCODE = 463
RATE_LIMIT_CODES = (4, 17, 32, 341, 613, 80002)
TEMPORARY_CODES = (1, 2)
PERMISSION_CODES = (10, *range(200, 300))
INVALID_PARAMETER_CODE = 100
MISSING_OBJECT_SUBCODE = 33
NODE_ID_PATTERN = re.compile(r"[0-9]+")


@dataclass(frozen=True, kw_only=True)
class MetaEndpoints:
    """Both URLs include the API version. `trusted_urls` are the domains that serve images."""

    dialog_url: str
    graph_url: str
    trusted_urls: tuple[str, ...] = ("https://fbcdn.net", "https://cdninstagram.com")

    @property
    def token_url(self) -> str:
        return f"{self.graph_url}/oauth/access_token"


class GraphClient:
    def __init__(
        self, context: ConnectorContext, endpoints: MetaEndpoints, credentials: Credentials
    ) -> None:
        self._client = BearerClient(context.http_client, credentials, raise_for_error)
        self._endpoints = endpoints
        # Apps with "Require app secret" switched on refuse a call without this proof.
        proof = hmac.new(
            context.client_secret.encode(), credentials.access_token.encode(), hashlib.sha256
        )
        self._proof_parameters = {"appsecret_proof": proof.hexdigest()}

    def get_json(self, path: str, **parameters: str | int) -> JsonObject:
        return self._client.get_json(
            f"{self._endpoints.graph_url}/{path}", params={**parameters, **self._proof_parameters}
        )

    def get_page(self, path: str, page: PageRequest, **parameters: str) -> JsonObject:
        cursor = {"after": page.token} if page.token else {}
        return self.get_json(path, limit=min(page.size, MAX_PAGE_SIZE), **cursor, **parameters)

    def delete_node(self, path: str) -> None:
        self._client.send(
            "DELETE", f"{self._endpoints.graph_url}/{path}", params=self._proof_parameters
        )

    def download_image(self, url: str, output_path: Path) -> None:
        trusted_url = require_trusted_url(url, self._endpoints.trusted_urls)
        response = self._client.send("GET", trusted_url, sends_token=False, stream=True)
        save_response(response, output_path)


def require_node_id(node_id: str) -> str:
    """An id from a client becomes part of a URL path, so it must not name another endpoint."""
    if not NODE_ID_PATTERN.fullmatch(node_id):
        raise NotFoundError(detail="A Graph API id consists of digits")
    return node_id


def raise_for_error(response: httpx2.Response) -> NoReturn:
    """The status is usually 400 whatever the cause, so the body's `code` decides."""
    body = parse_error_body(response)
    if "error" not in body:
        raise_for_outage(response)
        raise ServiceUnavailableError(detail=f"HTTP {response.status_code} without an error object")
    raise parse_graph_error(body, has_cursor="after" in response.request.url.params)


@translate_parse_errors()
def parse_graph_error(body: JsonObject, *, has_cursor: bool = False) -> ConnectorError:
    code, subcode = body["error"]["code"], body["error"].get("error_subcode")
    detail = f"Graph API error {code}, subcode {subcode}"
    if code in INVALID_TOKEN_CODES:
        error_type = TokenExpiredError if subcode == EXPIRED_TOKEN_SUBCODE else TokenRevokedError
        return error_type(detail=detail)
    if code in RATE_LIMIT_CODES:
        return RateLimitedError(detail=detail)
    if code in TEMPORARY_CODES:
        return ServiceUnavailableError(detail=detail)
    if code in PERMISSION_CODES:
        message = "Lightstack may no longer see these photos. Sign in again and allow access."
        return RequestRejectedError(message, detail=detail)
    if code != INVALID_PARAMETER_CODE:
        return RequestRejectedError(detail=detail)
    if has_cursor and subcode != MISSING_OBJECT_SUBCODE:
        return InvalidPageTokenError(detail=detail)
    return NotFoundError(detail=detail)
