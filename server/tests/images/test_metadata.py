from pathlib import Path

import piexif
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL.ExifTags import Base

from lightstack.images.exif_values import parse_date_time, parse_user_comment
from lightstack.images.metadata import ImageMetadata, read_metadata
from tests.support.image_files import build_exif, build_image


def read_content(directory: Path, content: bytes) -> ImageMetadata:
    path = directory / "photo"
    path.write_bytes(content)
    return read_metadata(path)


def test_date_has_no_zone(tmp_path: Path) -> None:
    metadata = read_content(tmp_path, build_image(exif=build_exif()))

    assert metadata.taken_at is not None
    assert metadata.taken_at.isoformat() == "2023-11-30T16:09:00"


@pytest.mark.parametrize("value", ["0000:00:00 00:00:00", "    :  :     :  :  ", "", 7, None])
def test_placeholder_date_is_absent(value: object) -> None:
    assert parse_date_time(value) is None


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        (None, (None, None)),
        ((0, 0), (None, None)),
        ((95, 10), (None, None)),
        ((51.48, 0), (51.48, 0)),
        ((-33.8568, -70.6483), (-33.8568, -70.6483)),
    ],
)
def test_reads_coordinates(
    tmp_path: Path, location: tuple[float, float] | None, expected: tuple[object, object]
) -> None:
    metadata = read_content(tmp_path, build_image(exif=build_exif(location=location)))

    assert (metadata.lat, metadata.lon) == expected


@pytest.mark.parametrize("pillow_format", ["JPEG", "HEIF", "TIFF", "AVIF"])
@pytest.mark.parametrize(("orientation", "expected"), [(3, (96, 64)), (6, (64, 96))])
def test_size_is_as_displayed(
    tmp_path: Path, pillow_format: str, orientation: int, expected: tuple[int, int]
) -> None:
    content = build_image(pillow_format, exif=build_exif(orientation=orientation))

    metadata = read_content(tmp_path, content)

    assert (metadata.width, metadata.height) == expected


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_image(), False, id="no metadata"),
        pytest.param(build_image(exif=build_exif()), False, id="no GPS"),
        pytest.param(build_image(exif=build_exif(location=(1, 2))), True, id="EXIF GPS"),
        pytest.param(build_image(xmp=b'<x exif:GPSLatitude="1,2N"/>'), True, id="XMP GPS"),
        pytest.param(build_image(exif=b"Exif\x00\x00damaged"), True, id="unreadable EXIF"),
        pytest.param(build_image("PNG"), True, id="metadata may follow the pixels"),
    ],
)
def test_location_is_ruled_out_only_when_certain(
    tmp_path: Path, content: bytes, expected: bool
) -> None:
    assert read_content(tmp_path, content).may_contain_location is expected


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(derandomize=True, deadline=None, max_examples=300)
@given(replacements=st.dictionaries(st.integers(6, 200), st.integers(0, 255), max_size=8))
def test_damaged_exif_never_raises(
    tmp_path_factory: pytest.TempPathFactory, replacements: dict[int, int]
) -> None:
    exif = build_exif(location=(51.5, -0.1))
    damaged_exif = bytes(replacements.get(index, byte) for index, byte in enumerate(exif))

    metadata = read_content(tmp_path_factory.mktemp("exif"), build_image(exif=damaged_exif))

    assert {metadata.width, metadata.height} == {96, 64}


def test_user_comment_loses_its_character_code_and_padding(tmp_path: Path) -> None:
    exif = piexif.dump({"Exif": {Base.UserComment: b"ASCII\0\0\0Low tide      "}})

    assert read_content(tmp_path, build_image(exif=exif)).comment == "Low tide"


@pytest.mark.parametrize("value", [b"ASCII\0\0\0   ", bytes(16), b"UNICODE\0h\0i\0", b"", 7])
def test_blank_or_ambiguous_user_comment_is_absent(value: object) -> None:
    assert parse_user_comment(value) is None
