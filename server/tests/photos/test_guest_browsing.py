import pytest
from flask.testing import FlaskClient

from dev.simulators.control import Settings
from dev.simulators.control_client import ControlClient
from tests.support import flickr_library as library
from tests.support.api_client import read_json
from tests.support.flickr_library import EXPLORE_METHOD, EXPLORE_PATH, list_values


def test_explore_page_holds_fifty_public_photos(client: FlaskClient) -> None:
    page = read_json(client.get(EXPLORE_PATH))

    assert list_values(page, "privacy") == ["public"] * 50


def test_page_costs_one_flickr_call(client: FlaskClient, flickr: ControlClient) -> None:
    client.get(EXPLORE_PATH)

    assert flickr.get_call_counts() == {EXPLORE_METHOD: 1}


def test_last_page_has_no_next_page_token(client: FlaskClient) -> None:
    page = read_json(client.get(f"{EXPLORE_PATH}&page=10"))

    assert (len(page["items"]), page["nextPageToken"]) == (50, None)


def test_short_page_does_not_end_the_list(client: FlaskClient, flickr: ControlClient) -> None:
    flickr.update_settings(Settings(has_short_pages=True))

    page = read_json(client.get(EXPLORE_PATH))

    assert len(page["items"]) < 50
    assert page["nextPageToken"] == "2"


def test_persons_photos_are_the_public_ones(client: FlaskClient) -> None:
    page = read_json(client.get(f"/photos?owner={library.FIELD_NOTES}&per_page=500"))

    assert set(list_values(page, "privacy")) == {"public"}


def test_person_has_a_profile(client: FlaskClient) -> None:
    person = read_json(client.get(f"/people/{library.NIGHT_WALKS}"))

    assert (person["id"], person["name"]) == (library.NIGHT_WALKS, "Night Walks")


def test_listed_album_opens_with_its_photos(client: FlaskClient) -> None:
    album = read_json(client.get(f"/albums?owner={library.NIGHT_WALKS}"))["items"][0]

    page = read_json(client.get(f"/albums/{album['id']}/photos?per_page=500"))

    assert list_values(page, "ownerId") == [library.NIGHT_WALKS] * album["count"]


def test_album_is_found_by_id(client: FlaskClient) -> None:
    album = read_json(client.get(f"/albums/{library.PANORAMAS_ALBUM}"))

    assert (album["title"], album["count"], album["ownerName"]) == ("Panoramas", 3, "Archive")


def test_group_search_decodes_names(client: FlaskClient) -> None:
    page = read_json(client.get("/groups?q=shadow"))

    assert list_values(page, "name") == ["Light & Shadow"]


def test_group_pool_lists_photos(client: FlaskClient) -> None:
    page = read_json(client.get(f"/groups/{library.OPEN_GROUP}/photos"))

    assert len(page["items"]) == 50


def test_guest_cannot_post_to_a_group(client: FlaskClient) -> None:
    assert read_json(client.get(f"/groups/{library.OPEN_GROUP}"))["canPost"] is False


@pytest.mark.parametrize(
    "path",
    [
        "/photos/flickr:999",
        "/photos/dropbox:101",
        "/photos/101",
        f"/photos/{library.PRIVATE_PHOTO}",
        "/albums/flickr:999",
        "/albums/flickr:999/photos",
        f"/groups/{library.PRIVATE_GROUP}",
        f"/groups/{library.PRIVATE_GROUP}/photos",
        "/people/flickr:1@N01",
        "/photos?owner=flickr:1@N01",
    ],
)
def test_missing_or_hidden_item_is_not_found(client: FlaskClient, path: str) -> None:
    assert read_json(client.get(path), 404)["code"] == "not_found"


@pytest.mark.parametrize(
    "path", ["/photos", "/photos?tab=favourites", "/photos?tab=contacts", "/albums", "/contacts"]
)
def test_own_lists_need_an_account(client: FlaskClient, path: str) -> None:
    assert read_json(client.get(path), 401)["code"] == "unauthorized"
