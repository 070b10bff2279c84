"""The base class of a storage simulator. A subclass adds only its service's wire format."""

from collections.abc import Callable
from pathlib import Path
from typing import IO

from flask import Response, jsonify
from flask.typing import ResponseReturnValue

from dev.simulators.base import Simulator, SimulatorContext
from dev.simulators.images import scale_to_fit
from dev.simulators.oauth2 import GrantError, OAuth2Policy, OAuth2Server
from dev.simulators.storage.change_feed import ChangeFeed
from dev.simulators.storage.contents import get_content_path, get_image_metadata
from dev.simulators.storage.control_routes import FileControlRoutes
from dev.simulators.storage.file_tree import FileTree, Node
from dev.simulators.storage.seed import seed_libraries
from dev.simulators.storage.upload_sessions import UploadSession

SHORT_PAGE_SIZE = 7
THUMBNAIL_EXTENSIONS = (".jpg", ".jpeg", ".png", ".gif", ".webp")


class StorageSimulator(Simulator):
    """The contract tests rely on the operation names `token`, `thumbnail`, `download` and
    `upload`, which is the request that creates the file.
    """

    def __init__(self, context: SimulatorContext, policy: OAuth2Policy) -> None:
        super().__init__(context)
        self.oauth = OAuth2Server(context, policy)
        self.tree = FileTree(context.state)
        self.feed = ChangeFeed(context.state, self.tree)
        self.upload_sessions: dict[str, UploadSession] = {}
        if self.tree.node_count == 0:
            seed_libraries(self.tree, context.sample_photos)
        self.blueprint.register_error_handler(GrantError, self.build_grant_error_response)
        # Registered beside this blueprint, not inside it, so that faults never apply to controls.
        controls = FileControlRoutes(context, self.tree, self.feed).blueprint
        prefix = f"/_control/{context.service}"
        self.blueprint.record_once(
            lambda state: state.app.register_blueprint(controls, url_prefix=prefix)
        )

    def revoke_tokens(self, login_id: str) -> None:
        self.oauth.revoke_tokens(login_id)

    def expire_tokens(self, login_id: str) -> None:
        self.oauth.expire_tokens(login_id)

    def reset(self) -> None:
        super().reset()
        self.upload_sessions.clear()
        self.tree.rebuild_index()
        seed_libraries(self.tree, self.context.sample_photos)

    def build_grant_error_response(self, error: GrantError) -> Response:
        response = jsonify(error=error.error, error_description="The grant was refused.")
        response.status_code = 400
        return response

    def add_route(
        self, method: str, rule: str, operation: str, view: Callable[..., ResponseReturnValue]
    ) -> None:
        self.blueprint.add_url_rule(rule, operation, view, methods=[method])

    def add_oauth2_routes(self, authorize_rule: str, token_rule: str) -> None:
        self.blueprint.add_url_rule(
            authorize_rule, "sign_in", self.oauth.handle_sign_in, methods=["GET", "POST"]
        )
        self.add_route("POST", token_rule, "token", self.grant_token)

    def grant_token(self) -> ResponseReturnValue:
        return self.oauth.format_token(self.oauth.grant_token())

    def limit_page_size(self, requested_size: int) -> int:
        has_short_pages = self.context.control.settings.has_short_pages
        return min(requested_size, SHORT_PAGE_SIZE) if has_short_pages else requested_size

    def is_quota_full(self) -> bool:
        return self.context.control.settings.is_quota_full

    def store_file(self, directory: Node, name: str, stream: IO[bytes]) -> Node:
        """Create a file from an upload. The caller applies its service's rule for taken names."""
        return self.tree.add_node(directory, name, self.save_content(directory, name, stream))

    def save_content(self, directory: Node, name: str, stream: IO[bytes]) -> Path:
        upload = self.context.uploads.save(stream, login_id=directory.login_id, file_name=name)
        return self.context.uploads.get_path(upload.id)

    def start_session(self, directory: Node, name: str = "", total_bytes: int = 0) -> UploadSession:
        session = UploadSession(directory, name, total_bytes)
        self.upload_sessions[session.id] = session
        return session

    def finish_session(self, session: UploadSession) -> Node:
        del self.upload_sessions[session.id]
        session.content.seek(0)
        content_path = self.save_content(session.directory, session.name, session.content)
        return self.tree.add_node(
            session.directory, session.name, content_path, reserved_id=session.reserved_id
        )

    def has_thumbnail(self, node: Node) -> bool:
        """HEIC, AVIF, TIFF and RAW files have none, so that the server's own renderer is used."""
        is_supported = not node.is_directory and node.name.lower().endswith(THUMBNAIL_EXTENSIONS)
        return is_supported and get_image_metadata(node) is not None

    def render_thumbnail(self, node: Node, max_edge: int) -> Path | None:
        metadata = get_image_metadata(node) if self.has_thumbnail(node) else None
        if metadata is None:
            return None
        width, height = scale_to_fit(metadata.width, metadata.height, max_edge)
        return self.context.renderer.render_jpeg(get_content_path(node), width, height)
