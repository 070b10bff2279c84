"""The production entry point: `gunicorn lightstack.wsgi:app` and `flask -A lightstack.wsgi`."""

from lightstack.app import create_app
from lightstack.backends import create_redis_backends
from lightstack.config import ProductionSettings, load_service_settings
from lightstack.logs import configure_logging
from lightstack.registry import define_real_connectors

configure_logging()
settings = ProductionSettings()
app = create_app(
    settings,
    create_redis_backends(str(settings.redis_url)),
    define_real_connectors(load_service_settings()),
)
