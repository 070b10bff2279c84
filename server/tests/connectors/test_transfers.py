from pathlib import Path

import httpx2
import pytest

from lightstack.connectors import transfers
from lightstack.connectors.errors import RequestRejectedError, ServiceUnavailableError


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
