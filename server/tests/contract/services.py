"""Parametrises a test over the connectors that have, or lack, a capability."""

from collections.abc import Callable
from unittest.mock import Mock

import pytest

from dev.simulated_connectors import define_simulated_connectors
from lightstack.connectors.oauth2 import TokenRefresher
from lightstack.connectors.protocols import Connector, ConnectorContext

_INERT_URL = "http://simulator.invalid"
_INERT_CONTEXT = ConnectorContext(
    client_id="", client_secret="", http_client=Mock(), quota=Mock(), base_url=_INERT_URL
)

# Only their declarations are read; these instances make no request.
CONNECTORS: dict[str, Connector] = {
    service: definition.create_connector(_INERT_CONTEXT)
    for service, definition in define_simulated_connectors(_INERT_URL).items()
}


def select_services(predicate: Callable[[Connector], object]) -> pytest.MarkDecorator:
    services = [service for service, connector in CONNECTORS.items() if predicate(connector)]
    return pytest.mark.parametrize("service", services)


every_service = pytest.mark.parametrize("service", CONNECTORS)
storage_services = select_services(lambda connector: connector.info.kind == "storage")
upload_services = select_services(lambda connector: connector.info.capabilities.upload)
refreshing_services = select_services(lambda connector: isinstance(connector, TokenRefresher))
