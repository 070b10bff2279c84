"""A bound on the total time that one API request spends on service calls."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar

_deadline: ContextVar[float | None] = ContextVar("service_deadline", default=None)


@contextmanager
def limit_total_wait(seconds: float) -> Iterator[None]:
    token = _deadline.set(time.monotonic() + seconds)
    try:
        yield
    finally:
        _deadline.reset(token)


def get_remaining_seconds() -> float | None:
    """Return None outside `limit_total_wait`, as in background tasks."""
    deadline = _deadline.get()
    return None if deadline is None else deadline - time.monotonic()
