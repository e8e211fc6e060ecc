"""The real worker, without arq's line for each job, which would bury the logins and e-mails."""

from arq import run_worker

from crewmark.worker import WorkerSettings

if __name__ == "__main__":
    run_worker(WorkerSettings)
