from datetime import datetime

from lightstack.connectors.directory_scan import DirectoryPage, Entry, ScanCursor
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteIdentity
from lightstack.connectors.storage import (
    Change,
    ChangePage,
    CursorExpiredError,
    RemoteDirectory,
    RemoteFile,
    RemovedDirectory,
    RemovedFile,
)

ROOT_ID = "0"
# Box reports these events for a directory alone, not for the content that arrives with it.
_POPULATING_EVENT_TYPES = ("ITEM_COPY", "ITEM_MOVE", "ITEM_UNDELETE_VIA_TRASH")
# These can add or withdraw a whole tree without an event for any item in it.
_COLLABORATION_EVENT_TYPES = ("COLLAB_ADD_COLLABORATOR", "COLLAB_REMOVE_COLLABORATOR")


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    return RemoteIdentity(
        remote_user_id=body["id"], display_name=body["name"], credentials=credentials
    )


@translate_parse_errors()
def parse_listing(body: JsonObject, web_url: str) -> DirectoryPage:
    items = filter(_is_file_or_directory, body["entries"])
    return DirectoryPage([_parse_item(item, web_url) for item in items], body.get("next_marker"))


@translate_parse_errors()
def parse_stream_position(body: JsonObject) -> str:
    return str(body["next_stream_position"])


@translate_parse_errors()
def parse_events(body: JsonObject, web_url: str) -> ChangePage:
    if any(event["event_type"] in _COLLABORATION_EVENT_TYPES for event in body["entries"]):
        raise CursorExpiredError(detail="The events hold a changed collaboration")
    events = [item for item in body["entries"] if _is_file_or_directory(item.get("source") or {})]
    populated_directory_ids = [
        event["source"]["id"]
        for event in events
        if event["source"]["type"] == "folder" and event["event_type"] in _POPULATING_EVENT_TYPES
    ]
    cursor = ScanCursor(
        revision=parse_stream_position(body), pending_directory_ids=populated_directory_ids
    )
    return ChangePage(
        changes=[_parse_event(event, web_url) for event in events],
        cursor=cursor.model_dump_json(),
        # Only an empty page ends the stream: a short one can have a successor.
        has_more=bool(body["entries"]),
    )


@translate_parse_errors()
def parse_file(item: JsonObject, web_url: str) -> RemoteFile:
    return RemoteFile(
        remote_id=item["id"],
        directory_id=_get_parent_id(item),
        name=item["name"],
        version=parse_sha1(item) or item["etag"],
        modified_at=datetime.fromisoformat(item["modified_at"]),
        link=f"{web_url}/file/{item['id']}",
    )


@translate_parse_errors()
def parse_directory(item: JsonObject, web_url: str) -> RemoteDirectory:
    return RemoteDirectory(
        remote_id=item["id"],
        parent_id=_get_parent_id(item),
        name=item["name"],
        link=f"{web_url}/folder/{item['id']}",
    )


def parse_sha1(item: JsonObject) -> str | None:
    return str(item["sha1"]).lower() if item.get("sha1") else None


def parse_conflicting_item(body: JsonObject) -> JsonObject:
    """`conflicts` is an array for directories and an object for files."""
    match body:
        case {"context_info": {"conflicts": [dict(item), *_] | dict(item)}}:
            return item
        case _:
            return {}


@translate_parse_errors()
def parse_representation_url(body: JsonObject) -> str | None:
    """Return None unless the requested representation has already been generated."""
    for entry in body["representations"]["entries"]:
        if entry["status"]["state"] == "success":
            return str(entry["content"]["url_template"]).replace("{+asset_path}", "")
    return None


def _parse_event(event: JsonObject, web_url: str) -> Change:
    item = event["source"]
    if event["event_type"] != "ITEM_TRASH" and item.get("item_status", "active") == "active":
        return _parse_item(item, web_url)
    return RemovedFile(item["id"]) if item["type"] == "file" else RemovedDirectory(item["id"])


def _is_file_or_directory(item: JsonObject) -> bool:
    return item.get("type") in ("file", "folder")


def _parse_item(item: JsonObject, web_url: str) -> Entry:
    return parse_file(item, web_url) if item["type"] == "file" else parse_directory(item, web_url)


def _get_parent_id(item: JsonObject) -> str:
    """An item that was shared with the user has no visible parent, and appears in the root."""
    return str((item.get("parent") or {}).get("id", ROOT_ID))
