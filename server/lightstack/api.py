"""The routes and the OpenAPI document that describes them."""

from flask import Flask, Response
from flask_smorest import Api

from lightstack import status_routes
from lightstack.accounts import routes as account_routes
from lightstack.accounts.auth import guard_account_parameter
from lightstack.connectors.deadline import set_deadline
from lightstack.error_handlers import install_error_handlers
from lightstack.media import routes as media_routes
from lightstack.photos.routes import albums, groups, people, photos
from lightstack.schemas import ErrorSchema
from lightstack.uploads import routes as upload_routes

BLUEPRINTS = [
    status_routes.blueprint,
    account_routes.blueprint,
    photos.blueprint,
    albums.blueprint,
    groups.blueprint,
    people.blueprint,
    upload_routes.blueprint,
    media_routes.blueprint,
]
# The app gives up after 30 seconds, and should receive our error before then.
SERVICE_DEADLINE_SECONDS = 25


def install_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Lightstack API", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(spec_kwargs={"security": [{}, {"sessionToken": []}]})
    api.ERROR_SCHEMA = ErrorSchema
    api.init_app(app)
    api.spec.components.security_scheme(
        "sessionToken", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    install_error_handlers(app)
    app.before_request(lambda: set_deadline(SERVICE_DEADLINE_SECONDS))
    app.before_request(guard_account_parameter)
    app.teardown_request(lambda _error: set_deadline(None))
    app.after_request(_add_default_headers)
    return api


def _add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
