"""Service-neutral arguments of connector calls."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from lightstack.connectors.errors import InvalidPageTokenError
from lightstack.connectors.records import Coordinates, Privacy

MAX_PAGE_NUMBER_DIGITS = 6


@dataclass(frozen=True)
class PageRequest:
    """`token` is None for the first page, otherwise an earlier `Page.next_page_token`."""

    token: str | None = None
    size: int = 50
    refresh: bool = False

    def parse_number(self) -> int:
        """Read `token` as a one-based page number, for services that page by number."""
        token = self.token or "1"
        is_number = token.isascii() and token.isdigit() and len(token) <= MAX_PAGE_NUMBER_DIGITS
        if not is_number or int(token) < 1:
            raise InvalidPageTokenError(detail="page is not a page number")
        return int(token)


@dataclass(frozen=True, kw_only=True)
class PhotoFilter:
    """`owner_remote_id` needs `public_browsing` and `added_before` needs `month_jump`."""

    owner_remote_id: str | None = None
    added_before: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class SearchQuery:
    text: str | None = None
    centre: Coordinates | None = None
    radius_km: float = 5
    owner_remote_id: str | None = None
    is_contacts_only: bool = False


@dataclass(frozen=True, kw_only=True)
class PhotoChanges:
    """A field that is None or empty is left as it is; `tags=()` removes every tag."""

    title: str | None = None
    caption: str | None = None
    tags: Sequence[str] | None = None
    privacy: Privacy | None = None
    location: Coordinates | None = None
    removes_location: bool = False
    add_album_ids: Sequence[str] = ()
    remove_album_ids: Sequence[str] = ()
    new_album_titles: Sequence[str] = ()
    add_group_ids: Sequence[str] = ()
    remove_group_ids: Sequence[str] = ()


@dataclass(frozen=True)
class EditFailure:
    """`field` names a field of the edit form; `message` is for the user."""

    field: str
    message: str


@dataclass
class EditOutcome:
    failures: list[EditFailure] = field(default_factory=list)
    notices: list[str] = field(default_factory=list)
