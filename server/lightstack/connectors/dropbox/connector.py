from pathlib import Path

from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.dropbox import parsers
from lightstack.connectors.dropbox.client import DropboxClient, DropboxEndpoints
from lightstack.connectors.dropbox.upload import DropboxUploader
from lightstack.connectors.errors import RequestRejectedError
from lightstack.connectors.http import parse_json_object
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

SCOPE = "account_info.read files.metadata.read files.content.read files.content.write"
PAGE_SIZE = 1000
THUMBNAIL_SIZES = {640: "w640h480", 1024: "w1024h768", 2048: "w2048h1536"}
DEFAULT_ENDPOINTS = DropboxEndpoints()


class DropboxConnector(RefreshableOAuth2Flow):
    info = ServiceInfo(
        service="dropbox", name="Dropbox", kind="storage", capabilities=STORAGE_CAPABILITIES
    )

    def __init__(
        self, context: ConnectorContext, endpoints: DropboxEndpoints = DEFAULT_ENDPOINTS
    ) -> None:
        provider = OAuth2Provider(
            authorize_url=endpoints.authorize_url,
            token_url=endpoints.token_url,
            scope=SCOPE,
            uses_pkce=True,
            authorize_parameters={"token_access_type": "offline", "force_reauthentication": "true"},
        )
        super().__init__(context, provider)
        self._endpoints = endpoints

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        credentials = self.exchange_code(callback)
        response = self._create_client(credentials).call("users/get_current_account")
        return [parsers.parse_identity(parse_json_object(response), credentials)]

    def revoke_grant(self, account: RemoteAccount) -> None:
        self._create_client(account.credentials).call("auth/token/revoke")

    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        client = self._create_client(account.credentials)
        if cursor is None:
            argument = {"path": "", "recursive": True, "limit": PAGE_SIZE}
            response = client.call("files/list_folder", argument)
        else:
            response = client.call("files/list_folder/continue", {"cursor": cursor})
        return parsers.parse_change_page(parse_json_object(response))

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        argument = {
            "resource": {".tag": "path", "path": file.remote_id},
            "format": "jpeg",
            "size": THUMBNAIL_SIZES[max_edge],
            "mode": "bestfit",
            "exclude_media_info": True,
        }
        client = self._create_client(account.credentials)
        try:
            return client.download("files/get_thumbnail_v2", argument, stream=False).content
        except RequestRejectedError:
            return None

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        client = self._create_client(account.credentials)
        response = client.download("files/download", {"path": file.remote_id}, stream=True)
        save_response(response, output_path)

    def store_file(self, account: RemoteAccount, request: UploadRequest) -> StoredFile:
        return DropboxUploader(self._create_client(account.credentials)).store_file(request)

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        return DropboxUploader(self._create_client(account.credentials)).create_directory(name)

    def _create_client(self, credentials: Credentials) -> DropboxClient:
        return DropboxClient(self._context.http_client, self._endpoints, credentials)
