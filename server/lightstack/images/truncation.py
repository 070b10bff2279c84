"""Truncation checks that read a file's structure only.

Decoding would also detect truncation, but a progressive 200-megapixel JPEG needs over 1 GB to
decode at any scale, and these checks run inside a request.
"""

import os
import struct
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image, TiffImagePlugin

_CHUNK_SIZE_BYTES = 1024 * 1024
_JPEG_START_OF_SCAN = b"\xda"
_JPEG_END_OF_IMAGE = b"\xff\xd9"
_GIF_TRAILER = b"\x00;"
_GIF_TRAILER_WINDOW_BYTES = 1024
_TIFF_DATA_TAGS = (
    (ExifTags.Base.StripOffsets, ExifTags.Base.StripByteCounts),
    (ExifTags.Base.TileOffsets, ExifTags.Base.TileByteCounts),
)


def is_truncated(image: Image.Image, path: Path) -> bool:
    """Return whether the file at `path`, opened as `image`, ends before its image data does."""
    size_bytes = path.stat().st_size
    if isinstance(image, TiffImagePlugin.TiffImageFile):
        return _get_tiff_end_offset(image) > size_bytes
    with path.open("rb") as stream:
        match image.format:
            case "JPEG" | "MPO":
                _skip_jpeg_headers(stream)
                return not _contains_marker(stream, _JPEG_END_OF_IMAGE)
            case "PNG":
                return not _has_png_end_chunk(stream)
            case "HEIF" | "AVIF":
                return _is_media_box_truncated(stream, size_bytes)
            case "GIF":
                stream.seek(max(0, size_bytes - _GIF_TRAILER_WINDOW_BYTES))
                return _GIF_TRAILER not in stream.read()
            case "BMP":
                return int.from_bytes(stream.read(6)[2:], "little") > size_bytes
            case _:
                # The WebP decoder validates the whole container when it opens the file.
                return False


def _skip_jpeg_headers(stream: BinaryIO) -> None:
    """Move to the first scan, past the EXIF thumbnail and its own end-of-image marker."""
    stream.seek(2)
    previous_byte = b""
    while byte := stream.read(1):
        if previous_byte == b"\xff" and byte not in (b"\xff", b"\x00"):
            if byte == _JPEG_START_OF_SCAN:
                return
            segment_length = int.from_bytes(stream.read(2))
            stream.seek(max(0, segment_length - 2), os.SEEK_CUR)
        previous_byte = byte


def _contains_marker(stream: BinaryIO, marker: bytes) -> bool:
    previous_byte = b""
    while chunk := stream.read(_CHUNK_SIZE_BYTES):
        if marker in chunk or previous_byte + chunk[:1] == marker:
            return True
        previous_byte = chunk[-1:]
    return False


def _has_png_end_chunk(stream: BinaryIO) -> bool:
    stream.seek(8)
    while len(header := stream.read(8)) == 8:
        data_length, chunk_type = struct.unpack(">I4s", header)
        if chunk_type == b"IEND":
            return True
        stream.seek(data_length + 4, os.SEEK_CUR)
    return False


def _is_media_box_truncated(stream: BinaryIO, size_bytes: int) -> bool:
    """Only `mdat` boxes count, since some phones append data that is not a box."""
    offset = 0
    has_media_box = False
    while offset + 8 <= size_bytes:
        stream.seek(offset)
        box_size, box_type = struct.unpack(">I4s", stream.read(8))
        if box_size == 1:
            box_size = int.from_bytes(stream.read(8))
        # A size of 0 means that the box extends to the end of the file.
        offset = offset + box_size if box_size else size_bytes
        if box_type == b"mdat":
            has_media_box = True
            if offset > size_bytes:
                return True
    return offset > size_bytes and not has_media_box


def _get_tiff_end_offset(image: TiffImagePlugin.TiffImageFile) -> int:
    end_offsets = (
        int(offset + byte_count)
        for offsets_tag, byte_counts_tag in _TIFF_DATA_TAGS
        for offset, byte_count in zip(
            image.tag_v2.get(offsets_tag, ()), image.tag_v2.get(byte_counts_tag, ()), strict=False
        )
    )
    return max(end_offsets, default=0)
