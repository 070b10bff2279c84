from hypothesis import given
from hypothesis import strategies as st

from lightstack.connectors.directory_scan import ScanCursor, scan_directories
from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.storage import RemoteDirectory


@given(st.lists(st.integers(min_value=0), max_size=120))
def test_reports_every_directory_once_after_its_parent(parent_choices: list[int]) -> None:
    directories = [
        RemoteDirectory(remote_id=str(number), parent_id=str(choice % number), name="Trips")
        for number, choice in enumerate(parent_choices, start=1)
    ]
    reported_ids = ["0"]
    cursor = ScanCursor("revision", ["0"])

    while cursor.pending_directory_ids:
        page = scan_directories(
            cursor, lambda parent_id: [item for item in directories if item.parent_id == parent_id]
        )
        for change in page.changes:
            assert isinstance(change, RemoteDirectory)
            assert change.parent_id in reported_ids
            reported_ids.append(change.remote_id)
        cursor = ScanCursor.parse(str(page.cursor))

    assert sorted(map(int, reported_ids)) == list(range(len(directories) + 1))


def test_skips_a_directory_that_was_deleted_meanwhile() -> None:
    def list_directory(_directory_id: str) -> list[RemoteDirectory]:
        raise NotFoundError

    page = scan_directories(ScanCursor("revision", ["deleted"]), list_directory)

    assert (page.changes, page.has_more) == ([], False)
