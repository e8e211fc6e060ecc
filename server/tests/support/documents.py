"""Create documents and news posts through the API and return their JSON."""

from tests.support.factories import create_media, post_json

PDF_CONTENT = b"%PDF-1.4\n%%EOF\n"


async def build_version(admin, **overrides):
    media = await create_media(admin, PDF_CONTENT, kind="document")
    return {"mediaId": media["id"], "effectiveOn": "2024-03-01", **overrides}


async def create_document(admin, **overrides):
    body = {"title": "Working at height", "folder": "Safety", "requiresAck": True}
    return await post_json(admin, "/documents", await build_version(admin, **body | overrides))


async def publish_version(admin, document, **overrides):
    body = await build_version(admin, **overrides)
    return await post_json(admin, f"/documents/{document['id']}/versions", body)


async def post_acknowledgement(client, document, **overrides):
    body = {"documentId": document["id"], "documentVersion": document["version"], **overrides}
    return await client.post("/acks", json=body)


def build_post(site=None, **overrides):
    scope = {"scope": "site", "siteId": site["id"]} if site else {"scope": "company"}
    return {"title": "Gate 2 is closed", "body": "Use gate 1 until Friday.", **scope, **overrides}


async def create_post(author, site=None, **overrides):
    return await post_json(author, "/news", build_post(site, **overrides))
