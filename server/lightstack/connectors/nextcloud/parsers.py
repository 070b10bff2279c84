"""Pure parsers of Nextcloud's WebDAV and OCS responses."""

from dataclasses import dataclass
from email.utils import parsedate_to_datetime
from pathlib import PurePosixPath
from urllib.parse import unquote
from xml.etree.ElementTree import Element

from defusedxml import ElementTree

from lightstack.connectors.directory_scan import DirectoryPage
from lightstack.connectors.errors import ServiceUnavailableError
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteIdentity
from lightstack.connectors.storage import RemoteDirectory, RemoteFile
from lightstack.connectors.values import parse_coordinates

NAMESPACES = {"d": "DAV:", "oc": "http://owncloud.org/ns", "nc": "http://nextcloud.org/ns"}


@dataclass(frozen=True)
class Resource:
    """`path` is relative to the user's root, which is `/`. `properties` are the present ones."""

    path: str
    properties: Element

    @property
    def is_directory(self) -> bool:
        return self.properties.find("d:resourcetype/d:collection", NAMESPACES) is not None

    @property
    def etag(self) -> str:
        return (self.get_text("d:getetag") or "").strip('"')

    def get_text(self, property_path: str) -> str | None:
        return self.properties.findtext(property_path, namespaces=NAMESPACES) or None

    def get_integer(self, property_path: str) -> int | None:
        text = self.get_text(property_path)
        return int(text) if text and text.isdecimal() else None


def parse_multistatus(content: bytes) -> list[Resource]:
    """The first resource of a PROPFIND response is the requested one."""
    try:
        responses = ElementTree.fromstring(content).findall("d:response", NAMESPACES)
    except (ElementTree.ParseError, ValueError) as error:
        raise ServiceUnavailableError(detail="The multistatus body is not XML") from error
    if not responses:
        raise ServiceUnavailableError(detail="The multistatus body has no response element")
    return [_parse_resource(response) for response in responses]


def parse_listing(resources: list[Resource], base_url: str) -> DirectoryPage:
    return DirectoryPage(
        [
            parse_directory(item, base_url) if item.is_directory else parse_file(item, base_url)
            for item in resources
        ]
    )


@translate_parse_errors()
def parse_file(resource: Resource, base_url: str) -> RemoteFile:
    path = PurePosixPath(resource.path)
    file_id = int(resource.get_text("oc:fileid") or "")
    return RemoteFile(
        remote_id=str(file_id),
        directory_id=str(path.parent),
        name=path.name,
        path=resource.path,
        version=resource.etag,
        modified_at=parsedate_to_datetime(resource.get_text("d:getlastmodified") or ""),
        width=resource.get_integer("nc:metadata-photos-size/width"),
        height=resource.get_integer("nc:metadata-photos-size/height"),
        location=parse_coordinates(
            resource.get_text("nc:metadata-photos-gps/latitude"),
            resource.get_text("nc:metadata-photos-gps/longitude"),
        ),
        link=_format_link(resource, base_url),
    )


def parse_directory(resource: Resource, base_url: str) -> RemoteDirectory:
    """A directory's id is its path, because WebDAV addresses an upload's parent by path."""
    path = PurePosixPath(resource.path)
    return RemoteDirectory(
        remote_id=resource.path,
        parent_id=str(path.parent),
        name=path.name,
        path=resource.path,
        link=_format_link(resource, base_url),
    )


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    user = body["ocs"]["data"]
    user_id = str(user["id"])
    return RemoteIdentity(
        remote_user_id=user_id,
        display_name=user.get("display-name") or user_id,
        credentials=credentials,
    )


@translate_parse_errors()
def _parse_resource(response: Element) -> Resource:
    href = unquote(response.findtext("d:href", "", NAMESPACES))
    # What follows the DAV root is `<collection>/<user id>/<path>`.
    path_segments = href.split("/remote.php/dav/", 1)[1].rstrip("/").split("/")[2:]
    properties = Element("properties")
    for propstat in response.iterfind("d:propstat", NAMESPACES):
        if " 200 " in propstat.findtext("d:status", "", NAMESPACES):
            properties.extend(propstat.findall("d:prop/*", NAMESPACES))
    return Resource("/" + "/".join(path_segments), properties)


def _format_link(resource: Resource, base_url: str) -> str | None:
    file_id = resource.get_integer("oc:fileid")
    return None if file_id is None else f"{base_url}/index.php/f/{file_id}"
