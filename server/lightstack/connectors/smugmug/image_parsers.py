"""SmugMug's images and albums. Their image URLs point to this server, which signs the download."""

from datetime import datetime
from functools import partial
from pathlib import PurePosixPath
from zoneinfo import ZoneInfo

from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.media_urls import ORIGINAL, build_renditions, format_media_url
from lightstack.connectors.records import (
    Album,
    AlbumReference,
    Camera,
    ItemT,
    Page,
    Photo,
    PhotoDetails,
    ReportedPrivacy,
)
from lightstack.connectors.smugmug.parsers import (
    get_expansion,
    get_object,
    get_objects,
    parse_next_start,
)
from lightstack.connectors.storage import RENDITION_EDGES
from lightstack.connectors.values import convert_html_to_text, parse_coordinates

SERVICE = "smugmug"
SERVER_TIME_ZONE = ZoneInfo("America/Los_Angeles")
PRIVACY_BY_NAME: dict[str, ReportedPrivacy] = {"Public": "public", "Unlisted": "unlisted"}
EXIF_LABELS = {
    "Make": "Make",
    "Model": "Model",
    "Lens": "Lens",
    "Aperture": "Aperture",
    "Exposure": "Exposure",
    "ISO": "ISO",
    "FocalLength": "Focal length",
    "Flash": "Flash",
    "Software": "Software",
}


@translate_parse_errors()
def format_image_id(image: JsonObject) -> str:
    return f"{image['ImageKey']}-{image['Serial']}"


@translate_parse_errors()
def parse_photo_page(body: JsonObject, account: RemoteAccount) -> Page[Photo]:
    images = [image for image in get_objects(body) if not image.get("IsVideo")]
    return _build_page(body, [_parse_photo(body, image, account) for image in images])


@translate_parse_errors()
def parse_photo_details(body: JsonObject, account: RemoteAccount) -> PhotoDetails:
    image = get_object(body)
    photo, album = _parse_photo(body, image, account), _get_album(body, image)
    metadata = get_expansion(body, image, "ImageMetadata")
    values = {name: str(metadata[name]) for name in EXIF_LABELS if metadata.get(name)}
    has_original = "ArchivedUri" in image
    return PhotoDetails(
        photo=photo,
        exif={EXIF_LABELS[name]: value for name, value in values.items()},
        camera=_parse_camera(values),
        albums=[AlbumReference(album["AlbumKey"], album["Name"])] if album else [],
        download_url=_format_url(account, image, ORIGINAL) if has_original else photo.large_url,
    )


@translate_parse_errors()
def parse_album_page(body: JsonObject, account: RemoteAccount) -> Page[Album]:
    return _build_page(body, [_parse_album(body, album, account) for album in get_objects(body)])


@translate_parse_errors()
def parse_album(body: JsonObject, account: RemoteAccount) -> Album:
    return _parse_album(body, get_object(body), account)


def _build_page(body: JsonObject, items: list[ItemT]) -> Page[ItemT]:
    next_start, total_count = parse_next_start(body), body["Response"].get("Pages", {}).get("Total")
    return Page(items, None if next_start is None else str(next_start), total_count)


def _parse_photo(body: JsonObject, image: JsonObject, account: RemoteAccount) -> Photo:
    width, height = image.get("OriginalWidth") or None, image.get("OriginalHeight") or None
    return Photo(
        remote_id=format_image_id(image),
        owner_remote_id=account.remote_user_id,
        owner_name=account.display_name,
        title=image["Title"] or PurePosixPath(image["FileName"]).stem,
        caption=convert_html_to_text(image["Caption"]),
        tags=image["KeywordArray"],
        thumb_url=_format_url(account, image, RENDITION_EDGES[0]),
        large_url=_format_url(account, image, RENDITION_EDGES[-1]),
        renditions=build_renditions(partial(_format_url, account, image), width, height),
        privacy="private" if image["Hidden"] else _parse_privacy(_get_album(body, image)),
        width=width,
        height=height,
        taken_at=_parse_taken_at(image),
        added_at=datetime.fromisoformat(image["DateTimeUploaded"]),
        location=parse_coordinates(image.get("Latitude"), image.get("Longitude")),
        link=image.get("WebUri"),
    )


def _parse_album(body: JsonObject, album: JsonObject, account: RemoteAccount) -> Album:
    cover = get_expansion(body, album, "HighlightImage")
    return Album(
        remote_id=album["AlbumKey"],
        title=album["Name"],
        owner_remote_id=account.remote_user_id,
        owner_name=account.display_name,
        count=album.get("ImageCount"),
        cover_url=_format_url(account, cover, RENDITION_EDGES[0]) if cover else None,
        link=album.get("WebUri"),
        privacy=_parse_privacy(album),
    )


def _format_url(account: RemoteAccount, image: JsonObject, variant: int | str) -> str:
    return format_media_url(SERVICE, account.account_id, format_image_id(image), str(variant))


def _get_album(body: JsonObject, image: JsonObject) -> JsonObject:
    return get_expansion(body, image, "ImageAlbum") or get_expansion(body, image, "Album")


def _parse_privacy(album: JsonObject) -> ReportedPrivacy:
    is_protected = album.get("SecurityType", "None") != "None"
    return "private" if is_protected else PRIVACY_BY_NAME.get(album.get("Privacy", ""), "private")


def _parse_taken_at(image: JsonObject) -> datetime | None:
    """SmugMug read the camera's clock as US Pacific time and converted it to UTC; undo that."""
    if not image.get("DateTimeOriginal"):
        return None
    taken_at = datetime.fromisoformat(image["DateTimeOriginal"])
    return taken_at.astimezone(SERVER_TIME_ZONE).replace(tzinfo=None)


def _parse_camera(values: dict[str, str]) -> Camera:
    def format_value(name: str, template: str) -> str | None:
        return template.format(values[name]).replace(".0 ", " ") if name in values else None

    return Camera(
        model=values.get("Model"),
        lens=values.get("Lens"),
        aperture=format_value("Aperture", "f/{}"),
        shutter=format_value("Exposure", "{} s"),
        iso=values.get("ISO"),
        focal_length=format_value("FocalLength", "{}"),
    )
