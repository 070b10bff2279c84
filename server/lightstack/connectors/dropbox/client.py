"""Dropbox API v2: RPC and content routes, and their errors."""

import json
from dataclasses import dataclass
from typing import NoReturn

import httpx2

from lightstack.connectors.bearer_client import BearerClient, parse_error_body
from lightstack.connectors.dropbox.parsers import collect_error_tags
from lightstack.connectors.errors import (
    ConnectorError,
    NameConflictError,
    NotFoundError,
    RateLimitedError,
    RequestRejectedError,
    ServiceMisconfiguredError,
    ServiceUnavailableError,
    StorageFullError,
    TokenExpiredError,
)
from lightstack.connectors.http import JsonObject, raise_for_outage
from lightstack.connectors.identity import Credentials
from lightstack.connectors.storage import CursorExpiredError
from lightstack.connectors.uploading import UPLOAD_TIMEOUT

_ERRORS_BY_TAG: dict[str, type[ConnectorError]] = {
    # A revoked token is also refreshed once, which tells it from a replaced one.
    "expired_access_token": TokenExpiredError,
    "invalid_access_token": TokenExpiredError,
    "missing_scope": ServiceMisconfiguredError,
    "lookup_failed": ServiceUnavailableError,
    "incorrect_offset": ServiceUnavailableError,
    "content_hash_mismatch": ServiceUnavailableError,
    "too_many_write_operations": RateLimitedError,
    "insufficient_space": StorageFullError,
    "conflict": NameConflictError,
    "reset": CursorExpiredError,
    "not_found": NotFoundError,
}


@dataclass(frozen=True, kw_only=True)
class DropboxEndpoints:
    authorize_url: str = "https://www.dropbox.com/oauth2/authorize"
    token_url: str = "https://api.dropboxapi.com/oauth2/token"
    api_url: str = "https://api.dropboxapi.com/2"
    content_url: str = "https://content.dropboxapi.com/2"


class DropboxClient:
    def __init__(
        self, http_client: httpx2.Client, endpoints: DropboxEndpoints, credentials: Credentials
    ) -> None:
        self._client = BearerClient(http_client, credentials, raise_for_error)
        self._endpoints = endpoints

    def call(self, route: str, argument: JsonObject | None = None) -> httpx2.Response:
        return self._client.send(
            "POST",
            f"{self._endpoints.api_url}/{route}",
            headers={"Content-Type": "application/json"},
            content=json.dumps(argument).encode(),
        )

    def download(self, route: str, argument: JsonObject, *, stream: bool) -> httpx2.Response:
        url = f"{self._endpoints.content_url}/{route}"
        return self._client.send("POST", url, headers=_format_argument(argument), stream=stream)

    def upload(self, route: str, argument: JsonObject, content: bytes) -> httpx2.Response:
        return self._client.send(
            "POST",
            f"{self._endpoints.content_url}/{route}",
            headers={**_format_argument(argument), "Content-Type": "application/octet-stream"},
            content=content,
            timeout=UPLOAD_TIMEOUT,
        )


def raise_for_error(response: httpx2.Response) -> NoReturn:
    raise_for_outage(response)
    tags = collect_error_tags(parse_error_body(response).get("error"))
    detail = f"Dropbox returned HTTP {response.status_code} with {'/'.join(tags)}"
    for tag, error_type in _ERRORS_BY_TAG.items():
        if tag in tags:
            raise error_type(detail=detail)
    raise RequestRejectedError(detail=detail)


def _format_argument(argument: JsonObject) -> dict[str, str]:
    # json.dumps escapes non-ASCII characters, as the header requires.
    return {"Dropbox-API-Arg": json.dumps(argument)}
