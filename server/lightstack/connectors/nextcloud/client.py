"""Nextcloud's WebDAV, OCS and preview requests, and what their statuses mean."""

import posixpath
from collections.abc import Mapping
from http import HTTPStatus
from typing import NoReturn
from urllib.parse import quote

import httpx2

from lightstack.connectors.bearer_client import BearerClient
from lightstack.connectors.errors import (
    AccessDeniedError,
    ConnectorError,
    NameConflictError,
    NotFoundError,
    RequestRejectedError,
    ServiceUnavailableError,
    StorageFullError,
    TokenExpiredError,
)
from lightstack.connectors.http import raise_for_outage
from lightstack.connectors.identity import Credentials, RemoteAccount
from lightstack.connectors.nextcloud.chunked_upload import CHUNK_SIZE_BYTES, ChunkedUpload
from lightstack.connectors.nextcloud.parsers import Resource, parse_multistatus
from lightstack.connectors.uploading import UPLOAD_TIMEOUT, UploadFile

ROOT_PATH = "/"

_PROPFIND_BODY = b"""<?xml version="1.0"?>
<d:propfind xmlns:d="DAV:" xmlns:oc="http://owncloud.org/ns" xmlns:nc="http://nextcloud.org/ns">
  <d:prop>
    <d:resourcetype/><d:getetag/><d:getlastmodified/><d:getcontentlength/><oc:fileid/>
    <nc:metadata-photos-size/><nc:metadata-photos-gps/>
  </d:prop>
</d:propfind>"""

_ERRORS_BY_STATUS: Mapping[int, type[ConnectorError]] = {
    # A revoked token gets the same 401; the refresh that follows tells them apart.
    HTTPStatus.UNAUTHORIZED: TokenExpiredError,
    HTTPStatus.FORBIDDEN: AccessDeniedError,
    HTTPStatus.NOT_FOUND: NotFoundError,
    # WebDAV answers 409 when the parent directory is missing.
    HTTPStatus.CONFLICT: NotFoundError,
    # MKCOL answers 405 when the path exists.
    HTTPStatus.METHOD_NOT_ALLOWED: NameConflictError,
    HTTPStatus.PRECONDITION_FAILED: NameConflictError,
    HTTPStatus.LOCKED: ServiceUnavailableError,
    HTTPStatus.INSUFFICIENT_STORAGE: StorageFullError,
}


class NextcloudClient:
    """One account's WebDAV and preview requests. A path starts at the user's root, `/`."""

    def __init__(self, http_client: httpx2.Client, base_url: str, account: RemoteAccount) -> None:
        self._client = BearerClient(http_client, account.credentials, raise_for_error)
        self._base_url = base_url
        user_id = quote(account.remote_user_id, safe="")
        self._files_url = f"{base_url}/remote.php/dav/files/{user_id}"
        self._uploads_url = f"{base_url}/remote.php/dav/uploads/{user_id}"

    def get_resource(self, path: str) -> Resource:
        return self._find_properties(path, depth=0)[0]

    def list_children(self, path: str) -> list[Resource]:
        return self._find_properties(path, depth=1)[1:]

    def get_preview(self, file_id: str, max_edge: int) -> httpx2.Response:
        return self._client.send(
            "GET",
            f"{self._base_url}/index.php/core/preview",
            params={"fileId": file_id, "x": max_edge, "y": max_edge, "a": 1, "forceIcon": 0},
        )

    def open_download(self, path: str) -> httpx2.Response:
        """Return a streamed response, which the caller closes."""
        return self._client.send("GET", self._format_url(path), stream=True)

    def create_directory(self, path: str) -> None:
        self._client.send("MKCOL", self._format_url(path))

    def create_file(self, path: str, file: UploadFile) -> str | None:
        """Return the stored content's SHA-256, if the server reports it."""
        file_url = self._format_url(path)
        if file.size_bytes > CHUNK_SIZE_BYTES:
            # A 404 inside the session would not tell a missing directory from an expired session.
            self.get_resource(posixpath.dirname(path))
            response = ChunkedUpload(self._client, self._uploads_url, file_url, file).send_file()
        else:
            response = self._put_file(file_url, file)
        return response.headers.get("X-Hash-SHA256", "").lower() or None

    def _put_file(self, file_url: str, file: UploadFile) -> httpx2.Response:
        # PUT overwrites without If-None-Match.
        headers = {"If-None-Match": "*", "X-Hash": "sha256", "Content-Length": str(file.size_bytes)}
        return self._client.send(
            "PUT", file_url, headers=headers, content=file.iter_chunks(), timeout=UPLOAD_TIMEOUT
        )

    def _find_properties(self, path: str, depth: int) -> list[Resource]:
        response = self._client.send(
            "PROPFIND",
            self._format_url(path),
            headers={"Depth": str(depth), "Content-Type": "text/xml"},
            content=_PROPFIND_BODY,
        )
        return parse_multistatus(response.content)

    def _format_url(self, path: str) -> str:
        if not path.startswith("/") or ".." in path.split("/"):
            raise NotFoundError(detail="path must be absolute and have no '..' segment")
        return f"{self._files_url}{quote(path)}"


def call_ocs(
    http_client: httpx2.Client, credentials: Credentials, method: str, url: str
) -> httpx2.Response:
    headers = {"OCS-APIRequest": "true", "Accept": "application/json"}
    return BearerClient(http_client, credentials, raise_for_error).send(
        method, url, headers=headers
    )


def raise_for_error(response: httpx2.Response) -> NoReturn:
    status = response.status_code
    detail = f"Nextcloud returned HTTP {status}"
    if status in _ERRORS_BY_STATUS:
        raise _ERRORS_BY_STATUS[status](detail=detail)
    if status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        message = "This photo is larger than your Nextcloud accepts."
        raise RequestRejectedError(message, detail=detail)
    raise_for_outage(response)
    raise RequestRejectedError(detail=detail)
