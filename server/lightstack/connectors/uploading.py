"""The roles that a connector takes in an upload.

Every service that declares `capabilities.upload` is an `Uploader`. The other roles are optional.
The worker can be killed between any two statements and then repeats the current call, so every
method must be safe to repeat.
"""

import hashlib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Protocol, runtime_checkable

import httpx2

from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.records import Coordinates, Privacy

# `write` bounds each socket write, not the whole body. `read` covers the service's processing.
UPLOAD_TIMEOUT = httpx2.Timeout(connect=15, write=120, read=300, pool=30)

_CHUNK_SIZE_BYTES = 256 * 1024


@dataclass(frozen=True, kw_only=True)
class UploadFile:
    """`name` has no directory part, and its extension matches `mime_type`. `sha256` is hex."""

    path: Path
    name: str
    mime_type: str
    size_bytes: int
    sha256: str

    def iter_chunks(self, offset: int = 0, length: int | None = None) -> Iterator[bytes]:
        """Yield a byte range in small chunks, for a request body with a `Content-Length`."""
        remaining_bytes = self.size_bytes - offset if length is None else length
        with self.path.open("rb") as stream:
            stream.seek(offset)
            while chunk := stream.read(min(_CHUNK_SIZE_BYTES, remaining_bytes)):
                remaining_bytes -= len(chunk)
                yield chunk

    def compute_digest(self, algorithm: str) -> bytes:
        """`algorithm` is a hashlib name, such as `md5` or `sha1`."""
        with self.path.open("rb") as stream:
            return hashlib.file_digest(stream, algorithm).digest()


class UploadCheckpoint(Protocol):
    """Values that outlive an attempt, such as a file id that was reserved before sending."""

    def get_value(self, key: str) -> str | None: ...

    def save_value(self, key: str, value: str) -> None:
        """The value is committed when this returns."""


@dataclass(frozen=True, kw_only=True)
class UploadRequest:
    """`marker` is 32 hex digits, unique to this upload and the same in every attempt.

    `is_retry` is true when an earlier attempt began to send and may have succeeded.
    `accepted_at` has a zone and precedes every attempt. `taken_at` is the camera's local time.
    `destination_id` is a remote album or directory id; None selects the connector's default.
    """

    marker: str
    file: UploadFile
    checkpoint: UploadCheckpoint
    accepted_at: datetime
    is_retry: bool = False
    title: str = ""
    caption: str = ""
    tags: Sequence[str] = ()
    privacy: Privacy = "private"
    destination_id: str | None = None
    taken_at: datetime | None = None
    is_taken_at_in_file: bool = True
    embedded_keywords: Sequence[str] = ()

    def merge_tags_with_keywords(self) -> list[str]:
        """For a call that replaces the photo's tags, including those read from the file."""
        folded_tags = {tag.casefold() for tag in self.tags}
        keywords = [item for item in self.embedded_keywords if item.casefold() not in folded_tags]
        return [*self.tags, *keywords]


@dataclass(frozen=True, kw_only=True)
class UploadReceipt:
    """`is_verified` is true only if the service's hash was compared with the file's."""

    remote_id: str
    is_verified: bool = False
    notices: Sequence[str] = ()


@runtime_checkable
class Uploader(Protocol):
    def upload_file(self, account: RemoteAccount, request: UploadRequest) -> UploadReceipt:
        """Stream the file to the service without overwriting anything.

        Unless the connector is an `UploadFinder`, a repeated call must return the first copy.
        Raises `RequestRejectedError` or `NotFoundError` only if nothing was stored, and
        `ServiceUnavailableError` for an unknown outcome or a hash mismatch.
        """


@runtime_checkable
class UploadFinder(Protocol):
    def find_upload(self, account: RemoteAccount, request: UploadRequest) -> UploadReceipt | None:
        """Return the copy that an earlier attempt stored, or None when in doubt.

        Called after an unknown outcome, before a resend or a cancellation.
        """


@runtime_checkable
class UploadFinisher(Protocol):
    def finish_upload(self, account: RemoteAccount, photo_id: str, request: UploadRequest) -> None:
        """Apply what the upload call could not carry, and remove any temporary marker.

        `request.file.path` no longer exists.
        """


@runtime_checkable
class DestinationCreator(Protocol):
    def create_destination(self, account: RemoteAccount, title: str) -> str:
        """Return the id of the private album or directory `title`, creating it if it is absent."""


@runtime_checkable
class LocationEditor(Protocol):
    """Required when the upload fields include `location`."""

    def set_location(
        self, account: RemoteAccount, photo_id: str, location: Coordinates
    ) -> None: ...

    def remove_location(self, account: RemoteAccount, photo_id: str) -> None: ...


@runtime_checkable
class AlbumEditor(Protocol):
    """Required when the upload fields include `albums`."""

    def add_to_album(self, account: RemoteAccount, photo_id: str, album_id: str) -> None: ...

    def create_album(self, account: RemoteAccount, photo_id: str, title: str) -> str:
        """Create an album that holds the photo. Not safe to repeat: ask `find_album` first."""

    def find_album(self, account: RemoteAccount, photo_id: str, title: str) -> str | None:
        """Return the id of the album `title` that holds the photo."""


@runtime_checkable
class GroupEditor(Protocol):
    """Required when the upload fields include `groups`."""

    def add_to_group(self, account: RemoteAccount, photo_id: str, group_id: str) -> str | None:
        """Return a notice for the user if the photo awaits a moderator."""
