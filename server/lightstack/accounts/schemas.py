from marshmallow import ValidationError, fields

from lightstack.accounts.models import AccountStatus
from lightstack.connectors.capabilities import Service
from lightstack.runtime import get_settings
from lightstack.schemas import (
    CamelCaseSchema,
    QuerySchema,
    create_choice_field,
    create_text_field,
)

MAX_SECRET_LENGTH = 128


def _validate_return_url(url: str) -> None:
    if url not in get_settings().link_return_urls:
        raise ValidationError("Not an allowed return URL.")


class AccountSchema(CamelCaseSchema):
    id = fields.String(required=True)
    service = create_choice_field(Service, required=True)
    remote_user_id = fields.String(required=True)
    person_id = fields.String(required=True)
    display_name = fields.String(required=True)
    avatar_url = fields.String(required=True, allow_none=True)
    status = create_choice_field(AccountStatus, required=True)
    added_at = fields.DateTime(required=True)
    first_added_at = fields.DateTime(required=True, allow_none=True)
    non_public_photo_limit = fields.Integer(required=True, allow_none=True)


class AccountListSchema(CamelCaseSchema):
    items = fields.List(fields.Nested(AccountSchema), required=True)


class LinkStartRequestSchema(CamelCaseSchema):
    service = create_choice_field(Service, required=True)
    return_url = fields.String(required=True, validate=_validate_return_url)


class LinkStartSchema(CamelCaseSchema):
    authorize_url = fields.String(required=True)
    link_secret = fields.String(required=True)


class LinkCallbackQuerySchema(QuerySchema):
    state = fields.String(metadata={"description": "Identifies an OAuth 2 sign-in."})
    oauth_token = fields.String(metadata={"description": "Identifies an OAuth 1.0a sign-in."})


class LinkCompleteRequestSchema(CamelCaseSchema):
    authorization_code = create_text_field(MAX_SECRET_LENGTH, required=True)
    link_secret = create_text_field(MAX_SECRET_LENGTH, required=True)


class LinkResultSchema(CamelCaseSchema):
    account = fields.Nested(AccountSchema, required=True)
    session_token = fields.String(required=True)
    already_linked = fields.Boolean(required=True)
