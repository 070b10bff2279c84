"""Creates each new album or destination once, however many uploads of a batch run at a time."""

from contextlib import suppress

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.uploading import AlbumEditor, DestinationCreator
from lightstack.transactions import begin_transaction
from lightstack.uploads.attempt import Attempt
from lightstack.uploads.models import BatchAlbum, Upload


class AlbumPendingError(Exception):
    """Another upload of the batch is creating the album."""


def add_to_new_album(attempt: Attempt, editor: AlbumEditor, photo_id: str, title: str) -> None:
    album = _claim_album(attempt, title)
    album_id, first_photo_id = album.remote_id, album.first_photo_id
    if album_id is None and first_photo_id is not None:
        # The owner may have deleted that photo, which must not keep the others out of the album.
        with suppress(NotFoundError):
            album_id = attempt.call_service(
                lambda account: editor.find_album(account, first_photo_id, title)
            )
    if album_id is None:
        _save_album(album, first_photo_id=photo_id)
        created_id = attempt.call_service(
            lambda account: editor.create_album(account, photo_id, title)
        )
        _save_album(album, remote_id=created_id)
        return
    if album.remote_id is None:
        _save_album(album, remote_id=album_id)
    attempt.call_service(lambda account: editor.add_to_album(account, photo_id, album_id))


def get_new_destination_id(attempt: Attempt, creator: DestinationCreator, title: str) -> str:
    album = _claim_album(attempt, title)
    if album.remote_id is not None:
        return album.remote_id
    remote_id = attempt.call_service(lambda account: creator.create_destination(account, title))
    _save_album(album, remote_id=remote_id)
    return remote_id


def _claim_album(attempt: Attempt, title: str) -> BatchAlbum:
    """Return the album if it exists or this upload may create it. Raises `AlbumPendingError`."""
    upload = attempt.lease.upload
    key = {"account_id": upload.account_id, "batch_id": attempt.submission.batch_id, "title": title}
    with begin_transaction() as session:
        new_row = insert(BatchAlbum).values(**key, creator_id=upload.id)
        session.execute(new_row.on_conflict_do_nothing())
        album = session.get_one(BatchAlbum, key, with_for_update=True)
        if album.remote_id is None and album.creator_id != upload.id:
            if _is_leased(session, album.creator_id):
                raise AlbumPendingError(f"upload {album.creator_id} is creating the album")
            album.creator_id = upload.id
    return album


def _is_leased(session: Session, upload_id: str) -> bool:
    query = select(Upload.id).where(Upload.id == upload_id, Upload.lease_expires_at > func.now())
    return session.scalar(query) is not None


def _save_album(album: BatchAlbum, **values: str) -> None:
    with begin_transaction() as session:
        session.execute(update(BatchAlbum).where(_match_album(album)).values(**values))


def _match_album(album: BatchAlbum) -> ColumnElement[bool]:
    return and_(
        BatchAlbum.account_id == album.account_id,
        BatchAlbum.batch_id == album.batch_id,
        BatchAlbum.title == album.title,
    )
