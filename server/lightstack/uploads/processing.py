"""Runs one attempt at an upload, and decides what each kind of failure means for it."""

from contextlib import suppress

import structlog

from lightstack.alerts.reporting import alert_operator_on_failure
from lightstack.connectors.errors import (
    ConnectorError,
    RateLimitedError,
    TokenInvalidError,
    UnsupportedOperationError,
)
from lightstack.connectors.uploading import UploadFinder
from lightstack.photos.cache import invalidate_account
from lightstack.runtime import get_settings
from lightstack.staging import remove_staged_file
from lightstack.uploads.attempt import Attempt
from lightstack.uploads.batch_albums import AlbumPendingError
from lightstack.uploads.events import notify_ticket_changed
from lightstack.uploads.lease import Lease, LeaseLostError
from lightstack.uploads.sending import UploadCancelledError, store_photo
from lightstack.uploads.steps import REFUSALS, list_pending_steps, run_pending_steps
from lightstack.uploads.tickets import UNKNOWN_OUTCOME_NOTICE

MAX_ATTEMPT_COUNT = 30
MAX_BACKOFF_FACTOR = 90

logger = structlog.get_logger()


def process_upload(upload_id: str) -> None:
    """Does nothing unless the upload is due, so a repeated message is harmless."""
    lease = Lease.claim(upload_id)
    if lease is None:
        return
    staged_name = lease.upload.staged_name
    with suppress(LeaseLostError), lease.renew_in_background():
        _run_attempt(lease)
    if lease.upload.state != "processing":
        remove_staged_file(staged_name)
        notify_ticket_changed(lease.upload.account_id, lease.upload.ticket)


def compute_retry_delay_seconds(attempt_count: int) -> float:
    factor: int = min(2 ** (attempt_count - 1), MAX_BACKOFF_FACTOR)
    return get_settings().upload_retry_seconds * factor


def _run_attempt(lease: Lease) -> None:
    had_unknown_outcome = lease.upload.is_send_started
    try:
        _advance_upload(Attempt.create(lease))
    except LeaseLostError:
        raise
    except (*REFUSALS, UnsupportedOperationError) as error:
        logger.info("upload_refused", upload_id=lease.upload.id, detail=error.detail)
        lease.finish("failed", error=error.message, is_send_started=had_unknown_outcome)
    except RateLimitedError as error:
        lease.release(error.retry_after_seconds, is_attempt_counted=False)
    except (AlbumPendingError, TokenInvalidError):
        lease.release(0, is_attempt_counted=False)
    except ConnectorError as error:
        logger.warning("upload_attempt_failed", upload_id=lease.upload.id, detail=error.detail)
        _schedule_retry(lease)
    except Exception:
        logger.exception("upload_attempt_crashed", upload_id=lease.upload.id)
        _schedule_retry(lease)


def _advance_upload(attempt: Attempt) -> None:
    lease = attempt.lease
    if lease.upload.attempt_count > MAX_ATTEMPT_COUNT:
        _abandon_upload(attempt)
        return
    try:
        with alert_operator_on_failure(attempt.service):
            photo_id = lease.upload.remote_id or store_photo(attempt)
            remove_staged_file(lease.upload.staged_name)
            run_pending_steps(attempt, photo_id)
    except UploadCancelledError:
        is_outcome_known = isinstance(attempt.uploader, UploadFinder)
        lease.finish("cancelled", notices=[] if is_outcome_known else [UNKNOWN_OUTCOME_NOTICE])
        return
    invalidate_account(attempt.load_account())
    lease.finish("done")


def _schedule_retry(lease: Lease) -> None:
    lease.release(compute_retry_delay_seconds(lease.upload.attempt_count), is_attempt_counted=True)


def _abandon_upload(attempt: Attempt) -> None:
    lease = attempt.lease
    if lease.upload.remote_id is None:
        message = f"{attempt.service_name} couldn't take this photo. Try again later."
        lease.finish("failed", error=message)
        return
    steps = list_pending_steps(attempt, lease.upload.remote_id)
    notices = [*lease.upload.notices, *(step.failure_notice for step in steps)]
    lease.finish("done", notices=list(dict.fromkeys(notices)))
