"""Parses lists of photos."""

from lightstack.connectors.flickr import values
from lightstack.connectors.flickr.endpoints import FlickrEndpoints
from lightstack.connectors.flickr.images import parse_rendition, select_images
from lightstack.connectors.flickr.privacy import parse_privacy
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.records import Page, Photo
from lightstack.connectors.values import convert_html_to_text, parse_coordinates

SIZE_NAMES = ("s", "n", "m", "z", "c", "l", "h", "k")
PHOTO_EXTRAS = ",".join(
    [
        *("description", "date_upload", "date_taken", "owner_name", "geo", "tags", "o_dims"),
        *(f"url_{name}" for name in SIZE_NAMES),
    ]
)


@translate_parse_errors()
def parse_photo_page(body: JsonObject, page_number: int, endpoints: FlickrEndpoints) -> Page[Photo]:
    container = body["photoset"] if "photoset" in body else body["photos"]
    # An album names its owner once, instead of in each item.
    owner_fields = {key: container[key] for key in ("owner", "ownername") if key in container}
    photos = [_parse_photo(owner_fields | item, endpoints) for item in container["photo"]]
    return values.parse_page(container, photos, page_number)


def build_photo_link(owner_id: str, photo_id: str, endpoints: FlickrEndpoints) -> str:
    return f"{endpoints.web_url}/photos/{owner_id}/{photo_id}/"


def _parse_photo(item: JsonObject, endpoints: FlickrEndpoints) -> Photo:
    renditions = [
        parse_rendition(
            item.get(f"url_{name}"), item.get(f"width_{name}"), item.get(f"height_{name}")
        )
        for name in SIZE_NAMES
    ]
    original_size = (
        values.parse_integer(item.get("o_width")),
        values.parse_integer(item.get("o_height")),
    )
    return Photo(
        remote_id=str(item["id"]),
        owner_remote_id=str(item["owner"]),
        owner_name=values.parse_text(item.get("ownername") or item.get("username")),
        title=values.parse_text(item.get("title")),
        caption=convert_html_to_text(values.parse_text(item.get("description"))),
        tags=values.parse_text(item.get("tags")).split(),
        privacy=parse_privacy(item),
        taken_at=values.parse_taken_date(item.get("datetaken"), item.get("datetakenunknown")),
        added_at=values.parse_timestamp(item.get("dateupload")),
        location=parse_coordinates(item.get("latitude"), item.get("longitude")),
        link=build_photo_link(item["owner"], item["id"], endpoints),
        **vars(select_images(item, renditions, original_size, endpoints)),
    )
