from dev.simulators.logins import EMPTY_LOGIN_ID
from tests.support.image_files import build_image
from tests.support.libraries import OpenLibrary


def test_an_emoji_in_a_file_name_is_replaced_with_a_notice(open_library: OpenLibrary) -> None:
    library = open_library("dropbox", EMPTY_LOGIN_ID)

    ticket = library.upload(build_image(), "Beach 📷.jpg")

    assert (ticket["state"], ticket["notices"]) == ("done", ["Saved as “Beach _.jpg”."])


def test_an_emoji_in_a_new_directory_name_is_replaced(open_library: OpenLibrary) -> None:
    library = open_library("dropbox", EMPTY_LOGIN_ID)

    library.upload(build_image(), newAlbumTitles=["Bali 🌴"])

    assert [album["title"] for album in library.list_albums()] == ["Bali _"]
