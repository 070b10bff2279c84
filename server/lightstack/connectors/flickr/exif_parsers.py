"""Parses `photos.getExif`. A tag can occur several times; the first occurrence wins."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from lightstack.connectors.flickr.values import parse_text
from lightstack.connectors.http import JsonObject
from lightstack.connectors.records import Camera

_UTC_OFFSET = re.compile(r"[+-]\d\d:\d\d")


@dataclass(frozen=True)
class Exif:
    values_by_label: Mapping[str, str]
    camera: Camera
    taken_at_offset: str | None


def parse_exif(photo: JsonObject) -> Exif:
    raw_values: dict[str, str] = {}
    values_by_label: dict[str, str] = {}
    for entry in photo.get("exif", []):
        raw_value = parse_text(entry["raw"]).strip()
        raw_values.setdefault(entry["tag"], raw_value)
        values_by_label.setdefault(entry["label"], parse_text(entry.get("clean")) or raw_value)
    offset = raw_values.get("OffsetTimeOriginal", "")
    return Exif(
        values_by_label,
        _parse_camera(parse_text(photo.get("camera")), raw_values),
        offset if _UTC_OFFSET.fullmatch(offset) else None,
    )


def _parse_camera(camera_name: str, raw_values: Mapping[str, str]) -> Camera:
    def format_value(tag: str, template: str) -> str | None:
        number = raw_values.get(tag, "").removesuffix(" mm").removesuffix(".0")
        return template.format(number) if number else None

    return Camera(
        model=camera_name or raw_values.get("Model") or None,
        lens=raw_values.get("LensModel") or raw_values.get("Lens") or None,
        aperture=format_value("FNumber", "f/{}"),
        shutter=format_value("ExposureTime", "{} s"),
        iso=format_value("ISO", "{}"),
        focal_length=format_value("FocalLength", "{} mm"),
    )
