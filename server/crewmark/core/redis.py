"""Best-effort use of Redis. PostgreSQL is the source of truth, so an outage fails no request."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Coroutine
from functools import cache, partial
from typing import Any

from arq import ArqRedis
from redis import RedisError
from redis.asyncio import ConnectionPool
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import run_after_commit
from crewmark.core.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 1
OPERATION_TIMEOUT_SECONDS = 5
BATCH_INTERVAL_SECONDS = 0.02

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


def start_task(coroutine: Coroutine[Any, Any, None]) -> asyncio.Task[None]:
    task = asyncio.create_task(coroutine)
    pending_tasks.add(task)
    task.add_done_callback(pending_tasks.discard)
    return task


def send_after_commit(db: AsyncSession, operation: Callable[[], Awaitable[Any]]) -> None:
    """Run a Redis `operation` once `db` has committed, without delaying the response."""

    async def start_operation() -> None:
        start_task(run_operation(operation))

    run_after_commit(db, start_operation)


class BatchPublisher:
    """Publishes JSON items on `channel` as arrays, one message at a time.

    The first item leaves at once. With a command per item, a busy process queues commands faster
    than the connection pool serves them, until they time out.
    """

    def __init__(self, channel: str) -> None:
        self.channel = channel
        self.items: list[str] = []
        self.task: asyncio.Task[None] | None = None

    async def add_item(self, item: str) -> None:
        self.items.append(item)
        if self.task is None or self.task.done():
            self.task = start_task(self.publish_items())

    async def publish_items(self) -> None:
        while self.items:
            message, self.items = f"[{','.join(self.items)}]", []
            await run_operation(partial(get_redis().publish, self.channel, message))
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)


async def wait_for_pending_operations() -> None:
    await asyncio.gather(*pending_tasks)
