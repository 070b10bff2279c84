from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lightstack.connectors.directory_scan import DirectoryPage, ScanCursor, scan_directories
from lightstack.connectors.errors import AccessDeniedError, NotFoundError
from lightstack.connectors.storage import CursorExpiredError, RemoteDirectory


@given(st.lists(st.integers(min_value=0), max_size=120), st.integers(1, 120))
def test_every_directory_is_reported_once_after_its_parent(
    parent_choices: list[int], page_size: int
) -> None:
    directories = [
        RemoteDirectory(remote_id=str(number), parent_id=str(choice % number), name="Trips")
        for number, choice in enumerate(parent_choices, start=1)
    ]

    def list_directory(parent_id: str, marker: str | None) -> DirectoryPage:
        children = [item for item in directories if item.parent_id == parent_id]
        start = int(marker or 0)
        end = start + page_size
        return DirectoryPage(children[start:end], str(end) if end < len(children) else None)

    reported_ids = ["0"]
    cursor = ScanCursor(revision="1", pending_directory_ids=["0"])
    while cursor.pending_directory_ids:
        page = scan_directories(cursor, list_directory)
        for change in page.changes:
            assert isinstance(change, RemoteDirectory)
            assert change.parent_id in reported_ids
            reported_ids.append(change.remote_id)
        cursor = ScanCursor.parse(str(page.cursor))

    assert sorted(map(int, reported_ids)) == list(range(len(directories) + 1))


@pytest.mark.parametrize("error_type", [NotFoundError, AccessDeniedError])
def test_an_unreadable_directory_does_not_stop_the_scan(error_type: type[Exception]) -> None:
    def list_directory(_directory_id: str, _marker: str | None) -> DirectoryPage:
        raise error_type

    page = scan_directories(ScanCursor(revision="1", pending_directory_ids=["7"]), list_directory)

    assert (page.changes, page.has_more) == ([], False)


def test_a_cursor_older_than_the_event_history_is_expired() -> None:
    read_at = datetime.now(UTC) - timedelta(days=14)
    cursor = ScanCursor(revision="1", revision_read_at=read_at, pending_directory_ids=[])

    with pytest.raises(CursorExpiredError):
        ScanCursor.parse(cursor.model_dump_json(), max_age=timedelta(days=13))


def test_an_unreadable_cursor_is_expired() -> None:
    with pytest.raises(CursorExpiredError):
        ScanCursor.parse("{}")
