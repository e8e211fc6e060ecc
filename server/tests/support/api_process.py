"""A real API process on loopback, with the test run's database, media directory and mail sink."""

import secrets
import socket
import subprocess
import sys
from contextlib import contextmanager

from httpx2 import AsyncClient, Client

# RLIMIT_DATA counts every writable mapping, thread stacks included. Only Linux enforces it.
MEMORY_LIMIT_KIB = 1024 * 1024
TIMEOUT_SECONDS = 300


class ApiProcess:
    def __init__(self, port, log_path):
        self.url = f"http://127.0.0.1:{port}"
        self.log_path = log_path

    def create_client(self, caller=None):
        """Each client has its own address, as nginx would report it, for the limits per address."""
        headers = {"X-Forwarded-For": f"2001:db8::{secrets.token_hex(2)}:{secrets.token_hex(2)}"}
        if caller:
            headers["Authorization"] = caller.headers["Authorization"]
        return AsyncClient(
            base_url=self.url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
        )


@contextmanager
def start_api_process(log_path):
    """The process inherits a listening socket, so the first request waits for its start-up."""
    with (
        socket.create_server(("127.0.0.1", 0), backlog=1024) as listener,
        log_path.open("w") as log,
    ):
        api = ApiProcess(listener.getsockname()[1], log_path)
        options = f"--factory --fd {listener.fileno()} --ws-max-size 4096 --timeout-keep-alive 75"
        command = f'ulimit -d {MEMORY_LIMIT_KIB}; exec "$0" -m uvicorn crewmark.main:create_app'
        process = subprocess.Popen(
            ["sh", "-c", f"{command} {options}", sys.executable],
            pass_fds=[listener.fileno()],
            stdout=log,
            stderr=log,
        )
    try:
        with Client(timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            client.get(f"{api.url}/health").raise_for_status()
        yield api
    finally:
        process.kill()
        process.wait()
