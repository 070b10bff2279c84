from lightstack.connectors.flickr.connector import FlickrConnector
from lightstack.connectors.flickr.endpoints import FlickrEndpoints
from lightstack.connectors.oauth1 import OAuth1Endpoints
from lightstack.connectors.protocols import Connector, ConnectorContext


def create_connector(context: ConnectorContext, url: str) -> Connector:
    endpoints = FlickrEndpoints(
        rest_url=f"{url}/services/rest/",
        upload_url=f"{url}/services/upload/",
        oauth=OAuth1Endpoints(
            request_token_url=f"{url}/services/oauth/request_token",
            authorize_url=f"{url}/services/oauth/authorize",
            access_token_url=f"{url}/services/oauth/access_token",
        ),
        web_url=url,
        image_url_template=f"{url}/static/{{server}}/{{id}}_{{secret}}.jpg",
        icon_url_template=f"{url}/buddyicons/{{farm}}/{{server}}/{{nsid}}.jpg",
    )
    return FlickrConnector(context, endpoints)
