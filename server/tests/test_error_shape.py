from flask import Flask
from flask.testing import FlaskClient

from dev.backends import create_memory_backends
from lightstack.app import create_app
from lightstack.backends import create_redis_backends
from lightstack.config import Settings
from tests.support.api_client import read_json


def test_unknown_route_has_the_error_shape(client: FlaskClient) -> None:
    error = read_json(client.get("/unknown"), 404)

    assert set(error) == {"code", "message", "detail", "fieldErrors"}


def test_wrong_method_lists_the_allowed_ones(client: FlaskClient) -> None:
    response = client.post("/services")

    assert response.status_code == 405
    assert "GET" in response.headers["Allow"]


def test_unexpected_exception_reveals_nothing(app: Flask, client: FlaskClient) -> None:
    @app.get("/failing")
    def raise_error() -> str:
        raise RuntimeError("internal value")

    response = client.get("/failing")

    assert read_json(response, 500)["code"] == "internal_error"
    assert "internal value" not in response.text


def test_unreachable_redis_gives_503(settings: Settings, closed_port: int) -> None:
    app = create_app(settings, create_redis_backends(f"redis://127.0.0.1:{closed_port}"), {})

    assert read_json(app.test_client().get("/services"), 503)["code"] == "service_unavailable"


def test_unreachable_database_gives_503(settings: Settings, closed_port: int) -> None:
    database_url = f"postgresql+psycopg://127.0.0.1:{closed_port}/lightstack"
    unreachable_settings = settings.model_copy(update={"database_url": database_url})
    app = create_app(unreachable_settings, create_memory_backends(), {})

    response = app.test_client().get("/accounts/link/callback?state=x")

    assert read_json(response, 503)["code"] == "service_unavailable"
