import pytest

from dev.simulators.control import Fault
from dev.simulators.logins import SECONDARY_LOGIN_ID
from tests.contract.services import CONNECTORS, every_service, select_services
from tests.support.api_client import read_json
from tests.support.libraries import Library, OpenLibrary

album_services = select_services(lambda connector: "albums" in connector.info.capabilities.tabs)


@every_service
def test_paging_reaches_every_photo_once(open_library: OpenLibrary, service: str) -> None:
    library = open_library(service, SECONDARY_LOGIN_ID)
    expected_ids = [photo["id"] for photo in library.list_photos()]
    page_size = len(expected_ids) // 3

    paged_ids = [photo["id"] for photo in library.list_photos(per_page=page_size)]

    assert paged_ids == expected_ids
    assert len(set(paged_ids)) == len(paged_ids) > page_size


@every_service
def test_an_empty_account_has_one_empty_page(empty_library: Library) -> None:
    page = read_json(empty_library.refresh())

    assert (page["items"], page["nextPageToken"], page["isSyncing"]) == ([], None, False)


@every_service
def test_a_malformed_page_token_is_refused(library: Library) -> None:
    response = library.account.get("/photos", tab="photos", page="not a token")

    assert "page" in read_json(response, 422)["fieldErrors"]


@every_service
def test_details_describe_the_listed_photo(library: Library) -> None:
    photo = read_json(library.refresh())["items"][0]

    details = library.get_details(photo["id"])

    assert (details["id"], details["title"], details["isOwn"]) == (
        photo["id"],
        photo["title"],
        True,
    )


@every_service
def test_the_download_url_serves_an_image(library: Library) -> None:
    details = library.get_details(read_json(library.refresh())["items"][0]["id"])

    assert library.download_image(details["downloadUrl"]).format == "JPEG"


@every_service
def test_an_unknown_photo_is_not_found(library: Library, service: str) -> None:
    response = library.account.get(f"/photos/{service}:999999999")

    assert read_json(response, 404)["code"] == "not_found"


@every_service
@pytest.mark.parametrize("url_field", ["thumbUrl", "largeUrl"])
def test_an_image_url_serves_a_bounded_jpeg(library: Library, url_field: str) -> None:
    photo = read_json(library.refresh())["items"][0]

    image = library.download_image(photo[url_field])

    assert image.format == "JPEG"
    assert max(image.size) <= 2048


@album_services
def test_an_album_lists_as_many_photos_as_it_counts(library: Library) -> None:
    album = next(album for album in library.list_albums() if album["count"])

    photos = library.list_all(f"/albums/{album['id']}/photos", per_page=album["count"] // 2 + 1)

    assert len({photo["id"] for photo in photos}) == album["count"]


@every_service
def test_a_rate_limit_is_passed_on_with_a_retry_delay(library: Library) -> None:
    library.control.add_fault(Fault(kind="rate_limit", retry_after_seconds=40, count=None))

    response = library.refresh()

    assert read_json(response, 429)["code"] == "rate_limited"
    assert int(response.headers["Retry-After"]) >= 30


@every_service
@pytest.mark.parametrize("kind", ["status", "malformed", "drop"])
def test_an_outage_is_reported_and_leaves_the_account_active(library: Library, kind: str) -> None:
    library.control.add_fault(Fault.model_validate({"kind": kind, "count": None}))

    assert read_json(library.refresh(), 503)["code"] == "service_unavailable"
    assert library.get_status() == "active"


@select_services(lambda connector: not connector.info.capabilities.edit)
def test_undeclared_editing_is_refused(library: Library, service: str) -> None:
    response = library.account.send("PATCH", f"/photos/{service}:1", json={"title": "New"})

    assert read_json(response, 400)["code"] == "unsupported"


@select_services(lambda connector: not connector.info.capabilities.favourite)
def test_undeclared_favouriting_is_refused(library: Library, service: str) -> None:
    response = library.account.send("PUT", f"/photos/{service}:1/favourite")

    assert read_json(response, 400)["code"] == "unsupported"


@select_services(lambda connector: not connector.info.capabilities.public_browsing)
@pytest.mark.parametrize("path", ["/photos?owner={person_id}", "/people/{person_id}"])
def test_undeclared_browsing_of_other_people_is_refused(
    library: Library, service: str, path: str
) -> None:
    response = library.account.get(path.format(person_id=f"{service}:1"))

    assert read_json(response, 400)["code"] == "unsupported"


@every_service
def test_a_list_is_served_exactly_when_it_is_declared(library: Library, service: str) -> None:
    capabilities = CONNECTORS[service].info.capabilities
    declarations = {
        "/albums": "albums" in capabilities.tabs,
        "/photos?tab=favourites": "favourites" in capabilities.tabs,
        "/contacts": "contacts" in capabilities.tabs,
        "/photos?tab=contacts": "contacts" in capabilities.tabs,
        "/groups": "groups" in capabilities.tabs,
        "/groups?q=bridge": "groups" in capabilities.tabs,
        "/photos?added_before=2026-01-01T00:00:00Z": capabilities.month_jump,
        "/photos?tab=explore": capabilities.public_browsing,
        "/search?q=bridge": capabilities.search,
    }

    statuses = {path: library.account.get(path).status_code for path in declarations}

    assert statuses == {
        path: 200 if is_declared else 400 for path, is_declared in declarations.items()
    }
