import json
import logging

import pytest
from sqlalchemy.exc import OperationalError

from crewmark.core.logs import JsonFormatter
from crewmark.sites import service
from tests.support.factories import create_site


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, logger="crewmark")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: caplog.text


def fail_site_list(monkeypatch, error):
    async def raise_error(*_):
        raise error

    monkeypatch.setattr(service, "list_sites", raise_error)


async def test_unchanged_list_returns_an_empty_304(admin, site):
    etag = (await admin.get("/sites")).headers["ETag"]

    response = await admin.get("/sites", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_list_returns_200(admin):
    etag = (await admin.get("/sites")).headers["ETag"]
    await create_site(admin)

    assert (await admin.get("/sites", headers={"If-None-Match": etag})).status_code == 200


async def test_log_line_has_the_proxys_request_id(admin, read_log):
    await admin.get("/sites", headers={"X-Request-ID": "0123456789abcdef"})

    entry = json.loads(read_log().splitlines()[-1])
    assert (entry["requestId"], entry["path"], entry["status"]) == (
        "0123456789abcdef",
        "/sites",
        200,
    )


async def test_log_omits_the_query(admin, read_log):
    await admin.get("/submissions", params={"search": "confidential-term"})

    assert "/submissions" in read_log()
    assert "confidential-term" not in read_log()


async def test_log_omits_an_exceptions_text(admin, read_log, monkeypatch):
    fail_site_list(monkeypatch, ValueError("confidential-answer"))

    response = await admin.get("/sites")

    assert (response.status_code, "ValueError" in read_log()) == (500, True)
    assert "confidential-answer" not in read_log() + response.text


async def test_database_outage_returns_503(admin, monkeypatch):
    fail_site_list(monkeypatch, OperationalError(None, None, OSError()))

    assert (await admin.get("/sites")).status_code == 503
