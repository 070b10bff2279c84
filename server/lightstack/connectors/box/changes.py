"""A depth-first traversal of the directories, then the event stream from where it began."""

from datetime import UTC, datetime, timedelta

from pydantic import BaseModel

from lightstack.connectors.bearer_client import BearerClient
from lightstack.connectors.box import parsers
from lightstack.connectors.box.client import ITEM_FIELDS, BadRequestError, BoxEndpoints
from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.storage import ChangePage, CursorExpiredError, RemoteDirectory

ITEM_PAGE_SIZE = 1000
EVENT_PAGE_SIZE = 500
# Box keeps user events for at least two weeks, and drops older ones without an error.
MAX_STREAM_POSITION_AGE = timedelta(days=13)


class Cursor(BaseModel):
    """`marker` continues the listing of the last of `pending_directory_ids`."""

    stream_position: str
    positioned_at: datetime
    pending_directory_ids: list[str]
    marker: str | None = None


class BoxChangeReader:
    def __init__(self, client: BearerClient, endpoints: BoxEndpoints) -> None:
        self._client = client
        self._endpoints = endpoints

    @translate_parse_errors()
    def list_changes(self, cursor: str | None) -> ChangePage:
        if cursor is None:
            return self._list_directory(_create_cursor(self._get_events("now"), [parsers.ROOT_ID]))
        position = Cursor.model_validate_json(cursor)
        if datetime.now(UTC) - position.positioned_at > MAX_STREAM_POSITION_AGE:
            raise CursorExpiredError(detail="The stream position is older than Box's event history")
        try:
            if position.pending_directory_ids:
                return self._list_directory(position)
            return self._read_events(position)
        except BadRequestError as error:
            raise CursorExpiredError(detail=error.detail) from error

    def _list_directory(self, position: Cursor) -> ChangePage:
        *other_ids, directory_id = position.pending_directory_ids
        body = self._get_items(directory_id, position.marker)
        changes = parsers.parse_items(body, self._endpoints.web_url)
        child_ids = [item.remote_id for item in changes if isinstance(item, RemoteDirectory)]
        marker = body.get("next_marker") or None
        pending_ids = [*other_ids, *child_ids, *([directory_id] if marker else [])]
        cursor = position.model_copy(
            update={"pending_directory_ids": pending_ids, "marker": marker}
        )
        return ChangePage(changes=changes, cursor=cursor.model_dump_json(), has_more=True)

    def _read_events(self, position: Cursor) -> ChangePage:
        body = self._get_events(position.stream_position)
        cursor = _create_cursor(body, parsers.parse_populated_directory_ids(body))
        return ChangePage(
            changes=parsers.parse_events(body, self._endpoints.web_url),
            cursor=cursor.model_dump_json(),
            # Only an empty page ends the stream: a short one can have a successor.
            has_more=bool(body["entries"]),
        )

    def _get_items(self, directory_id: str, marker: str | None) -> JsonObject:
        parameters = {"usemarker": "true", "limit": str(ITEM_PAGE_SIZE), "fields": ITEM_FIELDS}
        if marker:
            parameters["marker"] = marker
        url = f"{self._endpoints.api_url}/folders/{directory_id}/items"
        try:
            return self._client.get_json(url, params=parameters)
        except NotFoundError:
            # The directory was deleted during the traversal, and the event stream will say so.
            return {"entries": []}

    def _get_events(self, stream_position: str) -> JsonObject:
        parameters = {
            "stream_type": "changes",
            "stream_position": stream_position,
            "limit": str(EVENT_PAGE_SIZE),
        }
        return self._client.get_json(f"{self._endpoints.api_url}/events", params=parameters)


def _create_cursor(events: JsonObject, pending_directory_ids: list[str]) -> Cursor:
    return Cursor(
        stream_position=str(events["next_stream_position"]),
        positioned_at=datetime.now(UTC),
        pending_directory_ids=pending_directory_ids,
    )
