from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from flask import Flask
from flask.testing import FlaskClient
from kombu.exceptions import OperationalError

from dev.simulators.control import Settings as SimulatorSettings
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import SECONDARY_LOGIN_ID
from lightstack.config import Settings
from lightstack.uploads import tasks
from tests.support.api_client import LinkAccount, read_json
from tests.support.image_files import build_image
from tests.support.upload_client import DEFAULT_CONTENT, UploadClient, run_all_attempts


def test_accepted_upload_is_processing(uploads: UploadClient) -> None:
    assert read_json(uploads.post(ticket="job-1")) == {
        "ticket": "job-1",
        "state": "processing",
        "remoteId": None,
        "photoId": None,
        "notices": [],
        "error": None,
        "isVerified": False,
    }


def test_accepted_upload_is_staged_unchanged(uploads: UploadClient, settings: Settings) -> None:
    uploads.submit()

    assert [path.read_bytes() for path in settings.upload_directory.iterdir()] == [DEFAULT_CONTENT]


def test_resend_after_a_lost_response_stores_one_photo(
    app: Flask, uploads: UploadClient, flickr: ControlClient
) -> None:
    uploads.submit(ticket="job-1")
    uploads.submit(ticket="job-1")
    run_all_attempts(app)

    assert len(flickr.list_uploads()) == 1


def test_resend_after_completion_returns_the_finished_ticket(uploads: UploadClient) -> None:
    ticket = uploads.upload(ticket="job-1")

    assert read_json(uploads.post(ticket="job-1")) == ticket


def test_concurrent_resends_stage_one_file(uploads: UploadClient, settings: Settings) -> None:
    with ThreadPoolExecutor(6) as executor:
        tickets = set(executor.map(lambda _: uploads.submit(ticket="job-1"), range(6)))

    assert tickets == {"job-1"}
    assert len(list(settings.upload_directory.iterdir())) == 1


def test_key_cannot_be_reused_for_other_content(uploads: UploadClient) -> None:
    uploads.submit(ticket="job-1")

    error = read_json(uploads.post(build_image(seed=1), ticket="job-1"), 409)

    assert error["code"] == "ticket_conflict"


def test_resend_restarts_a_failed_upload(uploads: UploadClient, flickr: ControlClient) -> None:
    flickr.update_settings(SimulatorSettings(is_quota_full=True))
    assert uploads.upload(ticket="job-1")["state"] == "failed"
    flickr.update_settings(SimulatorSettings(is_quota_full=False))

    ticket = uploads.upload(ticket="job-1")

    assert (ticket["state"], ticket["error"]) == ("done", None)


def test_ticket_is_scoped_to_its_account(uploads: UploadClient, link_account: LinkAccount) -> None:
    ticket = uploads.submit()

    response = link_account("flickr", SECONDARY_LOGIN_ID).get(f"/uploads/{ticket}")

    assert read_json(response, 404)["code"] == "not_found"


def test_each_photo_reaches_the_account_that_sent_it(
    app: Flask, uploads: UploadClient, link_account: LinkAccount, flickr: ControlClient
) -> None:
    uploads.submit(ticket="job-1", title="field-notes")
    UploadClient(link_account("flickr", SECONDARY_LOGIN_ID)).submit(ticket="job-1", title="studio")
    run_all_attempts(app)

    titles_by_login = {item.login_id: item.metadata["title"] for item in flickr.list_uploads()}

    assert titles_by_login == {"field-notes": "field-notes", "studio": "studio"}


def test_guest_is_refused_before_the_body_is_read(client: FlaskClient) -> None:
    body = BytesIO(b"--boundary\r\n" * 100)

    response = client.post(
        "/uploads?account=other",
        input_stream=body,
        content_type="multipart/form-data; boundary=boundary",
    )

    assert (response.status_code, body.tell()) == (401, 0)


def test_upload_is_accepted_while_the_broker_is_down(
    uploads: UploadClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    def refuse_message(*_arguments: object, **_options: object) -> None:
        raise OperationalError("Connection refused")

    monkeypatch.setattr(tasks.process_upload, "apply_async", refuse_message)

    assert uploads.upload()["state"] == "done"
