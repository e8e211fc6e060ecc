from uuid import uuid4

from tests.support.factories import post_json


def build_action(assignee, **overrides):
    return {
        "id": str(uuid4()),
        "description": "Refit the guard rail",
        "assigneeId": assignee.user["id"],
        "dueOn": "2099-01-01",
        "priority": "high",
        **overrides,
    }


async def create_action(creator, assignee, site, **overrides):
    body = build_action(assignee, siteId=site["id"], **overrides)
    return await post_json(creator, "/actions", body)
