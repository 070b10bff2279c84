"""The methods that read groups."""

from dev.simulators.flickr.call import Call, Method
from dev.simulators.flickr.envelope import FlickrError, Payload, wrap_content
from dev.simulators.flickr.library import is_group_visible
from dev.simulators.flickr.models import Group
from dev.simulators.flickr.photo_lists import ICON_FIELDS
from dev.simulators.flickr.text import encode_description, encode_group_name


def search_groups(call: Call) -> Payload:
    words = call.get_text("text").casefold().split()
    if not words:
        raise FlickrError(1, "No text passed")
    groups = [
        group
        for group in call.library.groups.values()
        if not group.is_private
        and all(word in f"{group.name} {group.description}".casefold() for word in words)
    ]
    page_groups, paging = call.paginate(groups)
    return {"groups": {**paging, "group": [_build_list_item(group) for group in page_groups]}}


def get_group(call: Call) -> Payload:
    group = call.library.groups.get(call.get_text("group_id"))
    if group is None or not is_group_visible(group, call.viewer_id):
        raise FlickrError(1, "Group not found")
    membership = {"is_member": int(call.viewer_id in group.member_ids)} if call.viewer_id else {}
    return {
        "group": {
            "id": group.nsid,
            "nsid": group.nsid,
            "path_alias": None,
            **ICON_FIELDS,
            "ispoolmoderated": int(group.is_moderated),
            **membership,
            "name": wrap_content(encode_group_name(group.name)),
            "description": wrap_content(encode_description(group.description)),
            "members": wrap_content(str(group.member_count)),
            "pool_count": wrap_content(str(len(group.photo_ids))),
            "privacy": wrap_content(_get_privacy_code(group)),
            **_build_posting_rules(group),
        }
    }


def list_user_groups(call: Call) -> Payload:
    call.require_viewer()
    return _build_user_groups(call, call.viewer_id)


def list_public_user_groups(call: Call) -> Payload:
    return _build_user_groups(call, None)


def list_postable_groups(call: Call) -> Payload:
    viewer = call.require_viewer()
    groups = [
        group
        for group in call.library.groups.values()
        if viewer.nsid in group.member_ids and group.throttle_mode != "disabled"
    ]
    page_groups, paging = call.paginate(groups, 400, 400)
    paging["per_page"] = paging.pop("perpage")
    items = [
        {**_build_list_item(group), "id": group.nsid, "member_count": str(group.member_count)}
        for group in page_groups
    ]
    return {"groups": {**paging, "group": items}}


def _build_user_groups(call: Call, viewer_id: str | None) -> Payload:
    user_id, extra_names = call.require_user().nsid, call.get_list("extras")
    items = [
        {
            **_build_list_item(group),
            **{
                name: rule
                for name, rule in _build_posting_rules(group).items()
                if name in extra_names
            },
        }
        for group in call.library.groups.values()
        if user_id in group.member_ids and is_group_visible(group, viewer_id)
    ]
    return {"groups": {"group": items}}


def _build_list_item(group: Group) -> Payload:
    return {
        "nsid": group.nsid,
        "name": encode_group_name(group.name),
        "eighteenplus": 0,
        **ICON_FIELDS,
        "members": str(group.member_count),
        "pool_count": str(len(group.photo_ids)),
        "privacy": _get_privacy_code(group),
    }


def _build_posting_rules(group: Group) -> Payload:
    throttle: Payload = {"mode": group.throttle_mode}
    if group.throttle_mode == "day":
        throttle |= {"count": "1", "remaining": group.remaining_post_count}
    return {"throttle": throttle, "restrictions": {"photos_ok": 1, "videos_ok": 1, "has_geo": 0}}


def _get_privacy_code(group: Group) -> str:
    return "1" if group.is_private else "3"


READ_METHODS: dict[str, Method] = {
    "flickr.groups.getInfo": get_group,
    "flickr.groups.pools.getGroups": list_postable_groups,
    "flickr.groups.search": search_groups,
    "flickr.people.getGroups": list_user_groups,
    "flickr.people.getPublicGroups": list_public_user_groups,
}
