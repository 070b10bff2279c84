"""Dropbox entries name no parent id, so a directory's id here is its lower-case path."""

from datetime import datetime
from posixpath import dirname

from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteIdentity
from lightstack.connectors.storage import (
    Change,
    ChangePage,
    RemoteDirectory,
    RemoteFile,
    RemovedPath,
)


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    return RemoteIdentity(
        remote_user_id=body["account_id"],
        display_name=body["name"]["display_name"],
        avatar_url=body.get("profile_photo_url"),
        credentials=credentials,
    )


@translate_parse_errors()
def parse_change_page(body: JsonObject) -> ChangePage:
    return ChangePage(
        changes=[_parse_entry(entry) for entry in body["entries"] if entry.get("path_lower")],
        cursor=body["cursor"],
        has_more=body["has_more"],
    )


@translate_parse_errors()
def parse_file(entry: JsonObject) -> RemoteFile:
    return RemoteFile(
        remote_id=entry["id"],
        directory_id=dirname(entry["path_lower"]),
        name=entry["name"],
        version=entry.get("content_hash") or entry["rev"],
        modified_at=datetime.fromisoformat(entry["server_modified"]),
        path=entry["path_lower"],
        link=entry.get("preview_url"),
    )


@translate_parse_errors()
def parse_directory(entry: JsonObject) -> RemoteDirectory:
    path = entry["path_lower"]
    return RemoteDirectory(remote_id=path, parent_id=dirname(path), name=entry["name"], path=path)


@translate_parse_errors()
def parse_session_id(body: JsonObject) -> str:
    return str(body["session_id"])


def collect_error_tags(error: object) -> list[str]:
    """Flatten an error's nested unions, whose member keys differ between routes."""
    if not isinstance(error, dict):
        return []
    own_tags = [str(error[".tag"])] if ".tag" in error else []
    return own_tags + [tag for member in error.values() for tag in collect_error_tags(member)]


def _parse_entry(entry: JsonObject) -> Change:
    match entry[".tag"]:
        case "file":
            return parse_file(entry)
        case "folder":
            return parse_directory(entry)
        case _:
            return RemovedPath(entry["path_lower"])
