"""Values that Facebook and Instagram responses have in common."""

from datetime import datetime

from lightstack.connectors.http import JsonObject
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.media_urls import format_media_url
from lightstack.connectors.records import MAX_RENDITION_EDGE_PIXELS


def parse_next_cursor(body: JsonObject) -> str | None:
    """Only a missing `next` ends a list. `next` itself contains the token and is never used."""
    paging = body.get("paging", {})
    return str(paging["cursors"]["after"]) if "next" in paging else None


def parse_timestamp(text: str) -> datetime:
    return datetime.strptime(text, "%Y-%m-%dT%H:%M:%S%z")


def extract_title(caption: str) -> str:
    """Neither network has titles, so the caption's first line serves as one."""
    return caption.strip().partition("\n")[0]


def format_large_url(service: str, account: RemoteAccount, photo_id: str) -> str:
    """Meta's image URLs expire within days, and the app's stack keeps a photo's large URL.

    Thumbnails stay on Meta's CDN, because each image that `/media` serves costs an API call.
    """
    return format_media_url(service, account.account_id, photo_id, str(MAX_RENDITION_EDGE_PIXELS))
