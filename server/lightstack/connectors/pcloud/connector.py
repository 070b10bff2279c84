"""pCloud, in its United States and European regions."""

from dataclasses import replace
from datetime import timedelta
from pathlib import Path

from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.directory_scan import ScanCursor, scan_directories
from lightstack.connectors.errors import LinkFailedError, RequestRejectedError
from lightstack.connectors.identity import (
    Credentials,
    LinkCallback,
    LinkRequest,
    RemoteAccount,
    RemoteIdentity,
)
from lightstack.connectors.oauth2 import OAuth2Flow, OAuth2Provider
from lightstack.connectors.pcloud import parsers
from lightstack.connectors.pcloud.client import ROOT_ID, US_HOSTNAME, PCloudClient, PCloudEndpoints
from lightstack.connectors.pcloud.upload import PCloudUploader
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.storage import (
    STORAGE_CAPABILITIES,
    ChangePage,
    RemoteDirectory,
    RemoteFile,
    StoredFile,
)
from lightstack.connectors.transfers import save_response
from lightstack.connectors.uploading import UploadRequest

DIFF_PAGE_SIZE = 1000
# pCloud may compact events, deletions included, after six months.
MAX_CURSOR_AGE = timedelta(days=150)
MAX_THUMBNAIL_HEIGHT_PIXELS = 1024
DEFAULT_ENDPOINTS = PCloudEndpoints()


class PCloudConnector:
    info = ServiceInfo(
        service="pcloud", name="pCloud", kind="storage", capabilities=STORAGE_CAPABILITIES
    )

    def __init__(
        self, context: ConnectorContext, endpoints: PCloudEndpoints = DEFAULT_ENDPOINTS
    ) -> None:
        self._context = context
        self._endpoints = endpoints

    def start_link(self, callback_url: str) -> LinkRequest:
        return self._create_flow(US_HOSTNAME).start_link(callback_url)

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        hostname = callback.parameters.get("hostname", US_HOSTNAME)
        # The value comes from the browser, and that host receives the client secret.
        if hostname not in self._endpoints.api_urls:
            detail = f"hostname {hostname[:80]!r} is not a pCloud API host"
            raise LinkFailedError(detail=detail)
        credentials = self._create_flow(hostname).exchange_code(callback)
        credentials = replace(credentials, extra={"hostname": hostname})
        body = self._create_client(credentials).call("userinfo")
        return [parsers.parse_identity(body, credentials)]

    def revoke_grant(self, account: RemoteAccount) -> None:
        self._create_client(account.credentials).call("logout")

    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        """Traverse the directories once, then follow the event log from where that began."""
        client = self._create_client(account.credentials)
        if cursor is None:
            diff_id = parsers.parse_diff_id(client.call("diff", last=0))
            scan = ScanCursor(revision=diff_id, pending_directory_ids=[ROOT_ID])
        else:
            scan = ScanCursor.parse(cursor, MAX_CURSOR_AGE)
        if scan.pending_directory_ids:
            return scan_directories(
                scan, lambda directory_id, _: client.list_directory(directory_id)
            )
        return parsers.parse_diff(client.call("diff", diffid=scan.revision, limit=DIFF_PAGE_SIZE))

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        if max_edge > MAX_THUMBNAIL_HEIGHT_PIXELS:
            return None
        client = self._create_client(account.credentials)
        try:
            return client.get_image(
                "getthumb", fileid=file.remote_id, size=f"{max_edge}x{max_edge}"
            )
        except RequestRejectedError:
            return None

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        client = self._create_client(account.credentials)
        link = client.call("getfilelink", fileid=file.remote_id)
        save_response(client.open_download(parsers.parse_download_location(link)), output_path)

    def store_file(self, account: RemoteAccount, request: UploadRequest) -> StoredFile:
        return PCloudUploader(self._create_client(account.credentials)).store_file(request)

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        return PCloudUploader(self._create_client(account.credentials)).create_directory(name)

    def _create_client(self, credentials: Credentials) -> PCloudClient:
        return PCloudClient(self._context.http_client, self._endpoints, credentials)

    def _create_flow(self, hostname: str) -> OAuth2Flow:
        provider = OAuth2Provider(
            authorize_url=self._endpoints.authorize_url,
            token_url=f"{self._endpoints.api_urls[hostname]}/oauth2_token",
        )
        return OAuth2Flow(self._context, provider)
