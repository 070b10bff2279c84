"""Microsoft Graph v1.0: addresses and errors."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import NoReturn
from urllib.parse import quote

import httpx2

from lightstack.connectors.errors import (
    AccessDeniedError,
    ConnectorError,
    NameConflictError,
    NotFoundError,
    RateLimitedError,
    RequestRejectedError,
    ServiceUnavailableError,
    StorageFullError,
    TokenExpiredError,
)
from lightstack.connectors.http import parse_retry_after, raise_for_outage
from lightstack.connectors.storage import CursorExpiredError

_THROTTLING_STATUSES = (HTTPStatus.SERVICE_UNAVAILABLE, 509)
_ERRORS_BY_STATUS: dict[int, type[ConnectorError]] = {
    HTTPStatus.UNAUTHORIZED: TokenExpiredError,
    HTTPStatus.FORBIDDEN: AccessDeniedError,
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.CONFLICT: NameConflictError,
    HTTPStatus.GONE: CursorExpiredError,
    HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE: ServiceUnavailableError,
    HTTPStatus.LOCKED: ServiceUnavailableError,
    HTTPStatus.INSUFFICIENT_STORAGE: StorageFullError,
}


@dataclass(frozen=True, kw_only=True)
class OneDriveEndpoints:
    authorize_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/authorize"
    token_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/token"
    api_url: str = "https://graph.microsoft.com/v1.0"

    def get_item_url(self, item_id: str | None) -> str:
        """`item_id=None` is the root."""
        item_path = "root" if item_id is None else f"items/{quote(item_id, safe='!')}"
        return f"{self.api_url}/me/drive/{item_path}"

    def get_child_url(self, directory_id: str | None, name: str) -> str:
        return f"{self.get_item_url(directory_id)}:/{quote(name, safe='')}"


def raise_for_error(response: httpx2.Response) -> NoReturn:
    detail = f"OneDrive returned HTTP {response.status_code}"
    if response.status_code in _ERRORS_BY_STATUS:
        raise _ERRORS_BY_STATUS[response.status_code](detail=detail)
    if response.status_code in _THROTTLING_STATUSES and "Retry-After" in response.headers:
        raise RateLimitedError(detail=detail, retry_after_seconds=parse_retry_after(response))
    raise_for_outage(response)
    raise RequestRejectedError(detail=detail)
