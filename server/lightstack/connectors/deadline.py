"""A bound on the total time that one API request spends on service calls."""

import time
from collections.abc import Iterator
from contextvars import ContextVar

import httpx2

from lightstack.connectors.errors import ServiceUnavailableError

_deadline: ContextVar[float | None] = ContextVar("service_deadline", default=None)


def set_deadline(seconds_from_now: float | None) -> None:
    _deadline.set(None if seconds_from_now is None else time.monotonic() + seconds_from_now)


def check_deadline() -> float | None:
    """Return the remaining seconds, or None when no deadline is set, as in background tasks."""
    deadline = _deadline.get()
    if deadline is None:
        return None
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise ServiceUnavailableError(detail="The deadline for service calls has passed")
    return remaining_seconds


class DeadlineStream(httpx2.SyncByteStream):
    """A read timeout applies to each chunk, so a body that arrives slowly never triggers it."""

    def __init__(self, stream: httpx2.SyncByteStream) -> None:
        self._stream = stream

    def __iter__(self) -> Iterator[bytes]:
        for chunk in self._stream:
            check_deadline()
            yield chunk

    def close(self) -> None:
        self._stream.close()
