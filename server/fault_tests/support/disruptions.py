"""The faults that the server must survive while it delivers uploads."""

import random
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager

import psycopg

from dev.production.processes import wait_until
from dev.production.topology import Topology
from dev.simulators.control import Fault

DELAYED_RESPONSE = Fault(
    kind="delay", operation="upload", after_effect=True, delay_seconds=5, count=3
)
SERVICE_FAULTS = (
    Fault(kind="drop", operation="upload", after_effect=True),
    Fault(kind="drop", operation="upload"),
    Fault(kind="status", status=504, operation="upload", after_effect=True),
    Fault(kind="status", status=500, operation="upload"),
    Fault(kind="status", status=502, after_effect=True),
    Fault(kind="status", status=503),
    Fault(kind="drop", after_effect=True),
    Fault(kind="rate_limit", operation="upload"),
)


def list_disruptions(topology: Topology) -> list[AbstractContextManager[None]]:
    """Each is entered before some uploads are sent, and takes effect when it exits."""
    return [
        _restart_on_exit(topology, "api"),
        _restart_on_exit(topology, "beat"),
        _restart_on_exit(topology, "redis"),
        _restart_on_exit(topology, "worker-1"),
        _restart_on_exit(topology, "redis", "api"),
        _terminate_database_connections_on_exit(topology),
        _terminate_database_connections_on_exit(topology),
        _restart_workers_once_a_photo_is_stored(topology),
    ]


def add_service_fault(topology: Topology, service: str, generator: random.Random) -> None:
    topology.get_control(service).add_fault(generator.choice(SERVICE_FAULTS))


@contextmanager
def _restart_on_exit(topology: Topology, *names: str) -> Iterator[None]:
    yield
    processes = [topology.processes[name] for name in names]
    for process in processes:
        process.kill()
    for process in processes:
        process.start()
    for process in processes:
        process.wait_until_ready()


@contextmanager
def _terminate_database_connections_on_exit(topology: Topology) -> Iterator[None]:
    """Only those to the topology's own database."""
    yield
    with psycopg.connect(topology.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE"
            " datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
        )


@contextmanager
def _restart_workers_once_a_photo_is_stored(topology: Topology) -> Iterator[None]:
    """Flickr has the photo and the worker has no response, so a plain resend would duplicate it."""
    flickr = topology.get_control("flickr")
    flickr.clear_faults()
    flickr.add_fault(DELAYED_RESPONSE)
    stored_count = len(flickr.list_uploads())
    with _restart_on_exit(topology, "worker-1", "worker-2"):
        yield
        wait_until(lambda: len(flickr.list_uploads()) > stored_count, "Flickr stores a photo")
