"""Chunked uploads in progress. They are held in memory, so a restart expires them."""

import uuid
from dataclasses import dataclass, field
from io import BytesIO

from dev.simulators.storage.file_tree import Node


@dataclass
class UploadSession:
    """`name` and `total_bytes` stay empty on a service that learns them at the commit."""

    directory: Node
    name: str = ""
    total_bytes: int = 0
    id: str = field(default_factory=lambda: uuid.uuid4().hex)
    content: BytesIO = field(default_factory=BytesIO)

    @property
    def received_bytes(self) -> int:
        return self.content.tell()
