import re

from flask import Response, request, send_file
from flask.typing import ResponseReturnValue

from dev.simulators.base import SimulatorContext
from dev.simulators.google_drive.resources import (
    DIRECTORY_MIME_TYPE,
    abort_with_error,
    build_error_response,
    format_file,
    format_id,
    parse_id,
    select_fields,
)
from dev.simulators.oauth2 import AccessTokenError, OAuth2Policy
from dev.simulators.storage.base import StorageSimulator
from dev.simulators.storage.change_feed import FeedPage, InvalidCursorError
from dev.simulators.storage.contents import get_content_path, get_mime_type
from dev.simulators.storage.file_tree import Node
from lightstack.connectors.http import JsonObject

POLICY = OAuth2Policy(service_name="Google Drive", refresh="stable", requires_pkce=True)
CHUNK_MULTIPLE_BYTES = 262_144
CHILD_QUERY = re.compile(r"'(\w+)' in parents and name = '((?:[^'\\]|\\.)*)' and trashed = false")


class GoogleDriveSimulator(StorageSimulator):
    """Two `q` forms are understood: a child by name, and all images and directories."""

    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context, POLICY)
        self.blueprint.register_error_handler(
            AccessTokenError, lambda _: build_error_response(401, "authError")
        )
        self.add_oauth2_routes("/o/oauth2/v2/auth", "/token")
        self.add_route("POST", "/revoke", "revoke", self.revoke_token)
        self.add_route("GET", "/drive/v3/about", "account", self.get_about)
        self.add_route("GET", "/drive/v3/files", "list_files", self.list_files)
        self.add_route("POST", "/drive/v3/files", "create_directory", self.create_folder)
        self.add_route("GET", "/drive/v3/files/generateIds", "generate_id", self.generate_id)
        self.add_route("GET", "/drive/v3/files/<file_id>", "metadata", self.get_file)
        self.add_route("GET", "/drive/v3/changes", "list_changes", self.list_changes)
        self.add_route("GET", "/drive/v3/changes/startPageToken", "start", self.get_start_token)
        self.add_route("GET", "/drive-storage/<file_id>=s<int:edge>", "thumbnail", self.get_image)
        self.add_route("POST", "/upload/drive/v3/files", "upload_start", self.start_upload)
        self.add_route("PUT", "/upload/drive/v3/files", "upload", self.append_chunk)

    def get_operation(self) -> str:
        return "download" if request.args.get("alt") == "media" else super().get_operation()

    def build_rate_limit_response(self, retry_after_seconds: int) -> Response:
        return build_error_response(403, "userRateLimitExceeded")

    def grant_token(self) -> JsonObject:
        token = self.oauth.grant_token()
        return {**self.oauth.format_token(token), "scope": token.scope}

    def revoke_token(self) -> ResponseReturnValue:
        """Google withdraws every grant that the user gave this client."""
        token = self.oauth.find_token(request.values.get("token"))
        if token is None:
            return {"error": "invalid_token"}, 400
        self.oauth.revoke_tokens(token.login_id)
        return {}

    def get_about(self) -> JsonObject:
        login = self.oauth.authenticate()
        return select_fields({"user": {"permissionId": login.id, "displayName": login.name}})

    def list_files(self) -> JsonObject:
        if match := CHILD_QUERY.fullmatch(request.args["q"]):
            if self.context.control.settings.has_short_pages and "pageToken" not in request.args:
                return select_fields({"files": [], "nextPageToken": "after-empty-page"})
            name = re.sub(r"\\(.)", r"\1", match[2])
            children = self.tree.list_children(self._require_node(match[1]))
            return {"files": [self._format_file(node) for node in children if node.name == name]}
        if "mimeType contains 'image/'" not in request.args["q"]:
            abort_with_error(400, "invalid")
        page = self._read_feed(request.args.get("pageToken", self.feed.get_listing_cursor()))
        nodes = [entry.node for entry in page.entries if _is_image_or_directory(entry.node)]
        next_page = {"nextPageToken": page.cursor} if page.has_more else {}
        return select_fields({"files": [self._format_file(node) for node in nodes], **next_page})

    def generate_id(self) -> JsonObject:
        return {"ids": [format_id(self.tree.reserve_id(self.oauth.authenticate().id))]}

    def get_start_token(self) -> JsonObject:
        self.oauth.authenticate()
        return {"startPageToken": self.feed.get_latest_cursor()}

    def list_changes(self) -> JsonObject:
        page = self._read_feed(request.args["pageToken"])
        changes = [
            {"fileId": format_id(node.id), "removed": False, "file": self._format_file(node)}
            for node in (entry.node for entry in page.entries)
        ]
        token_name = "nextPageToken" if page.has_more else "newStartPageToken"
        return select_fields({"changes": changes, token_name: page.cursor})

    def get_file(self, file_id: str) -> ResponseReturnValue:
        node = self._require_node(file_id)
        if request.args.get("alt") == "media":
            return send_file(get_content_path(node), get_mime_type(node))
        return self._format_file(node)

    def get_image(self, file_id: str, edge: int) -> Response:
        thumbnail_path = self.render_thumbnail(self._require_node(file_id), edge)
        return send_file(thumbnail_path or abort_with_error(404, "notFound"))

    def create_folder(self) -> JsonObject:
        if request.json["mimeType"] != DIRECTORY_MIME_TYPE:
            abort_with_error(400, "invalid")
        return self._format_file(self.tree.add_node(self._require_parent(), request.json["name"]))

    def start_upload(self) -> ResponseReturnValue:
        directory = self._require_parent()
        if self.is_quota_full():
            abort_with_error(403, "storageQuotaExceeded")
        reserved_id = parse_id(request.json["id"]) if "id" in request.json else None
        if reserved_id and self.tree.get_node(directory.login_id, reserved_id):
            abort_with_error(409, "fileIdInUse")
        total_bytes = int(request.headers["X-Upload-Content-Length"])
        session = self.start_session(directory, request.json["name"], total_bytes)
        session.reserved_id = reserved_id
        return "", 200, {"Location": f"{request.url}&upload_id={session.id}"}

    def append_chunk(self) -> ResponseReturnValue:
        session = self.upload_sessions.get(request.args["upload_id"])
        if session is None:
            abort_with_error(404, "notFound")
        if not session.append_range(CHUNK_MULTIPLE_BYTES):
            abort_with_error(400, "badContent")
        if session.is_complete:
            return self._format_file(self.finish_session(session))
        return "", 308, {"Range": f"bytes=0-{session.received_bytes - 1}"}

    def _read_feed(self, cursor: str) -> FeedPage:
        login = self.oauth.authenticate()
        page_size = self.limit_page_size(request.args.get("pageSize", 100, type=int))
        try:
            return self.feed.read_page(login.id, cursor, page_size)
        except InvalidCursorError:
            abort_with_error(400, "invalid")

    def _format_file(self, node: Node) -> JsonObject:
        return format_file(node, self.context.base_url, has_thumbnail=self.has_thumbnail(node))

    def _require_parent(self) -> Node:
        return self._require_node(request.json.get("parents", ["root"])[0])

    def _require_node(self, file_id: str) -> Node:
        node = self.tree.get_node(self.oauth.authenticate().id, parse_id(file_id))
        return node or abort_with_error(404, "notFound")


def _is_image_or_directory(node: Node) -> bool:
    return node.is_directory or get_mime_type(node).startswith("image/")


def create_simulator(context: SimulatorContext) -> GoogleDriveSimulator:
    return GoogleDriveSimulator(context)
