"""The one place that opens files with Pillow, so that the limits apply everywhere."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from PIL import Image, UnidentifiedImageError
from PIL.ImageFile import ImageFile
from pillow_heif import register_heif_opener

from lightstack.images.errors import (
    OversizedImageError,
    TruncatedImageError,
    UnrecognisedImageError,
)

MAX_PIXEL_COUNT = 250_000_000

# Other Pillow plugins stay disabled: some of them, such as EPS, run external programs.
_ENABLED_FORMATS = ("JPEG", "PNG", "GIF", "TIFF", "BMP", "WEBP", "AVIF", "HEIF")
_DECODER_ERRORS = (EOFError, OSError, RuntimeError, SyntaxError, ValueError)

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


@contextmanager
def open_image(path: Path) -> Iterator[ImageFile]:
    """Open `path` without decoding its pixels. Raises a subclass of InvalidImageError."""
    with path.open("rb") as stream:
        try:
            image = Image.open(stream, formats=_ENABLED_FORMATS)
        except Image.DecompressionBombError as error:
            raise OversizedImageError(str(error)) from error
        except UnidentifiedImageError as error:
            raise UnrecognisedImageError(f"no image format matches {path.name}") from error
        except _DECODER_ERRORS as error:
            raise TruncatedImageError(f"header of {path.name} is unreadable: {error}") from error
        with image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise OversizedImageError(f"size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
            yield image


def decode_pixels(image: Image.Image) -> None:
    """Load the pixel data of `image`. Raises TruncatedImageError if it is damaged."""
    try:
        image.load()
    except _DECODER_ERRORS as error:
        raise TruncatedImageError(f"pixel data is unreadable: {error}") from error
