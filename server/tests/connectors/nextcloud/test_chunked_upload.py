import pytest

from dev.simulators.control import Fault, Settings
from dev.simulators.logins import EMPTY_LOGIN_ID
from lightstack.connectors.ids import format_id
from lightstack.connectors.nextcloud.chunked_upload import CHUNK_SIZE_BYTES
from tests.support.image_files import build_image
from tests.support.libraries import Library, OpenLibrary

LARGE_PHOTO = build_image() + bytes(CHUNK_SIZE_BYTES)


@pytest.fixture
def library(open_library: OpenLibrary) -> Library:
    return open_library("nextcloud", EMPTY_LOGIN_ID)


@pytest.mark.parametrize(
    ("size_bytes", "expected_chunk_count"),
    [(CHUNK_SIZE_BYTES, 0), (CHUNK_SIZE_BYTES + 1, 2), (2 * CHUNK_SIZE_BYTES, 2)],
)
def test_only_a_file_above_the_chunk_size_is_split(
    library: Library, size_bytes: int, expected_chunk_count: int
) -> None:
    ticket = library.upload(build_image().ljust(size_bytes, b"\0"))

    assert ticket["isVerified"]
    assert library.control.get_call_count("upload_chunk") == expected_chunk_count


def test_the_destination_header_carries_any_name(library: Library) -> None:
    library.upload(LARGE_PHOTO, "Größe 東京 📷 #1+50%.jpg", newAlbumTitles=["São Paulo"])

    assert library.list_titles() == ["Größe 東京 📷 #1+50%"]


def test_a_file_that_appears_during_the_upload_is_not_overwritten(library: Library) -> None:
    library.files.write_file("/photo.jpg", build_image(seed=2))
    # The check before sending misses the file, as if it had been created just afterwards.
    library.control.add_fault(Fault(kind="status", status=404, operation="list_path"))

    library.upload(LARGE_PHOTO, "photo.jpg")

    assert library.list_titles() == ["photo", "photo (2)"]


def test_a_lost_response_to_the_assembly_creates_no_duplicate(library: Library) -> None:
    timeout = Fault(kind="status", status=504, operation="upload_commit", after_effect=True)
    library.control.add_fault(timeout)

    assert library.upload(LARGE_PHOTO)["state"] == "done"
    assert library.list_titles() == ["photo"]


def test_a_refused_upload_deletes_its_chunks(library: Library) -> None:
    library.control.update_settings(Settings(is_quota_full=True))

    assert library.upload(LARGE_PHOTO)["state"] == "failed"
    assert library.control.get_call_count("upload_abort") == 1


def test_a_missing_directory_fails_before_any_chunk_is_sent(library: Library) -> None:
    ticket = library.upload(LARGE_PHOTO, destinationId=format_id("nextcloud", "/Deleted"))

    assert ticket["state"] == "failed"
    assert library.control.get_call_count("upload_chunk") == 0
