"""The roles that a connector can take. Its `Capabilities` declare which it does take.

Every connector is a `Connector`. Photo and social services browse through their own API and
implement the browser protocols. Storage services implement the storage protocol instead, and the
file index implements `PhotoBrowser` and `AlbumBrowser` on their behalf.

A connector is shared by all threads and holds no account state. `account` is None for a guest,
which happens only when `public_browsing` is declared.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Protocol, runtime_checkable

import httpx2

from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.identity import LinkCallback, LinkRequest, RemoteAccount, RemoteIdentity
from lightstack.connectors.queries import (
    EditOutcome,
    PageRequest,
    PhotoChanges,
    PhotoFilter,
    SearchQuery,
)
from lightstack.connectors.records import Album, Contact, Group, Page, Person, Photo, PhotoDetails


class CallQuota(Protocol):
    def consume_call(self, account_id: str | None) -> None:
        """Count one service call, or raise `RateLimitedError`."""


@dataclass(frozen=True, kw_only=True)
class ConnectorContext:
    """The first constructor argument of every connector; the second is its endpoints.

    `base_url` is `<SERVICE>_BASE_URL`, for a self-hosted service.
    `config_id` is `<SERVICE>_CONFIG_ID`, for a service whose sign-in names a configuration.
    """

    client_id: str
    client_secret: str = field(repr=False)
    http_client: httpx2.Client
    quota: CallQuota
    base_url: str | None = None
    config_id: str | None = None


class Connector(Protocol):
    @property
    def info(self) -> ServiceInfo: ...

    def start_link(self, callback_url: str) -> LinkRequest: ...

    def finish_link(self, callback: LinkCallback) -> Sequence[RemoteIdentity]:
        """Exchange the callback's code. The user chooses when there are several identities.

        Raises `LinkDeniedError` after a denial, and `RequestRejectedError` with an explanation
        when the sign-in has no usable identity.
        """


@runtime_checkable
class GrantRevoker(Protocol):
    def revoke_grant(self, account: RemoteAccount) -> None: ...


@runtime_checkable
class PhotoBrowser(Protocol):
    def list_photos(
        self, account: RemoteAccount | None, photo_filter: PhotoFilter, page: PageRequest
    ) -> Page[Photo]: ...

    def get_photo(self, account: RemoteAccount | None, photo_id: str) -> PhotoDetails: ...


@runtime_checkable
class MetadataReader(Protocol):
    """For a service on which a photo's sizes and download URL cost a call of their own."""

    def get_photo_metadata(self, account: RemoteAccount | None, photo_id: str) -> PhotoDetails: ...


@runtime_checkable
class AlbumBrowser(Protocol):
    def list_albums(
        self, account: RemoteAccount | None, owner_id: str | None, page: PageRequest
    ) -> Page[Album]: ...

    def get_album(self, account: RemoteAccount | None, album_id: str) -> Album: ...

    def list_album_photos(
        self, account: RemoteAccount | None, album_id: str, page: PageRequest
    ) -> Page[Photo]: ...


@runtime_checkable
class PublicBrowser(Protocol):
    def list_explore_photos(
        self, account: RemoteAccount | None, page: PageRequest
    ) -> Page[Photo]: ...

    def get_person(self, account: RemoteAccount | None, person_id: str) -> Person: ...


@runtime_checkable
class ContactBrowser(Protocol):
    def list_contacts(self, account: RemoteAccount, page: PageRequest) -> Page[Contact]: ...

    def list_contact_photos(self, account: RemoteAccount, page: PageRequest) -> Page[Photo]: ...


@runtime_checkable
class GroupBrowser(Protocol):
    def list_groups(
        self, account: RemoteAccount | None, owner_id: str | None, page: PageRequest
    ) -> Page[Group]: ...

    def search_groups(
        self, account: RemoteAccount | None, text: str, page: PageRequest
    ) -> Page[Group]: ...

    def get_group(self, account: RemoteAccount | None, group_id: str) -> Group: ...

    def list_group_photos(
        self, account: RemoteAccount | None, group_id: str, page: PageRequest
    ) -> Page[Photo]: ...


@runtime_checkable
class FavouriteBrowser(Protocol):
    def list_favourites(
        self, account: RemoteAccount | None, owner_id: str | None, page: PageRequest
    ) -> Page[Photo]: ...

    def set_favourite(self, account: RemoteAccount, photo_id: str, is_favourite: bool) -> None: ...


@runtime_checkable
class PhotoSearcher(Protocol):
    def search_photos(
        self, account: RemoteAccount | None, query: SearchQuery, page: PageRequest
    ) -> Page[Photo]: ...


@runtime_checkable
class PhotoEditor(Protocol):
    def edit_photo(
        self, account: RemoteAccount, photo_id: str, changes: PhotoChanges
    ) -> EditOutcome:
        """Apply every change that the service accepts and report the others as failures."""
