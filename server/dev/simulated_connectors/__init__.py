"""The real connectors, pointed at the simulators.

Each `<service>.py` defines `create_connector(context, url)`, where `url` is its simulator's.
"""

from functools import partial
from importlib import import_module
from typing import get_args

from dev.simulators.logins import CLIENT_ID, CLIENT_SECRET
from lightstack.config import ServiceSettings
from lightstack.connectors.capabilities import Service
from lightstack.registry import ConnectorDefinition


def define_simulated_connectors(simulator_url: str) -> dict[Service, ConnectorDefinition]:
    return {
        service: _define_connector(service, f"{simulator_url}/{service}")
        for service in get_args(Service)
    }


def _define_connector(service: Service, url: str) -> ConnectorDefinition:
    settings = ServiceSettings(client_id=CLIENT_ID, client_secret=CLIENT_SECRET, base_url=url)
    module = import_module(f"{__name__}.{service}")
    return ConnectorDefinition(settings, partial(module.create_connector, url=url))
