"""Routes that describe the server itself."""

from flask_smorest import Blueprint
from marshmallow import fields

from lightstack.connectors import capabilities
from lightstack.runtime import get_runtime
from lightstack.schemas import CamelCaseSchema, create_choice_field

blueprint = Blueprint("status", __name__)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True)


class UploadCapabilitiesSchema(CamelCaseSchema):
    # `fields` is an attribute of every marshmallow schema, so the field needs another name.
    field_names = fields.List(
        create_choice_field(capabilities.UploadField),
        required=True,
        attribute="fields",
        data_key="fields",
    )
    destination = create_choice_field(capabilities.UploadDestination, required=True)
    accepted_types = fields.List(fields.String(), required=True)
    converts_heic = fields.Boolean(required=True)


class CapabilitiesSchema(CamelCaseSchema):
    tabs = fields.List(create_choice_field(capabilities.Tab), required=True)
    public_browsing = fields.Boolean(required=True)
    search = fields.Boolean(required=True)
    edit = fields.Boolean(required=True)
    favourite = fields.Boolean(required=True)
    month_jump = fields.Boolean(required=True)
    upload = fields.Nested(UploadCapabilitiesSchema, required=True, allow_none=True)


class ServiceSchema(CamelCaseSchema):
    service = create_choice_field(capabilities.Service, required=True)
    name = fields.String(required=True)
    kind = create_choice_field(capabilities.ServiceKind, required=True)
    restriction = fields.String(required=True, allow_none=True)
    capabilities = fields.Nested(CapabilitiesSchema, required=True)


class ServiceListSchema(CamelCaseSchema):
    items = fields.List(fields.Nested(ServiceSchema), required=True)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is serving requests."""
    return {"status": "ok"}


@blueprint.get("/services")
@blueprint.response(200, ServiceListSchema)
def list_services() -> dict[str, list[capabilities.ServiceInfo]]:
    """List the configured services with their capabilities."""
    return {"items": [connector.info for connector in get_runtime().connectors.values()]}
