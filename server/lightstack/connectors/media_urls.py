"""URLs of this server's `/media` route. Each names one version, so clients may keep it forever."""

import hashlib
from collections.abc import Callable

from lightstack.connectors.ids import format_id
from lightstack.connectors.records import Rendition
from lightstack.connectors.storage import RENDITION_EDGES

ORIGINAL = "original"


def format_media_url(
    service: str, account_id: str, remote_id: str, variant: str, version: str = ""
) -> str:
    """`variant` is one of `RENDITION_EDGES` or `ORIGINAL`.

    `version` stays empty for a service whose `remote_id` changes with the image.
    """
    photo_id = format_id(service, remote_id)
    return f"/media/{photo_id}/{variant}?account={account_id}&version={hash_version(version)}"


def build_renditions(
    format_url: Callable[[str], str], width: int | None, height: int | None
) -> list[Rendition]:
    """`format_url` takes a variant. An image of unknown size gets each bounding square."""
    if not width or not height:
        return [Rendition(format_url(str(edge)), edge, edge) for edge in RENDITION_EDGES]
    renditions = []
    for edge in RENDITION_EDGES:
        scale = min(1, edge / max(width, height))
        size = max(1, round(width * scale)), max(1, round(height * scale))
        renditions.append(Rendition(format_url(str(edge)), *size))
        if scale == 1:
            break
    return renditions


def hash_version(version: str) -> str:
    return hashlib.sha256(version.encode()).hexdigest()[:16]
