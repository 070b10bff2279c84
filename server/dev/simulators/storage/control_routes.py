"""Routes under `/_control/<service>` that change a library as its owner could on the website."""

from flask import Blueprint, Response, abort, request

from dev.simulators.base import SimulatorContext
from dev.simulators.storage.change_feed import ChangeFeed
from dev.simulators.storage.file_tree import FileTree, Node
from dev.simulators.storage.seed import seed_bulk_files


class FileControlRoutes:
    """Each route but `/expire-cursors` takes `loginId` in its query string."""

    def __init__(self, context: SimulatorContext, tree: FileTree, feed: ChangeFeed) -> None:
        self._context = context
        self._tree = tree
        self._feed = feed
        self.blueprint = Blueprint(f"{context.service}_file_control", __name__)
        self.blueprint.put("/files")(self.write_file)
        self.blueprint.delete("/files")(self.delete_node)
        self.blueprint.post("/files/move")(self.move_node)
        self.blueprint.post("/files/seed")(self.seed_files)
        self.blueprint.post("/expire-cursors")(self.expire_cursors)

    def write_file(self) -> Response:
        directory, name = self._create_parent(request.args["path"])
        upload = self._context.uploads.save(
            request.stream, login_id=directory.login_id, file_name=name
        )
        content_path = self._context.uploads.get_path(upload.id)
        if existing := self._tree.find_child(directory, name):
            self._tree.replace_content(existing, content_path)
        else:
            self._tree.add_node(directory, name, content_path)
        return Response(status=204)

    def delete_node(self) -> Response:
        self._tree.delete_node(self._require_node())
        return Response(status=204)

    def move_node(self) -> Response:
        node = self._require_node()
        self._tree.move_node(node, *self._create_parent(request.args["newPath"]))
        return Response(status=204)

    def seed_files(self) -> Response:
        login_id, file_count = request.args["loginId"], int(request.args["fileCount"])
        seed_bulk_files(self._tree, self._context.sample_photos, login_id, file_count)
        return Response(status=204)

    def expire_cursors(self) -> Response:
        self._feed.expire_cursors()
        return Response(status=204)

    def _create_parent(self, path: str) -> tuple[Node, str]:
        parent_path, _, name = path.rpartition("/")
        return self._tree.create_directories(request.args["loginId"], parent_path), name

    def _require_node(self) -> Node:
        path = request.args["path"]
        node = self._tree.find_by_path(request.args["loginId"], path)
        return node or abort(404, f"No file or directory at path {path!r}")
