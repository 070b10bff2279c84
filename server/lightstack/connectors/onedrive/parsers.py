from datetime import datetime

from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteIdentity
from lightstack.connectors.storage import (
    Change,
    ChangePage,
    RemoteDirectory,
    RemoteFile,
    RemovedDirectory,
    RemovedFile,
    is_photo_name,
)
from lightstack.connectors.values import parse_coordinates
from lightstack.images.exif_values import TRANSPOSING_ORIENTATIONS, parse_date_time


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    return RemoteIdentity(
        remote_user_id=body["id"],
        display_name=body.get("displayName") or body["userPrincipalName"],
        credentials=credentials,
    )


@translate_parse_errors()
def parse_delta_page(body: JsonObject) -> ChangePage:
    return ChangePage(
        changes=[change for item in body["value"] for change in _parse_item(item)],
        cursor=body.get("@odata.nextLink") or body["@odata.deltaLink"],
        has_more="@odata.nextLink" in body,
    )


@translate_parse_errors()
def parse_file(item: JsonObject) -> RemoteFile:
    image, photo, location = (item.get(facet) or {} for facet in ("image", "photo", "location"))
    width, height = image.get("width"), image.get("height")
    if photo.get("orientation") in TRANSPOSING_ORIENTATIONS:
        width, height = height, width
    return RemoteFile(
        remote_id=item["id"],
        directory_id=item["parentReference"]["id"],
        name=item["name"],
        version=parse_quick_xor_hash(item) or item["eTag"],
        modified_at=datetime.fromisoformat(item["lastModifiedDateTime"]),
        width=width,
        height=height,
        # The value is the camera's local time, despite its `Z` suffix.
        taken_at=parse_date_time(photo.get("takenDateTime")),
        location=parse_coordinates(location.get("latitude"), location.get("longitude")),
        link=item.get("webUrl"),
    )


@translate_parse_errors()
def parse_directory(item: JsonObject) -> RemoteDirectory:
    return RemoteDirectory(
        remote_id=item["id"],
        parent_id=item.get("parentReference", {}).get("id"),
        name=item["name"],
        link=item.get("webUrl"),
    )


@translate_parse_errors()
def parse_quick_xor_hash(item: JsonObject) -> str | None:
    quick_xor_hash = item.get("file", {}).get("hashes", {}).get("quickXorHash")
    return str(quick_xor_hash) if quick_xor_hash else None


@translate_parse_errors()
def parse_upload_url(body: JsonObject) -> str:
    return str(body["uploadUrl"])


def _parse_item(item: JsonObject) -> list[Change]:
    if "deleted" in item:
        return [RemovedFile(item["id"]), RemovedDirectory(item["id"])]
    if "root" in item:
        return []
    if "folder" in item:
        return [parse_directory(item)]
    if "file" in item and is_photo_name(item["name"]):
        return [parse_file(item)]
    # An indexed photo can be renamed to something that is not an image.
    return [RemovedFile(item["id"])]
