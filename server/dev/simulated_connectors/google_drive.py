from lightstack.connectors.google_drive.client import GoogleDriveEndpoints
from lightstack.connectors.google_drive.connector import GoogleDriveConnector
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = GoogleDriveEndpoints(
        authorize_url=f"{url}/o/oauth2/v2/auth",
        token_url=f"{url}/token",
        revoke_url=f"{url}/revoke",
        api_url=f"{url}/drive/v3",
        upload_url=f"{url}/upload/drive/v3",
        trusted_urls=(url,),
    )
    return GoogleDriveConnector(context, endpoints)
