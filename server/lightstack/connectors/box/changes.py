"""A traversal of the directories, then the event stream from the position at which it began."""

from datetime import timedelta
from functools import partial

from lightstack.connectors.bearer_client import BearerClient
from lightstack.connectors.box import parsers
from lightstack.connectors.box.client import ITEM_FIELDS, BoxEndpoints
from lightstack.connectors.directory_scan import DirectoryPage, ScanCursor, scan_directories
from lightstack.connectors.errors import BadRequestError
from lightstack.connectors.http import JsonObject
from lightstack.connectors.storage import ChangePage, CursorExpiredError

ITEM_PAGE_SIZE = 1000
EVENT_PAGE_SIZE = 500
# Box keeps user events for at least two weeks.
MAX_CURSOR_AGE = timedelta(days=13)


def list_changes(client: BearerClient, endpoints: BoxEndpoints, cursor: str | None) -> ChangePage:
    if cursor is None:
        position = parsers.parse_stream_position(_get_events(client, endpoints, "now"))
        scan = ScanCursor(revision=position, pending_directory_ids=[parsers.ROOT_ID])
    else:
        scan = ScanCursor.parse(cursor, MAX_CURSOR_AGE)
    try:
        if scan.pending_directory_ids:
            return scan_directories(scan, partial(_list_directory, client, endpoints))
        return parsers.parse_events(
            _get_events(client, endpoints, scan.revision), endpoints.web_url
        )
    except BadRequestError as error:
        raise CursorExpiredError(detail=error.detail) from error


def _list_directory(
    client: BearerClient, endpoints: BoxEndpoints, directory_id: str, marker: str | None
) -> DirectoryPage:
    parameters = {"usemarker": "true", "limit": str(ITEM_PAGE_SIZE), "fields": ITEM_FIELDS}
    if marker:
        parameters["marker"] = marker
    body = client.get_json(f"{endpoints.api_url}/folders/{directory_id}/items", params=parameters)
    return parsers.parse_listing(body, endpoints.web_url)


def _get_events(client: BearerClient, endpoints: BoxEndpoints, stream_position: str) -> JsonObject:
    parameters = {
        "stream_type": "changes",
        "stream_position": stream_position,
        "limit": str(EVENT_PAGE_SIZE),
    }
    return client.get_json(f"{endpoints.api_url}/events", params=parameters)
