"""Values that Facebook and Instagram responses have in common."""

from datetime import datetime

from lightstack.connectors.http import JsonObject


def parse_next_cursor(body: JsonObject) -> str | None:
    """Only a missing `next` ends a list. `next` itself contains the token and is never used."""
    paging = body.get("paging", {})
    return str(paging["cursors"]["after"]) if "next" in paging else None


def parse_timestamp(text: str) -> datetime:
    return datetime.strptime(text, "%Y-%m-%dT%H:%M:%S%z")


def extract_title(caption: str) -> str:
    """Neither network has titles, so the caption's first line serves as one."""
    return caption.strip().partition("\n")[0]
