"""Upload sessions that fail on a taken name instead of replacing the file."""

from lightstack.connectors.bearer_client import BearerClient
from lightstack.connectors.errors import NameConflictError, NotFoundError
from lightstack.connectors.http import JsonObject, parse_json_object
from lightstack.connectors.onedrive import parsers
from lightstack.connectors.onedrive.client import OneDriveEndpoints
from lightstack.connectors.onedrive.quick_xor_hash import compute_quick_xor_hash
from lightstack.connectors.storage import RemoteDirectory, StoredFile
from lightstack.connectors.transfers import (
    format_content_range,
    read_chunks,
    translate_missing_session,
    verify_hash,
)
from lightstack.connectors.uploading import UPLOAD_TIMEOUT, UploadFile, UploadRequest

# Graph requires a multiple of 320 KiB and recommends 5 to 10 MiB.
CHUNK_SIZE_BYTES = 24 * 327_680
FAIL_ON_CONFLICT = {"@microsoft.graph.conflictBehavior": "fail"}


class OneDriveUploader:
    def __init__(self, client: BearerClient, endpoints: OneDriveEndpoints) -> None:
        self._client = client
        self._endpoints = endpoints

    def store_file(self, request: UploadRequest) -> StoredFile:
        file = request.file
        item_url = self._endpoints.get_child_url(request.destination_id, file.name)
        expected_hash = compute_quick_xor_hash(file.path)
        try:
            session = self._client.post_json(
                f"{item_url}:/createUploadSession", json={"item": FAIL_ON_CONFLICT}
            )
            item = self._send_chunks(parsers.parse_upload_url(session), file)
        except NameConflictError:
            item = self._get_conflicting_item(item_url)
            if parsers.parse_quick_xor_hash(item) != expected_hash:
                raise
        is_verified = verify_hash(parsers.parse_quick_xor_hash(item), expected_hash)
        return StoredFile(file=parsers.parse_file(item), is_verified=is_verified)

    def create_directory(self, name: str) -> RemoteDirectory:
        try:
            item = self._client.post_json(
                f"{self._endpoints.get_item_url(None)}/children",
                json={"name": name, "folder": {}, **FAIL_ON_CONFLICT},
            )
        except NameConflictError:
            item = self._client.get_json(self._endpoints.get_child_url(None, name))
            if "folder" not in item:
                raise
        return parsers.parse_directory(item)

    def _get_conflicting_item(self, item_url: str) -> JsonObject:
        try:
            return self._client.get_json(item_url)
        except NotFoundError as error:
            raise NameConflictError(detail="An unfinished upload holds the name") from error

    @translate_missing_session()
    def _send_chunks(self, upload_url: str, file: UploadFile) -> JsonObject:
        """Return the last response, which is the new item."""
        body: JsonObject = {}
        for offset, chunk in read_chunks(file.path, CHUNK_SIZE_BYTES):
            # The URL is preauthenticated, and can answer 401 to a bearer token.
            response = self._client.send(
                "PUT",
                upload_url,
                headers={"Content-Range": format_content_range(offset, chunk, file.size_bytes)},
                sends_token=False,
                content=chunk,
                timeout=UPLOAD_TIMEOUT,
            )
            body = parse_json_object(response)
        return body
