"""Streaming and verification of file content, shared by the storage connectors."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

import httpx2

from lightstack.connectors.errors import (
    NotFoundError,
    RequestRejectedError,
    ServiceUnavailableError,
)
from lightstack.connectors.http import translate_transport_errors

MEBIBYTE = 1024 * 1024
MAX_DOWNLOAD_BYTES = 200 * MEBIBYTE


def read_chunks(path: Path, chunk_size_bytes: int) -> Iterator[tuple[int, bytes]]:
    """Yield (offset, chunk) pairs."""
    offset = 0
    with path.open("rb") as stream:
        while chunk := stream.read(chunk_size_bytes):
            yield offset, chunk
            offset += len(chunk)


def format_content_range(offset: int, chunk: bytes, total_bytes: int) -> str:
    return f"bytes {offset}-{offset + len(chunk) - 1}/{total_bytes}"


def verify_hash(remote_hash: str | None, expected_hash: str) -> bool:
    """Return False when the service gave no hash. A mismatch raises a retryable error."""
    if remote_hash is not None and remote_hash != expected_hash:
        raise ServiceUnavailableError(
            "The photo was damaged on its way to the service.",
            detail=f"The service's hash is {remote_hash}, expected {expected_hash}",
        )
    return remote_hash is not None


@contextmanager
def translate_missing_session() -> Iterator[None]:
    """An upload session that the service has dropped is a reason to retry, not a missing item."""
    try:
        yield
    except NotFoundError as error:
        raise ServiceUnavailableError(detail="The upload session has expired") from error


def read_error_body(response: httpx2.Response) -> None:
    """Load and close a streamed response that failed, so that its body can be parsed."""
    if not response.is_success:
        with closing(response), translate_transport_errors():
            response.read()


def save_response(response: httpx2.Response, output_path: Path) -> None:
    """Write a streamed response to `output_path` and close it."""
    with closing(response), translate_transport_errors(), output_path.open("wb") as output:
        for chunk in response.iter_bytes(MEBIBYTE):
            output.write(chunk)
            if output.tell() > MAX_DOWNLOAD_BYTES:
                raise RequestRejectedError(
                    "This file is too large to open.",
                    detail=f"The download exceeds {MAX_DOWNLOAD_BYTES} bytes",
                )
