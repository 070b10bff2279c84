"""pCloud's JSON API, which reports failures as HTTP 200 with a nonzero `result`."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import NoReturn

import httpx2

from lightstack.connectors.bearer_client import BearerClient
from lightstack.connectors.directory_scan import DirectoryPage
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
    TokenRevokedError,
)
from lightstack.connectors.http import (
    JsonObject,
    parse_json_object,
    raise_for_outage,
    translate_parse_errors,
)
from lightstack.connectors.identity import Credentials
from lightstack.connectors.pcloud.parsers import parse_listing
from lightstack.connectors.uploading import UPLOAD_TIMEOUT, UploadFile

ROOT_ID = "0"
US_HOSTNAME = "api.pcloud.com"
EUROPE_HOSTNAME = "eapi.pcloud.com"

_ERRORS_BY_RESULT: Mapping[int, type[ConnectorError]] = {
    2002: NotFoundError,
    2003: AccessDeniedError,
    2004: NameConflictError,
    2005: NotFoundError,
    2008: StorageFullError,
    2009: NotFoundError,
    # The connection broke during an upload.
    2041: ServiceUnavailableError,
    2094: TokenExpiredError,
    2095: TokenRevokedError,
}
_ERRORS_BY_THOUSAND: Mapping[int, type[ConnectorError]] = {
    4: RateLimitedError,
    5: ServiceUnavailableError,
}
_MESSAGES_BY_RESULT = {2001: "pCloud doesn't accept this file name."}


@dataclass(frozen=True, kw_only=True)
class PCloudEndpoints:
    """`api_urls` is also the allow list for the `hostname` that a sign-in callback names."""

    authorize_url: str = "https://my.pcloud.com/oauth2/authorize"
    api_urls: Mapping[str, str] = field(
        default_factory=lambda: {name: f"https://{name}" for name in (US_HOSTNAME, EUROPE_HOSTNAME)}
    )
    download_scheme: str = "https"


class PCloudClient:
    def __init__(
        self, http_client: httpx2.Client, endpoints: PCloudEndpoints, credentials: Credentials
    ) -> None:
        self._client = BearerClient(http_client, credentials, _raise_for_http_error)
        self._api_url = endpoints.api_urls[credentials.extra["hostname"]]
        self._download_scheme = endpoints.download_scheme

    def call(self, method: str, **parameters: str | int) -> JsonObject:
        return _parse_result(self._send_call(method, parameters))

    def list_directory(self, directory_id: str) -> DirectoryPage:
        return parse_listing(self.call("listfolder", folderid=directory_id))

    def get_image(self, method: str, **parameters: str | int) -> bytes:
        response = self._send_call(method, parameters)
        if not response.headers.get("Content-Type", "").startswith("image/"):
            _parse_result(response)
            raise ServiceUnavailableError(detail=f"{method} returned neither an image nor an error")
        return response.content

    def upload_file(self, file: UploadFile, directory_id: str) -> JsonObject:
        """Without the two flags, pCloud overwrites and keeps truncated files."""
        flags = {"renameifexists": 1, "nopartial": 1}
        response = self._client.send(
            "PUT",
            f"{self._api_url}/uploadfile",
            params={"folderid": directory_id, "filename": file.name, **flags},
            headers={"Content-Length": str(file.size_bytes)},
            content=file.iter_chunks(),
            timeout=UPLOAD_TIMEOUT,
        )
        return _parse_result(response)

    def open_download(self, location: str) -> httpx2.Response:
        """`location` is a host and path from `getfilelink`. The caller closes the response."""
        url = f"{self._download_scheme}://{location}"
        return self._client.send("GET", url, sends_token=False, stream=True)

    def _send_call(self, method: str, parameters: Mapping[str, str | int]) -> httpx2.Response:
        return self._client.send("GET", f"{self._api_url}/{method}", params=parameters)


def raise_for_result(body: JsonObject) -> None:
    with translate_parse_errors():
        result = int(body["result"])
    if result != 0:
        general_error = _ERRORS_BY_THOUSAND.get(result // 1000, RequestRejectedError)
        error = _ERRORS_BY_RESULT.get(result, general_error)
        raise error(_MESSAGES_BY_RESULT.get(result), detail=f"pCloud answered result {result}")


def _parse_result(response: httpx2.Response) -> JsonObject:
    body = parse_json_object(response)
    raise_for_result(body)
    return body


def _raise_for_http_error(response: httpx2.Response) -> NoReturn:
    raise_for_outage(response)
    raise ServiceUnavailableError(detail=f"pCloud returned HTTP {response.status_code}")
