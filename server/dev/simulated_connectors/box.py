from lightstack.connectors.box.client import BoxEndpoints
from lightstack.connectors.box.connector import BoxConnector
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = BoxEndpoints(
        authorize_url=f"{url}/api/oauth2/authorize",
        token_url=f"{url}/oauth2/token",
        revoke_url=f"{url}/oauth2/revoke",
        api_url=f"{url}/2.0",
        upload_url=f"{url}/api/2.0",
        web_url=url,
        trusted_urls=(url,),
    )
    return BoxConnector(context, endpoints)
