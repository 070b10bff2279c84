"""People, their photos, their contacts and their favourites; and Explore."""

from dev.simulators.flickr.call import Call, Method
from dev.simulators.flickr.envelope import FlickrError, Payload, wrap_content
from dev.simulators.flickr.methods.search import filter_by_upload_date
from dev.simulators.flickr.photo_lists import (
    ICON_FIELDS,
    build_list_item,
    build_photo_page,
    get_taken_date,
)
from dev.simulators.flickr.seed.users import USERS

MAXIMUM_CONTACT_PHOTO_COUNT = 50


def list_explore_photos(call: Call) -> Payload:
    photos = call.library.get_visible_photos(call.library.explore_photo_ids, None)
    return {"photos": build_photo_page(call, photos)}


def get_login(call: Call) -> Payload:
    viewer = call.require_viewer()
    return {"user": {"id": viewer.nsid, "username": wrap_content(viewer.name), "path_alias": None}}


def get_person(call: Call) -> Payload:
    user = call.require_user()
    photos = call.library.list_newest_photos(call.viewer_id, [user.nsid])
    return {
        "person": {
            "id": user.nsid,
            "nsid": user.nsid,
            "ispro": int(user.is_pro),
            "is_deleted": 0,
            **ICON_FIELDS,
            "path_alias": None,
            "username": wrap_content(user.name),
            "realname": wrap_content(""),
            "location": wrap_content(user.location),
            "description": wrap_content(user.description),
            "photosurl": wrap_content(f"{call.base_url}/photos/{user.nsid}/"),
            "profileurl": wrap_content(f"{call.base_url}/people/{user.nsid}/"),
            "photos": {
                "firstdatetaken": {"_content": get_taken_date(photos[-1]) if photos else None},
                "firstdate": {"_content": str(photos[-1].uploaded_at) if photos else None},
                "count": wrap_content(len(photos)),
            },
        }
    }


def list_photos(call: Call) -> Payload:
    if not call.get_text("user_id"):
        raise FlickrError(1, "Required arguments missing")
    photos = call.library.list_newest_photos(call.viewer_id, [call.require_user(2).nsid])
    return {"photos": build_photo_page(call, filter_by_upload_date(call, photos))}


def list_public_photos(call: Call) -> Payload:
    photos = call.library.list_newest_photos(None, [call.require_user().nsid])
    return {"photos": build_photo_page(call, photos)}


def list_contacts(call: Call) -> Payload:
    viewer = call.require_viewer()
    contacts = sorted((USERS[nsid] for nsid in viewer.contact_ids), key=lambda user: user.name)
    page_contacts, paging = call.paginate(contacts, 1000, 1000)
    items = [
        {
            "nsid": contact.nsid,
            "username": contact.name,
            **ICON_FIELDS,
            "ignored": 0,
            "realname": "",
            "friend": int(contact.nsid in viewer.friend_ids),
            "family": int(contact.nsid in viewer.family_ids),
            "path_alias": None,
            "location": contact.location,
        }
        for contact in page_contacts
    ]
    return {"contacts": {**paging, "per_page": paging["perpage"], "contact": items}}


def list_contact_photos(call: Call) -> Payload:
    """This method has no `page` argument."""
    viewer = call.require_viewer()
    count = min(call.get_positive_integer("count", 10), MAXIMUM_CONTACT_PHOTO_COUNT)
    items = [
        {**build_list_item(call, photo), "username": USERS[photo.owner_id].name}
        for photo in call.library.list_newest_photos(viewer.nsid, viewer.contact_ids)[:count]
    ]
    paging = {"total": len(items), "page": 1, "per_page": count, "pages": 1}
    return {"photos": {"photo": items, **paging}}


def list_favourites(call: Call) -> Payload:
    photo_ids = call.library.favourites.get(call.require_user().nsid) or ()
    photos = call.library.get_visible_photos(photo_ids, call.viewer_id)
    return {"photos": build_photo_page(call, photos)}


def add_favourite(call: Call) -> Payload:
    viewer, photo = call.require_viewer(), call.require_photo()
    photo_ids = call.library.favourites.get(viewer.nsid) or ()
    if photo.owner_id == viewer.nsid:
        raise FlickrError(2, "Photo is owned by you")
    if photo.id in photo_ids:
        raise FlickrError(3, "Photo is already in favorites")
    call.library.favourites.put(viewer.nsid, (photo.id, *photo_ids))
    return {}


def remove_favourite(call: Call) -> Payload:
    viewer, photo_id = call.require_viewer(), call.get_text("photo_id")
    photo_ids = call.library.favourites.get(viewer.nsid) or ()
    if photo_id not in photo_ids:
        raise FlickrError(1, "Photo not in favorites")
    call.library.favourites.put(viewer.nsid, tuple(item for item in photo_ids if item != photo_id))
    return {}


READ_METHODS: dict[str, Method] = {
    "flickr.contacts.getList": list_contacts,
    "flickr.favorites.getList": list_favourites,
    "flickr.interestingness.getList": list_explore_photos,
    "flickr.people.getInfo": get_person,
    "flickr.people.getPhotos": list_photos,
    "flickr.people.getPublicPhotos": list_public_photos,
    "flickr.photos.getContactsPhotos": list_contact_photos,
    "flickr.test.login": get_login,
}
WRITE_METHODS: dict[str, Method] = {
    "flickr.favorites.add": add_favourite,
    "flickr.favorites.remove": remove_favourite,
}
