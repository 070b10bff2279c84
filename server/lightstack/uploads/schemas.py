import json
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from flask_smorest.fields import Upload as FileField
from marshmallow import ValidationError, fields, post_load, validate, validates_schema
from werkzeug.datastructures import FileStorage

from lightstack.connectors.records import Privacy
from lightstack.photos import validation
from lightstack.schemas import CamelCaseSchema, QuerySchema, create_choice_field, create_text_field
from lightstack.uploads.models import UploadState
from lightstack.uploads.submission import LocationMode

MAX_FILE_NAME_LENGTH = 255
_validate_key = validate.Regexp(
    r"^[A-Za-z0-9_-]{1,64}$", error="Must be 1 to 64 letters, digits, hyphens or underscores."
)


class JsonArrayField(fields.Field[list[str]]):
    """A list sent as JSON text, because the phones' multipart uploads cannot repeat a field."""

    def __init__(self, list_field: fields.List[str]) -> None:
        super().__init__(metadata={"type": "string", "description": "A JSON array of strings."})
        self._list_field = list_field

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> list[str]:
        try:
            items = json.loads(value) if isinstance(value, str) else None
        except (ValueError, RecursionError) as error:
            raise ValidationError("Not a JSON array.") from error
        return [str(item) for item in self._list_field.deserialize(items) or []]


@dataclass(frozen=True, kw_only=True)
class UploadForm:
    file: FileStorage
    file_name: str | None = None
    batch_id: str | None = None
    title: str = ""
    caption: str = ""
    tags: list[str] = field(default_factory=list)
    album_ids: list[str] = field(default_factory=list)
    new_album_titles: list[str] = field(default_factory=list)
    group_ids: list[str] = field(default_factory=list)
    privacy: Privacy = "private"
    destination_id: str | None = None
    location_mode: LocationMode = "exif"
    lat: float | None = None
    lon: float | None = None
    taken_at: datetime | None = None


def _validate_file_part(value: object) -> None:
    if not isinstance(value, FileStorage):
        raise ValidationError("Must be a file part with a filename.")


class UploadFormSchema(CamelCaseSchema):
    file = FileField(required=True, validate=_validate_file_part)
    file_name = create_text_field(MAX_FILE_NAME_LENGTH)
    batch_id = fields.String(
        validate=_validate_key,
        metadata={"description": "Uploads with the same value share their new albums."},
    )
    title = validation.create_title_field()
    caption = validation.create_caption_field()
    tags = JsonArrayField(validation.create_tags_field())
    album_ids = JsonArrayField(validation.create_ids_field())
    new_album_titles = JsonArrayField(validation.create_album_titles_field())
    group_ids = JsonArrayField(validation.create_ids_field())
    privacy = create_choice_field(Privacy, metadata={"description": "Private when omitted."})
    destination_id = create_text_field(validation.MAX_ID_LENGTH)
    location_mode = create_choice_field(LocationMode)
    lat = validation.create_lat_field(
        metadata={"description": "With `lon`: the position of a capture whose file has no GPS."}
    )
    lon = validation.create_lon_field()
    taken_at = fields.NaiveDateTime(
        metadata={
            "format": "date-time-local",
            "description": "The local time of a capture whose file has no date.",
        }
    )

    @validates_schema
    def validate_coordinates(self, values: Mapping[str, object], **_options: object) -> None:
        if ("lat" in values) != ("lon" in values):
            raise ValidationError("Send both lat and lon, or neither.", "lat")

    @post_load
    def create_form(self, values: dict[str, Any], **_options: object) -> UploadForm:
        return UploadForm(**values)


class UploadHeadersSchema(QuerySchema):
    ticket = fields.String(data_key="Idempotency-Key", required=True, validate=_validate_key)


class TicketPathSchema(QuerySchema):
    ticket = fields.String(required=True, validate=_validate_key)


class UploadTicketSchema(CamelCaseSchema):
    ticket = fields.String(required=True)
    state = create_choice_field(UploadState, required=True)
    remote_id = fields.String(required=True, allow_none=True)
    photo_id = fields.String(required=True, allow_none=True)
    notices = fields.List(fields.String(), required=True)
    error = fields.String(required=True, allow_none=True)
    is_verified = fields.Boolean(required=True)
