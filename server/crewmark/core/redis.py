"""Best-effort use of Redis. PostgreSQL is the source of truth, so an outage fails no request."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from functools import cache
from typing import Any

from arq import ArqRedis
from redis import RedisError
from redis.asyncio import ConnectionPool
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import run_after_commit
from crewmark.core.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 1
OPERATION_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)
# The event loop holds only weak references to tasks.
pending_tasks: set[asyncio.Task[None]] = set()


@cache
def get_redis() -> ArqRedis:
    """Connects on first use, so that the API starts while Redis is down."""
    url = str(get_settings().redis_url)
    return ArqRedis(ConnectionPool.from_url(url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS))


async def run_operation(operation: Callable[[], Awaitable[Any]]) -> None:
    try:
        async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
            await operation()
    except (RedisError, OSError) as error:
        logger.warning("Redis is unavailable: %r", error)


def send_after_commit(db: AsyncSession, operation: Callable[[], Awaitable[Any]]) -> None:
    """Run a Redis `operation` once `db` has committed, without delaying the response."""

    async def start_task() -> None:
        task = asyncio.create_task(run_operation(operation))
        pending_tasks.add(task)
        task.add_done_callback(pending_tasks.discard)

    run_after_commit(db, start_task)


async def wait_for_pending_operations() -> None:
    await asyncio.gather(*pending_tasks)
