from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from functools import partial
from pathlib import Path

import pytest

from lightstack.connectors.errors import TokenRevokedError
from lightstack.connectors.facebook import parsers as facebook
from lightstack.connectors.http import JsonObject
from lightstack.connectors.instagram import parsers as instagram
from lightstack.connectors.meta.client import parse_graph_error
from lightstack.connectors.oauth2 import parse_credentials
from lightstack.connectors.records import AlbumReference
from tests.support.service_examples import EXAMPLE_ACCOUNT, load_example

LoadExample = Callable[[str, str], JsonObject]


@pytest.fixture
def load(external_fixtures_directory: Path) -> LoadExample:
    return partial(load_example, external_fixtures_directory)


def test_facebook_renditions_ascend(load: LoadExample) -> None:
    photo = facebook.parse_photo_details(load("facebook", "photo"), EXAMPLE_ACCOUNT).photo

    widths = [rendition.width for rendition in photo.renditions]

    assert widths == sorted(widths)


def test_facebook_details_hold_the_upload_time_and_album(load: LoadExample) -> None:
    details = facebook.parse_photo_details(load("facebook", "photo"), EXAMPLE_ACCOUNT)

    assert details.photo.added_at == datetime(2021, 5, 20, 19, 17, 41, tzinfo=UTC)
    assert details.albums == [AlbumReference("100000000001", "Example name")]


def test_small_facebook_photo_uses_its_largest_image_as_thumbnail(load: LoadExample) -> None:
    photo = facebook.parse_photo_details(load("facebook", "photo_backdated"), EXAMPLE_ACCOUNT).photo

    assert (photo.width, photo.thumb_url) == (168, photo.renditions[-1].url)


def test_facebook_page_without_images_still_has_its_cursor(load: LoadExample) -> None:
    page = facebook.parse_photo_page(load("facebook", "photos_page"), EXAMPLE_ACCOUNT)

    assert (page.items, page.next_page_token) == ([], "AFTER_CURSOR")


def test_facebook_album_page_lists_every_album(load: LoadExample) -> None:
    page = facebook.parse_album_page(load("facebook", "albums_page"), EXAMPLE_ACCOUNT)

    assert [album.remote_id[-2:] for album in page.items] == ["18", "19", "20"]


def test_facebook_album_without_an_audience_counts_as_private(load: LoadExample) -> None:
    album = facebook.parse_album(load("facebook", "album"), EXAMPLE_ACCOUNT)

    assert (album.count, album.privacy) == (36, "private")


def test_long_lived_token_lasts_about_60_days(load: LoadExample) -> None:
    expires_at = parse_credentials(load("facebook", "long_lived_token")).expires_at

    assert expires_at is not None
    assert expires_at - datetime.now(UTC) > timedelta(days=59)


def test_changed_password_is_a_revoked_grant(load: LoadExample) -> None:
    assert isinstance(parse_graph_error(load("facebook", "error_190")), TokenRevokedError)


def test_instagram_assigned_accounts_give_their_ids(load: LoadExample) -> None:
    body = load("instagram", "assigned_instagram_accounts")

    assert instagram.parse_account_ids(body) == ["17841400000000000"]


def test_instagram_profile_gives_the_identity(load: LoadExample) -> None:
    identity = instagram.parse_identity(load("instagram", "user"), EXAMPLE_ACCOUNT.credentials)

    assert (identity.remote_user_id, identity.display_name) == ("100000000048", "Example name")


def test_instagram_image_has_no_size(load: LoadExample) -> None:
    [photo] = instagram.parse_post(load("instagram", "media_image"), EXAMPLE_ACCOUNT)

    assert (photo.caption, photo.width, photo.height) == ("Example caption", None, None)


@pytest.mark.parametrize(
    ("caption", "expected_tags"),
    [
        ("Dusk #sea#sky, #golden_hour! #sea", ["sea", "sky", "golden_hour"]),
        ("#नमस्ते #เชียงใหม่ #東京", ["नमस्ते", "เชียงใหม่", "東京"]),
        ("#beach🌴 # #🌴", ["beach"]),
    ],
)
def test_hashtags_become_tags(caption: str, expected_tags: list[str]) -> None:
    assert instagram.parse_hashtags(caption) == expected_tags


def test_carousel_items_take_the_caption_and_link_of_their_post(load: LoadExample) -> None:
    post = load("instagram", "media_carousel")

    photos = instagram.parse_post(post, EXAMPLE_ACCOUNT)

    assert [photo.remote_id for photo in photos] == ["100000038-1000000042", "100000038-1000000045"]
    assert {(photo.caption, photo.link) for photo in photos} == {
        (post["caption"], post["permalink"])
    }


def test_instagram_page_token_is_the_cursor_and_not_the_next_url(load: LoadExample) -> None:
    page = instagram.parse_photo_page(load("instagram", "media_page"), EXAMPLE_ACCOUNT)

    assert (len(page.items), page.next_page_token) == (2, "AFTER_CURSOR")
