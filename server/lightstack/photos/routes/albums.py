from flask import Response
from flask_smorest import Blueprint

from lightstack.connectors.protocols import AlbumBrowser
from lightstack.photos import request_schemas, schemas
from lightstack.photos.arguments_parser import CachingQueryParser
from lightstack.photos.caller import identify_caller
from lightstack.photos.request_schemas import ReadQuery

blueprint = Blueprint("albums", __name__)
blueprint.ARGUMENTS_PARSER = CachingQueryParser()
album_schema = schemas.AlbumSchema()
album_page_schema = schemas.AlbumPageSchema()
photo_page_schema = schemas.PhotoPageSchema()


@blueprint.get("/albums")
@blueprint.arguments(request_schemas.OwnerQuerySchema(), location="query")
@blueprint.response(200, album_page_schema)
def list_albums(query: ReadQuery) -> Response:
    """List the account's albums, or those of `owner`."""
    caller = identify_caller()
    browser = caller.get_tab_role(AlbumBrowser, "albums")
    owner_id = caller.parse_owner(query.owner)
    return caller.build_response(
        album_page_schema,
        query,
        lambda account: browser.list_albums(account, owner_id, query.page_request),
    )


@blueprint.get("/albums/<id>")
@blueprint.arguments(request_schemas.ReadQuerySchema(), location="query")
@blueprint.response(200, album_schema)
def get_album(query: ReadQuery, id: str) -> Response:
    """Get an album."""
    caller = identify_caller()
    browser = caller.get_tab_role(AlbumBrowser, "albums")
    album_id = caller.parse_id(id)
    return caller.build_response(
        album_schema, query, lambda account: browser.get_album(account, album_id)
    )


@blueprint.get("/albums/<id>/photos")
@blueprint.arguments(request_schemas.PageQuerySchema(), location="query")
@blueprint.response(200, photo_page_schema)
def list_album_photos(query: ReadQuery, id: str) -> Response:
    """List an album's photos in the album's order."""
    caller = identify_caller()
    browser = caller.get_tab_role(AlbumBrowser, "albums")
    album_id = caller.parse_id(id)
    return caller.build_response(
        photo_page_schema,
        query,
        lambda account: browser.list_album_photos(account, album_id, query.page_request),
    )
