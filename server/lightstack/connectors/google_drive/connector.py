import re
from pathlib import Path

from lightstack.connectors.bearer_client import BearerClient, require_trusted_url
from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.errors import NotFoundError, RequestRejectedError
from lightstack.connectors.google_drive import changes, parsers
from lightstack.connectors.google_drive.client import GoogleDriveEndpoints, raise_for_error
from lightstack.connectors.google_drive.upload import GoogleDriveUploader
from lightstack.connectors.identity import Credentials, LinkCallback, RemoteAccount, RemoteIdentity
from lightstack.connectors.oauth2 import OAuth2Provider, RefreshableOAuth2Flow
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

# The narrower `drive.file` can neither list existing photos nor add to existing directories.
SCOPE = "https://www.googleapis.com/auth/drive"
THUMBNAIL_SIZE_SUFFIX = re.compile(r"=s\d+$")
DEFAULT_ENDPOINTS = GoogleDriveEndpoints()


class GoogleDriveConnector(RefreshableOAuth2Flow):
    info = ServiceInfo(
        service="google_drive",
        name="Google Drive",
        kind="storage",
        capabilities=STORAGE_CAPABILITIES,
        restriction="Shows the photos in your Drive, not those in Google Photos.",
    )

    def __init__(
        self, context: ConnectorContext, endpoints: GoogleDriveEndpoints = DEFAULT_ENDPOINTS
    ) -> None:
        provider = OAuth2Provider(
            authorize_url=endpoints.authorize_url,
            token_url=endpoints.token_url,
            scope=SCOPE,
            uses_pkce=True,
            # Google issues a refresh token only after a consent screen.
            authorize_parameters={"access_type": "offline", "prompt": "select_account consent"},
            stored_fields=("scope",),
        )
        super().__init__(context, provider)
        self._endpoints = endpoints

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        credentials = self.exchange_code(callback)
        if SCOPE not in credentials.extra.get("scope", SCOPE).split():
            raise RequestRejectedError(
                "Lightstack needs access to your Drive files. Sign in again and allow it.",
                detail=f"The grant lacks scope {SCOPE}",
            )
        client = self._create_client(credentials)
        body = client.get_json(f"{self._endpoints.api_url}/about", params={"fields": "user"})
        return [parsers.parse_identity(body, credentials)]

    def revoke_grant(self, account: RemoteAccount) -> None:
        form = {"token": account.credentials.refresh_token or account.credentials.access_token}
        client = self._create_client(account.credentials)
        client.send("POST", self._endpoints.revoke_url, sends_token=False, data=form)

    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        client = self._create_client(account.credentials)
        return changes.list_changes(client, self._endpoints.api_url, cursor)

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        # A thumbnail link lasts only hours, so it is read when needed and not indexed.
        client = self._create_client(account.credentials)
        item = client.get_json(self._get_file_url(file), params={"fields": "thumbnailLink"})
        # A link without the size suffix would give Drive's default of 220 pixels.
        if not THUMBNAIL_SIZE_SUFFIX.search(item.get("thumbnailLink", "")):
            return None
        link = require_trusted_url(item["thumbnailLink"], self._endpoints.trusted_urls)
        try:
            return client.send("GET", THUMBNAIL_SIZE_SUFFIX.sub(f"=s{max_edge}", link)).content
        except (NotFoundError, RequestRejectedError):
            return None

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        client = self._create_client(account.credentials)
        url = self._get_file_url(file)
        save_response(client.send("GET", url, params={"alt": "media"}, stream=True), output_path)

    def store_file(self, account: RemoteAccount, request: UploadRequest) -> StoredFile:
        return self._create_uploader(account).store_file(request)

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        return self._create_uploader(account).create_directory(name)

    def _get_file_url(self, file: RemoteFile) -> str:
        return f"{self._endpoints.api_url}/files/{file.remote_id}"

    def _create_uploader(self, account: RemoteAccount) -> GoogleDriveUploader:
        return GoogleDriveUploader(self._create_client(account.credentials), self._endpoints)

    def _create_client(self, credentials: Credentials) -> BearerClient:
        return BearerClient(self._context.http_client, credentials, raise_for_error)
