"""One REST call: its arguments, its caller, and the lookups that most methods share."""

import math
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVar

from dev.simulators.control import Settings
from dev.simulators.flickr.envelope import FlickrError, Payload
from dev.simulators.flickr.library import Library
from dev.simulators.flickr.models import Photo, Privacy, User, get_privacy
from dev.simulators.flickr.seed.users import USERS

Item = TypeVar("Item")


@dataclass(frozen=True)
class Call:
    arguments: Mapping[str, str]
    viewer_id: str | None
    library: Library
    settings: Settings
    base_url: str

    def get_text(self, name: str) -> str:
        return self.arguments.get(name, "")

    def get_list(self, name: str) -> list[str]:
        return [item.strip() for item in self.get_text(name).split(",") if item.strip()]

    def get_positive_integer(self, name: str, default: int) -> int:
        """Flickr ignores an invalid paging argument."""
        text = self.get_text(name)
        return (int(text) if text.isdecimal() else 0) or default

    def get_number(self, name: str) -> float | None:
        try:
            number = float(self.get_text(name))
        except ValueError:
            return None
        return number if math.isfinite(number) else None

    def get_timestamp(self, name: str) -> float | None:
        """Read a Unix time or a MySQL datetime."""
        if (unix_time := self.get_number(name)) is not None:
            return unix_time
        try:
            return datetime.fromisoformat(self.get_text(name)).replace(tzinfo=UTC).timestamp()
        except ValueError:
            return None

    def get_privacy(self, default: str) -> Privacy:
        return get_privacy(
            is_public=self.arguments.get("is_public", default) == "1",
            is_friend=self.get_text("is_friend") == "1",
            is_family=self.get_text("is_family") == "1",
        )

    def require_viewer(self) -> User:
        if self.viewer_id is None:
            raise FlickrError(99, "Insufficient permissions. Method requires read privileges.")
        return USERS[self.viewer_id]

    def require_user(self, error_code: int = 1) -> User:
        """Resolve `user_id`, which defaults to the caller."""
        user_id = self.get_text("user_id")
        user = USERS.get(self.viewer_id or "" if user_id in ("", "me") else user_id)
        if user is None:
            raise FlickrError(error_code, "User not found")
        return user

    def require_photo(self) -> Photo:
        photo = self.library.photos.get(self.get_text("photo_id"))
        if photo is None or not self.library.can_open_photo(photo, self.viewer_id):
            raise FlickrError(1, "Photo not found")
        return photo

    def require_own_photo(self, error_code: int = 1, argument: str = "photo_id") -> Photo:
        photo = self.library.photos.get(self.get_text(argument))
        if photo is None or photo.owner_id != self.viewer_id:
            raise FlickrError(error_code, "Photo not found")
        return photo

    def paginate(
        self, items: Sequence[Item], default_size: int = 100, maximum_size: int = 500
    ) -> tuple[Sequence[Item], Payload]:
        """Return the requested page of `items`, and its paging fields."""
        page = self.get_positive_integer("page", 1)
        size = min(self.get_positive_integer("per_page", default_size), maximum_size)
        page_count = math.ceil(len(items) / size)
        paging = {"page": page, "pages": page_count, "perpage": size, "total": str(len(items))}
        return items[(page - 1) * size : page * size], paging


Method = Callable[[Call], Payload]
