from unittest.mock import Mock

import pytest

from lightstack.alerts.tasks import send_operator_mail
from lightstack.connectors.dropbox.connector import DropboxConnector
from lightstack.connectors.errors import ServiceMisconfiguredError
from tests.support.libraries import Library


@pytest.fixture
def settings_overrides() -> dict[str, object]:
    return {"operator_email": "operator@example.com"}


def test_a_misconfiguration_during_a_sync_alerts_the_operator(
    library: Library, monkeypatch: pytest.MonkeyPatch
) -> None:
    enqueue_mail = Mock()
    monkeypatch.setattr(send_operator_mail, "delay", enqueue_mail)
    monkeypatch.setattr(
        DropboxConnector, "list_changes", Mock(side_effect=ServiceMisconfiguredError)
    )

    library.refresh()

    enqueue_mail.assert_called_once()
