from collections.abc import Callable

import httpx2
import pytest
from flask import Flask

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from lightstack.accounts.service_calls import call_as_account
from lightstack.accounts.snapshot import load_account
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.ids import format_id
from lightstack.connectors.storage import ChangePage, StorageConnector
from lightstack.runtime import get_connector
from tests.support.api_client import AccountClient, LinkAccount
from tests.support.upload_client import UploadClient


@pytest.fixture
def nextcloud(get_control: Callable[[str], ControlClient]) -> ControlClient:
    control = get_control("nextcloud")
    control.clear_call_counts()
    return control


def get_remote_account(app: Flask, account: AccountClient) -> RemoteAccount:
    with app.app_context():
        snapshot = load_account(account.id)
        assert snapshot is not None
        return call_as_account(snapshot, lambda remote_account: remote_account)


def list_changes(app: Flask, account: AccountClient, cursor: str | None) -> ChangePage:
    with app.app_context():
        connector = get_connector("nextcloud")
    assert isinstance(connector, StorageConnector)
    return connector.list_changes(get_remote_account(app, account), cursor)


def test_simulator_sets_a_session_cookie_and_counts_requests_with_it(
    app: Flask, link_account: LinkAccount, nextcloud: ControlClient, simulator_url: str
) -> None:
    token = get_remote_account(app, link_account("nextcloud")).credentials.access_token
    headers = {"Authorization": f"Bearer {token}", "OCS-APIRequest": "true"}

    with httpx2.Client(headers=headers) as client_with_cookies:
        for _ in range(2):
            client_with_cookies.get(f"{simulator_url}/nextcloud/ocs/v2.php/cloud/user")

    assert nextcloud.get_call_count("request_with_cookie") == 1


def test_no_request_carries_another_accounts_cookie(
    app: Flask, link_account: LinkAccount, nextcloud: ControlClient
) -> None:
    login_ids = [PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID]
    accounts = [link_account("nextcloud", login_id) for login_id in login_ids]

    for account in accounts:
        list_changes(app, account, None)
        UploadClient(account).upload()

    assert [upload.login_id for upload in nextcloud.list_uploads()] == login_ids
    assert nextcloud.get_call_count("request_with_cookie") == 0


def test_unchanged_account_costs_one_request(
    app: Flask, link_account: LinkAccount, nextcloud: ControlClient
) -> None:
    account = link_account("nextcloud")
    cursor = list_changes(app, account, None).cursor
    nextcloud.clear_call_counts()

    page = list_changes(app, account, cursor)

    assert (page.changes, nextcloud.get_call_counts()) == ([], {"list_root": 1})


def test_destination_cannot_leave_the_users_files(
    link_account: LinkAccount, nextcloud: ControlClient
) -> None:
    uploads = UploadClient(link_account("nextcloud"))
    nextcloud.clear_call_counts()

    ticket = uploads.upload(destinationId=format_id("nextcloud", "/../studio"))

    assert (ticket["state"], nextcloud.get_call_counts()) == ("failed", {})


def test_locked_file_is_retried(link_account: LinkAccount, nextcloud: ControlClient) -> None:
    nextcloud.add_fault(Fault(kind="status", status=423, operation="upload"))

    assert UploadClient(link_account("nextcloud")).upload()["state"] == "done"


def test_operators_size_limit_is_explained(
    link_account: LinkAccount, nextcloud: ControlClient
) -> None:
    nextcloud.add_fault(Fault(kind="status", status=413, operation="upload"))

    ticket = UploadClient(link_account("nextcloud")).upload()

    assert ticket["error"] == "This photo is larger than your Nextcloud accepts."
