"""The transitions of an account's sync. Each runs in one transaction, under the row's lock."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lightstack.connectors.errors import ConnectorError, RateLimitedError
from lightstack.connectors.storage import Change, ChangePage, CursorExpiredError
from lightstack.database import get_current_time
from lightstack.file_index.models import SyncState
from lightstack.file_index.writer import IndexWriter
from lightstack.transactions import begin_transaction

TASK_LEASE = timedelta(minutes=2)
FEED_INTERVAL = timedelta(minutes=1)
FULL_SCAN_INTERVAL = timedelta(minutes=10)
FAILURE_DELAY = timedelta(seconds=5)
MIN_ANALYSED_FILE_COUNT = 500


def load_state(account_id: str) -> SyncState | None:
    with begin_transaction() as session:
        return session.get(SyncState, account_id)


def is_sync_due(state: SyncState, *, is_forced: bool) -> bool:
    """Forcing skips the interval between syncs, but not a running task or a rate limit."""
    is_idle = state.task_key is None and not state.is_rate_limited
    return (is_forced and is_idle) or state.next_sync_at <= get_current_time()


def claim_sync(account_id: str, *, is_forced: bool) -> tuple[SyncState, str | None]:
    """Return the state, and the key of the task to enqueue if this call started a sync."""
    with begin_transaction() as session:
        state = _lock_state(session, account_id)
        is_due = is_sync_due(state, is_forced=is_forced)
        return state, _schedule_task(state) if is_due else None


def begin_page(account_id: str, task_key: str) -> SyncState | None:
    """Return None when another task has taken over or the account has been removed."""
    with begin_transaction() as session:
        state = _lock_claimed_state(session, account_id, task_key)
        if state is not None and state.cursor is None:
            state.scan_started_at = _get_database_time(session)
        return state


def store_page(account_id: str, task_key: str, page: ChangePage) -> str | None:
    """Commit the changes with their cursor. Return the next task's key, if one is needed."""
    with begin_transaction() as session:
        state = _lock_claimed_state(session, account_id, task_key)
        if state is None:
            return None
        writer = IndexWriter(session, account_id)
        writer.apply_changes(page.changes)
        state.cursor = page.cursor
        if not page.has_more:
            _complete_sync(state, writer)
        previous_count, state.photo_count = state.photo_count, writer.update_summaries()
        _update_statistics(session, previous_count, state.photo_count)
        return _schedule_task(state) if page.has_more else None


def store_changes(account_id: str, changes: Sequence[Change]) -> None:
    """Index what this server did itself, without waiting for the service to report it."""
    with begin_transaction() as session:
        state = _lock_state(session, account_id)
        writer = IndexWriter(session, account_id)
        writer.apply_changes(changes)
        state.photo_count = writer.update_summaries()


def record_failure(account_id: str, task_key: str, error: ConnectorError) -> None:
    """Unless the cursor has expired, the next sync resumes at the page that failed."""
    with begin_transaction() as session:
        if state := _lock_claimed_state(session, account_id, task_key):
            state.task_key = None
            if isinstance(error, CursorExpiredError):
                state.cursor = None
            state.failure_message = error.message
            delay = FAILURE_DELAY
            if isinstance(error, RateLimitedError):
                state.is_rate_limited = True
                delay = timedelta(seconds=error.retry_after_seconds)
            state.next_sync_at = get_current_time() + delay


def _complete_sync(state: SyncState, writer: IndexWriter) -> None:
    writer.delete_removed_directories()
    if state.scan_started_at is not None:
        writer.delete_unseen_entries(state.scan_started_at)
    state.scan_started_at = state.task_key = None
    state.completed_at = get_current_time()
    interval = FULL_SCAN_INTERVAL if state.cursor is None else FEED_INTERVAL
    state.next_sync_at = state.completed_at + interval


def _update_statistics(session: Session, previous_count: int, file_count: int) -> None:
    """Analyse each time a library passes a power of two, without waiting for autovacuum.

    The planner takes an account that its statistics lack for one row, and then scans all of
    that account's rows for each lookup, which makes a first sync quadratic.
    """
    has_doubled = file_count.bit_length() > previous_count.bit_length()
    if has_doubled and file_count >= MIN_ANALYSED_FILE_COUNT:
        session.execute(text("ANALYZE (SKIP_LOCKED) indexed_files, indexed_directories"))


def _schedule_task(state: SyncState) -> str:
    state.task_key = uuid.uuid4().hex
    state.next_sync_at = get_current_time() + TASK_LEASE
    state.failure_message = None
    state.is_rate_limited = False
    return state.task_key


def _lock_state(session: Session, account_id: str) -> SyncState:
    new_row = insert(SyncState).values(account_id=account_id, next_sync_at=get_current_time())
    session.execute(new_row.on_conflict_do_nothing())
    return session.get_one(SyncState, account_id, with_for_update=True)


def _lock_claimed_state(session: Session, account_id: str, task_key: str) -> SyncState | None:
    state = session.get(SyncState, account_id, with_for_update=True)
    return state if state is not None and state.task_key == task_key else None


def _get_database_time(session: Session) -> datetime:
    """`indexed_at` comes from the database's clock, so the time it is compared with must too."""
    return session.execute(select(func.now())).scalar_one()
