"""Cursors over a file tree: first every node, then the changes since the listing began."""

from dataclasses import dataclass

from dev.simulators.state import StateStore
from dev.simulators.storage.file_tree import FileTree, Node

CURSOR_FIELD_BASE = 10**7


class InvalidCursorError(Exception):
    """The cursor is malformed, or `expire_cursors` was called after it was issued."""


@dataclass(frozen=True)
class FeedEntry:
    """`node` is the current state, possibly deleted. `previous_path` is as in `Change`."""

    node: Node
    previous_path: str | None = None


@dataclass(frozen=True)
class FeedPage:
    entries: list[FeedEntry]
    cursor: str
    has_more: bool


class ChangeFeed:
    """A cursor is a decimal number, because some services' positions are numeric."""

    def __init__(self, state: StateStore, tree: FileTree) -> None:
        self._tree = tree
        self._counters = state.open_map("cursor_counters", int)

    def expire_cursors(self) -> None:
        self._counters.put("epoch", self._get_epoch() + 1)

    def get_listing_cursor(self) -> str:
        return self._format_cursor(1, self._tree.change_count)

    def get_latest_cursor(self) -> str:
        return self._format_cursor(0, self._tree.change_count)

    def read_page(self, login_id: str, cursor: str, page_size: int) -> FeedPage:
        """A page can be short or empty, since other logins' nodes count towards `page_size`."""
        next_node_id, position = self._parse_cursor(cursor)
        with self._tree.lock:
            if next_node_id:
                return self._list_nodes(login_id, next_node_id, position, page_size)
            return self._list_changes(login_id, position, page_size)

    def _list_nodes(self, login_id: str, first_id: int, position: int, page_size: int) -> FeedPage:
        end_id = min(first_id + page_size, self._tree.node_count + 1)
        nodes = [self._tree.get_node(login_id, node_id) for node_id in range(first_id, end_id)]
        has_more = end_id <= self._tree.node_count
        cursor = self._format_cursor(end_id if has_more else 0, position)
        return FeedPage([FeedEntry(node) for node in nodes if node], cursor, has_more)

    def _list_changes(self, login_id: str, start: int, page_size: int) -> FeedPage:
        end = min(start + page_size, self._tree.change_count)
        entries = [
            FeedEntry(node, change.previous_path)
            for change, node in map(self._tree.get_change, range(start, end))
            if node.login_id == login_id
        ]
        return FeedPage(entries, self._format_cursor(0, end), end < self._tree.change_count)

    def _get_epoch(self) -> int:
        return self._counters.get("epoch") or 1

    def _format_cursor(self, next_node_id: int, position: int) -> str:
        prefix = self._get_epoch() * CURSOR_FIELD_BASE + next_node_id
        return str(prefix * CURSOR_FIELD_BASE + position)

    def _parse_cursor(self, cursor: str) -> tuple[int, int]:
        prefix, position = divmod(int(cursor) if cursor.isdecimal() else 0, CURSOR_FIELD_BASE)
        epoch, next_node_id = divmod(prefix, CURSOR_FIELD_BASE)
        if epoch != self._get_epoch() or position > self._tree.change_count:
            raise InvalidCursorError(cursor)
        return next_node_id, position
