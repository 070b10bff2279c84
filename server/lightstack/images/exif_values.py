"""Parsers for single EXIF values. Each returns None for a value that it cannot use."""

import math
import re
from collections.abc import Mapping
from datetime import datetime
from numbers import Real

from piexif.helper import UserComment
from PIL.ExifTags import GPS

# The EXIF orientations that swap width and height.
TRANSPOSING_ORIENTATIONS = (5, 6, 7, 8)

_DATE_TIME_PATTERN = re.compile(r"(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)")
_UTC_OFFSET_PATTERN = re.compile(r"[+-]\d\d:\d\d")


def parse_text(value: object) -> str | None:
    if not isinstance(value, str):
        return None
    return value.partition("\x00")[0].strip() or None


def parse_user_comment(value: object) -> str | None:
    """EXIF does not fix the byte order of a UTF-16 comment, so such a comment is not read."""
    if not isinstance(value, bytes) or value.startswith(b"UNICODE"):
        return None
    try:
        return parse_text(UserComment.load(value))
    except ValueError:
        return None


def parse_number(value: object) -> float | None:
    if isinstance(value, tuple) and value:
        value = value[0]
    if not isinstance(value, Real):
        return None
    try:
        number = float(value)
    except ZeroDivisionError:
        return None
    return number if math.isfinite(number) else None


def parse_date_time(value: object) -> datetime | None:
    """Return the camera's local time, without a zone."""
    match = _DATE_TIME_PATTERN.match(parse_text(value) or "")
    if match is None:
        return None
    try:
        return datetime.fromisoformat(match.expand(r"\1-\2-\3T\4"))
    except ValueError:
        return None


def parse_utc_offset(value: object) -> str | None:
    text = parse_text(value)
    return text if text and _UTC_OFFSET_PATTERN.fullmatch(text) else None


def parse_coordinates(gps_tags: Mapping[int, object]) -> tuple[float, float] | None:
    """Return (latitude, longitude). Cameras without a fix write 0, 0, which counts as absent."""
    latitude = _parse_degrees(gps_tags.get(GPS.GPSLatitude), gps_tags.get(GPS.GPSLatitudeRef))
    longitude = _parse_degrees(gps_tags.get(GPS.GPSLongitude), gps_tags.get(GPS.GPSLongitudeRef))
    if latitude is None or longitude is None or latitude == longitude == 0:
        return None
    if abs(latitude) > 90 or abs(longitude) > 180:
        return None
    return latitude, longitude


def _parse_degrees(value: object, hemisphere: object) -> float | None:
    if not isinstance(value, tuple) or len(value) != 3:
        return None
    degrees, minutes, seconds = (parse_number(part) for part in value)
    if degrees is None:
        return None
    magnitude = degrees + (minutes or 0) / 60 + (seconds or 0) / 3600
    return round(-magnitude if parse_text(hemisphere) in ("S", "W") else magnitude, 7)
