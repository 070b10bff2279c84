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
from lightstack.connectors.storage import CursorExpiredError, RemoteFile, RemovedFile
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
        (2003, errors.AccessDeniedError),
        (2005, errors.NotFoundError),
        (2008, errors.StorageFullError),
        (2041, errors.ServiceUnavailableError),
        (2094, errors.TokenExpiredError),
        (4000, errors.RateLimitedError),
        (5001, errors.ServiceUnavailableError),
    ],
)
def test_a_result_maps_to_its_connector_error(
    result: int, expected: type[errors.ConnectorError]
) -> None:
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

    cursor = ScanCursor.parse(str(page.cursor))
    assert (cursor.revision, cursor.pending_directory_ids) == ("9", ["7"])


@pytest.mark.parametrize("event", ["createfile", "modifyfile"])
def test_file_replaced_by_another_is_removed(event: str) -> None:
    metadata = {
        "isfolder": False,
        "fileid": 8,
        "deletedfileid": 7,
        "parentfolderid": 0,
        "name": "coast.jpg",
        "hash": 1,
        "modified": "Wed, 02 Oct 2013 14:29:11 +0000",
    }

    page = parse_diff({"diffid": 9, "entries": [{"event": event, "metadata": metadata}]})

    assert [type(change) for change in page.changes] == [RemovedFile, RemoteFile]
    assert page.changes[0] == RemovedFile("7")
