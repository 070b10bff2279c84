import pytest
from flickrapi import FlickrAPI, FlickrError

OWN_PHOTO_ID = "101"
PRIVATE_PHOTO_ID = "201"
OTHER_PHOTO_ID = "105"
OPEN_GROUP_ID = "3000001@N20"
ONE_A_DAY_GROUP_ID = "3000005@N20"


def test_unicode_title_round_trips_through_the_signature(field_notes: FlickrAPI) -> None:
    title = "Größe 東京 📷 #1+50%"

    field_notes.photos.setMeta(photo_id=OWN_PHOTO_ID, title=title)

    assert field_notes.photos.getInfo(photo_id=OWN_PHOTO_ID)["photo"]["title"]["_content"] == title


def test_tags_keep_a_raw_and_a_clean_form(field_notes: FlickrAPI) -> None:
    field_notes.photos.setTags(photo_id=OWN_PHOTO_ID, tags='"São Paulo" Mid-Atlantic app:key=A-1')

    tags = field_notes.photos.getInfo(photo_id=OWN_PHOTO_ID)["photo"]["tags"]["tag"]

    assert [(tag["raw"], tag["_content"]) for tag in tags] == [
        ("São Paulo", "sãopaulo"),
        ("Mid-Atlantic", "midatlantic"),
        ("app:key=A-1", "app:key=a1"),
    ]


def test_76_tags_are_refused(field_notes: FlickrAPI) -> None:
    tags = " ".join(f"tag{index}" for index in range(76))

    with pytest.raises(FlickrError, match="Error: 2:"):
        field_notes.photos.setTags(photo_id=OWN_PHOTO_ID, tags=tags)


def test_photo_of_another_user_cannot_be_edited(field_notes: FlickrAPI) -> None:
    with pytest.raises(FlickrError, match="Error: 1:"):
        field_notes.photos.setMeta(photo_id=OTHER_PHOTO_ID, title="Changed")


def test_photo_made_private_is_hidden_from_others(
    field_notes: FlickrAPI, studio: FlickrAPI
) -> None:
    field_notes.photos.setPerms(photo_id=OWN_PHOTO_ID, is_public=0, is_friend=0, is_family=0)

    with pytest.raises(FlickrError, match="Error: 1:"):
        studio.photos.getInfo(photo_id=OWN_PHOTO_ID)


def test_removed_location_is_absent_from_the_photo(field_notes: FlickrAPI) -> None:
    field_notes.photos.geo.removeLocation(photo_id=OWN_PHOTO_ID)

    assert "location" not in field_notes.photos.getInfo(photo_id=OWN_PHOTO_ID)["photo"]


def test_removing_the_last_photo_deletes_the_album(field_notes: FlickrAPI) -> None:
    album = field_notes.photosets.create(title="New", primary_photo_id=OWN_PHOTO_ID)["photoset"]

    field_notes.photosets.removePhoto(photoset_id=album["id"], photo_id=OWN_PHOTO_ID)

    with pytest.raises(FlickrError, match="Error: 1:"):
        field_notes.photosets.getInfo(photoset_id=album["id"])


def test_new_favourite_is_listed_first(field_notes: FlickrAPI) -> None:
    field_notes.favorites.add(photo_id=OTHER_PHOTO_ID)

    assert field_notes.favorites.getList()["photos"]["photo"][0]["id"] == OTHER_PHOTO_ID


def test_group_members_can_open_a_private_photo_in_the_pool(
    field_notes: FlickrAPI, studio: FlickrAPI
) -> None:
    field_notes.groups.pools.add(photo_id=PRIVATE_PHOTO_ID, group_id=OPEN_GROUP_ID)

    assert studio.photos.getInfo(photo_id=PRIVATE_PHOTO_ID)["photo"]["id"] == PRIVATE_PHOTO_ID


@pytest.mark.parametrize(
    ("group_id", "expected_code"),
    [
        pytest.param("3000003@N20", 6, id="moderated"),
        pytest.param("3000004@N20", 11, id="disabled"),
        pytest.param("3000007@N20", 2, id="not a member"),
    ],
)
def test_pool_enforces_its_posting_rule(
    field_notes: FlickrAPI, group_id: str, expected_code: int
) -> None:
    with pytest.raises(FlickrError, match=f"Error: {expected_code}:"):
        field_notes.groups.pools.add(photo_id=OWN_PHOTO_ID, group_id=group_id)


def test_throttled_pool_refuses_a_second_photo(field_notes: FlickrAPI) -> None:
    field_notes.groups.pools.add(photo_id=OWN_PHOTO_ID, group_id=ONE_A_DAY_GROUP_ID)

    with pytest.raises(FlickrError, match="Error: 5:"):
        field_notes.groups.pools.add(photo_id=PRIVATE_PHOTO_ID, group_id=ONE_A_DAY_GROUP_ID)
