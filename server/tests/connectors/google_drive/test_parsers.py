from collections.abc import Callable
from functools import partial
from pathlib import Path

import pytest

from lightstack.connectors import errors
from lightstack.connectors.google_drive import parsers
from lightstack.connectors.google_drive.client import quote_query_value, raise_for_error
from lightstack.connectors.http import JsonObject
from lightstack.connectors.identity import Credentials
from lightstack.connectors.records import Coordinates
from lightstack.connectors.storage import RemoteDirectory, RemoteFile, RemovedDirectory, RemovedFile
from tests.support.responses import build_response
from tests.support.service_examples import load_example

LoadExample = Callable[[str], JsonObject]


@pytest.fixture
def load(external_fixtures_directory: Path) -> LoadExample:
    return partial(load_example, external_fixtures_directory, "google-drive")


def test_the_about_example_gives_an_identity(load: LoadExample) -> None:
    identity = parsers.parse_identity(load("about"), Credentials(access_token="token"))

    assert (identity.remote_user_id, identity.display_name) == (
        "01234567890123456789",
        "Example User",
    )


def test_the_listing_example_gives_the_displayed_size_and_local_time(load: LoadExample) -> None:
    [file] = parsers.parse_file_list(load("files_list"))

    assert isinstance(file, RemoteFile)
    assert (file.width, file.height, str(file.taken_at)) == (3024, 4032, "2024-06-01 12:15:30")
    assert (file.directory_id, file.location) == ("example-folder-id", Coordinates(48.8584, 2.2945))


def test_the_empty_page_example_has_no_changes(load: LoadExample) -> None:
    assert parsers.parse_file_list(load("files_list_empty_page")) == []


@pytest.mark.parametrize(
    ("name", "expected_type"),
    [
        ("error_rate_limit", errors.RateLimitedError),
        ("error_user_rate_limit", errors.RateLimitedError),
        ("error_access_not_configured", errors.ServiceMisconfiguredError),
    ],
)
def test_an_error_example_maps_to_its_connector_error(
    load: LoadExample, name: str, expected_type: type[Exception]
) -> None:
    with pytest.raises(expected_type):
        raise_for_error(build_response(403, load(name)))


@pytest.mark.parametrize(
    "change",
    [
        {"removed": True},
        {"file": {"mimeType": "image/jpeg", "ownedByMe": True, "trashed": True}},
        {"file": {"mimeType": "image/jpeg", "ownedByMe": False}},
    ],
    ids=["deleted", "trashed", "shared-with-the-user"],
)
def test_a_change_outside_the_listing_is_a_removal(change: JsonObject) -> None:
    changes = parsers.parse_change_list({"changes": [{"fileId": "a", **change}]})

    assert changes == [RemovedFile("a"), RemovedDirectory("a")]


def test_the_generated_ids_example_gives_an_id(load: LoadExample) -> None:
    body = load("generate_ids")

    assert parsers.parse_generated_id(body) in body["ids"]


def test_another_owners_directory_stays_because_it_can_hold_own_photos() -> None:
    item = {"id": "a", "name": "Trips", "mimeType": parsers.DIRECTORY_MIME_TYPE, "ownedByMe": False}

    changes = parsers.parse_change_list({"changes": [{"fileId": "a", "file": item}]})

    assert changes == [RemoteDirectory(remote_id="a", parent_id="root", name="Trips")]


def test_a_name_cannot_end_its_query_literal() -> None:
    assert quote_query_value("a\\' or 'b") == "'a\\\\\\' or \\'b'"
