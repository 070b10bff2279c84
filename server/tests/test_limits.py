from contextlib import suppress

import pytest
from flask.testing import FlaskClient

from dev.backends import create_memory_backends
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import SECONDARY_LOGIN_ID
from lightstack.backends import Backends
from lightstack.config import Settings
from lightstack.connectors.errors import RateLimitedError
from lightstack.quota import HourlyQuota
from tests.support.api_client import AccountClient, LinkAccount, read_json
from tests.support.flickr_library import EXPLORE_METHOD, EXPLORE_PATH


@pytest.fixture(params=["memory", "redis"])
def backends(request: pytest.FixtureRequest) -> Backends:
    if request.param == "memory":
        return create_memory_backends()
    redis_backends: Backends = request.getfixturevalue("redis_backends")
    return redis_backends


@pytest.fixture
def settings_overrides() -> dict[str, object]:
    return {
        "flickr_hourly_call_limit": 10,
        "guest_requests_per_minute": 8,
        "account_requests_per_minute": 12,
    }


def count_allowed_calls(quota: HourlyQuota, account_id: str | None) -> int:
    allowed_count = 0
    for _ in range(20):
        with suppress(RateLimitedError):
            quota.consume_call(account_id)
            allowed_count += 1
    return allowed_count


def test_guests_get_forty_percent_and_leave_the_rest(
    settings: Settings, backends: Backends
) -> None:
    quota = HourlyQuota(settings, backends)

    assert [count_allowed_calls(quota, caller) for caller in (None, "first")] == [4, 6]


def test_account_gets_eighty_percent_and_leaves_the_rest(
    settings: Settings, backends: Backends
) -> None:
    quota = HourlyQuota(settings, backends)

    assert [count_allowed_calls(quota, caller) for caller in ("first", "second")] == [8, 2]


def test_guest_past_the_quota_gets_429_without_a_call(
    client: FlaskClient, flickr: ControlClient
) -> None:
    *_, response = (client.get(f"{EXPLORE_PATH}&page={number}") for number in range(1, 6))

    assert read_json(response, 429)["code"] == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 3600
    assert flickr.get_call_count(EXPLORE_METHOD) == 4


def test_guest_requests_are_limited_per_address(client: FlaskClient) -> None:
    statuses = [client.get("/services").status_code for _ in range(9)]
    other_response = client.get("/services", environ_base={"REMOTE_ADDR": "127.0.0.2"})

    assert statuses == [200] * 8 + [429]
    assert other_response.status_code == 200


def test_account_requests_are_limited_per_account(
    owner: AccountClient, link_account: LinkAccount
) -> None:
    other_account = link_account("flickr", SECONDARY_LOGIN_ID)

    statuses = [owner.get("/accounts").status_code for _ in range(13)]

    assert statuses == [200] * 12 + [429]
    assert other_account.get("/accounts").status_code == 200


def test_health_checks_are_not_counted(client: FlaskClient) -> None:
    assert {client.get("/health").status_code for _ in range(9)} == {200}
