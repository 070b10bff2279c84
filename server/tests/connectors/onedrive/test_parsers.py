import base64
from collections.abc import Callable
from functools import partial
from pathlib import Path

import pytest

from lightstack.connectors import errors
from lightstack.connectors.http import JsonObject
from lightstack.connectors.onedrive import parsers
from lightstack.connectors.onedrive.client import raise_for_error
from lightstack.connectors.onedrive.quick_xor_hash import CHUNK_SIZE_BYTES, compute_quick_xor_hash
from lightstack.connectors.storage import RemoteDirectory, RemovedDirectory, RemovedFile
from tests.support.responses import build_response
from tests.support.service_examples import load_example

LoadExample = Callable[[str], JsonObject]


@pytest.fixture
def load(external_fixtures_directory: Path) -> LoadExample:
    return partial(load_example, external_fixtures_directory, "onedrive")


def build_content(size_bytes: int) -> bytes:
    return bytes(index % 251 for index in range(size_bytes))


def test_the_first_delta_example_continues_at_its_next_link(load: LoadExample) -> None:
    body = load("delta_first_page")

    page = parsers.parse_delta_page(body)

    assert (page.cursor, page.has_more) == (body["@odata.nextLink"], True)
    assert (
        RemoteDirectory(remote_id="0123456789abc", parent_id=None, name="folder2") in page.changes
    )
    assert RemovedFile("2353010204ddgg") in page.changes


def test_the_last_delta_example_ends_with_its_delta_link(load: LoadExample) -> None:
    body = load("delta_last_page")

    page = parsers.parse_delta_page(body)

    assert (page.cursor, page.has_more) == (body["@odata.deltaLink"], False)
    assert RemovedDirectory("0123456789abc") in page.changes


def test_the_session_example_gives_an_upload_url(load: LoadExample) -> None:
    upload_url = parsers.parse_upload_url(load("create_upload_session"))

    assert upload_url == "https://sn3302.up.1drv.com/up/fe6987415ace7X4e1eF866337"


def test_the_invalid_range_example_restarts_the_upload(load: LoadExample) -> None:
    with pytest.raises(errors.ServiceUnavailableError):
        raise_for_error(build_response(416, load("error_invalid_range")))


def test_a_503_with_retry_after_is_throttling() -> None:
    with pytest.raises(errors.RateLimitedError) as raised:
        raise_for_error(build_response(503, headers={"Retry-After": "17"}))

    assert raised.value.retry_after_seconds == 17


@pytest.mark.parametrize(
    ("content", "expected_hash"),
    [
        (b"abc", "YRDDGAAAAAAAAAAAAwAAAAAAAAA="),
        (build_content(1000), "KbphcpColXb1/3Wm950vUzeX1es="),
    ],
    ids=["3-bytes", "1000-bytes"],
)
def test_the_hash_matches_rclone(tmp_path: Path, content: bytes, expected_hash: str) -> None:
    (tmp_path / "file").write_bytes(content)

    assert compute_quick_xor_hash(tmp_path / "file") == expected_hash


def test_the_hash_of_several_chunks_matches_the_bytewise_definition(tmp_path: Path) -> None:
    content = build_content(2 * CHUNK_SIZE_BYTES + 77)
    (tmp_path / "file").write_bytes(content)
    state = len(content) << 96
    for index, byte in enumerate(content):
        shifted = byte << (11 * index % 160)
        state ^= (shifted | shifted >> 160) % 2**160

    digest = base64.b64decode(compute_quick_xor_hash(tmp_path / "file"))

    assert digest == state.to_bytes(20, "little")
