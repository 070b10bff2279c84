import pytest
from flask import Flask

from dev.simulators.control import Fault
from dev.simulators.control import Settings as SimulatorSettings
from dev.simulators.control_client import ControlClient
from tests.support.api_client import LinkAccount
from tests.support.image_files import build_image
from tests.support.upload_client import UploadClient, run_all_attempts

CREATE_ALBUM = "flickr.photosets.create"


def upload_batch(app: Flask, uploads: UploadClient, photo_count: int) -> None:
    for index in range(photo_count):
        content, name = build_image(seed=index), f"IMG_{index}.jpg"
        uploads.submit(content, fileName=name, batchId="batch-1", newAlbumTitles=["Harbour"])
    run_all_attempts(app)


def list_album_ids(flickr: ControlClient) -> list[object]:
    return [upload.metadata["albumIds"] for upload in flickr.list_uploads()]


def test_photo_joins_existing_album(uploads: UploadClient, flickr: ControlClient) -> None:
    uploads.upload(albumIds=["flickr:10000001@N01-72177720300000001"])

    assert list_album_ids(flickr) == [["72177720300000001"]]


def test_concurrent_batch_creates_one_album(
    app: Flask, uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.update_settings(SimulatorSettings(latency_seconds=0.05))

    upload_batch(app, uploads, 20)

    album_ids = list_album_ids(flickr)
    assert album_ids[0] != []
    assert album_ids == [album_ids[0]] * 20
    assert flickr.get_call_count(CREATE_ALBUM) == 1


@pytest.mark.parametrize(("after_effect", "expected_call_count"), [(True, 1), (False, 2)])
def test_lost_response_still_gives_one_album(
    app: Flask,
    uploads: UploadClient,
    flickr: ControlClient,
    after_effect: bool,
    expected_call_count: int,
) -> None:
    flickr.add_fault(Fault(kind="drop", operation=CREATE_ALBUM, after_effect=after_effect))

    upload_batch(app, uploads, 4)

    album_ids = list_album_ids(flickr)
    assert album_ids[0] != []
    assert album_ids == [album_ids[0]] * 4
    assert flickr.get_call_count(CREATE_ALBUM) == expected_call_count


def test_album_is_created_after_its_intended_first_photo_was_deleted(
    app: Flask, uploads: UploadClient, flickr: ControlClient
) -> None:
    flickr.add_fault(Fault(kind="drop", operation=CREATE_ALBUM))
    flickr.add_fault(Fault(kind="api_error", code=1, operation="flickr.photos.getAllContexts"))

    upload_batch(app, uploads, 1)

    assert list_album_ids(flickr) != [[]]


def test_each_batch_gets_its_own_album(uploads: UploadClient, flickr: ControlClient) -> None:
    uploads.upload(batchId="batch-1", newAlbumTitles=["Harbour"])
    uploads.upload(batchId="batch-2", newAlbumTitles=["Harbour"])

    assert flickr.get_call_count(CREATE_ALBUM) == 2


def test_batch_shares_one_new_directory(app: Flask, link_account: LinkAccount) -> None:
    account = link_account("nextcloud")

    upload_batch(app, UploadClient(account), 5)

    albums = account.get_json("/albums")["items"]
    assert [(album["title"], album["count"]) for album in albums] == [("Harbour", 5)]


def test_missing_album_leaves_a_notice(uploads: UploadClient) -> None:
    ticket = uploads.upload(albumIds=["flickr:10000001@N01-1"])

    assert ticket["state"] == "done"
    assert ticket["notices"] == ["The photo wasn't added to an album. That album no longer exists."]


def test_refused_group_does_not_stop_the_next(uploads: UploadClient, flickr: ControlClient) -> None:
    ticket = uploads.upload(groupIds=["flickr:3000004@N20", "flickr:3000001@N20"])

    assert flickr.list_uploads()[0].metadata["groupIds"] == ["3000001@N20"]
    assert ticket["notices"][0].startswith("The photo wasn't added to a group.")


def test_moderated_group_leaves_a_notice(uploads: UploadClient) -> None:
    ticket = uploads.upload(groupIds=["flickr:3000003@N20"])

    assert "moderator" in ticket["notices"][0]
