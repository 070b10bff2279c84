"""Celery tasks. A message is only a hint: the rows say what is left to do."""

import structlog
from celery import shared_task
from kombu.exceptions import OperationalError
from sqlalchemy import func, or_, select, update

from lightstack import staging
from lightstack.runtime import get_settings
from lightstack.transactions import begin_transaction
from lightstack.uploads import processing
from lightstack.uploads.lease import build_due_condition, get_lease_duration
from lightstack.uploads.models import Upload

logger = structlog.get_logger()


def enqueue_upload(upload_id: str) -> None:
    """With the broker down, the upload stays accepted and `enqueue_due_uploads` finds it later."""
    try:
        process_upload.delay(upload_id)
    except OperationalError:
        logger.warning("upload_not_enqueued", upload_id=upload_id)


@shared_task
def process_upload(upload_id: str) -> None:
    processing.process_upload(upload_id)


@shared_task
def enqueue_due_uploads() -> None:
    """Enqueue retries, uploads whose worker died, and uploads whose message was lost."""
    is_message_missing = or_(
        Upload.enqueued_at.is_(None), Upload.enqueued_at <= func.now() - get_lease_duration()
    )
    due_ids = select(Upload.id).where(build_due_condition(), is_message_missing)
    statement = (
        update(Upload)
        .where(Upload.id.in_(due_ids.with_for_update(skip_locked=True).correlate(None)))
        .values(enqueued_at=func.now())
        .returning(Upload.id)
    )
    with begin_transaction() as session:
        upload_ids = session.scalars(statement).all()
    for upload_id in upload_ids:
        process_upload.delay(upload_id)


@shared_task
def remove_orphaned_files() -> None:
    """Delete the files that a killed process left behind."""
    old_names = staging.list_old_staged_names(get_settings().upload_orphan_seconds)
    query = select(Upload.staged_name).where(Upload.state == "processing")
    with begin_transaction() as session:
        referenced_names = set(session.scalars(query))
    for name in old_names - referenced_names:
        staging.remove_staged_file(name)
