"""Sends one account's requests to a service that takes an OAuth 2 bearer token."""

from collections.abc import Callable, Iterable, Mapping
from http import HTTPStatus
from typing import TypedDict, Unpack

import httpx2

from lightstack.connectors.errors import ServiceUnavailableError
from lightstack.connectors.http import JsonObject, parse_json_object, send_request
from lightstack.connectors.identity import Credentials
from lightstack.connectors.oauth2 import create_bearer_header
from lightstack.connectors.transfers import read_error_body


class RequestOptions(TypedDict, total=False):
    params: Mapping[str, str | int]
    json: JsonObject
    content: bytes | Iterable[bytes]
    data: Mapping[str, str]
    files: Mapping[str, tuple[str, bytes]]
    timeout: httpx2.Timeout


class BearerClient:
    """`raise_for_error` converts the service's failures into connector errors."""

    def __init__(
        self,
        http_client: httpx2.Client,
        credentials: Credentials,
        raise_for_error: Callable[[httpx2.Response], None],
    ) -> None:
        self._http_client = http_client
        self._credentials = credentials
        self._raise_for_error = raise_for_error

    def send(
        self,
        method: str,
        url: str,
        *,
        headers: Mapping[str, str] | None = None,
        sends_token: bool = True,
        stream: bool = False,
        **options: Unpack[RequestOptions],
    ) -> httpx2.Response:
        """Only GET follows redirects; httpx drops the token when one leaves the origin."""
        token_header = create_bearer_header(self._credentials) if sends_token else {}
        request = self._http_client.build_request(
            method, url, headers={**token_header, **(headers or {})}, **options
        )
        response = send_request(
            self._http_client, request, stream=stream, follow_redirects=method == "GET"
        )
        read_error_body(response)
        has_token = "Authorization" in response.request.headers
        if response.status_code == HTTPStatus.UNAUTHORIZED and not has_token:
            # A preauthenticated URL has expired, which says nothing about the account's token.
            raise ServiceUnavailableError(detail=f"{response.url.host} refused a signed URL")
        if response.is_error:
            self._raise_for_error(response)
        return response

    def get_json(self, url: str, **options: Unpack[RequestOptions]) -> JsonObject:
        return parse_json_object(self.send("GET", url, **options))

    def post_json(self, url: str, **options: Unpack[RequestOptions]) -> JsonObject:
        return parse_json_object(self.send("POST", url, **options))


def parse_error_body(response: httpx2.Response) -> JsonObject:
    """Return an empty object for the HTML, text or empty bodies that gateways send."""
    try:
        return parse_json_object(response)
    except ServiceUnavailableError:
        return {}


def require_trusted_url(url: str, trusted_urls: tuple[str, ...]) -> str:
    """Refuse a URL from a response unless its host is, or is a subdomain of, a trusted one."""
    target = httpx2.URL(url)
    for trusted in map(httpx2.URL, trusted_urls):
        is_same_host = target.host == trusted.host or target.host.endswith(f".{trusted.host}")
        if is_same_host and (target.scheme, target.port) == (trusted.scheme, trusted.port):
            return url
    raise ServiceUnavailableError(detail=f"The service returned a URL on host {target.host}")
