"""The Instagram accounts and their posts, as Graph API nodes. They never change."""

from collections.abc import Iterator
from dataclasses import dataclass

from dev.simulators.base import SimulatorContext
from dev.simulators.generated_photos import (
    DAY_SECONDS,
    NEWEST_TIMESTAMP,
    GeneratedPhoto,
    generate_photos,
)
from dev.simulators.images import scale_to_fit
from dev.simulators.meta.base import ImageUrlBuilder
from dev.simulators.meta.graph import Node, format_timestamp

# Username, name and post count.
PROFILES = (
    ("fieldnotes", "Field Notes", 64),
    ("studio", "Studio", 15),
    ("emptyaccount", "Empty Account", 0),
)
FIRST_ACCOUNT_ID = 17_841_400_000_000_000
IDS_PER_ACCOUNT = 1_000_000
IDS_PER_POST = 10
IMAGE_EDGE = 1080
AVATAR_EDGE = 150
# Of every eight posts, one is a carousel and one is a video.
POST_TYPES = ("IMAGE", "IMAGE", "CAROUSEL_ALBUM", "IMAGE", "IMAGE", "VIDEO", "IMAGE", "IMAGE")
CAROUSEL_ITEM_TYPES = ("IMAGE", "VIDEO", "IMAGE")


@dataclass(frozen=True)
class InstagramAccount:
    profile: Node
    posts: list[Node]


class PostBuilder:
    def __init__(
        self,
        context: SimulatorContext,
        build_image_url: ImageUrlBuilder,
        account_id: int,
        photos: Iterator[GeneratedPhoto],
    ) -> None:
        self._context = context
        self._build_image_url = build_image_url
        self._account_id = account_id
        self._photos = photos

    def build_post(self, index: int) -> Node:
        post_id = self._account_id + (index + 1) * IDS_PER_POST
        media_type, photo = POST_TYPES[index % len(POST_TYPES)], next(self._photos)
        tags = self._context.sample_photos[photo.sample_index].tags
        post = {
            **self._build_media(post_id, media_type, photo),
            "owner": {"id": str(self._account_id)},
            "caption": f"{photo.title}\n" + " ".join(f"#{tag.replace(' ', '')}" for tag in tags),
            "permalink": f"{self._context.base_url}/www/p/{post_id}/",
            "timestamp": format_timestamp(NEWEST_TIMESTAMP - index * 3 * DAY_SECONDS),
        }
        if media_type == "CAROUSEL_ALBUM":
            item_photos = [photo, *(next(self._photos) for _ in CAROUSEL_ITEM_TYPES[1:])]
            post["children"] = {
                "data": [
                    self._build_media(post_id + offset + 1, item_type, item_photos[offset])
                    for offset, item_type in enumerate(CAROUSEL_ITEM_TYPES)
                ]
            }
        return post

    def _build_media(self, media_id: int, media_type: str, photo: GeneratedPhoto) -> Node:
        width, height = scale_to_fit(photo.width, photo.height, IMAGE_EDGE)
        url = self._build_image_url(photo.sample_index, width, height)
        return {"id": str(media_id), "media_type": media_type, "media_url": url}


def build_accounts(
    context: SimulatorContext, build_image_url: ImageUrlBuilder
) -> dict[str, InstagramAccount]:
    accounts = {}
    for index, (username, name, post_count) in enumerate(PROFILES):
        account_id = FIRST_ACCOUNT_ID + index * IDS_PER_ACCOUNT
        photos = generate_photos(
            context.sample_photos, post_count * len(CAROUSEL_ITEM_TYPES), 9 + index
        )
        builder = PostBuilder(context, build_image_url, account_id, photos)
        avatar_index = index % len(context.sample_photos)
        profile = {
            "id": str(account_id),
            "username": username,
            "name": name,
            "profile_picture_url": build_image_url(avatar_index, AVATAR_EDGE, AVATAR_EDGE),
        }
        accounts[username] = InstagramAccount(
            profile, list(map(builder.build_post, range(post_count)))
        )
    return accounts
