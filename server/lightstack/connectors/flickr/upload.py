"""Uploads to Flickr, which has no idempotency key and reports no hash.

Each photo is sent with a machine tag that identifies its upload. After an unknown outcome the
account's newest photos are searched for that tag; once the photo id is recorded, the tag goes.
"""

import re
from datetime import timedelta
from pathlib import PurePosixPath
from xml.etree.ElementTree import Element

import httpx2
from defusedxml import ElementTree

from lightstack.connectors.errors import (
    ConnectorError,
    RateLimitedError,
    RequestRejectedError,
    ServiceUnavailableError,
    StorageFullError,
)
from lightstack.connectors.flickr.client import FlickrClientMixin
from lightstack.connectors.flickr.errors import create_api_error, raise_for_http_error
from lightstack.connectors.flickr.privacy import format_privacy
from lightstack.connectors.flickr.tags import format_tags
from lightstack.connectors.flickr.values import format_caption
from lightstack.connectors.http import send_request, translate_parse_errors
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.oauth1 import create_authorization_header
from lightstack.connectors.uploading import UPLOAD_TIMEOUT, UploadReceipt, UploadRequest

MARKER_TAG_PREFIX = "lightstack:upload="
MAX_TAG_COUNT = 75
LOOKUP_PAGE_SIZE = 500
MAX_LOOKUP_PAGE_COUNT = 8
CLOCK_SKEW_ALLOWANCE = timedelta(minutes=10)

_PLAIN_FILE_NAME = re.compile(r"[A-Za-z0-9 ._()-]+")
_ERRORS_BY_CODE: dict[int, tuple[type[ConnectorError], str | None]] = {
    3: (ServiceUnavailableError, None),
    5: (RequestRejectedError, "Flickr doesn't recognise this file as a photo."),
    6: (StorageFullError, "This Flickr account has reached its upload limit."),
    8: (RequestRejectedError, "This photo is larger than Flickr accepts."),
    14: (RateLimitedError, None),
}


class FlickrUploading(FlickrClientMixin):
    def upload_file(self, account: RemoteAccount, request: UploadRequest) -> UploadReceipt:
        context, url = self.client.context, self.client.endpoints.upload_url
        context.quota.consume_call(account.account_id)
        fields = _build_upload_fields(request)
        # Flickr expects a signature over the text fields alone, as if they were a form.
        header = create_authorization_header(context, account.credentials, "POST", url, fields)
        with request.file.path.open("rb") as stream:
            http_request = context.http_client.build_request(
                "POST",
                url,
                headers={"Authorization": header},
                data=fields,
                files={"photo": (_get_wire_name(request), stream, request.file.mime_type)},
                timeout=UPLOAD_TIMEOUT,
            )
            response = send_request(context.http_client, http_request)
        return UploadReceipt(remote_id=parse_upload_response(response))

    @translate_parse_errors()
    def find_upload(self, account: RemoteAccount, request: UploadRequest) -> UploadReceipt | None:
        """Lists the account instead of searching, because the search index lags behind."""
        for page_number in range(1, MAX_LOOKUP_PAGE_COUNT + 1):
            page = self.client.read(
                "people.getPhotos",
                account,
                user_id="me",
                min_upload_date=int((request.accepted_at - CLOCK_SKEW_ALLOWANCE).timestamp()),
                extras="machine_tags",
                per_page=LOOKUP_PAGE_SIZE,
                page=page_number,
            )["photos"]
            for photo in page["photo"]:
                if MARKER_TAG_PREFIX + request.marker in photo.get("machine_tags", ""):
                    return UploadReceipt(remote_id=str(photo["id"]))
            if page_number >= int(page["pages"]):
                break
        return None

    def finish_upload(self, account: RemoteAccount, photo_id: str, request: UploadRequest) -> None:
        # setTags replaces the whole list, including the keywords that Flickr read from the file.
        tags = request.merge_tags_with_keywords()[:MAX_TAG_COUNT]
        self.client.write("photos.setTags", account, photo_id=photo_id, tags=format_tags(tags))
        if request.taken_at is not None and not request.is_taken_at_in_file:
            date_taken = request.taken_at.isoformat(sep=" ", timespec="seconds")
            self.client.write("photos.setDates", account, photo_id=photo_id, date_taken=date_taken)


@translate_parse_errors()
def parse_upload_response(response: httpx2.Response) -> str:
    """Return the new photo's id."""
    raise_for_http_error(response)
    root = _parse_xml(response.content)
    if (failure := root.find("err")) is not None:
        raise _create_upload_error(int(failure.attrib["code"]))
    photo_id = root.findtext("photoid", "").strip()
    if not photo_id:
        raise ServiceUnavailableError(detail="The upload response has no photoid")
    return photo_id


def _parse_xml(content: bytes) -> Element:
    try:
        return ElementTree.fromstring(content)
    except ElementTree.ParseError as error:
        raise ServiceUnavailableError(detail="The upload response is not XML") from error


def _create_upload_error(code: int) -> ConnectorError:
    if code not in _ERRORS_BY_CODE:
        return create_api_error("upload", code)
    error_class, message = _ERRORS_BY_CODE[code]
    return error_class(message, detail=f"upload failed with code {code}")


def _build_upload_fields(request: UploadRequest) -> dict[str, str]:
    # With a full tag list, the marker replaces the last tag until `finish_upload`.
    tags = [MARKER_TAG_PREFIX + request.marker, *request.tags][:MAX_TAG_COUNT]
    # Flickr titles an untitled photo from the file's metadata, or else from the name that it got.
    is_renamed = _get_wire_name(request) != request.file.name
    default_title = PurePosixPath(request.file.name).stem if is_renamed else ""
    fields = {
        "title": request.title or default_title,
        "description": format_caption(request.caption),
        "tags": format_tags(tags),
        **format_privacy(request.privacy),
    }
    return {name: value for name, value in fields.items() if value}


def _get_wire_name(request: UploadRequest) -> str:
    """Flickr refuses the signature of a request whose file name is not ASCII."""
    name = request.file.name
    return name if _PLAIN_FILE_NAME.fullmatch(name) else f"photo{PurePosixPath(name).suffix}"
