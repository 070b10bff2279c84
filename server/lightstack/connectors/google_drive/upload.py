"""Resumable uploads. Drive allows equal names, so a retry finds its copy by a reserved id."""

from http import HTTPStatus

from lightstack.connectors.bearer_client import BearerClient, require_trusted_url
from lightstack.connectors.errors import NameConflictError, NotFoundError, ServiceUnavailableError
from lightstack.connectors.google_drive import parsers
from lightstack.connectors.google_drive.client import (
    FILE_FIELDS,
    GoogleDriveEndpoints,
    quote_query_value,
)
from lightstack.connectors.http import JsonObject, parse_json_object, translate_parse_errors
from lightstack.connectors.storage import RemoteDirectory, StoredFile
from lightstack.connectors.transfers import (
    MEBIBYTE,
    format_content_range,
    translate_missing_session,
    verify_hash,
)
from lightstack.connectors.uploading import UPLOAD_TIMEOUT, UploadFile, UploadRequest

# A multiple of 256 KiB, as Drive requires.
CHUNK_SIZE_BYTES = 8 * MEBIBYTE


class GoogleDriveUploader:
    def __init__(self, client: BearerClient, endpoints: GoogleDriveEndpoints) -> None:
        self._client = client
        self._endpoints = endpoints

    @translate_parse_errors()
    def store_file(self, request: UploadRequest) -> StoredFile:
        file, directory_id = request.file, request.destination_id or parsers.ROOT_ALIAS
        md5 = file.compute_digest("md5").hex()
        checkpoint_key = f"drive_file_id:{file.name}"
        file_id = request.checkpoint.get_value(checkpoint_key)
        # A search can lag behind a write; a read by id cannot.
        own_item = self._find_file(file_id) if file_id else None
        existing_items = [own_item] if own_item else self._find_children(directory_id, file.name)
        item = next((item for item in existing_items if item.get("md5Checksum") == md5), None)
        if item is None and existing_items:
            raise NameConflictError(detail="A file with other content has this name")
        if item is None:
            file_id = file_id or self._reserve_id()
            request.checkpoint.save_value(checkpoint_key, file_id)
            item = self._send_chunks(self._start_session(file, file_id, directory_id), file)
        is_verified = verify_hash(item.get("md5Checksum"), md5)
        return StoredFile(file=parsers.parse_file(item), is_verified=is_verified)

    @translate_parse_errors()
    def create_directory(self, name: str) -> RemoteDirectory:
        for item in self._find_children(parsers.ROOT_ALIAS, name):
            if item["mimeType"] == parsers.DIRECTORY_MIME_TYPE:
                return parsers.parse_directory(item)
        metadata = {"name": name, "mimeType": parsers.DIRECTORY_MIME_TYPE}
        url = f"{self._endpoints.api_url}/files"
        item = self._client.post_json(url, params={"fields": FILE_FIELDS}, json=metadata)
        return parsers.parse_directory(item)

    def _reserve_id(self) -> str:
        url = f"{self._endpoints.api_url}/files/generateIds"
        return parsers.parse_generated_id(self._client.get_json(url, params={"count": 1}))

    def _find_file(self, file_id: str) -> JsonObject | None:
        url = f"{self._endpoints.api_url}/files/{file_id}"
        try:
            return self._client.get_json(url, params={"fields": FILE_FIELDS})
        except NotFoundError:
            return None

    def _find_children(self, directory_id: str, name: str) -> list[JsonObject]:
        """An empty page can precede the match, so every page is read."""
        query = (
            f"{quote_query_value(directory_id)} in parents"
            f" and name = {quote_query_value(name)} and trashed = false"
        )
        parameters = {"q": query, "fields": f"nextPageToken,files({FILE_FIELDS})"}
        items: list[JsonObject] = []
        while True:
            body = self._client.get_json(f"{self._endpoints.api_url}/files", params=parameters)
            items += body["files"]
            if "nextPageToken" not in body:
                return items
            parameters["pageToken"] = body["nextPageToken"]

    def _start_session(self, file: UploadFile, file_id: str, directory_id: str) -> str:
        response = self._client.send(
            "POST",
            f"{self._endpoints.upload_url}/files",
            headers={
                "X-Upload-Content-Type": file.mime_type,
                "X-Upload-Content-Length": str(file.size_bytes),
            },
            params={"uploadType": "resumable", "fields": FILE_FIELDS},
            json={"id": file_id, "name": file.name, "parents": [directory_id]},
        )
        return require_trusted_url(response.headers["Location"], (self._endpoints.upload_url,))

    @translate_missing_session()
    def _send_chunks(self, session_url: str, file: UploadFile) -> JsonObject:
        offset = 0
        while True:
            chunk = b"".join(file.iter_chunks(offset, CHUNK_SIZE_BYTES))
            headers = {"Content-Range": format_content_range(offset, chunk, file.size_bytes)}
            response = self._client.send(
                "PUT", session_url, headers=headers, content=chunk, timeout=UPLOAD_TIMEOUT
            )
            if response.status_code != HTTPStatus.PERMANENT_REDIRECT:
                return parse_json_object(response)
            # 308 means "incomplete". Drive can keep less than it was sent, and says how much.
            last_byte = response.headers.get("Range", "").partition("-")[2]
            if not last_byte or int(last_byte) < offset:
                raise ServiceUnavailableError(detail=f"Drive kept no bytes after offset {offset}")
            offset = int(last_byte) + 1
