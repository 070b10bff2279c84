"""Type detection from content. File names and declared content types are never trusted."""

from dataclasses import dataclass
from pathlib import Path

from PIL import ExifTags, TiffImagePlugin

from lightstack.images.decoder import open_image
from lightstack.images.errors import EmptyImageError, TruncatedImageError
from lightstack.images.truncation import is_truncated


@dataclass(frozen=True)
class ImageFormat:
    name: str
    mime_type: str
    extensions: tuple[str, ...]
    """Lower case, with the dot; the preferred one is first."""


JPEG = ImageFormat("JPEG", "image/jpeg", (".jpg", ".jpeg", ".jpe"))
PNG = ImageFormat("PNG", "image/png", (".png",))
GIF = ImageFormat("GIF", "image/gif", (".gif",))
TIFF = ImageFormat("TIFF", "image/tiff", (".tif", ".tiff"))
BMP = ImageFormat("BMP", "image/bmp", (".bmp",))
WEBP = ImageFormat("WebP", "image/webp", (".webp",))
AVIF = ImageFormat("AVIF", "image/avif", (".avif",))
HEIC = ImageFormat("HEIC", "image/heic", (".heic", ".heif", ".hif"))
DNG = ImageFormat("DNG", "image/x-adobe-dng", (".dng",))
RAW = ImageFormat("RAW", "image/x-dcraw", (".raw", ".nef", ".nrw", ".cr2", ".arw", ".pef", ".srw"))

FORMATS_BY_MIME_TYPE = {
    image_format.mime_type: image_format
    for image_format in (JPEG, PNG, GIF, TIFF, BMP, WEBP, AVIF, HEIC, DNG, RAW)
}

# MPO is a JPEG followed by further images, such as a gain map.
_FORMATS_BY_PILLOW_NAME = {
    "JPEG": JPEG,
    "MPO": JPEG,
    "PNG": PNG,
    "GIF": GIF,
    "BMP": BMP,
    "WEBP": WEBP,
    "AVIF": AVIF,
    "HEIF": HEIC,
}
_REDUCED_RESOLUTION_SUBFILE = 1
_CR2_SIGNATURE = b"II*\x00\x10\x00\x00\x00CR"


def detect_format(path: Path) -> ImageFormat:
    """Return the format of a complete image file. Raises a subclass of InvalidImageError."""
    if path.stat().st_size == 0:
        raise EmptyImageError(f"{path.name} has 0 bytes")
    with open_image(path) as image:
        if is_truncated(image, path):
            raise TruncatedImageError(f"{image.format} file {path.name} is incomplete")
        if isinstance(image, TiffImagePlugin.TiffImageFile):
            return _detect_tiff_variant(image, path)
        return _FORMATS_BY_PILLOW_NAME[str(image.format)]


def correct_extension(file_name: str, image_format: ImageFormat) -> str:
    """Return `file_name` with an extension that matches `image_format`."""
    stem, dot, suffix = file_name.rpartition(".")
    extension = f"{dot}{suffix}".lower()
    if extension in image_format.extensions:
        return file_name
    is_image_extension = any(
        extension in other_format.extensions for other_format in FORMATS_BY_MIME_TYPE.values()
    )
    return (stem if is_image_extension else file_name) + image_format.extensions[0]


def _detect_tiff_variant(image: TiffImagePlugin.TiffImageFile, path: Path) -> ImageFormat:
    """Camera RAW files are TIFF containers whose first image is a preview."""
    if ExifTags.Base.DNGVersion in image.tag_v2:
        return DNG
    with path.open("rb") as stream:
        is_cr2 = stream.read(len(_CR2_SIGNATURE)) == _CR2_SIGNATURE
    is_preview = image.tag_v2.get(ExifTags.Base.NewSubfileType) == _REDUCED_RESOLUTION_SUBFILE
    return RAW if is_cr2 or is_preview else TIFF
