"""Schema building blocks that all routes share."""

from typing import Any, get_args

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate


class CamelCaseSchema(Schema):
    """A JSON body: snake_case in Python, camelCase on the wire."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        camel_case_name = first_word + "".join(word.capitalize() for word in other_words)
        field_obj.data_key = field_obj.data_key or camel_case_name

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """marshmallow's accessor also resolves dotted paths, in a third of a page's dump time."""
        return obj.get(attr, default) if isinstance(obj, dict) else getattr(obj, attr, default)


class QuerySchema(Schema):
    class Meta:
        unknown = EXCLUDE


class AccountQuerySchema(QuerySchema):
    account = fields.String(
        required=True, metadata={"description": "The account that the bearer token opens."}
    )


class OptionalAccountQuerySchema(QuerySchema):
    account = fields.String(
        metadata={"description": "The account that the bearer token opens. Guests omit it."}
    )


class ErrorSchema(CamelCaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    detail = fields.String(required=True)
    field_errors = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), required=True
    )


def create_choice_field(literal_type: object, **options: Any) -> fields.String:
    """Return a string field that accepts the values of a `Literal` type."""
    return fields.String(validate=validate.OneOf(get_args(literal_type)), **options)


def create_text_field(max_length: int, min_length: int = 0, **options: Any) -> fields.String:
    length = validate.Length(min=min_length or None, max=max_length)
    return fields.String(validate=[length, validate_characters], **options)


def validate_characters(text: str) -> None:
    """Refuse NUL and unpaired surrogates: JSON can carry them, PostgreSQL and UTF-8 cannot."""
    if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text):
        raise ValidationError("Contains a character that can't be saved.")
