import pytest

from dev.simulators.control import Fault, Settings
from dev.simulators.logins import EMPTY_LOGIN_ID
from tests.support.image_files import build_image
from tests.support.libraries import Library, OpenLibrary

PHOTO = build_image()


@pytest.fixture
def library(open_library: OpenLibrary) -> Library:
    return open_library("google_drive", EMPTY_LOGIN_ID)


def test_a_retry_finds_a_copy_that_the_name_search_misses(library: Library) -> None:
    library.control.add_fault(Fault(kind="drop", operation="upload", after_effect=True))
    first_attempt = library.attempt_upload(PHOTO)
    library.files.move_path("/IMG_1.jpg", "/renamed.jpg")

    assert library.finish_upload(first_attempt)["state"] == "done"
    assert library.list_titles() == ["renamed"]


def test_a_taken_name_is_found_after_an_empty_search_page(library: Library) -> None:
    library.files.write_file("/coast.jpg", build_image(seed=2))
    library.control.update_settings(Settings(has_short_pages=True))

    library.upload(PHOTO, "coast.jpg")

    assert library.list_titles() == ["coast", "coast (2)"]
