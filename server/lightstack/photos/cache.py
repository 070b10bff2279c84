"""Which requests share a cached response, and which writes invalidate it."""

from lightstack.accounts.snapshot import AccountSnapshot
from lightstack.response_cache import FRESH_SECONDS, CacheRequest
from lightstack.runtime import get_runtime

# Guests share their entries, so pull-to-refresh must not let each of them spend the quota.
SHARED_REFRESH_SECONDS = 60


def build_cache_request(
    service: str, account: AccountSnapshot | None, resource: str, *, refresh: bool
) -> CacheRequest:
    """A signed call can return private data, so only guests share an entry."""
    refresh_age_seconds = 0 if account else SHARED_REFRESH_SECONDS
    return CacheRequest(
        key=f"{service} {account.id if account else 'guest'} {resource}",
        scopes=[service, account.person_id] if account else [service],
        max_age_seconds=refresh_age_seconds if refresh else FRESH_SECONDS,
        allows_stale=not refresh,
    )


def invalidate_account(account: AccountSnapshot) -> None:
    """Invalidate the entries of the account's remote user, on all of their devices."""
    get_runtime().response_cache.invalidate_scope(account.person_id)


def invalidate_service(service: str) -> None:
    """Invalidate everyone's entries, because any of them may hold what is now hidden."""
    get_runtime().response_cache.invalidate_scope(service)
