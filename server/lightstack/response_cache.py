"""Serialised responses, with coalescing of concurrent misses and a stale fallback.

An entry records the generation of each of its scopes, and invalidating a scope starts a new
generation. Requests that find the same outdated entry compute the same fetch key, so one of them
calls the service and the others receive its body or its failure.
"""

import copy
import hashlib
import time
import uuid
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

from dogpile.cache import CacheRegion, make_region
from dogpile.cache.api import NO_VALUE

from lightstack.backends import Backends
from lightstack.connectors.errors import ConnectorError, RateLimitedError, ServiceUnavailableError
from lightstack.single_flight import SingleFlight

FRESH_SECONDS = 5 * 60
STALE_SECONDS = 60 * 60
FETCH_RESULT_SECONDS = 60

Generations = tuple[str | None, ...]


@dataclass(frozen=True, kw_only=True)
class CacheRequest:
    key: str
    scopes: Sequence[str]
    max_age_seconds: float = FRESH_SECONDS
    allows_stale: bool = True


@dataclass(frozen=True, kw_only=True)
class _Entry:
    """The last fetch of a key. After an outage, `body` is that of the last successful fetch."""

    fetch_id: str
    generations: Generations
    checked_at: float
    body: bytes | None = None
    body_fetched_at: float = 0
    error: ConnectorError | None = None


class ResponseCache:
    def __init__(
        self, backends: Backends, failure_seconds: float, get_time: Callable[[], float] = time.time
    ) -> None:
        self._entries = _create_region(backends, "entry", STALE_SECONDS)
        self._fetches = _create_region(backends, "fetch", FETCH_RESULT_SECONDS)
        self._single_flight = SingleFlight[_Entry]()
        self._failure_seconds = failure_seconds
        self._get_time = get_time

    def get_or_fetch(self, request: CacheRequest, fetch: Callable[[], bytes]) -> bytes:
        keys = [request.key, *map(_build_scope_key, request.scopes)]
        values = [None if value is NO_VALUE else value for value in self._entries.get_multi(keys)]
        entry: _Entry | None = values[0]
        generations = tuple(values[1:])
        if entry is None or entry.generations != generations or self._is_outdated(entry, request):
            previous = entry
            entry = self._coalesce_fetch(
                repr((request.key, generations, previous and previous.fetch_id)),
                lambda: self._fetch_entry(request.key, generations, previous, fetch),
            )
        return self._read_body(entry, request)

    def invalidate_scope(self, scope: str) -> None:
        self._entries.set(_build_scope_key(scope), uuid.uuid4().hex)

    def _coalesce_fetch(self, fetch_key: str, fetch_entry: Callable[[], _Entry]) -> _Entry:
        """Waiters poll the Redis lock and take it in turn, so each process sends only one."""
        return self._single_flight.run(
            fetch_key, lambda: self._fetches.get_or_create(fetch_key, fetch_entry)
        )

    def _is_outdated(self, entry: _Entry, request: CacheRequest) -> bool:
        max_age_seconds = request.max_age_seconds
        if entry.error is not None:
            max_age_seconds = min(max_age_seconds, self._failure_seconds)
        return self._get_time() - entry.checked_at >= max_age_seconds

    def _fetch_entry(
        self,
        key: str,
        generations: Generations,
        previous: _Entry | None,
        fetch: Callable[[], bytes],
    ) -> _Entry:
        body, error = None, None
        try:
            body = fetch()
        except ConnectorError as raised_error:
            # The copy has no traceback, which would keep the request's frames alive.
            error = copy.copy(raised_error)
        now = self._get_time()
        entry = _Entry(
            fetch_id=uuid.uuid4().hex,
            generations=generations,
            checked_at=now,
            body=body,
            body_fetched_at=now,
            error=error,
        )
        is_outage = isinstance(error, ServiceUnavailableError | RateLimitedError)
        if is_outage and previous is not None and previous.generations == generations:
            entry = replace(entry, body=previous.body, body_fetched_at=previous.body_fetched_at)
        self._entries.set(key, entry)
        return entry

    def _read_body(self, entry: _Entry, request: CacheRequest) -> bytes:
        is_within_stale_limit = self._get_time() - entry.body_fetched_at < STALE_SECONDS
        may_use_body = entry.error is None or (request.allows_stale and is_within_stale_limit)
        if entry.body is not None and may_use_body:
            return entry.body
        raise copy.copy(entry.error or ServiceUnavailableError())


def _build_scope_key(scope: str) -> str:
    return f"generation:{scope}"


def _create_region(backends: Backends, name: str, retention_seconds: int) -> CacheRegion:
    def build_backend_key(key: str) -> str:
        return f"{backends.key_prefix}:{name}:{hashlib.sha256(key.encode()).hexdigest()}"

    return make_region(key_mangler=build_backend_key).configure(
        backends.cache_backend,
        arguments={**backends.cache_arguments, "redis_expiration_time": retention_seconds},
    )
