"""A service's hourly call limit, shared by every API process and worker."""

import math
import time

from limits import RateLimitItem, RateLimitItemPerHour
from limits.strategies import MovingWindowRateLimiter

from lightstack.backends import Backends
from lightstack.config import Settings
from lightstack.connectors.errors import QuotaExhaustedError, RateLimitedError


class HourlyQuota:
    """Caps all guests together, and each account, at a share of the limit."""

    def __init__(self, settings: Settings, backends: Backends) -> None:
        self._limiter = MovingWindowRateLimiter(backends.create_rate_limit_storage())
        call_limit = settings.flickr_hourly_call_limit

        def create_limit(share: float) -> RateLimitItem:
            namespace = f"{backends.key_prefix}:quota"
            return RateLimitItemPerHour(math.ceil(call_limit * share), namespace=namespace)

        self._total_limit = create_limit(1)
        self._guest_limit = create_limit(settings.guest_quota_share)
        self._account_limit = create_limit(settings.account_quota_share)

    def consume_call(self, account_id: str | None) -> None:
        # The share comes first, so that a caller past its cap cannot use up the total.
        if account_id is None:
            self._consume_from_bucket(self._guest_limit, "guests")
        else:
            self._consume_from_bucket(self._account_limit, f"account:{account_id}")
        self._consume_from_bucket(self._total_limit, "total")

    def _consume_from_bucket(self, limit: RateLimitItem, bucket: str) -> None:
        if self._limiter.hit(limit, bucket):
            return
        reset_time = self._limiter.get_window_stats(limit, bucket).reset_time
        error_class = QuotaExhaustedError if limit is self._total_limit else RateLimitedError
        raise error_class(
            detail=f"The hourly quota of {limit.amount} service calls is used up",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )
