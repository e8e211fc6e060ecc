"""Entry point of a worker process: `arq crewmark.worker.WorkerSettings`."""

from typing import Any

from arq.connections import RedisSettings

import crewmark.api  # noqa: F401 (importing the routes registers every table)
from crewmark.accounts import jobs as accounts_jobs
from crewmark.actions import jobs as actions_jobs
from crewmark.core.settings import get_settings
from crewmark.documents import jobs as documents_jobs
from crewmark.keys.registry import register_active_key
from crewmark.media import jobs as media_jobs
from crewmark.notifications import jobs as notifications_jobs
from crewmark.reports import jobs as reports_jobs
from crewmark.roster import jobs as roster_jobs
from crewmark.schedules import jobs as schedules_jobs


async def start_worker(ctx: dict[Any, Any]) -> None:
    await register_active_key()


class WorkerSettings:
    on_startup = start_worker
    redis_settings = RedisSettings.from_dsn(str(get_settings().redis_url))
    cron_jobs = (
        *accounts_jobs.CRON_JOBS,
        *actions_jobs.CRON_JOBS,
        *documents_jobs.CRON_JOBS,
        *media_jobs.CRON_JOBS,
        *notifications_jobs.CRON_JOBS,
        *reports_jobs.CRON_JOBS,
        *roster_jobs.CRON_JOBS,
        *schedules_jobs.CRON_JOBS,
    )
    functions = (*notifications_jobs.FUNCTIONS, *reports_jobs.FUNCTIONS)
    keep_result = 0
    poll_delay = 0.25
