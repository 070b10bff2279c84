"""The application factory."""

from collections.abc import Mapping

from flask import Flask
from jwt import Key

from lightstack.alerts.reporting import install_alerts
from lightstack.api import install_api
from lightstack.backends import Backends
from lightstack.celery_app import create_celery_app
from lightstack.config import Settings
from lightstack.connectors.capabilities import Service
from lightstack.extensions import SINGLE_QUERY_BIND, db, jwt, migrate
from lightstack.logs import install_request_logging
from lightstack.rate_limits import install_rate_limits
from lightstack.registry import ConnectorDefinition, create_connectors
from lightstack.response_cache import ResponseCache
from lightstack.runtime import Runtime
from lightstack.uploads.setup import install_uploads

MAX_JSON_BODY_BYTES = 1024 * 1024
DATABASE_TIMEOUT_SECONDS = 5
MAX_OVERFLOW_CONNECTION_COUNT = 6
SINGLE_QUERY_CONNECTION_COUNT = 4
COMMON_ENGINE_OPTIONS = {
    "connect_args": {
        "connect_timeout": DATABASE_TIMEOUT_SECONDS,
        # Otherwise a query to a host that has vanished waits for about 15 minutes.
        "tcp_user_timeout": DATABASE_TIMEOUT_SECONDS * 1000,
    },
    "hide_parameters": True,
    "pool_timeout": DATABASE_TIMEOUT_SECONDS,
}


def create_app(
    settings: Settings, backends: Backends, definitions: Mapping[Service, ConnectorDefinition]
) -> Flask:
    app = Flask("lightstack", static_folder=None)
    app.config.update(_build_flask_config(settings))
    app.extensions["lightstack"] = Runtime(
        settings=settings,
        backends=backends,
        connectors=create_connectors(definitions, settings, backends),
        response_cache=ResponseCache(backends, settings.failure_cache_seconds),
    )
    db.init_app(app)
    migrate.init_app(app, db)
    jwt.init_app(app)
    create_celery_app(app, backends)
    install_request_logging(app)
    install_rate_limits(app, settings, backends)
    install_api(app)
    install_alerts(app, settings, backends)
    install_uploads(app, settings, backends)
    return app


def _build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "JWT_SECRET_KEY": Key.load(settings.session_secret_key.get_secret_value(), "HS256"),
        # A session ends when its account's row is deleted, which every request checks.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            **COMMON_ENGINE_OPTIONS,
            "max_overflow": MAX_OVERFLOW_CONNECTION_COUNT,
            "pool_pre_ping": True,
            "pool_size": settings.database_pool_size,
        },
        "SQLALCHEMY_BINDS": {
            SINGLE_QUERY_BIND: {
                **COMMON_ENGINE_OPTIONS,
                "url": settings.database_url,
                "isolation_level": "AUTOCOMMIT",
                "skip_autocommit_rollback": True,
                "max_overflow": 0,
                "pool_size": SINGLE_QUERY_CONNECTION_COUNT,
            }
        },
    }
