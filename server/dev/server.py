"""Serves the API, the Celery worker, its schedule and the simulators from one gunicorn worker."""

import logging
import os
import threading
from collections.abc import Mapping
from contextlib import ExitStack

from celery import Celery
from celery.beat import Scheduler
from celery.beat import Service as BeatService
from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from gunicorn.app.base import BaseApplication

from dev.backends import create_memory_backends
from dev.options import DevelopmentSettings, Options
from dev.simulated_connectors import define_simulated_connectors
from dev.simulators.server import run_simulator_server
from lightstack.app import create_app
from lightstack.backends import create_redis_backends
from lightstack.connectors.capabilities import Service
from lightstack.logs import configure_logging
from lightstack.registry import ConnectorDefinition

SIMULATOR_DIRECTORY_NAME = "simulators"
REQUEST_THREAD_COUNT = 128
TASK_THREAD_COUNT = 8


class DevelopmentServer(BaseApplication):
    def __init__(
        self,
        options: Options,
        settings: DevelopmentSettings,
        real_connectors: Mapping[Service, ConnectorDefinition],
    ) -> None:
        self._options = options
        self._settings = settings
        self._real_connectors = real_connectors
        self._resources = ExitStack()
        super().__init__()

    def load_config(self) -> None:
        config = {
            "bind": f"{self._options.host}:{self._options.api_port}",
            "control_socket_disable": True,
            "graceful_timeout": 2,
            "loglevel": "warning",
            "threads": REQUEST_THREAD_COUNT,
            "timeout": 120,
            "worker_class": "gthread",
            "worker_exit": lambda _arbiter, _worker: self._resources.close(),
            # On Ctrl-C, a normal exit would wait for every open request, WebSocket and task.
            "worker_int": lambda _worker: os._exit(0),
        }
        for name, value in config.items():
            self.cfg.set(name, value)

    def load(self) -> Flask:
        """Runs after gunicorn's fork, which threads would not survive."""
        configure_logging(logging.WARNING)
        redis_url = self._settings.redis_url
        backends = create_redis_backends(str(redis_url)) if redis_url else create_memory_backends()
        connectors = {
            **define_simulated_connectors(self._start_simulators()),
            **self._real_connectors,
        }
        app = create_app(self._settings, backends, connectors)
        CORS(app, origins=[self._options.preview_origin], expose_headers=["Retry-After", "ETag"])
        with app.app_context():
            upgrade()
        start_worker_threads(app.extensions["celery"])
        return app

    def _start_simulators(self) -> str:
        # The simulators serve plain HTTP, which Authlib otherwise accepts only on loopback.
        os.environ["AUTHLIB_INSECURE_TRANSPORT"] = "1"
        return self._resources.enter_context(
            run_simulator_server(
                state_directory=self._options.state_directory / SIMULATOR_DIRECTORY_NAME,
                host=self._options.host,
                port=self._options.simulator_port,
                public_host=self._options.public_host,
                sample_photos_directory=self._settings.sample_photos_directory,
            )
        )


def start_worker_threads(celery_app: Celery) -> None:
    worker = celery_app.WorkController(
        pool_cls="threads",
        concurrency=TASK_THREAD_COUNT,
        # The in-memory broker refills a full prefetch window only every two seconds.
        prefetch_multiplier=0,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    threading.Thread(target=worker.start, daemon=True).start()
    beat = BeatService(celery_app, scheduler_cls=Scheduler)
    threading.Thread(target=beat.start, daemon=True).start()
