"""The albums and images of the SmugMug logins."""

from dataclasses import dataclass, field
from datetime import UTC, datetime

from dev.simulators.base import SimulatorContext
from dev.simulators.generated_photos import DAY_SECONDS, NEWEST_TIMESTAMP, generate_photos
from dev.simulators.locations import Location
from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from dev.simulators.state import SeededMap

# Key, login id, name, privacy and image count.
SEED_ALBUMS = (
    ("Alb001", PRIMARY_LOGIN_ID, "Portfolio", "Public", 24),
    ("Alb002", PRIMARY_LOGIN_ID, "Client gallery", "Unlisted", 18),
    ("Alb003", PRIMARY_LOGIN_ID, "Archive", "Private", 110),
    ("Alb004", SECONDARY_LOGIN_ID, "Commissions", "Public", 15),
)
SEED_EXIF = {
    "Make": "SONY",
    "Model": "ILCE-7M4",
    "LensModel": "FE 24-70mm F2.8 GM II",
    "ExposureTime": "1/125",
    "FNumber": "8.0",
    "ISO": "100",
    "FocalLength": "35.0 mm",
}


@dataclass(frozen=True)
class Album:
    key: str
    login_id: str
    name: str
    privacy: str


@dataclass(frozen=True, kw_only=True)
class Image:
    key: str
    album_key: str
    login_id: str
    file_name: str
    title: str
    width: int
    height: int
    uploaded_at: int
    # The camera's local time, without a zone.
    taken_at: datetime | None
    location: Location | None
    caption: str = ""
    keywords: tuple[str, ...] = ()
    exif: dict[str, str] = field(default_factory=dict)
    sample_index: int = 0
    upload_id: str | None = None
    md5: str | None = None


class Library:
    def __init__(self, context: SimulatorContext) -> None:
        albums = {row[0]: Album(*row[:4]) for row in SEED_ALBUMS}
        self.albums = SeededMap(albums, context.state.open_map("albums", Album))
        self.images = SeededMap(
            _build_seed_images(context), context.state.open_map("images", Image)
        )

    def reload(self) -> None:
        self.albums.reload()
        self.images.reload()

    def list_albums(self, login_id: str) -> list[Album]:
        return [album for album in self.albums.values() if album.login_id == login_id]

    def list_album_images(self, album: Album) -> list[Image]:
        return [image for image in self.images.values() if image.album_key == album.key]

    def list_recent_images(self, login_id: str) -> list[Image]:
        images = [image for image in self.images.values() if image.login_id == login_id]
        return sorted(images, key=lambda image: (image.uploaded_at, image.key), reverse=True)


def format_image_key(number: int) -> str:
    return f"Img{number:04}"


def _build_seed_images(context: SimulatorContext) -> dict[str, Image]:
    owners = [(key, login_id) for key, login_id, _, _, count in SEED_ALBUMS for _ in range(count)]
    images = {}
    for generated in generate_photos(context.sample_photos, len(owners), first_sample_index=1):
        sample, key = (
            context.sample_photos[generated.sample_index],
            format_image_key(generated.index),
        )
        album_key, login_id = owners[generated.index]
        uploaded_at = NEWEST_TIMESTAMP - generated.index * 2 * DAY_SECONDS
        images[key] = Image(
            key=key,
            album_key=album_key,
            login_id=login_id,
            file_name=f"DSC{4000 - generated.index:05}.jpg",
            title=generated.title,
            width=generated.width,
            height=generated.height,
            uploaded_at=uploaded_at,
            taken_at=datetime.fromtimestamp(uploaded_at - DAY_SECONDS, UTC).replace(tzinfo=None),
            location=sample.location,
            keywords=sample.tags,
            exif=SEED_EXIF,
            sample_index=generated.sample_index,
        )
    return images
