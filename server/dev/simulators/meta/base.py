"""Sign-in, authentication and the image host of a Graph API simulator."""

import hashlib
import hmac
from collections.abc import Callable
from typing import ClassVar

from flask import Response, abort, render_template, request

from dev.simulators.base import Simulator, SimulatorContext
from dev.simulators.images import send_image
from dev.simulators.logins import CLIENT_SECRET, Login
from dev.simulators.meta.graph import GraphError
from dev.simulators.oauth2 import (
    AccessTokenError,
    GrantError,
    OAuth2Policy,
    OAuth2Server,
    get_bearer_token,
)

# Takes a sample index, a width and a height.
ImageUrlBuilder = Callable[[int, int, int], str]

TOKEN_LIFETIME_SECONDS = 60 * 24 * 3600
SUBCODES_BY_REASON = {"expired": 463, "revoked": 458}


class MetaSimulator(Simulator):
    """Graph routes are under `/graph`; the app is assumed to require `appsecret_proof`."""

    service_name: ClassVar[str]

    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context)
        policy = OAuth2Policy(
            service_name=self.service_name,
            refresh="none",
            token_lifetime_seconds=TOKEN_LIFETIME_SECONDS,
        )
        self.oauth = OAuth2Server(context, policy)
        self.blueprint.register_error_handler(GraphError, GraphError.build_response)
        self.blueprint.register_error_handler(GrantError, _build_grant_error_response)
        self.blueprint.register_error_handler(AccessTokenError, _build_token_error_response)
        self.blueprint.add_url_rule(
            "/cdn/<int:sample_index>_<int:width>x<int:height>_n.jpg", "image", self._send_image
        )
        self.blueprint.add_url_rule("/www/<path:path>", "web_page", self._render_web_page)

    def revoke_tokens(self, login_id: str) -> None:
        self.oauth.revoke_tokens(login_id)

    def expire_tokens(self, login_id: str) -> None:
        self.oauth.expire_tokens(login_id)

    def build_rate_limit_response(self, retry_after_seconds: int) -> Response:
        """The Graph API sends neither HTTP 429 nor Retry-After."""
        return GraphError(4, "Application request limit reached").build_response()

    def build_api_error_response(self, code: int) -> Response:
        return GraphError(code, "Injected failure").build_response()

    def authenticate(self) -> Login:
        login = self.oauth.authenticate()
        expected_proof = _compute_signature(get_bearer_token() or "")
        if request.args.get("appsecret_proof") != expected_proof:
            raise GraphError(100, "Invalid appsecret_proof provided in the API argument")
        return login

    def build_image_url(self, sample_index: int, width: int, height: int) -> str:
        file_name = f"{sample_index}_{width}x{height}_n.jpg"
        return f"{self.context.base_url}/cdn/{file_name}?oh={_compute_signature(file_name)[:32]}"

    def _send_image(self, sample_index: int, width: int, height: int) -> Response:
        signature = self.build_image_url(sample_index, width, height).rpartition("=")[2]
        if request.args.get("oh") != signature:
            abort(403, "Bad URL hash")
        source_path = self.context.sample_photos[sample_index].path
        return send_image(self.context.renderer.render_jpeg(source_path, width, height))

    def _render_web_page(self, path: str) -> str:
        return render_template("web_page.html", service_name=self.service_name, title=f"/{path}")


def _compute_signature(text: str) -> str:
    return hmac.new(CLIENT_SECRET.encode(), text.encode(), hashlib.sha256).hexdigest()


def _build_grant_error_response(error: GrantError) -> Response:
    return GraphError(100, f"Invalid verification code: {error.error}").build_response()


def _build_token_error_response(error: AccessTokenError) -> Response:
    subcode = SUBCODES_BY_REASON.get(error.reason)
    return GraphError(190, "Error validating access token", subcode).build_response()
