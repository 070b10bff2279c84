"""EXIF as flickr.photos.getExif reports it."""

from dev.simulators.flickr.envelope import Payload, wrap_content
from dev.simulators.flickr.models import Photo

# Tag name -> tag space and label.
TAG_DESCRIPTIONS = {
    "Make": ("IFD0", "Make"),
    "Model": ("IFD0", "Model"),
    "ExposureTime": ("ExifIFD", "Exposure"),
    "FNumber": ("ExifIFD", "Aperture"),
    "ISO": ("ExifIFD", "ISO Speed"),
    "DateTimeOriginal": ("ExifIFD", "Date and Time (Original)"),
    "OffsetTimeOriginal": ("ExifIFD", "Offset Time Original"),
    "FocalLength": ("ExifIFD", "Focal Length"),
    "LensModel": ("ExifIFD", "Lens Model"),
    "GPSLatitude": ("GPS", "GPS Latitude"),
}


def build_exif_items(photo: Photo) -> list[Payload]:
    tags = dict(photo.exif)
    if tags and photo.taken_at is not None:
        tags.setdefault("DateTimeOriginal", photo.taken_at.replace("-", ":"))
    return [_build_item(name, value) for name, value in tags.items()]


def get_camera_name(photo: Photo) -> str:
    tags = dict(photo.exif)
    brand = tags.get("Make", "").partition(" ")[0]
    model = tags.get("Model", "").removeprefix(brand).strip()
    return f"{brand.capitalize()} {model}".strip()


def _build_item(name: str, value: str) -> Payload:
    tag_space, label = TAG_DESCRIPTIONS[name]
    item = {"tagspace": tag_space, "tagspaceid": 0, "tag": name, "label": label}
    clean_value = _get_clean_value(name, value)
    clean_field = {} if clean_value is None else {"clean": wrap_content(clean_value)}
    return {**item, "raw": wrap_content(value), **clean_field}


def _get_clean_value(name: str, value: str) -> str | None:
    if name == "FNumber":
        return f"f/{value}"
    if name == "FocalLength":
        return value.replace(".0 ", " ")
    if name == "ExposureTime" and value.startswith("1/"):
        return f"{1 / int(value.removeprefix('1/')):.3f} sec ({value})"
    return None
