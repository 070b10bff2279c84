import pytest

from dev.simulators.control_client import ControlClient
from dev.simulators.logins import EMPTY_LOGIN_ID, SECONDARY_LOGIN_ID
from tests.support import flickr_library as library
from tests.support.api_client import AccountClient, LinkAccount, read_json
from tests.support.flickr_library import list_values

FAVOURITE_PATH = f"/photos/{library.OTHER_PERSONS_PHOTO}/favourite"


def list_favourite_ids(account: AccountClient) -> list[str]:
    return list_values(account.get_json("/photos?tab=favourites", per_page=500), "id")


def test_own_photos_include_every_privacy_level(owner: AccountClient) -> None:
    privacy_levels = set(list_values(owner.get_json("/photos", per_page=500), "privacy"))

    assert privacy_levels == {"public", "friends", "family", "friendsFamily", "private"}


def test_own_photos_are_newest_upload_first(owner: AccountClient) -> None:
    added_times = list_values(owner.get_json("/photos"), "addedAt")

    assert added_times == sorted(added_times, reverse=True)


def test_each_account_lists_its_own_photos(link_account: LinkAccount, owner: AccountClient) -> None:
    studio = link_account("flickr", SECONDARY_LOGIN_ID, same_device_as=owner)

    assert set(list_values(owner.get_json("/photos"), "ownerId")) == {library.FIELD_NOTES}
    assert set(list_values(studio.get_json("/photos"), "ownerId")) == {library.STUDIO}


def test_oldest_month_is_reached_in_one_call(owner: AccountClient, flickr: ControlClient) -> None:
    flickr.clear_call_counts()

    page = owner.get_json("/photos", added_before="2014-05-01T00:00:00Z", per_page=500)

    assert page["items"][-1]["addedAt"] == owner.account["firstAddedAt"]
    assert sum(flickr.get_call_counts().values()) == 1


def test_all_seven_hundred_albums_can_be_listed(owner: AccountClient) -> None:
    first_page = owner.get_json("/albums", per_page=500)
    last_page = owner.get_json("/albums", per_page=500, page=first_page["nextPageToken"])

    assert len({*list_values(first_page, "id"), *list_values(last_page, "id")}) == 700


def test_contact_id_opens_the_persons_photos(owner: AccountClient) -> None:
    contact = owner.get_json("/contacts")["items"][0]

    page = owner.get_json("/photos", owner=contact["id"])

    assert set(list_values(page, "ownerId")) == {contact["id"]}


def test_contacts_tab_lists_only_contacts_photos(owner: AccountClient) -> None:
    contact_ids = set(list_values(owner.get_json("/contacts"), "id"))

    owner_ids = set(list_values(owner.get_json("/photos?tab=contacts"), "ownerId"))

    assert owner_ids
    assert owner_ids <= contact_ids


def test_group_without_posting_is_marked(owner: AccountClient) -> None:
    groups = owner.get_json("/groups")["items"]

    assert [group["id"] for group in groups if not group["canPost"]] == [library.CLOSED_GROUP]


@pytest.mark.parametrize(
    "path",
    [
        "/photos",
        "/photos?tab=favourites",
        "/photos?tab=contacts",
        "/albums",
        "/contacts",
        "/groups",
    ],
)
def test_empty_account_has_empty_lists(link_account: LinkAccount, path: str) -> None:
    page = link_account("flickr", EMPTY_LOGIN_ID).get_json(path)

    assert (page["items"], page["nextPageToken"]) == ([], None)


def test_new_favourite_appears_in_a_cached_list(owner: AccountClient) -> None:
    assert library.OTHER_PERSONS_PHOTO not in list_favourite_ids(owner)

    owner.send("PUT", FAVOURITE_PATH)

    assert library.OTHER_PERSONS_PHOTO in list_favourite_ids(owner)


def test_favourite_can_be_removed(owner: AccountClient) -> None:
    photo_id = list_favourite_ids(owner)[0]

    owner.send("DELETE", f"/photos/{photo_id}/favourite")

    assert owner.get_json(f"/photos/{photo_id}")["isFavourite"] is False


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_favourite_request_can_be_repeated(owner: AccountClient, method: str) -> None:
    assert [owner.send(method, FAVOURITE_PATH).status_code for _ in range(2)] == [204, 204]


def test_own_photo_cannot_be_a_favourite(owner: AccountClient) -> None:
    error = read_json(owner.send("PUT", f"/photos/{library.OWN_PHOTO}/favourite"), 409)

    assert error["message"] == "You can't favourite your own photo."
