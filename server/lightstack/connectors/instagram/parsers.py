import re
import unicodedata
from itertools import takewhile

from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteAccount, RemoteIdentity
from lightstack.connectors.meta.parsers import (
    extract_title,
    format_large_url,
    parse_next_cursor,
    parse_timestamp,
)
from lightstack.connectors.records import Page, Photo

# A carousel item has the id `<post id>-<item id>`, because its caption and link are the post's.
CAROUSEL_ID_SEPARATOR = "-"
HASHTAG_PATTERN = re.compile(r"#(\w[^\s#]*)")


@translate_parse_errors()
def parse_account_ids(body: JsonObject) -> list[str]:
    return [item["id"] for item in body["data"]]


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    return RemoteIdentity(
        remote_user_id=body["id"],
        display_name=body.get("name") or body["username"],
        avatar_url=body.get("profile_picture_url"),
        credentials=credentials,
    )


@translate_parse_errors()
def parse_photo_page(body: JsonObject, account: RemoteAccount) -> Page[Photo]:
    """A page holds more or fewer photos than posts, and possibly none."""
    photos = [photo for post in body["data"] for photo in parse_post(post, account)]
    return Page(photos, parse_next_cursor(body))


@translate_parse_errors()
def parse_post(post: JsonObject, account: RemoteAccount) -> list[Photo]:
    """Flatten a carousel, and omit videos and images whose URL is withheld."""
    if post["media_type"] == "CAROUSEL_ALBUM":
        children = post.get("children", {}).get("data", [])
        items = {f"{post['id']}{CAROUSEL_ID_SEPARATOR}{item['id']}": item for item in children}
    else:
        items = {post["id"]: post}
    return [
        _build_photo(remote_id, item["media_url"], post, account)
        for remote_id, item in items.items()
        if item["media_type"] == "IMAGE" and "media_url" in item
    ]


def parse_hashtags(caption: str) -> list[str]:
    words = HASHTAG_PATTERN.findall(caption)
    return list(dict.fromkeys("".join(takewhile(_is_hashtag_character, word)) for word in words))


def _is_hashtag_character(character: str) -> bool:
    """Includes combining marks, such as Hindi and Thai vowels, which a regex word class omits."""
    return character == "_" or unicodedata.category(character).startswith(("L", "M", "N"))


def _build_photo(remote_id: str, url: str, post: JsonObject, account: RemoteAccount) -> Photo:
    caption = post.get("caption", "")
    return Photo(
        remote_id=remote_id,
        owner_remote_id=post.get("owner", {}).get("id", account.remote_user_id),
        owner_name=account.display_name,
        title=extract_title(caption),
        caption=caption,
        tags=parse_hashtags(caption),
        thumb_url=url,
        large_url=format_large_url("instagram", account, remote_id),
        # A professional account cannot be private.
        privacy="public",
        added_at=parse_timestamp(post["timestamp"]),
        link=post.get("permalink"),
    )
