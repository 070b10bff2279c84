"""Real locations for the sample photographs, keyed by a word that a file name may contain."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Location:
    locality: str
    country: str
    latitude: float
    longitude: float


CINCINNATI = Location("Cincinnati", "United States", 39.093, -84.510)

LOCATIONS = {
    "aletsch": Location("Aletsch", "Switzerland", 46.438, 8.073),
    "bali": Location("Ubud", "Indonesia", -8.432, 115.279),
    "banff": Location("Banff", "Canada", 51.178, -115.571),
    "beacon": Location("Boston", "United States", 42.356, -71.070),
    "colosseum": Location("Rome", "Italy", 41.890, 12.492),
    "dolomites": Location("Cortina d'Ampezzo", "Italy", 46.540, 12.136),
    "goldcoast": Location("Gold Coast", "Australia", -28.006, 153.430),
    "iceland": Location("Vík", "Iceland", 63.419, -19.006),
    "kauai": Location("Kauai", "United States", 22.174, -159.656),
    "kyoto": Location("Kyoto", "Japan", 35.039, 135.729),
    "lakes": Location("Keswick", "United Kingdom", 54.601, -3.134),
    "mallorca": Location("Pollença", "Spain", 39.929, 3.111),
    "mesa": Location("Mesa Verde", "United States", 37.167, -108.473),
    "mila": Location("Barcelona", "Spain", 41.395, 2.162),
    "piazza": Location("Milan", "Italy", 45.484, 9.190),
    "roebling": CINCINNATI,
    "sherburne": Location("Many Glacier", "United States", 48.812, -113.580),
    "singapore": Location("Singapore", "Singapore", 1.286, 103.854),
    "slovenia": Location("Bohinj", "Slovenia", 46.283, 13.858),
    "texas": Location("Austin", "United States", 30.267, -97.743),
    "totara": Location("Wellington", "New Zealand", -41.289, 174.777),
    "trestle": Location("Madrid, Iowa", "United States", 41.868, -93.868),
    "vernazza": Location("Vernazza", "Italy", 44.135, 9.684),
    "warsaw": Location("Warsaw", "Poland", 52.248, 21.014),
    "yosemite": Location("Yosemite Valley", "United States", 37.746, -119.594),
    "zion": Location("Springdale", "United States", 37.257, -112.963),
}
