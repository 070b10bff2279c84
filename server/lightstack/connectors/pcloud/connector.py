"""pCloud, in its United States and European regions."""

import math
from collections.abc import Sequence
from dataclasses import replace
from functools import partial
from pathlib import Path

from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.directory_scan import Entry, ScanCursor, scan_directories
from lightstack.connectors.errors import RequestRejectedError
from lightstack.connectors.identity import (
    Credentials,
    LinkCallback,
    LinkRequest,
    RemoteAccount,
    RemoteIdentity,
)
from lightstack.connectors.oauth2 import SIGN_IN_FAILED_MESSAGE, OAuth2Flow, OAuth2Provider
from lightstack.connectors.pcloud import parsers
from lightstack.connectors.pcloud.client import US_HOSTNAME, PCloudClient, PCloudEndpoints
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.storage import (
    STORAGE_CAPABILITIES,
    ChangePage,
    NameConflictError,
    RemoteDirectory,
    RemoteFile,
    StoredFile,
)
from lightstack.connectors.transfers import save_response, verify_hash
from lightstack.connectors.uploading import UploadFile

ROOT_DIRECTORY_ID = "0"
DIFF_PAGE_SIZE = 1000
MAX_THUMBNAIL_HEIGHT_PIXELS = 1024
THUMBNAIL_STEP_PIXELS = 16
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

    def finish_link(self, callback: LinkCallback) -> Sequence[RemoteIdentity]:
        hostname = callback.parameters.get("hostname", US_HOSTNAME)
        # The value comes from the browser, and that host receives the client secret.
        if hostname not in self._endpoints.api_urls:
            detail = f"hostname {hostname[:80]!r} is not a pCloud API host"
            raise RequestRejectedError(SIGN_IN_FAILED_MESSAGE, detail=detail)
        credentials = self._create_flow(hostname).exchange_code(callback)
        credentials = replace(credentials, extra={"hostname": hostname})
        body = self._create_client(credentials).call("userinfo")
        return [parsers.parse_identity(body, credentials)]

    def revoke_grant(self, account: RemoteAccount) -> None:
        self._create_client(account.credentials).call("logout")

    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        """Walk the directories once, then follow the event log from where the walk began."""
        client = self._create_client(account.credentials)
        if cursor is None:
            diff_id = parsers.parse_diff_id(client.call("diff", last=0))
            scan = ScanCursor(diff_id, [ROOT_DIRECTORY_ID])
        else:
            scan = ScanCursor.parse(cursor)
        if scan.pending_directory_ids:
            return scan_directories(scan, partial(_list_directory, client))
        return parsers.parse_diff(client.call("diff", diffid=scan.revision, limit=DIFF_PAGE_SIZE))

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        if max_edge > MAX_THUMBNAIL_HEIGHT_PIXELS:
            return None
        edge = math.ceil(max_edge / THUMBNAIL_STEP_PIXELS) * THUMBNAIL_STEP_PIXELS
        client = self._create_client(account.credentials)
        try:
            return client.get_image("getthumb", fileid=file.remote_id, size=f"{edge}x{edge}")
        except RequestRejectedError:
            return None

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        client = self._create_client(account.credentials)
        link = client.call("getfilelink", fileid=file.remote_id)
        save_response(client.open_download(parsers.parse_download_location(link)), output_path)

    def store_file(
        self, account: RemoteAccount, file: UploadFile, directory_id: str | None
    ) -> StoredFile:
        """pCloud cannot refuse a taken name, so the directory is checked first.

        If another upload takes the name in between, pCloud renames this file.
        """
        client = self._create_client(account.credentials)
        directory_id = directory_id or ROOT_DIRECTORY_ID
        sha1 = file.compute_digest("sha1").hex()
        for entry in _list_directory(client, directory_id):
            if entry.name.lower() == file.name.lower():
                return _match_existing_file(client, entry, sha1)
        remote_file, remote_sha1 = parsers.parse_upload(client.upload_file(file, directory_id))
        return StoredFile(file=remote_file, is_verified=verify_hash(remote_sha1, sha1))

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        client = self._create_client(account.credentials)
        body = client.call("createfolderifnotexists", folderid=ROOT_DIRECTORY_ID, name=name)
        return parsers.parse_created_directory(body)

    def _create_client(self, credentials: Credentials) -> PCloudClient:
        return PCloudClient(self._context.http_client, self._endpoints, credentials)

    def _create_flow(self, hostname: str) -> OAuth2Flow:
        provider = OAuth2Provider(
            authorize_url=self._endpoints.authorize_url,
            token_url=f"{self._endpoints.api_urls[hostname]}/oauth2_token",
        )
        return OAuth2Flow(self._context, provider)


def _list_directory(client: PCloudClient, directory_id: str) -> list[Entry]:
    return parsers.parse_listing(client.call("listfolder", folderid=directory_id))


def _match_existing_file(client: PCloudClient, entry: Entry, sha1: str) -> StoredFile:
    if isinstance(entry, RemoteFile):
        checksums = client.call("checksumfile", fileid=entry.remote_id)
        if checksums.get("sha1") == sha1:
            return StoredFile(file=entry, is_verified=True)
    raise NameConflictError(detail="The name belongs to different content")
