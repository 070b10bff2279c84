from collections.abc import Callable
from typing import get_args

from flask.testing import FlaskClient

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import SECONDARY_LOGIN_ID
from lightstack.connectors.capabilities import Service
from lightstack.connectors.catalog import CONNECTOR_FACTORIES
from lightstack.connectors.oauth2 import TokenRefresher
from lightstack.connectors.protocols import GrantRevoker
from tests.contract.services import CONNECTORS, every_service, refreshing_services, select_services
from tests.support.api_client import follow_callback, read_json, start_sign_in
from tests.support.libraries import Library, OpenLibrary

revoking_services = select_services(lambda connector: isinstance(connector, GrantRevoker))


def test_the_suite_covers_every_service_that_production_offers() -> None:
    assert set(CONNECTORS) == set(CONNECTOR_FACTORIES) == set(get_args(Service))


@every_service
def test_linking_creates_an_active_account(library: Library, service: str) -> None:
    account = library.account.account

    assert (account["service"], account["status"]) == (service, "active")
    assert account["displayName"]


@every_service
def test_a_cancelled_sign_in_returns_no_code(
    client: FlaskClient, get_control: Callable[[str], ControlClient], service: str
) -> None:
    sign_in = start_sign_in(client, get_control(service), service, login_id=None)

    assert "authorizationCode" not in follow_callback(client, sign_in)


@every_service
def test_two_logins_have_separate_photos(
    library: Library, open_library: OpenLibrary, service: str
) -> None:
    other_ids = {photo["id"] for photo in open_library(service, SECONDARY_LOGIN_ID).list_photos()}

    assert other_ids
    assert other_ids.isdisjoint(photo["id"] for photo in read_json(library.refresh())["items"])


@refreshing_services
def test_an_expired_token_is_refreshed_automatically(library: Library) -> None:
    for _ in range(2):
        library.control.expire_tokens(library.login_id)
        assert library.list_photos()

    assert library.control.get_call_count("token") == 2


@select_services(lambda connector: not isinstance(connector, TokenRefresher))
def test_an_expired_token_without_refresh_asks_for_a_new_sign_in(library: Library) -> None:
    library.control.expire_tokens(library.login_id)

    assert read_json(library.refresh(), 401)["code"] in {"account_expired", "account_revoked"}
    assert library.get_status() != "active"


@every_service
def test_a_revoked_grant_asks_for_a_new_sign_in(library: Library) -> None:
    library.control.revoke_tokens(library.login_id)

    assert read_json(library.refresh(), 401)["code"] in {"account_expired", "account_revoked"}
    assert library.get_status() != "active"


@refreshing_services
def test_a_failing_token_endpoint_leaves_the_account_active(library: Library) -> None:
    library.control.expire_tokens(library.login_id)
    library.control.add_fault(Fault(kind="status", status=502, operation="token"))

    assert library.refresh().status_code == 503
    assert library.list_photos()


@revoking_services
def test_removing_an_account_revokes_its_grant(library: Library) -> None:
    response = library.account.send("DELETE", f"/accounts/{library.account.id}")

    assert response.status_code == 204
    assert library.control.get_call_count("revoke") == 1


@revoking_services
def test_removing_an_account_keeps_a_grant_that_another_device_uses(
    library: Library, open_library: OpenLibrary, service: str
) -> None:
    other_device = open_library(service)

    library.account.send("DELETE", f"/accounts/{library.account.id}")

    assert library.control.get_call_count("revoke") == 0
    assert other_device.list_photos()


@revoking_services
def test_a_revoked_account_on_another_device_does_not_keep_the_grant(
    library: Library, open_library: OpenLibrary, service: str
) -> None:
    library.control.revoke_tokens(library.login_id)
    library.refresh()
    other_device = open_library(service)

    other_device.account.send("DELETE", f"/accounts/{other_device.account.id}")

    assert library.control.get_call_count("revoke") == 1
