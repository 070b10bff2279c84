import hashlib

import pytest

from dev.simulators.control import Fault, Settings
from tests.contract.services import refreshing_services, select_services, upload_services
from tests.support.api_client import read_json
from tests.support.image_files import build_image
from tests.support.libraries import Library
from tests.support.upload_client import UploadClient, run_due_attempts

PHOTO = build_image(seed=1)
OTHER_PHOTO = build_image(seed=2)

# SmugMug's storage is unlimited, so it has no quota error.
limited_services = select_services(
    lambda connector: connector.info.capabilities.upload and connector.info.service != "smugmug"
)
# `tests/connectors/dropbox` covers the one service that refuses emoji.
emoji_services = select_services(
    lambda connector: connector.info.capabilities.upload and connector.info.service != "dropbox"
)


def list_stored_hashes(library: Library) -> list[str]:
    return [upload.sha256 for upload in library.control.list_uploads()]


def compute_hashes(*contents: bytes) -> list[str]:
    return [hashlib.sha256(content).hexdigest() for content in contents]


@upload_services
def test_an_upload_stores_the_original_bytes(library: Library) -> None:
    ticket = library.upload(PHOTO)

    assert ticket["state"] == "done"
    assert list_stored_hashes(library) == compute_hashes(PHOTO)


@upload_services
def test_an_upload_is_listed_under_its_ticket_id(empty_library: Library) -> None:
    ticket = empty_library.upload(PHOTO)

    assert [photo["id"] for photo in empty_library.list_photos()] == [ticket["photoId"]]


@upload_services
@pytest.mark.parametrize("title", ["Größe 東京 #1+50%", "it's a&b; (c)=d, 100%25"])
def test_an_unusual_name_round_trips(library: Library, title: str) -> None:
    ticket = library.upload(PHOTO, f"{title}.jpg", title=title)

    details = library.get_details(ticket["photoId"])
    assert details["title"] == title
    assert library.download_image(details["thumbUrl"]).format == "JPEG"


@emoji_services
def test_a_name_with_an_emoji_round_trips(library: Library) -> None:
    ticket = library.upload(PHOTO, "Beach 📷.jpg", title="Beach 📷")

    assert library.get_details(ticket["photoId"])["title"] == "Beach 📷"


@upload_services
@pytest.mark.parametrize("kind", ["drop", "status"])
def test_a_retry_after_a_lost_response_stores_one_copy(library: Library, kind: str) -> None:
    fault = {"kind": kind, "status": 504, "operation": "upload", "after_effect": True}
    library.control.add_fault(Fault.model_validate(fault))

    first_attempt = library.attempt_upload(PHOTO)
    ticket = library.finish_upload(first_attempt)

    assert (first_attempt["state"], ticket["state"]) == ("processing", "done")
    assert list_stored_hashes(library) == compute_hashes(PHOTO)


@upload_services
def test_a_taken_name_overwrites_nothing(empty_library: Library) -> None:
    tickets = [empty_library.upload(content, "same.jpg") for content in (PHOTO, OTHER_PHOTO)]

    listed_ids = {photo["id"] for photo in empty_library.list_photos()}
    assert listed_ids == {ticket["photoId"] for ticket in tickets}
    assert len(listed_ids) == 2
    assert list_stored_hashes(empty_library) == compute_hashes(PHOTO, OTHER_PHOTO)


@upload_services
def test_a_rate_limited_upload_waits_and_then_finishes(library: Library) -> None:
    library.control.add_fault(Fault(kind="rate_limit", operation="upload", retry_after_seconds=600))

    ticket = library.attempt_upload(PHOTO)

    assert (ticket["state"], run_due_attempts(library.app)) == ("processing", 0)
    assert library.finish_upload(ticket)["state"] == "done"


@limited_services
def test_a_full_quota_fails_at_once_with_a_message(library: Library) -> None:
    library.control.update_settings(Settings(is_quota_full=True))

    ticket = library.attempt_upload(PHOTO)

    assert ticket["state"] == "failed"
    assert "space" in ticket["error"] or "limit" in ticket["error"]
    assert list_stored_hashes(library) == []


@select_services(lambda connector: connector.info.capabilities.upload is None)
def test_an_undeclared_upload_is_refused(library: Library) -> None:
    assert read_json(UploadClient(library.account).post(PHOTO), 400)["code"] == "unsupported"


@refreshing_services
def test_an_upload_refreshes_an_expired_token(library: Library) -> None:
    library.control.expire_tokens(library.login_id)

    assert library.attempt_upload(PHOTO)["state"] == "done"
