"""Nextcloud, at the address that the operator sets in `NEXTCLOUD_BASE_URL`."""

import hashlib
from contextlib import closing, suppress
from functools import partial
from pathlib import Path, PurePosixPath

from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.directory_scan import Entry, ScanCursor, scan_directories
from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.http import parse_json_object, translate_transport_errors
from lightstack.connectors.identity import (
    LinkCallback,
    RemoteAccount,
    RemoteIdentity,
)
from lightstack.connectors.nextcloud.client import NextcloudClient, call_ocs
from lightstack.connectors.nextcloud.parsers import (
    parse_directory,
    parse_file,
    parse_identity,
)
from lightstack.connectors.oauth2 import OAuth2Flow, OAuth2Provider
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.storage import (
    STORAGE_CAPABILITIES,
    ChangePage,
    CursorExpiredError,
    NameConflictError,
    RemoteDirectory,
    RemoteFile,
    StoredFile,
)
from lightstack.connectors.transfers import save_response, verify_hash
from lightstack.connectors.uploading import UploadFile

ROOT_PATH = "/"


class NextcloudConnector(OAuth2Flow):
    info = ServiceInfo(
        service="nextcloud", name="Nextcloud", kind="storage", capabilities=STORAGE_CAPABILITIES
    )

    def __init__(self, context: ConnectorContext) -> None:
        if not context.base_url:
            raise ValueError("NEXTCLOUD_BASE_URL is required when NEXTCLOUD_CLIENT_ID is set")
        self._base_url = context.base_url.rstrip("/")
        provider = OAuth2Provider(
            authorize_url=f"{self._base_url}/index.php/apps/oauth2/authorize",
            token_url=f"{self._base_url}/index.php/apps/oauth2/api/v1/token",
            # Nextcloud uses `invalid_grant` for an unknown grant_type instead.
            revoked_grant_errors=("invalid_request",),
        )
        super().__init__(context, provider)

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        credentials = self.exchange_code(callback)
        url = f"{self._base_url}/ocs/v2.php/cloud/user"
        response = call_ocs(self._context.http_client, credentials, "GET", url)
        return [parse_identity(parse_json_object(response), credentials)]

    def revoke_grant(self, account: RemoteAccount) -> None:
        url = f"{self._base_url}/ocs/v2.php/core/apppassword"
        call_ocs(self._context.http_client, account.credentials, "DELETE", url)

    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        """There is no change feed, but any change in the account changes the root's ETag."""
        client = self._create_client(account)
        if cursor is None:
            scan = ScanCursor(client.get_resource(ROOT_PATH).etag, [ROOT_PATH])
        else:
            scan = ScanCursor.parse(cursor)
        if not scan.pending_directory_ids and client.get_resource(ROOT_PATH).etag != scan.revision:
            raise CursorExpiredError(detail="The root directory's ETag has changed")
        return scan_directories(scan, partial(self._list_directory, client))

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        try:
            response = self._create_client(account).get_preview(file.remote_id, max_edge)
        except NotFoundError:
            return None
        # The preview of a PNG, GIF or WebP file is not a JPEG.
        return response.content if response.headers.get("Content-Type") == "image/jpeg" else None

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        path = str(PurePosixPath(file.directory_id, file.name))
        save_response(self._create_client(account).open_download(path), output_path)

    def store_file(
        self, account: RemoteAccount, file: UploadFile, directory_id: str | None
    ) -> StoredFile:
        client = self._create_client(account)
        path = str(PurePosixPath(directory_id or ROOT_PATH, file.name))
        # Looking first avoids sending the whole file only to have it refused.
        with suppress(NotFoundError):
            return self._match_existing_file(client, path, file)
        try:
            is_verified = verify_hash(client.create_file(path, file), file.sha256)
        except NameConflictError:
            return self._match_existing_file(client, path, file)
        remote_file = parse_file(client.get_resource(path), self._base_url)
        return StoredFile(file=remote_file, is_verified=is_verified)

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        client = self._create_client(account)
        path = str(PurePosixPath(ROOT_PATH, name))
        with suppress(NameConflictError):
            client.create_directory(path)
        resource = client.get_resource(path)
        if not resource.is_directory:
            raise NameConflictError(detail="The name belongs to a file")
        return parse_directory(resource, self._base_url)

    def _create_client(self, account: RemoteAccount) -> NextcloudClient:
        return NextcloudClient(self._context.http_client, self._base_url, account)

    def _match_existing_file(
        self, client: NextcloudClient, path: str, file: UploadFile
    ) -> StoredFile:
        resource = client.get_resource(path)
        is_same_size = resource.get_integer("d:getcontentlength") == file.size_bytes
        if not is_same_size or _compute_remote_sha256(client, path) != file.sha256:
            raise NameConflictError(detail="The path holds different content")
        return StoredFile(file=parse_file(resource, self._base_url), is_verified=True)

    def _list_directory(self, client: NextcloudClient, path: str) -> list[Entry]:
        return [
            parse_directory(resource, self._base_url)
            if resource.is_directory
            else parse_file(resource, self._base_url)
            for resource in client.list_children(path)
        ]


def _compute_remote_sha256(client: NextcloudClient, path: str) -> str:
    """The `oc:checksums` property is not used: it holds whatever the uploader claimed."""
    digest = hashlib.sha256()
    with closing(client.open_download(path)) as response, translate_transport_errors():
        for chunk in response.iter_bytes():
            digest.update(chunk)
    return digest.hexdigest()
