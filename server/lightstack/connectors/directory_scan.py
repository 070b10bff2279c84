"""A resumable walk of a directory tree, for services that list one directory at a time."""

import json
from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import asdict, dataclass

from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.storage import ChangePage, RemoteDirectory, RemoteFile

MAX_DIRECTORIES_PER_PAGE = 20
TARGET_ENTRIES_PER_PAGE = 1000

Entry = RemoteFile | RemoteDirectory


@dataclass(frozen=True)
class ScanCursor:
    """`revision` identifies the state of the account at the start of the scan."""

    revision: str
    pending_directory_ids: Sequence[str]

    @classmethod
    def parse(cls, cursor: str) -> "ScanCursor":
        return cls(**json.loads(cursor))

    def serialise(self) -> str:
        return json.dumps(asdict(self))


def scan_directories(
    cursor: ScanCursor, list_directory: Callable[[str], Sequence[Entry]]
) -> ChangePage:
    """List the next directories depth first, which keeps the cursor small."""
    pending_ids = list(cursor.pending_directory_ids)
    entries: list[Entry] = []
    for _ in range(MAX_DIRECTORIES_PER_PAGE):
        if not pending_ids or len(entries) >= TARGET_ENTRIES_PER_PAGE:
            break
        # A directory can be deleted after its parent was listed.
        with suppress(NotFoundError):
            children = list_directory(pending_ids.pop())
            entries.extend(children)
            pending_ids.extend(
                child.remote_id for child in children if isinstance(child, RemoteDirectory)
            )
    next_cursor = ScanCursor(cursor.revision, pending_ids)
    return ChangePage(changes=entries, cursor=next_cursor.serialise(), has_more=bool(pending_ids))
