"""A bound on the total time that one API request spends on service calls."""

import time
from contextvars import ContextVar

_deadline: ContextVar[float | None] = ContextVar("service_deadline", default=None)


def set_deadline(seconds_from_now: float | None) -> None:
    _deadline.set(None if seconds_from_now is None else time.monotonic() + seconds_from_now)


def get_remaining_seconds() -> float | None:
    """Return None when no deadline is set, as in background tasks."""
    deadline = _deadline.get()
    return None if deadline is None else deadline - time.monotonic()
