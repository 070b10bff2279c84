"""What a service can do. Routes and screens ask these, never the service's name."""

from dataclasses import dataclass
from typing import Literal

Service = Literal[
    "flickr",
    "smugmug",
    "dropbox",
    "google_drive",
    "onedrive",
    "box",
    "nextcloud",
    "pcloud",
    "facebook",
    "instagram",
]
ServiceKind = Literal["photo_sharing", "storage", "social"]
Tab = Literal["photos", "albums", "favourites", "contacts", "groups"]
UploadField = Literal["title", "caption", "tags", "albums", "groups", "location", "privacy"]
UploadDestination = Literal["none", "album", "directory"]


@dataclass(frozen=True, kw_only=True)
class UploadCapabilities:
    fields: tuple[UploadField, ...]
    destination: UploadDestination
    accepted_types: tuple[str, ...]
    converts_heic: bool = False


@dataclass(frozen=True, kw_only=True)
class Capabilities:
    tabs: tuple[Tab, ...]
    public_browsing: bool = False
    search: bool = False
    edit: bool = False
    favourite: bool = False
    month_jump: bool = False
    upload: UploadCapabilities | None = None


@dataclass(frozen=True, kw_only=True)
class ServiceInfo:
    service: Service
    name: str
    kind: ServiceKind
    capabilities: Capabilities
    restriction: str | None = None
