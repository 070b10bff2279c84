"""API ids of items in the Flickr simulator's library (see docs/server/simulators.md)."""

from typing import Any

FIELD_NOTES = "flickr:10000001@N01"
STUDIO = "flickr:10000002@N02"
NIGHT_WALKS = "flickr:20000001@N04"
ARCHIVE = "flickr:20000002@N05"

OWN_PHOTO = "flickr:101"
OTHER_PERSONS_PHOTO = "flickr:105"
PRIVATE_PHOTO = "flickr:201"
PRIVATE_PHOTO_TITLE = "Private notebook page"
PHOTO_WITH_LINK_IN_CAPTION = "flickr:205"

WEEKEND_WALK_ALBUM = f"{FIELD_NOTES}-72177720300000001"
PANORAMAS_ALBUM = f"{ARCHIVE}-72177720500000001"
ODDITIES_ALBUM = f"{ARCHIVE}-72177720500000002"

OPEN_GROUP = "flickr:3000001@N20"
MODERATED_GROUP = "flickr:3000003@N20"
CLOSED_GROUP = "flickr:3000004@N20"
PRIVATE_GROUP = "flickr:3000006@N20"

EXPLORE_PATH = "/photos?tab=explore"
EXPLORE_METHOD = "flickr.interestingness.getList"


def list_values(page: dict[str, Any], field_name: str) -> list[Any]:
    return [item[field_name] for item in page["items"]]
