"""The standard photo list and its `extras`. Numbers and strings are mixed as Flickr mixes them."""

from collections.abc import Sequence
from functools import lru_cache

from dev.simulators.flickr.call import Call
from dev.simulators.flickr.envelope import Payload, wrap_content
from dev.simulators.flickr.models import Photo
from dev.simulators.flickr.seed.streams import format_flickr_date
from dev.simulators.flickr.seed.users import USERS
from dev.simulators.flickr.sizes import (
    FARM,
    ORIGINAL_SUFFIX,
    SERVER,
    compute_secret,
    list_sizes,
    offers_original,
)
from dev.simulators.flickr.text import clean_tag, encode_description, is_machine_tag

ICON_FIELDS = {"iconserver": SERVER, "iconfarm": FARM}
SHORT_PAGE_OMISSION_COUNT = 3
# Under load, the simulator would otherwise take the CPU from the server that is being measured.
EXTRAS_CACHE_SIZE = 1024


def build_photo_page(call: Call, photos: Sequence[Photo], maximum_size: int = 500) -> Payload:
    page_photos, paging = call.paginate(photos, maximum_size=maximum_size)
    if call.settings.has_short_pages and paging["page"] < paging["pages"]:
        page_photos = page_photos[:-SHORT_PAGE_OMISSION_COUNT]
    return {**paging, "photo": [build_list_item(call, photo) for photo in page_photos]}


def build_list_item(call: Call, photo: Photo) -> Payload:
    return {
        **build_image_fields(photo),
        "id": photo.id,
        "owner": photo.owner_id,
        "title": photo.title,
        **build_visibility(photo),
        **build_extras(call, photo, call.get_list("extras")),
    }


def build_image_fields(photo: Photo) -> Payload:
    return {"secret": compute_secret(photo), "server": SERVER, "farm": FARM}


def build_visibility(photo: Photo) -> Payload:
    return {
        "ispublic": int(photo.is_public),
        "isfriend": int(photo.is_friend),
        "isfamily": int(photo.is_family),
    }


def build_original_fields(photo: Photo) -> Payload:
    if not offers_original(photo):
        return {}
    secret = compute_secret(photo, ORIGINAL_SUFFIX)
    return {"originalsecret": secret, "originalformat": photo.original_format}


def get_taken_date(photo: Photo) -> str:
    """Flickr reports the upload time when it does not know when a photo was taken."""
    return photo.taken_at or format_flickr_date(photo.uploaded_at)


def build_extras(call: Call, photo: Photo, extra_names: Sequence[str]) -> Payload:
    available = _build_available_extras(photo, call.base_url)
    return {key: value for name in extra_names for key, value in available.get(name, {}).items()}


@lru_cache(maxsize=EXTRAS_CACHE_SIZE)
def _build_available_extras(photo: Photo, base_url: str) -> dict[str, Payload]:
    available = _build_metadata_extras(photo)
    for size in list_sizes(photo):
        available[f"url_{size.extra_name}"] = {
            f"url_{size.extra_name}": size.build_url(base_url),
            f"height_{size.extra_name}": size.height,
            f"width_{size.extra_name}": str(size.width),
        }
    return available


def _build_metadata_extras(photo: Photo) -> dict[str, Payload]:
    original_size = {"o_width": str(photo.width), "o_height": str(photo.height)}
    machine_tags = filter(is_machine_tag, photo.tags)
    return {
        "description": {"description": wrap_content(encode_description(photo.description))},
        "license": {"license": str(photo.licence_id)},
        "date_upload": {"dateupload": str(photo.uploaded_at)},
        "last_update": {"lastupdate": str(photo.uploaded_at)},
        "date_taken": {
            "datetaken": get_taken_date(photo),
            "datetakengranularity": 0,
            "datetakenunknown": "1" if photo.taken_at is None else "0",
        },
        "owner_name": {"ownername": USERS[photo.owner_id].name},
        "icon_server": ICON_FIELDS,
        "path_alias": {"pathalias": None},
        "geo": _build_geo_extra(photo),
        "tags": {"tags": " ".join(map(clean_tag, photo.tags))},
        "machine_tags": {"machine_tags": " ".join(map(clean_tag, machine_tags))},
        "media": {"media": "photo", "media_status": "ready"},
        "original_format": build_original_fields(photo),
        "o_dims": original_size if offers_original(photo) else {},
    }


def _build_geo_extra(photo: Photo) -> Payload:
    if photo.location is None:
        return {"latitude": 0, "longitude": 0, "accuracy": 0, "context": 0}
    return {
        "latitude": f"{photo.location.latitude:.6f}",
        "longitude": f"{photo.location.longitude:.6f}",
        "accuracy": "16",
        "context": 0,
        "geo_is_public": 1,
        "geo_is_contact": 0,
        "geo_is_friend": 0,
        "geo_is_family": 0,
    }
