from dataclasses import replace

from lightstack.connectors.nextcloud.connector import NextcloudConnector
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    return NextcloudConnector(replace(context, base_url=url))
