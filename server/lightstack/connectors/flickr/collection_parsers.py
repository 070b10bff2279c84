"""Parses albums, groups, contacts and people."""

import html

from lightstack.connectors.flickr import values
from lightstack.connectors.flickr.endpoints import FlickrEndpoints
from lightstack.connectors.flickr.images import build_image_url
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.records import Album, Contact, Group, Page, Person
from lightstack.connectors.values import convert_html_to_text

MEDIA_KINDS = ("photos", "videos")


@translate_parse_errors()
def parse_album_page(
    body: JsonObject, owner_id: str, page_number: int, endpoints: FlickrEndpoints
) -> Page[Album]:
    container = body["photosets"]
    albums = [_parse_album(item, owner_id, endpoints) for item in container["photoset"]]
    return values.parse_page(container, albums, page_number)


@translate_parse_errors()
def parse_album_info(body: JsonObject, endpoints: FlickrEndpoints) -> Album:
    return _parse_album(body["photoset"], body["photoset"]["owner"], endpoints)


@translate_parse_errors()
def parse_group_page(
    body: JsonObject, page_number: int, endpoints: FlickrEndpoints, *, is_member: bool
) -> Page[Group]:
    container = body["groups"]
    groups = [_parse_group(item, is_member, endpoints) for item in container["group"]]
    return values.parse_page({"total": len(groups)} | container, groups, page_number)


@translate_parse_errors()
def parse_group_info(body: JsonObject, endpoints: FlickrEndpoints) -> Group:
    item = body["group"]
    return _parse_group(item, values.parse_flag(item.get("is_member")), endpoints)


@translate_parse_errors()
def parse_contact_page(
    body: JsonObject, page_number: int, endpoints: FlickrEndpoints
) -> Page[Contact]:
    container = body["contacts"]
    contacts = [
        Contact(
            remote_id=str(item["nsid"]),
            name=_parse_name(item),
            avatar_url=values.parse_icon_url(item, endpoints),
        )
        for item in container.get("contact", [])
    ]
    return values.parse_page(container, contacts, page_number)


@translate_parse_errors()
def parse_person(body: JsonObject, endpoints: FlickrEndpoints) -> Person:
    item = body["person"]
    return Person(
        remote_id=str(item["nsid"]),
        name=_parse_name(item),
        link=f"{endpoints.web_url}/people/{item['nsid']}/",
        description=convert_html_to_text(values.parse_text(item.get("description"))),
        location=values.parse_text(item.get("location")),
        avatar_url=values.parse_icon_url(item, endpoints),
        photo_count=values.parse_integer(item["photos"].get("count")),
    )


def _parse_name(item: JsonObject) -> str:
    return values.parse_text(item.get("realname")) or values.parse_text(item["username"])


def _parse_album(item: JsonObject, owner_id: str, endpoints: FlickrEndpoints) -> Album:
    counts = (
        values.parse_integer(item.get(f"count_{kind}", item.get(kind))) for kind in MEDIA_KINDS
    )
    cover_url = item.get("primary_photo_extras", {}).get("url_z")
    return Album(
        remote_id=values.format_album_id(owner_id, item["id"]),
        title=values.parse_text(item["title"]),
        owner_remote_id=owner_id,
        owner_name=values.parse_text(item.get("username")),
        count=sum(count or 0 for count in counts),
        cover_url=cover_url or build_image_url(item, item["primary"], endpoints),
        link=f"{endpoints.web_url}/photos/{owner_id}/albums/{item['id']}",
    )


def _parse_group(item: JsonObject, is_member: bool, endpoints: FlickrEndpoints) -> Group:
    group_id = str(item.get("nsid") or item["id"])
    return Group(
        remote_id=group_id,
        name=html.unescape(values.parse_text(item["name"])),
        link=f"{endpoints.web_url}/groups/{group_id}/pool/",
        description=convert_html_to_text(values.parse_text(item.get("description"))),
        icon_url=values.parse_icon_url(item, endpoints),
        member_count=values.parse_integer(item.get("members")),
        photo_count=values.parse_integer(item.get("pool_count")),
        can_post=is_member and _is_pool_open(item),
    )


def _is_pool_open(item: JsonObject) -> bool:
    throttle = item.get("throttle", {})
    is_limited = throttle.get("mode", "none") != "none"
    is_used_up = is_limited and values.parse_integer(throttle.get("remaining")) == 0
    accepts_photos = values.parse_flag(item.get("restrictions", {}).get("photos_ok", 1))
    return throttle.get("mode") != "disabled" and not is_used_up and accepts_photos
