"""Keywords that photo editors embed in a file."""

from defusedxml import ElementTree
from PIL import IptcImagePlugin
from PIL.ImageFile import ImageFile

from lightstack.images.errors import METADATA_ERRORS

_XMP_KEYWORD_PATH = (
    ".//{http://purl.org/dc/elements/1.1/}subject//{http://www.w3.org/1999/02/22-rdf-syntax-ns#}li"
)
_IPTC_KEYWORDS_DATASET = (2, 25)


def read_keywords(image: ImageFile) -> tuple[str, ...]:
    """Return the XMP keywords, else the IPTC ones. Unreadable metadata gives none."""
    keywords = _read_xmp_keywords(image) or _read_iptc_keywords(image)
    return tuple(filter(None, (keyword.replace("\x00", "").strip() for keyword in keywords)))


def _read_xmp_keywords(image: ImageFile) -> list[str]:
    try:
        root = ElementTree.fromstring(image.info.get("xmp", b"").rstrip(b"\x00"))
    except METADATA_ERRORS:
        return []
    return [item.text or "" for item in root.iterfind(_XMP_KEYWORD_PATH)]


def _read_iptc_keywords(image: ImageFile) -> list[str]:
    try:
        datasets = IptcImagePlugin.getiptcinfo(image) or {}
    except METADATA_ERRORS:
        return []
    values = datasets.get(_IPTC_KEYWORDS_DATASET) or []
    return [_decode_text(value) for value in ([values] if isinstance(values, bytes) else values)]


def _decode_text(value: bytes | None) -> str:
    """IPTC text is UTF-8 in current files and Latin-1 in old ones, often undeclared."""
    try:
        return (value or b"").decode()
    except UnicodeDecodeError:
        return (value or b"").decode("latin-1")
