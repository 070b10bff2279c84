"""Applies a service's changes to one account's index, within the caller's transaction."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import groupby

from sqlalchemy import ColumnElement, case, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from lightstack.connectors.storage import (
    Change,
    RemoteDirectory,
    RemoteFile,
    RemovedDirectory,
    RemovedFile,
    RemovedPath,
    is_photo_name,
)
from lightstack.file_index.models import NEWEST_FIRST, IndexedDirectory, IndexedFile

_KEY_COLUMNS = ("account_id", "remote_id")
_FILE_COLUMNS = ("directory_id", "name", "version", "modified_at", "path", "link", "indexed_at")
_CONTENT_COLUMNS = ("width", "height", "taken_at", "lat", "lon")
_DIRECTORY_COLUMNS = ("parent_id", "name", "path", "link", "is_removed", "indexed_at")


class IndexWriter:
    def __init__(self, session: Session, account_id: str) -> None:
        self._connection = session.connection()
        self._account_id = account_id
        self._changed_directory_ids: set[str] = set()

    def apply_changes(self, changes: Sequence[Change]) -> None:
        # Only a path removal depends on the order; between two, each id's last change decides.
        for _, group in groupby(changes, key=lambda change: isinstance(change, RemovedPath)):
            files: dict[str, RemoteFile | None] = {}
            directories: dict[str, RemoteDirectory | None] = {}
            for change in group:
                match change:
                    case RemoteFile():
                        # Reinserted, so that `files` is in the order of each id's last change.
                        files.pop(change.remote_id, None)
                        files[change.remote_id] = change if is_photo_name(change.name) else None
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
        self._delete_files(IndexedFile.indexed_at < scan_started_at)
        self._delete_directories(IndexedDirectory.indexed_at < scan_started_at)

    def delete_removed_directories(self) -> None:
        """Runs when a sync ends, since a later page can still move content out of them."""
        own_ids = select(IndexedDirectory.remote_id).filter_by(account_id=self._account_id)
        removed = own_ids.where(IndexedDirectory.is_removed).cte(recursive=True)
        removed = removed.union(own_ids.where(IndexedDirectory.parent_id == removed.c.remote_id))
        removed_ids = select(removed.c.remote_id)
        self._delete_files(IndexedFile.directory_id.in_(removed_ids))
        self._delete_directories(IndexedDirectory.remote_id.in_(removed_ids))

    def update_summaries(self) -> int:
        """Recount the directories that this writer changed, and return the account's file count."""
        own_files = select(IndexedFile.remote_id).where(
            IndexedFile.account_id == self._account_id,
            IndexedFile.directory_id == IndexedDirectory.remote_id,
        )
        is_own = IndexedDirectory.account_id == self._account_id
        self._connection.execute(
            update(IndexedDirectory)
            .where(is_own, IndexedDirectory.remote_id.in_(self._changed_directory_ids))
            .values(
                file_count=own_files.with_only_columns(func.count()).scalar_subquery(),
                newest_file_id=own_files.order_by(*NEWEST_FIRST).limit(1).scalar_subquery(),
            )
        )
        total = select(func.sum(IndexedDirectory.file_count)).where(is_own)
        return self._connection.scalar(total) or 0

    def _write_files(self, files: dict[str, RemoteFile | None]) -> None:
        if removed_ids := [remote_id for remote_id, file in files.items() if file is None]:
            self._delete_files(IndexedFile.remote_id.in_(removed_ids))
        if present_files := [file for file in files.values() if file]:
            directory_ids = {file.directory_id for file in present_files}
            self._ensure_directories(directory_ids)
            self._changed_directory_ids |= directory_ids | self._get_directory_ids(present_files)
            self._upsert_files(present_files)
            self._delete_replaced_files(present_files)

    def _delete_replaced_files(self, files: list[RemoteFile]) -> None:
        """Dropbox may report a new file at a path without the deletion of the old one."""
        if ids_by_path := {file.path: file.remote_id for file in files if file.path}:
            has_other_id = IndexedFile.remote_id.not_in(ids_by_path.values())
            self._delete_files(IndexedFile.path.in_(ids_by_path) & has_other_id)

    def _get_directory_ids(self, files: list[RemoteFile]) -> set[str]:
        """Return the directories in which the index has `files` before they move."""
        statement = select(IndexedFile.directory_id).filter_by(account_id=self._account_id)
        is_listed = IndexedFile.remote_id.in_([file.remote_id for file in files])
        return set(self._connection.scalars(statement.where(is_listed)))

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
        self._delete_files(_is_at_or_below(IndexedFile.path, path))
        self._delete_directories(_is_at_or_below(IndexedDirectory.path, path))

    def _delete_files(self, condition: ColumnElement[bool]) -> None:
        statement = delete(IndexedFile).filter_by(account_id=self._account_id).where(condition)
        deleted = statement.returning(IndexedFile.directory_id).cte()
        directory_ids = self._connection.scalars(select(deleted.c.directory_id).distinct())
        self._changed_directory_ids.update(directory_ids)

    def _delete_directories(self, condition: ColumnElement[bool]) -> None:
        statement = delete(IndexedDirectory).filter_by(account_id=self._account_id)
        self._connection.execute(statement.where(condition))


def _is_at_or_below(column: InstrumentedAttribute[str | None], path: str) -> ColumnElement[bool]:
    # "0" is the character after "/", so the range holds exactly the descendants.
    return (column == path) | ((column >= f"{path}/") & (column < f"{path}0"))


def _format_file_row(file: RemoteFile) -> dict[str, object]:
    row = dict(vars(file))
    location = row.pop("location")
    return {**row, "lat": location and location.lat, "lon": location and location.lon}
