import pytest

from dev.simulators.control import Fault
from dev.simulators.control import Settings as SimulatorSettings
from dev.simulators.control_client import ControlClient
from tests.support.api_client import AccountClient
from tests.support.image_files import build_exif, build_image
from tests.support.upload_client import UploadClient

GEOTAGGED_JPEG = build_image(exif=build_exif(location=(51.5, -0.1)))
ALBUM_ID = "flickr:10000001@N01-72177720300000001"
REMOVE_LOCATION = "flickr.photos.geo.removeLocation"


def get_remote_location(flickr: ControlClient) -> tuple[object, object]:
    (upload,) = flickr.list_uploads()
    return upload.metadata["lat"], upload.metadata["lon"]


def test_gps_is_set_even_if_flickr_does_not_import_it(
    uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.update_settings(SimulatorSettings(imports_exif_location=False))

    uploads.upload(GEOTAGGED_JPEG)

    assert get_remote_location(flickr) == (51.5, -0.1)


def test_position_of_a_capture_without_gps_is_set(
    uploads: UploadClient, flickr: ControlClient
) -> None:
    uploads.upload(lat=48.85, lon=2.29)

    assert get_remote_location(flickr) == (48.85, 2.29)


@pytest.mark.parametrize("location_mode", ["manual", "none"])
def test_imported_location_is_removed(
    uploads: UploadClient, flickr: ControlClient, location_mode: str
) -> None:
    uploads.upload(GEOTAGGED_JPEG, locationMode=location_mode, lat=48.85, lon=2.29)

    assert get_remote_location(flickr) == (None, None)


def test_removal_is_retried_after_an_outage(uploads: UploadClient, flickr: ControlClient) -> None:
    flickr.add_fault(Fault(kind="status", operation=REMOVE_LOCATION, count=3))

    uploads.upload(GEOTAGGED_JPEG, locationMode="none")

    assert get_remote_location(flickr) == (None, None)


def test_removal_that_never_succeeds_is_reported(
    uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="status", operation=REMOVE_LOCATION, count=None))

    ticket = uploads.upload(GEOTAGGED_JPEG, locationMode="none")

    assert ticket["state"] == "done"
    assert "The photo's original location may still be showing." in ticket["notices"]


def test_refused_location_leaves_a_notice(uploads: UploadClient, flickr: ControlClient) -> None:
    flickr.add_fault(Fault(kind="api_error", code=7, operation="flickr.photos.geo.setLocation"))

    ticket = uploads.upload(GEOTAGGED_JPEG)

    assert ticket["state"] == "done"
    assert ticket["notices"][0].startswith("The location wasn't saved. Choose who can see")


def test_location_and_album_cost_four_calls(uploads: UploadClient, flickr: ControlClient) -> None:
    uploads.upload(GEOTAGGED_JPEG, albumIds=[ALBUM_ID])

    assert sum(flickr.get_call_counts().values()) == 4


@pytest.mark.parametrize(
    ("content", "expected_call_count"),
    [
        pytest.param(build_image(), 4, id="file without GPS"),
        pytest.param(GEOTAGGED_JPEG, 5, id="file whose GPS is removed first"),
    ],
)
def test_moved_pin_and_album_call_count(
    uploads: UploadClient,
    owner: AccountClient,
    flickr: ControlClient,
    content: bytes,
    expected_call_count: int,
) -> None:
    ticket = uploads.upload(content, locationMode="manual", albumIds=[ALBUM_ID])

    owner.send("PATCH", f"/photos/{ticket['photoId']}/location", json={"lat": 48.85, "lon": 2.29})

    assert get_remote_location(flickr) == (48.85, 2.29)
    assert sum(flickr.get_call_counts().values()) == expected_call_count
