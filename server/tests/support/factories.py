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
