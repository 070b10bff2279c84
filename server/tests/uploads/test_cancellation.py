import pytest
from flask import Flask

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from lightstack.config import Settings
from lightstack.uploads.lease import Lease, LeaseLostError
from lightstack.uploads.processing import MAX_ATTEMPT_COUNT
from lightstack.uploads.tickets import LATE_CANCEL_NOTICE
from tests.support.api_client import read_json
from tests.support.upload_client import (
    UploadClient,
    load_only_upload,
    run_all_attempts,
    run_due_attempts,
    update_uploads,
)


def test_waiting_upload_is_cancelled_at_once(
    app: Flask, uploads: UploadClient, flickr: ControlClient, settings: Settings
) -> None:
    assert uploads.cancel(uploads.submit())["state"] == "cancelled"
    assert list(settings.upload_directory.iterdir()) == []
    run_all_attempts(app)
    assert flickr.list_uploads() == []


def test_file_that_arrives_after_its_cancellation_is_dropped(
    uploads: UploadClient, settings: Settings
) -> None:
    uploads.cancel("job-1")

    assert read_json(uploads.post(ticket="job-1"))["state"] == "cancelled"
    assert list(settings.upload_directory.iterdir()) == []


def test_cancellation_stops_a_worker_that_has_not_begun_to_send(
    app: Flask, uploads: UploadClient
) -> None:
    ticket = uploads.submit()
    with app.app_context():
        lease = Lease.claim(load_only_upload(app).id)
    assert lease is not None

    uploads.cancel(ticket)

    with app.app_context(), pytest.raises(LeaseLostError):
        lease.save(is_send_started=True)


def test_cancelling_a_refused_upload_has_no_notice(
    uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="api_error", code=5, operation="upload"))

    ticket = uploads.cancel(uploads.upload()["ticket"])

    assert (ticket["state"], ticket["notices"], ticket["error"]) == ("cancelled", [], None)


def test_retry_of_a_failed_upload_ignores_an_earlier_cancellation(
    app: Flask, uploads: UploadClient
) -> None:
    uploads.submit(ticket="job-1")
    update_uploads(app, is_send_started=True, attempt_count=MAX_ATTEMPT_COUNT)
    uploads.cancel("job-1")
    run_all_attempts(app)
    assert uploads.get_ticket("job-1")["state"] == "failed"

    ticket = uploads.upload(ticket="job-1")

    assert (ticket["state"], ticket["notices"]) == ("done", [])


def test_cancelling_a_finished_upload_says_that_it_was_stored(uploads: UploadClient) -> None:
    ticket = uploads.cancel(uploads.upload()["ticket"])

    assert (ticket["state"], ticket["notices"]) == ("done", [LATE_CANCEL_NOTICE])


@pytest.mark.parametrize(
    ("after_effect", "expected"),
    [(True, ("done", [LATE_CANCEL_NOTICE], 1)), (False, ("cancelled", [], 0))],
    ids=["stored", "not stored"],
)
def test_cancellation_after_an_unknown_outcome_reports_what_happened(
    app: Flask,
    uploads: UploadClient,
    flickr: ControlClient,
    after_effect: bool,
    expected: tuple[str, list[str], int],
) -> None:
    flickr.add_fault(Fault(kind="drop", operation="upload", after_effect=after_effect))
    uploads.submit(ticket="job-1")
    run_due_attempts(app)

    assert uploads.cancel("job-1")["state"] == "processing"
    run_all_attempts(app)

    ticket = uploads.get_ticket("job-1")
    assert (ticket["state"], ticket["notices"], len(flickr.list_uploads())) == expected
