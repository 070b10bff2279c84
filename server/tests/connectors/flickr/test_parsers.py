import shlex
from typing import Any, get_args

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lightstack.connectors.errors import ServiceUnavailableError
from lightstack.connectors.flickr.collection_parsers import parse_group_info
from lightstack.connectors.flickr.endpoints import REAL_ENDPOINTS
from lightstack.connectors.flickr.photo_parsers import parse_photo_page
from lightstack.connectors.flickr.privacy import format_privacy, parse_privacy
from lightstack.connectors.flickr.tags import format_tags
from lightstack.connectors.flickr.values import format_caption
from lightstack.connectors.records import Photo, Privacy
from lightstack.connectors.values import convert_html_to_text
from lightstack.photos.validation import normalise_tags

LIST_ITEM = {"id": "7", "owner": "1@N01", "server": "9", "secret": "ab", "ispublic": 1}


def parse_list_item(**fields: object) -> Photo:
    body = {"photos": {"pages": 1, "total": "1", "photo": [LIST_ITEM | fields]}}
    return parse_photo_page(body, 1, REAL_ENDPOINTS).items[0]


def test_item_without_sizes_uses_the_size_that_every_photo_has() -> None:
    assert parse_list_item().large_url == "https://live.staticflickr.com/9/7_ab.jpg"


def test_dimensions_may_be_numbers_or_strings() -> None:
    photo = parse_list_item(url_z="https://example.com/z.jpg", width_z="640", height_z=480)

    assert (photo.width, photo.height) == (640, 480)


def test_unrotated_original_takes_the_renditions_orientation() -> None:
    photo = parse_list_item(
        url_z="https://example.com/z.jpg", width_z=480, height_z=640, o_width=4000, o_height=3000
    )

    assert (photo.width, photo.height) == (3000, 4000)


@pytest.mark.parametrize(
    "body", [{}, {"photos": None}, {"photos": {"photo": 1}}, {"photos": {"photo": [{}]}}]
)
def test_unexpected_shape_is_a_service_failure(body: dict[str, Any]) -> None:
    with pytest.raises(ServiceUnavailableError):
        parse_photo_page(body, 1, REAL_ENDPOINTS)


@pytest.mark.parametrize(
    ("fields", "expected_can_post"),
    [
        ({}, True),
        ({"is_member": 0}, False),
        ({"throttle": {"mode": "day"}}, True),
        ({"throttle": {"mode": "day", "remaining": "0"}}, False),
        ({"throttle": {"mode": "disabled"}}, False),
        ({"restrictions": {"photos_ok": 0}}, False),
    ],
)
def test_posting_needs_membership_and_an_open_pool(
    fields: dict[str, Any], expected_can_post: bool
) -> None:
    group = {"id": "1@N20", "name": {"_content": "Rivers"}, "is_member": 1} | fields

    assert parse_group_info({"group": group}, REAL_ENDPOINTS).can_post is expected_can_post


@pytest.mark.parametrize("privacy", get_args(Privacy))
def test_privacy_survives_a_round_trip(privacy: Privacy) -> None:
    flags = {name.replace("_", ""): value for name, value in format_privacy(privacy).items()}

    assert parse_privacy(flags) == privacy


@given(st.text())
def test_caption_survives_a_round_trip(caption: str) -> None:
    assert convert_html_to_text(format_caption(caption)) == caption.strip()


@given(st.lists(st.text(st.characters(exclude_characters='"'))).map(normalise_tags))
def test_formatted_tags_split_back_into_the_same_tags(tags: list[str]) -> None:
    lexer = shlex.shlex(format_tags(tags), posix=True)
    lexer.quotes, lexer.escape, lexer.commenters, lexer.whitespace_split = '"', "", "", True

    assert list(lexer) == tags
