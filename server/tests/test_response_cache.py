import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace

import pytest

from lightstack.backends import Backends
from lightstack.connectors.errors import NotFoundError, RateLimitedError, ServiceUnavailableError
from lightstack.response_cache import FRESH_SECONDS, STALE_SECONDS, CacheRequest, ResponseCache

FAILURE_SECONDS = 2
REQUEST = CacheRequest(key="page", scopes=["owner"])


@dataclass
class Clock:
    now: float = 1_000_000


@pytest.fixture
def clock() -> Clock:
    return Clock()


@pytest.fixture(params=["backends", "redis_backends"])
def cache(request: pytest.FixtureRequest, clock: Clock) -> ResponseCache:
    """Holds `b"old"` for `REQUEST`."""
    backends: Backends = request.getfixturevalue(request.param)
    cache = ResponseCache(backends, FAILURE_SECONDS, lambda: clock.now)
    cache.get_or_fetch(REQUEST, lambda: b"old")
    return cache


def fail_with(error: Exception) -> Callable[[], bytes]:
    def raise_error() -> bytes:
        raise error

    return raise_error


@pytest.mark.parametrize(
    ("age_seconds", "expected_body"), [(FRESH_SECONDS - 1, b"old"), (FRESH_SECONDS, b"new")]
)
def test_entry_is_fresh_for_five_minutes(
    cache: ResponseCache, clock: Clock, age_seconds: int, expected_body: bytes
) -> None:
    clock.now += age_seconds

    assert cache.get_or_fetch(REQUEST, lambda: b"new") == expected_body


@pytest.mark.parametrize("error", [ServiceUnavailableError(), RateLimitedError()])
def test_stale_body_is_served_during_an_outage(
    cache: ResponseCache, clock: Clock, error: Exception
) -> None:
    clock.now += STALE_SECONDS - 1

    assert cache.get_or_fetch(REQUEST, fail_with(error)) == b"old"


def test_repeated_outages_do_not_extend_the_stale_hour(cache: ResponseCache, clock: Clock) -> None:
    clock.now += STALE_SECONDS / 2
    cache.get_or_fetch(REQUEST, fail_with(ServiceUnavailableError()))
    clock.now += STALE_SECONDS / 2

    with pytest.raises(ServiceUnavailableError):
        cache.get_or_fetch(REQUEST, fail_with(ServiceUnavailableError()))


def test_deleted_item_is_not_served_stale(cache: ResponseCache, clock: Clock) -> None:
    clock.now += FRESH_SECONDS

    with pytest.raises(NotFoundError):
        cache.get_or_fetch(REQUEST, fail_with(NotFoundError()))


def test_refresh_reports_an_outage(cache: ResponseCache) -> None:
    refresh = replace(REQUEST, max_age_seconds=0, allows_stale=False)

    with pytest.raises(ServiceUnavailableError):
        cache.get_or_fetch(refresh, fail_with(ServiceUnavailableError()))


def test_invalidated_entry_is_not_served_stale(cache: ResponseCache) -> None:
    cache.invalidate_scope("owner")

    with pytest.raises(ServiceUnavailableError):
        cache.get_or_fetch(REQUEST, fail_with(ServiceUnavailableError()))


def test_other_scope_leaves_the_entry(cache: ResponseCache) -> None:
    cache.invalidate_scope("someone else")

    assert cache.get_or_fetch(REQUEST, lambda: b"new") == b"old"


def test_write_during_a_fetch_invalidates_its_result(cache: ResponseCache, clock: Clock) -> None:
    def fetch_during_write() -> bytes:
        cache.invalidate_scope("owner")
        return b"before the write"

    clock.now += FRESH_SECONDS
    cache.get_or_fetch(REQUEST, fetch_during_write)

    assert cache.get_or_fetch(REQUEST, lambda: b"new") == b"new"


def test_failure_is_remembered_briefly(cache: ResponseCache, clock: Clock) -> None:
    request = replace(REQUEST, key="another page")
    with pytest.raises(RateLimitedError):
        cache.get_or_fetch(request, fail_with(RateLimitedError(retry_after_seconds=7)))

    with pytest.raises(RateLimitedError) as raised:
        cache.get_or_fetch(request, lambda: b"new")
    clock.now += FAILURE_SECONDS

    assert raised.value.retry_after_seconds == 7
    assert cache.get_or_fetch(request, lambda: b"new") == b"new"


def test_concurrent_misses_share_one_fetch(cache: ResponseCache, clock: Clock) -> None:
    thread_count = 16
    barrier = threading.Barrier(thread_count)
    clock.now += FRESH_SECONDS

    def read_page(index: int) -> bytes:
        barrier.wait()
        return cache.get_or_fetch(REQUEST, lambda: f"fetched by {index}".encode())

    with ThreadPoolExecutor(thread_count) as executor:
        bodies = set(executor.map(read_page, range(thread_count)))

    assert len(bodies) == 1
    assert bodies != {b"old"}
