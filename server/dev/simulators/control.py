"""What a test can change about one simulator: settings, injected faults and call counts."""

import threading
from collections import Counter
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field, JsonValue
from pydantic.alias_generators import to_camel

FaultKind = Literal["status", "rate_limit", "malformed", "drop", "delay", "api_error"]

# Latency, and faults without an `operation`, leave these requests alone.
BROWSER_OPERATIONS = frozenset({"image", "sign_in", "web_page"})


class ControlModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, extra="forbid")


class Settings(ControlModel):
    latency_seconds: float = Field(default=0, ge=0)
    is_quota_full: bool = False
    processing_seconds: float = Field(default=0, ge=0)
    imports_exif_location: bool = True
    has_short_pages: bool = False


class Fault(ControlModel):
    """One injected failure.

    `status` responds with an HTML error page, `rate_limit` and `api_error` (with `code`) in the
    service's own format, `malformed` with truncated JSON; `drop` closes the connection, and
    `delay` only waits for `delay_seconds`. With `after_effect` the request is processed first.
    A `count` of None repeats the fault until it is cleared.
    """

    kind: FaultKind
    operation: str | None = None
    count: int | None = Field(default=1, ge=1)
    after_effect: bool = False
    status: int = Field(default=503, ge=400, le=599)
    code: int = 0
    retry_after_seconds: int = Field(default=1, ge=0)
    delay_seconds: float = Field(default=0, ge=0)

    def matches_operation(self, operation: str) -> bool:
        if self.operation is None:
            return operation not in BROWSER_OPERATIONS
        return self.operation == operation


class LoginSelection(ControlModel):
    login_id: str


class UploadReport(ControlModel):
    id: str
    login_id: str
    file_name: str
    sha256: str
    byte_count: int
    metadata: dict[str, JsonValue]


class ServiceControl:
    """Held in memory only, so that a restart clears every fault."""

    def __init__(self) -> None:
        self.settings = Settings()
        self._lock = threading.Lock()
        self._faults: list[Fault] = []
        self._call_counts: Counter[str] = Counter()

    def add_fault(self, fault: Fault) -> None:
        with self._lock:
            self._faults.append(fault)

    def take_fault(self, operation: str) -> Fault | None:
        """Consume one occurrence of the oldest fault that matches `operation`."""
        with self._lock:
            fault = next((item for item in self._faults if item.matches_operation(operation)), None)
            if fault is not None and fault.count is not None:
                fault.count -= 1
                self._faults = [item for item in self._faults if item.count != 0]
            return fault

    def clear_faults(self) -> None:
        with self._lock:
            self._faults.clear()

    def record_call(self, operation: str) -> None:
        with self._lock:
            self._call_counts[operation] += 1

    def get_call_counts(self) -> dict[str, int]:
        with self._lock:
            return dict(self._call_counts)

    def clear_call_counts(self) -> None:
        with self._lock:
            self._call_counts.clear()

    def reset(self) -> None:
        self.settings = Settings()
        self.clear_faults()
        self.clear_call_counts()
