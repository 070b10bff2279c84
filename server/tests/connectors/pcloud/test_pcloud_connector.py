from collections.abc import Callable
from dataclasses import replace

import pytest
from flask.testing import FlaskClient

from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from lightstack.connectors import errors
from lightstack.connectors.directory_scan import ScanCursor
from lightstack.connectors.pcloud.client import raise_for_result
from lightstack.connectors.pcloud.parsers import parse_diff
from lightstack.connectors.storage import CursorExpiredError
from tests.support.api_client import LinkAccount, follow_callback, start_sign_in
from tests.support.upload_client import UploadClient


def test_european_account_keeps_using_its_own_host(link_account: LinkAccount) -> None:
    account = link_account("pcloud", SECONDARY_LOGIN_ID)

    assert account.account["remoteUserId"].endswith("@eapi.pcloud.com")
    assert UploadClient(account).upload()["state"] == "done"


def test_callback_with_an_unknown_host_is_refused(
    client: FlaskClient, get_control: Callable[[str], ControlClient]
) -> None:
    pcloud = get_control("pcloud")
    sign_in = start_sign_in(client, pcloud, "pcloud", PRIMARY_LOGIN_ID)
    callback_url = sign_in.callback_url.replace("hostname=api.pcloud.com", "hostname=unknown")
    pcloud.clear_call_counts()

    query = follow_callback(client, replace(sign_in, callback_url=callback_url))

    assert "error" in query
    assert pcloud.get_call_counts() == {}


@pytest.mark.parametrize(
    ("result", "expected"),
    [
        (2003, errors.RequestRejectedError),
        (2005, errors.NotFoundError),
        (2008, errors.StorageFullError),
        (2041, errors.ServiceUnavailableError),
        (2094, errors.TokenExpiredError),
        (4000, errors.RateLimitedError),
        (5001, errors.ServiceUnavailableError),
    ],
)
def test_classifies_result(result: int, expected: type[errors.ConnectorError]) -> None:
    with pytest.raises(expected):
        raise_for_result({"result": result})


def test_reset_event_restarts_the_scan() -> None:
    with pytest.raises(CursorExpiredError):
        parse_diff({"diffid": 9, "entries": [{"event": "reset"}]})


def test_unrelated_event_is_ignored() -> None:
    assert parse_diff({"diffid": 9, "entries": [{"event": "modifyuserinfo"}]}).changes == []


def test_moved_directory_is_listed_again() -> None:
    metadata = {"isfolder": True, "folderid": 7, "parentfolderid": 0, "name": "Trips"}

    page = parse_diff({"diffid": 9, "entries": [{"event": "modifyfolder", "metadata": metadata}]})

    assert ScanCursor.parse(str(page.cursor)) == ScanCursor("9", ["7"])
