"""`lightstack.wsgi` and `lightstack.worker`, with connectors that call `SIMULATOR_URL`."""

import os

from celery import Celery

from dev.simulated_connectors import define_simulated_connectors
from lightstack.app import create_app
from lightstack.backends import create_redis_backends
from lightstack.config import ProductionSettings
from lightstack.interpreter import tune_interpreter
from lightstack.logs import configure_logging

configure_logging()
settings = ProductionSettings()
app = create_app(
    settings,
    create_redis_backends(str(settings.redis_url)),
    define_simulated_connectors(os.environ["SIMULATOR_URL"]),
)
celery: Celery = app.extensions["celery"]
tune_interpreter()
