from lightstack.connectors.pcloud.client import EUROPE_HOSTNAME, US_HOSTNAME, PCloudEndpoints
from lightstack.connectors.pcloud.connector import PCloudConnector
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = PCloudEndpoints(
        authorize_url=f"{url}/oauth2/authorize",
        api_urls={US_HOSTNAME: f"{url}/us", EUROPE_HOSTNAME: f"{url}/eu"},
        download_scheme="http",
    )
    return PCloudConnector(context, endpoints)
