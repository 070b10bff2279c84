"""Saves an edit. Flickr has one method per field, so each can fail on its own."""

from collections.abc import Iterator
from contextlib import contextmanager

from lightstack.connectors.errors import ConnectorError, NotFoundError, TokenInvalidError
from lightstack.connectors.flickr.client import Parameter
from lightstack.connectors.flickr.errors import translate_not_found
from lightstack.connectors.flickr.privacy import format_privacy
from lightstack.connectors.flickr.tags import format_tags
from lightstack.connectors.flickr.values import format_caption
from lightstack.connectors.flickr.writes import FlickrWrites
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.queries import EditFailure, EditOutcome, PhotoChanges


class FlickrEditing(FlickrWrites):
    def edit_photo(
        self, account: RemoteAccount, photo_id: str, changes: PhotoChanges
    ) -> EditOutcome:
        outcome = EditOutcome()
        self._edit_metadata(account, photo_id, changes, outcome)
        with _record_failure(outcome, "location"):
            if changes.removes_location:
                self.remove_location(account, photo_id)
            elif changes.location is not None:
                self.set_location(account, photo_id, changes.location)
        self._edit_albums(account, photo_id, changes, outcome)
        self._edit_groups(account, photo_id, changes, outcome)
        return outcome

    def _edit_metadata(
        self, account: RemoteAccount, photo_id: str, changes: PhotoChanges, outcome: EditOutcome
    ) -> None:
        def write(method: str, **parameters: Parameter) -> None:
            with translate_not_found(1):
                self.client.write(method, account, photo_id=photo_id, **parameters)

        if changes.privacy is not None:
            with _record_failure(outcome, "privacy"):
                write("photos.setPerms", **format_privacy(changes.privacy))
        texts = {"title": changes.title, "caption": changes.caption}
        if text_fields := [name for name, text in texts.items() if text is not None]:
            description = changes.caption and format_caption(changes.caption)
            with _record_failure(outcome, *text_fields):
                write("photos.setMeta", title=changes.title, description=description)
        if changes.tags is not None:
            with _record_failure(outcome, "tags"):
                write("photos.setTags", tags=format_tags(changes.tags))

    def _edit_albums(
        self, account: RemoteAccount, photo_id: str, changes: PhotoChanges, outcome: EditOutcome
    ) -> None:
        for album_id in changes.add_album_ids:
            with _record_failure(outcome, "albums"):
                self.add_to_album(account, photo_id, album_id)
        for album_id in changes.remove_album_ids:
            with _record_failure(outcome, "albums"):
                self.remove_from_album(account, photo_id, album_id)
        for title in changes.new_album_titles:
            with _record_failure(outcome, "albums"):
                # An earlier save that partly failed may have created the album already.
                if self.find_album(account, photo_id, title) is None:
                    self.create_album(account, photo_id, title)

    def _edit_groups(
        self, account: RemoteAccount, photo_id: str, changes: PhotoChanges, outcome: EditOutcome
    ) -> None:
        for group_id in changes.remove_group_ids:
            with _record_failure(outcome, "groups"):
                self.remove_from_group(account, photo_id, group_id)
        for group_id in changes.add_group_ids:
            with _record_failure(outcome, "groups"):
                notice = self.add_to_group(account, photo_id, group_id)
                if notice is not None and notice not in outcome.notices:
                    outcome.notices.append(notice)


@contextmanager
def _record_failure(outcome: EditOutcome, *field_names: str) -> Iterator[None]:
    try:
        yield
    except (NotFoundError, TokenInvalidError):
        # Without the photo or the token, no later change can succeed either.
        raise
    except ConnectorError as error:
        outcome.failures.extend(EditFailure(name, error.message) for name in field_names)
