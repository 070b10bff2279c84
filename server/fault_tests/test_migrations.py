"""Migrations on a database of their own, from empty and from earlier revisions that hold data."""

from collections.abc import Iterator
from pathlib import Path

import pytest
from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import inspect, select, text

from dev.backends import create_memory_backends
from dev.production.topology import create_temporary_database, get_database_server_url
from lightstack.accounts.models import LinkedAccount
from lightstack.app import create_app
from lightstack.extensions import db
from lightstack.uploads.models import Upload
from tests.conftest import build_settings

INSERT_ACCOUNT = """
    INSERT INTO users VALUES ('user', now());
    INSERT INTO linked_accounts (id, user_id, service, remote_user_id, display_name, status,
        encrypted_credentials, added_at, last_used_at)
    VALUES ('account', 'user', 'flickr', '1@N01', 'Field Notes', 'active', 'token', now(), now())
"""
INSERT_UPLOAD = """
    INSERT INTO uploads (id, account_id, ticket, state, staged_name, size_bytes, attempt_count,
        is_send_started, is_cancel_requested, checkpoint, completed_steps, is_verified, notices)
    VALUES ('upload', 'account', 'ticket', 'processing', 'upload-1', 1, 2,
        true, false, '{}', '[]', false, '[]')
"""


@pytest.fixture(autouse=True)
def app(tmp_path: Path) -> Iterator[Flask]:
    with create_temporary_database(get_database_server_url()) as database_url:
        app = create_app(build_settings(database_url, tmp_path), create_memory_backends(), {})
        with app.app_context():
            yield app
            db.session.close()
            db.engine.dispose()


def execute_sql(*statements: str) -> None:
    with db.engine.begin() as connection:
        for statement in statements:
            connection.execute(text(statement))


def test_empty_database_gets_every_table() -> None:
    upgrade()

    assert set(inspect(db.engine).get_table_names()) == {"alembic_version", *db.metadata.tables}


def test_account_of_revision_0001_is_kept() -> None:
    upgrade(revision="0001")
    execute_sql(INSERT_ACCOUNT)

    upgrade()

    account = db.session.scalars(select(LinkedAccount)).one()
    assert (account.display_name, account.encrypted_credentials) == ("Field Notes", b"token")


def test_waiting_upload_of_revision_0002_is_kept() -> None:
    upgrade(revision="0002")
    execute_sql(INSERT_ACCOUNT, INSERT_UPLOAD)

    upgrade()

    upload = db.session.scalars(select(Upload)).one()
    assert upload.state == "processing"
    assert (upload.staged_name, upload.is_send_started) == ("upload-1", True)
