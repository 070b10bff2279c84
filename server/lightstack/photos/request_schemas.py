"""Query strings and request bodies, and the typed arguments that they load into."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Literal

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from lightstack.connectors.queries import PageRequest
from lightstack.connectors.records import Coordinates, Privacy
from lightstack.photos import validation
from lightstack.schemas import (
    CamelCaseSchema,
    OptionalAccountQuerySchema,
    create_choice_field,
    create_text_field,
)

PhotoTab = Literal["explore", "photos", "favourites", "contacts"]

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500
MAX_PAGE_TOKEN_LENGTH = 4096
MAX_SEARCH_TEXT_LENGTH = 255
DEFAULT_RADIUS_KM = 5
MAX_RADIUS_KM = 32


@dataclass(frozen=True, kw_only=True)
class ReadQuery:
    """The parameters of every read route. Each route's schema accepts those that it uses."""

    account: str | None = None
    refresh: bool = False
    metadata_only: bool = False
    page: str = "1"
    per_page: int = DEFAULT_PAGE_SIZE
    tab: PhotoTab = "photos"
    owner: str | None = None
    added_before: datetime | None = None
    q: str = ""
    lat: float | None = None
    lon: float | None = None
    radius: float = DEFAULT_RADIUS_KM

    @property
    def page_request(self) -> PageRequest:
        return PageRequest(None if self.page == "1" else self.page, self.per_page, self.refresh)


class ReadQuerySchema(OptionalAccountQuerySchema):
    refresh = fields.Boolean(metadata={"description": "Bypasses the server's cache."})

    @post_load
    def create_query(self, data: dict[str, Any], **_options: object) -> ReadQuery:
        return ReadQuery(**data)


class PhotoQuerySchema(ReadQuerySchema):
    metadata_only = fields.Boolean(
        metadata={
            "description": "Saves a service call for a client that has the photo's images. "
            "`renditions` may then be empty, and `width`, `height` and `downloadUrl` null."
        }
    )


class PageQuerySchema(ReadQuerySchema):
    page = create_text_field(
        MAX_PAGE_TOKEN_LENGTH, 1, metadata={"description": "`1`, or the last `nextPageToken`."}
    )
    per_page = fields.Integer(validate=validate.Range(1, MAX_PAGE_SIZE))


class OwnerQuerySchema(PageQuerySchema):
    owner = create_text_field(
        validation.MAX_ID_LENGTH, metadata={"description": "A person's id; the default is oneself."}
    )


class PhotoListQuerySchema(OwnerQuerySchema):
    tab = create_choice_field(PhotoTab)
    added_before = fields.AwareDateTime(default_timezone=UTC)


class GroupListQuerySchema(OwnerQuerySchema):
    q = create_text_field(MAX_SEARCH_TEXT_LENGTH)


class SearchQuerySchema(PageQuerySchema):
    q = create_text_field(MAX_SEARCH_TEXT_LENGTH)
    lat = validation.create_lat_field()
    lon = validation.create_lon_field()
    radius = fields.Float(
        validate=validate.Range(1, MAX_RADIUS_KM), metadata={"description": "In kilometres."}
    )
    owner = create_text_field(
        validation.MAX_ID_LENGTH,
        metadata={"description": "`anyone`, `me`, `contacts` or a person's id."},
    )

    @validates_schema
    def validate_criteria(self, data: dict[str, Any], **_options: object) -> None:
        if ("lat" in data) != ("lon" in data):
            raise ValidationError("Send lat and lon together.", "lon" if "lat" in data else "lat")
        has_owner = data.get("owner", "anyone") != "anyone"
        if not (data.get("q", "").strip() or "lat" in data or has_owner):
            raise ValidationError("Enter a keyword or choose a location.", "q")


class LocationSchema(CamelCaseSchema):
    lat = validation.create_lat_field(required=True)
    lon = validation.create_lon_field(required=True)

    @post_load
    def create_coordinates(self, data: dict[str, float], **_options: object) -> Coordinates:
        return Coordinates(**data)


class PhotoEditSchema(CamelCaseSchema):
    """Only the fields that are sent change. A null `location` removes the location."""

    title = validation.create_title_field()
    caption = validation.create_caption_field()
    tags = validation.create_tags_field()
    privacy = create_choice_field(Privacy)
    location = fields.Nested(LocationSchema, allow_none=True)
    add_album_ids = validation.create_ids_field()
    remove_album_ids = validation.create_ids_field()
    new_album_titles = validation.create_album_titles_field()
    add_group_ids = validation.create_ids_field()
    remove_group_ids = validation.create_ids_field()
