from io import BytesIO
from itertools import pairwise
from typing import Any

import httpx2
import pytest
from flickrapi import FlickrAPI, FlickrError
from PIL import Image

from dev.simulators.control import Settings
from dev.simulators.control_client import ControlClient
from dev.simulators.flickr.seed.users import FIELD_NOTES_ID

CINCINNATI = {"lat": 39.093, "lon": -84.510, "radius": 5}


def list_ids(response: dict[str, Any]) -> list[str]:
    return [photo["id"] for photo in response["photos"]["photo"]]


def test_pro_login_has_40_000_photos(field_notes: FlickrAPI) -> None:
    assert field_notes.people.getPhotos(user_id="me")["photos"]["total"] == "40000"


def test_pro_login_has_700_albums_with_distinct_titles(field_notes: FlickrAPI) -> None:
    pages = [field_notes.photosets.getList(page=page)["photosets"] for page in (1, 2)]

    titles = {album["title"]["_content"] for page in pages for album in page["photoset"]}

    assert len(titles) == 700


def test_neighbours_in_explore_differ_in_picture_and_shape(field_notes: FlickrAPI) -> None:
    photos = field_notes.interestingness.getList(extras="url_z,tags")["photos"]["photo"]

    for first, second in pairwise(photos):
        assert first["tags"] != second["tags"]
        assert (first["width_z"], first["height_z"]) != (second["width_z"], second["height_z"])


def test_image_has_the_listed_size_and_is_cacheable_from_any_origin(
    field_notes: FlickrAPI, http_client: httpx2.Client
) -> None:
    photo = field_notes.interestingness.getList(extras="url_z")["photos"]["photo"][0]

    response = http_client.get(photo["url_z"])

    assert Image.open(BytesIO(response.content)).size == (int(photo["width_z"]), photo["height_z"])
    assert response.headers["Access-Control-Allow-Origin"] == "*"
    assert "max-age=31536000" in response.headers["Cache-Control"]


def test_free_account_offers_no_size_above_1024_pixels(studio: FlickrAPI) -> None:
    sizes = studio.photos.getSizes(photo_id="107")["sizes"]["size"]

    assert sizes[-1]["label"] == "Large"


def test_family_member_sees_only_public_and_family_photos(studio: FlickrAPI) -> None:
    response = studio.people.getPhotos(user_id=FIELD_NOTES_ID)

    assert {"201", "202", "203", "204", "205"} & set(list_ids(response)) == {"203", "204", "205"}


def test_private_photo_of_another_user_is_not_found(studio: FlickrAPI) -> None:
    with pytest.raises(FlickrError, match="Error: 1:"):
        studio.photos.getInfo(photo_id="201")


def test_private_pool_is_closed_to_non_members(studio: FlickrAPI) -> None:
    with pytest.raises(FlickrError, match="Error: 2:"):
        studio.groups.pools.getPhotos(group_id="3000006@N20")


@pytest.mark.parametrize(
    ("owner_arguments", "expected_ids"),
    [
        ({}, {"101", "102", "105", "107", "108"}),
        ({"user_id": "me"}, {"101", "102"}),
        ({"user_id": "me", "contacts": "all"}, {"105", "107"}),
    ],
)
def test_search_combines_text_location_and_owner(
    field_notes: FlickrAPI, owner_arguments: dict[str, str], expected_ids: set[str]
) -> None:
    response = field_notes.photos.search(
        text="bridge", min_upload_date=1, **CINCINNATI, **owner_arguments
    )

    assert set(list_ids(response)) == expected_ids


def test_geo_search_without_a_limiting_agent_omits_old_photos(field_notes: FlickrAPI) -> None:
    assert list_ids(field_notes.photos.search(text="bridge", **CINCINNATI)) == []


def test_search_repeats_after_4_000_results(field_notes: FlickrAPI) -> None:
    first, ninth = (
        field_notes.photos.search(user_id="me", per_page=500, page=page) for page in (1, 9)
    )

    assert list_ids(ninth) == list_ids(first)


@pytest.mark.parametrize("max_upload_date", ["1420070400", "2015-01-01 00:00:00"])
def test_upload_date_limit_takes_unix_time_or_a_datetime(
    field_notes: FlickrAPI, max_upload_date: str
) -> None:
    response = field_notes.people.getPhotos(
        user_id="me", max_upload_date=max_upload_date, extras="date_taken"
    )

    assert response["photos"]["photo"][0]["datetaken"].startswith("2014-12-31")


def test_short_pages_can_be_switched_on(field_notes: FlickrAPI, flickr: ControlClient) -> None:
    flickr.update_settings(Settings(has_short_pages=True))

    assert len(list_ids(field_notes.interestingness.getList(per_page=50))) == 47


def test_group_name_is_entity_encoded(field_notes: FlickrAPI) -> None:
    groups = field_notes.groups.search(text="editors")["groups"]["group"]

    assert [group["name"] for group in groups] == ["Editors&#039; Choice"]


def test_response_is_xml_unless_json_is_requested(field_notes: FlickrAPI) -> None:
    response = field_notes.photos.getInfo(photo_id="404", format="etree")

    assert response.find("photo/location").get("latitude") == "51.480000"
