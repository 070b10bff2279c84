from contextlib import suppress
from pathlib import Path

from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.dropbox import parsers
from lightstack.connectors.dropbox.client import DropboxClient, DropboxEndpoints
from lightstack.connectors.dropbox.content_hash import compute_content_hash
from lightstack.connectors.errors import RequestRejectedError
from lightstack.connectors.http import parse_json_object
from lightstack.connectors.identity import Credentials, LinkCallback, RemoteAccount, RemoteIdentity
from lightstack.connectors.oauth2 import OAuth2Flow, OAuth2Provider
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.storage import (
    STORAGE_CAPABILITIES,
    ChangePage,
    NameConflictError,
    RemoteDirectory,
    RemoteFile,
    StoredFile,
)
from lightstack.connectors.transfers import MEBIBYTE, read_chunks, save_response, verify_hash
from lightstack.connectors.uploading import UploadFile

SCOPE = "account_info.read files.metadata.read files.content.read files.content.write"
PAGE_SIZE = 1000
CHUNK_SIZE_BYTES = 8 * MEBIBYTE
THUMBNAIL_SIZES = {640: "w640h480", 1024: "w1024h768", 2048: "w2048h1536"}
DEFAULT_ENDPOINTS = DropboxEndpoints()


class DropboxConnector(OAuth2Flow):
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

    def store_file(
        self, account: RemoteAccount, file: UploadFile, directory_id: str | None
    ) -> StoredFile:
        client = self._create_client(account.credentials)
        cursor = {"session_id": _send_chunks(client, file), "offset": file.size_bytes}
        # Mode `add` succeeds without a write when the path already holds the same bytes.
        path = f"{(directory_id or '').rstrip('/')}/{file.name}"
        commit = {"path": path, "mode": "add", "autorename": False}
        argument = {"cursor": cursor, "commit": commit}
        entry = parse_json_object(client.upload("files/upload_session/finish", argument, b""))
        is_verified = verify_hash(entry.get("content_hash"), compute_content_hash(file.path))
        return StoredFile(file=parsers.parse_file(entry), is_verified=is_verified)

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        client = self._create_client(account.credentials)
        with suppress(NameConflictError):
            client.call("files/create_folder_v2", {"path": f"/{name}"})
        entry = parse_json_object(client.call("files/get_metadata", {"path": f"/{name}"}))
        if entry.get(".tag") != "folder":
            raise NameConflictError(detail="A file has the directory's name")
        return parsers.parse_directory(entry)

    def _create_client(self, credentials: Credentials) -> DropboxClient:
        return DropboxClient(self._context.http_client, self._endpoints, credentials)


def _send_chunks(client: DropboxClient, file: UploadFile) -> str:
    """Return the id of an upload session that holds the whole file."""
    chunks = read_chunks(file.path, CHUNK_SIZE_BYTES)
    _, first_chunk = next(chunks)
    response = client.upload("files/upload_session/start", {}, first_chunk)
    session_id = parsers.parse_session_id(parse_json_object(response))
    for offset, chunk in chunks:
        cursor = {"session_id": session_id, "offset": offset}
        client.upload("files/upload_session/append_v2", {"cursor": cursor}, chunk)
    return session_id
