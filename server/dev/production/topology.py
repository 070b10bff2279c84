"""Starts gunicorn, Celery workers and beat, Redis and the simulators on a new database."""

import os
import secrets
import subprocess
import uuid
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path

import httpx2
from cryptography.fernet import Fernet

from dev.database import DEFAULT_DATABASE_URL, drop_database, ensure_database, replace_database_name
from dev.production import commands
from dev.production.processes import WAIT_TIMEOUT_SECONDS, ManagedProcess, find_free_ports
from dev.simulators.control_client import ControlClient
from dev.simulators.server import LOOPBACK_HOST


def get_database_server_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


@dataclass(frozen=True, kw_only=True)
class TopologyOptions:
    """`app_module` defines `app`, and `celery` too unless `worker_module` is set.

    `settings` are environment variables.
    """

    app_module: str = "dev.production.entry_point"
    worker_module: str | None = None
    installation: commands.Installation = field(default_factory=commands.Installation)
    api_process_count: int = 2
    api_thread_count: int = 256
    worker_count: int = 2
    worker_thread_count: int = 16
    database_server_url: str = field(default_factory=get_database_server_url, repr=False)
    settings: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class Topology:
    """`processes` has the keys api, worker-1 to worker-N, beat, redis and simulators."""

    api_url: str
    simulator_url: str
    redis_url: str
    database_url: str = field(repr=False)
    upload_directory: Path
    environment: Mapping[str, str] = field(repr=False)
    processes: Mapping[str, ManagedProcess]
    guest_client: httpx2.Client

    def get_control(self, service: str) -> ControlClient:
        return ControlClient(self.guest_client, self.simulator_url, service)


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    url = replace_database_name(server_url, f"lightstack_test_{uuid.uuid4().hex}")
    ensure_database(url)
    try:
        yield url
    finally:
        drop_database(url)


@contextmanager
def run_topology(directory: Path, options: TopologyOptions) -> Iterator[Topology]:
    """Files and logs go in `directory`. On exit, processes are killed and the database dropped."""
    with ExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database(options.database_server_url))
        topology = _define_topology(directory, options, database_url)
        stack.enter_context(topology.guest_client)
        migration = options.installation.build_migration_command(options.app_module)
        subprocess.run(
            migration.arguments,
            cwd=migration.working_directory,
            env=topology.environment,
            check=True,
        )
        for process in topology.processes.values():
            process.start()
            stack.callback(process.kill)
        for process in topology.processes.values():
            process.wait_until_ready()
        topology.guest_client.get("/health").raise_for_status()
        yield topology


def _define_topology(directory: Path, options: TopologyOptions, database_url: str) -> Topology:
    api_port, redis_port, simulator_port = find_free_ports(3)
    (directory / "simulators").mkdir(parents=True)
    environment = {
        **os.environ,
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}/0",
        "PUBLIC_URL": f"http://{LOOPBACK_HOST}:{api_port}",
        "SIMULATOR_URL": f"http://{LOOPBACK_HOST}:{simulator_port}",
        "SESSION_SECRET_KEY": secrets.token_urlsafe(48),
        "TOKEN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "UPLOAD_DIRECTORY": str(directory / "uploads"),
        "MEDIA_CACHE_DIRECTORY": str(directory / "media"),
        "OPERATOR_EMAIL": "",
        "TMPDIR": str(directory),
        # Without cached bytecode, every process compiles its libraries again at each start.
        "PYTHONDONTWRITEBYTECODE": "",
        **options.settings,
    }
    commands_by_name = {
        "redis": commands.build_redis_command(redis_port, directory),
        "simulators": commands.build_simulator_command(simulator_port, directory / "simulators"),
        **_build_server_commands(options, api_port),
    }
    processes = {
        name: ManagedProcess(
            command=command.arguments,
            ready_text=command.ready_text,
            environment=environment,
            working_directory=command.working_directory,
            log_path=directory / f"{name}.log",
        )
        for name, command in commands_by_name.items()
    }
    return Topology(
        api_url=environment["PUBLIC_URL"],
        simulator_url=environment["SIMULATOR_URL"],
        redis_url=environment["REDIS_URL"],
        database_url=database_url,
        upload_directory=Path(environment["UPLOAD_DIRECTORY"]),
        environment=environment,
        processes=processes,
        guest_client=httpx2.Client(
            base_url=environment["PUBLIC_URL"], timeout=WAIT_TIMEOUT_SECONDS
        ),
    )


def _build_server_commands(options: TopologyOptions, api_port: int) -> dict[str, commands.Command]:
    installation = options.installation
    worker_module = options.worker_module or options.app_module
    worker_names = [f"worker-{number}" for number in range(1, options.worker_count + 1)]
    return {
        "api": installation.build_api_command(
            options.app_module, api_port, options.api_process_count, options.api_thread_count
        ),
        "beat": installation.build_beat_command(worker_module),
        **{
            name: installation.build_worker_command(
                worker_module, name, options.worker_thread_count
            )
            for name in worker_names
        },
    }
