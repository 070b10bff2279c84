"""The wheel, in an environment that cannot import the checkout, with the real entry points."""

import re
import subprocess
import sys
import sysconfig
import venv
from collections.abc import Iterator
from pathlib import Path
from typing import get_args

import pytest

from dev.production.commands import SERVER_DIRECTORY, Installation
from dev.production.processes import wait_until
from dev.production.topology import Topology, TopologyOptions, run_topology
from lightstack.connectors.capabilities import Service

# Without keys no service is offered, so nothing can call a real one.
EMPTY_SERVICE_KEYS = {
    f"{service.upper()}_CLIENT_{suffix}": ""
    for service in get_args(Service)
    for suffix in ("ID", "SECRET")
}


def install_wheel(directory: Path) -> Path:
    """Return the new environment's interpreter. It borrows the locked dependencies, offline."""
    build_command = ["poetry", "build", "--format=wheel", f"--output={directory}"]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    (wheel_path,) = directory.glob("*.whl")
    venv.create(directory / "venv", symlinks=True)
    python_path = directory / "venv/bin/python"
    pip_command = [sys.executable, "-m", "pip", f"--python={python_path}"]
    subprocess.run([*pip_command, "install", "--no-deps", "--no-index", wheel_path], check=True)
    # Python skips the .pth files of a directory added this way, including the checkout's.
    (site_packages,) = directory.glob("venv/lib/*/site-packages")
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return python_path


@pytest.fixture(scope="module")
def topology(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Topology]:
    directory = tmp_path_factory.mktemp("wheel")
    options = TopologyOptions(
        app_module="lightstack.wsgi",
        worker_module="lightstack.worker",
        installation=Installation(install_wheel(directory), working_directory=directory),
        api_process_count=1,
        worker_count=1,
        settings=EMPTY_SERVICE_KEYS,
    )
    with run_topology(directory, options) as topology:
        yield topology


def test_wheel_serves_the_api(topology: Topology) -> None:
    response = topology.guest_client.get("/services")

    assert (response.status_code, response.json()) == (200, {"items": []})


def test_wheel_reads_its_migrated_database_and_renders_a_template(topology: Topology) -> None:
    response = topology.guest_client.get("/accounts/link/callback", params={"state": "unknown"})

    assert response.status_code == 400
    assert response.headers["Content-Type"].startswith("text/html")


def test_wheel_runs_the_periodic_tasks(topology: Topology) -> None:
    log_path = topology.processes["worker-1"].log_path

    wait_until(lambda: "succeeded" in log_path.read_text(), "the worker completes a task")

    assert re.search(r"enqueue_due_uploads\S+ succeeded", log_path.read_text())
