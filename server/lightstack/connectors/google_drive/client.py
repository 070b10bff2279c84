"""Google Drive API v3: addresses, requested fields and errors."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import NoReturn

import httpx2

from lightstack.connectors.bearer_client import parse_error_body
from lightstack.connectors.errors import (
    BadRequestError,
    ConnectorError,
    NotFoundError,
    RateLimitedError,
    RequestRejectedError,
    ServiceMisconfiguredError,
    ServiceUnavailableError,
    StorageFullError,
    TokenExpiredError,
)
from lightstack.connectors.google_drive.parsers import parse_error_reason
from lightstack.connectors.http import parse_retry_after, raise_for_outage

FILE_FIELDS = (
    "id,name,mimeType,parents,trashed,ownedByMe,modifiedTime,md5Checksum,webViewLink,"
    "imageMediaMetadata(width,height,rotation,time,location)"
)

_RATE_LIMIT_REASONS = ("userRateLimitExceeded", "rateLimitExceeded", "dailyLimitExceeded")

_ERRORS_BY_REASON: dict[str, type[ConnectorError]] = {
    "storageQuotaExceeded": StorageFullError,
    "accessNotConfigured": ServiceMisconfiguredError,
}
_ERRORS_BY_STATUS: dict[int, type[ConnectorError]] = {
    HTTPStatus.BAD_REQUEST: BadRequestError,
    HTTPStatus.UNAUTHORIZED: TokenExpiredError,
    HTTPStatus.NOT_FOUND: NotFoundError,
    # An earlier attempt has just created the reserved id; the next one finds that file.
    HTTPStatus.CONFLICT: ServiceUnavailableError,
}


@dataclass(frozen=True, kw_only=True)
class GoogleDriveEndpoints:
    """`trusted_urls` are the domains to which a thumbnail link may lead."""

    authorize_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    token_url: str = "https://oauth2.googleapis.com/token"
    revoke_url: str = "https://oauth2.googleapis.com/revoke"
    api_url: str = "https://www.googleapis.com/drive/v3"
    upload_url: str = "https://www.googleapis.com/upload/drive/v3"
    trusted_urls: tuple[str, ...] = ("https://googleusercontent.com", "https://google.com")


def raise_for_error(response: httpx2.Response) -> NoReturn:
    raise_for_outage(response)
    reason = parse_error_reason(parse_error_body(response))
    detail = f"Google Drive returned HTTP {response.status_code} with reason {reason!r}"
    if reason in _RATE_LIMIT_REASONS:
        raise RateLimitedError(detail=detail, retry_after_seconds=parse_retry_after(response))
    error_type = _ERRORS_BY_REASON.get(reason) or _ERRORS_BY_STATUS.get(response.status_code)
    raise (error_type or RequestRejectedError)(detail=detail)


def quote_query_value(value: str) -> str:
    """Return `value` as a string literal of the `q` parameter."""
    escaped = value.replace("\\", "\\\\").replace("'", "\\'")
    return f"'{escaped}'"
