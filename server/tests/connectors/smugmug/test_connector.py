from collections.abc import Callable
from io import BytesIO

import pytest
from flask import Flask
from PIL import Image

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from tests.support.api_client import AccountClient, LinkAccount
from tests.support.image_files import KEYWORDS_XMP, build_exif, build_image
from tests.support.upload_client import DEFAULT_CONTENT, UploadClient, run_all_attempts

PUBLIC_ALBUM_ID = "smugmug:Alb001"
UNLISTED_ALBUM_ID = "smugmug:Alb002"
PRIVATE_ALBUM_ID = "smugmug:Alb003"


@pytest.fixture
def account(link_account: LinkAccount) -> AccountClient:
    return link_account("smugmug")


@pytest.fixture
def uploader(account: AccountClient) -> UploadClient:
    return UploadClient(account)


@pytest.fixture
def smugmug(get_control: Callable[[str], ControlClient]) -> ControlClient:
    return get_control("smugmug")


@pytest.mark.parametrize(
    ("album_id", "expected_privacy"),
    [(PUBLIC_ALBUM_ID, "public"), (UNLISTED_ALBUM_ID, "unlisted"), (PRIVATE_ALBUM_ID, "private")],
)
def test_photo_takes_the_privacy_of_its_album(
    account: AccountClient, album_id: str, expected_privacy: str
) -> None:
    photos = account.get_json(f"/albums/{album_id}/photos")["items"]

    assert {photo["privacy"] for photo in photos} == {expected_privacy}


def test_album_cover_is_served_through_the_media_route(account: AccountClient) -> None:
    cover_url = account.get_json(f"/albums/{PRIVATE_ALBUM_ID}")["coverUrl"]

    assert max(Image.open(BytesIO(account.get(cover_url).data)).size) == 600


def test_outdated_serial_is_followed_with_a_new_signature(account: AccountClient) -> None:
    assert account.get_json("/photos/smugmug:Img0000-7")["remoteId"] == "Img0000-0"


def test_id_cannot_name_another_endpoint(account: AccountClient) -> None:
    assert account.get("/photos/smugmug:Img0000-0~21sizedetails").status_code == 404


def test_uploaded_text_round_trips_exactly(account: AccountClient, uploader: UploadClient) -> None:
    fields = {
        "title": "Größe 東京 📷 #1+50%",
        "caption": "First line\nSecond: 1 < 2 & <b>not bold</b>",
        "tags": ["New York", "São Paulo"],
    }

    ticket = uploader.upload(**fields)

    photo = account.get_json(f"/photos/{ticket['photoId']}")
    assert {name: photo[name] for name in fields} == fields


def test_keywords_in_the_file_are_kept(account: AccountClient, uploader: UploadClient) -> None:
    ticket = uploader.upload(build_image(xmp=KEYWORDS_XMP), tags=["dusk"])

    assert account.get_json(f"/photos/{ticket['photoId']}")["tags"] == ["dusk", "Harbour"]


def test_original_is_downloaded_unchanged(account: AccountClient, uploader: UploadClient) -> None:
    photo = account.get_json(f"/photos/{uploader.upload()['photoId']}")

    assert account.get(photo["downloadUrl"]).data == DEFAULT_CONTENT


def test_uploads_without_a_destination_share_one_private_album(
    account: AccountClient, uploader: UploadClient
) -> None:
    uploader.upload(build_image(seed=1))
    uploader.upload(build_image(seed=2))

    album = account.get_json("/albums")["items"][-1]

    assert (album["title"], album["privacy"], album["count"]) == (
        "Lightstack Uploads",
        "private",
        2,
    )


def test_concurrent_uploads_share_the_new_default_album(
    app: Flask, uploader: UploadClient, smugmug: ControlClient
) -> None:
    smugmug.add_fault(Fault(kind="delay", operation="create_album", delay_seconds=0.5, count=2))
    tickets = [uploader.submit(build_image(seed=seed)) for seed in (1, 2)]

    run_all_attempts(app)

    assert [uploader.get_ticket(ticket)["state"] for ticket in tickets] == ["done", "done"]


def test_camera_time_is_not_shifted(account: AccountClient, uploader: UploadClient) -> None:
    ticket = uploader.upload(build_image(exif=build_exif()))

    assert account.get_json(f"/photos/{ticket['photoId']}")["takenAt"] == "2023-11-30T16:09:00"


def test_removed_pin_clears_the_imported_location(
    uploader: UploadClient, smugmug: ControlClient
) -> None:
    uploader.upload(build_image(exif=build_exif(location=(39.1, -84.5))), locationMode="none")

    assert smugmug.list_uploads()[0].metadata["lat"] is None


def test_lost_response_is_found_beyond_the_first_page_of_the_album(
    uploader: UploadClient, smugmug: ControlClient
) -> None:
    smugmug.add_fault(Fault(kind="drop", operation="upload", after_effect=True))

    ticket = uploader.upload(destinationId=PRIVATE_ALBUM_ID)

    assert (ticket["state"], ticket["isVerified"]) == ("done", True)
    assert len(smugmug.list_uploads()) == 1


def test_unreadable_hash_leaves_the_upload_done_but_unverified(
    uploader: UploadClient, smugmug: ControlClient
) -> None:
    smugmug.add_fault(Fault(kind="status", operation="get_image"))

    ticket = uploader.upload()

    assert (ticket["state"], ticket["isVerified"]) == ("done", False)


def test_missing_album_fails_without_sending_the_file(
    uploader: UploadClient, smugmug: ControlClient
) -> None:
    ticket = uploader.upload(destinationId="smugmug:Missing")

    assert (ticket["state"], smugmug.get_call_count("upload")) == ("failed", 0)
