"""Rate limits shared by all API processes through Redis.

They fail open, so that a Redis outage does not stop sign-in or submissions.
"""

import logging
import time
from functools import cache
from hashlib import sha256
from math import ceil

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from crewmark.core.errors import RateLimitedError
from crewmark.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 0.5

logger = logging.getLogger(__name__)


@cache
def get_limiter() -> FixedWindowRateLimiter:
    storage = RedisStorage(
        f"async+{get_settings().redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


def hash_identifiers(identifiers: tuple[str, ...]) -> str:
    return sha256("\n".join(identifiers).encode()).hexdigest()


async def consume_rate_limit(limit: RateLimitItem, *identifiers: str) -> None:
    key = hash_identifiers(identifiers)
    try:
        if await get_limiter().hit(limit, key):
            return
        window = await get_limiter().get_window_stats(limit, key)
    except StorageError:
        logger.warning("Redis is unavailable; limit=%s is not enforced", limit)
        return
    retry_after_seconds = max(1, ceil(window.reset_time - time.time()))
    raise RateLimitedError(
        "rate_limited", f"limit={limit} exceeded", headers={"Retry-After": str(retry_after_seconds)}
    )


async def reset_rate_limit(limit: RateLimitItem, *identifiers: str) -> None:
    try:
        await get_limiter().clear(limit, hash_identifiers(identifiers))
    except StorageError:
        logger.warning("Redis is unavailable; limit=%s is not reset", limit)
