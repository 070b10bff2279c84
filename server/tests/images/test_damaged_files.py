from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image

from lightstack.images.conversion import convert_to_jpeg, create_thumbnail
from lightstack.images.errors import InvalidImageError
from lightstack.images.formats import detect_format
from tests.support.image_files import build_exif, build_image

SIZE = (16, 16)
EXIF = build_exif(location=(51.5, -0.1), orientation=6)
TIFF_BLOCK = EXIF.removeprefix(b"Exif\0\0")
JPEG = build_image(size=SIZE, exif=EXIF)
HEIC = build_image("HEIF", size=SIZE, exif=EXIF)

exif_changes = st.dictionaries(st.integers(0, len(TIFF_BLOCK) - 1), st.integers(0, 255), min_size=1)

# Pillow warns about each EXIF value that it skips.
pytestmark = pytest.mark.filterwarnings("ignore::UserWarning")


@pytest.fixture(scope="module")
def source_path(tmp_path_factory: pytest.TempPathFactory) -> Path:
    return tmp_path_factory.mktemp("images") / "source"


def damage_exif(content: bytes, bytes_by_offset: dict[int, int]) -> bytes:
    start = content.index(TIFF_BLOCK[:8])
    damaged_content = bytearray(content)
    for offset, byte in bytes_by_offset.items():
        damaged_content[start + offset] = byte
    return bytes(damaged_content)


@given(exif_changes)
@settings(max_examples=200)
def test_heic_with_damaged_exif_is_converted(source_path: Path, changes: dict[int, int]) -> None:
    source_path.write_bytes(damage_exif(HEIC, changes))

    convert_to_jpeg(source_path, source_path.with_suffix(".jpg"))

    with Image.open(source_path.with_suffix(".jpg")) as image:
        assert image.size == SIZE


@given(exif_changes)
@settings(max_examples=200)
def test_jpeg_with_damaged_exif_gets_a_thumbnail(
    source_path: Path, changes: dict[int, int]
) -> None:
    source_path.write_bytes(damage_exif(JPEG, changes))

    assert create_thumbnail(source_path, max_edge=8).startswith(b"\xff\xd8")


def test_heic_whose_xmp_exceeds_a_jpeg_segment_keeps_its_exif(source_path: Path) -> None:
    source_path.write_bytes(build_image("HEIF", exif=EXIF, xmp=b"<x/>" + b" " * 70_000))

    convert_to_jpeg(source_path, source_path.with_suffix(".jpg"))

    with Image.open(source_path.with_suffix(".jpg")) as image:
        assert b"Test Camera" in image.info["exif"]


def test_very_thin_image_gets_a_thumbnail(source_path: Path) -> None:
    source_path.write_bytes(build_image(size=(1000, 1)))

    assert create_thumbnail(source_path, max_edge=8).startswith(b"\xff\xd8")


def test_avif_without_its_item_locations_is_invalid(source_path: Path) -> None:
    source_path.write_bytes(build_image("AVIF").replace(b"iloc", b"free"))

    with pytest.raises(InvalidImageError):
        detect_format(source_path)
