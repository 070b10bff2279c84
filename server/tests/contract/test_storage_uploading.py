import hashlib

from dev.simulators.control import Fault
from tests.contract.services import storage_services
from tests.support.image_files import build_image
from tests.support.libraries import Library

pytestmark = storage_services

PHOTO = build_image(seed=1)
# Above every service's chunk size and Box's minimum for an upload session.
LARGE_FILE_BYTES = 21 * 1024 * 1024 + 17


def test_an_upload_is_verified_by_the_service_hash(library: Library) -> None:
    assert library.upload(PHOTO)["isVerified"]


def test_a_large_file_arrives_intact(library: Library) -> None:
    content = PHOTO + hashlib.shake_128(b"seed").digest(LARGE_FILE_BYTES)

    ticket = library.upload(content)

    assert ticket["state"] == "done"
    stored_hashes = [upload.sha256 for upload in library.control.list_uploads()]
    assert stored_hashes == [hashlib.sha256(content).hexdigest()]


def test_an_upload_is_listed_first_without_a_sync(library: Library) -> None:
    photo_count = len(library.list_photos())
    ticket = library.upload(PHOTO)

    page = library.account.get_json("/photos", tab="photos")

    assert (page["items"][0]["id"], page["items"][0]["width"]) == (ticket["photoId"], 96)
    assert (page["totalCount"], page["isSyncing"]) == (photo_count + 1, False)


def test_an_upload_goes_to_the_chosen_directory(library: Library) -> None:
    album = next(album for album in library.list_albums() if album["title"] == "Weekends")

    ticket = library.upload(PHOTO, destinationId=album["id"])

    library.refresh()
    assert library.list_all(f"/albums/{album['id']}/photos")[0]["id"] == ticket["photoId"]


def test_uploads_to_a_new_title_share_one_directory(empty_library: Library) -> None:
    for seed in (1, 2):
        titles = ["Night: Walks"]
        empty_library.upload(build_image(seed=seed), f"{seed}.jpg", newAlbumTitles=titles)

    albums = empty_library.list_albums()
    assert [(album["title"], album["count"]) for album in albums] == [("Night_ Walks", 2)]


def test_a_common_name_never_runs_out_of_alternatives(empty_library: Library) -> None:
    tickets = [empty_library.upload(build_image(seed=seed), "image.jpg") for seed in range(4)]

    assert len(set(empty_library.list_titles())) == 4
    assert tickets[1]["notices"] == ["Saved as “image (2).jpg”."]


def test_a_retry_finds_the_copy_under_its_alternative_name(empty_library: Library) -> None:
    empty_library.files.write_file("/image.jpg", build_image(seed=2))
    lost_response = Fault(kind="drop", operation="upload", after_effect=True, count=2)
    empty_library.control.add_fault(lost_response)

    assert empty_library.upload(PHOTO, "image.jpg")["state"] == "done"
    assert empty_library.list_titles() == ["image", "image (2)"]
