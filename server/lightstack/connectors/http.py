"""The HTTP client that all connectors share, and the failures common to all services."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from http import HTTPStatus
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Any

import httpx2

from lightstack.connectors.deadline import DeadlineStream, check_deadline
from lightstack.connectors.errors import RateLimitedError, ServiceUnavailableError

# Untrusted JSON from a service. Only parsers read it, inside `translate_parse_errors`.
JsonObject = dict[str, Any]

USER_AGENT = "Lightstack/1.0"
DEFAULT_TIMEOUT_SECONDS = 12.0
DEFAULT_RETRY_AFTER_SECONDS = 60
MAX_CONNECTION_COUNT = 1024


def create_http_client(timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS) -> httpx2.Client:
    return httpx2.Client(
        headers={"User-Agent": USER_AGENT},
        timeout=timeout_seconds,
        limits=httpx2.Limits(max_connections=MAX_CONNECTION_COUNT, max_keepalive_connections=64),
        # A cookie that one account's response sets must not accompany another account's request.
        cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
    )


def send_request(
    client: httpx2.Client,
    request: httpx2.Request,
    *,
    stream: bool = False,
    follow_redirects: bool = False,
) -> httpx2.Response:
    """Send a request from `client.build_request` and return the response, whatever its status."""
    _apply_deadline(request)
    with translate_transport_errors():
        response = client.send(request, stream=True, follow_redirects=follow_redirects)
        if not stream:
            _read_before_deadline(response)
        return response


def raise_for_outage(response: httpx2.Response) -> None:
    """Raise for 429 and 5xx, which mean the same on every service."""
    detail = f"{response.request.url.host} returned HTTP {response.status_code}"
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise RateLimitedError(detail=detail, retry_after_seconds=parse_retry_after(response))
    if response.is_server_error:
        raise ServiceUnavailableError(detail=detail)


def parse_retry_after(response: httpx2.Response) -> int:
    value = response.headers.get("Retry-After", "")
    return int(value) if value.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS


def parse_json_object(response: httpx2.Response) -> JsonObject:
    with translate_parse_errors():
        body = response.json()
    if not isinstance(body, dict):
        raise ServiceUnavailableError(detail="The response body is not a JSON object")
    return body


@contextmanager
def translate_transport_errors() -> Iterator[None]:
    """Also wraps the reading of a streamed body. The detail omits the URL, which can hold a key."""
    try:
        yield
    except httpx2.RequestError as error:
        raise ServiceUnavailableError(detail=f"Request failed: {type(error).__name__}") from None


@contextmanager
def translate_parse_errors() -> Iterator[None]:
    """Report a response of an unexpected shape as a service failure. Also works as a decorator."""
    try:
        yield
    except (AttributeError, LookupError, OverflowError, TypeError, ValueError) as error:
        detail = f"Malformed response: {type(error).__name__}"
        raise ServiceUnavailableError(detail=detail) from error


def _read_before_deadline(response: httpx2.Response) -> None:
    if isinstance(response.stream, httpx2.SyncByteStream):
        response.stream = DeadlineStream(response.stream)
    with closing(response):
        response.read()


def _apply_deadline(request: httpx2.Request) -> None:
    remaining_seconds = check_deadline()
    if remaining_seconds is None:
        return
    request.extensions["timeout"] = {
        phase: min(seconds or remaining_seconds, remaining_seconds)
        for phase, seconds in request.extensions["timeout"].items()
    }
