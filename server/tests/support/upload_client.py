"""Sends uploads as the app does, and runs their attempts without waiting for a worker."""

import json
import uuid
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from flask import Flask
from sqlalchemy import func, select, update
from werkzeug.test import TestResponse

from lightstack.transactions import begin_transaction
from lightstack.uploads.lease import build_due_condition
from lightstack.uploads.models import Upload
from lightstack.uploads.processing import MAX_ATTEMPT_COUNT, process_upload
from tests.support.api_client import AccountClient, read_json
from tests.support.image_files import build_image

DEFAULT_CONTENT = build_image()


@dataclass(frozen=True)
class UploadClient:
    """Keyword arguments are the form's fields, by their wire names."""

    account: AccountClient

    def post(
        self, content: bytes = DEFAULT_CONTENT, ticket: str | None = None, **fields: object
    ) -> TestResponse:
        form = {
            name: json.dumps(value) if isinstance(value, list) else str(value)
            for name, value in fields.items()
        }
        return self.account.send(
            "POST",
            "/uploads",
            headers={"Idempotency-Key": ticket or str(uuid.uuid4())},
            data={"file": (BytesIO(content), "IMG_1.jpg", "image/jpeg"), **form},
        )

    def submit(self, content: bytes = DEFAULT_CONTENT, **fields: Any) -> str:
        """Return the ticket of an accepted upload."""
        return str(read_json(self.post(content, **fields))["ticket"])

    def upload(self, content: bytes = DEFAULT_CONTENT, **fields: object) -> Any:
        """Submit an upload, run every attempt, and return its ticket's record."""
        ticket = self.submit(content, **fields)
        run_all_attempts(self.account.client.application)
        return self.get_ticket(ticket)

    def get_ticket(self, ticket: str) -> Any:
        return self.account.get_json(f"/uploads/{ticket}")

    def cancel(self, ticket: str) -> Any:
        return read_json(self.account.send("DELETE", f"/uploads/{ticket}"))


def run_due_attempts(app: Flask, thread_count: int = 8) -> int:
    """Run one attempt at each due upload, and return how many there were."""

    def run_attempt(upload_id: str) -> None:
        with app.app_context():
            process_upload(upload_id)

    with app.app_context(), begin_transaction() as session:
        upload_ids = session.scalars(select(Upload.id).where(build_due_condition())).all()
    with ThreadPoolExecutor(thread_count) as executor:
        list(executor.map(run_attempt, upload_ids))
    return len(upload_ids)


def run_all_attempts(app: Flask) -> None:
    """Skip every retry delay until no upload is due."""
    for _ in range(MAX_ATTEMPT_COUNT + 2):
        update_uploads(app, next_attempt_at=func.now())
        if run_due_attempts(app) == 0:
            return
    raise AssertionError("An upload is still due after its last attempt")


def update_uploads(app: Flask, **values: object) -> None:
    with app.app_context(), begin_transaction() as session:
        session.execute(update(Upload).values(**values))


def load_only_upload(app: Flask) -> Upload:
    with app.app_context(), begin_transaction() as session:
        return session.scalars(select(Upload)).one()
