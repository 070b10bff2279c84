from lightstack.connectors.dropbox.client import DropboxEndpoints
from lightstack.connectors.dropbox.connector import DropboxConnector
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = DropboxEndpoints(
        authorize_url=f"{url}/oauth2/authorize",
        token_url=f"{url}/oauth2/token",
        api_url=f"{url}/2",
        content_url=f"{url}/2",
    )
    return DropboxConnector(context, endpoints)
