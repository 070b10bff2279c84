"""Each login's files and directories, with a log of their changes."""

from collections import defaultdict
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from pathlib import Path

from dev.simulators.state import StateStore

ROOT_ID = 0


@dataclass(frozen=True)
class Node:
    """A directory has no `content_path`. Ids are unique across logins, except for `ROOT_ID`."""

    id: int
    login_id: str
    parent_id: int
    name: str
    modified_at: datetime
    content_path: Path | None = None
    revision: int = 1
    is_deleted: bool = False

    @property
    def is_directory(self) -> bool:
        return self.content_path is None


@dataclass(frozen=True)
class Change:
    """`previous_path` is set for a move or a deletion. Descendants get no entry of their own."""

    node_id: int
    previous_path: str | None = None


class FileTree:
    def __init__(self, state: StateStore) -> None:
        self.lock = state.lock
        self._nodes = state.open_map("nodes", Node)
        self._changes = state.open_map("changes", Change)
        self._children: dict[tuple[str, int], dict[int, Node]] = defaultdict(dict)
        self.rebuild_index()

    @property
    def node_count(self) -> int:
        return len(self._nodes)

    @property
    def change_count(self) -> int:
        return len(self._changes)

    def rebuild_index(self) -> None:
        self._children.clear()
        for node in self._nodes.values():
            self._index_node(node)

    def get_node(self, login_id: str, node_id: int) -> Node | None:
        """Return None for a node that is deleted or belongs to another login."""
        if node_id == ROOT_ID:
            return Node(ROOT_ID, login_id, ROOT_ID, "", datetime(2020, 1, 1, tzinfo=UTC))
        node = self._nodes.get(str(node_id))
        return node if node and node.login_id == login_id and not node.is_deleted else None

    def get_change(self, position: int) -> tuple[Change, Node]:
        """Return the log's entry at `position`, with the current state of its node."""
        change = self._changes.get(str(position))
        node = self._nodes.get(str(change.node_id)) if change else None
        if change is None or node is None:
            raise IndexError(f"position {position} is outside the change log")
        return change, node

    def list_children(self, directory: Node) -> list[Node]:
        with self.lock:
            return list(self._children[directory.login_id, directory.id].values())

    def list_descendants(self, directory: Node) -> list[Node]:
        """Each directory precedes its content."""
        descendants = []
        for child in self.list_children(directory):
            descendants.append(child)
            if child.is_directory:
                descendants.extend(self.list_descendants(child))
        return descendants

    def find_child(self, directory: Node, name: str) -> Node | None:
        """Names are case-insensitive."""
        children = self.list_children(directory)
        return next((child for child in children if child.name.lower() == name.lower()), None)

    def find_by_path(self, login_id: str, path: str) -> Node | None:
        node = self.get_node(login_id, ROOT_ID)
        for name in filter(None, path.split("/")):
            node = self.find_child(node, name) if node else None
        return node

    def get_path(self, node: Node) -> str:
        """Return `/a/b.jpg`, or an empty string for the root."""
        if node.id == ROOT_ID:
            return ""
        parent = self._nodes.get(str(node.parent_id))
        return f"{self.get_path(parent) if parent else ''}/{node.name}"

    def reserve_id(self, login_id: str) -> int:
        """Allocate an id for `add_node`. Until then a deleted node holds it."""
        with self.lock:
            node_id = self.node_count + 1
            node = Node(node_id, login_id, ROOT_ID, "", datetime.now(UTC), is_deleted=True)
            self._nodes.put(str(node_id), node)
            return node_id

    def add_node(
        self,
        directory: Node,
        name: str,
        content_path: Path | None = None,
        modified_at: datetime | None = None,
        *,
        reserved_id: int | None = None,
    ) -> Node:
        """Add a file, or a directory when `content_path` is None. The name is not checked."""
        modified_at = modified_at or datetime.now(UTC)
        with self.lock:
            node_id = reserved_id or self.node_count + 1
            node = Node(node_id, directory.login_id, directory.id, name, modified_at, content_path)
            return self._save_node(node)

    def create_directories(self, login_id: str, path: str) -> Node:
        """Return the directory at `path`, creating it and its parents where needed."""
        with self.lock:
            if existing := self.find_by_path(login_id, path):
                return existing
            parent_path, _, name = path.rstrip("/").rpartition("/")
            return self.add_node(self.create_directories(login_id, parent_path), name)

    def replace_content(self, node: Node, content_path: Path) -> Node:
        revised = replace(node, content_path=content_path, revision=node.revision + 1)
        return self._save_node(replace(revised, modified_at=datetime.now(UTC)))

    def move_node(self, node: Node, directory: Node, name: str) -> Node:
        with self.lock:
            del self._children[node.login_id, node.parent_id][node.id]
            moved = replace(node, parent_id=directory.id, name=name)
            return self._save_node(moved, self.get_path(node))

    def delete_node(self, node: Node) -> None:
        with self.lock:
            for descendant in self.list_descendants(node):
                self._nodes.put(str(descendant.id), replace(descendant, is_deleted=True))
            del self._children[node.login_id, node.parent_id][node.id]
            self._save_node(replace(node, is_deleted=True), self.get_path(node))

    def _save_node(self, node: Node, previous_path: str | None = None) -> Node:
        with self.lock:
            self._nodes.put(str(node.id), node)
            self._changes.put(str(self.change_count), Change(node.id, previous_path))
            self._index_node(node)
        return node

    def _index_node(self, node: Node) -> None:
        if not node.is_deleted:
            self._children[node.login_id, node.parent_id][node.id] = node
