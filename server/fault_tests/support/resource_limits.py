"""Linux resource limits on the running API processes."""

import re
import resource
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.production.topology import Topology


@contextmanager
def limit_api_file_size(topology: Topology, max_bytes: int) -> Iterator[None]:
    """A write past `max_bytes` fails, as it does on a full disk."""
    with _set_soft_limit(_get_api_worker_pid(topology), resource.RLIMIT_FSIZE, max_bytes):
        yield


@contextmanager
def limit_api_memory_growth(topology: Topology, max_bytes: int) -> Iterator[None]:
    """An allocation that would add more than `max_bytes` to the current size fails."""
    pid = _get_api_worker_pid(topology)
    (data_kilobytes,) = re.findall(r"VmData:\s+(\d+)", Path(f"/proc/{pid}/status").read_text())
    with _set_soft_limit(pid, resource.RLIMIT_DATA, int(data_kilobytes) * 1024 + max_bytes):
        yield


def _get_api_worker_pid(topology: Topology) -> int:
    """Fails unless gunicorn has started exactly one worker, so a replaced worker is noticed."""
    log_text = topology.processes["api"].log_path.read_text()
    (pid,) = re.findall(r"Booting worker with pid: (\d+)", log_text)
    return int(pid)


@contextmanager
def _set_soft_limit(pid: int, resource_id: int, soft_limit: int) -> Iterator[None]:
    original_limits = resource.prlimit(pid, resource_id)
    resource.prlimit(pid, resource_id, (soft_limit, original_limits[1]))
    try:
        yield
    finally:
        resource.prlimit(pid, resource_id, original_limits)
