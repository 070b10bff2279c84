"""Access to what `create_app` was given, from routes and tasks."""

from collections.abc import Mapping
from dataclasses import dataclass

from flask import current_app

from lightstack.backends import Backends
from lightstack.config import Settings
from lightstack.connectors.errors import UnsupportedOperationError
from lightstack.connectors.protocols import Connector
from lightstack.response_cache import ResponseCache


@dataclass(frozen=True, kw_only=True)
class Runtime:
    settings: Settings
    backends: Backends
    connectors: Mapping[str, Connector]
    response_cache: ResponseCache


def get_runtime() -> Runtime:
    runtime: Runtime = current_app.extensions["lightstack"]
    return runtime


def get_settings() -> Settings:
    return get_runtime().settings


def get_connector(service: str) -> Connector:
    connector = get_runtime().connectors.get(service)
    if connector is None:
        raise UnsupportedOperationError(
            "This service isn't available on this server.",
            detail=f"The service {service} is not configured",
        )
    return connector
