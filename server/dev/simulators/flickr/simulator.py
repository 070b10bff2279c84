"""The Flickr simulator's endpoints: OAuth, REST and upload."""

from flask import Response, abort, request
from pydantic import JsonValue
from werkzeug import Response as BaseResponse

from dev.simulators.base import Simulator, SimulatorContext, build_error_page
from dev.simulators.flickr.call import Call
from dev.simulators.flickr.envelope import (
    FlickrError,
    build_failure_response,
    build_success_response,
)
from dev.simulators.flickr.library import Library
from dev.simulators.flickr.methods import (
    albums,
    groups,
    people,
    photo_details,
    photo_edits,
    pools,
    search,
    uploads,
)
from dev.simulators.flickr.seed.users import USER_IDS_BY_LOGIN, USERS
from dev.simulators.flickr.static_routes import StaticRoutes
from dev.simulators.logins import CLIENT_ID
from dev.simulators.oauth1_server import AccessToken, OAuth1Server, build_form_response
from dev.simulators.oauth1_signature import OAuthProblemError
from dev.simulators.uploads import StoredUpload

# Flickr's own SDK signs the real URL, wherever it sends the request.
CANONICAL_ORIGINS = ("https://api.flickr.com", "https://www.flickr.com", "https://up.flickr.com")
PERMISSIONS = ("read", "write", "delete")
READ_METHODS = {
    **albums.READ_METHODS,
    **groups.READ_METHODS,
    **people.READ_METHODS,
    **photo_details.READ_METHODS,
    **pools.READ_METHODS,
    **search.READ_METHODS,
    **uploads.READ_METHODS,
}
WRITE_METHODS = {
    **albums.WRITE_METHODS,
    **people.WRITE_METHODS,
    **photo_edits.WRITE_METHODS,
    **pools.WRITE_METHODS,
}


class FlickrSimulator(Simulator):
    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context)
        self._library = Library(context)
        self._oauth = OAuth1Server(context, "Flickr")
        for path, endpoint, view in (
            ("oauth/request_token", "request_token", self._oauth.issue_request_token),
            ("oauth/authorize", "sign_in", self._handle_sign_in),
            ("oauth/access_token", "access_token", self._issue_access_token),
            ("rest/", "rest", self._call_method),
            ("upload/", "upload", self._upload_photo),
        ):
            self.blueprint.add_url_rule(
                f"/services/{path}", endpoint, view, methods=["GET", "POST"], strict_slashes=False
            )
        self.blueprint.register_error_handler(FlickrError, build_failure_response)
        self.blueprint.register_error_handler(OAuthProblemError, OAuthProblemError.build_response)
        StaticRoutes(context, self._library).register_routes(self.blueprint)

    def revoke_tokens(self, login_id: str) -> None:
        """Later calls get HTTP 200 with code 98."""
        self._oauth.revoke_tokens(login_id)

    def expire_tokens(self, login_id: str) -> None:
        """Later calls get HTTP 401 with `token_rejected`."""
        self._oauth.delete_tokens(login_id)

    def reset(self) -> None:
        super().reset()
        self._library.reload()

    def get_operation(self) -> str:
        endpoint = super().get_operation()
        if endpoint == "rest":
            return request.values.get("method", endpoint)
        return "image" if endpoint == "icon" else endpoint

    def build_rate_limit_response(self, retry_after_seconds: int) -> Response:
        """Flickr is not known to send Retry-After."""
        return build_error_page(429)

    def build_api_error_response(self, code: int) -> Response:
        return build_failure_response(FlickrError(code, "Injected failure"))

    def describe_upload(self, upload: StoredUpload) -> dict[str, JsonValue]:
        photos = reversed(self._library.photos.values())
        photo = next((photo for photo in photos if photo.upload_id == upload.id), None)
        if photo is None:
            return {}
        return {
            "remoteId": photo.id,
            "title": photo.title,
            "caption": photo.description,
            "tags": list(photo.tags),
            "privacy": photo.privacy,
            "takenAt": photo.taken_at and photo.taken_at.replace(" ", "T"),
            "lat": photo.location.latitude if photo.location else None,
            "lon": photo.location.longitude if photo.location else None,
            "width": photo.width,
            "height": photo.height,
            "albumIds": [album.id for album in self._library.list_albums_containing(photo.id)],
            "groupIds": [group.nsid for group in self._library.list_groups_containing(photo.id)],
        }

    def _handle_sign_in(self) -> BaseResponse:
        permission = request.args.get("perms")
        if permission not in PERMISSIONS:
            abort(400, "Flickr doesn't recognise the permission set.")
        return self._oauth.authorize_request_token(permission)

    def _issue_access_token(self) -> BaseResponse:
        access_token = self._oauth.issue_access_token()
        user = USERS[USER_IDS_BY_LOGIN[access_token.login_id]]
        return build_form_response(
            fullname="",
            oauth_token=access_token.token,
            oauth_token_secret=access_token.secret,
            user_nsid=user.nsid,
            username=user.name,
        )

    def _call_method(self) -> Response:
        access_token = self._authenticate()
        call = self._build_call(access_token)
        name = call.get_text("method")
        if name in READ_METHODS:
            return build_success_response(READ_METHODS[name](call))
        if name not in WRITE_METHODS:
            raise FlickrError(112, f'Method "{name}" not found')
        _require_write_access(access_token)
        with self.context.state.lock:
            return build_success_response(WRITE_METHODS[name](call))

    def _upload_photo(self) -> Response:
        access_token = _require_write_access(self._authenticate())
        call, file = self._build_call(access_token), request.files.get("photo")
        return build_success_response(
            uploads.upload_photo(call, self.context, access_token.login_id, file)
        )

    def _authenticate(self) -> AccessToken | None:
        path = request.path.removeprefix(f"/{self.context.service}")
        access_token = self._oauth.authenticate_request(item + path for item in CANONICAL_ORIGINS)
        if access_token is None and request.values.get("api_key") != CLIENT_ID:
            raise FlickrError(100, "Invalid API Key (Key has invalid format)")
        if access_token is not None and access_token.is_revoked:
            raise FlickrError(98, "Invalid auth token")
        return access_token

    def _build_call(self, access_token: AccessToken | None) -> Call:
        return Call(
            arguments=request.values.to_dict(),
            viewer_id=USER_IDS_BY_LOGIN[access_token.login_id] if access_token else None,
            library=self._library,
            settings=self.context.control.settings,
            base_url=self.context.base_url,
        )


def _require_write_access(access_token: AccessToken | None) -> AccessToken:
    if access_token is None or access_token.permission == "read":
        raise FlickrError(99, "Insufficient permissions. Method requires write privileges.")
    if request.method != "POST":
        raise FlickrError(120, "Method requires POST")
    return access_token


def create_simulator(context: SimulatorContext) -> Simulator:
    return FlickrSimulator(context)
