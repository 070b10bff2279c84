"""Assembles the initial library."""

from functools import cache

from dev.simulators.flickr.models import SeedLibrary
from dev.simulators.flickr.seed.albums import build_albums
from dev.simulators.flickr.seed.groups import build_groups
from dev.simulators.flickr.seed.named_photos import build_named_photos
from dev.simulators.flickr.seed.streams import (
    build_community_photos,
    build_field_notes_photos,
    build_studio_photos,
)
from dev.simulators.flickr.seed.users import FIELD_NOTES_ID, STUDIO_ID
from dev.simulators.sample_photos import SamplePhoto

FIELD_NOTES_PHOTO_COUNT = 40_000
STUDIO_PHOTO_COUNT = 120
EXPLORE_PHOTO_COUNT = 500


@cache
def build_seed_library(samples: tuple[SamplePhoto, ...]) -> SeedLibrary:
    named = build_named_photos(samples)
    named_owner_ids = [photo.owner_id for photo in named]
    field_notes = build_field_notes_photos(
        samples, FIELD_NOTES_PHOTO_COUNT - named_owner_ids.count(FIELD_NOTES_ID)
    )
    studio = build_studio_photos(samples, STUDIO_PHOTO_COUNT - named_owner_ids.count(STUDIO_ID))
    community = build_community_photos(samples)
    community_ids = tuple(photo.id for photo in community)
    photos = sorted([*named, *field_notes, *studio, *community], key=lambda item: item.uploaded_at)
    return SeedLibrary(
        photos={photo.id: photo for photo in photos},
        albums={album.id: album for album in build_albums(field_notes, studio, community)},
        groups={group.nsid: group for group in build_groups(community)},
        favourites={FIELD_NOTES_ID: community_ids[520:595], STUDIO_ID: community_ids[610:622]},
        explore_photo_ids=community_ids[:EXPLORE_PHOTO_COUNT],
    )
