"""Service-neutral records that connectors return. Every id here is the service's own."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Generic, Literal, TypeVar

Privacy = Literal["public", "friends", "family", "friendsFamily", "private"]
# A service can report `unlisted`, which anyone with the link can open. No request can set it.
ReportedPrivacy = Literal[Privacy, "unlisted"]
ItemT = TypeVar("ItemT")

MAX_RENDITION_EDGE_PIXELS = 2048


@dataclass(frozen=True)
class Coordinates:
    lat: float
    lon: float


@dataclass(frozen=True)
class Rendition:
    url: str
    width: int
    height: int


@dataclass(frozen=True, kw_only=True)
class Photo:
    """`taken_at` is the camera's local time without a zone; `added_at` has a zone.

    `renditions` ascend in size. A URL that starts with `/` is on this server.
    """

    remote_id: str
    owner_remote_id: str
    owner_name: str
    title: str
    thumb_url: str
    large_url: str
    privacy: ReportedPrivacy
    caption: str = ""
    tags: Sequence[str] = ()
    renditions: Sequence[Rendition] = ()
    width: int | None = None
    height: int | None = None
    taken_at: datetime | None = None
    taken_at_offset: str | None = None
    added_at: datetime | None = None
    location: Coordinates | None = None
    link: str | None = None


@dataclass(frozen=True, kw_only=True)
class Camera:
    """Display strings, such as `f/2.8`, `1/250 s` and `35 mm`."""

    model: str | None = None
    lens: str | None = None
    aperture: str | None = None
    shutter: str | None = None
    iso: str | None = None
    focal_length: str | None = None


@dataclass(frozen=True)
class AlbumReference:
    remote_id: str
    title: str


@dataclass(frozen=True)
class GroupReference:
    remote_id: str
    name: str


@dataclass(frozen=True)
class Licence:
    name: str
    url: str | None = None


@dataclass(frozen=True, kw_only=True)
class PhotoDetails:
    photo: Photo
    exif: Mapping[str, str] = field(default_factory=dict)
    camera: Camera = field(default_factory=Camera)
    location_name: str | None = None
    albums: Sequence[AlbumReference] = ()
    groups: Sequence[GroupReference] = ()
    licence: Licence | None = None
    is_favourite: bool = False
    download_url: str | None = None
    owner_avatar_url: str | None = None


@dataclass(frozen=True, kw_only=True)
class Album:
    remote_id: str
    title: str
    owner_remote_id: str
    owner_name: str
    count: int | None = None
    cover_url: str | None = None
    link: str | None = None
    privacy: ReportedPrivacy | None = None


@dataclass(frozen=True, kw_only=True)
class Group:
    remote_id: str
    name: str
    link: str
    description: str = ""
    icon_url: str | None = None
    member_count: int | None = None
    photo_count: int | None = None
    can_post: bool = False


@dataclass(frozen=True, kw_only=True)
class Contact:
    remote_id: str
    name: str
    avatar_url: str | None = None


@dataclass(frozen=True, kw_only=True)
class Person:
    remote_id: str
    name: str
    link: str
    description: str = ""
    location: str = ""
    avatar_url: str | None = None
    photo_count: int | None = None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_page_token: str | None = None
    total_count: int | None = None
    is_syncing: bool = False
