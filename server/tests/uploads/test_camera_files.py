"""Uploads real camera files to the Flickr simulator. Needs EXTERNAL_FIXTURES_DIRECTORY."""

import json
import os
from pathlib import Path
from typing import Any

import pytest

from dev.simulators.control import Settings as SimulatorSettings
from dev.simulators.control_client import ControlClient
from lightstack.images.metadata import read_metadata
from tests.support.api_client import read_json
from tests.support.upload_client import UploadClient

pytestmark = pytest.mark.filterwarnings("ignore::UserWarning:PIL")

REFUSED_FORMAT_NAMES = {"image/x-adobe-dng": "DNG", "image/webp": "WebP", "image/avif": "AVIF"}
UNCHANGED_TYPES = ("image/jpeg", "image/png", "image/gif", "image/tiff")


def parametrize_camera_files(*mime_types: str) -> pytest.MarkDecorator:
    cases = []
    if fixtures_directory := os.environ.get("EXTERNAL_FIXTURES_DIRECTORY"):
        directory = Path(fixtures_directory, "data", "camera-files")
        cases = [
            pytest.param(directory / name, expected, id=name)
            for name, expected in json.loads((directory / "expected.json").read_bytes()).items()
            if expected["mime_type"] in mime_types
        ]
    return pytest.mark.parametrize(("path", "expected"), cases)


@parametrize_camera_files(*UNCHANGED_TYPES)
def test_file_arrives_unchanged_with_its_details(
    uploads: UploadClient, flickr: ControlClient, path: Path, expected: dict[str, Any]
) -> None:
    flickr.update_settings(SimulatorSettings(imports_exif_location=False))

    uploads.upload(path.read_bytes(), fileName=path.name)

    (upload,) = flickr.list_uploads()
    photo = upload.metadata
    assert upload.sha256 == expected["sha256"]
    assert (photo["takenAt"], photo["tags"]) == (expected["taken_at"], expected["keywords"])
    for name in ("width", "height", "lat", "lon"):
        assert photo[name] == pytest.approx(expected[name], abs=1e-6)


@parametrize_camera_files("image/heic")
def test_heic_arrives_as_an_upright_jpeg_with_its_exif(
    uploads: UploadClient,
    flickr: ControlClient,
    tmp_path: Path,
    path: Path,
    expected: dict[str, Any],
) -> None:
    uploads.upload(path.read_bytes(), fileName=path.name)

    (upload,) = flickr.list_uploads()
    jpeg_path = tmp_path / upload.file_name
    jpeg_path.write_bytes(flickr.download_upload(upload.id))
    metadata = read_metadata(jpeg_path)
    assert jpeg_path.read_bytes().startswith(b"\xff\xd8")
    assert upload.metadata["takenAt"] == expected["taken_at"]
    for name in ("width", "height", "lat", "lon", "make", "model"):
        assert getattr(metadata, name) == expected[name]


@parametrize_camera_files(*REFUSED_FORMAT_NAMES)
def test_refused_format_is_named(
    uploads: UploadClient, path: Path, expected: dict[str, Any]
) -> None:
    error = read_json(uploads.post(path.read_bytes(), fileName=path.name), 415)

    format_name = REFUSED_FORMAT_NAMES[expected["mime_type"]]
    assert error["message"] == f"Flickr doesn't accept {format_name} files."
