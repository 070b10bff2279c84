"""Response bodies. Every field is always present, and null when unknown."""

from typing import Any

from marshmallow import fields

from lightstack.connectors.capabilities import Service
from lightstack.connectors.records import ReportedPrivacy
from lightstack.schemas import CamelCaseSchema, create_choice_field


def _create_nullable_string() -> fields.String:
    return fields.String(required=True, allow_none=True)


def _create_nullable_integer() -> fields.Integer:
    return fields.Integer(required=True, allow_none=True)


class RenditionSchema(CamelCaseSchema):
    url = fields.String(required=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)


class RenditionListField(fields.List[object]):
    """A page has 400 renditions, and a nested dump of each would double the page's dump time."""

    def __init__(self) -> None:
        super().__init__(fields.Nested(RenditionSchema), required=True)

    def _serialize(
        self, value: list[object] | None, attr: str | None, obj: Any, **kwargs: Any
    ) -> list[object]:
        return [vars(rendition) for rendition in value or ()]


class PhotoSchema(CamelCaseSchema):
    id = fields.String(required=True)
    account_id = _create_nullable_string()
    service = create_choice_field(Service, required=True)
    remote_id = fields.String(required=True)
    owner_id = fields.String(required=True)
    owner_name = fields.String(required=True)
    title = fields.String(required=True)
    caption = fields.String(required=True)
    tags = fields.List(fields.String(), required=True)
    thumb_url = fields.String(required=True)
    large_url = fields.String(required=True)
    renditions = RenditionListField()
    width = _create_nullable_integer()
    height = _create_nullable_integer()
    taken_at = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "The camera's local time, `YYYY-MM-DDTHH:MM:SS`, without a zone."},
    )
    taken_at_offset = _create_nullable_string()
    added_at = fields.DateTime(required=True, allow_none=True)
    lat = fields.Float(required=True, allow_none=True)
    lon = fields.Float(required=True, allow_none=True)
    privacy = create_choice_field(ReportedPrivacy, required=True)
    is_own = fields.Boolean(required=True)
    link = _create_nullable_string()


class CameraSchema(CamelCaseSchema):
    model = _create_nullable_string()
    lens = _create_nullable_string()
    aperture = _create_nullable_string()
    shutter = _create_nullable_string()
    iso = _create_nullable_string()
    focal_length = _create_nullable_string()


class AlbumReferenceSchema(CamelCaseSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)


class GroupReferenceSchema(CamelCaseSchema):
    id = fields.String(required=True)
    name = fields.String(required=True)


class LicenceSchema(CamelCaseSchema):
    name = fields.String(required=True)
    url = _create_nullable_string()


class PhotoDetailsSchema(PhotoSchema):
    exif = fields.Dict(keys=fields.String(), values=fields.String(), required=True)
    camera = fields.Nested(CameraSchema, required=True)
    location_name = _create_nullable_string()
    albums = fields.List(fields.Nested(AlbumReferenceSchema), required=True)
    groups = fields.List(fields.Nested(GroupReferenceSchema), required=True)
    licence = fields.Nested(LicenceSchema, required=True, allow_none=True)
    is_favourite = fields.Boolean(required=True)
    download_url = _create_nullable_string()
    owner_avatar_url = _create_nullable_string()


class EditFailureSchema(CamelCaseSchema):
    field = fields.String(
        required=True,
        metadata={"description": "title, caption, tags, privacy, location, albums or groups."},
    )
    message = fields.String(required=True)


class PhotoEditResultSchema(CamelCaseSchema):
    photo = fields.Nested(PhotoDetailsSchema, required=True)
    failures = fields.List(fields.Nested(EditFailureSchema), required=True)
    notices = fields.List(fields.String(), required=True)


class AlbumSchema(CamelCaseSchema):
    id = fields.String(required=True)
    account_id = _create_nullable_string()
    service = create_choice_field(Service, required=True)
    remote_id = fields.String(required=True)
    title = fields.String(required=True)
    count = _create_nullable_integer()
    cover_url = _create_nullable_string()
    owner_id = fields.String(required=True)
    owner_name = fields.String(required=True)
    link = _create_nullable_string()
    privacy = create_choice_field(ReportedPrivacy, required=True, allow_none=True)


class GroupSchema(CamelCaseSchema):
    id = fields.String(required=True)
    remote_id = fields.String(required=True)
    name = fields.String(required=True)
    description = fields.String(required=True)
    icon_url = _create_nullable_string()
    member_count = _create_nullable_integer()
    photo_count = _create_nullable_integer()
    can_post = fields.Boolean(required=True)
    link = fields.String(required=True)


class ContactSchema(CamelCaseSchema):
    id = fields.String(required=True)
    account_id = fields.String(required=True)
    remote_user_id = fields.String(required=True, attribute="remote_id")
    name = fields.String(required=True)
    avatar_url = _create_nullable_string()


class PersonSchema(CamelCaseSchema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    description = fields.String(required=True)
    location = fields.String(required=True)
    avatar_url = _create_nullable_string()
    photo_count = _create_nullable_integer()
    link = fields.String(required=True)


class PageSchema(CamelCaseSchema):
    next_page_token = _create_nullable_string()
    total_count = _create_nullable_integer()


class PhotoPageSchema(PageSchema):
    items = fields.List(fields.Nested(PhotoSchema), required=True)
    is_syncing = fields.Boolean(required=True)


class AlbumPageSchema(PageSchema):
    items = fields.List(fields.Nested(AlbumSchema), required=True)
    is_syncing = fields.Boolean(required=True)


class GroupPageSchema(PageSchema):
    items = fields.List(fields.Nested(GroupSchema), required=True)


class ContactPageSchema(PageSchema):
    items = fields.List(fields.Nested(ContactSchema), required=True)
