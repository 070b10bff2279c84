"""A sync is a chain of tasks, one for each page, so its memory does not grow with the library."""

import structlog
from celery import shared_task
from kombu.exceptions import OperationalError

from lightstack.accounts.service_calls import call_as_account
from lightstack.accounts.snapshot import load_account
from lightstack.alerts.reporting import alert_operator_on_failure
from lightstack.connectors.errors import ConnectorError, ServiceUnavailableError
from lightstack.connectors.storage import ChangePage, CursorExpiredError
from lightstack.file_index import sync_state
from lightstack.file_index.connectors import get_storage_connector
from lightstack.file_index.models import SyncState

SYNC_QUEUE = "file_sync"

logger = structlog.get_logger()


def start_sync_if_due(account_id: str, *, is_forced: bool) -> SyncState:
    state = sync_state.load_state(account_id)
    if state is not None and not sync_state.is_sync_due(state, is_forced=is_forced):
        return state
    state, task_key = sync_state.claim_sync(account_id, is_forced=is_forced)
    if task_key is not None:
        _enqueue_page(account_id, task_key)
    return state


@shared_task
def sync_page(account_id: str, task_key: str) -> None:
    state = sync_state.begin_page(account_id, task_key)
    account = load_account(account_id)
    if state is None or account is None:
        return
    connector = get_storage_connector(account.service)
    try:
        with alert_operator_on_failure(account.service):
            page = call_as_account(
                account, lambda remote: connector.list_changes(remote, state.cursor)
            )
    except ConnectorError as error:
        # A scan that restarted itself would loop forever if the service refused every cursor.
        is_scanning = state.scan_started_at is not None
        if not isinstance(error, CursorExpiredError) or is_scanning:
            logger.warning("sync_failed", service=account.service, detail=error.detail)
            sync_state.record_failure(account_id, task_key, error)
            return
        # An empty cursor makes the next task start a full scan.
        page = ChangePage(changes=(), cursor=None, has_more=True)
    if next_task_key := sync_state.store_page(account_id, task_key, page):
        _enqueue_page(account_id, next_task_key)


def _enqueue_page(account_id: str, task_key: str) -> None:
    try:
        sync_page.apply_async((account_id, task_key), queue=SYNC_QUEUE)
    except OperationalError:
        error = ServiceUnavailableError(detail="The task queue is unreachable")
        sync_state.record_failure(account_id, task_key, error)
