from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image, ImageCms
from PIL.ExifTags import Base

from lightstack.images.conversion import convert_to_jpeg, create_thumbnail
from lightstack.images.errors import TruncatedImageError
from lightstack.images.metadata import read_metadata
from tests.support.image_files import build_exif, build_image

ICC_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


@pytest.fixture
def source_path(tmp_path: Path) -> Path:
    return tmp_path / "source"


@pytest.fixture
def converted_path(source_path: Path, tmp_path: Path) -> Path:
    exif = build_exif(location=(51.5, -0.1), orientation=6)
    source_path.write_bytes(build_image("HEIF", exif=exif, icc_profile=ICC_PROFILE))
    convert_to_jpeg(source_path, tmp_path / "output.jpg")
    return tmp_path / "output.jpg"


def open_thumbnail(source_path: Path) -> Image.Image:
    return Image.open(BytesIO(create_thumbnail(source_path, max_edge=48)))


def test_jpeg_copy_is_upright(converted_path: Path) -> None:
    with Image.open(converted_path) as image:
        assert (image.size, image.getexif().get(Base.Orientation, 1)) == ((64, 96), 1)


def test_jpeg_copy_keeps_metadata(source_path: Path, converted_path: Path) -> None:
    assert read_metadata(converted_path) == read_metadata(source_path)


def test_jpeg_copy_keeps_colour_profile(converted_path: Path) -> None:
    with Image.open(converted_path) as image:
        assert image.info["icc_profile"] == ICC_PROFILE


@pytest.mark.parametrize("pillow_format", ["JPEG", "HEIF", "WEBP", "TIFF", "PNG"])
def test_thumbnail_is_upright(source_path: Path, pillow_format: str) -> None:
    source_path.write_bytes(build_image(pillow_format, exif=build_exif(orientation=8)))

    assert open_thumbnail(source_path).size == (32, 48)


def test_thumbnail_has_no_exif(source_path: Path) -> None:
    source_path.write_bytes(build_image(exif=build_exif(location=(51.5, -0.1))))

    assert "exif" not in open_thumbnail(source_path).info


def test_transparent_pixels_become_white(source_path: Path) -> None:
    Image.new("RGBA", (8, 8), (0, 0, 0, 0)).save(source_path, "PNG")

    assert open_thumbnail(source_path).getpixel((4, 4)) == (255, 255, 255)


def test_16_bit_samples_are_scaled(source_path: Path) -> None:
    Image.new("I;16", (8, 8), 128 * 257).save(source_path, "PNG")

    assert open_thumbnail(source_path).getpixel((4, 4)) == (128, 128, 128)


def test_damaged_colour_profile_is_ignored(source_path: Path) -> None:
    source_path.write_bytes(build_image(icc_profile=b"damaged"))

    assert open_thumbnail(source_path).size == (48, 32)


def test_thumbnail_of_truncated_file_raises(source_path: Path) -> None:
    source_path.write_bytes(build_image()[:-500])

    with pytest.raises(TruncatedImageError):
        open_thumbnail(source_path)
