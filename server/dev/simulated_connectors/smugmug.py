from lightstack.connectors.protocols import Connector, ConnectorContext
from lightstack.connectors.smugmug.client import SmugMugEndpoints
from lightstack.connectors.smugmug.connector import SmugMugConnector


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = SmugMugEndpoints(
        api_url=url,
        upload_url=f"{url}/upload/",
        trusted_urls=(url,),
        oauth_url=f"{url}/services/oauth/1.0a",
    )
    return SmugMugConnector(context, endpoints)
