from collections.abc import Iterator

import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_mail import Message

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from lightstack.alerts.tasks import send_operator_mail
from tests.support.api_client import AccountClient
from tests.support.upload_client import UploadClient, run_due_attempts

OPERATOR_EMAIL = "operator@example.com"
INVALID_KEY_FAULT = Fault(kind="api_error", code=100, count=None)


@pytest.fixture
def settings_overrides() -> dict[str, object]:
    return {"operator_email": OPERATOR_EMAIL}


@pytest.fixture
def outbox(app: Flask, monkeypatch: pytest.MonkeyPatch) -> Iterator[list[Message]]:
    monkeypatch.setattr(send_operator_mail, "delay", send_operator_mail.run)
    mail = app.extensions["mail"]
    mail.suppress = True
    with mail.record_messages() as messages:
        yield messages


def browse_pages(client: FlaskClient, page_count: int) -> None:
    for page in range(1, page_count + 1):
        client.get("/photos", query_string={"tab": "explore", "page": page})


def test_rejected_key_sends_one_mail(
    client: FlaskClient, flickr: ControlClient, outbox: list[Message]
) -> None:
    flickr.add_fault(INVALID_KEY_FAULT)

    browse_pages(client, 3)

    assert [(message.recipients, message.subject) for message in outbox] == [
        ([OPERATOR_EMAIL], "Lightstack: Flickr rejected this server's key")
    ]


def test_worker_reports_a_rejected_key(
    app: Flask, owner: AccountClient, flickr: ControlClient, outbox: list[Message]
) -> None:
    flickr.add_fault(INVALID_KEY_FAULT)
    UploadClient(owner).submit()

    run_due_attempts(app)

    assert "upload failed with code 100" in str(outbox[0].body)


@pytest.mark.parametrize(
    "settings_overrides", [{"operator_email": OPERATOR_EMAIL, "flickr_hourly_call_limit": 3}]
)
@pytest.mark.usefixtures("owner")
def test_exhausted_quota_sends_one_mail(client: FlaskClient, outbox: list[Message]) -> None:
    browse_pages(client, 4)

    assert [message.subject for message in outbox] == ["Lightstack: Flickr call quota is used up"]


@pytest.mark.parametrize(
    "settings_overrides", [{"operator_email": OPERATOR_EMAIL, "flickr_hourly_call_limit": 5}]
)
def test_guests_reaching_their_share_sends_no_mail(
    client: FlaskClient, outbox: list[Message]
) -> None:
    browse_pages(client, 4)

    assert outbox == []


def test_outage_sends_no_mail(
    client: FlaskClient, flickr: ControlClient, outbox: list[Message]
) -> None:
    flickr.add_fault(Fault(kind="status"))

    browse_pages(client, 1)

    assert outbox == []


@pytest.mark.parametrize("settings_overrides", [{}])
def test_no_mail_without_an_operator_address(
    client: FlaskClient, flickr: ControlClient, outbox: list[Message]
) -> None:
    flickr.add_fault(INVALID_KEY_FAULT)

    browse_pages(client, 1)

    assert outbox == []
