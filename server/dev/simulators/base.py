"""The base class of a simulator, and what the framework gives it."""

from abc import ABC, abstractmethod
from dataclasses import dataclass

from flask import Blueprint, Response, request
from pydantic import JsonValue
from werkzeug.http import HTTP_STATUS_CODES

from dev.simulators.control import ServiceControl
from dev.simulators.images import ImageRenderer
from dev.simulators.logins import Login
from dev.simulators.sample_photos import SamplePhoto
from dev.simulators.state import StateStore
from dev.simulators.uploads import StoredUpload, UploadStore


@dataclass(frozen=True)
class SimulatorContext:
    service: str
    # The address of this service as a browser or phone reaches it, without a trailing slash.
    base_url: str
    logins: list[Login]
    sample_photos: list[SamplePhoto]
    renderer: ImageRenderer
    state: StateStore
    uploads: UploadStore
    control: ServiceControl


class Simulator(ABC):
    """A subclass adds its routes to `blueprint`, which is mounted at `/<service>`."""

    def __init__(self, context: SimulatorContext) -> None:
        self.context = context
        self.blueprint = Blueprint(context.service, __name__)

    @abstractmethod
    def revoke_tokens(self, login_id: str) -> None:
        """Invalidate every grant of the login, as its owner can on the service's website."""

    def expire_tokens(self, login_id: str) -> None:
        """Expire the login's access tokens. A service with refresh tokens overrides this."""
        self.revoke_tokens(login_id)

    def reset(self) -> None:
        """Restore the initial library. An override seeds its state after calling this."""
        self.context.uploads.delete_all()
        self.context.state.clear()
        self.context.control.reset()

    def get_operation(self) -> str:
        """Name the current request for call counts and faults: by default, its endpoint."""
        return str(request.endpoint).rpartition(".")[2]

    def build_rate_limit_response(self, retry_after_seconds: int) -> Response:
        response = build_error_page(429)
        response.headers["Retry-After"] = str(retry_after_seconds)
        return response

    def build_api_error_response(self, code: int) -> Response:
        """Respond with the service's own error `code`: by default, an HTTP status."""
        return build_error_page(code)

    def describe_upload(self, upload: StoredUpload) -> dict[str, JsonValue]:
        """Report the current metadata of `upload` to tests."""
        return {}


def build_error_page(status: int) -> Response:
    return Response(
        f"<html><body><h1>{status} {HTTP_STATUS_CODES.get(status, 'Error')}</h1></body></html>",
        status=status,
        mimetype="text/html",
    )
