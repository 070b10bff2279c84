from dataclasses import replace

from dev.simulators.instagram.simulator import CONFIG_ID
from lightstack.connectors.instagram.connector import InstagramConnector
from lightstack.connectors.meta.client import MetaEndpoints
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = MetaEndpoints(
        dialog_url=f"{url}/dialog/oauth", graph_url=f"{url}/graph", trusted_urls=(url,)
    )
    return InstagramConnector(replace(context, config_id=CONFIG_ID), endpoints)
