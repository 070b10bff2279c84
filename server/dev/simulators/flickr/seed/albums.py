"""The initial albums."""

import time
from collections.abc import Sequence

from dev.simulators.flickr.models import Album, Photo
from dev.simulators.flickr.seed.named_photos import EDGE_CASE_ROWS, PANORAMA_ROWS, list_photo_ids
from dev.simulators.flickr.seed.users import ARCHIVE_ID, COMMUNITY_USERS
from dev.simulators.generated_photos import NEWEST_TIMESTAMP

# Album ids exceed 2^53, as Flickr's do.
FIELD_NOTES_FIRST_ALBUM_ID = 72177720300000001
STUDIO_FIRST_ALBUM_ID = 72177720400000001
PANORAMA_ALBUM_ID = "72177720500000001"
EDGE_CASE_ALBUM_ID = "72177720500000002"
COMMUNITY_FIRST_ALBUM_ID = 72177720600000001

FIELD_NOTES_ALBUM_COUNT = 700
DATED_ALBUM_SIZE = 53
THEMES = ("Day trips", "Early starts", "Road trip", "Keepers", "Long weekend", "Prints", "Detours")
COMMUNITY_ALBUM_SIZES = {"Portfolio": 24, "Recent work": 63, "On the road": 37}

AlbumContent = tuple[str, Sequence[Photo]]


def build_albums(
    field_notes_photos: Sequence[Photo],
    studio_photos: Sequence[Photo],
    community_photos: Sequence[Photo],
) -> list[Album]:
    studio_contents = [("Commissions", studio_photos[:12]), ("Studies", studio_photos[12:70])]
    return [
        *_number_albums(FIELD_NOTES_FIRST_ALBUM_ID, _list_field_notes_contents(field_notes_photos)),
        *_number_albums(STUDIO_FIRST_ALBUM_ID, studio_contents),
        *_number_albums(COMMUNITY_FIRST_ALBUM_ID, _list_community_contents(community_photos)),
        _build_archive_album(PANORAMA_ALBUM_ID, "Panoramas", list_photo_ids(PANORAMA_ROWS)),
        _build_archive_album(EDGE_CASE_ALBUM_ID, "Oddities", list_photo_ids(EDGE_CASE_ROWS)),
    ]


def _list_field_notes_contents(photos: Sequence[Photo]) -> list[AlbumContent]:
    contents: list[AlbumContent] = [("Weekend Walk", photos[:8]), ("Grand Tour", photos[8:1208])]
    for index in range(FIELD_NOTES_ALBUM_COUNT - len(contents)):
        start = 9 + index * DATED_ALBUM_SIZE
        album_photos = photos[start : start + DATED_ALBUM_SIZE - index % 17]
        month = time.strftime("%B %Y", time.gmtime(album_photos[0].uploaded_at))
        contents.append((f"{THEMES[index % len(THEMES)]}, {month}", album_photos))
    return contents


def _list_community_contents(photos: Sequence[Photo]) -> list[AlbumContent]:
    contents: list[AlbumContent] = []
    for user in COMMUNITY_USERS:
        own_photos = [photo for photo in photos if photo.owner_id == user.nsid]
        for index, (title, size) in enumerate(COMMUNITY_ALBUM_SIZES.items()):
            contents.append((title, own_photos[index : index + size]))
    return contents


def _number_albums(first_id: int, contents: Sequence[AlbumContent]) -> list[Album]:
    return [
        Album(
            id=str(first_id + index),
            owner_id=photos[0].owner_id,
            title=title,
            created_at=photos[0].uploaded_at,
            photo_ids=tuple(photo.id for photo in photos),
        )
        for index, (title, photos) in enumerate(contents)
    ]


def _build_archive_album(album_id: str, title: str, photo_ids: tuple[str, ...]) -> Album:
    return Album(album_id, ARCHIVE_ID, title, NEWEST_TIMESTAMP, photo_ids)
