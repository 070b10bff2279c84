from typing import Any

import httpx2
import pytest
from flask.testing import FlaskClient

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import CLIENT_ID
from lightstack.photos.editing import RELOAD_FAILED_NOTICE
from tests.support import flickr_library as library
from tests.support.api_client import AccountClient, read_json

PHOTO_PATH = f"/photos/{library.OWN_PHOTO}"


def save_edit(account: AccountClient, **changes: object) -> Any:
    return read_json(account.send("PATCH", PHOTO_PATH, json=changes))


def list_failed_fields(result: Any) -> list[str]:
    return [failure["field"] for failure in result["failures"]]


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "Größe 東京 📷 #1+50% <b>&amp;"},
        {"title": ""},
        {"caption": "1 < 2 & <b>not bold</b>\nSecond line"},
        {"caption": ""},
        {"tags": []},
        {"tags": ["Paris, France", "rock'n'roll"]},
        {"privacy": "private"},
        {"privacy": "friends"},
        {"privacy": "family"},
        {"privacy": "friendsFamily"},
    ],
)
def test_saved_value_is_read_back_unchanged(owner: AccountClient, changes: dict[str, Any]) -> None:
    save_edit(owner, **changes)

    photo = owner.get_json(PHOTO_PATH, refresh=True)

    assert {name: photo[name] for name in changes} == changes


def test_tags_keep_their_spelling_across_two_edits(owner: AccountClient) -> None:
    saved_tags = save_edit(owner, tags=["New York", "São Paulo", "東京"])["photo"]["tags"]

    result = save_edit(owner, tags=[*saved_tags, "Dusk"])

    assert result["photo"]["tags"] == ["New York", "São Paulo", "東京", "Dusk"]


def test_tags_lose_hash_signs_quotes_and_repeats(owner: AccountClient) -> None:
    result = save_edit(owner, tags=["#dusk", "Dusk", '"blue  hour"', " "])

    assert result["photo"]["tags"] == ["dusk", "blue hour"]


def test_title_edit_keeps_the_captions_links(
    owner: AccountClient, http_client: httpx2.Client, simulator_url: str
) -> None:
    owner.send("PATCH", f"/photos/{library.PHOTO_WITH_LINK_IN_CAPTION}", json={"title": "Sold"})

    query = {"method": "flickr.photos.getInfo", "photo_id": "205", "api_key": CLIENT_ID}
    query |= {"format": "json", "nojsoncallback": "1"}
    info = http_client.get(f"{simulator_url}/flickr/services/rest/", params=query).json()["photo"]

    assert info["title"]["_content"] == "Sold"
    assert 'href="https://example.com/prints"' in info["description"]["_content"]


@pytest.mark.parametrize(
    ("location", "expected_coordinates"),
    [({"lat": 0.00001, "lon": -3.5}, (0.00001, -3.5)), (None, (None, None))],
)
def test_location_is_moved_or_removed(
    owner: AccountClient, location: object, expected_coordinates: object
) -> None:
    photo = save_edit(owner, location=location)["photo"]

    assert (photo["lat"], photo["lon"]) == expected_coordinates


def test_moved_pin_costs_one_flickr_call(owner: AccountClient, flickr: ControlClient) -> None:
    flickr.clear_call_counts()

    owner.send("PATCH", f"{PHOTO_PATH}/location", json={"lat": 10, "lon": 20})

    assert flickr.get_call_counts() == {"flickr.photos.geo.setLocation": 1}
    assert owner.get_json(PHOTO_PATH)["lat"] == 10


@pytest.mark.parametrize(
    ("kind", "api_id"), [("Album", library.WEEKEND_WALK_ALBUM), ("Group", library.OPEN_GROUP)]
)
def test_membership_is_added_and_removed(owner: AccountClient, kind: str, api_id: str) -> None:
    def save_and_list_ids(field_name: str) -> list[str]:
        photo = save_edit(owner, **{field_name: [api_id]})["photo"]
        return [item["id"] for item in photo[f"{kind.lower()}s"]]

    assert api_id in save_and_list_ids(f"add{kind}Ids")
    assert api_id not in save_and_list_ids(f"remove{kind}Ids")


def test_repeated_save_creates_a_new_album_once(owner: AccountClient) -> None:
    save_edit(owner, newAlbumTitles=["Rivers"])

    albums = save_edit(owner, newAlbumTitles=["Rivers"])["photo"]["albums"]

    assert [album["title"] for album in albums].count("Rivers") == 1


def test_moderated_group_gives_a_notice(owner: AccountClient) -> None:
    result = save_edit(owner, addGroupIds=[library.MODERATED_GROUP])

    assert result["failures"] == []
    assert "moderator" in result["notices"][0]


def test_refused_group_does_not_stop_the_other_changes(owner: AccountClient) -> None:
    result = save_edit(owner, title="Dusk", addGroupIds=[library.CLOSED_GROUP])

    assert (list_failed_fields(result), result["photo"]["title"]) == (["groups"], "Dusk")


def test_outage_fails_only_its_own_field(owner: AccountClient, flickr: ControlClient) -> None:
    flickr.add_fault(Fault(kind="status", operation="flickr.photos.setMeta"))

    result = save_edit(owner, title="Dusk", tags=["river"])

    assert (list_failed_fields(result), result["photo"]["tags"]) == (["title"], ["river"])


def test_failed_reload_still_reports_the_save(owner: AccountClient, flickr: ControlClient) -> None:
    owner.get(PHOTO_PATH)
    flickr.add_fault(Fault(kind="status", operation="flickr.photos.getInfo"))

    result = save_edit(owner, title="Dusk")

    assert (result["failures"], result["notices"]) == ([], [RELOAD_FAILED_NOTICE])


def test_photo_made_private_leaves_the_guests_cache(
    owner: AccountClient, client: FlaskClient
) -> None:
    assert client.get(PHOTO_PATH).status_code == 200

    save_edit(owner, privacy="private")

    assert client.get(PHOTO_PATH).status_code == 404


def test_removed_location_leaves_the_guests_cache(
    owner: AccountClient, client: FlaskClient
) -> None:
    assert read_json(client.get(PHOTO_PATH))["lat"] is not None

    save_edit(owner, location=None)

    assert read_json(client.get(PHOTO_PATH))["lat"] is None


def test_another_persons_photo_cannot_be_edited(owner: AccountClient) -> None:
    response = owner.send("PATCH", f"/photos/{library.OTHER_PERSONS_PHOTO}", json={"title": "x"})

    assert read_json(response, 403)["code"] == "forbidden"
