"""Create records through the API and return their JSON."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from PIL import Image

NOTES_FIELD = {"key": "notes", "type": "text", "label": "Notes", "required": True}
PHOTO_FIELD = {"key": "photos", "type": "photo", "label": "Photos"}


def read_json(response):
    assert response.is_success, response.text
    return response.json()


async def post_json(client, path, body=None):
    return read_json(await client.post(path, json=body))


async def get_json(client, path, **params):
    return read_json(await client.get(path, params=params))


async def list_ids(client, path, **params):
    return [item["id"] for item in (await get_json(client, path, **params))["items"]]


async def create_site(admin, **overrides):
    return await post_json(admin, "/sites", {"name": "Riverside Tower", **overrides})


async def create_company(admin, kind, **overrides):
    return await post_json(admin, "/companies", {"kind": kind, "name": "Acme", **overrides})


async def create_employee(admin, site, **overrides):
    body = {"name": "Lee Tran", "jobTitle": "Forklift operator", "siteId": site["id"]}
    return await post_json(admin, "/roster", body | overrides)


async def create_training_record(manager, **overrides):
    body = {"courseName": "First aid", "completedOn": "2020-01-01"}
    return await post_json(manager, "/training-records", body | overrides)


async def create_equipment(admin, site, **overrides):
    body = {"name": "Toyota 8FG25", "serial": "8FG-1042", "siteId": site["id"]}
    return await post_json(admin, "/equipment", body | overrides)


async def list_notification_types(client):
    return [item["type"] for item in (await get_json(client, "/notifications"))["items"]]


async def publish_form(admin, **overrides):
    body = {"title": "Site walk", "fields": [NOTES_FIELD, PHOTO_FIELD], **overrides}
    draft = await post_json(admin, "/forms", body)
    return await post_json(admin, f"/forms/{draft['id']}/publish")


def create_image(image_format="JPEG", size=(64, 48)):
    output = BytesIO()
    Image.linear_gradient("L").resize(size).convert("RGB").save(output, image_format)
    return output.getvalue()


async def post_media(client, content, *, kind="photo", media_id=None):
    data = {"id": media_id or str(uuid4()), "kind": kind}
    return await client.post("/media", data=data, files={"file": ("upload", content)})


async def create_media(client, content=None, *, kind="photo"):
    return read_json(await post_media(client, content or create_image(), kind=kind))


def build_submission(form, site, **overrides):
    now = datetime.now(UTC).isoformat()
    return {
        "id": str(uuid4()),
        "revision": 1,
        "templateId": form["id"],
        "templateVersion": form["version"],
        "siteId": site["id"],
        "answers": {"notes": "All clear"},
        "startedAt": now,
        "submittedAt": now,
        "sentAt": now,
        **overrides,
    }


async def submit_form(client, form, site, **overrides):
    """Return the request body merged with the response, so that a test can send it again."""
    body = build_submission(form, site, **overrides)
    return body | await post_json(client, "/submissions", body)
