from collections.abc import Callable
from functools import partial
from pathlib import Path

import httpx2
import pytest

from lightstack.connectors.errors import RequestRejectedError, ServiceMisconfiguredError
from lightstack.connectors.http import JsonObject
from lightstack.connectors.records import AlbumReference, Camera, Coordinates
from lightstack.connectors.smugmug import image_parsers, parsers
from lightstack.connectors.smugmug.client import raise_for_error
from tests.support.service_examples import EXAMPLE_ACCOUNT, load_example

LoadExample = Callable[[str], JsonObject]


@pytest.fixture
def load(external_fixtures_directory: Path) -> LoadExample:
    return partial(load_example, external_fixtures_directory, "smugmug")


def test_user_gives_the_identity_and_the_root_node(load: LoadExample) -> None:
    identity = parsers.parse_identity(load("authuser"), EXAMPLE_ACCOUNT.credentials)

    assert (identity.remote_user_id, identity.display_name) == ("example", "Example")
    assert parsers.parse_root_node_uri(load("authuser")) == "/api/v2/node/Ex001"


def test_last_page_has_a_total_and_no_successor(load: LoadExample) -> None:
    page = image_parsers.parse_photo_page(load("album_images_last_page"), EXAMPLE_ACCOUNT)

    assert (page.total_count, page.next_page_token) == (34, None)


def test_untitled_image_takes_its_file_name_and_has_no_zero_location(load: LoadExample) -> None:
    photo = image_parsers.parse_photo_page(load("album_images_last_page"), EXAMPLE_ACCOUNT).items[0]

    assert (photo.remote_id, photo.title, photo.location) == ("Ex00006-0", "7P1A1542", None)


def test_taken_time_is_the_camera_clock(load: LoadExample) -> None:
    body = load("image_with_metadata_and_album")

    taken_at = image_parsers.parse_photo_details(body, EXAMPLE_ACCOUNT).photo.taken_at

    assert str(taken_at) == "2019-08-04 11:28:12"


def test_details_hold_camera_location_and_album(load: LoadExample) -> None:
    details = image_parsers.parse_photo_details(
        load("image_with_metadata_and_album"), EXAMPLE_ACCOUNT
    )

    assert details.photo.location == Coordinates(48.8584, 2.2945)
    assert details.albums == [AlbumReference("Ex0007", "Example")]
    assert details.camera == Camera(
        model="iPhone X",
        lens="iPhone X back dual camera 4mm f/1.8",
        aperture="f/1.8",
        shutter="1/3040 s",
        iso="20",
        focal_length="4 mm",
    )


@pytest.mark.parametrize(("max_edge", "expected_size"), [(640, "M"), (1024, "XL"), (2048, "X4")])
def test_nearest_size_is_selected(load: LoadExample, max_edge: int, expected_size: str) -> None:
    body = load("image_with_size_details")
    sizes = parsers.get_expansion(body, parsers.get_object(body), "ImageSizeDetails")

    assert parsers.select_image_url(sizes, max_edge).endswith(f"-{expected_size}.jpg")


def test_next_start_comes_from_the_next_page_link(load: LoadExample) -> None:
    assert parsers.parse_next_start(load("node_children")) == 11


def test_folder_is_not_an_upload_destination(load: LoadExample) -> None:
    assert parsers.find_private_album_id(load("node_children"), "Example") is None


def test_accepted_upload_gives_the_image_id(load: LoadExample) -> None:
    assert parsers.parse_upload_result(load("upload_ok")) == "Ex00013-0"


def test_refused_upload_explains_the_file_type(load: LoadExample) -> None:
    with pytest.raises(RequestRejectedError) as error:
        parsers.parse_upload_result(load("upload_fail"))

    assert error.value.message == "SmugMug doesn't accept this kind of file."


def test_used_nonce_is_not_a_revoked_token(load: LoadExample) -> None:
    request = httpx2.Request("GET", "https://api.smugmug.com")

    with pytest.raises(ServiceMisconfiguredError):
        raise_for_error(httpx2.Response(401, json=load("error_nonce_used"), request=request))


@pytest.mark.parametrize(
    ("privacy", "security_type", "expected_privacy"),
    [
        ("Public", "None", "public"),
        ("Unlisted", "None", "unlisted"),
        ("Unlisted", "Password", "private"),
        ("Public", "Password", "private"),
        ("Private", "None", "private"),
    ],
)
def test_album_privacy_follows_its_listing_and_password(
    privacy: str, security_type: str, expected_privacy: str
) -> None:
    album = {"AlbumKey": "a", "Name": "Trips", "Privacy": privacy, "SecurityType": security_type}
    body = {"Response": {"Locator": "Album", "Album": album}}

    assert image_parsers.parse_album(body, EXAMPLE_ACCOUNT).privacy == expected_privacy
