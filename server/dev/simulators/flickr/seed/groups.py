"""The initial groups."""

from collections.abc import Sequence
from dataclasses import replace

from dev.simulators.flickr.models import Group, Photo
from dev.simulators.flickr.seed.users import FIELD_NOTES_ID, STUDIO_ID

BOTH_LOGINS = (FIELD_NOTES_ID, STUDIO_ID)
POOL_SIZE = 180

GROUPS = (
    Group("3000001@N20", "Landscape Photography", "Land, sea and sky.", 48_210, BOTH_LOGINS),
    Group("3000002@N20", "Light & Shadow", "Any subject, if light leads.", 12_804, BOTH_LOGINS),
    Group(
        "3000003@N20",
        "Editors' Choice",
        "A moderator reviews <b>every</b> photo.",
        9_377,
        BOTH_LOGINS,
        is_moderated=True,
    ),
    Group(
        "3000004@N20",
        "Hall of Fame",
        "The pool is closed to new photos.",
        21_530,
        BOTH_LOGINS,
        throttle_mode="disabled",
    ),
    Group(
        "3000005@N20",
        "One a Day",
        "One photo each day. Choose well.",
        5_102,
        BOTH_LOGINS,
        throttle_mode="day",
        remaining_post_count=1,
    ),
    Group("3000006@N20", "Camera Club", "Members only.", 14, (FIELD_NOTES_ID,), is_private=True),
    Group("3000007@N20", "Travel Photography", "Where did you go?", 73_644),
    Group("3000008@N20", "Night Photography", "From dusk until dawn.", 30_918),
    Group("3000009@N20", "Bridges of the World", "Spans of every kind.", 6_450),
    Group("3000010@N20", "Nature Photography", "Wild places and their residents.", 56_071),
)


def build_groups(community_photos: Sequence[Photo]) -> list[Group]:
    """Give each pool an overlapping range of `community_photos`."""
    photo_ids = tuple(photo.id for photo in community_photos)
    return [
        replace(group, photo_ids=photo_ids[index * 11 : index * 11 + POOL_SIZE])
        for index, group in enumerate(GROUPS)
    ]
