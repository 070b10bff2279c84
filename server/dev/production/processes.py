"""Child processes that can be killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import ExitStack, suppress
from dataclasses import dataclass, field
from pathlib import Path

from dev.simulators.server import LOOPBACK_HOST

WAIT_TIMEOUT_SECONDS = 120
POLL_SECONDS = 0.1


def wait_until(
    condition: Callable[[], object], description: str, timeout_seconds: float = WAIT_TIMEOUT_SECONDS
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} seconds until {description}")
        time.sleep(POLL_SECONDS)


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        return [
            stack.enter_context(socket.create_server((LOOPBACK_HOST, 0))).getsockname()[1]
            for _ in range(port_count)
        ]


@dataclass(kw_only=True)
class ManagedProcess:
    """Runs in its own process group. It is ready once it has logged `ready_text`."""

    command: Sequence[str]
    environment: Mapping[str, str] = field(repr=False)
    working_directory: Path
    log_path: Path
    ready_text: str
    _process: subprocess.Popen[bytes] = field(init=False, repr=False)
    _log_offset: int = field(default=0, init=False)

    @property
    def pid(self) -> int:
        return self._process.pid

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._log_offset = log_file.tell()
            self._process = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        wait_until(self._is_ready, f"{self.log_path} contains {self.ready_text!r}")

    def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self._process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.pid, signal.SIGKILL)
            self._process.wait()

    def restart(self) -> None:
        self.kill()
        self.start()
        self.wait_until_ready()

    def _is_ready(self) -> bool:
        log_text = self.log_path.read_bytes()[self._log_offset :].decode(errors="replace")
        if self._process.poll() is not None:
            raise RuntimeError(f"{self.command} exited with {self._process.returncode}: {log_text}")
        return self.ready_text in log_text
