from pathlib import Path

from lightstack.connectors.bearer_client import BearerClient, require_trusted_url
from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.errors import NotFoundError, RequestRejectedError
from lightstack.connectors.identity import Credentials, LinkCallback, RemoteAccount, RemoteIdentity
from lightstack.connectors.oauth2 import OAuth2Provider, RefreshableOAuth2Flow
from lightstack.connectors.onedrive import parsers
from lightstack.connectors.onedrive.client import OneDriveEndpoints, raise_for_error
from lightstack.connectors.onedrive.upload import OneDriveUploader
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

SCOPE = "Files.ReadWrite User.Read offline_access"
PAGE_SIZE = 1000
DEFAULT_ENDPOINTS = OneDriveEndpoints()


class OneDriveConnector(RefreshableOAuth2Flow):
    """Microsoft has no call that revokes one app's grant, so this is no `GrantRevoker`."""

    info = ServiceInfo(
        service="onedrive", name="OneDrive", kind="storage", capabilities=STORAGE_CAPABILITIES
    )

    def __init__(
        self, context: ConnectorContext, endpoints: OneDriveEndpoints = DEFAULT_ENDPOINTS
    ) -> None:
        provider = OAuth2Provider(
            authorize_url=endpoints.authorize_url,
            token_url=endpoints.token_url,
            scope=SCOPE,
            uses_pkce=True,
            authorize_parameters={"prompt": "select_account"},
            revoked_grant_errors=("invalid_grant", "interaction_required"),
        )
        super().__init__(context, provider)
        self._endpoints = endpoints

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        credentials = self.exchange_code(callback)
        body = self._create_client(credentials).get_json(f"{self._endpoints.api_url}/me")
        return [parsers.parse_identity(body, credentials)]

    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        first_page_url = f"{self._endpoints.get_item_url(None)}/delta?$top={PAGE_SIZE}"
        url = require_trusted_url(cursor or first_page_url, (self._endpoints.api_url,))
        return parsers.parse_delta_page(self._create_client(account.credentials).get_json(url))

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        item_url = self._endpoints.get_item_url(file.remote_id)
        url = f"{item_url}/thumbnails/0/c{max_edge}x{max_edge}/content"
        try:
            return self._create_client(account.credentials).send("GET", url).content
        except (NotFoundError, RequestRejectedError):
            return None

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        url = f"{self._endpoints.get_item_url(file.remote_id)}/content"
        response = self._create_client(account.credentials).send("GET", url, stream=True)
        save_response(response, output_path)

    def store_file(self, account: RemoteAccount, request: UploadRequest) -> StoredFile:
        return self._create_uploader(account).store_file(request)

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        return self._create_uploader(account).create_directory(name)

    def _create_uploader(self, account: RemoteAccount) -> OneDriveUploader:
        return OneDriveUploader(self._create_client(account.credentials), self._endpoints)

    def _create_client(self, credentials: Credentials) -> BearerClient:
        return BearerClient(self._context.http_client, credentials, raise_for_error)
