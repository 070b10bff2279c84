"""The command lines of docs/deployment.md, with the text that each process logs once it is up."""

import sys
from dataclasses import dataclass
from pathlib import Path

from dev.simulators.server import LOOPBACK_HOST


@dataclass(frozen=True)
class Command:
    arguments: list[str]
    ready_text: str


def build_api_command(module: str, port: int, process_count: int, thread_count: int) -> Command:
    options = [
        f"--bind={LOOPBACK_HOST}:{port}",
        "--worker-class=gthread",
        f"--workers={process_count}",
        f"--threads={thread_count}",
        "--timeout=120",
        "--no-control-socket",
    ]
    return Command([sys.executable, "-m", "gunicorn", *options, f"{module}:app"], "Listening at")


def build_worker_command(module: str, name: str, thread_count: int) -> Command:
    options = [
        "--pool=threads",
        f"--concurrency={thread_count}",
        f"--hostname={name}@%h",
        "--without-gossip",
        "--without-mingle",
        "--loglevel=INFO",
    ]
    return Command([sys.executable, "-m", "celery", "-A", module, "worker", *options], " ready.")


def build_beat_command(module: str) -> Command:
    arguments = ["-A", module, "beat", "--scheduler=celery.beat:Scheduler", "--loglevel=INFO"]
    return Command([sys.executable, "-m", "celery", *arguments], "beat: Starting")


def build_redis_command(port: int, data_directory: Path) -> Command:
    options = ["--bind", LOOPBACK_HOST, "--port", str(port), "--dir", str(data_directory)]
    return Command(["redis-server", *options, "--save", ""], "Ready to accept connections")


def build_simulator_command(port: int, state_directory: Path) -> Command:
    arguments = ["-m", "dev.production.simulators", str(port), str(state_directory)]
    return Command([sys.executable, *arguments], "Listening at")
