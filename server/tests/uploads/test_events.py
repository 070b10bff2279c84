import pytest
from flask import Flask
from flask_socketio import SocketIOTestClient

from dev.simulators.logins import SECONDARY_LOGIN_ID
from tests.support.api_client import AccountClient, LinkAccount
from tests.support.upload_client import UploadClient


def connect_socket(app: Flask, auth: object) -> SocketIOTestClient:
    return app.extensions["socketio"].test_client(app, auth=auth)


def test_owner_receives_the_ticket_changed_event(
    app: Flask, uploads: UploadClient, owner: AccountClient
) -> None:
    socket = connect_socket(app, {"account": owner.id, "token": owner.token})

    uploads.upload(ticket="job-1")

    events = [(event["name"], event["args"]) for event in socket.get_received()]
    assert events == [("ticket_changed", [{"ticket": "job-1"}])]


def test_other_accounts_receive_no_event(
    app: Flask, uploads: UploadClient, link_account: LinkAccount
) -> None:
    other_account = link_account("flickr", SECONDARY_LOGIN_ID)
    socket = connect_socket(app, {"account": other_account.id, "token": other_account.token})

    uploads.upload()

    assert socket.get_received() == []


def test_token_opens_only_its_own_account(
    app: Flask, owner: AccountClient, link_account: LinkAccount
) -> None:
    other_account = link_account("flickr", SECONDARY_LOGIN_ID)

    socket = connect_socket(app, {"account": owner.id, "token": other_account.token})

    assert not socket.is_connected()


@pytest.mark.parametrize("auth", [None, "token", {"account": 1, "token": 2}])
def test_malformed_credentials_are_refused(app: Flask, auth: object) -> None:
    assert not connect_socket(app, auth).is_connected()
