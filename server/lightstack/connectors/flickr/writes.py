"""Single writes. Repeating one changes nothing more, except for `create_album`."""

from lightstack.connectors.flickr.client import FlickrClientMixin
from lightstack.connectors.flickr.detail_parsers import parse_album_references
from lightstack.connectors.flickr.errors import (
    FlickrApiError,
    explain_codes,
    ignore_codes,
    translate_not_found,
)
from lightstack.connectors.flickr.values import format_album_id, split_album_id
from lightstack.connectors.http import translate_parse_errors
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.records import Coordinates

AWAITING_MODERATOR_CODES = frozenset({6, 7})
AWAITING_MODERATOR_NOTICE = "The photo will appear in the group once a moderator approves it."
LOCATION_MESSAGES = {7: "Choose who can see your locations in Flickr's privacy settings first."}
ALBUM_MESSAGES = {1: "That album no longer exists.", 10: "That album is full."}
GROUP_MESSAGES = {
    2: "You aren't a member of that group.",
    4: "This photo is already in as many groups as Flickr allows.",
    5: "You've reached that group's posting limit.",
    **dict.fromkeys([8, *range(21, 29)], "That group doesn't accept this kind of photo."),
    10: "That group is full.",
    11: "That group isn't accepting photos.",
    29: "That group only accepts photos with a location.",
}


class FlickrWrites(FlickrClientMixin):
    def set_favourite(self, account: RemoteAccount, photo_id: str, is_favourite: bool) -> None:
        if not is_favourite:
            with ignore_codes(1):
                self.client.write("favorites.remove", account, photo_id=photo_id)
            return
        messages = {2: "You can't favourite your own photo."}
        with translate_not_found(1, 4), ignore_codes(3), explain_codes(messages):
            self.client.write("favorites.add", account, photo_id=photo_id)

    def set_location(self, account: RemoteAccount, photo_id: str, location: Coordinates) -> None:
        with translate_not_found(1), explain_codes(LOCATION_MESSAGES):
            self.client.write(
                "photos.geo.setLocation",
                account,
                photo_id=photo_id,
                lat=f"{location.lat:.6f}",
                lon=f"{location.lon:.6f}",
            )

    def remove_location(self, account: RemoteAccount, photo_id: str) -> None:
        with translate_not_found(1), ignore_codes(2):
            self.client.write("photos.geo.removeLocation", account, photo_id=photo_id)

    def add_to_album(self, account: RemoteAccount, photo_id: str, album_id: str) -> None:
        _, photoset_id = split_album_id(album_id)
        with ignore_codes(3), explain_codes(ALBUM_MESSAGES):
            self.client.write(
                "photosets.addPhoto", account, photoset_id=photoset_id, photo_id=photo_id
            )

    def remove_from_album(self, account: RemoteAccount, photo_id: str, album_id: str) -> None:
        _, photoset_id = split_album_id(album_id)
        # Code 1 follows an earlier removal of the last photo, which deletes the album.
        with ignore_codes(1, 3):
            self.client.write(
                "photosets.removePhoto", account, photoset_id=photoset_id, photo_id=photo_id
            )

    def create_album(self, account: RemoteAccount, photo_id: str, title: str) -> str:
        with explain_codes({3: "You've reached Flickr's album limit."}):
            body = self.client.write(
                "photosets.create", account, title=title, primary_photo_id=photo_id
            )
        with translate_parse_errors():
            return format_album_id(account.remote_user_id, body["photoset"]["id"])

    def find_album(self, account: RemoteAccount, photo_id: str, title: str) -> str | None:
        with translate_not_found(1):
            contexts = self.client.read("photos.getAllContexts", account, photo_id=photo_id)
        albums = parse_album_references(contexts, account.remote_user_id)
        return next((album.remote_id for album in albums if album.title == title), None)

    def add_to_group(self, account: RemoteAccount, photo_id: str, group_id: str) -> str | None:
        try:
            with ignore_codes(3), explain_codes(GROUP_MESSAGES):
                self.client.write("groups.pools.add", account, group_id=group_id, photo_id=photo_id)
        except FlickrApiError as error:
            if error.code in AWAITING_MODERATOR_CODES:
                return AWAITING_MODERATOR_NOTICE
            raise
        return None

    def remove_from_group(self, account: RemoteAccount, photo_id: str, group_id: str) -> None:
        with ignore_codes(1, 2):
            self.client.write("groups.pools.remove", account, group_id=group_id, photo_id=photo_id)
