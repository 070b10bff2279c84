"""The sizes in which Flickr offers a photo, and their URLs."""

import hashlib
from dataclasses import dataclass

from dev.simulators.flickr.models import Photo
from dev.simulators.flickr.seed.users import USERS
from dev.simulators.images import scale_to_fit

SERVER = "65535"
FARM = 66
# Larger sizes have their own secret, and a free account's photos do not offer them.
LARGEST_COMMON_EDGE = 1024
ORIGINAL_SUFFIX = "_o"


@dataclass(frozen=True)
class SizeClass:
    label: str
    extra_name: str
    suffix: str
    longest_edge: int
    is_square: bool = False


@dataclass(frozen=True)
class Size:
    label: str
    extra_name: str
    file_name: str
    width: int
    height: int

    def build_url(self, base_url: str) -> str:
        return f"{base_url}/static/{SERVER}/{self.file_name}"


SIZE_CLASSES = (
    SizeClass("Square", "sq", "_s", 75, is_square=True),
    SizeClass("Large Square", "q", "_q", 150, is_square=True),
    SizeClass("Thumbnail", "t", "_t", 100),
    SizeClass("Small", "s", "_m", 240),
    SizeClass("Small 320", "n", "_n", 320),
    SizeClass("Small 400", "w", "_w", 400),
    SizeClass("Medium", "m", "", 500),
    SizeClass("Medium 640", "z", "_z", 640),
    SizeClass("Medium 800", "c", "_c", 800),
    SizeClass("Large", "l", "_b", 1024),
    SizeClass("Large 1600", "h", "_h", 1600),
    SizeClass("Large 2048", "k", "_k", 2048),
)


def compute_secret(photo: Photo, suffix: str = "") -> str:
    return hashlib.sha256(f"{photo.id}{suffix}".encode()).hexdigest()[:10]


def offers_original(photo: Photo) -> bool:
    return USERS[photo.owner_id].is_pro


def list_sizes(photo: Photo) -> list[Size]:
    """List the sizes in ascending order. Flickr enlarges a photo only up to Medium."""
    longest_edge = max(photo.width, photo.height, 500)
    if not offers_original(photo):
        longest_edge = min(longest_edge, LARGEST_COMMON_EDGE)
    sizes = [_build_size(photo, item) for item in SIZE_CLASSES if item.longest_edge <= longest_edge]
    if offers_original(photo):
        secret = compute_secret(photo, ORIGINAL_SUFFIX)
        file_name = f"{photo.id}_{secret}{ORIGINAL_SUFFIX}.{photo.original_format}"
        sizes.append(Size("Original", "o", file_name, photo.width, photo.height))
    return sizes


def _build_size(photo: Photo, size_class: SizeClass) -> Size:
    edge = size_class.longest_edge
    if size_class.is_square:
        width, height = edge, edge
    elif photo.width == 0:
        width, height = 0, 0
    else:
        width, height = scale_to_fit(photo.width, photo.height, edge)
    secret = compute_secret(photo, size_class.suffix if edge > LARGEST_COMMON_EDGE else "")
    file_name = f"{photo.id}_{secret}{size_class.suffix}.jpg"
    return Size(size_class.label, size_class.extra_name, file_name, width, height)
