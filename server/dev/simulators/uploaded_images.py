"""What a photo service reads from an uploaded file.

This does not use `lightstack.images`, so that a mistake there cannot be mirrored here.
"""

import math
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any

from PIL import Image, UnidentifiedImageError
from PIL.ExifTags import GPS, IFD, Base
from pillow_heif import register_heif_opener

from dev.simulators.locations import Location

register_heif_opener()

TRANSPOSED_ORIENTATIONS = (5, 6, 7, 8)
TEXT_TAGS = (Base.Make, Base.Model, Base.LensModel, Base.DateTimeOriginal, Base.OffsetTimeOriginal)


@dataclass(frozen=True)
class UploadedImage:
    # Pillow's format name, or "DNG".
    format: str
    width: int
    height: int
    taken_at: datetime | None
    location: Location | None
    # ExifTool tag name -> value.
    exif: dict[str, str]


def read_uploaded_image(path: Path) -> UploadedImage | None:
    """Read the file's headers without decoding it. Return None if it is not an image."""
    try:
        image = Image.open(path)
    except UnidentifiedImageError:
        return None
    with image:
        exif = image.getexif()
        tags = {**exif, **exif.get_ifd(IFD.Exif)}
        # Pillow already reports a TIFF's size as displayed.
        is_transposed = tags.get(Base.Orientation) in TRANSPOSED_ORIENTATIONS
        width, height = image.size[::-1] if is_transposed and image.format != "TIFF" else image.size
        return UploadedImage(
            format="DNG" if Base.DNGVersion in tags else str(image.format),
            width=width,
            height=height,
            taken_at=_parse_date(tags.get(Base.DateTimeOriginal))
            or _parse_date(tags.get(Base.DateTimeDigitized)),
            location=_read_location(exif.get_ifd(IFD.GPSInfo)),
            exif=_format_tags(tags),
        )


def _format_tags(tags: dict[int, Any]) -> dict[str, str]:
    values = {tag.name: str(tags[tag]).strip("\0 ") for tag in TEXT_TAGS if tag in tags}
    if exposure := _read_number(tags.get(Base.ExposureTime)):
        values["ExposureTime"] = f"1/{round(1 / exposure)}" if exposure < 1 else f"{exposure:g}"
    if aperture := _read_number(tags.get(Base.FNumber)):
        values["FNumber"] = f"{aperture:.1f}"
    if iso := _read_number(tags.get(Base.ISOSpeedRatings)):
        values["ISO"] = f"{iso:g}"
    if focal_length := _read_number(tags.get(Base.FocalLength)):
        values["FocalLength"] = f"{focal_length:.1f} mm"
    return values


def _read_number(value: Any) -> float | None:
    try:
        number = float(value)
    except (TypeError, ValueError):
        return None
    return number if math.isfinite(number) else None


def _parse_date(value: object) -> datetime | None:
    try:
        return datetime.fromisoformat(str(value).strip("\0 ").replace(":", "-", 2))
    except ValueError:
        return None


def _read_location(gps: dict[int, Any]) -> Location | None:
    latitude = _read_degrees(gps.get(GPS.GPSLatitude), gps.get(GPS.GPSLatitudeRef) == "S")
    longitude = _read_degrees(gps.get(GPS.GPSLongitude), gps.get(GPS.GPSLongitudeRef) == "W")
    if latitude is None or longitude is None or latitude == longitude == 0:
        return None
    return Location("", "", latitude, longitude)


def _read_degrees(parts: Any, is_negative: bool) -> float | None:
    if not isinstance(parts, tuple) or _read_number(parts[0]) is None:
        return None
    degrees = sum((_read_number(part) or 0) / 60.0**index for index, part in enumerate(parts))
    return round(-degrees if is_negative else degrees, 6)
