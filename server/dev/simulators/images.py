"""Renditions of sample photographs and uploads, rendered on first use and cached on disk."""

import hashlib
import uuid
from pathlib import Path

from flask import Response, send_file
from PIL import Image, ImageOps

JPEG_QUALITY = 82
ONE_YEAR_SECONDS = 31_536_000


class ImageRenderer:
    def __init__(self, cache_directory: Path) -> None:
        self._cache_directory = cache_directory
        cache_directory.mkdir(parents=True, exist_ok=True)

    def render_jpeg(self, source_path: Path, width: int, height: int) -> Path:
        """Return a JPEG of `source_path`, upright and centre-cropped to `width` x `height`."""
        source_key = hashlib.sha256(bytes(source_path)).hexdigest()[:16]
        output_path = self._cache_directory / f"{source_key}_{width}x{height}.jpg"
        if not output_path.exists():
            # The rename keeps concurrent requests from reading a partial file.
            temporary_path = self._cache_directory / uuid.uuid4().hex
            _crop_image(source_path, width, height).save(
                temporary_path, "JPEG", quality=JPEG_QUALITY
            )
            temporary_path.replace(output_path)
        return output_path


def _crop_image(source_path: Path, width: int, height: int) -> Image.Image:
    with Image.open(source_path) as source:
        source.draft("RGB", (width, height))
        upright = ImageOps.exif_transpose(source).convert("RGB")
    return ImageOps.fit(upright, (width, height), Image.Resampling.BILINEAR)


def scale_to_fit(width: int, height: int, longest_edge: int) -> tuple[int, int]:
    """Scale down, never up, so that neither side exceeds `longest_edge`."""
    scale = min(1, longest_edge / max(width, height, 1))
    return max(1, round(width * scale)), max(1, round(height * scale))


def send_image(path: Path, mimetype: str = "image/jpeg") -> Response:
    """Respond as a public image host does: readable from any origin, cacheable for a year."""
    response = send_file(path, mimetype=mimetype, max_age=ONE_YEAR_SECONDS)
    response.access_control_allow_origin = "*"
    return response
