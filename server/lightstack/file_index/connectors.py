from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.storage import StorageConnector
from lightstack.runtime import get_connector


def get_storage_connector(service: str) -> StorageConnector:
    connector = get_connector(service)
    if not isinstance(connector, StorageConnector):
        raise NotFoundError(detail=f"The service {service} has no indexed files")
    return connector
