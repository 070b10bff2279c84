from typing import Any

from flask import Response, jsonify
from flask_smorest import Blueprint

from lightstack.connectors import protocols
from lightstack.connectors.queries import PhotoFilter, SearchQuery
from lightstack.connectors.records import Coordinates
from lightstack.connectors.uploading import LocationEditor
from lightstack.photos import editing, request_schemas, schemas
from lightstack.photos.arguments_parser import CachingQueryParser
from lightstack.photos.caller import Caller, Read, identify_caller, require_signed_in
from lightstack.photos.request_schemas import ReadQuery
from lightstack.schemas import AccountQuerySchema

blueprint = Blueprint("photos", __name__)
blueprint.ARGUMENTS_PARSER = CachingQueryParser()
photo_page_schema = schemas.PhotoPageSchema()


@blueprint.get("/photos")
@blueprint.arguments(request_schemas.PhotoListQuerySchema(), location="query")
@blueprint.response(200, photo_page_schema)
def list_photos(query: ReadQuery) -> Response:
    """List the photos of a tab."""
    caller = identify_caller()
    return caller.build_response(photo_page_schema, query, _select_tab_read(caller, query))


@blueprint.get("/search")
@blueprint.arguments(request_schemas.SearchQuerySchema(), location="query")
@blueprint.response(200, photo_page_schema)
def search_photos(query: ReadQuery) -> Response:
    """Search by any combination of keyword, location and owner."""
    caller = identify_caller()
    searcher = caller.get_role(protocols.PhotoSearcher, caller.capabilities.search)
    search = _build_search(caller, query)
    return caller.build_response(
        photo_page_schema,
        query,
        lambda account: searcher.search_photos(account, search, query.page_request),
    )


@blueprint.get("/photos/<id>")
@blueprint.arguments(request_schemas.PhotoQuerySchema(), location="query")
@blueprint.response(200, schemas.PhotoDetailsSchema)
def get_photo(query: ReadQuery, id: str) -> Response:
    """Get a photo with its EXIF, location, albums and groups."""
    body = editing.read_photo_details(identify_caller(), id, query)
    return Response(body, mimetype="application/json")


@blueprint.patch("/photos/<id>")
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.arguments(request_schemas.PhotoEditSchema)
@blueprint.response(200, schemas.PhotoEditResultSchema)
def edit_photo(_query: object, body: dict[str, Any], id: str) -> Response:
    """Change the fields that are sent. `failures` lists those that the service refused."""
    return jsonify(editing.edit_photo(identify_caller(), id, body))


@blueprint.patch("/photos/<id>/location")
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.arguments(request_schemas.LocationSchema)
@blueprint.response(204)
def move_photo(_query: object, location: Coordinates, id: str) -> None:
    """Set the location with one service call, for a pin that was moved before an upload."""
    caller = identify_caller()
    upload = caller.capabilities.upload
    has_upload_location = upload is not None and "location" in upload.fields
    editor = caller.get_role(LocationEditor, caller.capabilities.edit or has_upload_location)
    remote_id = caller.parse_id(id)
    caller.run_write(lambda account: editor.set_location(account, remote_id, location))


@blueprint.put("/photos/<id>/favourite")
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.response(204)
def add_favourite(_query: object, id: str) -> None:
    """Add the photo to the account's favourites."""
    _set_favourite(id, is_favourite=True)


@blueprint.delete("/photos/<id>/favourite")
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.response(204)
def remove_favourite(_query: object, id: str) -> None:
    """Remove the photo from the account's favourites."""
    _set_favourite(id, is_favourite=False)


def _set_favourite(photo_id: str, *, is_favourite: bool) -> None:
    caller = identify_caller()
    browser = caller.get_role(protocols.FavouriteBrowser, caller.capabilities.favourite)
    remote_id = caller.parse_id(photo_id)
    caller.run_write(lambda account: browser.set_favourite(account, remote_id, is_favourite))


def _select_tab_read(caller: Caller, query: ReadQuery) -> Read:
    page = query.page_request
    if query.tab == "explore":
        explorer = caller.get_role(protocols.PublicBrowser, caller.capabilities.public_browsing)
        return lambda account: explorer.list_explore_photos(account, page)
    if query.tab == "contacts":
        contacts = caller.get_tab_role(protocols.ContactBrowser, "contacts")
        return lambda account: contacts.list_contact_photos(require_signed_in(account), page)
    owner_id = caller.parse_owner(query.owner)
    if query.tab == "favourites":
        favourites = caller.get_tab_role(protocols.FavouriteBrowser, "favourites")
        return lambda account: favourites.list_favourites(account, owner_id, page)
    if query.added_before is not None:
        caller.ensure_declared(caller.capabilities.month_jump, "added_before")
    browser = caller.get_tab_role(protocols.PhotoBrowser, "photos")
    photo_filter = PhotoFilter(owner_remote_id=owner_id, added_before=query.added_before)
    return lambda account: browser.list_photos(account, photo_filter, page)


def _build_search(caller: Caller, query: ReadQuery) -> SearchQuery:
    owner_remote_id = None
    if query.owner in {"me", "contacts"}:
        owner_remote_id = require_signed_in(caller.account).remote_user_id
    elif query.owner is not None and query.owner != "anyone":
        owner_remote_id = caller.parse_id(query.owner)
    centre = None
    if query.lat is not None and query.lon is not None:
        centre = Coordinates(query.lat, query.lon)
    return SearchQuery(
        text=query.q.strip() or None,
        centre=centre,
        radius_km=query.radius,
        owner_remote_id=owner_remote_id,
        is_contacts_only=query.owner == "contacts",
    )
