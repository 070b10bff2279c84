import struct
from io import BytesIO

import pytest
from PIL import Image
from PIL.ExifTags import Base

from tests.contract.services import storage_services
from tests.support.image_files import build_exif
from tests.support.libraries import Library

pytestmark = storage_services

UPRIGHT_SIZE = (120, 180)
# What a camera stores for each EXIF orientation, given the upright picture.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_photo(pillow_format: str, orientation: int) -> bytes:
    """Upright, the picture is a black portrait whose top left quarter is white."""
    image = Image.new("RGB", UPRIGHT_SIZE)
    image.paste("white", (0, 0, UPRIGHT_SIZE[0] // 2, UPRIGHT_SIZE[1] // 2))
    if orientation in STORED_TRANSPOSITIONS:
        image = image.transpose(STORED_TRANSPOSITIONS[orientation])
    output = BytesIO()
    image.save(output, pillow_format, exif=build_exif(orientation=orientation))
    return output.getvalue()


def replace_exif_orientation(content: bytes, old: int, new: int) -> bytes:
    old_entry, new_entry = (
        struct.pack(">HHIH", Base.Orientation, 3, 1, value) for value in (old, new)
    )
    assert content.count(old_entry) == 1
    return content.replace(old_entry, new_entry)


def is_upright(image: Image.Image) -> bool:
    quarters = image.convert("L").resize((2, 2), Image.Resampling.BOX).tobytes()
    return image.size == UPRIGHT_SIZE and [value > 128 for value in quarters] == [1, 0, 0, 0]


def test_every_exif_orientation_is_shown_upright(empty_library: Library) -> None:
    for orientation in range(1, 9):
        empty_library.files.write_file(f"/{orientation}.jpg", encode_photo("JPEG", orientation))

    photos = empty_library.list_photos()

    assert len(photos) == 8
    for photo in photos:
        details = empty_library.get_details(photo["id"])
        assert is_upright(empty_library.download_image(photo["thumbUrl"])), photo["title"]
        assert (photo["width"], photo["height"]) in {UPRIGHT_SIZE, (None, None)}, photo["title"]
        assert (details["width"], details["height"]) == UPRIGHT_SIZE, photo["title"]


@pytest.mark.parametrize(
    ("container_orientation", "exif_orientation"),
    [(1, 6), (6, 1), (6, 6)],
    ids=["exif-only", "container-only", "both"],
)
def test_a_portrait_heic_is_never_rotated_twice(
    empty_library: Library, container_orientation: int, exif_orientation: int
) -> None:
    # The encoder writes the orientation both as the container's rotation and as the EXIF tag.
    # Only the container's counts in HEIF, so with the tag alone the pixels are already upright.
    content = encode_photo("HEIF", container_orientation)
    assert (b"irot" in content) == (container_orientation == 6)
    content = replace_exif_orientation(content, container_orientation, exif_orientation)
    empty_library.files.write_file("/portrait.heic", content)

    [photo] = empty_library.list_photos()
    details = empty_library.get_details(photo["id"])

    assert is_upright(empty_library.download_image(photo["thumbUrl"]))
    assert (details["width"], details["height"]) == UPRIGHT_SIZE
