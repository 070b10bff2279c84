from datetime import UTC, datetime
from pathlib import Path

import pytest
from defusedxml import ElementTree

from lightstack.connectors.errors import ServiceUnavailableError
from lightstack.connectors.nextcloud.parsers import parse_file, parse_identity, parse_multistatus
from lightstack.connectors.oauth2 import parse_credentials
from lightstack.connectors.records import Coordinates
from tests.support.service_examples import EXAMPLE_ACCOUNT, load_example


@pytest.fixture
def examples_directory(external_fixtures_directory: Path) -> Path:
    return external_fixtures_directory / "services" / "examples" / "nextcloud"


def test_paths_omit_the_prefix_of_the_base_url(examples_directory: Path) -> None:
    resources = parse_multistatus((examples_directory / "propfind_folder.xml").read_bytes())

    assert [(item.path, item.is_directory, item.etag) for item in resources] == [
        ("/", True, "561d3a6139d05"),
        ("/welcome.txt", False, "47465fae667b2d0fee154f5e17d1f0f1"),
    ]


def test_the_photo_example_gives_its_size_and_location(examples_directory: Path) -> None:
    (resource,) = parse_multistatus((examples_directory / "album_photo.xml").read_bytes())

    file = parse_file(resource, "https://cloud.example")

    assert (file.remote_id, file.name) == ("2984", "2984-Example (1).jpg")
    assert (file.width, file.height, file.location) == (1920, 1310, Coordinates(48.8584, 2.2945))
    assert file.modified_at == datetime(2025, 1, 13, 13, 15, tzinfo=UTC)


def test_empty_property_has_no_value(examples_directory: Path) -> None:
    content = (examples_directory / "search_absent_property.xml").read_bytes()

    assert parse_multistatus(content)[0].get_text("nc:metadata-myapp-test") is None


def test_error_body_is_not_an_empty_directory(examples_directory: Path) -> None:
    with pytest.raises(ServiceUnavailableError):
        parse_multistatus((examples_directory / "error_not_found.xml").read_bytes())


def test_the_user_example_gives_an_identity(examples_directory: Path) -> None:
    """The example is XML; the JSON form that the connector requests has the same names."""
    elements = ElementTree.parse(examples_directory / "ocs_user.xml").findall("data/*")
    user = {element.tag: element.text for element in elements}

    identity = parse_identity({"ocs": {"data": user}}, EXAMPLE_ACCOUNT.credentials)

    assert (identity.remote_user_id, identity.display_name) == ("userid", user["display-name"])


def test_token_expires_and_can_be_refreshed(external_fixtures_directory: Path) -> None:
    credentials = parse_credentials(load_example(external_fixtures_directory, "nextcloud", "token"))

    assert credentials.refresh_token == "REFRESH_TOKEN"
    assert credentials.expires_at is not None
