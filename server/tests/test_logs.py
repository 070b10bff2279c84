import json
import logging
from collections.abc import Callable, Iterator

import pytest
import structlog
from flask.testing import FlaskClient

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import CLIENT_ID
from lightstack.logs import configure_logging
from tests.support.api_client import LinkAccount
from tests.support.flickr_library import EXPLORE_PATH


@pytest.fixture
def start_logging(monkeypatch: pytest.MonkeyPatch) -> Iterator[Callable[[], None]]:
    """The test calls the result, because pytest replaces the handlers after fixture setup."""
    root_logger = logging.getLogger()
    original_level = root_logger.level

    def configure() -> None:
        monkeypatch.setattr(root_logger, "handlers", [])
        configure_logging(logging.INFO)

    yield configure
    root_logger.setLevel(original_level)
    structlog.reset_defaults()


def test_request_is_logged_as_json_without_its_query(
    start_logging: Callable[[], None], client: FlaskClient, capsys: pytest.CaptureFixture[str]
) -> None:
    start_logging()

    client.get("/search?q=bridge")

    entry = json.loads(capsys.readouterr().err)
    assert (entry["route"], entry["status"]) == ("/search", 200)
    assert "bridge" not in str(entry)


def test_logs_hold_no_key_or_token(
    start_logging: Callable[[], None],
    link_account: LinkAccount,
    flickr: ControlClient,
    capsys: pytest.CaptureFixture[str],
) -> None:
    start_logging()
    account = link_account()
    flickr.add_fault(Fault(kind="status", count=None))

    account.get("/photos")
    account.client.get(EXPLORE_PATH)

    output = capsys.readouterr().err
    assert "dependency_unavailable" in output
    assert [text for text in (CLIENT_ID, account.token, "oauth_") if text in output] == []
