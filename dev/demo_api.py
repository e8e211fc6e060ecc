"""The real API on a clock that its caller sets, so that the demo can have a past.

It runs on loopback, only while the demo loads: `python demo_api.py <port>`.
"""

import logging
import sys
from datetime import UTC, datetime

import time_machine
import uvicorn

from crewmark.main import create_app
from crewmark.worker import WorkerSettings

app = create_app()
# The mail sink is not running yet, so each invite would log an error.
logging.getLogger("crewmark.core.mail").setLevel(logging.CRITICAL)
traveller = time_machine.travel(datetime.now(UTC)).start()


@app.put("/demo/clock")
async def set_clock(time: datetime) -> None:
    traveller.move_to(time.timestamp())


@app.post("/demo/jobs")
async def run_cron_jobs() -> None:
    for job in WorkerSettings.cron_jobs:
        await job.coroutine({})


if __name__ == "__main__":
    uvicorn.run(app, host="127.0.0.1", port=int(sys.argv[1]), log_level="error")
