"""Entry point of a worker process: `arq crewmark.worker.WorkerSettings`."""

from arq.connections import RedisSettings

from crewmark.accounts import jobs as accounts_jobs
from crewmark.core.settings import get_settings


class WorkerSettings:
    redis_settings = RedisSettings.from_dsn(str(get_settings().redis_url))
    cron_jobs = (*accounts_jobs.CRON_JOBS,)
    keep_result = 0
