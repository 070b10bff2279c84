"""Graph's drive items and errors."""

from functools import cache
from typing import NoReturn

from flask import Response, abort, make_response

from dev.simulators.logins import SECONDARY_LOGIN_ID
from dev.simulators.storage.contents import (
    get_content_path,
    get_image_metadata,
    get_mime_type,
    get_orientation,
    get_size_bytes,
)
from dev.simulators.storage.file_tree import ROOT_ID, Node
from lightstack.connectors.http import JsonObject
from lightstack.connectors.onedrive.quick_xor_hash import compute_quick_xor_hash

BUSINESS_LOGIN_ID = SECONDARY_LOGIN_ID
ID_PREFIX = "D4648F06C91D9D3D!"
TIME_FORMAT = "%Y-%m-%dT%H:%M:%SZ"

get_quick_xor_hash = cache(compute_quick_xor_hash)


def parse_id(item_id: str | None) -> int:
    return ROOT_ID if item_id is None else int(item_id.removeprefix(ID_PREFIX))


def format_item(node: Node, base_url: str) -> JsonObject:
    item_id = f"{ID_PREFIX}{node.id}"
    if node.is_deleted:
        return {"id": item_id, "deleted": {}}
    item = {
        "id": item_id,
        "name": node.name,
        "eTag": f"{item_id}.{node.revision}",
        "lastModifiedDateTime": node.modified_at.strftime(TIME_FORMAT),
        "parentReference": {"id": f"{ID_PREFIX}{node.parent_id}"},
        "webUrl": f"{base_url}/view/{item_id}",
    }
    if node.is_directory:
        return {**item, "folder": {}}
    hashes = {"quickXorHash": get_quick_xor_hash(get_content_path(node))}
    file_facet = {"mimeType": get_mime_type(node), "hashes": hashes}
    return {**item, "size": get_size_bytes(node), "file": file_facet, **_format_facets(node)}


def build_error_response(status: int, code: str) -> Response:
    return make_response({"error": {"code": code, "message": code}}, status)


def abort_with_error(status: int, code: str) -> NoReturn:
    abort(build_error_response(status, code))


def _format_facets(node: Node) -> JsonObject:
    """A business drive reports only the time at which a photo was taken."""
    metadata = get_image_metadata(node)
    if metadata is None:
        return {}
    photo = {"takenDateTime": metadata.taken_at.strftime(TIME_FORMAT)} if metadata.taken_at else {}
    if node.login_id == BUSINESS_LOGIN_ID:
        return {"image": {}, "photo": photo}
    orientation = get_orientation(node)
    image = {"width": metadata.width, "height": metadata.height}
    if orientation >= 5:
        image = {"width": metadata.height, "height": metadata.width}
    facets: JsonObject = {"image": image, "photo": {**photo, "orientation": orientation}}
    if metadata.lat is not None:
        facets["location"] = {"latitude": metadata.lat, "longitude": metadata.lon}
    return facets
