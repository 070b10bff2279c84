"""pCloud's metadata objects, diff events and error bodies."""

from email.utils import format_datetime

from flask import Response, jsonify
from pydantic import JsonValue

from dev.simulators.storage.contents import get_hex_digest, get_mime_type, get_size_bytes
from dev.simulators.storage.file_tree import Change, Node

ERROR_TEXTS = {
    1000: "Log in required.",
    1014: "Thumb can not be created from this file type.",
    1015: "Please provide valid thumb size.",
    2001: "Invalid file/folder name.",
    2004: "File or folder already exists.",
    2005: "Directory does not exist.",
    2008: "User is over quota.",
    2009: "File not found.",
    2012: "Invalid 'code' provided.",
    2094: "Invalid 'access_token' provided.",
    2095: "Revoked 'access_token' provided, you need to re-authorize the application.",
    4000: "Too many login tries from this IP address.",
}


def build_result(**fields: JsonValue) -> Response:
    return jsonify(result=0, **fields)


def build_error(result: int) -> Response:
    """Failures have HTTP status 200."""
    return jsonify(result=result, error=ERROR_TEXTS.get(result, "Internal error."))


def format_metadata(node: Node) -> dict[str, JsonValue]:
    metadata: dict[str, JsonValue] = {
        "name": node.name or "/",
        "parentfolderid": node.parent_id,
        "isfolder": node.is_directory,
        "ismine": True,
        "isshared": False,
        "created": format_datetime(node.modified_at),
        "modified": format_datetime(node.modified_at),
    }
    if node.is_directory:
        return {**metadata, "id": f"d{node.id}", "folderid": node.id}
    return {
        **metadata,
        "id": f"f{node.id}",
        "fileid": node.id,
        "size": get_size_bytes(node),
        "contenttype": get_mime_type(node),
        "category": 1 if get_mime_type(node).startswith("image/") else 4,
        "hash": int(get_hex_digest(node, "sha1")[:16], 16),
    }


def format_event(diff_id: int, change: Change, node: Node) -> dict[str, JsonValue]:
    if node.is_deleted:
        action = "delete"
    else:
        action = "modify" if change.previous_path or node.revision > 1 else "create"
    return {
        "diffid": diff_id,
        "event": action + ("folder" if node.is_directory else "file"),
        "time": format_datetime(node.modified_at),
        "metadata": format_metadata(node),
    }
