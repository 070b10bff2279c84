"""Chooses a photo's image URLs and displayed size from the sizes that Flickr returned."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from lightstack.connectors.flickr.endpoints import FlickrEndpoints
from lightstack.connectors.flickr.values import parse_integer
from lightstack.connectors.http import JsonObject
from lightstack.connectors.records import MAX_RENDITION_EDGE_PIXELS, Rendition

THUMBNAIL_EDGE_PIXELS = 400


@dataclass(frozen=True, kw_only=True)
class Images:
    thumb_url: str
    large_url: str
    renditions: Sequence[Rendition] = ()
    width: int | None = None
    height: int | None = None


def parse_rendition(url: str | None, width: object, height: object) -> Rendition | None:
    width_pixels, height_pixels = parse_integer(width), parse_integer(height)
    if not (url and width_pixels and height_pixels):
        return None
    return Rendition(url, width_pixels, height_pixels)


def build_image_url(item: JsonObject, photo_id: str, endpoints: FlickrEndpoints) -> str:
    """Build the URL of the 500-pixel size, which every photo has. Larger ones cannot be built."""
    return endpoints.image_url_template.format(
        server=item["server"], id=photo_id, secret=item["secret"]
    )


def select_images(
    item: JsonObject,
    candidates: Iterable[Rendition | None],
    original_size: tuple[int | None, int | None],
    endpoints: FlickrEndpoints,
) -> Images:
    by_edge = {max(size.width, size.height): size for size in candidates if size is not None}
    edges = sorted(edge for edge in by_edge if edge <= MAX_RENDITION_EDGE_PIXELS)
    if not edges:
        url = build_image_url(item, item["id"], endpoints)
        return Images(thumb_url=url, large_url=url)
    largest = by_edge[edges[-1]]
    thumbnail = next((by_edge[edge] for edge in edges if edge >= THUMBNAIL_EDGE_PIXELS), largest)
    width, height = _get_displayed_size(largest, *original_size)
    return Images(
        thumb_url=thumbnail.url,
        large_url=largest.url,
        renditions=[by_edge[edge] for edge in edges],
        width=width,
        height=height,
    )


def _get_displayed_size(
    rendition: Rendition, original_width: int | None, original_height: int | None
) -> tuple[int, int]:
    """Flickr rotates renditions but not the original, so the rendition decides the orientation."""
    if not (original_width and original_height):
        return rendition.width, rendition.height
    short_edge, long_edge = sorted((original_width, original_height))
    is_landscape = rendition.width >= rendition.height
    return (long_edge, short_edge) if is_landscape else (short_edge, long_edge)
