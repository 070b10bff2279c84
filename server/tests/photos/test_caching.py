import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask import Flask
from flask.testing import FlaskClient

from dev.simulators.control import Fault, Settings
from dev.simulators.control_client import ControlClient
from lightstack.connectors.flickr.connector import FlickrConnector
from lightstack.extensions import db
from lightstack.runtime import get_connector
from tests.support import flickr_library as library
from tests.support.api_client import AccountClient, LinkAccount
from tests.support.flickr_library import EXPLORE_METHOD, EXPLORE_PATH

GUEST_COUNT = 20
DETAIL_CALL_COUNT = 4


def add_service_request_hook(app: Flask, hook: Callable[[], object]) -> None:
    with app.app_context():
        connector = get_connector("flickr")
    assert isinstance(connector, FlickrConnector)
    connector.client.context.http_client.event_hooks["request"].append(lambda _request: hook())


def open_explore_concurrently(client: FlaskClient) -> list[int]:
    with ThreadPoolExecutor(GUEST_COUNT) as executor:
        responses = executor.map(client.get, [EXPLORE_PATH] * GUEST_COUNT)
    return [response.status_code for response in responses]


def test_repeated_page_costs_no_call(client: FlaskClient, flickr: ControlClient) -> None:
    client.get(EXPLORE_PATH)
    client.get(f"{EXPLORE_PATH}&page=1&per_page=50&unknown=1")

    assert flickr.get_call_count(EXPLORE_METHOD) == 1


def test_concurrent_guests_share_one_call(client: FlaskClient, flickr: ControlClient) -> None:
    flickr.update_settings(Settings(latency_seconds=0.3))

    assert open_explore_concurrently(client) == [200] * GUEST_COUNT
    assert flickr.get_call_count(EXPLORE_METHOD) == 1


@pytest.mark.parametrize("settings_overrides", [{"failure_cache_seconds": 60}])
def test_concurrent_guests_share_one_failure(client: FlaskClient, flickr: ControlClient) -> None:
    flickr.add_fault(Fault(kind="status", count=None))

    assert open_explore_concurrently(client) == [503] * GUEST_COUNT
    assert flickr.get_call_count(EXPLORE_METHOD) == 1


def test_guest_refresh_reuses_a_recent_entry(client: FlaskClient, flickr: ControlClient) -> None:
    client.get(EXPLORE_PATH)
    client.get(f"{EXPLORE_PATH}&refresh=true")

    assert flickr.get_call_count(EXPLORE_METHOD) == 1


def test_account_refresh_bypasses_the_cache(owner: AccountClient, flickr: ControlClient) -> None:
    owner.get(EXPLORE_PATH)
    owner.get(EXPLORE_PATH, refresh=True)

    assert flickr.get_call_count(EXPLORE_METHOD) == 2


def test_write_invalidates_the_same_person_on_another_device(
    owner: AccountClient, link_account: LinkAccount
) -> None:
    path = f"/photos/{library.OWN_PHOTO}"
    other_device = link_account()
    other_device.get(path)

    owner.send("PATCH", path, json={"title": "Dusk"})

    assert other_device.get_json(path)["title"] == "Dusk"


def test_no_database_connection_is_held_during_a_service_call(
    app: Flask, owner: AccountClient
) -> None:
    connection_counts = []
    with app.app_context():
        pools = [engine.pool for engine in db.engines.values()]
    add_service_request_hook(
        app, lambda: connection_counts.append(sum(pool.checkedout() for pool in pools))
    )

    owner.get("/photos")

    assert connection_counts == [0]


def test_detail_calls_run_concurrently(app: Flask, client: FlaskClient) -> None:
    barrier = threading.Barrier(DETAIL_CALL_COUNT, timeout=10)
    add_service_request_hook(app, barrier.wait)

    assert client.get(f"/photos/{library.OWN_PHOTO}").status_code == 200
