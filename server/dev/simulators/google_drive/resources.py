"""Drive's file resources, partial responses and errors."""

import re
from typing import NoReturn

from flask import Response, abort, make_response, request

from dev.simulators.storage.contents import (
    get_hex_digest,
    get_image_metadata,
    get_mime_type,
    get_orientation,
)
from dev.simulators.storage.file_tree import ROOT_ID, Node
from lightstack.connectors.http import JsonObject

DIRECTORY_MIME_TYPE = "application/vnd.google-apps.folder"
DEFAULT_FIELDS = "kind,id,name,mimeType,files,changes,fileId,removed,file"
ID_PREFIX = "1Drive_"


def format_id(node_id: int) -> str:
    return f"{ID_PREFIX}{node_id}"


def parse_id(file_id: str) -> int:
    return ROOT_ID if file_id == "root" else int(file_id.removeprefix(ID_PREFIX))


def format_file(node: Node, base_url: str, *, has_thumbnail: bool) -> JsonObject:
    file_id = format_id(node.id)
    resource: JsonObject = {
        "kind": "drive#file",
        "id": file_id,
        "name": node.name,
        "mimeType": DIRECTORY_MIME_TYPE if node.is_directory else get_mime_type(node),
        "parents": [format_id(node.parent_id)],
        "trashed": node.is_deleted,
        "ownedByMe": True,
        "modifiedTime": node.modified_at.strftime("%Y-%m-%dT%H:%M:%S.%f")[:-3] + "Z",
        "webViewLink": f"{base_url}/file/d/{file_id}/view",
    }
    if not node.is_directory:
        resource["md5Checksum"] = get_hex_digest(node, "md5")
    if has_thumbnail:
        resource["thumbnailLink"] = f"{base_url}/drive-storage/{file_id}=s220"
        resource["imageMediaMetadata"] = _format_image_metadata(node)
    return select_fields(resource)


def select_fields(resource: JsonObject) -> JsonObject:
    """Keep the keys that `fields` names at any depth, which is stricter than returning all."""
    names = re.findall(r"\w+", request.args.get("fields", DEFAULT_FIELDS))
    return {name: value for name, value in resource.items() if name in names}


def build_error_response(status: int, reason: str) -> Response:
    errors = [{"domain": "global", "reason": reason, "message": reason}]
    return make_response({"error": {"code": status, "message": reason, "errors": errors}}, status)


def abort_with_error(status: int, reason: str) -> NoReturn:
    abort(build_error_response(status, reason))


def _format_image_metadata(node: Node) -> JsonObject:
    metadata = get_image_metadata(node)
    if metadata is None:
        return {}
    fields: JsonObject = {"width": metadata.width, "height": metadata.height, "rotation": 0}
    if get_orientation(node) >= 5:
        fields = {"width": metadata.height, "height": metadata.width, "rotation": 1}
    if metadata.taken_at:
        fields["time"] = metadata.taken_at.strftime("%Y:%m:%d %H:%M:%S")
    if metadata.lat is not None:
        fields["location"] = {"latitude": metadata.lat, "longitude": metadata.lon}
    return fields
