"""Uses every feature once, then searches each store for the protected content."""

import asyncio
import logging
import os
import tempfile
from base64 import b64encode
from dataclasses import dataclass
from io import StringIO
from pathlib import Path

import pytest
from redis.asyncio.connection import AbstractConnection

from crewmark.core.logs import JsonFormatter
from crewmark.core.redis import wait_for_pending_operations
from crewmark.notifications.jobs import deliver_pushes
from tests.support.access_matrix import ROWS
from tests.support.accounts import post_login
from tests.support.clients import PASSWORD
from tests.support.factories import read_json
from tests.support.operations import send_request
from tests.support.scenario_setup import DEVICE_LATITUDE, LATITUDE, create_scenario

PROTECTED_MARKERS = [
    *("approved-answer", "pending-answer", "rejected-answer", "confidential-answer"),
    *("vendor-answer", "staff-comment", "client-comment", "reject-reason", "service"),
    *("action-text", "confidential-action", "closing-note", "news-body", "filter"),
    *("photo-file", "video-file", "signature-file", "document-file"),
]
PROTECTED_TEXTS = [
    *(f"marker-{marker}" for marker in PROTECTED_MARKERS),
    str(LATITUDE),
    str(DEVICE_LATITUDE),
]
# An archive's entries are compressed, but their names are not.
ARCHIVE_ENTRY_NAME = "submissions.csv"


@dataclass
class Evidence:
    responses: bytes
    secrets: list[str]
    stores: dict[str, bytes]
    temporary_directory: Path


def list_encodings(text):
    """pg_dump writes bytea as hex. Base64 depends on the offset, and blurs both ends."""
    data = text.encode()
    return [data, data.hex().encode(), *(b64encode(b"." * n + data)[4:-4] for n in range(3))]


async def dump_database(database_url):
    process = await asyncio.create_subprocess_exec(
        "pg_dump", database_url, stdout=asyncio.subprocess.PIPE
    )
    dump, _ = await process.communicate()
    assert process.returncode == 0
    return dump


def read_directory(directory):
    return b"".join(path.read_bytes() for path in Path(directory).rglob("*") if path.is_file())


def record_redis_commands(monkeypatch):
    """Reading Redis afterwards would miss published messages and finished jobs."""
    commands = bytearray()
    send_packed_command = AbstractConnection.send_packed_command

    async def send_and_record(connection, command, **options):
        commands.extend(command if isinstance(command, bytes) else b"".join(command))
        await send_packed_command(connection, command, **options)

    monkeypatch.setattr(AbstractConnection, "send_packed_command", send_and_record)
    return commands


async def read_everything(scenario):
    """Each read as the admin, and the files that are stored in parts or made on request."""
    rows = [row for row in ROWS if row.request.startswith(("GET", "POST /reports/export"))]
    requests = [[row.request, row.body] for row in rows]
    for name in ("video", "signature"):
        requests.append([f"GET /media/{scenario.approved['answers'][name]}", None])
    responses = [
        await send_request(scenario.admin, *await scenario.fill_template(request, scenario.admin))
        for request in requests
    ]
    return b"".join(response.content for response in responses)


async def collect_secrets(scenario, mail_sink):
    email, browser = scenario.employee.user["email"], scenario.anonymous
    session = read_json(await post_login(browser, email))
    await browser.post("/auth/reset", json={"email": email})
    return [
        PASSWORD,
        session["token"],
        browser.cookies["crewmark_refresh"],
        mail_sink.find_code(email),
        scenario.admin.headers["Authorization"].removeprefix("Bearer "),
        scenario.invite["code"],
        scenario.report_key.key["secret"],
        os.environ["JWT_SECRET"],
        os.environ["ENCRYPTION_KEYS"],
    ]


@pytest.fixture(scope="module")
async def evidence(app, database_url, mail_sink, tmp_path_factory):
    temporary_directory = tmp_path_factory.mktemp("temporary")
    log = logging.StreamHandler(StringIO())
    log.setFormatter(JsonFormatter())
    with pytest.MonkeyPatch.context() as monkeypatch:
        # Python's temporary files can be anonymous, so they are made to fail instead.
        monkeypatch.setattr(tempfile, "tempdir", str(temporary_directory / "missing"))
        monkeypatch.setenv("TMPDIR", str(temporary_directory))
        monkeypatch.setattr(logging.getLogger(), "handlers", [log])
        redis_commands = record_redis_commands(monkeypatch)

        scenario = await create_scenario(app)
        responses = await read_everything(scenario)
        secrets = await collect_secrets(scenario, mail_sink)
        await deliver_pushes({})
        await wait_for_pending_operations()

    stores = {
        "database": await dump_database(database_url),
        "redis": bytes(redis_commands),
        "media": read_directory(os.environ["MEDIA_DIRECTORY"]),
        "log": log.stream.getvalue().encode(),
    }
    return Evidence(responses, secrets, stores, temporary_directory)


def test_admin_reads_all_of_the_content(evidence):
    texts = [*PROTECTED_TEXTS, ARCHIVE_ENTRY_NAME]

    assert [text for text in texts if text.encode() not in evidence.responses] == []


@pytest.mark.parametrize(
    ("store", "text"),
    [("database", "marker-site-name"), ("redis", "marker-news-title"), ("log", "/auth/login")],
)
def test_search_finds_what_is_not_protected(evidence, store, text):
    assert text.encode() in evidence.stores[store]


@pytest.mark.parametrize("store", ["database", "redis", "media", "log"])
def test_store_holds_no_protected_content_or_secret(evidence, store):
    content = evidence.stores[store]
    texts = [*PROTECTED_TEXTS, ARCHIVE_ENTRY_NAME, *evidence.secrets]

    found = [text for text in texts if any(item in content for item in list_encodings(text))]

    assert content
    assert found == []


def test_no_temporary_file_is_written(evidence):
    assert list(evidence.temporary_directory.iterdir()) == []
