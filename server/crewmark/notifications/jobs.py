from arq.cron import CronJob
from arq.worker import Function

CRON_JOBS: list[CronJob] = []  # SCAFFOLD
FUNCTIONS: list[Function] = []
