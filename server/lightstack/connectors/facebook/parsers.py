from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteAccount, RemoteIdentity
from lightstack.connectors.meta.parsers import (
    extract_title,
    format_large_url,
    parse_next_cursor,
    parse_timestamp,
)
from lightstack.connectors.records import (
    MAX_RENDITION_EDGE_PIXELS,
    Album,
    AlbumReference,
    Page,
    Photo,
    PhotoDetails,
    Privacy,
    Rendition,
)
from lightstack.connectors.values import parse_coordinates

THUMBNAIL_EDGE_PIXELS = 480
PRIVACY_BY_AUDIENCE: dict[str, Privacy] = {"everyone": "public", "friends": "friends"}


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    return RemoteIdentity(
        remote_user_id=body["id"], display_name=body["name"], credentials=credentials
    )


@translate_parse_errors()
def parse_granted_permissions(body: JsonObject) -> set[str]:
    return {item["permission"] for item in body["data"] if item["status"] == "granted"}


@translate_parse_errors()
def parse_photo_page(body: JsonObject, account: RemoteAccount) -> Page[Photo]:
    photos = [_parse_photo(item, account) for item in body["data"] if item.get("images")]
    return Page(photos, parse_next_cursor(body))


@translate_parse_errors()
def parse_photo_details(body: JsonObject, account: RemoteAccount) -> PhotoDetails:
    photo, album = _parse_photo(body, account), body.get("album")
    return PhotoDetails(
        photo=photo,
        location_name=body.get("place", {}).get("name"),
        albums=[AlbumReference(album["id"], album["name"])] if album else [],
        download_url=photo.large_url,
    )


@translate_parse_errors()
def parse_album_page(body: JsonObject, account: RemoteAccount) -> Page[Album]:
    return Page([parse_album(item, account) for item in body["data"]], parse_next_cursor(body))


@translate_parse_errors()
def parse_album(body: JsonObject, account: RemoteAccount) -> Album:
    covers = _parse_renditions(body.get("cover_photo", {}))
    return Album(
        remote_id=body["id"],
        title=body["name"],
        owner_remote_id=body.get("from", {}).get("id", account.remote_user_id),
        owner_name=account.display_name,
        count=body.get("count"),
        cover_url=_select_thumbnail(covers).url if covers else None,
        link=body.get("link"),
        privacy=_parse_privacy(body),
    )


def _parse_photo(item: JsonObject, account: RemoteAccount) -> Photo:
    renditions, caption = _parse_renditions(item), item.get("name", "")
    location = item.get("place", {}).get("location", {})
    owner = item.get("from", {})
    return Photo(
        remote_id=item["id"],
        owner_remote_id=owner.get("id", account.remote_user_id),
        owner_name=owner.get("name", account.display_name),
        title=extract_title(caption),
        caption=caption,
        thumb_url=_select_thumbnail(renditions).url,
        large_url=format_large_url("facebook", account, item["id"]),
        renditions=renditions,
        privacy=_parse_privacy(item.get("album", {})),
        width=item.get("width"),
        height=item.get("height"),
        added_at=parse_timestamp(item["created_time"]),
        location=parse_coordinates(location.get("latitude"), location.get("longitude")),
        link=item.get("link"),
    )


def _parse_renditions(item: JsonObject) -> list[Rendition]:
    """Facebook does not sort `images`."""
    renditions = sorted(
        (
            Rendition(image["source"], image["width"], image["height"])
            for image in item.get("images", [])
        ),
        key=_get_longest_edge,
    )
    bounded = [item for item in renditions if _get_longest_edge(item) <= MAX_RENDITION_EDGE_PIXELS]
    return bounded or renditions[:1]


def _select_thumbnail(renditions: list[Rendition]) -> Rendition:
    large_enough = (item for item in renditions if _get_longest_edge(item) >= THUMBNAIL_EDGE_PIXELS)
    return next(large_enough, renditions[-1])


def _get_longest_edge(rendition: Rendition) -> int:
    return max(rendition.width, rendition.height)


def _parse_privacy(album: JsonObject) -> Privacy:
    """The API reports an audience for albums only. A custom or missing one counts as private."""
    return PRIVACY_BY_AUDIENCE.get(album.get("privacy", ""), "private")
