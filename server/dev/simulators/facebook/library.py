"""The photos and albums of a Facebook login, as Graph API nodes. They never change."""

from dataclasses import dataclass

from dev.simulators.base import SimulatorContext
from dev.simulators.generated_photos import (
    DAY_SECONDS,
    NEWEST_TIMESTAMP,
    GeneratedPhoto,
    generate_photos,
)
from dev.simulators.images import scale_to_fit
from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID, Login
from dev.simulators.meta.base import ImageUrlBuilder
from dev.simulators.meta.graph import Node, format_timestamp

PHOTO_COUNTS = {PRIMARY_LOGIN_ID: 84, SECONDARY_LOGIN_ID: 18}
ALBUM_AUDIENCES = {"Mobile uploads": "friends", "Summer trip": "everyone", "Family only": "custom"}
# Facebook does not sort `images` strictly.
IMAGE_EDGES = (2048, 960, 720, 320, 480, 130)
FIRST_USER_ID = 10_200_000_000_000_000
IDS_PER_USER = 1_000_000
FIRST_PHOTO_ID_OFFSET = 1_000


@dataclass(frozen=True)
class FacebookLibrary:
    user: Node
    photos: list[Node]
    albums: list[Node]


def build_library(
    context: SimulatorContext, login: Login, build_image_url: ImageUrlBuilder
) -> FacebookLibrary:
    login_index = context.logins.index(login)
    user_id = FIRST_USER_ID + login_index * IDS_PER_USER
    user = {"id": str(user_id), "name": login.name}
    albums = [
        {"id": str(user_id + number), "name": name, "privacy": audience}
        for number, (name, audience) in enumerate(ALBUM_AUDIENCES.items(), start=1)
    ]
    photos = []
    count = PHOTO_COUNTS.get(login.id, 0)
    for generated in generate_photos(context.sample_photos, count, 6 + login_index):
        photo_id = str(user_id + FIRST_PHOTO_ID_OFFSET + generated.index)
        photos.append(
            {
                **_build_photo(context, generated, build_image_url),
                "id": photo_id,
                "from": user,
                "album": albums[generated.index * len(albums) // count],
                "link": f"{context.base_url}/www/photo/{photo_id}",
            }
        )
    album_nodes = [_build_album(context, album, user, photos) for album in albums] if photos else []
    return FacebookLibrary(user, photos, album_nodes)


def _build_photo(
    context: SimulatorContext, generated: GeneratedPhoto, build_image_url: ImageUrlBuilder
) -> Node:
    sizes = [scale_to_fit(generated.width, generated.height, edge) for edge in IMAGE_EDGES]
    photo: Node = {
        "name": generated.title,
        "created_time": format_timestamp(NEWEST_TIMESTAMP - generated.index * 4 * DAY_SECONDS),
        "width": sizes[0][0],
        "height": sizes[0][1],
        "images": [
            {
                "source": build_image_url(generated.sample_index, width, height),
                "width": width,
                "height": height,
            }
            for width, height in sizes
        ],
    }
    if location := context.sample_photos[generated.sample_index].location:
        coordinates = {"latitude": location.latitude, "longitude": location.longitude}
        photo["place"] = {"name": location.locality, "location": coordinates}
    return photo


def _build_album(context: SimulatorContext, album: Node, user: Node, photos: list[Node]) -> Node:
    album_photos = [photo for photo in photos if photo["album"] is album]
    return {
        **album,
        "from": user,
        "count": len(album_photos),
        "cover_photo": album_photos[0],
        "link": f"{context.base_url}/www/album/{album['id']}",
    }
