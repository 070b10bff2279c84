from collections.abc import Callable
from datetime import UTC, datetime
from functools import partial
from pathlib import Path

import pytest

from lightstack.connectors import errors
from lightstack.connectors.box import parsers
from lightstack.connectors.box.client import raise_for_error
from lightstack.connectors.directory_scan import ScanCursor
from lightstack.connectors.http import JsonObject
from lightstack.connectors.identity import Credentials
from lightstack.connectors.oauth2 import parse_credentials
from lightstack.connectors.storage import CursorExpiredError, RemoteFile
from tests.support.responses import build_response
from tests.support.service_examples import load_example

LoadExample = Callable[[str], JsonObject]

WEB_URL = "https://app.box.com"


@pytest.fixture
def load(external_fixtures_directory: Path) -> LoadExample:
    return partial(load_example, external_fixtures_directory, "box")


def test_the_token_example_gives_refreshable_credentials(load: LoadExample) -> None:
    credentials = parse_credentials(load("token"))

    assert credentials.refresh_token == "example-refresh-token"
    assert credentials.expires_at is not None


def test_the_user_example_gives_an_identity(load: LoadExample) -> None:
    body = load("users_me")

    identity = parsers.parse_identity(body, Credentials(access_token="token"))

    assert (identity.remote_user_id, identity.display_name) == ("11446498", body["name"])


def test_the_listing_example_gives_a_file_with_a_lower_case_hash(load: LoadExample) -> None:
    [file] = parsers.parse_listing(load("folder_items"), WEB_URL).entries

    assert isinstance(file, RemoteFile)
    assert file.version == "85136c79cbf9fe36bb9d05d0639c70c265c18d37"
    assert file.modified_at == datetime(2012, 12, 12, 18, 53, 43, tzinfo=UTC)
    assert file.link == "https://app.box.com/file/12345"


def test_the_representation_example_gives_a_url_without_its_template(load: LoadExample) -> None:
    url = parsers.parse_representation_url(load("representations"))

    assert str(url).endswith("/versions/345/representations/pdf/content/")


@pytest.mark.parametrize(
    ("name", "expected_type"),
    [
        ("error_bad_digest", errors.ServiceUnavailableError),
        ("error_rate_limit", errors.RateLimitedError),
    ],
)
def test_an_error_example_maps_to_its_connector_error(
    load: LoadExample, name: str, expected_type: type[Exception]
) -> None:
    body = load(name)

    with pytest.raises(expected_type):
        raise_for_error(build_response(body["status"], body))


def test_a_pending_representation_has_no_url() -> None:
    body = {"representations": {"entries": [{"status": {"state": "pending"}}]}}

    assert parsers.parse_representation_url(body) is None


@pytest.mark.parametrize("conflicts", [{"id": "7"}, [{"id": "7"}]], ids=["object", "array"])
def test_both_shapes_of_a_conflict_name_the_item(conflicts: object) -> None:
    assert parsers.parse_conflicting_item({"context_info": {"conflicts": conflicts}}) == {"id": "7"}


def test_a_restored_directory_is_listed_again() -> None:
    directory = {"type": "folder", "name": "Trips"}
    events = [
        {"event_type": "ITEM_UNDELETE_VIA_TRASH", "source": {**directory, "id": "7"}},
        {"event_type": "ITEM_RENAME", "source": {**directory, "id": "8"}},
        {"event_type": "ITEM_COPY", "source": None},
    ]

    page = parsers.parse_events({"entries": events, "next_stream_position": 9}, WEB_URL)

    assert ScanCursor.parse(str(page.cursor)).pending_directory_ids == ["7"]


@pytest.mark.parametrize("event_type", ["COLLAB_ADD_COLLABORATOR", "COLLAB_REMOVE_COLLABORATOR"])
def test_a_changed_collaboration_starts_a_full_scan(event_type: str) -> None:
    body = {"entries": [{"event_type": event_type, "source": None}], "next_stream_position": 9}

    with pytest.raises(CursorExpiredError):
        parsers.parse_events(body, WEB_URL)
