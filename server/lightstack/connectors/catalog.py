"""The connector of each service."""

from collections.abc import Callable

from lightstack.connectors.box.connector import BoxConnector
from lightstack.connectors.capabilities import Service
from lightstack.connectors.dropbox.connector import DropboxConnector
from lightstack.connectors.facebook.connector import FacebookConnector
from lightstack.connectors.flickr.connector import FlickrConnector
from lightstack.connectors.google_drive.connector import GoogleDriveConnector
from lightstack.connectors.instagram.connector import InstagramConnector
from lightstack.connectors.nextcloud.connector import NextcloudConnector
from lightstack.connectors.onedrive.connector import OneDriveConnector
from lightstack.connectors.pcloud.connector import PCloudConnector
from lightstack.connectors.protocols import Connector, ConnectorContext
from lightstack.connectors.smugmug.connector import SmugMugConnector

ConnectorFactory = Callable[[ConnectorContext], Connector]

CONNECTOR_FACTORIES: dict[Service, ConnectorFactory] = {
    "flickr": FlickrConnector,
    "smugmug": SmugMugConnector,
    "dropbox": DropboxConnector,
    "google_drive": GoogleDriveConnector,
    "onedrive": OneDriveConnector,
    "box": BoxConnector,
    "nextcloud": NextcloudConnector,
    "pcloud": PCloudConnector,
    "facebook": FacebookConnector,
    "instagram": InstagramConnector,
}
