"""Upload sessions in mode `add`, which accepts identical bytes at a path without a write."""

import re
from contextlib import suppress

from lightstack.connectors.dropbox import parsers
from lightstack.connectors.dropbox.client import DropboxClient
from lightstack.connectors.dropbox.content_hash import compute_content_hash
from lightstack.connectors.errors import NameConflictError
from lightstack.connectors.http import parse_json_object
from lightstack.connectors.storage import RemoteDirectory, StoredFile
from lightstack.connectors.transfers import (
    MEBIBYTE,
    read_chunks,
    translate_missing_session,
    verify_hash,
)
from lightstack.connectors.uploading import UploadFile, UploadRequest

CHUNK_SIZE_BYTES = 8 * MEBIBYTE
# Dropbox refuses a path with a character outside the Basic Multilingual Plane, such as most emoji.
_REFUSED_CHARACTERS = re.compile(r"[\U00010000-\U0010ffff]")


class DropboxUploader:
    def __init__(self, client: DropboxClient) -> None:
        self._client = client

    def store_file(self, request: UploadRequest) -> StoredFile:
        file, path = request.file, _format_path(request.destination_id or "", request.file.name)
        argument = {
            "cursor": {"session_id": self._send_chunks(file), "offset": file.size_bytes},
            "commit": {"path": path, "mode": "add", "autorename": False},
        }
        entry = parse_json_object(self._client.upload("files/upload_session/finish", argument, b""))
        is_verified = verify_hash(entry.get("content_hash"), compute_content_hash(file.path))
        return StoredFile(file=parsers.parse_file(entry), is_verified=is_verified)

    def create_directory(self, name: str) -> RemoteDirectory:
        path = _format_path("", name)
        with suppress(NameConflictError):
            self._client.call("files/create_folder_v2", {"path": path})
        entry = parse_json_object(self._client.call("files/get_metadata", {"path": path}))
        if entry.get(".tag") != "folder":
            raise NameConflictError(detail="A file has the directory's name")
        return parsers.parse_directory(entry)

    @translate_missing_session()
    def _send_chunks(self, file: UploadFile) -> str:
        """Return the id of an upload session that holds the whole file."""
        chunks = read_chunks(file.path, CHUNK_SIZE_BYTES)
        _, first_chunk = next(chunks)
        response = self._client.upload("files/upload_session/start", {}, first_chunk)
        session_id = parsers.parse_session_id(parse_json_object(response))
        for offset, chunk in chunks:
            cursor = {"session_id": session_id, "offset": offset}
            self._client.upload("files/upload_session/append_v2", {"cursor": cursor}, chunk)
        return session_id


def _format_path(directory_path: str, name: str) -> str:
    return f"{directory_path.rstrip('/')}/{_REFUSED_CHARACTERS.sub('_', name)}"
