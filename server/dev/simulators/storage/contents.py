"""What a service derives from a file's bytes. Content never changes in place, so it is cached."""

import hashlib
from functools import cache
from pathlib import Path

from PIL.ExifTags import Base

from dev.simulators.storage.file_tree import Node
from lightstack.connectors.storage import get_image_mime_type
from lightstack.images.decoder import open_image
from lightstack.images.errors import InvalidImageError
from lightstack.images.metadata import ImageMetadata, read_metadata


def get_content_path(node: Node) -> Path:
    if node.content_path is None:
        raise IsADirectoryError(f"node {node.id} is a directory")
    return node.content_path


def get_size_bytes(node: Node) -> int:
    return get_content_path(node).stat().st_size


def get_mime_type(node: Node) -> str:
    return get_image_mime_type(node.name) or "application/octet-stream"


def get_hex_digest(node: Node, algorithm: str) -> str:
    return _compute_hex_digest(get_content_path(node), algorithm)


def get_image_metadata(node: Node) -> ImageMetadata | None:
    return _read_image_metadata(get_content_path(node))


def get_orientation(node: Node) -> int:
    """Return the EXIF orientation of an image file, from 1 to 8."""
    return _read_orientation(get_content_path(node))


@cache
def _read_orientation(path: Path) -> int:
    with open_image(path) as image:
        return int(image.getexif().get(Base.Orientation, 1))


@cache
def _compute_hex_digest(path: Path, algorithm: str) -> str:
    with path.open("rb") as stream:
        return hashlib.file_digest(stream, algorithm).hexdigest()


@cache
def _read_image_metadata(path: Path) -> ImageMetadata | None:
    try:
        return read_metadata(path)
    except InvalidImageError:
        return None
