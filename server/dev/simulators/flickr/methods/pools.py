"""The methods that read and change a group's pool."""

from dataclasses import replace

from dev.simulators.flickr.call import Call, Method
from dev.simulators.flickr.envelope import FlickrError, Payload
from dev.simulators.flickr.library import is_group_visible
from dev.simulators.flickr.models import Group
from dev.simulators.flickr.photo_lists import build_photo_page
from dev.simulators.flickr.seed.users import USERS


def list_pool_photos(call: Call) -> Payload:
    group = _require_group(call, error_code=1)
    if not is_group_visible(group, call.viewer_id):
        raise FlickrError(2, "You don't have permission to view this pool")
    if call.viewer_id in group.member_ids:
        photos = call.library.get_photos(group.photo_ids)
    else:
        photos = call.library.get_visible_photos(group.photo_ids, call.viewer_id)
    page = build_photo_page(call, photos)
    for item in page["photo"]:
        item["ownername"] = USERS[item["owner"]].name
    return {"photos": page}


def add_photo(call: Call) -> Payload:
    photo, group = call.require_own_photo(), _require_group(call, error_code=2)
    _check_posting_rules(group, photo.id, photo.owner_id)
    if group.is_moderated:
        queued_photo_ids = (*group.queued_photo_ids, photo.id)
        call.library.groups.put(group.nsid, replace(group, queued_photo_ids=queued_photo_ids))
        raise FlickrError(6, "Your Photo has been added to the Pending Queue for this Pool")
    changed_group = replace(
        group,
        photo_ids=(photo.id, *group.photo_ids),
        remaining_post_count=max(group.remaining_post_count - 1, 0),
    )
    call.library.groups.put(group.nsid, changed_group)
    return {}


def remove_photo(call: Call) -> Payload:
    group = _require_group(call, error_code=1)
    if call.get_text("photo_id") not in group.photo_ids:
        raise FlickrError(2, "Photo not in pool")
    photo = call.require_own_photo(error_code=3)
    photo_ids = tuple(photo_id for photo_id in group.photo_ids if photo_id != photo.id)
    call.library.groups.put(group.nsid, replace(group, photo_ids=photo_ids))
    return {}


def _require_group(call: Call, error_code: int) -> Group:
    group = call.library.groups.get(call.get_text("group_id"))
    if group is None:
        raise FlickrError(error_code, "Group not found")
    return group


def _check_posting_rules(group: Group, photo_id: str, owner_id: str) -> None:
    if owner_id not in group.member_ids:
        raise FlickrError(2, "Group not found")
    if photo_id in group.photo_ids:
        raise FlickrError(3, "Photo already in pool")
    if photo_id in group.queued_photo_ids:
        raise FlickrError(7, "Your Photo has already been added to the Pending Queue for this Pool")
    if group.throttle_mode == "disabled":
        raise FlickrError(11, "Group pool is disabled")
    if group.throttle_mode == "day" and group.remaining_post_count == 0:
        raise FlickrError(5, "Photo limit reached")


READ_METHODS: dict[str, Method] = {"flickr.groups.pools.getPhotos": list_pool_photos}
WRITE_METHODS: dict[str, Method] = {
    "flickr.groups.pools.add": add_photo,
    "flickr.groups.pools.remove": remove_photo,
}
