"""Reads what a file says about itself, without decoding its pixels."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from PIL import Image, TiffImagePlugin
from PIL.ExifTags import IFD, Base
from PIL.ImageFile import ImageFile

from lightstack.images.decoder import open_image
from lightstack.images.errors import METADATA_ERRORS
from lightstack.images.exif_values import (
    TRANSPOSING_ORIENTATIONS,
    parse_coordinates,
    parse_date_time,
    parse_number,
    parse_text,
    parse_user_comment,
    parse_utc_offset,
)
from lightstack.images.keywords import read_keywords

Tags = Mapping[int, object]


@dataclass(frozen=True)
class ImageMetadata:
    width: int
    """As displayed, after orientation; likewise `height`."""
    height: int
    taken_at: datetime | None = None
    """The camera's local time, without a zone."""
    taken_at_offset: str | None = None
    lat: float | None = None
    lon: float | None = None
    may_contain_location: bool = True
    """False only when no other reader could find a location in the file either."""
    keywords: tuple[str, ...] = ()
    comment: str | None = None
    make: str | None = None
    model: str | None = None
    lens: str | None = None
    f_number: float | None = None
    exposure_seconds: float | None = None
    iso: float | None = None
    focal_length_mm: float | None = None


def read_metadata(path: Path) -> ImageMetadata:
    """Unreadable EXIF gives empty fields. Raises InvalidImageError if `path` is not an image."""
    with open_image(path) as image:
        try:
            # The PNG subclass's override decodes every pixel to look for a trailing eXIf chunk.
            exif = Image.Image.getexif(image)
            tags = {**exif, **exif.get_ifd(IFD.Exif)}
            gps_tags = exif.get_ifd(IFD.GPSInfo)
        except METADATA_ERRORS:
            return ImageMetadata(width=image.width, height=image.height)
        return _build_metadata(image, tags, gps_tags)


def _build_metadata(image: ImageFile, tags: Tags, gps_tags: Tags) -> ImageMetadata:
    width, height = _get_displayed_size(image, tags)
    lat, lon = parse_coordinates(gps_tags) or (None, None)
    return ImageMetadata(
        width=width,
        height=height,
        taken_at=parse_date_time(tags.get(Base.DateTimeOriginal))
        or parse_date_time(tags.get(Base.DateTimeDigitized)),
        taken_at_offset=parse_utc_offset(tags.get(Base.OffsetTimeOriginal)),
        lat=lat,
        lon=lon,
        may_contain_location=_may_contain_location(image, tags),
        keywords=read_keywords(image),
        comment=parse_user_comment(tags.get(Base.UserComment)),
        make=parse_text(tags.get(Base.Make)),
        model=parse_text(tags.get(Base.Model)),
        lens=parse_text(tags.get(Base.LensModel)),
        f_number=parse_number(tags.get(Base.FNumber)) or None,
        exposure_seconds=parse_number(tags.get(Base.ExposureTime)) or None,
        iso=parse_number(tags.get(Base.ISOSpeedRatings)) or None,
        focal_length_mm=parse_number(tags.get(Base.FocalLength)) or None,
    )


def _get_displayed_size(image: Image.Image, tags: Tags) -> tuple[int, int]:
    # Pillow reports a TIFF's size with its orientation applied. pillow-heif does the same for
    # HEIC, and resets the tag.
    is_oriented = isinstance(image, TiffImagePlugin.TiffImageFile)
    if not is_oriented and tags.get(Base.Orientation) in TRANSPOSING_ORIENTATIONS:
        return image.height, image.width
    return image.size


def _may_contain_location(image: Image.Image, tags: Tags) -> bool:
    if image.format not in ("JPEG", "MPO", "HEIF"):
        return True
    has_unparsed_exif = bool(image.info.get("exif")) and not tags
    xmp = image.info.get("xmp") or b""
    return has_unparsed_exif or IFD.GPSInfo in tags or b"GPSLatitude" in xmp
