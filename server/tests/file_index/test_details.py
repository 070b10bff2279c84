from dev.simulators.logins import SECONDARY_LOGIN_ID
from tests.support.image_files import build_exif, build_image
from tests.support.libraries import Library, OpenLibrary, Record

GEOTAGGED_PHOTO = build_image(exif=build_exif(location=(51.48, -0.5)))


def add_photo(library: Library, content: bytes) -> Record:
    library.files.write_file("/Trips/coast.jpg", content)
    return library.list_photos()[0]


def test_details_come_from_the_file(library: Library) -> None:
    details = library.get_details(add_photo(library, GEOTAGGED_PHOTO)["id"])

    assert (details["takenAt"], details["lat"], details["lon"]) == (
        "2023-11-30T16:09:00",
        51.48,
        -0.5,
    )
    assert details["camera"]["model"] == "Test Camera"
    assert [album["title"] for album in details["albums"]] == ["Trips"]


def test_a_listing_keeps_what_the_details_read_across_a_full_scan(library: Library) -> None:
    library.get_details(add_photo(library, GEOTAGGED_PHOTO)["id"])
    library.files.expire_cursors()

    [photo] = library.list_photos()

    assert (photo["width"], photo["height"], photo["lat"]) == (96, 64, 51.48)


def test_new_content_discards_what_the_details_read(library: Library) -> None:
    library.get_details(add_photo(library, GEOTAGGED_PHOTO)["id"])

    photo = add_photo(library, build_image(seed=2))

    assert (photo["takenAt"], photo["lat"]) == (None, None)


def test_a_damaged_file_still_has_details(library: Library) -> None:
    details = library.get_details(add_photo(library, b"not an image")["id"])

    assert (details["title"], details["camera"]["model"]) == ("coast", None)


def test_another_account_cannot_read_the_details(
    library: Library, open_library: OpenLibrary
) -> None:
    photo = add_photo(library, GEOTAGGED_PHOTO)
    other_library = open_library("dropbox", SECONDARY_LOGIN_ID)
    other_library.refresh()

    assert other_library.account.get(f"/photos/{photo['id']}").status_code == 404


def test_the_root_directory_is_named_after_the_service(library: Library) -> None:
    library.files.write_file("/coast.jpg", GEOTAGGED_PHOTO)

    assert [album["title"] for album in library.list_albums()] == ["Dropbox"]
