"""SmugMug's envelope, users, nodes, image URLs and upload results."""

from urllib.parse import parse_qs, urlsplit

from lightstack.connectors.errors import (
    ConnectorError,
    NotFoundError,
    RequestRejectedError,
    ServiceUnavailableError,
)
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteIdentity

UPLOAD_REFUSAL_MESSAGES = {
    6: "SmugMug needs its Source add-on to store this kind of file.",
    64: "SmugMug doesn't accept this kind of file.",
    66: "This file is too large for SmugMug.",
}


@translate_parse_errors()
def get_object(body: JsonObject) -> JsonObject:
    """Unwrap a response, whose `Locator` names the key of its content."""
    return dict(body["Response"][body["Response"]["Locator"]])


@translate_parse_errors()
def get_objects(body: JsonObject) -> list[JsonObject]:
    """An empty list omits its key."""
    return list(body["Response"].get(body["Response"]["Locator"], []))


def get_expansion(body: JsonObject, item: JsonObject, link_name: str) -> JsonObject:
    """Return the object that `_expand=<link_name>` added for `item`, or an empty one."""
    uri = item.get("Uris", {}).get(link_name, {}).get("Uri")
    expansion = body.get("Expansions", {}).get(uri, {})
    return dict(expansion.get(expansion.get("Locator"), {}))


@translate_parse_errors()
def parse_next_start(body: JsonObject) -> int | None:
    pages = body["Response"].get("Pages", {})
    if "NextPage" not in pages:
        return None
    # A page can be shorter than requested, so only SmugMug knows where the next one starts.
    return int(parse_qs(urlsplit(pages["NextPage"]).query)["start"][0])


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    user = get_object(body)
    return RemoteIdentity(
        remote_user_id=user["NickName"],
        display_name=user.get("Name") or user["NickName"],
        credentials=credentials,
    )


@translate_parse_errors()
def parse_root_node_uri(body: JsonObject) -> str:
    return str(get_object(body)["Uris"]["Node"]["Uri"])


@translate_parse_errors()
def find_private_album_id(body: JsonObject, title: str) -> str | None:
    """Search one page of a folder's children."""
    for node in get_objects(body):
        if (node["Type"], node["Name"], node.get("Privacy")) == ("Album", title, "Private"):
            return parse_node_album_id(node)
    return None


@translate_parse_errors()
def parse_node_album_id(node: JsonObject) -> str:
    return _get_last_segment(node["Uris"]["Album"]["Uri"])


@translate_parse_errors()
def parse_upload_result(body: JsonObject) -> str:
    """Return the new image's id. A refusal arrives with HTTP 200."""
    if body["stat"] != "ok":
        raise _build_upload_error(body["code"])
    return _get_last_segment(body["Image"]["ImageUri"])


@translate_parse_errors()
def select_image_url(size_details: JsonObject, max_edge: int) -> str:
    """Return the size nearest to `max_edge`. Large sizes can be missing."""
    sizes = [
        (max(size["Width"], size["Height"]), str(size["Url"]))
        for name, size in size_details.items()
        if name.startswith("ImageSize") and name != "ImageSizeOriginal"
    ]
    if not sizes:
        raise NotFoundError(detail="The image has no sizes yet")
    return min(sizes, key=lambda size: abs(size[0] - max_edge))[1]


def parse_original_url(body: JsonObject) -> str:
    image = get_object(body)
    if "ArchivedUri" not in image:
        raise NotFoundError(detail="The image has no ArchivedUri")
    return str(image["ArchivedUri"])


def _build_upload_error(code: int) -> ConnectorError:
    detail = f"SmugMug refused the upload with code {code}"
    if code in UPLOAD_REFUSAL_MESSAGES:
        return RequestRejectedError(UPLOAD_REFUSAL_MESSAGES[code], detail=detail)
    return ServiceUnavailableError(detail=detail)


def _get_last_segment(uri: str) -> str:
    return uri.rpartition("/")[2]
