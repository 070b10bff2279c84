from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import func, select, update

from dev.simulators.control import Fault
from lightstack.extensions import db
from lightstack.file_index.models import IndexedFile, SyncState
from lightstack.file_index.tasks import sync_page
from tests.support.api_client import read_json
from tests.support.image_files import build_image
from tests.support.libraries import Library, Record
from tests.support.task_queue import run_next_task, run_queued_tasks

FILE_COUNT = 2100


def open_photos(library: Library, **query: str) -> Record:
    return dict(library.account.get_json("/photos", tab="photos", **query))


def skip_sync_delay(library: Library) -> None:
    with library.app.app_context(), db.engine.begin() as connection:
        connection.execute(update(SyncState).values(next_sync_at=func.now()))


def replace_enqueue(monkeypatch: pytest.MonkeyPatch, enqueue: Callable[..., object]) -> None:
    monkeypatch.setattr(sync_page, "apply_async", enqueue)


@pytest.fixture
def half_synced_library(library: Library) -> Library:
    """The first of three pages is indexed, and the task for the second is queued."""
    run_queued_tasks(library.app)
    library.files.seed_files(FILE_COUNT)
    open_photos(library)
    run_next_task(library.app)
    return library


def test_opening_an_account_answers_before_the_service_is_called(library: Library) -> None:
    page = open_photos(library)

    assert (page["items"], page["isSyncing"]) == ([], True)
    assert library.control.get_call_counts() == {}


def test_photos_are_shown_while_the_first_sync_runs(half_synced_library: Library) -> None:
    page = open_photos(half_synced_library)

    assert (len(page["items"]), page["isSyncing"]) == (50, True)
    assert 50 < page["totalCount"] < FILE_COUNT


def test_paging_breaks_ties_in_the_modification_time(library: Library) -> None:
    library.files.seed_files(45)

    assert len({photo["id"] for photo in library.list_photos(per_page=4)}) == 45


def test_a_new_file_does_not_shift_later_pages(library: Library) -> None:
    library.files.seed_files(6)
    expected_ids = [photo["id"] for photo in library.list_photos()][3:]
    page_token = open_photos(library, per_page="3")["nextPageToken"]

    library.files.write_file("/new.jpg", build_image())
    library.refresh()

    assert [photo["id"] for photo in open_photos(library, page=page_token)["items"]] == expected_ids


def test_concurrent_requests_start_one_sync(library: Library) -> None:
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: open_photos(library, refresh="true"), range(8)))
    run_queued_tasks(library.app)

    assert library.control.get_call_counts() == {"list_folder": 1}


def test_a_recent_sync_is_not_repeated_without_a_refresh(library: Library) -> None:
    library.refresh()

    assert open_photos(library)["isSyncing"] is False


def test_a_later_sync_reads_only_the_changes(library: Library) -> None:
    library.refresh()
    library.control.clear_call_counts()
    skip_sync_delay(library)

    open_photos(library)
    run_queued_tasks(library.app)

    assert library.control.get_call_counts() == {"list_folder_continue": 1}


def test_a_failed_sync_resumes_at_its_cursor(half_synced_library: Library) -> None:
    half_synced_library.control.add_fault(Fault(kind="drop"))
    run_queued_tasks(half_synced_library.app)
    assert open_photos(half_synced_library)["isSyncing"] is True

    assert read_json(half_synced_library.refresh())["totalCount"] == FILE_COUNT
    assert half_synced_library.control.get_call_count("list_folder") == 1


def test_a_cursor_that_expires_during_a_scan_restarts_it_on_the_next_request(
    half_synced_library: Library,
) -> None:
    half_synced_library.files.expire_cursors()
    run_queued_tasks(half_synced_library.app)
    assert half_synced_library.control.get_call_count("list_folder") == 1

    assert read_json(half_synced_library.refresh())["totalCount"] == FILE_COUNT


def test_a_rate_limit_delays_even_a_refresh(half_synced_library: Library) -> None:
    half_synced_library.control.add_fault(Fault(kind="rate_limit", retry_after_seconds=300))
    run_queued_tasks(half_synced_library.app)
    half_synced_library.control.clear_call_counts()

    half_synced_library.refresh()

    assert half_synced_library.control.get_call_counts() == {}


def test_a_superseded_task_does_nothing(half_synced_library: Library) -> None:
    skip_sync_delay(half_synced_library)

    open_photos(half_synced_library)
    run_queued_tasks(half_synced_library.app)

    assert open_photos(half_synced_library)["totalCount"] == FILE_COUNT
    assert half_synced_library.control.get_call_count("list_folder_continue") == 2


def test_a_lost_task_is_replaced_when_its_lease_ends(
    library: Library, monkeypatch: pytest.MonkeyPatch
) -> None:
    library.files.seed_files(3)
    replace_enqueue(monkeypatch, lambda *_, **__: None)
    open_photos(library)
    monkeypatch.undo()

    skip_sync_delay(library)

    assert len(library.list_photos()) == 3


def test_the_index_is_served_while_the_broker_is_down(
    library: Library, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_broker_error(*_args: Any, **_options: Any) -> None:
        raise OperationalError

    library.files.seed_files(3)
    library.refresh()
    replace_enqueue(monkeypatch, raise_broker_error)

    assert len(library.list_photos()) == 3


def test_a_full_scan_keeps_old_photos_until_it_ends(library: Library) -> None:
    library.files.seed_files(FILE_COUNT)
    library.refresh()
    library.files.expire_cursors()

    open_photos(library, refresh="true")
    run_next_task(library.app)
    run_next_task(library.app)

    page = open_photos(library)
    assert (page["totalCount"], page["isSyncing"]) == (FILE_COUNT, True)


def test_removing_the_account_during_a_sync_leaves_no_rows(half_synced_library: Library) -> None:
    account = half_synced_library.account

    account.send("DELETE", f"/accounts/{account.id}")
    run_queued_tasks(half_synced_library.app)

    with half_synced_library.app.app_context():
        assert db.session.scalar(select(func.count()).select_from(IndexedFile)) == 0
