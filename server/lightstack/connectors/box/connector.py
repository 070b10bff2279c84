from http import HTTPStatus
from pathlib import Path

from lightstack.connectors.bearer_client import BearerClient, require_trusted_url
from lightstack.connectors.box import changes, parsers
from lightstack.connectors.box.client import BoxEndpoints, raise_for_error
from lightstack.connectors.box.upload import BoxUploader
from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.errors import ServiceUnavailableError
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

REPRESENTATION_EDGES = (1024, 2048)
DEFAULT_ENDPOINTS = BoxEndpoints()


class BoxConnector(RefreshableOAuth2Flow):
    info = ServiceInfo(service="box", name="Box", kind="storage", capabilities=STORAGE_CAPABILITIES)

    def __init__(
        self, context: ConnectorContext, endpoints: BoxEndpoints = DEFAULT_ENDPOINTS
    ) -> None:
        provider = OAuth2Provider(
            authorize_url=endpoints.authorize_url,
            token_url=endpoints.token_url,
            scope="root_readwrite",
        )
        super().__init__(context, provider)
        self._endpoints = endpoints

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        credentials = self.exchange_code(callback)
        body = self._create_client(credentials).get_json(f"{self._endpoints.api_url}/users/me")
        return [parsers.parse_identity(body, credentials)]

    def revoke_grant(self, account: RemoteAccount) -> None:
        form = {
            "client_id": self._context.client_id,
            "client_secret": self._context.client_secret,
            "token": account.credentials.refresh_token or account.credentials.access_token,
        }
        client = self._create_client(account.credentials)
        client.send("POST", self._endpoints.revoke_url, sends_token=False, data=form)

    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        client = self._create_client(account.credentials)
        return changes.list_changes(client, self._endpoints, cursor)

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        """Rendering from the original is quicker than polling until Box has generated one."""
        client = self._create_client(account.credentials)
        edge = next(edge for edge in REPRESENTATION_EDGES if edge >= max_edge)
        item_response = client.send(
            "GET",
            f"{self._endpoints.api_url}/files/{file.remote_id}",
            headers={"x-rep-hints": f"[jpg?dimensions={edge}x{edge}]"},
            params={"fields": "representations"},
        )
        url = parsers.parse_representation_url(parse_json_object(item_response))
        if url is None:
            return None
        response = client.send("GET", require_trusted_url(url, self._endpoints.trusted_urls))
        return response.content if response.status_code == HTTPStatus.OK else None

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        url = f"{self._endpoints.api_url}/files/{file.remote_id}/content"
        response = self._create_client(account.credentials).send("GET", url, stream=True)
        if response.status_code == HTTPStatus.ACCEPTED:
            response.close()
            raise ServiceUnavailableError(detail="Box has not finished storing the file")
        save_response(response, output_path)

    def store_file(self, account: RemoteAccount, request: UploadRequest) -> StoredFile:
        return self._create_uploader(account).store_file(request)

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        return self._create_uploader(account).create_directory(name)

    def _create_uploader(self, account: RemoteAccount) -> BoxUploader:
        return BoxUploader(self._create_client(account.credentials), self._endpoints)

    def _create_client(self, credentials: Credentials) -> BearerClient:
        return BearerClient(self._context.http_client, credentials, raise_for_error)
