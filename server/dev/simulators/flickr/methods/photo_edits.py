"""The methods that change one of the caller's photos."""

import re
from dataclasses import replace

from dev.simulators.flickr.call import Call, Method
from dev.simulators.flickr.envelope import FlickrError, Payload, wrap_content
from dev.simulators.flickr.methods.photo_details import build_tag_id
from dev.simulators.flickr.models import Photo
from dev.simulators.flickr.sizes import compute_secret
from dev.simulators.flickr.text import MAXIMUM_TAG_COUNT, encode_description, parse_tags
from dev.simulators.locations import Location

MYSQL_DATETIME_PATTERN = re.compile(r"\d{4}-\d\d-\d\d \d\d:\d\d:\d\d")


def set_meta(call: Call) -> Payload:
    photo = call.require_own_photo()
    if "title" not in call.arguments and "description" not in call.arguments:
        raise FlickrError(2, "At least one of title or description must be set")
    title = call.arguments.get("title", photo.title)
    description = call.arguments.get("description", photo.description)
    _save_photo(call, replace(photo, title=title, description=description))
    encoded_description = wrap_content(encode_description(description))
    return {"photo": {"title": wrap_content(title), "description": encoded_description}}


def set_tags(call: Call) -> Payload:
    photo = call.require_own_photo()
    tags = parse_tags(call.get_text("tags"))
    if len(tags) > MAXIMUM_TAG_COUNT:
        raise FlickrError(2, "Maximum number of tags reached")
    return _save_photo(call, replace(photo, tags=tags))


def remove_tag(call: Call) -> Payload:
    tag_id = call.get_text("tag_id")
    photo = call.library.photos.get(tag_id.partition("-")[2].partition("-")[0])
    if photo is None or photo.owner_id != call.viewer_id:
        raise FlickrError(1, "Tag not found")
    tags = tuple(tag for tag in photo.tags if build_tag_id(photo, tag) != tag_id)
    if tags == photo.tags:
        raise FlickrError(1, "Tag not found")
    return _save_photo(call, replace(photo, tags=tags))


def set_dates(call: Call) -> Payload:
    photo, taken_at = call.require_own_photo(), call.get_text("date_taken")
    if not taken_at:
        raise FlickrError(2, "Not enough arguments")
    if not MYSQL_DATETIME_PATTERN.fullmatch(taken_at):
        raise FlickrError(5, "Invalid Date Taken Format")
    return _save_photo(call, replace(photo, taken_at=taken_at))


def set_permissions(call: Call) -> Payload:
    photo = call.require_own_photo()
    if not all(map(call.get_text, ("is_public", "is_friend", "is_family"))):
        raise FlickrError(2, "Required arguments missing")
    _save_photo(call, replace(photo, privacy=call.get_privacy(default="0")))
    return {
        "photoid": {"_content": photo.id, "secret": compute_secret(photo), "originalsecret": ""}
    }


def set_location(call: Call) -> Payload:
    photo = call.require_own_photo()
    latitude, longitude = call.get_number("lat"), call.get_number("lon")
    if latitude is None or longitude is None:
        raise FlickrError(2, "Required arguments missing")
    if not -90 <= latitude <= 90:
        raise FlickrError(3, "Not a valid latitude")
    if not -180 <= longitude <= 180:
        raise FlickrError(4, "Not a valid longitude")
    return _save_photo(call, replace(photo, location=Location("", "", latitude, longitude)))


def remove_location(call: Call) -> Payload:
    photo = call.require_own_photo()
    if photo.location is None:
        raise FlickrError(2, "Photo has no location information")
    return _save_photo(call, replace(photo, location=None))


def _save_photo(call: Call, photo: Photo) -> Payload:
    call.library.photos.put(photo.id, photo)
    return {}


WRITE_METHODS: dict[str, Method] = {
    "flickr.photos.geo.removeLocation": remove_location,
    "flickr.photos.geo.setLocation": set_location,
    "flickr.photos.removeTag": remove_tag,
    "flickr.photos.setDates": set_dates,
    "flickr.photos.setMeta": set_meta,
    "flickr.photos.setPerms": set_permissions,
    "flickr.photos.setTags": set_tags,
}
