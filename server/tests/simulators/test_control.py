from collections.abc import Callable

import httpx2
import pytest
from flickrapi import FlickrAPI

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID
from tests.support.flickr_calls import REST_PATH, build_guest_query

EXPLORE_METHOD = "flickr.interestingness.getList"

GetExplore = Callable[[], httpx2.Response]


@pytest.fixture
def get_explore(http_client: httpx2.Client, simulator_url: str) -> GetExplore:
    query = build_guest_query(EXPLORE_METHOD, per_page=1)
    return lambda: http_client.get(simulator_url + REST_PATH, params=query)


def test_fault_applies_count_times(flickr: ControlClient, get_explore: GetExplore) -> None:
    flickr.add_fault(Fault(kind="status", status=502, count=2))

    assert [get_explore().status_code for _ in range(3)] == [502, 502, 200]


def test_fault_for_another_operation_is_not_applied(
    flickr: ControlClient, get_explore: GetExplore
) -> None:
    flickr.add_fault(Fault(kind="status", operation="upload"))

    assert get_explore().status_code == 200


def test_drop_fault_closes_the_connection(flickr: ControlClient, get_explore: GetExplore) -> None:
    flickr.add_fault(Fault(kind="drop"))

    with pytest.raises(httpx2.TransportError):
        get_explore()


def test_calls_are_counted_by_method(flickr: ControlClient, get_explore: GetExplore) -> None:
    get_explore()
    get_explore()

    assert flickr.get_call_counts() == {EXPLORE_METHOD: 2}


def test_reset_restores_the_library(
    flickr: ControlClient, create_api: Callable[..., FlickrAPI]
) -> None:
    create_api(PRIMARY_LOGIN_ID).photos.setMeta(photo_id="101", title="Changed")

    flickr.reset()

    photo = create_api(PRIMARY_LOGIN_ID).photos.getInfo(photo_id="101")["photo"]
    assert photo["title"]["_content"] == "Suspension bridge at dusk"


def test_misspelt_setting_is_refused(http_client: httpx2.Client, simulator_url: str) -> None:
    response = http_client.patch(f"{simulator_url}/_control/flickr/settings", json={"latency": 1})

    assert response.status_code == 422
