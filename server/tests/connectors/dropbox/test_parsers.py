from collections.abc import Callable
from datetime import UTC, datetime
from functools import partial
from pathlib import Path

import pytest

from lightstack.connectors import errors
from lightstack.connectors.dropbox import parsers
from lightstack.connectors.dropbox.client import raise_for_error
from lightstack.connectors.dropbox.content_hash import compute_content_hash
from lightstack.connectors.errors import NameConflictError
from lightstack.connectors.http import JsonObject
from lightstack.connectors.identity import Credentials
from lightstack.connectors.storage import RemoteDirectory, RemoteFile
from tests.support.responses import build_response
from tests.support.service_examples import load_example

LoadExample = Callable[[str], JsonObject]


@pytest.fixture
def load(external_fixtures_directory: Path) -> LoadExample:
    return partial(load_example, external_fixtures_directory, "dropbox")


def test_the_account_example_gives_an_identity(load: LoadExample) -> None:
    body = load("get_current_account")

    identity = parsers.parse_identity(body, Credentials(access_token="token"))

    assert identity.remote_user_id == "dbid:AAH4f99T0taONIb-OurWxbNQ6ywGRopQngc"
    assert identity.display_name == body["name"]["display_name"]


def test_the_listing_example_links_a_file_to_its_directory(load: LoadExample) -> None:
    page = parsers.parse_change_page(load("list_folder"))

    file, directory = page.changes
    assert isinstance(file, RemoteFile)
    assert isinstance(directory, RemoteDirectory)
    assert (file.directory_id, directory.name, page.has_more) == (
        directory.remote_id,
        "math",
        False,
    )


def test_the_upload_examples_give_a_session_and_a_file(load: LoadExample) -> None:
    file = parsers.parse_file(load("upload"))

    assert parsers.parse_session_id(load("upload_session_start")).startswith("pid_upload_session:")
    assert file.remote_id == "id:a4ayc_80_OEAAAAAAAAAXw"
    assert file.modified_at == datetime(2015, 5, 12, 15, 50, 38, tzinfo=UTC)


@pytest.mark.parametrize(
    ("status", "error", "expected_type"),
    [
        (401, {".tag": "expired_access_token"}, errors.TokenExpiredError),
        (401, {".tag": "invalid_access_token"}, errors.TokenExpiredError),
        (401, {".tag": "route_access_denied"}, errors.RequestRejectedError),
        (409, {".tag": "incorrect_offset"}, errors.ServiceUnavailableError),
        (401, {".tag": "missing_scope"}, errors.ServiceMisconfiguredError),
        (409, {".tag": "path", "path": {".tag": "not_found"}}, errors.NotFoundError),
        (409, {".tag": "path", "reason": {".tag": "insufficient_space"}}, errors.StorageFullError),
        (409, {".tag": "path", "path": {".tag": "conflict"}}, NameConflictError),
        (409, {".tag": "too_many_write_operations"}, errors.RateLimitedError),
        (
            409,
            {".tag": "lookup_failed", "lookup_failed": {".tag": "not_found"}},
            errors.ServiceUnavailableError,
        ),
    ],
)
def test_an_error_maps_to_its_connector_error(
    status: int, error: JsonObject, expected_type: type[Exception]
) -> None:
    with pytest.raises(expected_type):
        raise_for_error(build_response(status, {"error": error}))


@pytest.mark.parametrize(
    ("content", "expected_hash"),
    [
        (b"abc", "4f8b42c22dd3729b519ba6f68d2da7cc5b2d606d05daed5ad5128cc03e6c6358"),
        (
            (bytes(range(251)) * 20_000)[:5_000_000],
            "f53623719dfbb515d95b18f79dac147057947a26a3779213c6a45b098c78647a",
        ),
    ],
    ids=["one-block", "two-blocks"],
)
def test_the_content_hash_matches_rclone(
    tmp_path: Path, content: bytes, expected_hash: str
) -> None:
    (tmp_path / "file").write_bytes(content)

    assert compute_content_hash(tmp_path / "file") == expected_hash
