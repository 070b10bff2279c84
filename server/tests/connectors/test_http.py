from collections.abc import Callable, Iterator

import httpx2
import pytest

from lightstack.connectors.deadline import set_deadline
from lightstack.connectors.errors import RateLimitedError, ServiceUnavailableError
from lightstack.connectors.http import raise_for_outage, send_request

URL = "https://service.invalid/photos?api_key=secret"


@pytest.fixture(autouse=True)
def clear_deadline() -> Iterator[None]:
    yield
    set_deadline(None)


def send_to(handler: Callable[[httpx2.Request], httpx2.Response]) -> httpx2.Response:
    client = httpx2.Client(transport=httpx2.MockTransport(handler), timeout=12)
    return send_request(client, client.build_request("GET", URL))


def test_timeout_is_cut_to_the_deadline() -> None:
    set_deadline(5)

    response = send_to(lambda _: httpx2.Response(200))

    assert response.request.extensions["timeout"]["read"] <= 5


def test_no_request_is_sent_after_the_deadline() -> None:
    set_deadline(0)

    with pytest.raises(ServiceUnavailableError):
        send_to(lambda _: pytest.fail("The request was sent"))


def test_body_that_outlasts_the_deadline_is_abandoned() -> None:
    def generate_body() -> Iterator[bytes]:
        yield b"first"
        set_deadline(0)
        yield b"second"

    with pytest.raises(ServiceUnavailableError):
        send_to(lambda _: httpx2.Response(200, content=generate_body()))


def test_connection_failure_does_not_reveal_the_url() -> None:
    def refuse_connection(request: httpx2.Request) -> httpx2.Response:
        raise httpx2.ConnectError(f"Cannot reach {request.url}")

    with pytest.raises(ServiceUnavailableError, match=r"^Request failed: ConnectError$"):
        send_to(refuse_connection)


@pytest.mark.parametrize(("header", "expected_seconds"), [("7", 7), ("", 60), ("tomorrow", 60)])
def test_retry_after_is_read_or_defaulted(header: str, expected_seconds: int) -> None:
    response = send_to(lambda _: httpx2.Response(429, headers={"Retry-After": header}))

    with pytest.raises(RateLimitedError) as raised:
        raise_for_outage(response)

    assert raised.value.retry_after_seconds == expected_seconds
