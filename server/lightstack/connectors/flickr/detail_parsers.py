"""Combines the replies that describe one photo."""

import html
from dataclasses import dataclass

from lightstack.connectors.flickr import values
from lightstack.connectors.flickr.endpoints import FlickrEndpoints
from lightstack.connectors.flickr.exif_parsers import parse_exif
from lightstack.connectors.flickr.images import Images, parse_rendition, select_images
from lightstack.connectors.flickr.licences import LICENCES
from lightstack.connectors.flickr.photo_parsers import build_photo_link
from lightstack.connectors.flickr.privacy import parse_privacy
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.records import AlbumReference, GroupReference, Photo, PhotoDetails
from lightstack.connectors.values import convert_html_to_text, parse_coordinates

ORIGINAL_LABEL = "Original"
CROPPED_LABELS = frozenset({"Square", "Large Square"})


@dataclass(frozen=True, kw_only=True)
class DetailReplies:
    """`exif` and `sizes` are empty when the owner hides them; `sizes` also when not requested."""

    info: JsonObject
    exif: JsonObject
    sizes: JsonObject
    contexts: JsonObject


@translate_parse_errors()
def parse_photo_details(replies: DetailReplies, endpoints: FlickrEndpoints) -> PhotoDetails:
    info = replies.info["photo"]
    exif = parse_exif(replies.exif.get("photo", {}))
    sizes = _list_uncropped_sizes(replies.sizes)
    images = _parse_images(info, sizes, endpoints)
    may_download = values.parse_flag(replies.sizes.get("sizes", {}).get("candownload"))
    original_url = sizes.get(ORIGINAL_LABEL, {}).get("source")
    return PhotoDetails(
        photo=_parse_photo(info, images, exif.taken_at_offset, endpoints),
        exif=exif.values_by_label,
        camera=exif.camera,
        location_name=_parse_location_name(info.get("location", {})),
        albums=parse_album_references(replies.contexts, info["owner"]["nsid"]),
        groups=[
            GroupReference(str(pool["id"]), html.unescape(values.parse_text(pool["title"])))
            for pool in replies.contexts.get("pool", [])
        ],
        licence=LICENCES.get(values.parse_text(info.get("license"))),
        is_favourite=values.parse_flag(info.get("isfavorite")),
        download_url=(original_url or images.large_url) if may_download else None,
        owner_avatar_url=values.parse_icon_url(info["owner"], endpoints),
    )


@translate_parse_errors()
def parse_album_references(contexts: JsonObject, owner_id: str) -> list[AlbumReference]:
    return [
        AlbumReference(
            values.format_album_id(owner_id, album["id"]), values.parse_text(album["title"])
        )
        for album in contexts.get("set", [])
    ]


def _parse_photo(
    info: JsonObject, images: Images, taken_at_offset: str | None, endpoints: FlickrEndpoints
) -> Photo:
    owner, dates, location = info["owner"], info["dates"], info.get("location", {})
    taken_at = values.parse_taken_date(dates.get("taken"), dates.get("takenunknown"))
    return Photo(
        remote_id=str(info["id"]),
        owner_remote_id=str(owner["nsid"]),
        owner_name=values.parse_text(owner["username"]),
        title=values.parse_text(info["title"]),
        caption=convert_html_to_text(values.parse_text(info["description"])),
        # `_content` is lower-cased and has no spaces; `raw` is what the owner typed.
        tags=[values.parse_text(tag["raw"]) for tag in info["tags"].get("tag", [])],
        privacy=parse_privacy(info["visibility"]),
        taken_at=taken_at,
        taken_at_offset=taken_at_offset if taken_at else None,
        added_at=values.parse_timestamp(info["dateuploaded"]),
        location=parse_coordinates(location.get("latitude"), location.get("longitude")),
        link=build_photo_link(owner["nsid"], info["id"], endpoints),
        **vars(images),
    )


def _list_uncropped_sizes(body: JsonObject) -> dict[str, JsonObject]:
    return {
        size["label"]: size
        for size in body.get("sizes", {}).get("size", [])
        if size["media"] == "photo" and size["label"] not in CROPPED_LABELS
    }


def _parse_images(
    info: JsonObject, sizes: dict[str, JsonObject], endpoints: FlickrEndpoints
) -> Images:
    renditions = [
        parse_rendition(size["source"], size["width"], size["height"])
        for label, size in sizes.items()
        if label != ORIGINAL_LABEL
    ]
    original = sizes.get(ORIGINAL_LABEL, {})
    original_size = (
        values.parse_integer(original.get("width")),
        values.parse_integer(original.get("height")),
    )
    return select_images(info, renditions, original_size, endpoints)


def _parse_location_name(location: JsonObject) -> str | None:
    names = (values.parse_text(location.get(level)) for level in ("locality", "region", "country"))
    return ", ".join(dict.fromkeys(name for name in names if name)) or None
