from pathlib import Path

import httpx2
import pytest

from lightstack.connectors.errors import (
    ConnectorError,
    RequestRejectedError,
    ServiceMisconfiguredError,
    TokenRevokedError,
)
from lightstack.connectors.flickr.upload import parse_upload_response


def load_response(fixtures_directory: Path, name: str, status: int = 200) -> httpx2.Response:
    content = (fixtures_directory / "services" / "examples" / "flickr" / name).read_bytes()
    request = httpx2.Request("POST", "https://up.flickr.com/services/upload/")
    return httpx2.Response(status, content=content, request=request)


def test_reads_photo_id(external_fixtures_directory: Path) -> None:
    response = load_response(external_fixtures_directory, "upload.sync_with_secrets.xml")

    assert parse_upload_response(response) == "43417603174"


@pytest.mark.parametrize(
    ("name", "status", "expected"),
    [
        ("upload.error_100.xml", 200, ServiceMisconfiguredError),
        ("upload.error_2.xml", 200, RequestRejectedError),
        ("upload.token_rejected.txt", 401, TokenRevokedError),
    ],
)
def test_classifies_failure(
    external_fixtures_directory: Path, name: str, status: int, expected: type[ConnectorError]
) -> None:
    with pytest.raises(expected):
        parse_upload_response(load_response(external_fixtures_directory, name, status))
