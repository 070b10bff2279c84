from datetime import datetime

from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteIdentity
from lightstack.connectors.storage import (
    Change,
    RemoteDirectory,
    RemoteFile,
    RemovedDirectory,
    RemovedFile,
)

ROOT_ID = "0"
# Box reports these events for a directory alone, not for the content that arrives with it.
_POPULATING_EVENT_TYPES = ("ITEM_COPY", "ITEM_MOVE", "ITEM_UNDELETE_VIA_TRASH")


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    return RemoteIdentity(
        remote_user_id=body["id"], display_name=body["name"], credentials=credentials
    )


@translate_parse_errors()
def parse_items(body: JsonObject, web_url: str) -> list[Change]:
    return [_parse_item(item, web_url) for item in body["entries"] if _is_file_or_directory(item)]


@translate_parse_errors()
def parse_events(body: JsonObject, web_url: str) -> list[Change]:
    changes: list[Change] = []
    for event in _select_item_events(body):
        item = event["source"]
        if event["event_type"] == "ITEM_TRASH" or item.get("item_status", "active") != "active":
            removal_type = RemovedFile if item["type"] == "file" else RemovedDirectory
            changes.append(removal_type(item["id"]))
        else:
            changes.append(_parse_item(item, web_url))
    return changes


@translate_parse_errors()
def parse_populated_directory_ids(body: JsonObject) -> list[str]:
    """Return the directories whose content has to be listed after these events."""
    return [
        event["source"]["id"]
        for event in _select_item_events(body)
        if event["source"]["type"] == "folder" and event["event_type"] in _POPULATING_EVENT_TYPES
    ]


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


def _select_item_events(body: JsonObject) -> list[JsonObject]:
    return [event for event in body["entries"] if _is_file_or_directory(event.get("source") or {})]


def _is_file_or_directory(item: JsonObject) -> bool:
    return item.get("type") in ("file", "folder")


def _parse_item(item: JsonObject, web_url: str) -> Change:
    return parse_file(item, web_url) if item["type"] == "file" else parse_directory(item, web_url)


def _get_parent_id(item: JsonObject) -> str:
    """An item that was shared with the user has no visible parent, and appears in the root."""
    return str((item.get("parent") or {}).get("id", ROOT_ID))
