"""Each test gets a new app on real PostgreSQL, whose connectors reach simulators over loopback.

A module overrides `settings_overrides` or `backends` to configure the app differently.
"""

import os
import socket
import uuid
from collections.abc import Callable, Iterator
from pathlib import Path

import httpx2
import pytest
import redis
from cryptography.fernet import Fernet
from flask import Flask
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings

from dev.backends import create_memory_backends
from dev.production.topology import create_temporary_database, get_database_server_url
from dev.simulated_connectors import define_simulated_connectors
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID
from dev.simulators.server import run_simulator_server
from lightstack.app import create_app
from lightstack.backends import Backends, create_redis_backends
from lightstack.config import Settings
from lightstack.extensions import db
from tests.support.api_client import (
    AccountClient,
    LinkAccount,
    complete_sign_in,
    read_json,
    start_sign_in,
)
from tests.support.libraries import open_library

__all__ = ["open_library"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def build_settings(database_url: str, directory: Path, **overrides: object) -> Settings:
    values = {
        "database_url": database_url,
        "public_url": "http://localhost",
        "session_secret_key": uuid.uuid4().hex,
        "token_encryption_keys": Fernet.generate_key().decode(),
        "upload_directory": directory / "uploads",
        "media_cache_directory": directory / "media",
        "failure_cache_seconds": 0,
    }
    return Settings.model_validate(values | overrides)


@pytest.fixture(scope="session")
def database_url(tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    """A migrated database for this pytest process only."""
    with create_temporary_database(get_database_server_url()) as url:
        settings = build_settings(url, tmp_path_factory.mktemp("migration"))
        with create_app(settings, create_memory_backends(), {}).app_context():
            upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture(scope="session")
def simulator_url(tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    with run_simulator_server(state_directory=tmp_path_factory.mktemp("simulators")) as url:
        yield url


@pytest.fixture(scope="session")
def http_client() -> Iterator[httpx2.Client]:
    with httpx2.Client(timeout=60) as client:
        yield client


@pytest.fixture(scope="session")
def external_fixtures_directory() -> Path:
    if not (directory := os.environ.get("EXTERNAL_FIXTURES_DIRECTORY")):
        pytest.skip("EXTERNAL_FIXTURES_DIRECTORY is not set")
    return Path(directory)


@pytest.fixture
def closed_port() -> Iterator[int]:
    """Bound without listening, so that connections are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def get_control(
    http_client: httpx2.Client, simulator_url: str
) -> Iterator[Callable[[str], ControlClient]]:
    """Return a service's simulator control. That simulator is reset after the test."""
    controls: dict[str, ControlClient] = {}
    yield lambda service: controls.setdefault(
        service, ControlClient(http_client, simulator_url, service)
    )
    for control in controls.values():
        control.reset()


@pytest.fixture
def flickr(get_control: Callable[[str], ControlClient]) -> ControlClient:
    control = get_control("flickr")
    control.clear_call_counts()
    return control


@pytest.fixture
def settings_overrides() -> dict[str, object]:
    return {}


@pytest.fixture
def settings(database_url: str, tmp_path: Path, settings_overrides: dict[str, object]) -> Settings:
    return build_settings(database_url, tmp_path, **settings_overrides)


@pytest.fixture
def backends() -> Backends:
    return create_memory_backends()


@pytest.fixture
def redis_backends() -> Iterator[Backends]:
    if not (redis_url := os.environ.get("REDIS_URL")):
        pytest.skip("REDIS_URL is not set")
    key_prefix = f"test-{uuid.uuid4().hex}"
    yield create_redis_backends(redis_url, key_prefix)
    with redis.Redis.from_url(redis_url) as connection:
        for key in connection.scan_iter(f"*{key_prefix}*"):
            connection.delete(key)


@pytest.fixture
def app(settings: Settings, backends: Backends, simulator_url: str) -> Iterator[Flask]:
    app = create_app(settings, backends, define_simulated_connectors(simulator_url))
    yield app
    with app.app_context():
        with db.engine.begin() as connection:
            for table in reversed(db.metadata.sorted_tables):
                connection.execute(table.delete())
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture
def client(app: Flask) -> FlaskClient:
    """A guest."""
    return app.test_client(use_cookies=False)


@pytest.fixture
def link_account(client: FlaskClient, get_control: Callable[[str], ControlClient]) -> LinkAccount:
    def link(
        service: str = "flickr",
        login_id: str = PRIMARY_LOGIN_ID,
        *,
        same_device_as: AccountClient | None = None,
    ) -> AccountClient:
        token = same_device_as.token if same_device_as else None
        sign_in = start_sign_in(client, get_control(service), service, login_id, token)
        result = read_json(complete_sign_in(client, sign_in))
        return AccountClient(client, result["account"], result["sessionToken"])

    return link


@pytest.fixture
def owner(link_account: LinkAccount) -> AccountClient:
    """The primary Flickr test login."""
    return link_account()
