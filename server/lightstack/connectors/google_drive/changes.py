"""A full listing, then the change feed from the position at which that listing began."""

from pydantic import BaseModel

from lightstack.connectors.bearer_client import BearerClient
from lightstack.connectors.errors import BadRequestError, NotFoundError
from lightstack.connectors.google_drive import parsers
from lightstack.connectors.google_drive.client import FILE_FIELDS
from lightstack.connectors.http import translate_parse_errors
from lightstack.connectors.storage import ChangePage, CursorExpiredError

PAGE_SIZE = 1000
# Other people's directories are included, because the user's own images can be in them.
LISTING_QUERY = (
    "trashed = false and ((mimeType contains 'image/' and 'me' in owners)"
    f" or mimeType = '{parsers.DIRECTORY_MIME_TYPE}')"
)


class Cursor(BaseModel):
    """`listing_token` is None once the full listing has ended."""

    change_token: str
    listing_token: str | None = None


@translate_parse_errors()
def list_changes(client: BearerClient, api_url: str, cursor: str | None) -> ChangePage:
    if cursor is None:
        change_token = client.get_json(f"{api_url}/changes/startPageToken")["startPageToken"]
        return _list_files(client, api_url, Cursor(change_token=change_token))
    position = Cursor.model_validate_json(cursor)
    try:
        if position.listing_token is not None:
            return _list_files(client, api_url, position)
        return _read_feed(client, api_url, position)
    except (BadRequestError, NotFoundError) as error:
        raise CursorExpiredError(detail=error.detail) from error


def _list_files(client: BearerClient, api_url: str, position: Cursor) -> ChangePage:
    parameters: dict[str, str | int] = {
        "q": LISTING_QUERY,
        "pageSize": PAGE_SIZE,
        "fields": f"nextPageToken,files({FILE_FIELDS})",
    }
    if position.listing_token is not None:
        parameters["pageToken"] = position.listing_token
    body = client.get_json(f"{api_url}/files", params=parameters)
    cursor = Cursor(change_token=position.change_token, listing_token=body.get("nextPageToken"))
    # The feed follows the last page, to pick up whatever changed during the listing.
    return ChangePage(
        changes=parsers.parse_file_list(body), cursor=cursor.model_dump_json(), has_more=True
    )


def _read_feed(client: BearerClient, api_url: str, position: Cursor) -> ChangePage:
    fields = f"nextPageToken,newStartPageToken,changes(fileId,removed,file({FILE_FIELDS}))"
    body = client.get_json(
        f"{api_url}/changes",
        params={"pageToken": position.change_token, "pageSize": PAGE_SIZE, "fields": fields},
    )
    cursor = Cursor(change_token=body.get("nextPageToken") or body["newStartPageToken"])
    return ChangePage(
        changes=parsers.parse_change_list(body),
        cursor=cursor.model_dump_json(),
        has_more="nextPageToken" in body,
    )
