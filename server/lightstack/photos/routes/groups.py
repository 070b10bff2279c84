from flask import Response
from flask_smorest import Blueprint

from lightstack.connectors.protocols import GroupBrowser
from lightstack.photos import request_schemas, schemas
from lightstack.photos.arguments_parser import CachingQueryParser
from lightstack.photos.caller import identify_caller
from lightstack.photos.request_schemas import ReadQuery

blueprint = Blueprint("groups", __name__)
blueprint.ARGUMENTS_PARSER = CachingQueryParser()
group_schema = schemas.GroupSchema()
group_page_schema = schemas.GroupPageSchema()
photo_page_schema = schemas.PhotoPageSchema()


@blueprint.get("/groups")
@blueprint.arguments(request_schemas.GroupListQuerySchema(), location="query")
@blueprint.response(200, group_page_schema)
def list_groups(query: ReadQuery) -> Response:
    """Search all groups with `q`, or list those of the account or of `owner`."""
    caller = identify_caller()
    browser = caller.get_tab_role(GroupBrowser, "groups")
    page = query.page_request
    if text := query.q.strip():
        return caller.build_response(
            group_page_schema, query, lambda account: browser.search_groups(account, text, page)
        )
    owner_id = caller.parse_owner(query.owner)
    return caller.build_response(
        group_page_schema, query, lambda account: browser.list_groups(account, owner_id, page)
    )


@blueprint.get("/groups/<id>")
@blueprint.arguments(request_schemas.ReadQuerySchema(), location="query")
@blueprint.response(200, group_schema)
def get_group(query: ReadQuery, id: str) -> Response:
    """Get a group."""
    caller = identify_caller()
    browser = caller.get_tab_role(GroupBrowser, "groups")
    group_id = caller.parse_id(id)
    return caller.build_response(
        group_schema, query, lambda account: browser.get_group(account, group_id)
    )


@blueprint.get("/groups/<id>/photos")
@blueprint.arguments(request_schemas.PageQuerySchema(), location="query")
@blueprint.response(200, photo_page_schema)
def list_group_photos(query: ReadQuery, id: str) -> Response:
    """List the photos in a group's pool."""
    caller = identify_caller()
    browser = caller.get_tab_role(GroupBrowser, "groups")
    group_id = caller.parse_id(id)
    return caller.build_response(
        photo_page_schema,
        query,
        lambda account: browser.list_group_photos(account, group_id, query.page_request),
    )
