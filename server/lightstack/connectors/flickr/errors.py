"""Flickr's failures. Codes below 95 depend on the method, so each caller interprets those."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from urllib.parse import parse_qs

import httpx2

from lightstack.connectors.errors import (
    ConnectorError,
    NotFoundError,
    RequestRejectedError,
    ServiceMisconfiguredError,
    ServiceUnavailableError,
    TokenRevokedError,
)
from lightstack.connectors.http import raise_for_outage

INVALID_TOKEN_CODE = 98
MISCONFIGURED_CODES = frozenset({95, 96, 97, 100, 111, 112})
UNAVAILABLE_CODES = frozenset({0, 105, 106, 201})
REFUSAL_MESSAGES = {
    99: "Flickr doesn't allow this account to do that.",
    116: "Flickr has blocked a link in this text.",
}


class FlickrApiError(RequestRejectedError):
    default_message = "Flickr refused the request."

    def __init__(self, message: str | None = None, *, detail: str = "", code: int = -1) -> None:
        super().__init__(message, detail=detail)
        self.code = code


def create_api_error(method: str, code: int) -> ConnectorError:
    detail = f"{method} failed with code {code}"
    if code == INVALID_TOKEN_CODE:
        return TokenRevokedError(detail=detail)
    if code in MISCONFIGURED_CODES:
        return ServiceMisconfiguredError(detail=detail)
    if code in UNAVAILABLE_CODES:
        return ServiceUnavailableError(detail=detail)
    return FlickrApiError(REFUSAL_MESSAGES.get(code), detail=detail, code=code)


def raise_for_http_error(response: httpx2.Response) -> None:
    """Handle replies outside Flickr's envelope. Their body can hold the token, so it is dropped."""
    raise_for_outage(response)
    if response.is_success:
        return
    problem = parse_qs(response.text).get("oauth_problem", [""])[0]
    detail = f"Flickr returned HTTP {response.status_code} with oauth_problem={problem[:40]}"
    if problem == "token_rejected":
        raise TokenRevokedError(detail=detail)
    if problem:
        raise ServiceMisconfiguredError(detail=detail)
    raise ServiceUnavailableError(detail=detail)


@contextmanager
def ignore_codes(*codes: int) -> Iterator[None]:
    try:
        yield
    except FlickrApiError as error:
        if error.code not in codes:
            raise


@contextmanager
def translate_not_found(*codes: int) -> Iterator[None]:
    try:
        yield
    except FlickrApiError as error:
        if error.code in codes:
            raise NotFoundError(detail=error.detail) from error
        raise


@contextmanager
def explain_codes(messages: Mapping[int, str]) -> Iterator[None]:
    """Replace the generic refusal with the user's message for its code."""
    try:
        yield
    except FlickrApiError as error:
        if error.code in messages:
            message = messages[error.code]
            raise FlickrApiError(message, detail=error.detail, code=error.code) from error
        raise
