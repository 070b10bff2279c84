"""Selects the object that browses a service."""

from dataclasses import dataclass

from lightstack.connectors.protocols import Connector
from lightstack.connectors.storage import StorageConnector
from lightstack.file_index.browser import FileIndexBrowser


@dataclass(frozen=True)
class BrowserSelection:
    """`browser` implements the protocols that the connector's capabilities declare."""

    browser: object
    is_cached: bool


def select_browser(connector: Connector) -> BrowserSelection:
    # The kind is checked first because a runtime protocol check is slow, and this runs per request.
    if connector.info.kind == "storage" and isinstance(connector, StorageConnector):
        return BrowserSelection(FileIndexBrowser(connector), is_cached=False)
    return BrowserSelection(connector, is_cached=True)
