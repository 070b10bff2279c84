"""Nextcloud, at the address that the operator sets in `NEXTCLOUD_BASE_URL`."""

from functools import partial
from pathlib import Path, PurePosixPath

from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.directory_scan import DirectoryPage, ScanCursor, scan_directories
from lightstack.connectors.errors import NotFoundError, RequestRejectedError
from lightstack.connectors.http import parse_json_object
from lightstack.connectors.identity import (
    LinkCallback,
    RemoteAccount,
    RemoteIdentity,
)
from lightstack.connectors.nextcloud import parsers
from lightstack.connectors.nextcloud.client import ROOT_PATH, NextcloudClient, call_ocs
from lightstack.connectors.nextcloud.upload import NextcloudUploader
from lightstack.connectors.oauth2 import OAuth2Provider, RefreshableOAuth2Flow
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.storage import (
    STORAGE_CAPABILITIES,
    ChangePage,
    CursorExpiredError,
    RemoteDirectory,
    RemoteFile,
    StoredFile,
)
from lightstack.connectors.transfers import save_response
from lightstack.connectors.uploading import UploadRequest

# Nextcloud rounds a preview up to a power of four, so a larger one would have 4096 pixels.
MAX_PREVIEW_EDGE_PIXELS = 1024


class NextcloudConnector(RefreshableOAuth2Flow):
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
        return [parsers.parse_identity(parse_json_object(response), credentials)]

    def revoke_grant(self, account: RemoteAccount) -> None:
        url = f"{self._base_url}/ocs/v2.php/core/apppassword"
        call_ocs(self._context.http_client, account.credentials, "DELETE", url)

    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        """There is no change feed, but any change in the account changes the root's ETag."""
        client = self._create_client(account)
        if cursor is None:
            etag = client.get_resource(ROOT_PATH).etag
            scan = ScanCursor(revision=etag, pending_directory_ids=[ROOT_PATH])
        else:
            scan = ScanCursor.parse(cursor)
        if not scan.pending_directory_ids and client.get_resource(ROOT_PATH).etag != scan.revision:
            raise CursorExpiredError(detail="The root directory's ETag has changed")
        return scan_directories(scan, partial(self._list_directory, client))

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        if max_edge > MAX_PREVIEW_EDGE_PIXELS:
            return None
        try:
            response = self._create_client(account).get_preview(file.remote_id, max_edge)
        except (NotFoundError, RequestRejectedError):
            return None
        # The preview of a PNG, GIF or WebP file is not a JPEG.
        return response.content if response.headers.get("Content-Type") == "image/jpeg" else None

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        path = str(PurePosixPath(file.directory_id, file.name))
        save_response(self._create_client(account).open_download(path), output_path)

    def store_file(self, account: RemoteAccount, request: UploadRequest) -> StoredFile:
        return NextcloudUploader(self._create_client(account), self._base_url).store_file(request)

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        uploader = NextcloudUploader(self._create_client(account), self._base_url)
        return uploader.create_directory(name)

    def _list_directory(
        self, client: NextcloudClient, path: str, _marker: str | None
    ) -> DirectoryPage:
        return parsers.parse_listing(client.list_children(path), self._base_url)

    def _create_client(self, account: RemoteAccount) -> NextcloudClient:
        return NextcloudClient(self._context.http_client, self._base_url, account)
