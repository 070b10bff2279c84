"""A worker's exclusive, expiring claim on one upload."""

import threading
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, Engine, Update, and_, func, or_, select, update
from sqlalchemy.exc import SQLAlchemyError

from lightstack.accounts.models import LinkedAccount
from lightstack.extensions import db
from lightstack.runtime import get_settings
from lightstack.transactions import begin_transaction
from lightstack.uploads.models import RELEASED_COLUMNS, Upload, UploadState

RENEWALS_PER_LEASE = 6

logger = structlog.get_logger()


class LeaseLostError(Exception):
    """The upload was cancelled, removed with its account, or claimed by another worker."""


def get_lease_duration() -> timedelta:
    return timedelta(seconds=get_settings().upload_lease_seconds)


def build_due_condition() -> ColumnElement[bool]:
    """Matches the uploads that a worker may claim now. Those of an inactive account wait."""
    is_account_active = select(LinkedAccount.id).where(
        LinkedAccount.id == Upload.account_id, LinkedAccount.status == "active"
    )
    return and_(
        Upload.state == "processing",
        Upload.next_attempt_at <= func.now(),
        or_(Upload.lease_expires_at.is_(None), Upload.lease_expires_at <= func.now()),
        is_account_active.exists(),
    )


class Lease:
    """Every write checks the lease's token, and refreshes `upload`. Also an `UploadCheckpoint`."""

    def __init__(self, upload: Upload) -> None:
        self.upload = upload
        self._update_if_held = update(Upload).where(
            Upload.id == upload.id, Upload.lease_token == upload.lease_token
        )

    @classmethod
    def claim(cls, upload_id: str) -> "Lease | None":
        """The attempt is counted now, so that a file that kills its worker is not tried forever."""
        statement = (
            update(Upload)
            .where(Upload.id == upload_id, build_due_condition())
            .values(
                lease_token=uuid.uuid4().hex,
                lease_expires_at=func.now() + get_lease_duration(),
                attempt_count=Upload.attempt_count + 1,
                enqueued_at=None,
            )
        )
        upload = _execute_update(statement)
        return None if upload is None else cls(upload)

    def save(self, **values: object) -> None:
        upload = _execute_update(self._update_if_held.values(**values))
        if upload is None:
            raise LeaseLostError(f"upload {self.upload.id} is no longer held by this worker")
        self.upload = upload

    def get_value(self, key: str) -> str | None:
        return self.upload.checkpoint.get(key)

    def save_value(self, key: str, value: str) -> None:
        self.save(checkpoint={**self.upload.checkpoint, key: value})

    def release(self, delay_seconds: float, *, is_attempt_counted: bool) -> None:
        self.save(
            lease_token=None,
            lease_expires_at=None,
            next_attempt_at=func.now() + timedelta(seconds=delay_seconds),
            attempt_count=self.upload.attempt_count - (0 if is_attempt_counted else 1),
        )

    def finish(self, state: UploadState, **values: object) -> None:
        self.save(state=state, **RELEASED_COLUMNS, **values)

    @contextmanager
    def renew_in_background(self) -> Iterator[None]:
        stop_event = threading.Event()
        arguments = (db.engine, get_lease_duration(), stop_event)
        threading.Thread(target=self._renew_until_stopped, args=arguments, daemon=True).start()
        try:
            yield
        finally:
            stop_event.set()

    def _renew_until_stopped(
        self, engine: Engine, duration: timedelta, stop_event: threading.Event
    ) -> None:
        statement = self._update_if_held.values(lease_expires_at=func.now() + duration)
        while not stop_event.wait(duration.total_seconds() / RENEWALS_PER_LEASE):
            try:
                with engine.begin() as connection:
                    connection.execute(statement)
            except SQLAlchemyError as error:
                logger.warning("lease_renewal_failed", error=type(error).__name__)


def _execute_update(statement: Update) -> Upload | None:
    with begin_transaction() as session:
        return session.scalar(statement.returning(Upload))
