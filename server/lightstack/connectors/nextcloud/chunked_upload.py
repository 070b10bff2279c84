"""Version 2 of Nextcloud's chunked upload, which keeps each request below a proxy's body limit."""

import uuid
from contextlib import suppress

import httpx2

from lightstack.connectors.bearer_client import BearerClient
from lightstack.connectors.errors import ConnectorError, RequestRejectedError
from lightstack.connectors.transfers import MEBIBYTE, translate_missing_session
from lightstack.connectors.uploading import UPLOAD_TIMEOUT, UploadFile

# The minimum that Nextcloud accepts for each chunk but the last.
CHUNK_SIZE_BYTES = 5 * MEBIBYTE


class ChunkedUpload:
    """One attempt's session: a directory of numbered chunks, which a MOVE assembles."""

    def __init__(
        self, client: BearerClient, uploads_url: str, file_url: str, file: UploadFile
    ) -> None:
        self._client = client
        self._file = file
        self._session_url = f"{uploads_url}/lightstack-{uuid.uuid4()}"
        self._headers = {"Destination": file_url, "OC-Total-Length": str(file.size_bytes)}

    @translate_missing_session()
    def send_file(self) -> httpx2.Response:
        """Return the response to the MOVE. Raises `NameConflictError` if the file exists.

        After an unknown outcome Nextcloud can still be assembling, so the session is left to it.
        """
        self._client.send("MKCOL", self._session_url, headers=self._headers)
        try:
            self._send_chunks()
            return self._assemble_chunks()
        except RequestRejectedError:
            with suppress(ConnectorError):
                self._client.send("DELETE", self._session_url, headers=self._headers)
            raise

    def _send_chunks(self) -> None:
        offsets = range(0, self._file.size_bytes, CHUNK_SIZE_BYTES)
        for number, offset in enumerate(offsets, start=1):
            size_bytes = min(CHUNK_SIZE_BYTES, self._file.size_bytes - offset)
            self._client.send(
                "PUT",
                f"{self._session_url}/{number:05}",
                headers={**self._headers, "Content-Length": str(size_bytes)},
                content=self._file.iter_chunks(offset, size_bytes),
                timeout=UPLOAD_TIMEOUT,
            )

    def _assemble_chunks(self) -> httpx2.Response:
        # MOVE overwrites without `Overwrite: F`.
        headers = {**self._headers, "Overwrite": "F", "X-Hash": "sha256"}
        return self._client.send(
            "MOVE", f"{self._session_url}/.file", headers=headers, timeout=UPLOAD_TIMEOUT
        )
