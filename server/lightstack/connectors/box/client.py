"""Box API 2.0: addresses, requested fields and errors."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import NoReturn

import httpx2

from lightstack.connectors.bearer_client import parse_error_body
from lightstack.connectors.box.parsers import parse_conflicting_item
from lightstack.connectors.errors import (
    AccessDeniedError,
    BadRequestError,
    ConnectorError,
    NameConflictError,
    NotFoundError,
    RequestRejectedError,
    ServiceUnavailableError,
    StorageFullError,
    TokenExpiredError,
)
from lightstack.connectors.http import JsonObject, raise_for_outage

ITEM_FIELDS = "name,sha1,etag,parent,modified_at,item_status"


class ItemNameInUseError(NameConflictError):
    """`item` is the minimal representation of the item that has the name; it can be empty."""

    def __init__(self, item: JsonObject, detail: str) -> None:
        super().__init__(detail=detail)
        self.item = item


_ERRORS_BY_CODE: dict[str, type[ConnectorError]] = {
    "storage_limit_exceeded": StorageFullError,
    "bad_digest": ServiceUnavailableError,
    "name_temporarily_reserved": ServiceUnavailableError,
    "operation_blocked_temporary": ServiceUnavailableError,
}
_ERRORS_BY_STATUS: dict[int, type[ConnectorError]] = {
    HTTPStatus.BAD_REQUEST: BadRequestError,
    HTTPStatus.UNAUTHORIZED: TokenExpiredError,
    HTTPStatus.FORBIDDEN: AccessDeniedError,
    HTTPStatus.NOT_FOUND: NotFoundError,
}


@dataclass(frozen=True, kw_only=True)
class BoxEndpoints:
    """`trusted_urls` are the domains to which a URL in a response may lead."""

    authorize_url: str = "https://account.box.com/api/oauth2/authorize"
    token_url: str = "https://api.box.com/oauth2/token"
    revoke_url: str = "https://api.box.com/oauth2/revoke"
    api_url: str = "https://api.box.com/2.0"
    upload_url: str = "https://upload.box.com/api/2.0"
    web_url: str = "https://app.box.com"
    trusted_urls: tuple[str, ...] = ("https://box.com", "https://boxcloud.com")


def raise_for_error(response: httpx2.Response) -> NoReturn:
    raise_for_outage(response)
    body = parse_error_body(response)
    code = str(body.get("code"))
    detail = f"Box returned HTTP {response.status_code} with code {code}"
    if code == "item_name_in_use":
        raise ItemNameInUseError(parse_conflicting_item(body), detail)
    if code == "file_size_limit_exceeded":
        raise RequestRejectedError("This file is larger than your Box plan allows.", detail=detail)
    error_type = _ERRORS_BY_CODE.get(code) or _ERRORS_BY_STATUS.get(response.status_code)
    raise (error_type or RequestRejectedError)(detail=detail)
