"""The upload roles of the SmugMug connector."""

import base64
import html
from contextlib import suppress
from datetime import datetime, timedelta

from lightstack.connectors.errors import ConnectorError, NameConflictError
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteAccount
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.records import Coordinates
from lightstack.connectors.smugmug import parsers
from lightstack.connectors.smugmug.client import (
    SmugMugClient,
    SmugMugEndpoints,
    build_album_uri,
    build_image_uri,
)
from lightstack.connectors.smugmug.image_parsers import format_image_id
from lightstack.connectors.uploading import UploadReceipt, UploadRequest

DEFAULT_ALBUM_TITLE = "Lightstack Uploads"
CLOCK_SKEW_TOLERANCE = timedelta(minutes=1)
NO_LOCATION = Coordinates(0, 0)


class SmugMugUploader:
    def __init__(self, context: ConnectorContext, endpoints: SmugMugEndpoints) -> None:
        self._context = context
        self._endpoints = endpoints

    def upload_file(self, account: RemoteAccount, request: UploadRequest) -> UploadReceipt:
        client = self._create_client(account.credentials)
        album_uri = self._get_destination_uri(account, request)
        # A missing album would be upload error 5, which also means "try again".
        client.get_json(album_uri)
        md5 = request.file.compute_digest("md5")
        body = client.upload_file(request.file, _build_upload_headers(request, album_uri, md5))
        image_id = parsers.parse_upload_result(body)
        is_verified = False
        # The image is stored: a failure to read its hash must not cause a second upload.
        with suppress(ConnectorError):
            image = parsers.get_object(client.get_json(build_image_uri(image_id)))
            is_verified = image.get("ArchivedMD5") == md5.hex()
        return UploadReceipt(remote_id=image_id, is_verified=is_verified)

    def find_upload(self, account: RemoteAccount, request: UploadRequest) -> UploadReceipt | None:
        client = self._create_client(account.credentials)
        md5 = request.file.compute_digest("md5").hex()
        for body in client.iter_pages(f"{self._get_destination_uri(account, request)}!images"):
            for image in parsers.get_objects(body):
                if _is_copy_of_upload(image, request, md5):
                    return UploadReceipt(remote_id=format_image_id(image), is_verified=True)
        return None

    def finish_upload(self, account: RemoteAccount, photo_id: str, request: UploadRequest) -> None:
        """A header cannot carry line breaks or long text. SmugMug renders captions as HTML."""
        fields = {
            "Caption": html.escape(request.caption, quote=False),
            "KeywordArray": request.merge_tags_with_keywords() if request.tags else [],
        }
        if changes := {name: value for name, value in fields.items() if value}:
            self._patch_image(account, photo_id, changes)

    def create_destination(self, account: RemoteAccount, title: str) -> str:
        client = self._create_client(account.credentials)
        root_uri = parsers.parse_root_node_uri(client.get_json("/api/v2!authuser"))
        children_uri = f"{root_uri}!children"
        if album_id := _find_private_album(client, children_uri, title):
            return album_id
        node = {"Type": "Album", "Name": title, "Privacy": "Private"}
        try:
            body = client.send_json("POST", children_uri, node)
        except NameConflictError:
            # A concurrent upload can create the default album first.
            if album_id := _find_private_album(client, children_uri, title):
                return album_id
            raise
        return parsers.parse_node_album_id(parsers.get_object(body))

    def set_location(self, account: RemoteAccount, photo_id: str, location: Coordinates) -> None:
        self._patch_image(account, photo_id, {"Latitude": location.lat, "Longitude": location.lon})

    def remove_location(self, account: RemoteAccount, photo_id: str) -> None:
        self.set_location(account, photo_id, NO_LOCATION)

    def _get_destination_uri(self, account: RemoteAccount, request: UploadRequest) -> str:
        album_id = request.destination_id or self.create_destination(account, DEFAULT_ALBUM_TITLE)
        return build_album_uri(album_id)

    def _patch_image(self, account: RemoteAccount, photo_id: str, changes: JsonObject) -> None:
        client = self._create_client(account.credentials)
        client.send_json("PATCH", build_image_uri(photo_id), changes)

    def _create_client(self, credentials: Credentials) -> SmugMugClient:
        return SmugMugClient(self._context, self._endpoints, credentials)


def _find_private_album(client: SmugMugClient, children_uri: str, title: str) -> str | None:
    for body in client.iter_pages(children_uri):
        if album_id := parsers.find_private_album_id(body, title):
            return album_id
    return None


def _build_upload_headers(request: UploadRequest, album_uri: str, md5: bytes) -> dict[str, bytes]:
    headers = {
        "Content-Length": str(request.file.size_bytes),
        "Content-MD5": base64.b64encode(md5).decode(),
        "Content-Type": request.file.mime_type,
        "X-Smug-AlbumUri": album_uri,
        "X-Smug-FileName": _format_header_text(request.file.name),
        "X-Smug-ResponseType": "JSON",
        "X-Smug-Title": _format_header_text(request.title),
        "X-Smug-Version": "v2",
    }
    return {name: value.encode() for name, value in headers.items() if value}


def _format_header_text(text: str) -> str:
    """Replace the ASCII control characters that a header value cannot contain."""
    return "".join(" " if character < " " else character for character in text).strip()


@translate_parse_errors()
def _is_copy_of_upload(image: JsonObject, request: UploadRequest, md5: str) -> bool:
    """An identical file that predates the request is the user's earlier upload, not this one."""
    file_name = _format_header_text(request.file.name)
    if image.get("ArchivedMD5") != md5 or image["FileName"] != file_name:
        return False
    uploaded_at = datetime.fromisoformat(image["DateTimeUploaded"])
    return uploaded_at >= request.accepted_at - CLOCK_SKEW_TOLERANCE
