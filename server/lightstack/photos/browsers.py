"""Selects the object that browses a service."""

from dataclasses import dataclass

from lightstack.connectors.protocols import Connector


@dataclass(frozen=True)
class BrowserSelection:
    """`browser` implements the protocols that the connector's capabilities declare."""

    browser: object
    is_cached: bool


def select_browser(connector: Connector) -> BrowserSelection:
    return BrowserSelection(connector, is_cached=True)
