import hashlib
from pathlib import Path

from lightstack.connectors.transfers import MEBIBYTE, read_chunks

BLOCK_SIZE_BYTES = 4 * MEBIBYTE


def compute_content_hash(path: Path) -> str:
    """Return the SHA-256 of the concatenated SHA-256 digests of the file's blocks."""
    content_hash = hashlib.sha256()
    for _, block in read_chunks(path, BLOCK_SIZE_BYTES):
        content_hash.update(hashlib.sha256(block).digest())
    return content_hash.hexdigest()
