"""The bulk of the library: the community's public photos and the two logins' own."""

import time
from collections.abc import Sequence
from dataclasses import replace

from dev.simulators.flickr.models import ExifTags, Photo, Privacy
from dev.simulators.flickr.seed.users import COMMUNITY_USERS, FIELD_NOTES_ID, STUDIO_ID
from dev.simulators.generated_photos import (
    DAY_SECONDS,
    HOUR_SECONDS,
    NEWEST_TIMESTAMP,
    GeneratedPhoto,
    generate_photos,
)
from dev.simulators.sample_photos import SamplePhoto

COMMUNITY_PHOTO_COUNT = 4_900
# The newest own photos are days apart, so that one page spans several months.
SPARSE_PHOTO_COUNT = 60
SPARSE_INTERVAL_SECONDS = 2 * DAY_SECONDS
DENSE_INTERVAL_SECONDS = 9_000
LICENCE_IDS = (0, 4, 0, 2, 9)
PRIVACY_BY_REMAINDER: dict[int, Privacy] = {7: "private", 12: "friends", 19: "family"}
PRIVACY_PERIOD = 23
CAPTIONS = (
    "We waited an hour for the light, and it lasted about two minutes.",
    "Straight from the camera, apart from a small crop.",
    "",
    "Third visit, and the first time the weather agreed.",
    "One of the last frames of the day. <b>Best viewed large.</b>",
    "From a long weekend with no plan and one lens.",
    "I nearly walked past this.\nGlad I turned round.",
)
CAMERA_TAG_NAMES = ("Make", "Model", "LensModel", "ExposureTime", "FNumber", "ISO", "FocalLength")
CAMERAS: tuple[ExifTags, ...] = tuple(
    tuple(zip(CAMERA_TAG_NAMES, values, strict=True))
    for values in (
        ("FUJIFILM", "X-T5", "XF23mmF2 R WR", "1/250", "5.6", "160", "23.0 mm"),
        ("SONY", "ILCE-7M4", "FE 24-70mm F2.8 GM II", "1/125", "8.0", "100", "35.0 mm"),
        (
            "NIKON CORPORATION",
            "NIKON Z 8",
            "NIKKOR Z 50mm f/1.8 S",
            "1/60",
            "2.8",
            "800",
            "50.0 mm",
        ),
        ("Canon", "Canon EOS R6", "RF70-200mm F4 L IS USM", "1/500", "4.0", "400", "135.0 mm"),
        ("RICOH", "GR III", "18.3mm F2.8", "1/320", "4.5", "200", "18.3 mm"),
    )
)


def build_community_photos(samples: Sequence[SamplePhoto]) -> list[Photo]:
    return [
        build_photo(
            samples,
            generated,
            photo_id=54_000_000_000 - generated.index,
            owner_id=COMMUNITY_USERS[generated.index % len(COMMUNITY_USERS)].nsid,
            uploaded_at=NEWEST_TIMESTAMP - generated.index * 7 * HOUR_SECONDS,
        )
        for generated in generate_photos(samples, COMMUNITY_PHOTO_COUNT, first_sample_index=3)
    ]


def build_field_notes_photos(samples: Sequence[SamplePhoto], count: int) -> list[Photo]:
    return [
        build_photo(
            samples,
            generated,
            photo_id=53_000_000_000 - generated.index,
            owner_id=FIELD_NOTES_ID,
            uploaded_at=_compute_own_upload_time(generated.index),
            privacy=PRIVACY_BY_REMAINDER.get(generated.index % PRIVACY_PERIOD, "public"),
        )
        for generated in generate_photos(samples, count, first_sample_index=20)
    ]


def build_studio_photos(samples: Sequence[SamplePhoto], count: int) -> list[Photo]:
    return [
        build_photo(
            samples,
            replace(generated, title=f"Study: {generated.title}"),
            photo_id=52_000_000_000 - generated.index,
            owner_id=STUDIO_ID,
            uploaded_at=_compute_own_upload_time(generated.index) - HOUR_SECONDS,
        )
        for generated in generate_photos(samples, count, first_sample_index=14)
    ]


def build_photo(
    samples: Sequence[SamplePhoto],
    generated: GeneratedPhoto,
    *,
    photo_id: int,
    owner_id: str,
    uploaded_at: int,
    privacy: Privacy = "public",
) -> Photo:
    sample = samples[generated.sample_index]
    taken_at = uploaded_at - 3 * HOUR_SECONDS - generated.index % HOUR_SECONDS
    return Photo(
        id=str(photo_id),
        owner_id=owner_id,
        title=generated.title,
        width=generated.width,
        height=generated.height,
        uploaded_at=uploaded_at,
        taken_at=format_flickr_date(taken_at),
        description=CAPTIONS[generated.index % len(CAPTIONS)],
        tags=sample.tags,
        privacy=privacy,
        location=sample.location,
        exif=CAMERAS[generated.index % len(CAMERAS)],
        licence_id=LICENCE_IDS[generated.index % len(LICENCE_IDS)],
        sample_index=generated.sample_index,
    )


def format_flickr_date(timestamp: int) -> str:
    return time.strftime("%Y-%m-%d %H:%M:%S", time.gmtime(timestamp))


def _compute_own_upload_time(index: int) -> int:
    sparse_seconds = min(index, SPARSE_PHOTO_COUNT) * SPARSE_INTERVAL_SECONDS
    dense_seconds = max(index - SPARSE_PHOTO_COUNT, 0) * DENSE_INTERVAL_SECONDS
    return NEWEST_TIMESTAMP - sparse_seconds - dense_seconds
