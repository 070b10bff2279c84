"""Builds the connectors of the configured services."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import get_args

from lightstack.backends import Backends
from lightstack.config import ServiceSettings, Settings
from lightstack.connectors.capabilities import Service
from lightstack.connectors.catalog import CONNECTOR_FACTORIES, ConnectorFactory
from lightstack.connectors.http import create_http_client
from lightstack.connectors.protocols import Connector, ConnectorContext
from lightstack.quota import HourlyQuota


@dataclass(frozen=True)
class ConnectorDefinition:
    settings: ServiceSettings
    create_connector: ConnectorFactory


def define_real_connectors(
    service_settings: Mapping[Service, ServiceSettings],
) -> dict[Service, ConnectorDefinition]:
    return {
        service: ConnectorDefinition(settings, CONNECTOR_FACTORIES[service])
        for service, settings in service_settings.items()
    }


def create_connectors(
    definitions: Mapping[Service, ConnectorDefinition], settings: Settings, backends: Backends
) -> dict[str, Connector]:
    http_client = create_http_client(settings.service_timeout_seconds)
    quota = HourlyQuota(settings, backends)

    def create_connector(definition: ConnectorDefinition) -> Connector:
        context = ConnectorContext(
            client_id=definition.settings.client_id,
            client_secret=definition.settings.client_secret,
            base_url=definition.settings.base_url,
            config_id=definition.settings.config_id,
            http_client=http_client,
            quota=quota,
        )
        return definition.create_connector(context)

    return {
        service: create_connector(definitions[service])
        for service in get_args(Service)
        if service in definitions
    }
