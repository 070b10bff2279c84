from flask import Response
from flask_smorest import Blueprint

from lightstack.connectors.protocols import ContactBrowser, PublicBrowser
from lightstack.photos import request_schemas, schemas
from lightstack.photos.arguments_parser import CachingQueryParser
from lightstack.photos.caller import identify_caller, require_signed_in
from lightstack.photos.request_schemas import ReadQuery

blueprint = Blueprint("people", __name__)
blueprint.ARGUMENTS_PARSER = CachingQueryParser()
contact_page_schema = schemas.ContactPageSchema()
person_schema = schemas.PersonSchema()


@blueprint.get("/contacts")
@blueprint.arguments(request_schemas.PageQuerySchema(), location="query")
@blueprint.response(200, contact_page_schema)
def list_contacts(query: ReadQuery) -> Response:
    """List the account's contacts."""
    caller = identify_caller()
    browser = caller.get_tab_role(ContactBrowser, "contacts")
    return caller.build_response(
        contact_page_schema,
        query,
        lambda account: browser.list_contacts(require_signed_in(account), query.page_request),
    )


@blueprint.get("/people/<id>")
@blueprint.arguments(request_schemas.ReadQuerySchema(), location="query")
@blueprint.response(200, person_schema)
def get_person(query: ReadQuery, id: str) -> Response:
    """Get a person's profile."""
    caller = identify_caller()
    browser = caller.get_role(PublicBrowser, caller.capabilities.public_browsing)
    person_id = caller.parse_id(id)
    return caller.build_response(
        person_schema, query, lambda account: browser.get_person(account, person_id)
    )
