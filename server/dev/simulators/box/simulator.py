import re

from flask import Response, redirect, request, send_file
from flask.typing import ResponseReturnValue

from dev.simulators.base import SimulatorContext
from dev.simulators.box.items import (
    abort_with_conflict,
    abort_with_error,
    build_error_response,
    format_event,
    format_item,
    format_requested_fields,
)
from dev.simulators.box.uploads import BoxUploadRoutes
from dev.simulators.oauth2 import AccessTokenError, OAuth2Policy
from dev.simulators.storage.base import StorageSimulator
from dev.simulators.storage.change_feed import FeedPage, InvalidCursorError
from dev.simulators.storage.contents import get_content_path, get_mime_type
from dev.simulators.storage.file_tree import Node
from dev.simulators.storage.signed_urls import require_signed_node, sign_node
from lightstack.connectors.http import JsonObject

POLICY = OAuth2Policy(service_name="Box", refresh="single_use")
DEFAULT_PAGE_SIZE = 100
JPEG_HINT = re.compile(r"\[jpg\?dimensions=(32|94|160|320|1024|2048)x\1\]")


class BoxSimulator(StorageSimulator):
    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context, POLICY)
        self.blueprint.register_error_handler(AccessTokenError, _build_token_error_response)
        self.add_oauth2_routes("/api/oauth2/authorize", "/oauth2/token")
        self.add_route("POST", "/oauth2/revoke", "revoke", self.revoke_token)
        self.add_route("GET", "/2.0/users/me", "account", self.get_user)
        self.add_route("GET", "/2.0/events", "list_changes", self.list_events)
        self.add_route("POST", "/2.0/folders", "create_directory", self.create_folder)
        self.add_route("GET", "/2.0/folders/<int:node_id>/items", "list_items", self.list_items)
        self.add_route("GET", "/2.0/files/<int:node_id>", "metadata", self.get_file)
        self.add_route("GET", "/2.0/files/<int:node_id>/content", "download", self.redirect_to_file)
        self.add_route("GET", "/dl/content", "image", self.send_content)
        self.add_route("GET", "/dl/<int:node_id>/jpg/<int:edge>/", "thumbnail", self.get_image)
        BoxUploadRoutes(self)

    def build_rate_limit_response(self, retry_after_seconds: int) -> Response:
        response = build_error_response(429, "rate_limit_exceeded")
        response.headers["Retry-After"] = str(retry_after_seconds)
        return response

    def revoke_token(self) -> str:
        self.oauth.authenticate_client()
        self.oauth.revoke_grant(request.form["token"])
        return ""

    def get_user(self) -> JsonObject:
        login = self.oauth.authenticate()
        return {"type": "user", "id": login.id, "name": login.name}

    def list_items(self, node_id: int) -> JsonObject:
        children = self.tree.list_children(self._require_node(node_id))
        children.sort(key=lambda node: not node.is_directory)
        start = request.args.get("marker", 0, type=int)
        end = start + self._get_page_size()
        return {
            "entries": [format_requested_fields(node) for node in children[start:end]],
            "next_marker": str(end) if end < len(children) else None,
        }

    def list_events(self) -> JsonObject:
        login, position = self.oauth.authenticate(), request.args["stream_position"]
        cursor = self.feed.get_latest_cursor() if position == "now" else position
        page = FeedPage([], cursor, has_more=True)
        # An empty page tells the client that the stream has ended.
        while page.has_more and not page.entries:
            try:
                page = self.feed.read_page(login.id, page.cursor, self._get_page_size())
            except InvalidCursorError:
                abort_with_error(400, "invalid_stream_position")
        return {
            "chunk_size": len(page.entries),
            "entries": [format_event(entry) for entry in page.entries],
            "next_stream_position": int(page.cursor),
        }

    def create_folder(self) -> ResponseReturnValue:
        parent, name = self._require_node(int(request.json["parent"]["id"])), request.json["name"]
        with self.tree.lock:
            if existing := self.tree.find_child(parent, name):
                abort_with_conflict(existing)
            return format_item(self.tree.add_node(parent, name)), 201

    def get_file(self, node_id: int) -> JsonObject:
        node = self._require_node(node_id)
        if request.args.get("fields") != "representations":
            return format_requested_fields(node)
        hint = JPEG_HINT.fullmatch(request.headers.get("x-rep-hints", ""))
        entries = []
        if hint and self.has_thumbnail(node):
            url = f"{self.context.base_url}/dl/{node.id}/jpg/{hint[1]}/{{+asset_path}}"
            entries.append({"content": {"url_template": url}, "status": {"state": "success"}})
        return {**format_requested_fields(node), "representations": {"entries": entries}}

    def get_image(self, node_id: int, edge: int) -> Response:
        thumbnail_path = self.render_thumbnail(self._require_node(node_id), edge)
        return send_file(thumbnail_path or abort_with_error(404, "not_found"))

    def redirect_to_file(self, node_id: int) -> ResponseReturnValue:
        signature = sign_node(self._require_node(node_id))
        return redirect(f"{self.context.base_url}/dl/content?signature={signature}")

    def send_content(self) -> Response:
        node = require_signed_node(self.tree)
        return send_file(get_content_path(node), get_mime_type(node))

    def _get_page_size(self) -> int:
        return self.limit_page_size(request.args.get("limit", DEFAULT_PAGE_SIZE, type=int))

    def _require_node(self, node_id: int) -> Node:
        node = self.tree.get_node(self.oauth.authenticate().id, node_id)
        return node or abort_with_error(404, "not_found")


def _build_token_error_response(_: AccessTokenError) -> ResponseReturnValue:
    return "", 401, {"WWW-Authenticate": 'Bearer realm="Service", error="invalid_token"'}


def create_simulator(context: SimulatorContext) -> BoxSimulator:
    return BoxSimulator(context)
