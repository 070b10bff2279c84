from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient

from dev.simulators.control import Fault
from dev.simulators.logins import SECONDARY_LOGIN_ID
from lightstack.config import Settings
from tests.support.api_client import read_json
from tests.support.image_files import build_image
from tests.support.libraries import Library, OpenLibrary, Record

PHOTO = build_image()


def add_photo(library: Library, name: str = "coast.jpg", content: bytes = PHOTO) -> Record:
    library.files.write_file(f"/{name}", content)
    [photo] = library.list_photos()
    library.control.clear_call_counts()
    return photo


@pytest.fixture
def cached_url(library: Library) -> str:
    url = str(add_photo(library)["thumbUrl"])
    library.download(url)
    return url


def test_a_cached_thumbnail_needs_no_service_call(library: Library, cached_url: str) -> None:
    library.download(cached_url)

    assert library.control.get_call_counts() == {"thumbnail": 1}


def test_a_cached_thumbnail_needs_the_bearer_token(client: FlaskClient, cached_url: str) -> None:
    assert client.get(cached_url).status_code == 401


def test_another_account_cannot_read_a_cached_thumbnail(
    open_library: OpenLibrary, cached_url: str
) -> None:
    other_account = open_library("dropbox", SECONDARY_LOGIN_ID).account

    assert other_account.get(cached_url).status_code == 401
    assert other_account.get(cached_url, account=other_account.id).status_code == 404


def test_a_matching_etag_gets_304(library: Library, cached_url: str) -> None:
    with library.account.get(cached_url) as response:
        headers = {"If-None-Match": response.headers["ETag"]}

    with library.account.send("GET", cached_url, headers=headers) as response:
        assert response.status_code == 304


def test_only_the_device_may_keep_a_thumbnail(library: Library, cached_url: str) -> None:
    with library.account.get(cached_url) as response:
        assert response.cache_control.private
        assert response.cache_control.immutable


def test_an_outdated_url_is_not_cacheable(library: Library) -> None:
    with library.account.get(add_photo(library)["thumbUrl"], version="outdated") as response:
        assert (response.status_code, response.cache_control.no_store) == (200, True)


def test_concurrent_requests_share_one_service_call(library: Library) -> None:
    url = add_photo(library)["thumbUrl"]
    library.control.add_fault(Fault(kind="delay", operation="thumbnail", delay_seconds=0.2))

    with ThreadPoolExecutor(8) as executor:
        contents = set(executor.map(library.download, [url] * 8))

    assert len(contents) == 1
    assert library.control.get_call_count("thumbnail") == 1


def test_a_failure_is_not_cached(library: Library) -> None:
    url = add_photo(library)["thumbUrl"]
    library.control.add_fault(Fault(kind="drop", operation="thumbnail"))

    assert library.account.get(url).status_code == 503
    assert library.download_image(url).size == (96, 64)


def test_renditions_of_a_heic_share_one_download(library: Library) -> None:
    photo = add_photo(library, "coast.heic", build_image("HEIF", size=(800, 400)))

    sizes = [library.download_image(photo[field]).size for field in ("thumbUrl", "largeUrl")]

    assert sizes == [(640, 320), (800, 400)]
    assert library.control.get_call_count("download") == 1


def test_a_file_that_cannot_be_decoded_is_not_found(library: Library) -> None:
    photo = add_photo(library, content=b"not an image")

    assert read_json(library.account.get(photo["thumbUrl"]), 404)["code"] == "not_found"


def test_the_original_is_served_unchanged_with_its_type(library: Library) -> None:
    content = build_image("PNG")
    details = library.get_details(add_photo(library, "coast.png", content)["id"])

    with library.account.get(details["downloadUrl"]) as response:
        assert (response.data, response.mimetype) == (content, "image/png")


def test_an_unlisted_size_is_not_found(library: Library, cached_url: str) -> None:
    assert library.account.get(cached_url.replace("/640?", "/641?")).status_code == 404


@pytest.mark.usefixtures("cached_url")
def test_removing_the_account_empties_its_cache(library: Library, settings: Settings) -> None:
    library.account.send("DELETE", f"/accounts/{library.account.id}")

    assert list(settings.media_cache_directory.iterdir()) == []
