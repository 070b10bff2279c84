"""Flickr's scalar values, any of which can arrive as a number, a string or `{"_content": ...}`."""

import html
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import TypeVar

from lightstack.connectors.flickr.endpoints import FlickrEndpoints
from lightstack.connectors.http import JsonObject
from lightstack.connectors.records import Page

ItemT = TypeVar("ItemT")


def parse_text(value: object) -> str:
    content = value.get("_content") if isinstance(value, dict) else value
    return "" if content is None else str(content)


def parse_integer(value: object) -> int | None:
    if type(value) is int and value >= 0:
        return value
    text = parse_text(value)
    return int(text) if text.isdecimal() else None


def parse_flag(value: object) -> bool:
    return value is True or parse_integer(value) == 1


def parse_timestamp(value: object) -> datetime | None:
    seconds = parse_integer(value)
    return datetime.fromtimestamp(seconds, UTC) if seconds else None


def parse_taken_date(value: object, is_unknown: object) -> datetime | None:
    """An unknown date repeats the upload time, and `0000-00-00` occurs without being flagged."""
    if parse_flag(is_unknown):
        return None
    try:
        return datetime.fromisoformat(parse_text(value))
    except ValueError:
        return None


def parse_icon_url(item: JsonObject, endpoints: FlickrEndpoints) -> str | None:
    server = parse_integer(item.get("iconserver"))
    if not server:
        return None
    return endpoints.icon_url_template.format(
        farm=item["iconfarm"], server=server, nsid=item.get("nsid") or item["id"]
    )


def parse_page(container: JsonObject, items: Sequence[ItemT], page_number: int) -> Page[ItemT]:
    """A page before the last can be short, so only `pages` says whether another follows."""
    page_count = parse_integer(container.get("pages")) or 1
    total_count = parse_integer(container.get("total"))
    if page_number > page_count:
        return Page([], None, total_count)
    return Page(items, str(page_number + 1) if page_number < page_count else None, total_count)


def format_caption(caption: str) -> str:
    """Flickr reads a description as HTML, and the user's text has to stay text."""
    return html.escape(caption, quote=False)


def format_album_id(owner_id: str, photoset_id: str) -> str:
    """Reading an album needs its owner as well, so an album's remote id holds both."""
    return f"{owner_id}-{photoset_id}"


def split_album_id(album_id: str) -> tuple[str, str]:
    """Return the owner's id and the photoset's id."""
    owner_id, _, photoset_id = album_id.rpartition("-")
    return owner_id, photoset_id
