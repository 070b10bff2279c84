import os
import signal
import socket
import subprocess
import sys
import time
import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2
import pytest

from dev.database import drop_database, replace_database_name
from lightstack.config import APP_RETURN_URL
from tests.support.flickr_library import EXPLORE_PATH

SERVER_DIRECTORY = Path(__file__).parents[1]
INHERITED_VARIABLE_PREFIXES = ("HOME", "PATH", "PG", "USER")
STARTUP_TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_entry_point(
    state_directory: Path, api_port: int, *extra_options: str, **variables: str
) -> Iterator["subprocess.Popen[str]"]:
    """Real service keys are not inherited, so every connector reaches a simulator."""
    inherited_variables = {
        name: value
        for name, value in os.environ.items()
        if name.startswith(INHERITED_VARIABLE_PREFIXES)
    }
    options = [
        f"--api-port={api_port}",
        "--simulator-port=0",
        f"--state-directory={state_directory}",
    ]
    with subprocess.Popen(
        [sys.executable, "-m", "dev", *options, *extra_options],
        cwd=SERVER_DIRECTORY,
        env=inherited_variables | variables,
        stderr=subprocess.PIPE,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def wait_for_response(client: httpx2.Client, url: str) -> httpx2.Response:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx2.ConnectError):
            return client.get(url)
        time.sleep(0.1)
    raise TimeoutError(f"{url} did not respond within {STARTUP_TIMEOUT_SECONDS} s")


@pytest.fixture
def missing_database_url(database_url: str) -> Iterator[str]:
    url = replace_database_name(database_url, f"lightstack_test_{uuid.uuid4().hex}")
    yield url
    drop_database(url)


def test_first_run_serves_explore_and_stops_cleanly(
    tmp_path: Path, missing_database_url: str, http_client: httpx2.Client
) -> None:
    port = find_free_port()
    with run_entry_point(tmp_path, port, DATABASE_URL=missing_database_url) as process:
        response = wait_for_response(http_client, f"http://127.0.0.1:{port}{EXPLORE_PATH}")
        process.send_signal(signal.SIGINT)
        _, error_output = process.communicate()

    assert response.status_code == 200
    assert process.returncode == 0
    assert "Traceback" not in error_output


def test_sign_in_starts_with_a_public_host_that_is_not_loopback(
    tmp_path: Path, missing_database_url: str, http_client: httpx2.Client
) -> None:
    port = find_free_port()
    api_url = f"http://127.0.0.1:{port}"
    # 0.0.0.0 reaches this machine without being a loopback address, as a LAN address does.
    option = "--public-host=0.0.0.0"
    with run_entry_point(tmp_path, port, option, DATABASE_URL=missing_database_url):
        wait_for_response(http_client, f"{api_url}/health")
        body = {"service": "flickr", "returnUrl": APP_RETURN_URL}
        response = http_client.post(f"{api_url}/accounts/link/start", json=body)

    assert response.json()["authorizeUrl"].startswith("http://0.0.0.0:")


def test_unreachable_postgresql_is_one_sentence(tmp_path: Path, closed_port: int) -> None:
    database_url = f"postgresql://127.0.0.1:{closed_port}/lightstack"
    with run_entry_point(tmp_path, 0, DATABASE_URL=database_url) as process:
        _, error_output = process.communicate()

    assert error_output == "Cannot connect to PostgreSQL: start it, or set DATABASE_URL in .env.\n"


def test_invalid_setting_is_named(tmp_path: Path) -> None:
    with run_entry_point(tmp_path, 0, GUEST_QUOTA_SHARE="2") as process:
        _, error_output = process.communicate()

    assert error_output.startswith("The setting GUEST_QUOTA_SHARE is invalid")
