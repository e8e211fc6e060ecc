"""Schedules relative to today, in an organisation whose time zone is UTC."""

from datetime import UTC, datetime, time, timedelta

from tests.support.factories import get_json, post_json


def get_instant(day_offset, hour=0):
    return datetime.combine(datetime.now(UTC).date(), time(hour), UTC) + timedelta(days=day_offset)


def format_day(day_offset):
    return get_instant(day_offset).date().isoformat()


def build_schedule(form, site, *, start_offset=0, due_time="10:00", **overrides):
    recurrence = {"frequency": "daily", "startsOn": format_day(start_offset), "dueTime": due_time}
    assignee = {} if overrides.keys() & {"userIds", "companyId"} else {"role": "employee"}
    return {
        "formId": form["id"],
        "siteIds": [site["id"]],
        "recurrence": recurrence,
        **assignee,
        **overrides,
    }


async def create_schedule(manager, form, site, **overrides):
    return await post_json(manager, "/schedules", build_schedule(form, site, **overrides))


async def list_occurrences(manager, **params):
    """The latest comes first."""
    return (await get_json(manager, "/schedules/occurrences", **params))["items"]


async def list_statuses(manager, **params):
    return [item["status"] for item in await list_occurrences(manager, **params)]


async def list_due(assignee):
    return (await get_json(assignee, "/schedules/due"))["items"]
