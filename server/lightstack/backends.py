"""Where the cache, the rate limits, the task queue and live events keep their shared state."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from limits.storage import Storage, storage_from_string

# Longer than the service deadline, so that a lock outlives the call that it protects.
CACHE_LOCK_TIMEOUT_SECONDS = 27
CACHE_LOCK_POLL_SECONDS = 0.01
REDIS_TIMEOUT_SECONDS = 2
# Above gunicorn's thread count, because a full pool raises an error. redis-py's default is 100.
REDIS_MAX_CONNECTION_COUNT = 1024


@dataclass(frozen=True, kw_only=True)
class Backends:
    cache_backend: str
    cache_arguments: Mapping[str, object] = field(repr=False)
    rate_limit_storage_url: str = field(repr=False)
    rate_limit_storage_options: Mapping[str, int] = field(default_factory=dict)
    celery_config: Mapping[str, object] = field(repr=False)
    message_queue_url: str | None = field(repr=False)
    key_prefix: str = "lightstack"

    def create_rate_limit_storage(self) -> Storage:
        storage = storage_from_string(
            self.rate_limit_storage_url, **self.rate_limit_storage_options
        )
        if not isinstance(storage, Storage):
            raise TypeError("rate_limit_storage_url must name a synchronous storage")
        return storage


def create_redis_backends(redis_url: str, key_prefix: str = "lightstack") -> Backends:
    connection_options = {
        "max_connections": REDIS_MAX_CONNECTION_COUNT,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    }
    return Backends(
        cache_backend="dogpile.cache.redis",
        cache_arguments={
            "url": redis_url,
            "distributed_lock": True,
            "thread_local_lock": False,
            "lock_timeout": CACHE_LOCK_TIMEOUT_SECONDS,
            "lock_sleep": CACHE_LOCK_POLL_SECONDS,
            "connection_kwargs": connection_options,
        },
        rate_limit_storage_url=redis_url,
        rate_limit_storage_options=connection_options,
        celery_config={
            "broker_url": redis_url,
            "broker_transport_options": {
                "global_keyprefix": f"{key_prefix}:",
                # Leases in PostgreSQL cover a lost message. With the emulation, kombu 5.7 can crash
                # the worker when it restores prefetched messages to a Redis that has gone away.
                "ack_emulation": False,
            },
        },
        message_queue_url=redis_url,
        key_prefix=key_prefix,
    )
