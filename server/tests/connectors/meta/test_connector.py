import html
import re
from collections.abc import Callable
from urllib.parse import parse_qs, urlsplit

import pytest
from flask.testing import FlaskClient

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import SECONDARY_LOGIN_ID
from tests.support.api_client import LinkAccount, follow_callback, read_json, start_sign_in
from tests.support.libraries import OpenLibrary

GetControl = Callable[[str], ControlClient]

OPTION_PATTERN = re.compile(r'<a class="option" href="([^"]+)">([^<]+)</a>')


@pytest.mark.parametrize(
    ("service", "login_id", "expected_text"),
    [("facebook", "declined", "allow access"), ("instagram", "personal", "professional account")],
)
def test_sign_in_without_usable_photos_is_explained(
    client: FlaskClient, get_control: GetControl, service: str, login_id: str, expected_text: str
) -> None:
    query = follow_callback(client, start_sign_in(client, get_control(service), service, login_id))

    assert query["error"] == "link_failed"
    assert expected_text in query["message"]


def test_user_chooses_among_several_instagram_accounts(
    client: FlaskClient, get_control: GetControl
) -> None:
    sign_in = start_sign_in(client, get_control("instagram"), "instagram", "portfolio")
    page = client.get(sign_in.callback_url).text
    urls_by_name = {name: html.unescape(url) for url, name in OPTION_PATTERN.findall(page)}
    [code] = parse_qs(urlsplit(urls_by_name["Studio"]).query)["authorizationCode"]

    response = client.post(
        "/accounts/link/complete",
        json={"authorizationCode": code, "linkSecret": sign_in.link_secret},
    )

    assert list(urls_by_name) == ["Field Notes", "Studio"]
    assert read_json(response)["account"]["displayName"] == "Studio"


def test_instagram_flattens_carousels_and_omits_videos(link_account: LinkAccount) -> None:
    # Eight posts: six images, a video, and a carousel of two images and a video.
    photos = link_account("instagram").get_json("/photos", tab="photos", per_page=8)["items"]

    assert ["-" in photo["remoteId"] for photo in photos] == [False] * 2 + [True] * 2 + [False] * 4


def test_instagram_carousel_item_opens_by_its_id(link_account: LinkAccount) -> None:
    account = link_account("instagram")
    item = account.get_json("/photos", tab="photos")["items"][3]

    assert account.get_json(f"/photos/{item['id']}")["largeUrl"] == item["largeUrl"]


@pytest.mark.parametrize("service", ["facebook", "instagram"])
def test_photo_of_another_user_is_not_found(link_account: LinkAccount, service: str) -> None:
    photo_id = link_account(service).get_json("/photos", tab="photos")["items"][0]["id"]

    assert link_account(service, SECONDARY_LOGIN_ID).get(f"/photos/{photo_id}").status_code == 404


def test_id_cannot_name_another_graph_endpoint(
    link_account: LinkAccount, get_control: GetControl
) -> None:
    account = link_account("facebook")
    get_control("facebook").clear_call_counts()

    assert account.get("/photos/facebook:me~2Fpermissions").status_code == 404
    assert get_control("facebook").get_call_counts() == {}


def test_invalid_cursor_is_a_client_error(link_account: LinkAccount) -> None:
    response = link_account("facebook").get("/photos", tab="photos", page="b3V0ZGF0ZWQ")

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("graph_code", "expected_code"),
    [(2, "service_unavailable"), (17, "rate_limited"), (190, "account_revoked")],
)
def test_graph_error_code_decides_despite_http_400(
    link_account: LinkAccount, get_control: GetControl, graph_code: int, expected_code: str
) -> None:
    account = link_account("facebook")
    get_control("facebook").add_fault(Fault(kind="api_error", code=graph_code))

    assert account.get("/photos", tab="photos").get_json()["code"] == expected_code


@pytest.mark.parametrize("service", ["facebook", "instagram"])
def test_large_url_outlives_the_cdn_url(open_library: OpenLibrary, service: str) -> None:
    library = open_library(service)
    photo = library.list_photos()[0]

    assert photo["largeUrl"].startswith("/media/")
    assert library.download_image(photo["largeUrl"]).format == "JPEG"


def test_denial_without_state_returns_to_the_app(client: FlaskClient) -> None:
    response = client.get("/accounts/link/callback?error=access_denied&error_reason=user_denied")

    assert response.location == "lightstack://link?error=access_denied"
