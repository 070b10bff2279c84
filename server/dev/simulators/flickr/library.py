"""The current library: the seed with the stored changes applied, and who may see what."""

import time
from collections.abc import Iterable

from dev.simulators.base import SimulatorContext
from dev.simulators.flickr.models import Album, Group, Photo
from dev.simulators.flickr.seed.library import build_seed_library
from dev.simulators.flickr.seed.users import USERS
from dev.simulators.state import SeededMap

FIRST_UPLOAD_PHOTO_ID = 55_000_000_000
FIRST_CREATED_ALBUM_ID = 72177720900000000


class Library:
    def __init__(self, context: SimulatorContext) -> None:
        seed = build_seed_library(tuple(context.sample_photos))
        state = context.state
        self.explore_photo_ids = seed.explore_photo_ids
        self.photos = SeededMap(seed.photos, state.open_map("photos", Photo))
        self.albums = SeededMap(seed.albums, state.open_map("albums", Album))
        self.groups = SeededMap(seed.groups, state.open_map("groups", Group))
        self.favourites = SeededMap(seed.favourites, state.open_map("favourites", tuple[str, ...]))
        self.photo_ids_by_ticket = state.open_map("tickets", str)

    def reload(self) -> None:
        for records in (self.photos, self.albums, self.groups, self.favourites):
            records.reload()

    def get_next_photo_id(self) -> str:
        return str(FIRST_UPLOAD_PHOTO_ID + len(self.photos))

    def get_next_album_id(self) -> str:
        return str(FIRST_CREATED_ALBUM_ID + len(self.albums))

    def get_photos(self, photo_ids: Iterable[str]) -> list[Photo]:
        return [photo for photo in map(self.photos.get, photo_ids) if photo is not None]

    def get_visible_photos(self, photo_ids: Iterable[str], viewer_id: str | None) -> list[Photo]:
        return [photo for photo in self.get_photos(photo_ids) if is_visible(photo, viewer_id)]

    def list_newest_photos(
        self, viewer_id: str | None, owner_ids: Iterable[str] = USERS
    ) -> list[Photo]:
        owner_id_set = set(owner_ids)
        return [
            photo
            for photo in reversed(self.photos.values())
            if photo.owner_id in owner_id_set and is_visible(photo, viewer_id)
        ]

    def list_albums_containing(self, photo_id: str) -> list[Album]:
        return [album for album in self.albums.values() if photo_id in album.photo_ids]

    def list_groups_containing(self, photo_id: str) -> list[Group]:
        return [group for group in self.groups.values() if photo_id in group.photo_ids]

    def can_open_photo(self, photo: Photo, viewer_id: str | None) -> bool:
        """A group's members can also open the non-public photos in its pool."""
        return is_visible(photo, viewer_id) or any(
            viewer_id in group.member_ids for group in self.list_groups_containing(photo.id)
        )


def is_visible(photo: Photo, viewer_id: str | None) -> bool:
    if photo.ready_at and photo.ready_at > time.time():
        return False
    if photo.owner_id == viewer_id or photo.is_public:
        return True
    owner = USERS[photo.owner_id]
    return (photo.is_friend and viewer_id in owner.friend_ids) or (
        photo.is_family and viewer_id in owner.family_ids
    )


def is_group_visible(group: Group, viewer_id: str | None) -> bool:
    return not group.is_private or viewer_id in group.member_ids
