from datetime import date, timedelta

from crewmark.core.clock import get_today
from tests.support.factories import create_training_record, get_json


def get_day(client, offset: int) -> date:
    """The day `offset` days from today in the time zone of `client`'s organisation."""
    return get_today(client.user["timezone"]) + timedelta(days=offset)


async def add_expiring_record(author, employee, day_count, **overrides):
    expires_on = get_day(author, day_count).isoformat()
    return await create_training_record(
        author, employeeId=employee["id"], expiresOn=expires_on, **overrides
    )


async def get_badge(client, employee):
    return (await get_json(client, f"/roster/{employee['id']}"))["complianceStatus"]


async def list_names(client, path, **params):
    return [item["name"] for item in (await get_json(client, path, **params))["items"]]
