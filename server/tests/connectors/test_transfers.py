from pathlib import Path

import httpx2
import pytest

from lightstack.connectors import transfers
from lightstack.connectors.bearer_client import require_trusted_url
from lightstack.connectors.errors import RequestRejectedError, ServiceUnavailableError

TRUSTED_URLS = ("https://service.invalid/api",)


def test_a_different_hash_is_a_retryable_failure() -> None:
    with pytest.raises(ServiceUnavailableError):
        transfers.verify_hash("aa", "bb")


def test_an_absent_hash_leaves_the_upload_unverified() -> None:
    assert transfers.verify_hash(None, "bb") is False


def test_a_download_above_the_limit_is_refused(
    tmp_path: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(transfers, "MAX_DOWNLOAD_BYTES", 10)

    with pytest.raises(RequestRejectedError):
        transfers.save_response(httpx2.Response(200, content=bytes(11)), tmp_path / "file")


@pytest.mark.parametrize("url", ["https://service.invalid/a", "https://dl.service.invalid/a"])
def test_a_url_on_a_trusted_domain_is_accepted(url: str) -> None:
    assert require_trusted_url(url, TRUSTED_URLS) == url


@pytest.mark.parametrize(
    "url",
    [
        "https://otherservice.invalid/a",
        "https://service.invalid.other.invalid/a",
        "http://service.invalid/a",
        "https://service.invalid:8443/a",
    ],
)
def test_a_url_on_another_origin_is_refused(url: str) -> None:
    with pytest.raises(ServiceUnavailableError):
        require_trusted_url(url, TRUSTED_URLS)
