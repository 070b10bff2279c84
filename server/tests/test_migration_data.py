"""A database at each earlier revision keeps its accounts, uploads and index when it is upgraded."""

from collections.abc import Iterator

import pytest
from alembic.script import ScriptDirectory
from flask import Flask
from flask_migrate import downgrade, upgrade
from sqlalchemy import MetaData, select

from lightstack.extensions import MIGRATIONS_DIRECTORY, db
from tests.support.image_files import build_image
from tests.support.libraries import Library, OpenLibrary

Rows = dict[str, list[dict[str, object]]]

_, *EARLIER_REVISIONS = (
    script.revision for script in ScriptDirectory(str(MIGRATIONS_DIRECTORY)).walk_revisions()
)
# A migration may clear `sync_states` to make each account scan again.
UNCOMPARED_TABLES = {"alembic_version", "sync_states"}


def read_rows(schema: MetaData) -> Rows:
    with db.engine.connect() as connection:
        return {
            name: [
                row._asdict()
                for row in connection.execute(select(table).order_by(*table.primary_key))
            ]
            for name, table in schema.tables.items()
            if name not in UNCOMPARED_TABLES
        }


@pytest.fixture
def library(app: Flask, open_library: OpenLibrary) -> Iterator[Library]:
    library = open_library("dropbox")
    library.upload(build_image(), newAlbumTitles=["Night Walks"])
    library.refresh()
    yield library
    with app.app_context():
        upgrade()


@pytest.mark.parametrize("revision", EARLIER_REVISIONS)
def test_an_upgrade_keeps_every_row(library: Library, revision: str) -> None:
    with library.app.app_context():
        downgrade(revision=revision)
        earlier_schema = MetaData()
        earlier_schema.reflect(db.engine)
        expected_rows = read_rows(earlier_schema)

        upgrade()

        assert expected_rows["linked_accounts"]
        assert read_rows(earlier_schema) == expected_rows


@pytest.mark.parametrize("revision", EARLIER_REVISIONS)
def test_an_upgraded_account_lists_the_same_albums(library: Library, revision: str) -> None:
    expected_albums = library.list_albums()

    with library.app.app_context():
        downgrade(revision=revision)
        upgrade()

    assert library.list_albums() == expected_albums
