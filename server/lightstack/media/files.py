"""Fills the cache from a service."""

from functools import cache
from pathlib import Path

from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.media_urls import ORIGINAL, hash_version
from lightstack.connectors.storage import RemoteFile, StorageConnector
from lightstack.images.conversion import create_thumbnail
from lightstack.images.errors import InvalidImageError
from lightstack.images.formats import detect_format
from lightstack.media.cache import MediaCache, MediaKey
from lightstack.runtime import get_settings

JPEG_SIGNATURE = b"\xff\xd8\xff"

_open_cache = cache(MediaCache)


def get_media_cache() -> MediaCache:
    settings = get_settings()
    return _open_cache(settings.media_cache_directory, settings.media_cache_max_bytes)


def fetch_original(connector: StorageConnector, account: RemoteAccount, file: RemoteFile) -> Path:
    key = MediaKey(account.account_id, file.remote_id, hash_version(file.version), ORIGINAL)
    return get_media_cache().get_or_create(
        key, lambda output_path: connector.download_file(account, file, output_path)
    )


def fetch_rendition(
    connector: StorageConnector, account: RemoteAccount, file: RemoteFile, max_edge: int
) -> Path:
    def write_rendition(output_path: Path) -> None:
        content = connector.get_thumbnail(account, file, max_edge)
        if content is None or not content.startswith(JPEG_SIGNATURE):
            content = _render_thumbnail(fetch_original(connector, account, file), max_edge)
        output_path.write_bytes(content)

    key = MediaKey(account.account_id, file.remote_id, hash_version(file.version), str(max_edge))
    return get_media_cache().get_or_create(key, write_rendition)


def detect_mime_type(path: Path) -> str:
    try:
        return detect_format(path).mime_type
    except InvalidImageError:
        return "application/octet-stream"


def _render_thumbnail(original_path: Path, max_edge: int) -> bytes:
    try:
        return create_thumbnail(original_path, max_edge)
    except InvalidImageError as error:
        raise NotFoundError("This photo can't be displayed.", detail=str(error)) from error
