from collections.abc import Callable
from datetime import UTC, datetime
from functools import partial
from pathlib import Path

import pytest

from lightstack.connectors.errors import TokenRevokedError
from lightstack.connectors.http import JsonObject
from lightstack.connectors.identity import Credentials
from lightstack.connectors.oauth2 import parse_credentials
from lightstack.connectors.pcloud import parsers
from lightstack.connectors.pcloud.client import raise_for_result
from lightstack.connectors.storage import RemoteDirectory, RemoteFile
from tests.support.service_examples import load_example

LoadExample = Callable[[str], JsonObject]


@pytest.fixture
def load(external_fixtures_directory: Path) -> LoadExample:
    return partial(load_example, external_fixtures_directory, "pcloud")


def test_the_listing_example_gives_a_directory_and_a_file(load: LoadExample) -> None:
    entries = parsers.parse_listing(load("listfolder")).entries

    assert [(type(entry), entry.remote_id, entry.name) for entry in entries] == [
        (RemoteDirectory, "230807", "Simple Folder"),
        (RemoteFile, "1723778", "Simple Audio.mp3"),
    ]


def test_the_upload_example_gives_a_file_without_a_hash(load: LoadExample) -> None:
    expected_file = RemoteFile(
        remote_id="1729212",
        directory_id="0",
        name="Simple image.jpg",
        version="10681749967730527559",
        modified_at=datetime(2013, 10, 2, 14, 29, 11, tzinfo=UTC),
    )

    assert parsers.parse_upload(load("uploadfile")) == (expected_file, None)


def test_the_folder_example_gives_a_directory(load: LoadExample) -> None:
    directory = parsers.parse_created_directory(load("createfolderifnotexists"))

    assert directory == RemoteDirectory(remote_id="230807", parent_id="0", name="New folder")


def test_the_link_example_gives_a_host_and_path(load: LoadExample) -> None:
    location = parsers.parse_download_location(load("getfilelink"))

    assert location == "c63.pcloud.com/hash/My%20picture.jpg"


def test_the_user_example_gives_an_id_with_its_host(load: LoadExample) -> None:
    credentials = Credentials(access_token="token", extra={"hostname": "eapi.pcloud.com"})

    identity = parsers.parse_identity(load("userinfo"), credentials)

    assert identity.remote_user_id == "1234@eapi.pcloud.com"
    assert identity.display_name == "user@example.com"


def test_the_token_example_never_expires(load: LoadExample) -> None:
    assert parse_credentials(load("oauth2_token")) == Credentials(access_token="ACCESS_TOKEN")


def test_the_error_example_is_a_revoked_grant(load: LoadExample) -> None:
    with pytest.raises(TokenRevokedError):
        raise_for_result(load("error_revoked"))
