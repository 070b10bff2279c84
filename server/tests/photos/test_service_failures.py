import pytest
from flask.testing import FlaskClient

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from tests.support import flickr_library as library
from tests.support.api_client import AccountClient, read_json
from tests.support.flickr_library import EXPLORE_PATH

OUTAGES = {
    "html_error_page": Fault(kind="status", status=502),
    "dropped_connection": Fault(kind="drop"),
    "malformed_json": Fault(kind="malformed"),
    "unavailable_code": Fault(kind="api_error", code=105),
    "invalid_signature": Fault(kind="api_error", code=96),
    "invalid_api_key": Fault(kind="api_error", code=100),
}


@pytest.mark.parametrize("fault", OUTAGES.values(), ids=OUTAGES)
def test_outage_gives_503_and_the_next_request_succeeds(
    client: FlaskClient, flickr: ControlClient, fault: Fault
) -> None:
    flickr.add_fault(fault)

    assert read_json(client.get(EXPLORE_PATH), 503)["code"] == "service_unavailable"
    assert client.get(EXPLORE_PATH).status_code == 200


@pytest.mark.parametrize("settings_overrides", [{"service_timeout_seconds": 0.2}])
def test_slow_service_times_out(client: FlaskClient, flickr: ControlClient) -> None:
    flickr.add_fault(Fault(kind="delay", delay_seconds=30))

    assert "ReadTimeout" in read_json(client.get(EXPLORE_PATH), 503)["detail"]


def test_flickrs_rate_limit_is_passed_on(client: FlaskClient, flickr: ControlClient) -> None:
    flickr.add_fault(Fault(kind="rate_limit"))

    response = client.get(EXPLORE_PATH)

    assert read_json(response, 429)["code"] == "rate_limited"
    assert int(response.headers["Retry-After"]) > 0


def test_one_failed_detail_call_fails_the_request(
    client: FlaskClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="status", operation="flickr.photos.getAllContexts"))

    assert client.get(f"/photos/{library.OWN_PHOTO}").status_code == 503


@pytest.mark.parametrize(
    "fault",
    [*OUTAGES.values(), Fault(kind="api_error", code=99)],
    ids=[*OUTAGES, "insufficient_permission"],
)
def test_failure_other_than_an_invalid_token_keeps_the_account_active(
    owner: AccountClient, flickr: ControlClient, fault: Fault
) -> None:
    flickr.add_fault(fault)

    assert owner.get("/photos").status_code in {409, 503}
    assert owner.get_json("/accounts")["items"][0]["status"] == "active"
