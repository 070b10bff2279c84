"""A size-bounded disk cache that several processes can share. Eviction is least recently used."""

import hashlib
import os
import shutil
import threading
import uuid
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path

from dogpile.util import NameRegistry

# A sweep reads every entry, so it runs only after this share of the limit has been written.
SWEEP_SHARE = 0.05
TEMPORARY_SUFFIX = ".part"


@dataclass(frozen=True)
class MediaKey:
    account_id: str
    remote_id: str
    version_tag: str
    variant: str

    def compute_digest(self) -> str:
        return hashlib.sha256(repr(self).encode()).hexdigest()


class MediaCache:
    def __init__(self, directory: Path, max_bytes: int) -> None:
        self._directory = directory.resolve()
        self._sweep_interval_bytes = int(max_bytes * SWEEP_SHARE)
        self._retained_bytes = max_bytes - self._sweep_interval_bytes
        # The first write sweeps, because an earlier process may have left the cache full.
        self._unswept_bytes = self._sweep_interval_bytes
        self._sweep_lock = threading.Lock()
        self._entry_locks = NameRegistry(lambda _key: threading.Lock())

    def find_entry(self, key: MediaKey) -> Path | None:
        path = self._get_path(key)
        try:
            # The modification time records the last use.
            os.utime(path)
        except FileNotFoundError:
            return None
        return path

    def get_or_create(self, key: MediaKey, write_entry: Callable[[Path], object]) -> Path:
        """Concurrent requests for `key` in this process share one call of `write_entry`."""
        entry_lock = self._entry_locks.get(key.compute_digest())
        with entry_lock:
            return self.find_entry(key) or self._create_entry(key, write_entry)

    def delete_account(self, account_id: str) -> None:
        shutil.rmtree(self._directory / account_id, ignore_errors=True)

    def _create_entry(self, key: MediaKey, write_entry: Callable[[Path], object]) -> Path:
        path = self._get_path(key)
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        temporary_path = path.with_name(uuid.uuid4().hex + TEMPORARY_SUFFIX)
        try:
            write_entry(temporary_path)
            size_bytes = temporary_path.stat().st_size
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        self._record_write(path, size_bytes)
        return path

    def _record_write(self, path: Path, size_bytes: int) -> None:
        with self._sweep_lock:
            self._unswept_bytes += size_bytes
            if self._unswept_bytes >= self._sweep_interval_bytes:
                self._unswept_bytes = 0
                self._evict_entries(kept_path=path)

    def _evict_entries(self, kept_path: Path) -> None:
        entries = []
        for path in self._directory.glob("*/*"):
            # Another process can remove an entry at any time.
            with suppress(FileNotFoundError):
                status = path.stat()
                entries.append((status.st_mtime_ns, status.st_size, path))
        total_bytes = 0
        for _, size_bytes, path in sorted(entries, reverse=True):
            total_bytes += size_bytes
            if total_bytes > self._retained_bytes and path != kept_path:
                path.unlink(missing_ok=True)

    def _get_path(self, key: MediaKey) -> Path:
        return self._directory / key.account_id / key.compute_digest()
