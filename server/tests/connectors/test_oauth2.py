from unittest.mock import Mock

import httpx2
import pytest

from lightstack.connectors import errors
from lightstack.connectors.oauth2 import OAuth2Flow, OAuth2Provider
from lightstack.connectors.protocols import ConnectorContext

PROVIDER = OAuth2Provider(
    authorize_url="https://service.invalid/authorize", token_url="https://service.invalid/token"
)


@pytest.mark.parametrize(
    ("error", "expected_type"),
    [
        ("invalid_client", errors.ServiceMisconfiguredError),
        ("invalid_grant", errors.RequestRejectedError),
    ],
)
def test_a_refused_code_maps_to_its_connector_error(
    error: str, expected_type: type[Exception]
) -> None:
    transport = httpx2.MockTransport(lambda _: httpx2.Response(400, json={"error": error}))
    context = ConnectorContext(
        client_id="id",
        client_secret="secret",
        http_client=httpx2.Client(transport=transport),
        quota=Mock(),
    )

    with pytest.raises(expected_type):
        OAuth2Flow(context, PROVIDER).exchange_grant("authorization_code", code="code")
