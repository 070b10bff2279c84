"""Builders for image files with chosen metadata."""

import random
from io import BytesIO

import piexif
from PIL import Image
from pillow_heif import register_heif_opener

register_heif_opener()

TAKEN_AT_EXIF = "2023:11:30 16:09:00"
KEYWORDS_XMP = b"""<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
  xmlns:dc="http://purl.org/dc/elements/1.1/"><rdf:Description><dc:subject><rdf:Bag>
  <rdf:li>Harbour</rdf:li><rdf:li>Dusk</rdf:li>
</rdf:Bag></dc:subject></rdf:Description></rdf:RDF>"""


def build_exif(*, location: tuple[float, float] | None = None, orientation: int = 1) -> bytes:
    gps_tags = {}
    if location is not None:
        lat, lon = location
        gps_tags = {
            piexif.GPSIFD.GPSLatitudeRef: "N" if lat >= 0 else "S",
            piexif.GPSIFD.GPSLatitude: ((round(abs(lat) * 1e6), 10**6), (0, 1), (0, 1)),
            piexif.GPSIFD.GPSLongitudeRef: "E" if lon >= 0 else "W",
            piexif.GPSIFD.GPSLongitude: ((round(abs(lon) * 1e6), 10**6), (0, 1), (0, 1)),
        }
    exif: bytes = piexif.dump(
        {
            "0th": {piexif.ImageIFD.Model: "Test Camera", piexif.ImageIFD.Orientation: orientation},
            "Exif": {piexif.ExifIFD.DateTimeOriginal: TAKEN_AT_EXIF},
            "GPS": gps_tags,
        }
    )
    return exif


def build_image(
    pillow_format: str = "JPEG",
    *,
    size: tuple[int, int] = (96, 64),
    seed: int = 0,
    **save_options: object,
) -> bytes:
    """Encode seeded noise, so that different seeds give different hashes."""
    pixels = random.Random(seed).randbytes(size[0] * size[1] * 3)
    output = BytesIO()
    Image.frombytes("RGB", size, pixels).save(output, pillow_format, **save_options)
    return output.getvalue()
