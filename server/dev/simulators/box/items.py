"""Box's items, events and errors."""

from datetime import timedelta, timezone
from typing import NoReturn

from flask import Response, abort, make_response, request

from dev.simulators.storage.change_feed import FeedEntry
from dev.simulators.storage.contents import get_hex_digest
from dev.simulators.storage.file_tree import Node
from lightstack.connectors.http import JsonObject

MINIMAL_FIELDS = ("id", "type", "etag", "name", "sha1")
SERVICE_TIME_ZONE = timezone(timedelta(hours=-8))


def format_item(node: Node) -> JsonObject:
    item = {
        "id": str(node.id),
        "type": "folder" if node.is_directory else "file",
        "etag": str(node.revision),
        "name": node.name,
        "parent": {"id": str(node.parent_id), "type": "folder"},
        "modified_at": node.modified_at.astimezone(SERVICE_TIME_ZONE).isoformat("T", "seconds"),
        "item_status": "trashed" if node.is_deleted else "active",
    }
    return item if node.is_directory else {**item, "sha1": get_hex_digest(node, "sha1")}


def format_requested_fields(node: Node) -> JsonObject:
    """Return the minimal representation and whatever the `fields` parameter names."""
    names = (*MINIMAL_FIELDS, *request.args.get("fields", "").split(","))
    return {name: value for name, value in format_item(node).items() if name in names}


def format_event(entry: FeedEntry) -> JsonObject:
    if entry.previous_path is not None:
        event_type = "ITEM_TRASH" if entry.node.is_deleted else "ITEM_MOVE"
    else:
        event_type = "ITEM_CREATE" if entry.node.is_directory else "ITEM_UPLOAD"
    return {"type": "event", "event_type": event_type, "source": format_item(entry.node)}


def build_error_response(status: int, code: str, **fields: JsonObject) -> Response:
    body = {"type": "error", "status": status, "code": code, "message": code, **fields}
    return make_response(body, status)


def abort_with_error(status: int, code: str, **fields: JsonObject) -> NoReturn:
    abort(build_error_response(status, code, **fields))


def abort_with_conflict(existing: Node) -> NoReturn:
    item = format_requested_fields(existing)
    conflicts = [item] if existing.is_directory else item
    abort_with_error(409, "item_name_in_use", context_info={"conflicts": conflicts})
