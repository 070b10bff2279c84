"""flickr.photosets.*"""

import time
from dataclasses import replace

from dev.simulators.flickr.call import Call, Method
from dev.simulators.flickr.envelope import FlickrError, Payload, wrap_content
from dev.simulators.flickr.library import is_visible
from dev.simulators.flickr.models import Album
from dev.simulators.flickr.photo_lists import build_extras, build_image_fields, build_photo_page
from dev.simulators.flickr.seed.users import USERS


def list_albums(call: Call) -> Payload:
    owner_id = call.require_user().nsid
    albums = [
        album
        for album in call.library.albums.values()
        if album.owner_id == owner_id and _has_visible_photo(call, album)
    ]
    albums.sort(key=lambda album: album.created_at, reverse=True)
    page_albums, paging = call.paginate(albums, default_size=500)
    items = [_build_album(call, album) for album in page_albums]
    return {"photosets": {**paging, "photoset": items}}


def get_album(call: Call) -> Payload:
    return {"photoset": _build_album(call, _require_album(call))}


def list_album_photos(call: Call) -> Payload:
    """The items have no `owner`, and a page holds 500 by default."""
    album = _require_album(call)
    photos = call.library.get_visible_photos(album.photo_ids, call.viewer_id)
    page = build_photo_page(replace(call, arguments={"per_page": "500", **call.arguments}), photos)
    for item in page["photo"]:
        del item["owner"]
        item["isprimary"] = "1" if item["id"] == photos[0].id else "0"
    return {
        "photoset": {
            "id": album.id,
            "primary": photos[0].id,
            "owner": album.owner_id,
            "ownername": USERS[album.owner_id].name,
            "title": album.title,
            "per_page": page["perpage"],
            **page,
        }
    }


def create_album(call: Call) -> Payload:
    title = call.get_text("title")
    if not title:
        raise FlickrError(1, "No title specified")
    photo = call.require_own_photo(error_code=2, argument="primary_photo_id")
    album = Album(
        call.library.get_next_album_id(), photo.owner_id, title, int(time.time()), (photo.id,)
    )
    call.library.albums.put(album.id, album)
    url = f"{call.base_url}/photos/{album.owner_id}/sets/{album.id}/"
    return {"photoset": {"id": album.id, "url": url}}


def add_photo(call: Call) -> Payload:
    album, photo = _require_own_album(call), call.require_own_photo(error_code=2)
    if photo.id in album.photo_ids:
        raise FlickrError(3, "Photo already in set")
    call.library.albums.put(album.id, replace(album, photo_ids=(*album.photo_ids, photo.id)))
    return {}


def remove_photo(call: Call) -> Payload:
    album, photo = _require_own_album(call), call.require_own_photo(error_code=2)
    if photo.id not in album.photo_ids:
        raise FlickrError(3, "Photo not in set")
    photo_ids = tuple(photo_id for photo_id in album.photo_ids if photo_id != photo.id)
    call.library.albums.put(album.id, replace(album, photo_ids=photo_ids))
    return {}


def _has_visible_photo(call: Call, album: Album) -> bool:
    photos = map(call.library.photos.get, album.photo_ids)
    return any(photo is not None and is_visible(photo, call.viewer_id) for photo in photos)


def _require_album(call: Call) -> Album:
    album = call.library.albums.get(call.get_text("photoset_id"))
    if album is None or not _has_visible_photo(call, album):
        raise FlickrError(1, "Photoset not found")
    return album


def _require_own_album(call: Call) -> Album:
    album = _require_album(call)
    if album.owner_id != call.viewer_id:
        raise FlickrError(1, "Photoset not found")
    return album


def _build_album(call: Call, album: Album) -> Payload:
    photos = call.library.get_visible_photos(album.photo_ids, call.viewer_id)
    item = {
        "id": album.id,
        "owner": album.owner_id,
        "username": USERS[album.owner_id].name,
        "primary": photos[0].id,
        **build_image_fields(photos[0]),
        "count_photos": len(photos),
        "count_videos": 0,
        "title": wrap_content(album.title),
        "description": wrap_content(""),
        "date_create": str(album.created_at),
        "date_update": str(album.created_at),
        "photos": len(photos),
        "videos": 0,
    }
    if extra_names := call.get_list("primary_photo_extras"):
        item["primary_photo_extras"] = build_extras(call, photos[0], extra_names)
    return item


READ_METHODS: dict[str, Method] = {
    "flickr.photosets.getInfo": get_album,
    "flickr.photosets.getList": list_albums,
    "flickr.photosets.getPhotos": list_album_photos,
}
WRITE_METHODS: dict[str, Method] = {
    "flickr.photosets.addPhoto": add_photo,
    "flickr.photosets.create": create_album,
    "flickr.photosets.removePhoto": remove_photo,
}
