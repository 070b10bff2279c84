"""The connector of each service, in the order that the app lists them."""

from collections.abc import Callable

from lightstack.connectors.capabilities import Service
from lightstack.connectors.flickr.connector import FlickrConnector
from lightstack.connectors.protocols import Connector, ConnectorContext

ConnectorFactory = Callable[[ConnectorContext], Connector]

CONNECTOR_FACTORIES: dict[Service, ConnectorFactory] = {
    "flickr": FlickrConnector,
}
