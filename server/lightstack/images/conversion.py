"""Re-encoded copies of an image. The source file is never changed."""

import threading
from contextlib import suppress
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageCms, ImageOps
from PIL.ExifTags import IFD, Base

from lightstack.images.decoder import decode_pixels, open_image
from lightstack.images.errors import METADATA_ERRORS

_MAX_CONCURRENT_DECODE_COUNT = 2
_THUMBNAIL_QUALITY = 85
_MAX_JPEG_EXIF_BYTES = 65533
_MAX_JPEG_XMP_BYTES = 65504
_MODES_WITH_OWN_PROFILES = ("CMYK", "L")
_SRGB_PROFILE = ImageCms.createProfile("sRGB")

# A decoded HEIC takes hundreds of megabytes, and a batch or a grid brings dozens at once.
_decode_slots = threading.BoundedSemaphore(_MAX_CONCURRENT_DECODE_COUNT)


def convert_to_jpeg(source_path: Path, output_path: Path) -> None:
    """Write an upright, maximum-quality JPEG with the source's EXIF, XMP and colour profile.

    Metadata that is malformed, or too large for a JPEG segment, is left out.
    """
    with _decode_slots, open_image(source_path) as image:
        decode_pixels(image)
        _apply_orientation(image)
        xmp = image.info.get("xmp") or b""
        _flatten_to_rgb(image).save(
            output_path,
            "JPEG",
            quality=100,
            subsampling="4:4:4",
            exif=_serialise_exif(image),
            xmp=xmp if len(xmp) <= _MAX_JPEG_XMP_BYTES else b"",
            icc_profile=image.info.get("icc_profile"),
        )


def create_thumbnail(source_path: Path, max_edge: int) -> bytes:
    """Return an upright sRGB JPEG without metadata, at most `max_edge` pixels on each side."""
    with _decode_slots, open_image(source_path) as image:
        image.draft(None, (max_edge, max_edge))
        decode_pixels(image)
        _apply_orientation(image)
        opaque_image = image if image.mode in _MODES_WITH_OWN_PROFILES else _flatten_to_rgb(image)
        size = _compute_thumbnail_size(image, max_edge)
        thumbnail = opaque_image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)
        output = BytesIO()
        srgb_thumbnail = _convert_to_srgb(thumbnail, image.info.get("icc_profile"))
        srgb_thumbnail.save(output, "JPEG", quality=_THUMBNAIL_QUALITY, comment=b"")
        return output.getvalue()


def _compute_thumbnail_size(image: Image.Image, max_edge: int) -> tuple[int, int]:
    """`Image.thumbnail` would round the short edge of a very thin image down to 0."""
    scale = min(1, max_edge / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _apply_orientation(image: Image.Image) -> None:
    with suppress(*METADATA_ERRORS):
        ImageOps.exif_transpose(image, in_place=True)


def _serialise_exif(image: Image.Image) -> bytes:
    """A JPEG holds EXIF in one 64 KB segment; the maker note is the tag that outgrows it."""
    try:
        exif = image.getexif()
        if len(exif.tobytes()) > _MAX_JPEG_EXIF_BYTES:
            exif.get_ifd(IFD.Exif).pop(Base.MakerNote, None)
        exif_bytes = exif.tobytes()
    except METADATA_ERRORS:
        return b""
    return exif_bytes if len(exif_bytes) <= _MAX_JPEG_EXIF_BYTES else b""


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return _flatten_to_rgb(image)
    try:
        converted = ImageCms.profileToProfile(
            image, BytesIO(icc_profile), _SRGB_PROFILE, outputMode="RGB"
        )
    except ImageCms.PyCMSError:
        # Viewers ignore a damaged profile too.
        converted = None
    return converted or _flatten_to_rgb(image)


def _flatten_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    if image.mode.startswith("I;16"):
        # convert() clips 16-bit samples instead of scaling them.
        return image.convert("I").point(lambda sample: sample / 257).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
