"""Reads from the index. A page of photos costs the same whatever the library's size."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select, tuple_, update
from sqlalchemy.orm import Session

from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.storage import RemoteFile
from lightstack.connectors.values import parse_coordinates
from lightstack.file_index.models import NEWEST_FIRST, IndexedDirectory, IndexedFile
from lightstack.file_index.page_tokens import SortKey
from lightstack.transactions import begin_transaction


@dataclass(frozen=True)
class DirectorySummary:
    directory: IndexedDirectory
    newest_file: RemoteFile | None


def get_file(account_id: str, remote_id: str) -> RemoteFile:
    with begin_transaction() as session:
        row = session.get(IndexedFile, (account_id, remote_id))
    if row is None:
        raise NotFoundError(detail="The file is not in the account's index")
    return _convert_row(row)


def list_files(
    account_id: str, directory_id: str | None, after: SortKey | None, limit: int
) -> list[RemoteFile]:
    statement = select(IndexedFile).filter_by(account_id=account_id)
    if directory_id is not None:
        statement = statement.filter_by(directory_id=directory_id)
    if after is not None:
        statement = statement.where(tuple_(IndexedFile.modified_at, IndexedFile.remote_id) < after)
    with begin_transaction() as session:
        rows = session.scalars(statement.order_by(*NEWEST_FIRST).limit(limit)).all()
    return [_convert_row(row) for row in rows]


def get_directory(account_id: str, remote_id: str) -> DirectorySummary:
    statement = select(IndexedDirectory).filter_by(account_id=account_id, remote_id=remote_id)
    with begin_transaction() as session:
        summaries = _summarise_directories(session, account_id, session.scalars(statement).all())
    if not summaries:
        raise NotFoundError(detail="The directory is not in the account's index")
    return summaries[0]


def list_directories(
    account_id: str, offset: int, limit: int
) -> tuple[list[DirectorySummary], int]:
    """Return a page of the directories that directly hold a photo, by name, and their count."""
    is_listed = (IndexedDirectory.account_id == account_id) & (IndexedDirectory.file_count > 0)
    order = (func.lower(IndexedDirectory.name).nulls_first(), IndexedDirectory.remote_id)
    page = select(IndexedDirectory).where(is_listed).order_by(*order).offset(offset).limit(limit)
    with begin_transaction() as session:
        count = session.execute(select(func.count()).where(is_listed)).scalar_one()
        return _summarise_directories(session, account_id, session.scalars(page).all()), count


def save_content_values(account_id: str, file: RemoteFile) -> None:
    """Store what was read from the file, for listings, unless its content has changed since."""
    statement = (
        update(IndexedFile)
        .filter_by(account_id=account_id, remote_id=file.remote_id, version=file.version)
        .values(
            width=file.width,
            height=file.height,
            taken_at=file.taken_at,
            lat=file.location.lat if file.location else None,
            lon=file.location.lon if file.location else None,
        )
    )
    with begin_transaction() as session:
        session.execute(statement)


def _summarise_directories(
    session: Session, account_id: str, directories: Sequence[IndexedDirectory]
) -> list[DirectorySummary]:
    file_ids = [directory.newest_file_id for directory in directories]
    statement = select(IndexedFile).filter_by(account_id=account_id)
    rows = session.scalars(statement.where(IndexedFile.remote_id.in_(file_ids)))
    files = {row.directory_id: _convert_row(row) for row in rows}
    return [
        DirectorySummary(directory, files.get(directory.remote_id)) for directory in directories
    ]


def _convert_row(row: IndexedFile) -> RemoteFile:
    return RemoteFile(
        remote_id=row.remote_id,
        directory_id=row.directory_id,
        name=row.name,
        version=row.version,
        modified_at=row.modified_at,
        path=row.path,
        width=row.width,
        height=row.height,
        taken_at=row.taken_at,
        location=parse_coordinates(row.lat, row.lon),
        link=row.link,
    )
