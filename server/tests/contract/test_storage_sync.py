import pytest

from dev.simulators.control import Settings
from dev.simulators.logins import PRIMARY_LOGIN_ID
from dev.simulators.storage.seed import PHOTO_COUNTS
from tests.contract.services import storage_services
from tests.support.api_client import read_json
from tests.support.image_files import build_image
from tests.support.libraries import Library

pytestmark = storage_services

PHOTO = build_image()


@pytest.fixture
def synced_library(empty_library: Library) -> Library:
    for path in ("/Trips/coast.jpg", "/Trips/2026/peak.jpg", "/Trips 2/lake.jpg"):
        empty_library.files.write_file(path, PHOTO)
    assert empty_library.list_titles() == ["coast", "lake", "peak"]
    return empty_library


def count_album_photos(library: Library) -> dict[str, int]:
    return {album["title"]: album["count"] for album in library.list_albums()}


def test_short_and_empty_pages_do_not_end_the_first_sync(library: Library) -> None:
    library.control.update_settings(Settings(has_short_pages=True))

    assert len(library.list_photos()) == sum(PHOTO_COUNTS[PRIMARY_LOGIN_ID].values())


def test_photos_are_listed_newest_first(library: Library) -> None:
    added_times = [photo["addedAt"] for photo in library.list_photos(per_page=7)]

    assert added_times == sorted(added_times, reverse=True)


def test_directories_that_hold_photos_are_the_albums(library: Library) -> None:
    expected_counts = {"Camera Uploads": 32, "Prints": 6, "Trips": 8, "Weekends": 14}

    assert count_album_photos(library) == expected_counts


def test_an_added_file_appears(synced_library: Library) -> None:
    synced_library.files.write_file("/New/Größe 東京 📷 #1+50%.jpg", PHOTO)

    assert "Größe 東京 📷 #1+50%" in synced_library.list_titles()


def test_a_deleted_file_disappears(synced_library: Library) -> None:
    synced_library.files.delete_path("/Trips/coast.jpg")

    assert synced_library.list_titles() == ["lake", "peak"]


def test_a_deleted_directory_takes_only_its_descendants(synced_library: Library) -> None:
    synced_library.files.delete_path("/Trips")

    assert synced_library.list_titles() == ["lake"]


def test_a_moved_file_changes_album(synced_library: Library) -> None:
    synced_library.files.move_path("/Trips/coast.jpg", "/Trips 2/coast.jpg")

    assert count_album_photos(synced_library) == {"2026": 1, "Trips 2": 2}


def test_a_renamed_directory_keeps_its_photos_readable(synced_library: Library) -> None:
    synced_library.files.move_path("/Trips", "/Archive/Journeys")

    assert count_album_photos(synced_library) == {"2026": 1, "Journeys": 1, "Trips 2": 1}
    for photo in synced_library.list_photos():
        download_url = synced_library.get_details(photo["id"])["downloadUrl"]
        assert synced_library.download(download_url) == PHOTO


def test_a_directory_moved_out_survives_the_deletion_of_its_parent(synced_library: Library) -> None:
    synced_library.files.move_path("/Trips/2026", "/2026")
    synced_library.files.delete_path("/Trips")

    assert synced_library.list_titles() == ["lake", "peak"]


def test_a_file_renamed_to_another_type_disappears(synced_library: Library) -> None:
    synced_library.files.move_path("/Trips/coast.jpg", "/Trips/coast.bak")

    assert synced_library.list_titles() == ["lake", "peak"]


def test_replaced_content_gets_a_new_thumbnail(synced_library: Library) -> None:
    for photo in synced_library.list_photos():
        synced_library.download(photo["thumbUrl"])

    synced_library.files.write_file("/Trips/coast.jpg", build_image(size=(40, 80)))

    photo = next(photo for photo in synced_library.list_photos() if photo["title"] == "coast")
    assert synced_library.download_image(photo["thumbUrl"]).size == (40, 80)


def test_an_expired_cursor_is_repaired_by_a_full_scan(synced_library: Library) -> None:
    synced_library.files.delete_path("/Trips/coast.jpg")
    synced_library.files.write_file("/dune.jpg", PHOTO)
    synced_library.files.expire_cursors()

    assert synced_library.list_titles() == ["dune", "lake", "peak"]


def test_the_large_rendition_of_a_panorama_is_bounded(empty_library: Library) -> None:
    empty_library.files.write_file("/panorama.jpg", build_image(size=(5000, 100)))

    [photo] = empty_library.list_photos()

    assert empty_library.download_image(photo["largeUrl"]).width == 2048


def test_a_revoked_grant_stops_an_existing_index_from_being_served(synced_library: Library) -> None:
    synced_library.control.revoke_tokens(synced_library.login_id)

    assert read_json(synced_library.refresh(), 401)["code"] == "account_revoked"
