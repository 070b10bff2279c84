"""Saves changes to one of the account's own photos."""

import json
from dataclasses import asdict
from http import HTTPStatus
from typing import Any

from lightstack.connectors.errors import RateLimitedError, ServiceUnavailableError
from lightstack.connectors.protocols import MetadataReader, PhotoBrowser, PhotoEditor
from lightstack.connectors.queries import PhotoChanges
from lightstack.errors import ApiError
from lightstack.photos.cache import invalidate_service
from lightstack.photos.caller import Caller
from lightstack.photos.request_schemas import ReadQuery
from lightstack.photos.schemas import PhotoDetailsSchema
from lightstack.photos.validation import normalise_tags

ID_LIST_FIELDS = ("add_album_ids", "remove_album_ids", "add_group_ids", "remove_group_ids")
RELOAD_FAILED_NOTICE = "The photo couldn't be reloaded. Refresh to see your changes."

details_schema = PhotoDetailsSchema()


def read_photo_details(caller: Caller, photo_id: str, query: ReadQuery) -> bytes:
    browser = caller.get_tab_role(PhotoBrowser, "photos")
    remote_id = caller.parse_id(photo_id)
    read = browser.get_photo
    if query.metadata_only and isinstance(browser, MetadataReader):
        read = browser.get_photo_metadata
    return caller.read_body(details_schema, query, lambda account: read(account, remote_id))


def edit_photo(caller: Caller, photo_id: str, body: dict[str, Any]) -> dict[str, object]:
    """Return a serialised `PhotoEditResult`. `body` is loaded by `PhotoEditSchema`."""
    editor = caller.get_role(PhotoEditor, caller.capabilities.edit)
    changes = _build_changes(caller, body)
    # The edit form has just loaded these details, so they normally come from the cache.
    photo = json.loads(read_photo_details(caller, photo_id, ReadQuery()))
    if not photo["isOwn"]:
        raise ApiError(HTTPStatus.FORBIDDEN, "forbidden", "You can only edit your own photos.")
    try:
        outcome = caller.run_write(
            lambda account: editor.edit_photo(account, photo["remoteId"], changes)
        )
    finally:
        if changes.privacy not in {None, "public"} or changes.removes_location:
            invalidate_service(caller.connector.info.service)
    try:
        photo = json.loads(read_photo_details(caller, photo_id, ReadQuery()))
    except (RateLimitedError, ServiceUnavailableError):
        # An error here would hide which changes were saved, and invite a duplicate new album.
        outcome.notices.append(RELOAD_FAILED_NOTICE)
    return {"photo": photo, **asdict(outcome)}


def _build_changes(caller: Caller, body: dict[str, Any]) -> PhotoChanges:
    values: dict[str, Any] = body | {
        name: [caller.parse_id(api_id) for api_id in body.get(name, [])] for name in ID_LIST_FIELDS
    }
    if "tags" in body:
        values["tags"] = normalise_tags(body["tags"])
    return PhotoChanges(**values, removes_location="location" in body and body["location"] is None)
