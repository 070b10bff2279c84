"""Albums and images in SmugMug's wire format."""

from collections.abc import Iterable
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from dev.simulators.images import scale_to_fit
from dev.simulators.smugmug.envelope import Resource, is_expansion_requested, wrap_object
from dev.simulators.smugmug.library import Album, Image, Library

# URL code -> size name and longest edge.
SIZES = {
    "Th": ("Thumb", 150),
    "S": ("Small", 400),
    "M": ("Medium", 600),
    "L": ("Large", 800),
    "XL": ("XLarge", 1024),
    "X2": ("X2Large", 1280),
    "X3": ("X3Large", 1600),
    "X4": ("X4Large", 2048),
}
ORIGINAL_SIZE_CODE = "D"
SERVER_TIME_ZONE = ZoneInfo("America/Los_Angeles")
METADATA_NAMES = {
    "Make": "Make",
    "Model": "Model",
    "Lens": "LensModel",
    "Aperture": "FNumber",
    "Exposure": "ExposureTime",
    "ISO": "ISO",
    "FocalLength": "FocalLength",
}


class ResourceBuilder:
    def __init__(self, library: Library, base_url: str) -> None:
        self._library = library
        self._base_url = base_url

    def build_album(self, album: Album) -> Resource:
        return {
            "AlbumKey": album.key,
            "Name": album.name,
            "Privacy": album.privacy,
            "ImageCount": len(self._library.list_album_images(album)),
            "Uri": f"/api/v2/album/{album.key}",
            "WebUri": f"{self._base_url}/www/{album.key}",
            "Uris": {"HighlightImage": {"Uri": _build_highlight_uri(album)}},
        }

    def build_node(self, album: Album) -> Resource:
        album_link = {"Album": {"Uri": f"/api/v2/album/{album.key}"}}
        return {"Type": "Album", "Name": album.name, "Privacy": album.privacy, "Uris": album_link}

    def build_image(self, image: Image, album_link_name: str = "ImageAlbum") -> Resource:
        """An image in an album's list links to the album as `Album`."""
        uri, location = build_image_uri(image), image.location
        return {
            "ImageKey": image.key,
            "Serial": 0,
            "Title": image.title,
            "Caption": image.caption,
            "Keywords": "; ".join(image.keywords),
            "KeywordArray": list(image.keywords),
            "Latitude": f"{location.latitude if location else 0:.14f}",
            "Longitude": f"{location.longitude if location else 0:.14f}",
            "FileName": image.file_name,
            "Hidden": False,
            "IsVideo": False,
            "Processing": False,
            "OriginalWidth": image.width,
            "OriginalHeight": image.height,
            "DateTimeUploaded": datetime.fromtimestamp(image.uploaded_at, UTC).isoformat(),
            **_build_taken_field(image),
            "ThumbnailUrl": self._build_image_url(image, "Th"),
            "ArchivedUri": self._build_image_url(image, ORIGINAL_SIZE_CODE),
            **({"ArchivedMD5": image.md5} if image.md5 else {}),
            "Uri": uri,
            "WebUri": f"{self._base_url}/www/{image.album_key}/i-{image.key}",
            "Uris": {
                album_link_name: {"Uri": f"/api/v2/album/{image.album_key}"},
                "ImageMetadata": {"Uri": f"{uri}!metadata"},
                "ImageSizeDetails": {"Uri": f"{uri}!sizedetails"},
            },
        }

    def build_size_details(self, image: Image) -> Resource:
        details = {}
        for code, (name, edge) in SIZES.items():
            width, height = scale_to_fit(image.width, image.height, edge)
            url = self._build_image_url(image, code)
            details[f"ImageSize{name}"] = {"Url": url, "Width": width, "Height": height}
        return {"UsableSizes": list(details), **details}

    def expand_images(
        self, images: Iterable[Image], album_link_name: str = "ImageAlbum"
    ) -> dict[str, Resource]:
        expansions = {}
        for image in images:
            album = self._library.albums.get(image.album_key)
            if album and is_expansion_requested(album_link_name):
                expansions[f"/api/v2/album/{album.key}"] = wrap_object(
                    "Album", self.build_album(album)
                )
            if is_expansion_requested("ImageMetadata"):
                metadata = wrap_object("ImageMetadata", _build_metadata(image))
                expansions[f"{build_image_uri(image)}!metadata"] = metadata
        return expansions

    def expand_albums(self, albums: Iterable[Album]) -> dict[str, Resource]:
        if not is_expansion_requested("HighlightImage"):
            return {}
        expansions = {}
        for album in albums:
            highlight = next(map(self.build_image, self._library.list_album_images(album)), None)
            expansions[_build_highlight_uri(album)] = wrap_object("Image", highlight)
        return expansions

    def _build_image_url(self, image: Image, size_code: str) -> str:
        return f"{self._base_url}/photos/i-{image.key}/0/{size_code}/i-{image.key}-{size_code}.jpg"


def build_image_uri(image: Image) -> str:
    return f"/api/v2/image/{image.key}-0"


def _build_highlight_uri(album: Album) -> str:
    return f"/api/v2/highlight/node/{album.key}"


def _build_taken_field(image: Image) -> Resource:
    """SmugMug reads the camera's clock as US Pacific time, then reports it in UTC."""
    if image.taken_at is None:
        return {}
    taken_at = image.taken_at.replace(tzinfo=SERVER_TIME_ZONE).astimezone(UTC)
    return {"DateTimeOriginal": taken_at.isoformat()}


def _build_metadata(image: Image) -> Resource:
    metadata = {name: image.exif.get(tag_name, "") for name, tag_name in METADATA_NAMES.items()}
    return {**metadata, "DateTimeCreated": image.taken_at.isoformat() if image.taken_at else ""}
