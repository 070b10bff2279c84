"""The libraries' in-memory backends, which let one process run without Redis."""

from lightstack.backends import Backends

BROKER_POLL_SECONDS = 0.05


def create_memory_backends() -> Backends:
    return Backends(
        cache_backend="dogpile.cache.memory",
        cache_arguments={},
        rate_limit_storage_url="memory://",
        celery_config={
            "broker_url": "memory://localhost",
            "broker_transport_options": {"polling_interval": BROKER_POLL_SECONDS},
        },
        message_queue_url=None,
    )
