"""Each limit, at its default, is enforced by an API process that can barely allocate memory."""

import http.client
import itertools
import json
import struct
from collections.abc import Iterator
from contextlib import closing

import httpx2
import psycopg
import pytest
import redis

from dev.production.accounts import link_account
from dev.production.commands import MAX_REQUEST_LINE_BYTES
from dev.production.processes import WAIT_TIMEOUT_SECONDS
from dev.production.topology import Topology, TopologyOptions, run_topology
from fault_tests.support.resource_limits import limit_api_memory_growth
from fault_tests.support.uploads import post_upload
from tests.support.image_files import build_image

MEGABYTE = 1024 * 1024
MAX_MEMORY_GROWTH_BYTES = 64 * MEGABYTE
OPTIONS = TopologyOptions(api_process_count=1, api_thread_count=2, worker_count=0)


@pytest.fixture(scope="module")
def topology(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Topology]:
    with (
        run_topology(tmp_path_factory.mktemp("limits"), OPTIONS) as topology,
        limit_api_memory_growth(topology, MAX_MEMORY_GROWTH_BYTES),
    ):
        yield topology


@pytest.fixture
def client(topology: Topology) -> Iterator[httpx2.Client]:
    """A new account. The guest address's request count starts at zero."""
    with redis.Redis.from_url(topology.redis_url) as connection:
        connection.flushdb()
        session = link_account(topology, "flickr")
        connection.flushdb()
    with session.create_client() as client:
        yield client


def build_jpeg_with_declared_size(width: int, height: int) -> bytes:
    frame_header = b"\xff\xc0\x00\x11\x08"
    return build_image(size=(96, 64)).replace(
        frame_header + struct.pack(">HH", 64, 96), frame_header + struct.pack(">HH", height, width)
    )


def count_requests_before_429(client: httpx2.Client, max_request_count: int) -> int:
    statuses = (client.get("/services").status_code for _ in range(max_request_count))
    return next(index for index, status in enumerate(statuses) if status == 429)


@pytest.mark.parametrize(
    ("path", "content_type", "size_bytes"),
    [
        ("/uploads", "multipart/form-data; boundary=x", 202 * MEGABYTE),
        ("/accounts/link/start", "application/json", MEGABYTE + 1),
    ],
)
def test_oversized_body_is_refused_before_it_is_sent(
    client: httpx2.Client, path: str, content_type: str, size_bytes: int
) -> None:
    url = client.base_url
    headers = {**client.headers, "Content-Type": content_type, "Content-Length": str(size_bytes)}

    with closing(
        http.client.HTTPConnection(url.host, url.port, WAIT_TIMEOUT_SECONDS)
    ) as connection:
        connection.request("POST", f"{path}?{client.params}", headers=headers)
        response = connection.getresponse()
        body = json.load(response)

    assert (response.status, body["code"]) == (413, "too_large")


def test_oversized_file_without_a_declared_length_is_refused(client: httpx2.Client) -> None:
    chunks = itertools.chain(
        [b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'],
        itertools.repeat(bytes(MEGABYTE), 200),
        [b"1\r\n--x--\r\n"],
    )
    headers = {"Content-Type": "multipart/form-data; boundary=x", "Idempotency-Key": "large"}

    response = client.post("/uploads", headers=headers, content=chunks)

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize("edge_pixels", [16_000, 65_000])
def test_image_above_250_megapixels_is_refused(client: httpx2.Client, edge_pixels: int) -> None:
    response = post_upload(client, build_jpeg_with_declared_size(edge_pixels, edge_pixels))

    assert response.status_code == 422
    assert response.json()["message"] == "This photo is larger than 250 megapixels."


@pytest.mark.parametrize(
    ("path", "parameter", "value"), [("/photos", "per_page", "501"), ("/search", "q", "a" * 256)]
)
def test_query_parameter_above_its_limit_is_refused(
    client: httpx2.Client, path: str, parameter: str, value: str
) -> None:
    response = client.get(path, params={parameter: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [parameter])


def test_longest_page_token_and_owner_reach_the_api(client: httpx2.Client) -> None:
    response = client.get("/photos", params={"page": "a" * 4096, "owner": "a" * 2048})

    assert response.headers["Content-Type"] == "application/json"


def test_url_above_the_request_line_limit_is_refused(client: httpx2.Client) -> None:
    response = client.get("/photos", params={"page": "a" * MAX_REQUEST_LINE_BYTES})

    assert response.status_code == 414


def test_caption_above_10000_characters_is_refused(client: httpx2.Client) -> None:
    response = post_upload(client, build_image(), fields={"caption": "a" * 10_001})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["caption"])


def test_upload_above_5_gb_of_staged_files_is_refused(
    topology: Topology, client: httpx2.Client
) -> None:
    post_upload(client, build_image(), "first").raise_for_status()
    with psycopg.connect(topology.database_url) as connection:
        connection.execute("UPDATE uploads SET size_bytes = %s", [5 * 1024 * MEGABYTE])

    response = post_upload(client, build_image(), "second")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


# The minute can end during a slow run, so the refusal may come later than the limit, never sooner.
@pytest.mark.usefixtures("client")
def test_guest_is_refused_after_300_requests(topology: Topology) -> None:
    assert count_requests_before_429(topology.guest_client, max_request_count=601) >= 300


def test_account_is_refused_after_1200_requests(client: httpx2.Client) -> None:
    assert count_requests_before_429(client, max_request_count=2401) >= 1200
