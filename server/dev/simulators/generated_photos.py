"""Deterministic sequences of photos, made by cropping the sample photographs to several shapes."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from dev.simulators.sample_photos import SamplePhoto

NEWEST_TIMESTAMP = int(datetime(2025, 12, 20, 18, 30, tzinfo=UTC).timestamp())
HOUR_SECONDS = 3600
DAY_SECONDS = 24 * HOUR_SECONDS
SHAPES = ((6000, 4000), (3200, 4000), (5376, 3024), (4000, 4000), (4032, 3024), (4000, 6000))
MINIMUM_SAMPLE_STRIDE = 13


@dataclass(frozen=True, slots=True)
class GeneratedPhoto:
    index: int
    sample_index: int
    title: str
    width: int
    height: int


def generate_photos(
    samples: Sequence[SamplePhoto], count: int, first_sample_index: int = 0
) -> Iterator[GeneratedPhoto]:
    """Yield `count` photos with unique titles. Neighbours differ in picture and in shape."""
    stride = MINIMUM_SAMPLE_STRIDE
    # A stride coprime to the sample count visits every sample before it repeats one.
    while math.gcd(stride, len(samples)) != 1:
        stride += 1
    for index in range(count):
        sample_index = (first_sample_index + index * stride) % len(samples)
        repetition = index // len(samples)
        suffix = f", no. {repetition + 1}" if repetition else ""
        width, height = SHAPES[index % len(SHAPES)]
        yield GeneratedPhoto(
            index, sample_index, samples[sample_index].title + suffix, width, height
        )
