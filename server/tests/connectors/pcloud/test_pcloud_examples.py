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

LoadBody = Callable[[str], JsonObject]


@pytest.fixture
def load_body(external_fixtures_directory: Path) -> LoadBody:
    return partial(load_example, external_fixtures_directory, "pcloud")


def test_listing(load_body: LoadBody) -> None:
    entries = parsers.parse_listing(load_body("listfolder"))

    assert [(type(entry), entry.remote_id, entry.name) for entry in entries] == [
        (RemoteDirectory, "230807", "Simple Folder"),
        (RemoteFile, "1723778", "Simple Audio.mp3"),
    ]


def test_upload_without_checksums(load_body: LoadBody) -> None:
    expected_file = RemoteFile(
        remote_id="1729212",
        directory_id="0",
        name="Simple image.jpg",
        version="10681749967730527559",
        modified_at=datetime(2013, 10, 2, 14, 29, 11, tzinfo=UTC),
    )

    assert parsers.parse_upload(load_body("uploadfile")) == (expected_file, None)


def test_created_directory(load_body: LoadBody) -> None:
    directory = parsers.parse_created_directory(load_body("createfolderifnotexists"))

    assert directory == RemoteDirectory(remote_id="230807", parent_id="0", name="New folder")


def test_download_link(load_body: LoadBody) -> None:
    location = parsers.parse_download_location(load_body("getfilelink"))

    assert location == "c63.pcloud.com/hash/My%20picture.jpg"


def test_user(load_body: LoadBody) -> None:
    credentials = Credentials(access_token="token", extra={"hostname": "eapi.pcloud.com"})

    identity = parsers.parse_identity(load_body("userinfo"), credentials)

    assert identity.remote_user_id == "1234@eapi.pcloud.com"
    assert identity.display_name == "user@example.com"


def test_token_never_expires(load_body: LoadBody) -> None:
    assert parse_credentials(load_body("oauth2_token")) == Credentials(access_token="ACCESS_TOKEN")


def test_revoked_grant(load_body: LoadBody) -> None:
    with pytest.raises(TokenRevokedError):
        raise_for_result(load_body("error_revoked"))
