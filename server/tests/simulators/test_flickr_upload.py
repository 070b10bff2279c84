import hashlib
from io import BytesIO
from typing import Any

import pytest
from flickrapi import FlickrAPI, FlickrError

from dev.simulators.control import Fault, Settings
from dev.simulators.control_client import ControlClient
from tests.support.image_files import build_exif, build_image

GEOTAGGED_JPEG = build_image(exif=build_exif(location=(39.093, -84.51), orientation=6))


def upload_content(api: FlickrAPI, content: bytes, **fields: str) -> Any:
    return api.upload("photo.jpg", BytesIO(content), format="etree", **fields)


def test_upload_stores_the_original_bytes(field_notes: FlickrAPI, flickr: ControlClient) -> None:
    upload_content(field_notes, GEOTAGGED_JPEG)

    [upload] = flickr.list_uploads()

    assert upload.sha256 == hashlib.sha256(GEOTAGGED_JPEG).hexdigest()
    assert flickr.download_upload(upload.id) == GEOTAGGED_JPEG


def test_upload_imports_date_location_and_displayed_size(
    field_notes: FlickrAPI, flickr: ControlClient
) -> None:
    upload_content(field_notes, GEOTAGGED_JPEG)

    metadata = flickr.list_uploads()[0].metadata

    assert metadata["takenAt"] == "2023-11-30T16:09:00"
    assert (metadata["lat"], metadata["lon"]) == (39.093, -84.51)
    assert (metadata["width"], metadata["height"]) == (64, 96)


def test_location_import_can_be_switched_off(field_notes: FlickrAPI, flickr: ControlClient) -> None:
    flickr.update_settings(Settings(imports_exif_location=False))

    upload_content(field_notes, GEOTAGGED_JPEG)

    assert flickr.list_uploads()[0].metadata["lat"] is None


def test_upload_without_privacy_flags_is_public(
    field_notes: FlickrAPI, flickr: ControlClient
) -> None:
    upload_content(field_notes, GEOTAGGED_JPEG)

    assert flickr.list_uploads()[0].metadata["privacy"] == "public"


def test_upload_is_the_newest_photo_and_lists_its_machine_tag(field_notes: FlickrAPI) -> None:
    photo_id = upload_content(field_notes, GEOTAGGED_JPEG, tags="app:key=1").find("photoid").text

    newest = field_notes.people.getPhotos(user_id="me", extras="machine_tags")["photos"]["photo"][0]

    assert (newest["id"], newest["machine_tags"]) == (photo_id, "app:key=1")


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", 4, id="empty"),
        pytest.param(b"plain text", 5, id="text"),
        pytest.param(build_image("WEBP"), 5, id="WebP"),
        pytest.param(build_image("HEIF"), 5, id="HEIC"),
    ],
)
def test_refused_file_is_not_stored(
    field_notes: FlickrAPI, flickr: ControlClient, content: bytes, expected_code: int
) -> None:
    with pytest.raises(FlickrError, match=f"Error: {expected_code}:"):
        upload_content(field_notes, content)

    assert flickr.list_uploads() == []


def test_full_account_refuses_uploads(field_notes: FlickrAPI, flickr: ControlClient) -> None:
    flickr.update_settings(Settings(is_quota_full=True))

    with pytest.raises(FlickrError, match="Error: 6:"):
        upload_content(field_notes, GEOTAGGED_JPEG)


@pytest.mark.parametrize(("processing_seconds", "expected_complete"), [(0, 1), (3600, 0)])
def test_ticket_completes_after_the_processing_time(
    field_notes: FlickrAPI, flickr: ControlClient, processing_seconds: int, expected_complete: int
) -> None:
    flickr.update_settings(Settings(processing_seconds=processing_seconds))
    ticket_id = upload_content(field_notes, GEOTAGGED_JPEG, **{"async": "1"}).find("ticketid").text

    response = field_notes.do_flickr_call("flickr.photos.upload.checkTickets", tickets=ticket_id)

    assert response["uploader"]["ticket"][0]["complete"] == expected_complete


@pytest.mark.parametrize(("after_effect", "expected_count"), [(False, 0), (True, 1)])
def test_fault_stores_the_upload_only_when_it_follows_the_effect(
    field_notes: FlickrAPI, flickr: ControlClient, after_effect: bool, expected_count: int
) -> None:
    flickr.add_fault(
        Fault(kind="status", status=504, operation="upload", after_effect=after_effect)
    )

    with pytest.raises(FlickrError, match="504"):
        upload_content(field_notes, GEOTAGGED_JPEG)

    assert len(flickr.list_uploads()) == expected_count
