"""The protocol of cloud storage services. The file index turns it into photos and albums."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path, PurePosixPath
from typing import Protocol, runtime_checkable

from lightstack.connectors.capabilities import Capabilities, UploadCapabilities
from lightstack.connectors.errors import ConnectorError
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.protocols import Connector
from lightstack.connectors.records import Coordinates
from lightstack.connectors.uploading import UploadRequest
from lightstack.images.formats import FORMATS_BY_MIME_TYPE

STORAGE_CAPABILITIES = Capabilities(
    tabs=("photos", "albums"),
    upload=UploadCapabilities(
        fields=(), destination="directory", accepted_types=tuple(FORMATS_BY_MIME_TYPE)
    ),
)

# The values of `max_edge` that `get_thumbnail` receives.
RENDITION_EDGES = (640, 1024, 2048)

_MIME_TYPES_BY_EXTENSION = {
    extension: mime_type
    for mime_type, image_format in FORMATS_BY_MIME_TYPE.items()
    for extension in image_format.extensions
}


class CursorExpiredError(ConnectorError):
    """The service no longer accepts the cursor, so the listing has to start again."""


@dataclass(frozen=True, kw_only=True)
class RemoteFile:
    """`version` changes whenever the content does. `modified_at` has a zone; `taken_at` has none.

    `path` is set by services that address files by path. `width` and `height` are as displayed.
    """

    remote_id: str
    directory_id: str
    name: str
    version: str
    modified_at: datetime
    path: str | None = None
    width: int | None = None
    height: int | None = None
    taken_at: datetime | None = None
    location: Coordinates | None = None
    link: str | None = None


@dataclass(frozen=True, kw_only=True)
class RemoteDirectory:
    """The root need not be reported: a directory without a name takes the service's name."""

    remote_id: str
    parent_id: str | None
    name: str
    path: str | None = None
    link: str | None = None


@dataclass(frozen=True)
class RemovedFile:
    remote_id: str


@dataclass(frozen=True)
class RemovedDirectory:
    """Whatever the directory still contains when the sync ends is removed with it."""

    remote_id: str


@dataclass(frozen=True)
class RemovedPath:
    """Removes the file or directory with this `path`, and everything below it."""

    path: str


Change = RemoteFile | RemoteDirectory | RemovedFile | RemovedDirectory | RemovedPath


@dataclass(frozen=True, kw_only=True)
class ChangePage:
    """`changes` apply in order; files that are not images may be included and are ignored.

    `cursor` is the argument of the next `list_changes` call. A service without a change feed
    returns None on its last page, which makes every sync a full scan.
    """

    changes: Sequence[Change]
    cursor: str | None
    has_more: bool


@dataclass(frozen=True, kw_only=True)
class StoredFile:
    """`is_verified` is true when the service's hash was compared with the source's."""

    file: RemoteFile
    is_verified: bool


@runtime_checkable
class StorageConnector(Connector, Protocol):
    def list_changes(self, account: RemoteAccount, cursor: str | None) -> ChangePage:
        """Return one page. Raises `CursorExpiredError`.

        `cursor=None` starts a full scan; entries that it does not report are removed at its end.
        """

    def get_thumbnail(
        self, account: RemoteAccount, file: RemoteFile, max_edge: int
    ) -> bytes | None:
        """Return an upright JPEG of about `max_edge` pixels and at most 2048, or None."""

    def download_file(self, account: RemoteAccount, file: RemoteFile, output_path: Path) -> None:
        """Stream the original into `output_path`."""

    def store_file(self, account: RemoteAccount, request: UploadRequest) -> StoredFile:
        """Create `request.file`, in the root without a destination. Never overwrites.

        When the name is taken, return the existing file if its content is identical, and raise
        `NameConflictError` otherwise. A repeated call therefore creates no duplicate. The name
        changes only where the service refuses one of its characters.
        """

    def create_directory(self, account: RemoteAccount, name: str) -> RemoteDirectory:
        """Return the directory `name` in the root, creating it if it is absent."""


def is_photo_name(file_name: str) -> bool:
    """macOS writes a `._` metadata file, with the same extension, beside a photo that it copies."""
    return get_image_mime_type(file_name) is not None and not file_name.startswith("._")


def get_image_mime_type(file_name: str) -> str | None:
    """Return None unless the extension of `file_name` belongs to an image format."""
    return _MIME_TYPES_BY_EXTENSION.get(PurePosixPath(file_name).suffix.lower())
