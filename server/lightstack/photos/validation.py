"""The rules for a photo's metadata, which editing and uploading share."""

import unicodedata
from collections.abc import Iterable
from typing import Any

from marshmallow import fields, validate

from lightstack.schemas import create_text_field

MAX_TITLE_LENGTH = 255
MAX_CAPTION_LENGTH = 10_000
MAX_TAG_LENGTH = 64
MAX_TAG_COUNT = 75
MAX_ID_LENGTH = 2048
MAX_MEMBERSHIP_CHANGE_COUNT = 100


def create_title_field(**options: Any) -> fields.String:
    return create_text_field(MAX_TITLE_LENGTH, **options)


def create_caption_field(**options: Any) -> fields.String:
    return create_text_field(MAX_CAPTION_LENGTH, **options)


def create_tags_field(**options: Any) -> fields.List[str]:
    count = validate.Length(max=MAX_TAG_COUNT)
    return fields.List(create_text_field(MAX_TAG_LENGTH), validate=count, **options)


def create_ids_field(**options: Any) -> fields.List[str]:
    count = validate.Length(max=MAX_MEMBERSHIP_CHANGE_COUNT)
    return fields.List(create_text_field(MAX_ID_LENGTH), validate=count, **options)


def create_album_titles_field(**options: Any) -> fields.List[str]:
    count = validate.Length(max=MAX_MEMBERSHIP_CHANGE_COUNT)
    return fields.List(create_text_field(MAX_TITLE_LENGTH, min_length=1), validate=count, **options)


def create_lat_field(**options: Any) -> fields.Float:
    return fields.Float(validate=validate.Range(-90, 90), **options)


def create_lon_field(**options: Any) -> fields.Float:
    return fields.Float(validate=validate.Range(-180, 180), **options)


def normalise_tags(tags: Iterable[str]) -> list[str]:
    """Drop a leading `#`, extra whitespace, empty tags and repeats, and keep the spelling."""
    tags_by_key: dict[str, str] = {}
    for tag in tags:
        spelling = " ".join(unicodedata.normalize("NFC", tag).split()).lstrip("# ")
        if spelling:
            tags_by_key.setdefault(spelling.casefold(), spelling)
    return list(tags_by_key.values())
