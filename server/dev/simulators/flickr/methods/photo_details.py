"""The methods that read one photo."""

import zlib

from dev.simulators.flickr.call import Call, Method
from dev.simulators.flickr.envelope import FlickrError, Payload, wrap_content
from dev.simulators.flickr.exif import build_exif_items, get_camera_name
from dev.simulators.flickr.library import is_group_visible
from dev.simulators.flickr.models import Photo
from dev.simulators.flickr.photo_lists import (
    ICON_FIELDS,
    build_image_fields,
    build_original_fields,
    build_visibility,
    get_taken_date,
)
from dev.simulators.flickr.seed.users import USERS
from dev.simulators.flickr.sizes import list_sizes, offers_original
from dev.simulators.flickr.text import (
    clean_tag,
    encode_description,
    encode_group_name,
    is_machine_tag,
)


def get_info(call: Call) -> Payload:
    photo = call.require_photo()
    favourite_ids = call.library.favourites.get(call.viewer_id or "") or ()
    return {
        "photo": {
            "id": photo.id,
            **build_image_fields(photo),
            "dateuploaded": str(photo.uploaded_at),
            "isfavorite": int(photo.id in favourite_ids),
            "license": str(photo.licence_id),
            "safety_level": "0",
            "rotation": 0,
            **build_original_fields(photo),
            "owner": _build_owner(photo),
            "title": wrap_content(photo.title),
            "description": wrap_content(encode_description(photo.description)),
            "visibility": build_visibility(photo),
            "dates": _build_dates(photo),
            "usage": {"candownload": int(offers_original(photo)), "canshare": 1},
            "comments": wrap_content("0"),
            "tags": {"tag": [_build_tag(photo, raw_tag) for raw_tag in photo.tags]},
            **_build_location_fields(photo),
            "urls": {"url": [{"type": "photopage", "_content": _build_page_url(call, photo)}]},
            "media": "photo",
        }
    }


def get_exif(call: Call) -> Payload:
    photo = call.require_photo()
    if photo.hides_exif and photo.owner_id != call.viewer_id:
        raise FlickrError(2, "Permission denied")
    fields = {"camera": get_camera_name(photo), "exif": build_exif_items(photo)}
    return {"photo": {"id": photo.id, **build_image_fields(photo), **fields}}


def get_sizes(call: Call) -> Payload:
    photo = call.require_photo()
    items = [
        {
            "label": size.label,
            "width": size.width,
            "height": size.height,
            "source": size.build_url(call.base_url),
            "url": f"{_build_page_url(call, photo)}sizes/{size.extra_name}/",
            "media": "photo",
        }
        for size in list_sizes(photo)
    ]
    permissions = {"canblog": 0, "canprint": 0, "candownload": int(offers_original(photo))}
    return {"sizes": {**permissions, "size": items}}


def get_all_contexts(call: Call) -> Payload:
    """An empty `set` or `pool` list is omitted."""
    photo = call.require_photo()
    albums = [
        {"title": album.title, "id": album.id, "primary": album.photo_ids[0]}
        for album in call.library.list_albums_containing(photo.id)
    ]
    pools = [
        {
            "title": encode_group_name(group.name),
            "url": f"/groups/{group.nsid}/pool/",
            "id": group.nsid,
        }
        for group in call.library.list_groups_containing(photo.id)
        if is_group_visible(group, call.viewer_id)
    ]
    return {name: items for name, items in (("set", albums), ("pool", pools)) if items}


def build_tag_id(photo: Photo, raw_tag: str) -> str:
    return f"{photo.owner_id.partition('@')[0]}-{photo.id}-{zlib.crc32(raw_tag.encode())}"


def _build_page_url(call: Call, photo: Photo) -> str:
    return f"{call.base_url}/photos/{photo.owner_id}/{photo.id}/"


def _build_owner(photo: Photo) -> Payload:
    owner = USERS[photo.owner_id]
    return {
        "nsid": owner.nsid,
        "username": owner.name,
        "realname": "",
        "location": owner.location,
        **ICON_FIELDS,
        "path_alias": None,
    }


def _build_dates(photo: Photo) -> Payload:
    return {
        "posted": str(photo.uploaded_at),
        "taken": get_taken_date(photo),
        "takengranularity": 0,
        "takenunknown": "1" if photo.taken_at is None else "0",
        "lastupdate": str(photo.uploaded_at),
    }


def _build_tag(photo: Photo, raw_tag: str) -> Payload:
    return {
        "id": build_tag_id(photo, raw_tag),
        "author": photo.owner_id,
        "authorname": USERS[photo.owner_id].name,
        "raw": raw_tag,
        "_content": clean_tag(raw_tag),
        "machine_tag": "1" if is_machine_tag(raw_tag) else 0,
    }


def _build_location_fields(photo: Photo) -> Payload:
    if photo.location is None:
        return {}
    return {
        "location": {
            "latitude": f"{photo.location.latitude:.6f}",
            "longitude": f"{photo.location.longitude:.6f}",
            "accuracy": "16",
            "context": "0",
            "locality": wrap_content(photo.location.locality),
            "country": wrap_content(photo.location.country),
            "neighbourhood": wrap_content(""),
        },
        "geoperms": {"ispublic": 1, "iscontact": 0, "isfriend": 0, "isfamily": 0},
    }


READ_METHODS: dict[str, Method] = {
    "flickr.photos.getAllContexts": get_all_contexts,
    "flickr.photos.getExif": get_exif,
    "flickr.photos.getInfo": get_info,
    "flickr.photos.getSizes": get_sizes,
}
