"""A full disk, PostgreSQL and Redis each fail and return. No server process is restarted."""

from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import replace
from urllib.error import HTTPError
from urllib.request import Request, urlopen

import httpx2
import pytest
from sqlalchemy import make_url

from dev.production.accounts import link_account
from dev.production.processes import WAIT_TIMEOUT_SECONDS, wait_until
from dev.production.topology import Topology, TopologyOptions, run_topology
from dev.simulators.server import LOOPBACK_HOST
from fault_tests.support.resource_limits import limit_api_file_size
from fault_tests.support.secrets import find_log_lines_with_secrets
from fault_tests.support.tcp_proxy import TcpProxy, run_tcp_proxy
from fault_tests.support.uploads import complete_upload, post_upload
from tests.support.image_files import build_image

DEFAULT_POSTGRESQL_PORT = 5432
FREE_DISK_BYTES = 2 * 1024 * 1024
SMALL_JPEG = build_image()
LARGE_JPEG = SMALL_JPEG + bytes(16 * FREE_DISK_BYTES)
OPTIONS = TopologyOptions(
    api_process_count=1, worker_count=1, settings={"UPLOAD_LEASE_SECONDS": "10"}
)

Outage = Callable[[], AbstractContextManager[None]]


@pytest.fixture(scope="module")
def database_proxy() -> Iterator[TcpProxy]:
    url = make_url(OPTIONS.database_server_url)
    with run_tcp_proxy((url.host or LOOPBACK_HOST, url.port or DEFAULT_POSTGRESQL_PORT)) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def topology(
    tmp_path_factory: pytest.TempPathFactory, database_proxy: TcpProxy
) -> Iterator[Topology]:
    url = make_url(OPTIONS.database_server_url).set(host=LOOPBACK_HOST, port=database_proxy.port)
    options = replace(OPTIONS, database_server_url=url.render_as_string(hide_password=False))
    with run_topology(tmp_path_factory.mktemp("outages"), options) as topology:
        yield topology


@pytest.fixture(scope="module")
def client(topology: Topology) -> Iterator[httpx2.Client]:
    with link_account(topology, "flickr").create_client() as client:
        yield client


@pytest.fixture(params=["postgresql", "redis"])
def start_outage(
    request: pytest.FixtureRequest, topology: Topology, database_proxy: TcpProxy
) -> Outage:
    @contextmanager
    def stop_redis() -> Iterator[None]:
        topology.processes["redis"].kill()
        try:
            yield
        finally:
            topology.processes["redis"].restart()

    return database_proxy.block_connections if request.param == "postgresql" else stop_redis


def assert_unavailable(response: httpx2.Response, expected_message: str) -> None:
    assert response.status_code == 503
    assert response.json()["code"] == "service_unavailable"
    assert expected_message in response.json()["message"]


def test_full_disk_gives_503(topology: Topology, client: httpx2.Client) -> None:
    with limit_api_file_size(topology, FREE_DISK_BYTES):
        response = post_upload(client, LARGE_JPEG)

    assert_unavailable(response, "no room for uploads")


def test_refusal_reaches_a_client_that_reads_only_after_sending(
    topology: Topology, client: httpx2.Client
) -> None:
    """`urllib`, unlike httpx2, gives up when the server closes the connection during a write."""
    request = client.build_request("POST", "/uploads", files={"file": LARGE_JPEG})
    urllib_request = Request(str(request.url), request.read(), dict(request.headers))
    urllib_request.add_header("Idempotency-Key", "large")

    with limit_api_file_size(topology, FREE_DISK_BYTES), pytest.raises(HTTPError, match="503"):
        urlopen(urllib_request, timeout=WAIT_TIMEOUT_SECONDS)


def test_full_disk_leaves_no_partial_file(topology: Topology, client: httpx2.Client) -> None:
    with limit_api_file_size(topology, FREE_DISK_BYTES):
        post_upload(client, LARGE_JPEG)

    assert list(topology.upload_directory.iterdir()) == []


def test_uploads_work_once_the_disk_has_free_space(
    topology: Topology, client: httpx2.Client
) -> None:
    with limit_api_file_size(topology, FREE_DISK_BYTES):
        post_upload(client, LARGE_JPEG)

    assert complete_upload(client, LARGE_JPEG) == "done"


def test_browsing_gives_503_during_an_outage(client: httpx2.Client, start_outage: Outage) -> None:
    with start_outage():
        response = client.get("/photos", params={"tab": "photos"})

    assert_unavailable(response, "isn't available right now")


def test_uploading_gives_503_during_an_outage(client: httpx2.Client, start_outage: Outage) -> None:
    with start_outage():
        response = post_upload(client, SMALL_JPEG)

    assert_unavailable(response, "isn't available right now")


def test_health_check_passes_during_an_outage(topology: Topology, start_outage: Outage) -> None:
    with start_outage():
        response = topology.guest_client.get("/health")

    assert response.status_code == 200


def test_api_and_worker_recover_after_an_outage(
    client: httpx2.Client, start_outage: Outage
) -> None:
    with start_outage():
        client.get("/accounts")

    wait_until(lambda: client.get("/accounts").is_success, "the API recovers")
    assert complete_upload(client, SMALL_JPEG) == "done"


def test_outage_logs_no_secret(
    topology: Topology, client: httpx2.Client, start_outage: Outage
) -> None:
    with start_outage():
        client.get("/accounts")

    assert find_log_lines_with_secrets(topology) == []
