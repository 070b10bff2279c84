"""Runs the parsers on replies recorded from the real Flickr."""

import json
from collections.abc import Callable
from pathlib import Path
from typing import Any

import httpx2
import pytest

from lightstack.connectors.errors import ServiceMisconfiguredError, TokenRevokedError
from lightstack.connectors.flickr import collection_parsers
from lightstack.connectors.flickr.client import parse_envelope
from lightstack.connectors.flickr.detail_parsers import DetailReplies, parse_photo_details
from lightstack.connectors.flickr.endpoints import REAL_ENDPOINTS
from lightstack.connectors.flickr.photo_parsers import parse_photo_page
from lightstack.connectors.records import Camera, Coordinates, PhotoDetails

LoadReply = Callable[[str], dict[str, Any]]


@pytest.fixture
def examples_directory(external_fixtures_directory: Path) -> Path:
    return external_fixtures_directory / "services" / "examples" / "flickr"


@pytest.fixture
def load_reply(examples_directory: Path) -> LoadReply:
    return lambda name: json.loads((examples_directory / f"flickr.{name}.json").read_bytes())


def parse_details(
    load_reply: LoadReply, info: str = "geotagged", sizes: str = "ok"
) -> PhotoDetails:
    replies = DetailReplies(
        info=load_reply(f"photos.getInfo.{info}"),
        exif=load_reply("photos.getExif.ok"),
        sizes=load_reply(f"photos.getSizes.{sizes}"),
        contexts=load_reply("photos.getAllContexts.sets_and_pools"),
    )
    return parse_photo_details(replies, REAL_ENDPOINTS)


@pytest.mark.parametrize(
    "name",
    [
        "interestingness.getList.short_page",
        "people.getPhotos.no_extras",
        "people.getPhotos.non_public",
        "photos.comments.getRecentForContacts.empty",
        "photos.getContactsPhotos.include_self",
        "photos.search.html_descriptions",
        "photos.search.user_all_extras",
        "photosets.getPhotos.ok",
    ],
)
def test_every_listed_photo_is_read(load_reply: LoadReply, name: str) -> None:
    body = load_reply(name)
    expected_ids = [item["id"] for item in (body.get("photos") or body["photoset"])["photo"]]

    photos = parse_photo_page(body, 1, REAL_ENDPOINTS).items

    assert [photo.remote_id for photo in photos] == expected_ids
    assert all(photo.thumb_url.startswith("http") and photo.owner_remote_id for photo in photos)


def test_short_page_has_a_next_page(load_reply: LoadReply) -> None:
    page = parse_photo_page(load_reply("interestingness.getList.short_page"), 1, REAL_ENDPOINTS)

    assert (len(page.items), page.next_page_token, page.total_count) == (94, "2", 500)


def test_captions_hold_no_markup(load_reply: LoadReply) -> None:
    page = parse_photo_page(load_reply("photos.search.html_descriptions"), 1, REAL_ENDPOINTS)

    assert [photo.caption for photo in page.items if "<a " in photo.caption] == []


def test_location_is_read_with_its_name(load_reply: LoadReply) -> None:
    details = parse_details(load_reply)

    assert details.photo.location == Coordinates(49.080443, 8.442571)
    assert details.location_name == "Stadtkreis Karlsruhe, Baden-Württemberg, Deutschland"


def test_camera_is_read_from_exif(load_reply: LoadReply) -> None:
    camera = parse_details(load_reply).camera

    assert camera == Camera(
        model=load_reply("photos.getExif.ok")["photo"]["camera"],
        lens="TAMRON 28-300mm F3.5-6.3 Di VC PZD A010N",
        aperture="f/22",
        shutter="1/60 s",
        iso="100",
        focal_length="35 mm",
    )


def test_tags_are_read_in_their_raw_spelling(load_reply: LoadReply) -> None:
    tags = load_reply("photos.getInfo.owner_view")["photo"]["tags"]["tag"]

    assert parse_details(load_reply, "owner_view").photo.tags == [tag["raw"] for tag in tags]


@pytest.mark.parametrize("sizes", ["ok", "video"])
def test_renditions_are_bounded_uncropped_images(load_reply: LoadReply, sizes: str) -> None:
    renditions = parse_details(load_reply, sizes=sizes).photo.renditions

    assert renditions
    assert all(item.url.endswith(".jpg") and 75 < item.width <= 2048 for item in renditions)


def test_albums_and_groups_of_a_photo_are_read(load_reply: LoadReply) -> None:
    details = parse_details(load_reply)

    assert (details.albums[0].title, details.groups[0].name) == ("1411_Bridge", "Coast")


@pytest.mark.parametrize("name", ["owner", "date_update_zero"])
def test_album_counts_are_read(load_reply: LoadReply, name: str) -> None:
    body = load_reply(f"photosets.getList.{name}")
    items = body["photosets"]["photoset"]

    albums = collection_parsers.parse_album_page(body, "1@N01", 1, REAL_ENDPOINTS).items

    assert [album.count for album in albums] == [
        int(item["photos"]) + int(item["videos"]) for item in items
    ]


def test_group_without_an_icon_is_read(load_reply: LoadReply) -> None:
    body = load_reply("groups.search.ok")

    group = collection_parsers.parse_group_page(body, 1, REAL_ENDPOINTS, is_member=False).items[0]

    assert (group.name, group.member_count, group.icon_url) == ("Morning bridge", 15, None)


def test_contact_without_a_real_name_has_a_name(load_reply: LoadReply) -> None:
    body = load_reply("contacts.getList.ok")

    contacts = collection_parsers.parse_contact_page(body, 1, REAL_ENDPOINTS).items

    assert [bool(contact.name) for contact in contacts] == [True] * len(body["contacts"]["contact"])


def test_person_is_read(load_reply: LoadReply) -> None:
    person = collection_parsers.parse_person(load_reply("people.getInfo.self"), REAL_ENDPOINTS)

    assert person.photo_count == 487
    assert person.avatar_url == "https://farm66.staticflickr.com/65535/buddyicons/196984019@N06.jpg"


@pytest.mark.parametrize(
    ("file_name", "status", "expected_error"),
    [
        ("flickr.fakeMethod.error_112.json", 200, ServiceMisconfiguredError),
        ("flickr.test.null.error_100.json", 200, ServiceMisconfiguredError),
        ("flickr.test.login.parameter_absent.txt", 400, ServiceMisconfiguredError),
        ("flickr.photos.comments.addComment.signature_invalid.txt", 401, ServiceMisconfiguredError),
        ("upload.token_rejected.txt", 401, TokenRevokedError),
    ],
)
def test_failure_is_classified_without_its_body(
    examples_directory: Path, file_name: str, status: int, expected_error: type[Exception]
) -> None:
    request = httpx2.Request("GET", REAL_ENDPOINTS.rest_url)
    content = (examples_directory / file_name).read_bytes()

    with pytest.raises(expected_error) as raised:
        parse_envelope("test.login", httpx2.Response(status, content=content, request=request))

    assert "oauth_token" not in str(raised.value)
