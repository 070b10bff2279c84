"""Applies a service's changes to one account's index, within the caller's transaction."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import groupby

from sqlalchemy import ColumnElement, case, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lightstack.connectors.storage import (
    Change,
    RemoteDirectory,
    RemoteFile,
    RemovedDirectory,
    RemovedFile,
    RemovedPath,
    get_image_mime_type,
)
from lightstack.file_index.models import IndexedDirectory, IndexedFile

_KEY_COLUMNS = ("account_id", "remote_id")
_FILE_COLUMNS = ("directory_id", "name", "version", "modified_at", "path", "link", "indexed_at")
_CONTENT_COLUMNS = ("width", "height", "taken_at", "lat", "lon")
_DIRECTORY_COLUMNS = ("parent_id", "name", "path", "link", "is_removed", "indexed_at")


class IndexWriter:
    def __init__(self, session: Session, account_id: str) -> None:
        self._connection = session.connection()
        self._account_id = account_id

    def apply_changes(self, changes: Sequence[Change]) -> None:
        # Only a path removal depends on the order; between two, each id's last change decides.
        for _, group in groupby(changes, key=lambda change: isinstance(change, RemovedPath)):
            files: dict[str, RemoteFile | None] = {}
            directories: dict[str, RemoteDirectory | None] = {}
            for change in group:
                match change:
                    case RemoteFile():
                        is_image = get_image_mime_type(change.name) is not None
                        files[change.remote_id] = change if is_image else None
                    case RemovedFile():
                        files[change.remote_id] = None
                    case RemoteDirectory():
                        directories[change.remote_id] = change
                    case RemovedDirectory():
                        directories[change.remote_id] = None
                    case RemovedPath():
                        self._delete_path(change.path)
            self._write_directories(directories)
            self._write_files(files)

    def delete_unseen_entries(self, scan_started_at: datetime) -> None:
        for model in (IndexedFile, IndexedDirectory):
            self._delete_rows(model, model.indexed_at < scan_started_at)

    def delete_removed_directories(self) -> None:
        """Runs when a sync ends, since a later page can still move content out of them."""
        own_ids = select(IndexedDirectory.remote_id).filter_by(account_id=self._account_id)
        removed = own_ids.where(IndexedDirectory.is_removed).cte(recursive=True)
        removed = removed.union(own_ids.where(IndexedDirectory.parent_id == removed.c.remote_id))
        removed_ids = select(removed.c.remote_id)
        self._delete_rows(IndexedFile, IndexedFile.directory_id.in_(removed_ids))
        self._delete_rows(IndexedDirectory, IndexedDirectory.remote_id.in_(removed_ids))

    def count_files(self) -> int:
        statement = select(func.count()).where(IndexedFile.account_id == self._account_id)
        return self._connection.execute(statement).scalar_one()

    def _write_files(self, files: dict[str, RemoteFile | None]) -> None:
        if removed_ids := [remote_id for remote_id, file in files.items() if file is None]:
            self._delete_rows(IndexedFile, IndexedFile.remote_id.in_(removed_ids))
        if present_files := [file for file in files.values() if file]:
            self._ensure_directories({file.directory_id for file in present_files})
            self._upsert_files(present_files)

    def _upsert_files(self, files: list[RemoteFile]) -> None:
        statement = insert(IndexedFile).values(account_id=self._account_id, indexed_at=func.now())
        new, old = statement.excluded, IndexedFile.__table__.c
        values: dict[str, object] = {name: new[name] for name in _FILE_COLUMNS}
        # What was read from the file itself stays valid until its content changes.
        for name in _CONTENT_COLUMNS:
            kept_value = func.coalesce(old[name], new[name])
            values[name] = case((old.version == new.version, kept_value), else_=new[name])
        upsert = statement.on_conflict_do_update(index_elements=_KEY_COLUMNS, set_=values)
        self._connection.execute(upsert, [_format_file_row(file) for file in files])

    def _write_directories(self, directories: dict[str, RemoteDirectory | None]) -> None:
        if removed_ids := [remote_id for remote_id, item in directories.items() if item is None]:
            self._connection.execute(
                update(IndexedDirectory)
                .filter_by(account_id=self._account_id)
                .where(IndexedDirectory.remote_id.in_(removed_ids))
                .values(is_removed=True)
            )
        if rows := [vars(directory) for directory in directories.values() if directory]:
            self._upsert_directories(rows, _DIRECTORY_COLUMNS)

    def _ensure_directories(self, remote_ids: Iterable[str]) -> None:
        rows = [{"remote_id": remote_id} for remote_id in remote_ids]
        self._upsert_directories(rows, ("indexed_at",))

    def _upsert_directories(self, rows: list[dict[str, str]], columns: tuple[str, ...]) -> None:
        statement = insert(IndexedDirectory).values(
            account_id=self._account_id, indexed_at=func.now(), is_removed=False
        )
        values = {name: statement.excluded[name] for name in columns}
        upsert = statement.on_conflict_do_update(index_elements=_KEY_COLUMNS, set_=values)
        self._connection.execute(upsert, rows)

    def _delete_path(self, path: str) -> None:
        for model in (IndexedFile, IndexedDirectory):
            # "0" is the character after "/", so the range holds exactly the descendants.
            is_descendant = (model.path >= f"{path}/") & (model.path < f"{path}0")
            self._delete_rows(model, (model.path == path) | is_descendant)

    def _delete_rows(
        self, model: type[IndexedFile] | type[IndexedDirectory], condition: ColumnElement[bool]
    ) -> None:
        self._connection.execute(
            delete(model).where(model.account_id == self._account_id, condition)
        )


def _format_file_row(file: RemoteFile) -> dict[str, object]:
    row = dict(vars(file))
    location = row.pop("location")
    return {**row, "lat": location and location.lat, "lon": location and location.lon}
