from lightstack.connectors.facebook.connector import FacebookConnector
from lightstack.connectors.meta.client import MetaEndpoints
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = MetaEndpoints(
        dialog_url=f"{url}/dialog/oauth", graph_url=f"{url}/graph", trusted_urls=(url,)
    )
    return FacebookConnector(context, endpoints)
