"""flickr.photos.search, with its limiting agent and its 4,000-result ceiling."""

import math
import time
from collections.abc import Iterable

from dev.simulators.flickr.call import Call, Method
from dev.simulators.flickr.envelope import FlickrError, Payload
from dev.simulators.flickr.models import Photo
from dev.simulators.flickr.photo_lists import build_photo_page
from dev.simulators.flickr.seed.users import USERS
from dev.simulators.flickr.text import clean_tag
from dev.simulators.locations import Location

REACHABLE_RESULT_COUNT = 4000
MAXIMUM_GEO_PAGE_SIZE = 250
UNLIMITED_GEO_WINDOW_SECONDS = 12 * 3600
EARTH_RADIUS_KM = 6371
KM_PER_MILE = 1.609344
DEFAULT_RADIUS = 5
MAXIMUM_RADIUS_KM = 20 * KM_PER_MILE
LIMITING_ARGUMENTS = ("tags", "machine_tags", "min_upload_date", "min_taken_date")
CRITERIA = (*LIMITING_ARGUMENTS, "text", "user_id", "lat", "max_upload_date")


def search_photos(call: Call) -> Payload:
    if not any(map(call.get_text, CRITERIA)):
        raise FlickrError(3, "Parameterless searches have been disabled.")
    photos = call.library.list_newest_photos(call.viewer_id, _get_owner_ids(call))
    photos = _filter_by_tags(call, _filter_by_text(call, filter_by_upload_date(call, photos)))
    latitude, longitude = call.get_number("lat"), call.get_number("lon")
    maximum_page_size = 500
    if latitude is not None and longitude is not None:
        photos = _filter_by_distance(call, photos, Location("", "", latitude, longitude))
        maximum_page_size = MAXIMUM_GEO_PAGE_SIZE
    if call.get_text("sort") == "date-posted-asc":
        photos.reverse()
    # Later pages repeat earlier results, while `total` still counts every match.
    reachable = [photos[index % REACHABLE_RESULT_COUNT] for index in range(len(photos))]
    return {"photos": build_photo_page(call, reachable, maximum_page_size)}


def filter_by_upload_date(call: Call, photos: list[Photo]) -> list[Photo]:
    earliest = call.get_timestamp("min_upload_date") or 0
    latest = call.get_timestamp("max_upload_date") or math.inf
    return [photo for photo in photos if earliest <= photo.uploaded_at <= latest]


def _get_owner_ids(call: Call) -> Iterable[str]:
    if call.get_text("contacts"):
        if call.viewer_id is None or call.get_text("user_id") not in ("me", call.viewer_id):
            raise FlickrError(17, "You can only search within your own contacts")
        return call.require_viewer().contact_ids
    return [call.require_user(2).nsid] if call.get_text("user_id") else USERS


def _filter_by_text(call: Call, photos: list[Photo]) -> list[Photo]:
    for term in call.get_text("text").casefold().replace('"', " ").split():
        is_excluded = term.startswith("-")
        word = term.removeprefix("-")
        photos = [photo for photo in photos if (word in _get_search_text(photo)) != is_excluded]
    return photos


def _get_search_text(photo: Photo) -> str:
    return " ".join((photo.title, photo.description, *photo.tags)).casefold()


def _filter_by_tags(call: Call, photos: list[Photo]) -> list[Photo]:
    tags = {clean_tag(tag) for tag in call.get_list("tags") + call.get_list("machine_tags")}
    if not tags:
        return photos
    required_count = len(tags) if call.get_text("tag_mode") == "all" else 1
    # Thousands of photos share each tag list, so each distinct list is cleaned once.
    matching_tag_lists = {
        raw_tags
        for raw_tags in {photo.tags for photo in photos}
        if len(tags.intersection(map(clean_tag, raw_tags))) >= required_count
    }
    return [photo for photo in photos if photo.tags in matching_tag_lists]


def _filter_by_distance(call: Call, photos: list[Photo], centre: Location) -> list[Photo]:
    radius_km = call.get_number("radius") or DEFAULT_RADIUS
    if call.get_text("radius_units") == "mi":
        radius_km *= KM_PER_MILE
    radius_km = min(radius_km, MAXIMUM_RADIUS_KM)
    is_limited = any(map(call.get_text, LIMITING_ARGUMENTS))
    earliest = 0 if is_limited else time.time() - UNLIMITED_GEO_WINDOW_SECONDS
    matches = [
        (distance_km, photo)
        for photo in photos
        if photo.location is not None
        and photo.uploaded_at >= earliest
        and (distance_km := _compute_distance_km(centre, photo.location)) <= radius_km
    ]
    if not call.get_text("sort"):
        matches.sort(key=lambda match: match[0])
    return [photo for _, photo in matches]


def _compute_distance_km(first: Location, second: Location) -> float:
    first_latitude, second_latitude = math.radians(first.latitude), math.radians(second.latitude)
    haversine = (
        math.sin((second_latitude - first_latitude) / 2) ** 2
        + math.cos(first_latitude)
        * math.cos(second_latitude)
        * math.sin(math.radians(second.longitude - first.longitude) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine)))


READ_METHODS: dict[str, Method] = {"flickr.photos.search": search_photos}
