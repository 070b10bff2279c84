from lightstack.connectors.onedrive.client import OneDriveEndpoints
from lightstack.connectors.onedrive.connector import OneDriveConnector
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = OneDriveEndpoints(
        authorize_url=f"{url}/common/oauth2/v2.0/authorize",
        token_url=f"{url}/common/oauth2/v2.0/token",
        api_url=f"{url}/v1.0",
    )
    return OneDriveConnector(context, endpoints)
