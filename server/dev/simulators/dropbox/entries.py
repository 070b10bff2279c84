"""Dropbox's metadata entries and errors."""

from functools import cache
from typing import NoReturn

from flask import abort, make_response

from dev.simulators.storage.change_feed import FeedEntry
from dev.simulators.storage.contents import get_content_path, get_size_bytes
from dev.simulators.storage.file_tree import FileTree, Node
from lightstack.connectors.dropbox.content_hash import compute_content_hash
from lightstack.connectors.http import JsonObject

get_content_hash = cache(compute_content_hash)


def format_entry(tree: FileTree, node: Node) -> JsonObject:
    entry = {"id": f"id:{node.id}", **_format_path(tree.get_path(node))}
    if node.is_directory:
        return {".tag": "folder", **entry}
    modified_at = node.modified_at.strftime("%Y-%m-%dT%H:%M:%SZ")
    return {
        ".tag": "file",
        **entry,
        "client_modified": modified_at,
        "server_modified": modified_at,
        "rev": f"{node.revision:09x}",
        "size": get_size_bytes(node),
        "content_hash": get_content_hash(get_content_path(node)),
    }


def format_feed_entry(tree: FileTree, entry: FeedEntry) -> list[JsonObject]:
    """A move is the deletion of the old path, followed by everything at the new one."""
    nodes = [] if entry.node.is_deleted else [entry.node]
    if entry.previous_path is None:
        return [format_entry(tree, node) for node in nodes]
    deletion = {".tag": "deleted", **_format_path(entry.previous_path)}
    descendants = tree.list_descendants(entry.node) if nodes else []
    return [deletion, *(format_entry(tree, node) for node in nodes + descendants)]


def format_union(*tags: str) -> JsonObject:
    """Nest each tag under the one before it."""
    tag, *member_tags = tags
    return {".tag": tag, tag: format_union(*member_tags)} if member_tags else {".tag": tag}


def abort_with_error(*tags: str) -> NoReturn:
    abort(make_response({"error_summary": "/".join(tags), "error": format_union(*tags)}, 409))


def _format_path(path: str) -> JsonObject:
    return {"name": path.rpartition("/")[2], "path_lower": path.lower(), "path_display": path}
