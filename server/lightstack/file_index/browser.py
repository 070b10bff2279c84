"""`PhotoBrowser` and `AlbumBrowser` for any storage connector."""

import math
from dataclasses import replace

from lightstack.connectors.errors import (
    RateLimitedError,
    RequestRejectedError,
    ServiceUnavailableError,
)
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.media_urls import ORIGINAL
from lightstack.connectors.queries import PageRequest, PhotoFilter
from lightstack.connectors.records import Album, AlbumReference, Page, Photo, PhotoDetails
from lightstack.connectors.storage import RemoteFile, StorageConnector
from lightstack.database import get_current_time
from lightstack.file_index import queries, records
from lightstack.file_index.models import SyncState
from lightstack.file_index.page_tokens import format_page_token, parse_page_token
from lightstack.file_index.tasks import start_sync_if_due
from lightstack.images.errors import InvalidImageError
from lightstack.images.metadata import ImageMetadata, read_metadata
from lightstack.media.files import fetch_original


class FileIndexBrowser:
    def __init__(self, connector: StorageConnector) -> None:
        self._connector = connector
        self._info = connector.info

    def list_photos(
        self, account: RemoteAccount, photo_filter: PhotoFilter, page: PageRequest
    ) -> Page[Photo]:
        state = _open_index(account, page)
        photos = self._list_photos(account, None, page)
        return replace(photos, total_count=state.photo_count, is_syncing=_is_syncing(state))

    def list_album_photos(
        self, account: RemoteAccount, album_id: str, page: PageRequest
    ) -> Page[Photo]:
        state = _open_index(account, page)
        file_count = queries.get_directory(account.account_id, album_id).directory.file_count
        photos = self._list_photos(account, album_id, page)
        return replace(photos, total_count=file_count, is_syncing=_is_syncing(state))

    def list_albums(
        self, account: RemoteAccount, owner_id: str | None, page: PageRequest
    ) -> Page[Album]:
        number = page.parse_number()
        state = _open_index(account, page)
        offset = (number - 1) * page.size
        summaries, count = queries.list_directories(account.account_id, offset, page.size)
        return Page(
            items=[records.create_album(self._info, account, summary) for summary in summaries],
            next_page_token=str(number + 1) if offset + page.size < count else None,
            total_count=count,
            is_syncing=_is_syncing(state),
        )

    def get_album(self, account: RemoteAccount, album_id: str) -> Album:
        summary = queries.get_directory(account.account_id, album_id)
        return records.create_album(self._info, account, summary)

    def get_photo(self, account: RemoteAccount, photo_id: str) -> PhotoDetails:
        file = queries.get_file(account.account_id, photo_id)
        metadata = self._read_metadata(account, file)
        if metadata is None:
            return self._create_details(account, file)
        file = records.apply_metadata(file, metadata)
        queries.save_content_values(account.account_id, file)
        details = self._create_details(account, file)
        camera = records.create_camera(metadata)
        return replace(
            details,
            photo=replace(
                details.photo, tags=metadata.keywords, taken_at_offset=metadata.taken_at_offset
            ),
            camera=camera,
            exif=records.create_exif(file, camera, metadata.comment),
        )

    def _list_photos(
        self, account: RemoteAccount, directory_id: str | None, page: PageRequest
    ) -> Page[Photo]:
        after = parse_page_token(page.token) if page.token else None
        files = queries.list_files(account.account_id, directory_id, after, page.size + 1)
        photos = [records.create_photo(self._info, account, file) for file in files[: page.size]]
        if len(files) <= page.size:
            return Page(photos)
        last_file = files[page.size - 1]
        return Page(photos, format_page_token(last_file.modified_at, last_file.remote_id))

    def _create_details(self, account: RemoteAccount, file: RemoteFile) -> PhotoDetails:
        album = self.get_album(account, file.directory_id)
        return PhotoDetails(
            photo=records.create_photo(self._info, account, file),
            albums=[AlbumReference(album.remote_id, album.title)],
            download_url=records.format_file_url(self._info, account, file, ORIGINAL),
        )

    def _read_metadata(self, account: RemoteAccount, file: RemoteFile) -> ImageMetadata | None:
        """Return None for a file that is too large to download or that Pillow cannot open."""
        try:
            return read_metadata(fetch_original(self._connector, account, file))
        except (InvalidImageError, RequestRejectedError):
            return None


def _open_index(account: RemoteAccount, page: PageRequest) -> SyncState:
    """Start a sync if one is due. A failed sync is an error only while there is nothing to show.

    The state is read before the page, so that `is_syncing=False` never accompanies older rows.
    """
    state = start_sync_if_due(account.account_id, is_forced=page.refresh)
    if state.failure_message is None or state.completed_at is not None or state.photo_count > 0:
        return state
    if state.is_rate_limited:
        delay = state.next_sync_at - get_current_time()
        raise RateLimitedError(retry_after_seconds=max(1, math.ceil(delay.total_seconds())))
    raise ServiceUnavailableError(state.failure_message, detail="The first sync failed")


def _is_syncing(state: SyncState) -> bool:
    """An interrupted first sync counts, so that the app keeps polling and thereby resumes it."""
    return state.task_key is not None or state.completed_at is None
