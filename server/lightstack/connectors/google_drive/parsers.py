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
from lightstack.connectors.values import parse_coordinates
from lightstack.images.exif_values import parse_date_time

DIRECTORY_MIME_TYPE = "application/vnd.google-apps.folder"
ROOT_ALIAS = "root"


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    user = body["user"]
    return RemoteIdentity(
        remote_user_id=user["permissionId"],
        display_name=user["displayName"],
        avatar_url=user.get("photoLink"),
        credentials=credentials,
    )


@translate_parse_errors()
def parse_file_list(body: JsonObject) -> list[Change]:
    return [_parse_item(item) for item in body["files"]]


@translate_parse_errors()
def parse_change_list(body: JsonObject) -> list[Change]:
    """The feed covers every file that the user can see, so it is filtered as the listing is."""
    changes: list[Change] = []
    for change in body["changes"]:
        if not change.get("removed") and _is_listed(change.get("file", {})):
            changes.append(_parse_item(change["file"]))
        elif "fileId" in change:
            changes += [RemovedFile(change["fileId"]), RemovedDirectory(change["fileId"])]
    return changes


@translate_parse_errors()
def parse_file(item: JsonObject) -> RemoteFile:
    image = item.get("imageMediaMetadata", {})
    width, height = image.get("width"), image.get("height")
    if image.get("rotation", 0) % 2:
        width, height = height, width
    location = image.get("location", {})
    return RemoteFile(
        remote_id=item["id"],
        directory_id=_get_parent_id(item),
        name=item["name"],
        version=item.get("md5Checksum") or item["modifiedTime"],
        modified_at=datetime.fromisoformat(item["modifiedTime"]),
        width=width,
        height=height,
        taken_at=parse_date_time(image.get("time")),
        location=parse_coordinates(location.get("latitude"), location.get("longitude")),
        link=item.get("webViewLink"),
    )


@translate_parse_errors()
def parse_directory(item: JsonObject) -> RemoteDirectory:
    return RemoteDirectory(
        remote_id=item["id"],
        parent_id=_get_parent_id(item),
        name=item["name"],
        link=item.get("webViewLink"),
    )


@translate_parse_errors()
def parse_generated_id(body: JsonObject) -> str:
    return str(body["ids"][0])


def parse_error_reason(body: JsonObject) -> str:
    match body:
        case {"error": {"errors": [{"reason": str(reason)}, *_]}}:
            return reason
        case _:
            return ""


def _is_listed(item: JsonObject) -> bool:
    mime_type = item.get("mimeType", "")
    is_own_image = mime_type.startswith("image/") and item.get("ownedByMe", False)
    return (is_own_image or mime_type == DIRECTORY_MIME_TYPE) and not item.get("trashed")


def _parse_item(item: JsonObject) -> Change:
    return parse_directory(item) if item["mimeType"] == DIRECTORY_MIME_TYPE else parse_file(item)


def _get_parent_id(item: JsonObject) -> str:
    return str(next(iter(item.get("parents", [])), ROOT_ALIAS))
