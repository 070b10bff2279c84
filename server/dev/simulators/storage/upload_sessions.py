"""Chunked uploads in progress. They are held in memory, so a restart expires them."""

import uuid
from dataclasses import dataclass, field
from io import BytesIO

from flask import request

from dev.simulators.storage.file_tree import Node


@dataclass
class UploadSession:
    """`name` and `total_bytes` stay empty on a service that learns them at the commit."""

    directory: Node
    name: str = ""
    total_bytes: int = 0
    reserved_id: int | None = None
    id: str = field(default_factory=lambda: uuid.uuid4().hex)
    content: BytesIO = field(default_factory=BytesIO)

    @property
    def received_bytes(self) -> int:
        return self.content.tell()

    @property
    def is_complete(self) -> bool:
        return self.received_bytes == self.total_bytes

    def append_range(self, size_multiple: int) -> bool:
        """Append the request's body, or return False if its `Content-Range` is not the next one.

        Each chunk but the last must be a multiple of `size_multiple` bytes.
        """
        chunk = request.get_data()
        end = self.received_bytes + len(chunk)
        expected_range = f"bytes {self.received_bytes}-{end - 1}/{self.total_bytes}"
        is_aligned = end == self.total_bytes or len(chunk) % size_multiple == 0
        if request.headers.get("Content-Range") != expected_range or not is_aligned:
            return False
        self.content.write(chunk)
        return True
