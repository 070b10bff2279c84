import hashlib
import json

from flask import Response, abort, jsonify, make_response, request, send_file
from flask.typing import ResponseReturnValue

from dev.simulators.base import SimulatorContext
from dev.simulators.dropbox.entries import (
    abort_with_error,
    format_entry,
    format_feed_entry,
    format_union,
)
from dev.simulators.oauth2 import AccessTokenError, OAuth2Policy, get_bearer_token
from dev.simulators.storage.base import StorageSimulator
from dev.simulators.storage.change_feed import InvalidCursorError
from dev.simulators.storage.contents import get_content_path, get_hex_digest
from dev.simulators.storage.file_tree import Node
from dev.simulators.storage.upload_sessions import UploadSession
from lightstack.connectors.http import JsonObject

POLICY = OAuth2Policy(
    service_name="Dropbox", refresh="stable", token_lifetime_seconds=14_400, requires_pkce=True
)
PAGE_SIZE = 1000
THUMBNAIL_EDGES = {"w256h256": 256, "w640h480": 640, "w1024h768": 1024, "w2048h1536": 2048}


class DropboxSimulator(StorageSimulator):
    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context, POLICY)
        self.blueprint.register_error_handler(AccessTokenError, _build_token_error_response)
        self.add_oauth2_routes("/oauth2/authorize", "/oauth2/token")
        for route, operation, view in (
            ("users/get_current_account", "account", self.get_current_account),
            ("auth/token/revoke", "revoke", self.revoke_token),
            ("files/list_folder", "list_folder", self.list_folder),
            ("files/list_folder/continue", "list_folder_continue", self.continue_listing),
            ("files/get_metadata", "metadata", self.get_metadata),
            ("files/create_folder_v2", "create_directory", self.create_folder),
            ("files/get_thumbnail_v2", "thumbnail", self.get_thumbnail),
            ("files/download", "download", self.download_file),
            ("files/upload_session/start", "upload_start", self.start_upload),
            ("files/upload_session/append_v2", "upload_chunk", self.append_chunk),
            ("files/upload_session/finish", "upload", self.finish_upload),
        ):
            self.add_route("POST", f"/2/{route}", operation, view)

    def build_rate_limit_response(self, retry_after_seconds: int) -> Response:
        error = {"reason": format_union("too_many_requests"), "retry_after": retry_after_seconds}
        body = {"error_summary": "too_many_requests/", "error": error}
        return make_response(body, 429, {"Retry-After": str(retry_after_seconds)})

    def get_current_account(self) -> JsonObject:
        login = self.oauth.authenticate()
        return {"account_id": f"dbid:{login.id}", "name": {"display_name": login.name}}

    def revoke_token(self) -> Response:
        self.oauth.authenticate()
        self.oauth.revoke_grant(get_bearer_token())
        return jsonify(None)

    def list_folder(self) -> JsonObject:
        if request.json["path"] != "" or not request.json.get("recursive"):
            abort(400, "Only a recursive listing of the root is simulated")
        return self._read_feed(self.feed.get_listing_cursor())

    def continue_listing(self) -> JsonObject:
        return self._read_feed(request.json["cursor"])

    def get_metadata(self) -> JsonObject:
        return format_entry(self.tree, self._require_node(request.json["path"]))

    def create_folder(self) -> JsonObject:
        login, path = self.oauth.authenticate(), _require_valid_path(request.json["path"])
        if self.tree.find_by_path(login.id, path):
            abort_with_error("path", "conflict", "folder")
        return {"metadata": format_entry(self.tree, self.tree.create_directories(login.id, path))}

    def get_thumbnail(self) -> Response:
        argument = _read_argument()
        node = self._require_node(argument["resource"]["path"])
        thumbnail_path = self.render_thumbnail(node, THUMBNAIL_EDGES[argument["size"]])
        if thumbnail_path is None:
            abort_with_error("unsupported_extension")
        return send_file(thumbnail_path, "application/octet-stream")

    def download_file(self) -> Response:
        node = self._require_node(_read_argument()["path"])
        response = send_file(get_content_path(node), "application/octet-stream")
        response.headers["Dropbox-API-Result"] = json.dumps(format_entry(self.tree, node))
        return response

    def start_upload(self) -> JsonObject:
        session = self.start_session(self._require_node(""))
        session.content.write(request.get_data())
        return {"session_id": session.id}

    def append_chunk(self) -> Response:
        self._append_to_session()
        return jsonify(None)

    def finish_upload(self) -> JsonObject:
        session, commit = self._append_to_session("lookup_failed"), _read_argument()["commit"]
        if commit["mode"] != "add" or commit["autorename"]:
            abort(400, "Only mode add without autorename is simulated")
        if self.is_quota_full():
            abort_with_error("path", "insufficient_space")
        parent_path, _, session.name = _require_valid_path(commit["path"]).rpartition("/")
        with self.tree.lock:
            login_id = session.directory.login_id
            session.directory = self.tree.create_directories(login_id, parent_path)
            existing = self.tree.find_child(session.directory, session.name)
            if existing and not _has_same_content(existing, session):
                abort_with_error("path", "conflict", "file")
            return format_entry(self.tree, existing or self.finish_session(session))

    def _append_to_session(self, *parent_tags: str) -> UploadSession:
        """`append_v2` reports a lookup error at the top level, and `finish` nests it."""
        self.oauth.authenticate()
        cursor = _read_argument()["cursor"]
        session = self.upload_sessions.get(cursor["session_id"])
        if session is None:
            abort_with_error(*parent_tags, "not_found")
        if cursor["offset"] != session.received_bytes:
            abort_with_error(*parent_tags, "incorrect_offset")
        session.content.write(request.get_data())
        return session

    def _read_feed(self, cursor: str) -> JsonObject:
        login = self.oauth.authenticate()
        try:
            page = self.feed.read_page(login.id, cursor, self.limit_page_size(PAGE_SIZE))
        except InvalidCursorError:
            abort_with_error("reset")
        entries = [item for entry in page.entries for item in format_feed_entry(self.tree, entry)]
        return {"entries": entries, "cursor": page.cursor, "has_more": page.has_more}

    def _require_node(self, path: str) -> Node:
        login = self.oauth.authenticate()
        if path.startswith("id:"):
            node = self.tree.get_node(login.id, int(path.removeprefix("id:")))
        else:
            node = self.tree.find_by_path(login.id, path)
        return node or abort_with_error("path", "not_found")


def _read_argument() -> JsonObject:
    header = request.headers["Dropbox-API-Arg"]
    if not header.isascii():
        abort(400, "Dropbox-API-Arg must be ASCII")
    return dict(json.loads(header))


def _require_valid_path(path: str) -> str:
    if any(character > "\uffff" for character in path):
        abort_with_error("path", "malformed_path")
    return path


def _has_same_content(node: Node, session: UploadSession) -> bool:
    sha256 = hashlib.sha256(session.content.getvalue()).hexdigest()
    return not node.is_directory and get_hex_digest(node, "sha256") == sha256


def _build_token_error_response(error: AccessTokenError) -> ResponseReturnValue:
    tag = "expired_access_token" if error.reason == "expired" else "invalid_access_token"
    return {"error_summary": f"{tag}/", "error": format_union(tag)}, 401


def create_simulator(context: SimulatorContext) -> DropboxSimulator:
    return DropboxSimulator(context)
