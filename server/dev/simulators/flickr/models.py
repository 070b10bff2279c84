"""The records of the simulated Flickr. They are immutable, so threads can share them."""

from dataclasses import dataclass
from typing import Literal

from dev.simulators.locations import Location

Privacy = Literal["public", "friends", "family", "friendsFamily", "private"]
ThrottleMode = Literal["none", "day", "disabled"]
# Pairs of ExifTool tag name and raw value.
ExifTags = tuple[tuple[str, str], ...]


@dataclass(frozen=True)
class User:
    nsid: str
    name: str
    description: str
    location: str
    is_pro: bool = True
    contact_ids: tuple[str, ...] = ()
    friend_ids: tuple[str, ...] = ()
    family_ids: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class Photo:
    id: str
    owner_id: str
    title: str
    width: int
    height: int
    uploaded_at: int
    taken_at: str | None = None
    description: str = ""
    tags: tuple[str, ...] = ()
    privacy: Privacy = "public"
    location: Location | None = None
    exif: ExifTags = ()
    hides_exif: bool = False
    licence_id: int = 0
    sample_index: int = 0
    upload_id: str | None = None
    original_format: str = "jpg"
    # An asynchronous upload is invisible until this Unix time.
    ready_at: float = 0

    @property
    def is_public(self) -> bool:
        return self.privacy == "public"

    @property
    def is_friend(self) -> bool:
        return self.privacy in ("friends", "friendsFamily")

    @property
    def is_family(self) -> bool:
        return self.privacy in ("family", "friendsFamily")


@dataclass(frozen=True)
class Album:
    """An album without photos is deleted."""

    id: str
    owner_id: str
    title: str
    created_at: int
    photo_ids: tuple[str, ...]


@dataclass(frozen=True)
class Group:
    nsid: str
    name: str
    description: str
    member_count: int
    member_ids: tuple[str, ...] = ()
    photo_ids: tuple[str, ...] = ()
    queued_photo_ids: tuple[str, ...] = ()
    throttle_mode: ThrottleMode = "none"
    remaining_post_count: int = 0
    is_moderated: bool = False
    is_private: bool = False


@dataclass(frozen=True)
class SeedLibrary:
    # Oldest upload first.
    photos: dict[str, Photo]
    albums: dict[str, Album]
    groups: dict[str, Group]
    # Photo ids by user, newest first.
    favourites: dict[str, tuple[str, ...]]
    explore_photo_ids: tuple[str, ...]


def get_privacy(*, is_public: bool, is_friend: bool, is_family: bool) -> Privacy:
    if is_public:
        return "public"
    if is_friend:
        return "friendsFamily" if is_family else "friends"
    return "family" if is_family else "private"
