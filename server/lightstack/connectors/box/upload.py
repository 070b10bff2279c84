"""Simple and chunked uploads. Box itself refuses a taken name, and names the item that has it."""

import base64
import hashlib
import json
import time
from http import HTTPStatus

from lightstack.connectors.bearer_client import BearerClient, require_trusted_url
from lightstack.connectors.box import parsers
from lightstack.connectors.box.client import ITEM_FIELDS, BoxEndpoints, ItemNameInUseError
from lightstack.connectors.errors import ServiceUnavailableError
from lightstack.connectors.http import (
    JsonObject,
    parse_json_object,
    parse_retry_after,
    translate_parse_errors,
)
from lightstack.connectors.storage import RemoteDirectory, StoredFile
from lightstack.connectors.transfers import (
    MEBIBYTE,
    format_content_range,
    read_chunks,
    translate_missing_session,
    verify_hash,
)
from lightstack.connectors.uploading import UPLOAD_TIMEOUT, UploadFile, UploadRequest

# Box refuses an upload session for a smaller file.
MIN_CHUNKED_SIZE_BYTES = 20 * MEBIBYTE
MAX_COMMIT_ATTEMPT_COUNT = 10


class BoxUploader:
    def __init__(self, client: BearerClient, endpoints: BoxEndpoints) -> None:
        self._client = client
        self._endpoints = endpoints

    @translate_parse_errors()
    def store_file(self, request: UploadRequest) -> StoredFile:
        file, directory_id = request.file, request.destination_id or parsers.ROOT_ID
        sha1 = file.compute_digest("sha1")
        is_chunked = file.size_bytes >= MIN_CHUNKED_SIZE_BYTES
        send_file = self._send_in_parts if is_chunked else self._send_whole
        try:
            item = send_file(file, directory_id, sha1)["entries"][0]
        except ItemNameInUseError as error:
            if parsers.parse_sha1(error.item) != sha1.hex():
                raise
            url = f"{self._endpoints.api_url}/files/{error.item['id']}"
            item = self._client.get_json(url, params={"fields": ITEM_FIELDS})
        return StoredFile(
            file=parsers.parse_file(item, self._endpoints.web_url),
            is_verified=verify_hash(parsers.parse_sha1(item), sha1.hex()),
        )

    def create_directory(self, name: str) -> RemoteDirectory:
        attributes = {"name": name, "parent": {"id": parsers.ROOT_ID}}
        try:
            item = self._client.post_json(f"{self._endpoints.api_url}/folders", json=attributes)
        except ItemNameInUseError as error:
            if error.item.get("type") != "folder":
                raise
            item = error.item
        return parsers.parse_directory(item, self._endpoints.web_url)

    def _send_whole(self, file: UploadFile, directory_id: str, sha1: bytes) -> JsonObject:
        attributes = {"name": file.name, "parent": {"id": directory_id}}
        response = self._client.send(
            "POST",
            f"{self._endpoints.upload_url}/files/content",
            # Box reads a SHA-1 from this header, despite its name.
            headers={"Content-MD5": sha1.hex()},
            data={"attributes": json.dumps(attributes)},
            files={"file": ("content", file.path.read_bytes())},
            timeout=UPLOAD_TIMEOUT,
        )
        return parse_json_object(response)

    def _send_in_parts(self, file: UploadFile, directory_id: str, sha1: bytes) -> JsonObject:
        session = self._client.post_json(
            f"{self._endpoints.upload_url}/files/upload_sessions",
            json={"folder_id": directory_id, "file_size": file.size_bytes, "file_name": file.name},
        )
        part_url, commit_url = (
            require_trusted_url(session["session_endpoints"][name], self._endpoints.trusted_urls)
            for name in ("upload_part", "commit")
        )
        parts = [
            self._send_part(part_url, offset, chunk, file.size_bytes)
            for offset, chunk in read_chunks(file.path, session["part_size"])
        ]
        return self._commit_session(commit_url, parts, sha1)

    @translate_missing_session()
    def _send_part(self, url: str, offset: int, chunk: bytes, total_bytes: int) -> JsonObject:
        headers = {
            "Content-Type": "application/octet-stream",
            "Content-Range": format_content_range(offset, chunk, total_bytes),
            "Digest": _format_digest(hashlib.sha1(chunk).digest()),
        }
        response = self._client.send(
            "PUT", url, headers=headers, content=chunk, timeout=UPLOAD_TIMEOUT
        )
        return dict(parse_json_object(response)["part"])

    @translate_missing_session()
    def _commit_session(self, url: str, parts: list[JsonObject], sha1: bytes) -> JsonObject:
        headers = {"Digest": _format_digest(sha1)}
        for _ in range(MAX_COMMIT_ATTEMPT_COUNT):
            response = self._client.send(
                "POST", url, headers=headers, json={"parts": parts}, timeout=UPLOAD_TIMEOUT
            )
            if response.status_code != HTTPStatus.ACCEPTED:
                return parse_json_object(response)
            time.sleep(parse_retry_after(response))
        raise ServiceUnavailableError(detail="Box is still processing the uploaded parts")


def _format_digest(sha1: bytes) -> str:
    return f"sha={base64.b64encode(sha1).decode()}"
