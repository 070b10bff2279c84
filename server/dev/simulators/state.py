"""Simulator state: dictionaries in memory that write through to SQLite."""

import sqlite3
import threading
from pathlib import Path
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter

Record = TypeVar("Record")


class StateStore:
    """One service's persistent state. Hold `lock` across a read-modify-write sequence."""

    def __init__(self, database_path: Path) -> None:
        self.lock = threading.RLock()
        self._maps: list[PersistentMap[Any]] = []
        self._connection = sqlite3.connect(
            database_path, check_same_thread=False, isolation_level=None
        )
        self._connection.executescript(
            "PRAGMA journal_mode = WAL; PRAGMA synchronous = OFF;"
            "CREATE TABLE IF NOT EXISTS records"
            " (collection TEXT, key TEXT, value BLOB, PRIMARY KEY (collection, key));"
        )

    def open_map(self, name: str, record_type: type[Record]) -> "PersistentMap[Record]":
        """Load the collection `name`. `record_type` is a dataclass or a JSON-compatible type."""
        records = PersistentMap(self._connection, self.lock, name, record_type)
        self._maps.append(records)
        return records

    def clear(self) -> None:
        with self.lock:
            for records in self._maps:
                records.clear()


class PersistentMap(Generic[Record]):
    """A thread-safe map in insertion order. A changed record is saved only by `put`."""

    def __init__(
        self,
        connection: sqlite3.Connection,
        lock: threading.RLock,
        name: str,
        record_type: type[Record],
    ) -> None:
        self._connection = connection
        self._lock = lock
        self._name = name
        self._adapter = TypeAdapter(record_type)
        rows = connection.execute(
            "SELECT key, value FROM records WHERE collection = ? ORDER BY rowid", (name,)
        )
        self._records: dict[str, Record] = {
            key: self._adapter.validate_json(value) for key, value in rows
        }

    def __len__(self) -> int:
        return len(self._records)

    def __contains__(self, key: str) -> bool:
        return key in self._records

    def get(self, key: str) -> Record | None:
        return self._records.get(key)

    def items(self) -> list[tuple[str, Record]]:
        with self._lock:
            return list(self._records.items())

    def values(self) -> list[Record]:
        with self._lock:
            return list(self._records.values())

    def put(self, key: str, record: Record) -> None:
        with self._lock:
            self._connection.execute(
                "INSERT INTO records VALUES (?, ?, ?)"
                " ON CONFLICT (collection, key) DO UPDATE SET value = excluded.value",
                (self._name, key, self._adapter.dump_json(record)),
            )
            self._records[key] = record

    def pop(self, key: str) -> Record | None:
        with self._lock:
            self._connection.execute(
                "DELETE FROM records WHERE collection = ? AND key = ?", (self._name, key)
            )
            return self._records.pop(key, None)

    def clear(self) -> None:
        with self._lock:
            self._connection.execute("DELETE FROM records WHERE collection = ?", (self._name,))
            self._records.clear()


class SeededMap(Generic[Record]):
    """Stores only the records that differ from `seed`. New records follow the seed's."""

    def __init__(self, seed: dict[str, Record], changes: PersistentMap[Record]) -> None:
        self._seed = seed
        self._changes = changes
        self.reload()

    def __len__(self) -> int:
        return len(self._records)

    def reload(self) -> None:
        self._records = self._seed | dict(self._changes.items())

    def get(self, key: str) -> Record | None:
        return self._records.get(key)

    def values(self) -> list[Record]:
        return list(self._records.values())

    def put(self, key: str, record: Record) -> None:
        self._changes.put(key, record)
        self._records[key] = record
