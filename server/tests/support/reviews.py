"""Decisions on submissions, through the API."""

from tests.support.factories import create_image, create_media, read_json

ACTIONS_BY_STATUS = {
    "submitted": [],
    "approved": ["approve"],
    "rejected": ["reject"],
    "signedOff": ["approve", "signoff"],
}


async def post_decision(client, submission, action, **overrides):
    """Sends a valid body for `action`, with `overrides` applied."""
    body = {"revision": submission["revision"]}
    if action == "reject":
        body["reason"] = "Add a photo"
    if action == "signoff" and "signatureMediaId" not in overrides:
        signature = await create_media(client, create_image("PNG"), kind="signature")
        body["signatureMediaId"] = signature["id"]
    return await client.post(f"/submissions/{submission['id']}/{action}", json=body | overrides)


async def advance_to_status(submission, status, reviewer, signer=None):
    for action in ACTIONS_BY_STATUS[status]:
        actor = signer if action == "signoff" else reviewer
        read_json(await post_decision(actor, submission, action))
