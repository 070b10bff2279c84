"""Merges concurrent calls that have the same key, within one process."""

import threading
from collections.abc import Callable
from concurrent.futures import Future
from typing import Generic, TypeVar

ResultT = TypeVar("ResultT")


class SingleFlight(Generic[ResultT]):
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._futures: dict[str, Future[ResultT]] = {}

    def run(self, key: str, operation: Callable[[], ResultT]) -> ResultT:
        """Run `operation`, or share the result or exception of the running call for `key`."""
        own_future: Future[ResultT] = Future()
        with self._lock:
            future = self._futures.setdefault(key, own_future)
        if future is own_future:
            try:
                future.set_result(operation())
            except BaseException as error:
                future.set_exception(error)
            with self._lock:
                del self._futures[key]
        return future.result()
