from arq.cron import CronJob

CRON_JOBS: list[CronJob] = []  # SCAFFOLD
