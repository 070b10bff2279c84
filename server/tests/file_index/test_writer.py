"""Random change sequences, split into random pages, against a dictionary as the model."""

from collections import Counter
from dataclasses import replace
from datetime import UTC, datetime

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select
from sqlalchemy.orm import Session

from lightstack.connectors.storage import Change, RemoteFile, RemovedFile, RemovedPath
from lightstack.extensions import db
from lightstack.file_index.models import IndexedDirectory, IndexedFile
from lightstack.file_index.writer import IndexWriter
from tests.support.libraries import Library

file_ids = st.sampled_from("12345")
directories = st.sampled_from(["/a", "/a/b", "/a b", "/a0", "/%"])


def create_file(remote_id: str, directory: str) -> RemoteFile:
    return RemoteFile(
        remote_id=remote_id,
        directory_id=directory,
        name=f"{remote_id}.jpg",
        version="1",
        modified_at=datetime(2026, 1, 1, tzinfo=UTC),
        path=f"{directory}/{remote_id}.jpg",
    )


changes = st.one_of(
    st.builds(create_file, file_ids, directories),
    st.builds(RemovedFile, file_ids),
    st.builds(RemovedPath, directories),
)


def apply_to_model(model: dict[str, str], change: Change) -> dict[str, str]:
    """`model` maps a file id to its directory."""
    match change:
        case RemoteFile():
            return {**model, change.remote_id: change.directory_id}
        case RemovedPath(path):
            return {
                id: value for id, value in model.items() if not f"{value}/".startswith(f"{path}/")
            }
        case _:
            return {id: value for id, value in model.items() if id != change.remote_id}


# Each example rolls its transaction back, so the examples can share one account.
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=50)
@given(st.lists(st.lists(changes, max_size=8), min_size=1, max_size=4))
def test_files_and_counts_match_the_model(library: Library, pages: list[list[Change]]) -> None:
    model: dict[str, str] = {}
    with library.app.app_context(), Session(db.engine) as session:
        for page in pages:
            writer = IndexWriter(session, library.account.id)
            writer.apply_changes(page)
            for change in page:
                model = apply_to_model(model, change)
            assert writer.update_summaries() == len(model)

        files = session.scalars(select(IndexedFile))
        counts = {
            row.remote_id: row.file_count for row in session.scalars(select(IndexedDirectory))
        }
        assert {row.remote_id: row.directory_id for row in files} == model
        assert Counter(counts) == Counter(model.values())


@pytest.mark.parametrize("page_size", [1, 3])
def test_the_last_file_at_a_path_replaces_the_others(library: Library, page_size: int) -> None:
    files = [replace(create_file(remote_id, "/a"), path="/a/coast.jpg") for remote_id in "121"]
    with library.app.app_context(), Session(db.engine) as session:
        for start in range(0, len(files), page_size):
            IndexWriter(session, library.account.id).apply_changes(files[start : start + page_size])

        assert session.scalars(select(IndexedFile.remote_id)).all() == ["1"]
