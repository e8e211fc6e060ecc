from typing import Any

from arq import cron, func

from crewmark.notifications.push import PUSH_BATCH_SIZE, publish_next_batch


async def deliver_pushes(ctx: dict[Any, Any]) -> None:
    while await publish_next_batch() == PUSH_BATCH_SIZE:
        pass


FUNCTIONS = [func(deliver_pushes)]
# Catches up on pushes whose job could not be enqueued while Redis was down.
CRON_JOBS = [cron(deliver_pushes, name="deliver_missed_pushes", second=30)]
