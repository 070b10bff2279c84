"""A resumable traversal of a directory tree, for services that list one directory at a time."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Self

from pydantic import BaseModel, Field, ValidationError

from lightstack.connectors.errors import AccessDeniedError, NotFoundError
from lightstack.connectors.storage import (
    ChangePage,
    CursorExpiredError,
    RemoteDirectory,
    RemoteFile,
)

MAX_REQUESTS_PER_PAGE = 20
TARGET_ENTRIES_PER_PAGE = 1000

Entry = RemoteFile | RemoteDirectory


@dataclass(frozen=True)
class DirectoryPage:
    """`next_marker` continues the listing, on a service that pages its directories."""

    entries: Sequence[Entry]
    next_marker: str | None = None


# Takes a directory id and a marker.
DirectoryLister = Callable[[str, str | None], DirectoryPage]


class ScanCursor(BaseModel):
    """`revision` is the account's event position or root ETag, as read at `revision_read_at`.

    `marker` continues the listing of the last of `pending_directory_ids`.
    """

    revision: str
    revision_read_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
    pending_directory_ids: list[str]
    marker: str | None = None

    @classmethod
    def parse(cls, cursor: str, max_age: timedelta = timedelta.max) -> Self:
        """`max_age` is how long the service keeps its events; it drops older ones silently."""
        try:
            scan = cls.model_validate_json(cursor)
        except ValidationError as error:
            raise CursorExpiredError(detail="cursor is not a ScanCursor") from error
        if datetime.now(UTC) - scan.revision_read_at > max_age:
            raise CursorExpiredError(detail=f"cursor is older than {max_age}")
        return scan


def scan_directories(cursor: ScanCursor, list_directory: DirectoryLister) -> ChangePage:
    """List the next directories depth first, which keeps the cursor small."""
    pending_ids, marker = list(cursor.pending_directory_ids), cursor.marker
    entries: list[Entry] = []
    for _ in range(MAX_REQUESTS_PER_PAGE):
        if not pending_ids or len(entries) >= TARGET_ENTRIES_PER_PAGE:
            break
        directory_id = pending_ids.pop()
        try:
            page = list_directory(directory_id, marker)
        except (AccessDeniedError, NotFoundError):
            # An upload-only directory, or one deleted after its parent was listed.
            page = DirectoryPage([])
        entries += page.entries
        pending_ids += [
            item.remote_id for item in page.entries if isinstance(item, RemoteDirectory)
        ]
        if marker := page.next_marker:
            pending_ids.append(directory_id)
    next_cursor = cursor.model_copy(update={"pending_directory_ids": pending_ids, "marker": marker})
    return ChangePage(
        changes=entries, cursor=next_cursor.model_dump_json(), has_more=bool(pending_ids)
    )
