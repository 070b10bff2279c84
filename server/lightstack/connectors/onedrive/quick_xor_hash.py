"""QuickXorHash, the only content hash that every OneDrive reports."""

import base64
from pathlib import Path

from lightstack.connectors.transfers import read_chunks

WIDTH_BITS = 160
SHIFT_BITS = 11
LENGTH_OFFSET_BITS = 96
# A byte's rotation repeats every 160 bytes, so equal offsets within such blocks are XORed first.
BLOCK_SIZE_BYTES = 160
CHUNK_SIZE_BYTES = BLOCK_SIZE_BYTES * 512


def compute_quick_xor_hash(path: Path) -> str:
    state = 0
    for index, byte in enumerate(_fold_blocks(path)):
        shifted = byte << (index * SHIFT_BITS % WIDTH_BITS)
        overflow, remainder = divmod(shifted, 1 << WIDTH_BITS)
        state ^= remainder | overflow
    state ^= path.stat().st_size << LENGTH_OFFSET_BITS
    return base64.b64encode(state.to_bytes(WIDTH_BITS // 8, "little")).decode()


def _fold_blocks(path: Path) -> bytes:
    """Return the XOR of all the file's blocks, the last one padded with zeros."""
    folded_chunks = 0
    for _, chunk in read_chunks(path, CHUNK_SIZE_BYTES):
        folded_chunks ^= int.from_bytes(chunk, "little")
    remaining = folded_chunks.to_bytes(CHUNK_SIZE_BYTES, "little")
    folded_blocks = 0
    for offset in range(0, CHUNK_SIZE_BYTES, BLOCK_SIZE_BYTES):
        folded_blocks ^= int.from_bytes(remaining[offset : offset + BLOCK_SIZE_BYTES], "little")
    return folded_blocks.to_bytes(BLOCK_SIZE_BYTES, "little")
