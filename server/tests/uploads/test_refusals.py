import errno
import os
from io import BytesIO

import pytest
from flask import Flask

from lightstack.config import Settings
from lightstack.images import formats
from lightstack.uploads.file_checks import sanitise_file_name
from tests.support.api_client import AccountClient, LinkAccount, read_json
from tests.support.image_files import build_image
from tests.support.upload_client import DEFAULT_CONTENT, UploadClient, run_all_attempts

MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
)


@pytest.mark.parametrize(
    ("content", "status", "message"),
    [
        pytest.param(b"", 422, "This file is empty.", id="empty"),
        pytest.param(DEFAULT_CONTENT[:-200], 422, "This file is incomplete.", id="truncated"),
        pytest.param(b"shopping list", 422, "This file isn't a photo", id="text"),
        pytest.param(build_image("WEBP"), 415, "Flickr doesn't accept WebP files.", id="WebP"),
    ],
)
def test_unusable_file_is_refused_and_not_kept(
    uploads: UploadClient, settings: Settings, content: bytes, status: int, message: str
) -> None:
    assert read_json(uploads.post(content), status)["message"].startswith(message)
    assert list(settings.upload_directory.iterdir()) == []


def test_oversized_body_is_refused_before_it_is_read(owner: AccountClient) -> None:
    response = owner.send(
        "POST",
        "/uploads",
        content_type=MULTIPART_TYPE,
        environ_overrides={"CONTENT_LENGTH": str(202 * 1024 * 1024)},
    )

    assert read_json(response, 413)["message"] == "This file is larger than 200 MB."


def test_interrupted_body_leaves_no_file(owner: AccountClient, settings: Settings) -> None:
    response = owner.send(
        "POST",
        "/uploads",
        headers={"Idempotency-Key": "job-1"},
        input_stream=BytesIO(FILE_PART_HEADER + bytes(500_000)),
        content_type=MULTIPART_TYPE,
        environ_overrides={"CONTENT_LENGTH": "1000000"},
    )

    assert response.status_code == 400
    assert list(settings.upload_directory.iterdir()) == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "x" * 256),
        ("title", "nul\0"),
        ("caption", "x" * 10_001),
        ("tags", ["x" * 65]),
        ("tags", [str(number) for number in range(76)]),
        ("tags", "not json"),
        ("tags", '{"a": 1}'),
        ("tags", [1]),
        ("lat", 51.5),
        ("lon", 181),
        ("lon", "nan"),
        ("privacy", "secret"),
        ("privacy", "unlisted"),
        ("locationMode", "guess"),
        ("takenAt", "2024-05-01T10:00:00+02:00"),
        ("albumIds", ["dropbox:1"]),
        ("destinationId", "flickr:1"),
        ("newAlbumTitles", [""]),
    ],
    ids=lambda value: str(value)[:16],
)
def test_invalid_field_is_named(uploads: UploadClient, field_name: str, value: object) -> None:
    error = read_json(uploads.post(DEFAULT_CONTENT, None, **{field_name: value}), 422)

    assert list(error["fieldErrors"]) == [field_name]


def test_text_in_place_of_the_file_is_refused(uploads: UploadClient) -> None:
    assert list(read_json(uploads.post(file="text"), 422)["fieldErrors"]) == ["file"]


def test_malformed_key_is_refused(uploads: UploadClient) -> None:
    error = read_json(uploads.post(ticket="../job"), 422)

    assert list(error["fieldErrors"]) == ["Idempotency-Key"]


def test_groups_are_refused_by_a_service_without_them(link_account: LinkAccount) -> None:
    response = UploadClient(link_account("nextcloud")).post(groupIds=["nextcloud:1"])

    assert list(read_json(response, 422)["fieldErrors"]) == ["groupIds"]


@pytest.mark.parametrize(
    "settings_overrides", [{"upload_staged_limit_bytes": len(DEFAULT_CONTENT)}]
)
def test_staged_limit_holds_uploads_until_earlier_ones_finish(
    app: Flask, uploads: UploadClient
) -> None:
    uploads.submit()
    refusal = uploads.post()
    run_all_attempts(app)

    assert (refusal.status_code, refusal.headers["Retry-After"]) == (429, "60")
    assert uploads.post().status_code == 200


def test_full_disk_gives_503_until_space_is_freed(
    uploads: UploadClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    def fail_to_sync(_descriptor: int) -> None:
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", fail_to_sync)
        error = read_json(uploads.post(ticket="job-1"), 503)

    assert error["code"] == "service_unavailable"
    assert list(settings.upload_directory.iterdir()) == []
    assert uploads.upload(ticket="job-1")["state"] == "done"


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("../../etc/a.jpg", "_.._etc_a.jpg"),
        ("", "Untitled.jpg"),
        (".jpg", "Untitled.jpg"),
        ("journe\u0301e.JPG", "journ\u00e9e.JPG"),
        ("東" * 200, "東" * 73 + ".jpg"),
    ],
)
def test_file_name_is_made_safe(file_name: str, expected: str) -> None:
    assert sanitise_file_name(file_name, formats.JPEG) == expected
