"""The production entry point: `gunicorn lightstack.wsgi:app` and `flask -A lightstack.wsgi`."""

from werkzeug.middleware.proxy_fix import ProxyFix

from lightstack.app import create_app
from lightstack.backends import create_redis_backends
from lightstack.config import ProductionSettings, load_service_settings
from lightstack.interpreter import tune_interpreter
from lightstack.logs import configure_logging
from lightstack.registry import define_real_connectors

configure_logging()
settings = ProductionSettings()
flask_app = create_app(
    settings,
    create_redis_backends(str(settings.redis_url)),
    define_real_connectors(load_service_settings()),
)
app = ProxyFix(flask_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count)
tune_interpreter()
