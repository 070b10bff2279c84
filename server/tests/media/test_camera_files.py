"""Real camera files, browsed through a storage account."""

import json
from pathlib import Path

import pytest
from PIL import Image, ImageChops, ImageOps, ImageStat

from dev.simulators.control import Fault
from tests.support.libraries import Library, Record

COMPARISON_SIZE = (16, 16)
COORDINATE_TOLERANCE_DEGREES = 1e-6


@pytest.fixture
def camera_directory(external_fixtures_directory: Path) -> Path:
    return external_fixtures_directory / "data" / "camera-files"


@pytest.fixture
def expected_records(camera_directory: Path) -> dict[str, Record]:
    return dict(json.loads((camera_directory / "expected.json").read_text()))


@pytest.fixture
def photos(
    library: Library, camera_directory: Path, expected_records: dict[str, Record]
) -> dict[str, Record]:
    """Keyed by file name. The files are numbered, so that a title identifies its file."""
    names = list(expected_records)
    for index, name in enumerate(names):
        path = camera_directory / name
        library.files.write_file(f"/{index}{path.suffix}", path.read_bytes())
    photos = {names[int(photo["title"])]: photo for photo in library.list_photos()}
    assert photos.keys() == expected_records.keys()
    return photos


def compute_difference(first: Image.Image, second: Image.Image) -> float:
    reduced = [image.convert("L").resize(COMPARISON_SIZE) for image in (first, second)]
    return ImageStat.Stat(ImageChops.difference(*reduced)).mean[0]


def test_every_thumbnail_is_upright(
    library: Library,
    photos: dict[str, Record],
    camera_directory: Path,
    expected_records: dict[str, Record],
) -> None:
    # The service refuses every thumbnail, so that each one is rendered by this server.
    library.control.add_fault(Fault(kind="status", status=409, operation="thumbnail", count=None))

    for name, expected in expected_records.items():
        thumbnail = library.download_image(photos[name]["thumbUrl"])
        with Image.open(camera_directory / name) as original:
            original.draft(None, thumbnail.size)
            upright = ImageOps.exif_transpose(original)

        expected_ratio = pytest.approx(expected["width"] / expected["height"], rel=0.02)
        assert thumbnail.width / thumbnail.height == expected_ratio, name
        difference = compute_difference(thumbnail, upright)
        for transposition in Image.Transpose:
            transposed = upright.transpose(transposition)
            assert difference <= compute_difference(thumbnail, transposed), (name, transposition)


def test_every_file_has_the_expected_details(
    library: Library, photos: dict[str, Record], expected_records: dict[str, Record]
) -> None:
    fields = {
        "width": "width",
        "height": "height",
        "takenAt": "taken_at",
        "takenAtOffset": "utc_offset",
        "lat": "lat",
        "lon": "lon",
        "tags": "keywords",
    }
    mismatches = []
    for name, expected in expected_records.items():
        details = library.get_details(photos[name]["id"])
        for field, expected_field in fields.items():
            expected_value = expected[expected_field]
            if details[field] != pytest.approx(expected_value, abs=COORDINATE_TOLERANCE_DEGREES):
                mismatches.append((name, field, details[field], expected_value))
        if (expected["model"] or "") not in (details["camera"]["model"] or ""):
            mismatches.append((name, "model", details["camera"]["model"], expected["model"]))

    assert mismatches == []
