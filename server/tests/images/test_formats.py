import struct
from pathlib import Path

import pytest
from PIL.ExifTags import Base

from lightstack.images import formats
from lightstack.images.errors import (
    EmptyImageError,
    InvalidImageError,
    OversizedImageError,
    TruncatedImageError,
    UnrecognisedImageError,
)
from lightstack.images.formats import ImageFormat, correct_extension, detect_format
from tests.support.image_files import build_image

FORMATS_BY_PILLOW_NAME = {
    "JPEG": formats.JPEG,
    "PNG": formats.PNG,
    "GIF": formats.GIF,
    "TIFF": formats.TIFF,
    "BMP": formats.BMP,
    "WEBP": formats.WEBP,
    "AVIF": formats.AVIF,
    "HEIF": formats.HEIC,
}


def detect_content(directory: Path, content: bytes) -> ImageFormat:
    path = directory / "IMG_1.jpg"
    path.write_bytes(content)
    return detect_format(path)


@pytest.mark.parametrize(("pillow_format", "expected"), FORMATS_BY_PILLOW_NAME.items())
def test_detects_format_from_content(
    tmp_path: Path, pillow_format: str, expected: ImageFormat
) -> None:
    assert detect_content(tmp_path, build_image(pillow_format)) == expected


def test_distinguishes_dng_from_tiff(tmp_path: Path) -> None:
    content = build_image("TIFF", tiffinfo={Base.DNGVersion: b"\x01\x04\x00\x00"})

    assert detect_content(tmp_path, content) == formats.DNG


def test_treats_tiff_that_starts_with_a_preview_as_raw(tmp_path: Path) -> None:
    content = build_image("TIFF", tiffinfo={Base.NewSubfileType: 1})

    assert detect_content(tmp_path, content) == formats.RAW


@pytest.mark.parametrize("pillow_format", FORMATS_BY_PILLOW_NAME)
def test_rejects_half_of_a_file(tmp_path: Path, pillow_format: str) -> None:
    content = build_image(pillow_format)

    with pytest.raises(InvalidImageError):
        detect_content(tmp_path, content[: len(content) // 2])


def test_end_marker_inside_a_header_does_not_hide_truncation(tmp_path: Path) -> None:
    content = build_image(comment=b"\xff\xd9")

    with pytest.raises(TruncatedImageError):
        detect_content(tmp_path, content[:-100])


def test_accepts_jpeg_with_appended_video(tmp_path: Path) -> None:
    assert detect_content(tmp_path, build_image() + b"\x00\x00\x00\x18ftypmp42") == formats.JPEG


def test_rejects_empty_file(tmp_path: Path) -> None:
    with pytest.raises(EmptyImageError):
        detect_content(tmp_path, b"")


@pytest.mark.parametrize("content", [b"shopping list", b"%!PS-Adobe-3.0 EPSF-3.0\n"])
def test_rejects_content_that_is_not_a_photo(tmp_path: Path, content: bytes) -> None:
    with pytest.raises(UnrecognisedImageError):
        detect_content(tmp_path, content)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("edge", [16_000, 60_000])
def test_rejects_more_than_250_megapixels(tmp_path: Path, edge: int) -> None:
    content = build_image().replace(struct.pack(">HH", 64, 96), struct.pack(">HH", edge, edge), 1)

    with pytest.raises(OversizedImageError):
        detect_content(tmp_path, content)


@pytest.mark.parametrize(
    ("file_name", "image_format", "expected"),
    [
        ("IMG_1.JPEG", formats.JPEG, "IMG_1.JPEG"),
        ("IMG_1.jpg", formats.HEIC, "IMG_1.heic"),
        ("IMG_1.HEIC", formats.JPEG, "IMG_1.jpg"),
        ("scan 2024.03", formats.PNG, "scan 2024.03.png"),
        ("scan", formats.PNG, "scan.png"),
    ],
)
def test_extension_follows_content(
    file_name: str, image_format: ImageFormat, expected: str
) -> None:
    assert correct_extension(file_name, image_format) == expected
