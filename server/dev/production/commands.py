"""The command lines of docs/deployment.md, with the text that each process logs once it is up."""

import sys
from dataclasses import dataclass
from pathlib import Path

from dev.simulators.server import LOOPBACK_HOST

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
# The default, 4094, is shorter than the longest page token that the API accepts.
MAX_REQUEST_LINE_BYTES = 8190


@dataclass(frozen=True)
class Command:
    arguments: list[str]
    ready_text: str
    working_directory: Path = SERVER_DIRECTORY


@dataclass(frozen=True)
class Installation:
    """An interpreter that can import the server from `working_directory`."""

    python_path: Path = Path(sys.executable)
    working_directory: Path = SERVER_DIRECTORY

    def build_command(self, module: str, *arguments: str, ready_text: str = "") -> Command:
        return Command(
            [str(self.python_path), "-m", module, *arguments], ready_text, self.working_directory
        )

    def build_migration_command(self, module: str) -> Command:
        return self.build_command("flask", "-A", module, "db", "upgrade")

    def build_api_command(
        self, module: str, port: int, process_count: int, thread_count: int
    ) -> Command:
        return self.build_command(
            "gunicorn",
            f"--bind={LOOPBACK_HOST}:{port}",
            "--worker-class=gthread",
            f"--workers={process_count}",
            f"--threads={thread_count}",
            "--timeout=120",
            f"--limit-request-line={MAX_REQUEST_LINE_BYTES}",
            "--no-control-socket",
            f"{module}:app",
            ready_text="Listening at",
        )

    def build_worker_command(self, module: str, name: str, thread_count: int) -> Command:
        return self.build_command(
            "celery",
            f"--app={module}:celery",
            "worker",
            "--pool=threads",
            f"--concurrency={thread_count}",
            f"--hostname={name}@%h",
            "--without-gossip",
            "--without-mingle",
            "--loglevel=INFO",
            ready_text=" ready.",
        )

    def build_beat_command(self, module: str) -> Command:
        return self.build_command(
            "celery",
            f"--app={module}:celery",
            "beat",
            "--scheduler=celery.beat:Scheduler",
            "--loglevel=INFO",
            ready_text="beat: Starting",
        )


def build_redis_command(port: int, data_directory: Path) -> Command:
    options = ["--bind", LOOPBACK_HOST, "--port", str(port), "--dir", str(data_directory)]
    return Command(["redis-server", *options, "--save", ""], "Ready to accept connections")


def build_simulator_command(port: int, state_directory: Path) -> Command:
    arguments = ["-m", "dev.production.simulators", str(port), str(state_directory)]
    return Command([sys.executable, *arguments], "Listening at")
