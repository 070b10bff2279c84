"""Sends one account's signed SmugMug requests and translates their failures."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path
from urllib.parse import urlencode

import httpx2

from lightstack.connectors.bearer_client import parse_error_body, require_trusted_url
from lightstack.connectors.errors import (
    NameConflictError,
    NotFoundError,
    RequestRejectedError,
    ServiceMisconfiguredError,
    ServiceUnavailableError,
    TokenRevokedError,
)
from lightstack.connectors.http import JsonObject, parse_json_object, raise_for_outage, send_request
from lightstack.connectors.identity import Credentials
from lightstack.connectors.oauth1 import OAuth1Endpoints, create_authorization_header
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.queries import PageRequest
from lightstack.connectors.smugmug.parsers import parse_next_start
from lightstack.connectors.transfers import read_error_body, save_response
from lightstack.connectors.uploading import UPLOAD_TIMEOUT, UploadFile

MAX_PAGE_SIZE = 100
MAX_REDIRECT_COUNT = 3
KEY_PATTERN = re.compile(r"[A-Za-z0-9]+(-[0-9]+)?")


@dataclass(frozen=True, kw_only=True)
class SmugMugEndpoints:
    """`trusted_urls` are the domains to which a signed request may go."""

    api_url: str = "https://api.smugmug.com"
    upload_url: str = "https://upload.smugmug.com/"
    trusted_urls: tuple[str, ...] = ("https://smugmug.com",)
    oauth_url: str = "https://api.smugmug.com/services/oauth/1.0a"

    @property
    def oauth(self) -> OAuth1Endpoints:
        return OAuth1Endpoints(
            request_token_url=f"{self.oauth_url}/getRequestToken",
            authorize_url=f"{self.oauth_url}/authorize",
            access_token_url=f"{self.oauth_url}/getAccessToken",
        )


class SmugMugClient:
    def __init__(
        self, context: ConnectorContext, endpoints: SmugMugEndpoints, credentials: Credentials
    ) -> None:
        self._context = context
        self._endpoints = endpoints
        self._credentials = credentials

    def get_json(self, uri: str, **parameters: str | int) -> JsonObject:
        query = f"?{urlencode(parameters)}" if parameters else ""
        return parse_json_object(
            self._send_request("GET", f"{self._endpoints.api_url}{uri}{query}")
        )

    def get_page(self, uri: str, page: PageRequest, *, expand: str) -> JsonObject:
        """The page token is the one-based index of the page's first item."""
        count = min(page.size, MAX_PAGE_SIZE)
        return self.get_json(uri, start=page.parse_number(), count=count, _expand=expand)

    def iter_pages(self, uri: str) -> Iterator[JsonObject]:
        start: int | None = 1
        while start is not None:
            body = self.get_json(uri, start=start, count=MAX_PAGE_SIZE)
            yield body
            start = parse_next_start(body)

    def send_json(self, method: str, uri: str, body: JsonObject) -> JsonObject:
        return parse_json_object(
            self._send_request(method, f"{self._endpoints.api_url}{uri}", body)
        )

    def download_image(self, url: str, output_path: Path) -> None:
        trusted_url = require_trusted_url(url, self._endpoints.trusted_urls)
        save_response(self._send_request("GET", trusted_url, stream=True), output_path)

    def upload_file(self, file: UploadFile, headers: Mapping[str, bytes]) -> JsonObject:
        url, http_client = self._endpoints.upload_url, self._context.http_client
        all_headers = {**headers, "Authorization": self._sign_request("POST", url).encode()}
        request = http_client.build_request(
            "POST",
            url,
            headers={name.encode(): value for name, value in all_headers.items()},
            content=file.iter_chunks(),
            timeout=UPLOAD_TIMEOUT,
        )
        response = send_request(http_client, request)
        raise_for_error(response)
        return parse_json_object(response)

    def _send_request(
        self, method: str, url: str, body: JsonObject | None = None, *, stream: bool = False
    ) -> httpx2.Response:
        """Follow redirects here, because each request needs a signature of its own."""
        http_client = self._context.http_client
        for _ in range(MAX_REDIRECT_COUNT + 1):
            headers = {
                "Accept": "application/json",
                "Authorization": self._sign_request(method, url),
            }
            request = http_client.build_request(method, url, headers=headers, json=body)
            response = send_request(http_client, request, stream=stream)
            read_error_body(response)
            if response.next_request is None:
                raise_for_error(response)
                return response
            url = require_trusted_url(str(response.next_request.url), self._endpoints.trusted_urls)
        raise ServiceUnavailableError(detail=f"More than {MAX_REDIRECT_COUNT} redirects")

    def _sign_request(self, method: str, url: str) -> str:
        return create_authorization_header(self._context, self._credentials, method, url)


def build_image_uri(image_id: str) -> str:
    return f"/api/v2/image/{_require_key(image_id)}"


def build_album_uri(album_id: str) -> str:
    return f"/api/v2/album/{_require_key(album_id)}"


def raise_for_error(response: httpx2.Response) -> None:
    raise_for_outage(response)
    if not response.is_error:
        return
    message = str(parse_error_body(response).get("Message", ""))
    # What follows `&` can be the signature base string, which contains the token.
    detail = f"SmugMug returned HTTP {response.status_code}: {message.partition('&')[0][:80]}"
    if message.startswith("oauth_problem=token_rejected"):
        raise TokenRevokedError(detail=detail)
    if message.startswith("oauth_problem="):
        raise ServiceMisconfiguredError(detail=detail)
    if response.status_code == HTTPStatus.NOT_FOUND:
        raise NotFoundError(detail=detail)
    if response.status_code == HTTPStatus.CONFLICT:
        raise NameConflictError("SmugMug already has something with this name.", detail=detail)
    if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
        raise RequestRejectedError(
            "Lightstack isn't allowed to do that. Give it Full access and Modify permission in"
            " your SmugMug account settings.",
            detail=detail,
        )
    raise RequestRejectedError(detail=detail)


def _require_key(key: str) -> str:
    """An id from a client becomes part of a URL path, so it must not name another endpoint."""
    if not KEY_PATTERN.fullmatch(key):
        raise NotFoundError(detail="The id is not a SmugMug key")
    return key
