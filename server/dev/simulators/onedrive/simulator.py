import re

from flask import Response, redirect, request, send_file
from flask.typing import ResponseReturnValue

from dev.simulators.base import SimulatorContext
from dev.simulators.oauth2 import AccessTokenError, OAuth2Policy
from dev.simulators.onedrive.items import (
    abort_with_error,
    build_error_response,
    format_item,
    parse_id,
)
from dev.simulators.storage.base import StorageSimulator
from dev.simulators.storage.change_feed import InvalidCursorError
from dev.simulators.storage.contents import get_content_path, get_mime_type
from dev.simulators.storage.file_tree import Node
from dev.simulators.storage.signed_urls import require_signed_node, sign_node
from lightstack.connectors.http import JsonObject

POLICY = OAuth2Policy(service_name="OneDrive", refresh="rotating", requires_pkce=True)
DEFAULT_PAGE_SIZE = 200
CHUNK_MULTIPLE_BYTES = 327_680
CONFLICT_BEHAVIOUR = "@microsoft.graph.conflictBehavior"
INVALID_NAME = re.compile(r'["*:<>?/\\|]|^[ ~]|[ .]$')
ROOT_RULE = "/v1.0/me/drive/root"
ITEM_RULE = "/v1.0/me/drive/items/<item_id>"


class OneDriveSimulator(StorageSimulator):
    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context, POLICY)
        self.blueprint.register_error_handler(
            AccessTokenError, lambda _: build_error_response(401, "InvalidAuthenticationToken")
        )
        self.add_oauth2_routes("/common/oauth2/v2.0/authorize", "/common/oauth2/v2.0/token")
        self.add_route("GET", "/v1.0/me", "account", self.get_user)
        self.add_route("GET", f"{ROOT_RULE}/delta", "list_changes", self.get_delta)
        self.add_route("POST", f"{ROOT_RULE}/children", "create_directory", self.create_folder)
        self.add_route("GET", f"{ITEM_RULE}/content", "download", self.redirect_to_content)
        thumbnail_rule = f"{ITEM_RULE}/thumbnails/0/c<int:width>x<int:height>/content"
        self.add_route("GET", thumbnail_rule, "thumbnail", self.redirect_to_thumbnail)
        self.add_route("GET", "/content", "image", self.send_content)
        self.add_route("PUT", "/up/<session_id>", "upload", self.append_chunk)
        for rule in (f"{ROOT_RULE}:/<name>", f"{ITEM_RULE}:/<name>"):
            self.add_route("GET", rule, "metadata", self.get_child)
            self.add_route(
                "POST", f"{rule}:/createUploadSession", "upload_start", self.start_upload
            )

    def build_rate_limit_response(self, retry_after_seconds: int) -> Response:
        response = build_error_response(429, "activityLimitReached")
        response.headers["Retry-After"] = str(retry_after_seconds)
        return response

    def get_user(self) -> JsonObject:
        login = self.oauth.authenticate()
        return {"id": login.id, "displayName": login.name, "mail": None}

    def get_delta(self) -> JsonObject:
        login = self.oauth.authenticate()
        cursor = request.args.get("token", self.feed.get_listing_cursor())
        top = request.args.get("$top", DEFAULT_PAGE_SIZE, type=int)
        try:
            page = self.feed.read_page(login.id, cursor, self.limit_page_size(top))
        except InvalidCursorError:
            abort_with_error(410, "resyncRequired")
        link_name = "@odata.nextLink" if page.has_more else "@odata.deltaLink"
        return {
            "value": [self._format_item(entry.node) for entry in page.entries],
            link_name: f"{request.base_url}?$top={top}&token={page.cursor}",
        }

    def get_child(self, name: str, item_id: str | None = None) -> JsonObject:
        child = self.tree.find_child(self._require_node(item_id), name)
        return self._format_item(child or abort_with_error(404, "itemNotFound"))

    def create_folder(self) -> ResponseReturnValue:
        root, name = self._require_node(None), request.json["name"]
        self._require_free_name(root, name)
        return self._format_item(self.tree.add_node(root, name)), 201

    def redirect_to_content(self, item_id: str) -> ResponseReturnValue:
        return redirect(self._get_content_url(self._require_node(item_id)))

    def redirect_to_thumbnail(self, item_id: str, width: int, height: int) -> ResponseReturnValue:
        node = self._require_node(item_id)
        if not self.has_thumbnail(node):
            abort_with_error(404, "itemNotFound")
        return redirect(f"{self._get_content_url(node)}&edge={max(width, height)}")

    def send_content(self) -> Response:
        node = require_signed_node(self.tree)
        edge = request.args.get("edge", type=int)
        if edge and (thumbnail_path := self.render_thumbnail(node, edge)):
            return send_file(thumbnail_path)
        return send_file(get_content_path(node), get_mime_type(node))

    def start_upload(self, name: str, item_id: str | None = None) -> JsonObject:
        directory = self._require_node(item_id)
        if request.json["item"].get(CONFLICT_BEHAVIOUR) != "fail":
            abort_with_error(501, "notSupported")
        self._require_free_name(directory, name)
        return {"uploadUrl": f"{self.context.base_url}/up/{self.start_session(directory, name).id}"}

    def append_chunk(self, session_id: str) -> ResponseReturnValue:
        if "Authorization" in request.headers:
            abort_with_error(401, "unauthenticated")
        session = self.upload_sessions.get(session_id) or abort_with_error(404, "itemNotFound")
        session.total_bytes = int(request.headers["Content-Range"].rpartition("/")[2])
        if not session.append_range(CHUNK_MULTIPLE_BYTES):
            abort_with_error(416, "invalidRange")
        if self.is_quota_full():
            abort_with_error(507, "quotaLimitReached")
        if not session.is_complete:
            return {"nextExpectedRanges": [f"{session.received_bytes}-"]}, 202
        with self.tree.lock:
            self._require_free_name(session.directory, session.name)
            return self._format_item(self.finish_session(session)), 201

    def _get_content_url(self, node: Node) -> str:
        return f"{self.context.base_url}/content?signature={sign_node(node)}"

    def _format_item(self, node: Node) -> JsonObject:
        return format_item(node, self.context.base_url)

    def _require_free_name(self, directory: Node, name: str) -> None:
        if INVALID_NAME.search(name):
            abort_with_error(400, "invalidRequest")
        if self.tree.find_child(directory, name):
            abort_with_error(409, "nameAlreadyExists")

    def _require_node(self, item_id: str | None) -> Node:
        node = self.tree.get_node(self.oauth.authenticate().id, parse_id(item_id))
        return node or abort_with_error(404, "itemNotFound")


def create_simulator(context: SimulatorContext) -> OneDriveSimulator:
    return OneDriveSimulator(context)
