from datetime import timedelta

import pytest
from flask import Flask

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from lightstack.config import Settings
from lightstack.database import get_current_time
from lightstack.uploads.processing import MAX_ATTEMPT_COUNT, compute_retry_delay_seconds
from tests.support.api_client import AccountClient, LinkAccount, read_json
from tests.support.upload_client import (
    UploadClient,
    load_only_upload,
    run_all_attempts,
    run_due_attempts,
)


@pytest.mark.parametrize("after_effect", [True, False], ids=["stored", "not stored"])
@pytest.mark.parametrize("kind", ["status", "drop", "malformed"])
def test_unknown_outcome_ends_with_one_photo(
    uploads: UploadClient, flickr: ControlClient, kind: str, after_effect: bool
) -> None:
    fault = {"kind": kind, "status": 504, "operation": "upload", "afterEffect": after_effect}
    flickr.add_fault(Fault.model_validate(fault))

    ticket = uploads.upload()

    assert ticket["state"] == "done"
    assert [item.metadata["remoteId"] for item in flickr.list_uploads()] == [ticket["remoteId"]]


def test_another_upload_of_the_same_file_is_not_mistaken_for_this_one(
    uploads: UploadClient, flickr: ControlClient
) -> None:
    first_ticket = uploads.upload()
    flickr.add_fault(Fault(kind="drop", operation="upload"))

    assert uploads.upload()["remoteId"] not in (None, first_ticket["remoteId"])


def test_failed_lookup_does_not_cause_a_resend(
    uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="drop", operation="upload", after_effect=True))
    flickr.add_fault(Fault(kind="status", operation="flickr.people.getPhotos", count=2))

    assert uploads.upload()["state"] == "done"
    assert flickr.get_call_count("upload") == 1


def test_completed_steps_are_not_repeated(uploads: UploadClient, flickr: ControlClient) -> None:
    flickr.add_fault(Fault(kind="status", operation="flickr.photos.setTags"))

    uploads.upload(lat=48.85, lon=2.29)

    assert flickr.get_call_counts() == {
        "upload": 1,
        "flickr.photos.geo.setLocation": 1,
        "flickr.photos.setTags": 2,
    }


def test_retry_waits_for_its_delay(
    app: Flask, uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="status", operation="upload"))
    uploads.submit()

    assert [run_due_attempts(app), run_due_attempts(app)] == [1, 0]


def test_retry_delay_doubles_up_to_15_minutes(app: Flask) -> None:
    with app.app_context():
        delays = [compute_retry_delay_seconds(count) for count in (1, 2, 3, MAX_ATTEMPT_COUNT)]

    assert delays == [10, 20, 40, 900]


def test_rate_limit_delays_without_counting_an_attempt(
    app: Flask, uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="rate_limit", operation="upload"))
    uploads.submit()
    started_at = get_current_time()

    run_due_attempts(app)

    upload = load_only_upload(app)
    assert upload.attempt_count == 0
    assert upload.next_attempt_at >= started_at + timedelta(seconds=60)


def test_persistent_outage_fails_the_upload(
    uploads: UploadClient, flickr: ControlClient, settings: Settings
) -> None:
    flickr.add_fault(Fault(kind="status", operation="upload", count=None))

    ticket = uploads.upload()

    assert ticket["error"] == "Flickr couldn't take this photo. Try again later."
    assert flickr.get_call_count("upload") == MAX_ATTEMPT_COUNT
    assert list(settings.upload_directory.iterdir()) == []


def test_outage_leaves_the_account_active(
    app: Flask, uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="status", status=502, operation="upload"))
    uploads.submit()

    run_due_attempts(app)

    assert uploads.post().status_code == 200


def test_expired_account_pauses_only_its_own_uploads(
    app: Flask, uploads: UploadClient, link_account: LinkAccount, flickr: ControlClient
) -> None:
    other_uploads = UploadClient(link_account("flickr", SECONDARY_LOGIN_ID))
    ticket, other_ticket = uploads.submit(), other_uploads.submit()
    flickr.expire_tokens(PRIMARY_LOGIN_ID)

    run_all_attempts(app)

    assert uploads.get_ticket(ticket)["state"] == "processing"
    assert read_json(uploads.post(), 401)["code"] == "account_revoked"
    assert other_uploads.get_ticket(other_ticket)["state"] == "done"


def test_upload_resumes_after_a_new_sign_in(
    app: Flask, uploads: UploadClient, link_account: LinkAccount, flickr: ControlClient
) -> None:
    ticket = uploads.submit()
    flickr.revoke_tokens(PRIMARY_LOGIN_ID)
    run_all_attempts(app)

    relinked_account = link_account(same_device_as=uploads.account)
    run_all_attempts(app)

    assert UploadClient(relinked_account).get_ticket(ticket)["state"] == "done"


def test_removed_account_receives_nothing(
    app: Flask, uploads: UploadClient, owner: AccountClient, flickr: ControlClient
) -> None:
    uploads.submit()

    assert owner.send("DELETE", f"/accounts/{owner.id}").status_code == 204
    run_all_attempts(app)

    assert flickr.list_uploads() == []


def test_removing_an_account_deletes_only_its_staged_files(
    uploads: UploadClient, owner: AccountClient, link_account: LinkAccount, settings: Settings
) -> None:
    UploadClient(link_account("flickr", SECONDARY_LOGIN_ID)).submit()
    other_paths = list(settings.upload_directory.iterdir())
    uploads.submit()

    owner.send("DELETE", f"/accounts/{owner.id}")

    assert list(settings.upload_directory.iterdir()) == other_paths


def test_missing_staged_file_fails_so_that_the_app_resends(
    app: Flask, uploads: UploadClient, settings: Settings
) -> None:
    ticket = uploads.submit()
    next(settings.upload_directory.iterdir()).unlink()

    run_all_attempts(app)

    assert uploads.get_ticket(ticket)["error"].startswith("The server lost its copy")
