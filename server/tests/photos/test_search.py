import pytest
from flask.testing import FlaskClient

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from tests.support import flickr_library as library
from tests.support.api_client import AccountClient, read_json
from tests.support.flickr_library import list_values

BRIDGE_SEARCH = "/search?q=bridge&lat=39.093&lon=-84.510&radius=5"


@pytest.mark.parametrize(
    ("owner_filter", "expected_titles"),
    [
        ("me", {"Suspension bridge at dusk", "Under the bridge"}),
        ("contacts", {"Bridge lights", "Bridge commission"}),
        (library.NIGHT_WALKS, {"Bridge lights"}),
    ],
)
def test_owner_filter_combines_with_keyword_and_location(
    owner: AccountClient, owner_filter: str, expected_titles: set[str]
) -> None:
    page = owner.get_json(BRIDGE_SEARCH, owner=owner_filter)

    assert set(list_values(page, "title")) == expected_titles


def test_location_search_finds_photos_older_than_twelve_hours(client: FlaskClient) -> None:
    page = read_json(client.get(BRIDGE_SEARCH))

    assert "Crossing the bridge" in list_values(page, "title")


def test_larger_radius_finds_more_distant_photos(owner: AccountClient) -> None:
    page = owner.get_json(BRIDGE_SEARCH, owner="me", radius=32)

    assert "Railway bridge upriver" in list_values(page, "title")


@pytest.mark.parametrize("owner_filter", ["me", "contacts"])
def test_guest_cannot_use_a_personal_filter(client: FlaskClient, owner_filter: str) -> None:
    assert client.get(f"{BRIDGE_SEARCH}&owner={owner_filter}").status_code == 401


@pytest.mark.parametrize(
    ("page_size", "page_number", "expected_count"), [(50, 80, 50), (300, 14, 100), (50, 81, 0)]
)
def test_results_end_at_the_four_thousandth(
    owner: AccountClient, page_size: int, page_number: int, expected_count: int
) -> None:
    page = owner.get_json("/search", owner="me", per_page=page_size, page=page_number)

    assert (len(page["items"]), page["nextPageToken"]) == (expected_count, None)


def test_signed_search_accepts_reserved_and_non_ascii_text(owner: AccountClient) -> None:
    page = owner.get_json("/search", q="Größe 東京 📷 #1+50%")

    assert list_values(page, "remoteId") == ["412"]


def test_search_outage_is_reported_as_unavailable(
    client: FlaskClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="api_error", code=10))

    assert read_json(client.get(BRIDGE_SEARCH), 503)["code"] == "service_unavailable"
