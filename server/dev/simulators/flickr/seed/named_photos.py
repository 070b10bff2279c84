"""Photos with fixed ids and titles, for the cases that tests look for by name."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any

from dev.simulators.flickr.models import Photo
from dev.simulators.flickr.seed.streams import CAMERAS, build_photo
from dev.simulators.flickr.seed.users import ARCHIVE_ID, FIELD_NOTES_ID, NIGHT_WALKS_ID, STUDIO_ID
from dev.simulators.generated_photos import DAY_SECONDS, NEWEST_TIMESTAMP, generate_photos
from dev.simulators.locations import CINCINNATI, Location
from dev.simulators.sample_photos import SamplePhoto

# Sample tags that suit a "bridge" title, best first.
BRIDGE_SAMPLE_TAGS = ("bridge", "boardwalk", "trestle", "skyline", "city")
NEAR_CINCINNATI = Location("Cincinnati", "United States", 39.098, -84.498)
# 12 km from CINCINNATI: outside a 5 km search, inside a 32 km one.
CINCINNATI_SUBURB = Location("Mariemont", "United States", 39.145, -84.385)
SAN_FRANCISCO = Location("San Francisco", "United States", 37.820, -122.478)
GREENWICH = Location("Greenwich", "United Kingdom", 51.48, 0.0)
PANORAMA = {"width": 16000, "height": 3600, "tags": ("panorama",)}
HTML_CAPTION = 'Prints & <b>licences</b>: <a href="https://example.com/prints">order here</a>.'

# Each row is an id, an owner, a title and the `Photo` fields that differ from a generated photo's.
PhotoRow = tuple[int, str, str, dict[str, Any]]

BRIDGE_ROWS: tuple[PhotoRow, ...] = (
    (101, FIELD_NOTES_ID, "Suspension bridge at dusk", {"location": CINCINNATI}),
    (102, FIELD_NOTES_ID, "Under the bridge", {"location": NEAR_CINCINNATI, "privacy": "private"}),
    (103, FIELD_NOTES_ID, "Railway bridge upriver", {"location": CINCINNATI_SUBURB}),
    (104, FIELD_NOTES_ID, "Bridge in the fog", {"location": SAN_FRANCISCO}),
    (105, NIGHT_WALKS_ID, "Bridge lights", {"location": NEAR_CINCINNATI}),
    (106, NIGHT_WALKS_ID, "Bay bridge after dark", {"location": SAN_FRANCISCO}),
    (107, STUDIO_ID, "Bridge commission", {"location": CINCINNATI}),
    (108, "20000007@N01", "Crossing the bridge", {"location": CINCINNATI}),
)
PRIVACY_ROWS: tuple[PhotoRow, ...] = (
    (201, FIELD_NOTES_ID, "Private notebook page", {"privacy": "private"}),
    (202, FIELD_NOTES_ID, "Picnic with friends", {"privacy": "friends"}),
    (203, FIELD_NOTES_ID, "Family holiday", {"privacy": "family"}),
    (204, FIELD_NOTES_ID, "Birthday walk", {"privacy": "friendsFamily"}),
    (205, FIELD_NOTES_ID, "Print for sale", {"description": HTML_CAPTION}),
    (206, STUDIO_ID, "Client proof", {"privacy": "private"}),
    (207, NIGHT_WALKS_ID, "Meeting point", {"privacy": "friends"}),
    (208, NIGHT_WALKS_ID, "Unfinished edit", {"privacy": "private"}),
)
PANORAMA_ROWS: tuple[PhotoRow, ...] = (
    (301, ARCHIVE_ID, "Panorama, east", PANORAMA),
    (302, ARCHIVE_ID, "Panorama, south", PANORAMA),
    (303, ARCHIVE_ID, "Panorama, west", PANORAMA),
)
EDGE_CASE_ROWS: tuple[PhotoRow, ...] = (
    (401, ARCHIVE_ID, "No GPS", {"location": None}),
    (402, ARCHIVE_ID, "Empty GPS", {"location": None, "exif": (("GPSLatitude", "undef"),)}),
    (403, ARCHIVE_ID, "Zero coordinates", {"location": Location("", "", 0, 0)}),
    (404, ARCHIVE_ID, "On the meridian", {"location": GREENWICH}),
    (
        405,
        ARCHIVE_ID,
        "Pacific afternoon",
        {
            "taken_at": "2023-11-30 16:09:00",
            "exif": (*CAMERAS[0], ("OffsetTimeOriginal", "-08:00")),
            "location": SAN_FRANCISCO,
        },
    ),
    (406, ARCHIVE_ID, "Very wide strip", {"width": 12000, "height": 600}),
    (407, ARCHIVE_ID, "Very tall strip", {"width": 600, "height": 6000}),
    (408, ARCHIVE_ID, "Unknown size", {"width": 0, "height": 0}),
    (409, ARCHIVE_ID, "Unknown date", {"taken_at": None, "exif": ()}),
    (410, ARCHIVE_ID, "Zero date", {"taken_at": "0000-00-00 00:00:00", "exif": ()}),
    (411, ARCHIVE_ID, "Hidden EXIF", {"hides_exif": True}),
    (412, ARCHIVE_ID, "Größe 東京 📷 #1+50%", {"tags": ("New York", "São Paulo", "東京")}),
    (413, ARCHIVE_ID, "Caption with links", {"description": HTML_CAPTION}),
    (414, ARCHIVE_ID, "", {}),
)


def build_named_photos(samples: Sequence[SamplePhoto]) -> list[Photo]:
    bridge_sample_indexes = [
        index
        for tag in BRIDGE_SAMPLE_TAGS
        for index, sample in enumerate(samples)
        if tag in sample.tags
    ] or list(range(len(samples)))
    bridge_photos = [
        replace(
            photo,
            tags=("bridge", "river"),
            sample_index=bridge_sample_indexes[index % len(bridge_sample_indexes)],
        )
        for index, photo in enumerate(_build_rows(samples, BRIDGE_ROWS))
    ]
    return [*bridge_photos, *_build_rows(samples, (*PRIVACY_ROWS, *PANORAMA_ROWS, *EDGE_CASE_ROWS))]


def list_photo_ids(rows: Sequence[PhotoRow]) -> tuple[str, ...]:
    return tuple(str(row[0]) for row in rows)


def _build_rows(samples: Sequence[SamplePhoto], rows: Sequence[PhotoRow]) -> list[Photo]:
    photos = []
    for generated in generate_photos(samples, len(rows), first_sample_index=11):
        photo_id, owner_id, title, fields = rows[generated.index]
        uploaded_at = NEWEST_TIMESTAMP - (31 + 2 * generated.index) * DAY_SECONDS - photo_id
        photo = build_photo(
            samples, generated, photo_id=photo_id, owner_id=owner_id, uploaded_at=uploaded_at
        )
        photos.append(replace(photo, title=title, **fields))
    return photos
