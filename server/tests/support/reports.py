import csv
import io
from uuid import uuid4

from tests.support.factories import create_media, post_json, submit_form

PASS_FAIL = {"type": "choice", "options": ["Pass", "Fail"], "flaggedOptions": ["Fail"]}
CHECK_FIELDS = [
    {"key": "notes", "type": "text", "label": "Notes"},
    {"key": "hours", "type": "number", "label": "Hours"},
    {"key": "hoses", "label": "Hoses", **PASS_FAIL},
    {"key": "serviced", "type": "date", "label": "Serviced"},
    {"key": "clean", "type": "checkbox", "label": "Clean"},
]


async def create_dated_submission(client, form, site, submitted_at, **answers):
    times = {"startedAt": submitted_at, "submittedAt": submitted_at}
    return await submit_form(client, form, site, answers=answers, **times)


async def run_report(client, source, **query):
    return await post_json(client, "/reports/run", {"source": source, **query})


async def list_cells(client, source, column, **query):
    result = await run_report(client, source, columns=[column], **query)
    return [row["values"][column] for row in result["rows"]]


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline=""), strict=True))


async def export_csv(client, source, **query):
    response = await client.post("/reports/export?format=csv", json={"source": source, **query})
    assert response.is_success, response.text
    return parse_csv(response.content)


def build_filter(column, operator, value=None):
    return {"column": column, "operator": operator, "value": value}


async def create_action(manager, site, **overrides):
    body = {
        "id": str(uuid4()),
        "siteId": site["id"],
        "description": "Fix the gate",
        "assigneeId": manager.user["id"],
        "dueOn": "2030-01-01",
        "priority": "high",
    }
    return await post_json(manager, "/actions", body | overrides)


async def create_acknowledged_document(admin, member, site):
    media = await create_media(admin, kind="document")
    body = {"title": "Lifting policy", "mediaId": media["id"], "requiresAck": True}
    document = await post_json(admin, "/documents", body | {"audienceSiteIds": [site["id"]]})
    await post_json(member, "/acks", {"documentId": document["id"], "documentVersion": 1})
    return document
