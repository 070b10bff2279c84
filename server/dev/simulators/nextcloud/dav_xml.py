"""The XML bodies of Nextcloud's WebDAV responses."""

from urllib.parse import quote
from xml.sax.saxutils import escape

from flask import Response
from werkzeug.http import http_date

from dev.simulators.storage.contents import get_image_metadata, get_mime_type, get_size_bytes
from dev.simulators.storage.file_tree import FileTree, Node

_NAMESPACES = (
    'xmlns:d="DAV:" xmlns:s="http://sabredav.org/ns" '
    'xmlns:oc="http://owncloud.org/ns" xmlns:nc="http://nextcloud.org/ns"'
)
_PHOTO_PROPERTY_NAMES = ("nc:metadata-photos-size", "nc:metadata-photos-gps")
# The Photos app extracts EXIF from these types only.
_TYPES_WITH_METADATA = ("image/jpeg", "image/tiff", "image/webp")


def build_dav_error(status: int, exception: str, message: str) -> Response:
    body = (
        f"<d:error {_NAMESPACES}><s:exception>Sabre\\DAV\\Exception\\{exception}</s:exception>"
        f"<s:message>{escape(message)}</s:message></d:error>"
    )
    return _build_xml_response(body, status)


def build_multistatus(tree: FileTree, nodes: list[Node], root_href: str) -> Response:
    responses = "".join(_format_response(tree, node, root_href) for node in nodes)
    return _build_xml_response(f"<d:multistatus {_NAMESPACES}>{responses}</d:multistatus>", 207)


def format_etag(tree: FileTree, node: Node) -> str:
    """A directory's ETag changes with anything below it."""
    return f'"{node.id:x}-{tree.change_count if node.is_directory else node.revision:x}"'


def _build_xml_response(body: str, status: int) -> Response:
    return Response(f'<?xml version="1.0"?>\n{body}', status, mimetype="application/xml")


def _format_response(tree: FileTree, node: Node, root_href: str) -> str:
    href = root_href + quote(tree.get_path(node)) + ("/" if node.is_directory else "")
    properties = {
        "d:resourcetype": "<d:collection/>" if node.is_directory else "",
        "d:getetag": format_etag(tree, node),
        "d:getlastmodified": http_date(node.modified_at),
        "oc:fileid": str(node.id),
        **({} if node.is_directory else _get_file_properties(node)),
    }
    present = "".join(f"<{name}>{value}</{name}>" for name, value in properties.items())
    absent = "".join(f"<{name}/>" for name in _PHOTO_PROPERTY_NAMES if name not in properties)
    propstats = _format_propstat(present, "200 OK") + _format_propstat(absent, "404 Not Found")
    return f"<d:response><d:href>{href}</d:href>{propstats}</d:response>"


def _format_propstat(properties: str, status: str) -> str:
    content = f"<d:prop>{properties}</d:prop><d:status>HTTP/1.1 {status}</d:status>"
    return f"<d:propstat>{content}</d:propstat>" if properties else ""


def _get_file_properties(node: Node) -> dict[str, str]:
    properties = {"d:getcontentlength": str(get_size_bytes(node))}
    metadata = get_image_metadata(node) if get_mime_type(node) in _TYPES_WITH_METADATA else None
    if metadata is not None:
        properties["nc:metadata-photos-size"] = (
            f"<width>{metadata.width}</width><height>{metadata.height}</height>"
        )
    if metadata is not None and metadata.lat is not None:
        properties["nc:metadata-photos-gps"] = (
            f"<latitude>{metadata.lat}</latitude><longitude>{metadata.lon}</longitude>"
        )
    return properties
