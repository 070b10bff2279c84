"""Nextcloud's OAuth 2, OCS, preview and WebDAV endpoints."""

from typing import IO
from urllib.parse import quote, unquote, urlsplit

from flask import Response, abort, g, jsonify, request, send_file

from dev.simulators.base import SimulatorContext
from dev.simulators.logins import Login
from dev.simulators.nextcloud.chunk_store import ChunkStore
from dev.simulators.nextcloud.dav_xml import build_dav_error, build_multistatus, format_etag
from dev.simulators.oauth2 import AccessTokenError, GrantError, OAuth2Policy, get_bearer_token
from dev.simulators.storage.base import StorageSimulator
from dev.simulators.storage.contents import get_content_path, get_hex_digest, get_mime_type
from dev.simulators.storage.file_tree import Node

SESSION_COOKIE = "oc_session"
ROOT_RULE = "/remote.php/dav/files/<user_id>/"
PATH_RULE = f"{ROOT_RULE}<path:path>"
SESSION_RULE = "/remote.php/dav/uploads/<user_id>/<session_id>"
PREVIEW_EDGES = (64, 256, 1024, 4096)
_GRANT_ERRORS = {"invalid_grant": "invalid_request", "unsupported_grant_type": "invalid_grant"}


class NextcloudSimulator(StorageSimulator):
    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context, OAuth2Policy(service_name="Nextcloud", refresh="single_use"))
        self._chunk_store = ChunkStore()
        self.add_oauth2_routes(
            "/index.php/apps/oauth2/authorize", "/index.php/apps/oauth2/api/v1/token"
        )
        for method, rule, operation, view in (
            ("GET", "/ocs/v2.php/cloud/user", "account", self.get_user),
            ("DELETE", "/ocs/v2.php/core/apppassword", "revoke", self.revoke_grant),
            ("GET", "/index.php/core/preview", "thumbnail", self.get_preview),
            ("PROPFIND", ROOT_RULE, "list_root", self.list_path),
            ("PROPFIND", PATH_RULE, "list_path", self.list_path),
            ("MKCOL", PATH_RULE, "create_directory", self.create_directory),
            ("GET", PATH_RULE, "download", self.get_file),
            ("PUT", PATH_RULE, "upload", self.put_file),
            ("MKCOL", SESSION_RULE, "upload_start", self.create_session),
            ("PUT", f"{SESSION_RULE}/<int:number>", "upload_chunk", self.put_chunk),
            ("MOVE", f"{SESSION_RULE}/.file", "upload_commit", self.assemble_chunks),
            ("DELETE", SESSION_RULE, "upload_abort", self.delete_session),
        ):
            self.add_route(method, rule, operation, view)
        self.blueprint.register_error_handler(AccessTokenError, _build_unauthorized_response)
        self.blueprint.after_request(_set_session_cookie)

    def grant_token(self) -> Response:
        token = self.oauth.grant_token()
        return jsonify(
            {**self.oauth.format_token(token), "token_type": "Bearer", "user_id": token.login_id}
        )

    def build_grant_error_response(self, error: GrantError) -> Response:
        response = jsonify(error=_GRANT_ERRORS.get(error.error, error.error))
        response.status_code = 400
        return response

    def get_user(self) -> Response:
        login = self._authenticate()
        return _build_ocs_response({"id": login.id, "display-name": login.name})

    def revoke_grant(self) -> Response:
        self._authenticate()
        self.oauth.revoke_grant(get_bearer_token())
        return _build_ocs_response({})

    def get_preview(self) -> Response:
        node = self.tree.get_node(self._authenticate().id, request.args.get("fileId", -1, int))
        requested_edge = request.args.get("x", 32, int)
        edge = next((edge for edge in PREVIEW_EDGES if edge >= requested_edge), PREVIEW_EDGES[-1])
        preview_path = self.render_thumbnail(node, edge) if node else None
        if preview_path is None:
            return Response("[]", 404, mimetype="application/json")
        return send_file(preview_path, mimetype="image/jpeg")

    def list_path(self, user_id: str, path: str = "") -> Response:
        node = self._require_node(user_id, path)
        children = [] if request.headers.get("Depth") == "0" else self.tree.list_children(node)
        path_prefix = urlsplit(self.context.base_url).path
        root_href = f"{path_prefix}/remote.php/dav/files/{quote(user_id)}"
        return build_multistatus(self.tree, [node, *children], root_href)

    def create_directory(self, user_id: str, path: str) -> Response:
        parent_path, _, name = path.rpartition("/")
        parent = self._require_node(user_id, parent_path)
        with self.tree.lock:
            if self.tree.find_child(parent, name):
                return build_dav_error(405, "MethodNotAllowed", "The resource already exists")
            self.tree.add_node(parent, name)
        return Response(status=201)

    def get_file(self, user_id: str, path: str) -> Response:
        node = self._require_node(user_id, path)
        return send_file(get_content_path(node), mimetype=get_mime_type(node))

    def put_file(self, user_id: str, path: str) -> Response:
        may_overwrite = request.headers.get("If-None-Match") != "*"
        return self._write_file(user_id, path, request.stream, may_overwrite)

    def create_session(self, user_id: str, session_id: str) -> Response:
        self._parse_destination(user_id)
        self._chunk_store.create_session(f"{user_id}/{session_id}")
        return Response(status=201)

    def put_chunk(self, user_id: str, session_id: str, number: int) -> Response:
        self._parse_destination(user_id)
        self._chunk_store.add_chunk(f"{user_id}/{session_id}", number)
        return Response(status=201)

    def assemble_chunks(self, user_id: str, session_id: str) -> Response:
        path = self._parse_destination(user_id)
        content = self._chunk_store.join_chunks(f"{user_id}/{session_id}")
        response = self._write_file(user_id, path, content, request.headers.get("Overwrite") != "F")
        self._chunk_store.delete_session(f"{user_id}/{session_id}")
        return response

    def delete_session(self, user_id: str, session_id: str) -> Response:
        self._require_node(user_id, "")
        self._chunk_store.delete_session(f"{user_id}/{session_id}")
        return Response(status=204)

    def _parse_destination(self, user_id: str) -> str:
        """Return the file path in the `Destination` header, which a chunked upload requires."""
        self._require_node(user_id, "")
        _, separator, path = unquote(request.headers.get("Destination", "")).partition(
            f"/remote.php/dav/files/{user_id}/"
        )
        return path if separator else abort(build_dav_error(400, "BadRequest", "No Destination"))

    def _write_file(
        self, user_id: str, path: str, content: IO[bytes], may_overwrite: bool
    ) -> Response:
        directory_path, _, name = path.rpartition("/")
        directory = self._require_node(user_id, directory_path)
        if self.is_quota_full():
            abort(build_dav_error(507, "InsufficientStorage", "Insufficient space"))
        with self.tree.lock:
            existing = self.tree.find_child(directory, name)
            if existing and not may_overwrite:
                abort(build_dav_error(412, "PreconditionFailed", "The resource already exists"))
            if existing:
                content_path = self.save_content(directory, name, content)
                node = self.tree.replace_content(existing, content_path)
            else:
                node = self.store_file(directory, name, content)
        headers = {"OC-FileId": f"{node.id:08}ocsimulator", "OC-Etag": format_etag(self.tree, node)}
        if request.headers.get("X-Hash") == "sha256":
            headers["X-Hash-SHA256"] = get_hex_digest(node, "sha256")
        return Response(status=204 if existing else 201, headers=headers)

    def _authenticate(self) -> Login:
        """A session cookie takes precedence, so a client that shares cookies mixes accounts."""
        session_token = request.cookies.get(SESSION_COOKIE)
        if session_token:
            self.context.control.record_call("request_with_cookie")
        login = self.oauth.authenticate(session_token)
        g.session_token = session_token or get_bearer_token()
        return login

    def _require_node(self, user_id: str, path: str) -> Node:
        is_own_path = self._authenticate().id == user_id
        node = self.tree.find_by_path(user_id, path) if is_own_path else None
        message = f"File with name {path} could not be located"
        return node or abort(build_dav_error(404, "NotFound", message))


def _build_ocs_response(data: dict[str, str]) -> Response:
    if request.headers.get("OCS-APIRequest") != "true":
        abort(412, "CSRF check failed")
    return jsonify(ocs={"meta": {"status": "ok", "statuscode": 200, "message": "OK"}, "data": data})


def _build_unauthorized_response(_error: AccessTokenError) -> Response:
    return build_dav_error(401, "NotAuthenticated", "Bearer token was incorrect")


def _set_session_cookie(response: Response) -> Response:
    if "session_token" in g:
        response.set_cookie(SESSION_COOKIE, g.session_token, httponly=True)
    return response


def create_simulator(context: SimulatorContext) -> NextcloudSimulator:
    return NextcloudSimulator(context)
