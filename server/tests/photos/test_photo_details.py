import time
from collections.abc import Iterator
from typing import Any

import pytest
from flask.testing import FlaskClient

from dev.simulators.control_client import ControlClient
from tests.support import flickr_library as library
from tests.support.api_client import read_json

IMAGE_FIELDS = {"thumbUrl", "largeUrl", "renditions", "width", "height", "downloadUrl"}


def get_details(client: FlaskClient, remote_id: int) -> Any:
    return read_json(client.get(f"/photos/flickr:{remote_id}"))


def get_listed_oddity(client: FlaskClient, remote_id: int) -> Any:
    page = read_json(client.get(f"/albums/{library.ODDITIES_ALBUM}/photos"))
    return next(photo for photo in page["items"] if photo["remoteId"] == str(remote_id))


@pytest.fixture(params=["UTC", "America/Los_Angeles", "Pacific/Auckland"])
def server_time_zone(request: pytest.FixtureRequest) -> Iterator[None]:
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("TZ", request.param)
        time.tzset()
        yield
    time.tzset()


@pytest.mark.parametrize(
    ("remote_id", "expected_coordinates"),
    [(401, (None, None)), (402, (None, None)), (403, (None, None)), (404, (51.48, 0.0))],
)
@pytest.mark.parametrize("get_photo", [get_details, get_listed_oddity])
def test_only_real_coordinates_are_kept(
    client: FlaskClient, get_photo: Any, remote_id: int, expected_coordinates: object
) -> None:
    photo = get_photo(client, remote_id)

    assert (photo["lat"], photo["lon"]) == expected_coordinates


@pytest.mark.usefixtures("server_time_zone")
def test_date_taken_is_the_cameras_in_every_time_zone(client: FlaskClient) -> None:
    photo = get_details(client, 405)

    assert (photo["takenAt"], photo["takenAtOffset"]) == ("2023-11-30T16:09:00", "-08:00")


@pytest.mark.parametrize("remote_id", [409, 410])
@pytest.mark.parametrize("get_photo", [get_details, get_listed_oddity])
def test_unknown_or_invalid_date_is_null(
    client: FlaskClient, get_photo: Any, remote_id: int
) -> None:
    assert get_photo(client, remote_id)["takenAt"] is None


def test_panorama_renditions_are_bounded(client: FlaskClient) -> None:
    photo = get_details(client, 301)

    assert (photo["width"], photo["height"]) == (16000, 3600)
    assert photo["renditions"][-1]["width"] == 2048
    assert photo["largeUrl"] == photo["renditions"][-1]["url"]


def test_photo_without_a_size_has_null_dimensions(client: FlaskClient) -> None:
    photo = get_listed_oddity(client, 408)

    assert (photo["width"], photo["height"]) == (None, None)


def test_camera_settings_are_display_strings(client: FlaskClient) -> None:
    assert get_details(client, 53000000000)["camera"] == {
        "model": "Fujifilm X-T5",
        "lens": "XF23mmF2 R WR",
        "aperture": "f/5.6",
        "shutter": "1/250 s",
        "iso": "160",
        "focalLength": "23 mm",
    }


def test_details_name_the_photos_albums(client: FlaskClient) -> None:
    albums = get_details(client, 53000000000)["albums"]

    assert albums == [{"id": library.WEEKEND_WALK_ALBUM, "title": "Weekend Walk"}]


def test_hidden_exif_leaves_the_other_details(client: FlaskClient) -> None:
    photo = get_details(client, 411)

    assert (photo["title"], photo["exif"]) == ("Hidden EXIF", {})


def test_tags_keep_their_spelling(client: FlaskClient) -> None:
    assert get_details(client, 412)["tags"] == ["New York", "São Paulo", "東京"]


def test_html_caption_becomes_text(client: FlaskClient) -> None:
    assert get_details(client, 413)["caption"] == "Prints & licences: order here."


def test_metadata_only_makes_no_call_for_sizes(client: FlaskClient, flickr: ControlClient) -> None:
    client.get(f"/photos/{library.OWN_PHOTO}?metadata_only=true")

    assert flickr.get_call_counts() == {
        "flickr.photos.getInfo": 1,
        "flickr.photos.getExif": 1,
        "flickr.photos.getAllContexts": 1,
    }


def test_metadata_only_differs_from_the_full_details_only_in_images(client: FlaskClient) -> None:
    metadata = client.get(f"/photos/{library.OWN_PHOTO}?metadata_only=true").get_json()
    details = client.get(f"/photos/{library.OWN_PHOTO}").get_json()

    differing_fields = {name for name in details if details[name] != metadata[name]}

    assert differing_fields == IMAGE_FIELDS
