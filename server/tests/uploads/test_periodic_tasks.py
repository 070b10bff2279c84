import os
from datetime import timedelta
from pathlib import Path

import pytest
from flask import Flask
from sqlalchemy import func

from lightstack.config import Settings
from lightstack.uploads import tasks
from tests.support.upload_client import UploadClient, load_only_upload, update_uploads

HOUR = timedelta(hours=1)


@pytest.fixture
def enqueued_ids(uploads: UploadClient, monkeypatch: pytest.MonkeyPatch) -> list[str]:
    """The ids enqueued after one upload was accepted."""
    uploads.submit()
    upload_ids: list[str] = []
    monkeypatch.setattr(tasks.process_upload, "delay", upload_ids.append)
    return upload_ids


def create_old_file(path: Path) -> Path:
    path.touch()
    os.utime(path, (0, 0))
    return path


def test_recently_enqueued_upload_is_left_alone(enqueued_ids: list[str]) -> None:
    tasks.enqueue_due_uploads()

    assert enqueued_ids == []


def test_upload_whose_message_was_lost_is_enqueued_once(
    app: Flask, enqueued_ids: list[str]
) -> None:
    update_uploads(app, enqueued_at=func.now() - HOUR)

    tasks.enqueue_due_uploads()
    tasks.enqueue_due_uploads()

    assert enqueued_ids == [load_only_upload(app).id]


@pytest.mark.parametrize("column_name", ["next_attempt_at", "lease_expires_at"])
def test_upload_that_is_not_due_is_left_alone(
    app: Flask, enqueued_ids: list[str], column_name: str
) -> None:
    update_uploads(app, enqueued_at=None, **{column_name: func.now() + HOUR})

    tasks.enqueue_due_uploads()

    assert enqueued_ids == []


@pytest.mark.usefixtures("app")
def test_only_old_orphans_are_removed(settings: Settings) -> None:
    directory = settings.upload_directory
    create_old_file(directory / "upload-orphan")
    create_old_file(directory / "unrelated.txt")
    (directory / "upload-arriving").touch()

    tasks.remove_orphaned_files()

    assert {path.name for path in directory.iterdir()} == {"unrelated.txt", "upload-arriving"}


def test_old_file_of_a_waiting_upload_is_kept(uploads: UploadClient, settings: Settings) -> None:
    uploads.submit()
    staged_path = create_old_file(next(settings.upload_directory.iterdir()))

    tasks.remove_orphaned_files()

    assert staged_path.exists()
