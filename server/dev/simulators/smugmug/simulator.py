"""The SmugMug simulator: API v2 with OAuth 1.0a. Storage is unlimited, so no quota is ever full."""

from flask import Response, jsonify, render_template, request, send_file
from pydantic import JsonValue
from werkzeug import Response as BaseResponse

from dev.simulators.base import Simulator, SimulatorContext
from dev.simulators.images import scale_to_fit
from dev.simulators.logins import Login
from dev.simulators.oauth1_server import OAuth1Server, build_form_response
from dev.simulators.oauth1_signature import OAuthProblemError
from dev.simulators.smugmug.api_routes import ApiRoutes
from dev.simulators.smugmug.envelope import Resource, SmugMugError
from dev.simulators.smugmug.library import Library
from dev.simulators.smugmug.resources import ORIGINAL_SIZE_CODE, SIZES
from dev.simulators.smugmug.upload import UploadRefusedError, receive_upload
from dev.simulators.uploads import StoredUpload

OAUTH_PATH = "/services/oauth/1.0a"


class SmugMugSimulator(Simulator):
    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context)
        self._library = Library(context)
        self._oauth = OAuth1Server(context, "SmugMug")
        add_rule = self.blueprint.add_url_rule
        for name, endpoint, view in (
            ("getRequestToken", "request_token", self._oauth.issue_request_token),
            ("authorize", "sign_in", self._handle_sign_in),
            ("getAccessToken", "access_token", self._issue_access_token),
        ):
            add_rule(f"{OAUTH_PATH}/{name}", endpoint, view, methods=["GET", "POST"])
        add_rule("/upload/", "upload", self._upload_image, methods=["POST"])
        add_rule("/photos/i-<key>/0/<size_code>/<file_name>", "image", self._send_image)
        add_rule("/www/<path:path>", "web_page", self._render_web_page)
        ApiRoutes(context, self._library, self._authenticate).register_routes(self.blueprint)
        self.blueprint.register_error_handler(SmugMugError, SmugMugError.build_response)
        self.blueprint.register_error_handler(OAuthProblemError, _build_oauth_problem_response)

    def revoke_tokens(self, login_id: str) -> None:
        self._oauth.delete_tokens(login_id)

    def reset(self) -> None:
        super().reset()
        self._library.reload()

    def build_api_error_response(self, code: int) -> Response:
        if self.get_operation() == "upload":
            return jsonify(UploadRefusedError(code, "Injected failure").build_body())
        return SmugMugError(code, "Injected failure").build_response()

    def describe_upload(self, upload: StoredUpload) -> dict[str, JsonValue]:
        images = self._library.images.values()
        image = next((image for image in images if image.upload_id == upload.id), None)
        if image is None:
            return {}
        return {
            "remoteId": f"{image.key}-0",
            "title": image.title,
            "caption": image.caption,
            "tags": list(image.keywords),
            "lat": image.location.latitude if image.location else None,
            "lon": image.location.longitude if image.location else None,
            "albumIds": [image.album_key],
        }

    def _handle_sign_in(self) -> BaseResponse:
        access = request.args.get("Access", "Public")
        permissions = request.args.get("Permissions", "Read")
        return self._oauth.authorize_request_token(f"{access} {permissions}")

    def _issue_access_token(self) -> BaseResponse:
        access_token = self._oauth.issue_access_token()
        return build_form_response(
            oauth_token=access_token.token, oauth_token_secret=access_token.secret
        )

    def _authenticate(self) -> Login:
        access_token = self._oauth.authenticate_request()
        if access_token is None:
            raise SmugMugError(401, "Unauthorized")
        if request.method != "GET" and access_token.permission != "Full Modify":
            raise SmugMugError(403, "The required permissions were not granted")
        return next(login for login in self.context.logins if login.id == access_token.login_id)

    def _upload_image(self) -> Resource:
        return receive_upload(self.context, self._library, self._authenticate())

    def _send_image(self, key: str, size_code: str, file_name: str) -> Response:
        """Every image needs its owner's signature, as those in a private album do."""
        login, image = self._authenticate(), self._library.images.get(key)
        if image is None or image.login_id != login.id:
            raise SmugMugError(404, "Not Found")
        if image.upload_id is None:
            samples = self.context.sample_photos
            source_path = samples[image.sample_index % len(samples)].path
        else:
            source_path = self.context.uploads.get_path(image.upload_id)
        if size_code == ORIGINAL_SIZE_CODE:
            return send_file(source_path, download_name=image.file_name)
        size = scale_to_fit(image.width, image.height, SIZES[size_code][1])
        return send_file(self.context.renderer.render_jpeg(source_path, *size))

    def _render_web_page(self, path: str) -> str:
        return render_template("web_page.html", service_name="SmugMug", title=f"/{path}")


def _build_oauth_problem_response(error: OAuthProblemError) -> Response:
    return SmugMugError(error.status, f"oauth_problem={error.problem}").build_response()


def create_simulator(context: SimulatorContext) -> Simulator:
    return SmugMugSimulator(context)
