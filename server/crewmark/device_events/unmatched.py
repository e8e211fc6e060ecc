"""Events whose tag no record holds, and the assignment of such a tag."""

from uuid import UUID

from sqlalchemy import CTE, func, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_record
from crewmark.core.errors import InvalidInputError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import OptionalText, Timestamp
from crewmark.device_events.models import DeviceEvent
from crewmark.device_events.schemas import TagAssignmentInput, UnmatchedTag
from crewmark.equipment.service import announce_item, get_visible_item
from crewmark.roster.models import Employee
from crewmark.roster.visibility import select_visible_employees
from crewmark.tags.periods import TAG_PERIODS, UNBOUNDED_START
from crewmark.tags.service import assign_tag, normalise_tag


def build_distinct_tag_keys(org_id: UUID) -> CTE:
    """A loose index scan: one probe per tag, where DISTINCT would read every event."""
    lowest_key = select(func.min(DeviceEvent.tag_key).label("tag_key")).where(
        col(DeviceEvent.org_id) == org_id
    )
    keys = lowest_key.cte("tag_keys", recursive=True)
    next_key = lowest_key.where(col(DeviceEvent.tag_key) > keys.c.tag_key).scalar_subquery()
    return keys.union_all(select(next_key).select_from(keys).where(keys.c.tag_key.is_not(None)))


async def list_unmatched_tags(
    db: AsyncSession, admin: Principal, paging: PageRequest
) -> Page[UnmatchedTag]:
    keys = build_distinct_tag_keys(admin.org_id)
    # A tag's periods have no gaps, so only events after the last period are unmatched.
    matched_until = (
        select(func.coalesce(func.max(TAG_PERIODS.c.ends_at), UNBOUNDED_START).label("at"))
        .where(TAG_PERIODS.c.org_id == admin.org_id, TAG_PERIODS.c.tag_key == keys.c.tag_key)
        .correlate(keys)
        .lateral()
    )
    events = (
        select(DeviceEvent)
        .where(
            col(DeviceEvent.org_id) == admin.org_id,
            col(DeviceEvent.tag_key) == keys.c.tag_key,
            col(DeviceEvent.at) > matched_until.c.at,
        )
        .correlate(keys, matched_until)
    )
    latest = events.order_by(col(DeviceEvent.at).desc()).limit(1).lateral()
    statement = select(
        keys.c.tag_key,
        func.coalesce(latest.c.tag_id, latest.c.device_id).label("tag"),
        latest.c.source,
        latest.c.device_id,
        latest.c.at.label("last_seen_at"),
        events.with_only_columns(func.count()).scalar_subquery().label("event_count"),
    ).select_from(keys.join(matched_until, true()).join(latest, true()))
    keyset = Keyset(
        latest.c.at, keys.c.tag_key, value_types=tuple[Timestamp, OptionalText], descending=True
    )
    return await fetch_page(db, statement, keyset=keyset, paging=paging, item_type=UnmatchedTag)


async def assign_tag_to_record(
    db: AsyncSession, admin: Principal, body: TagAssignmentInput
) -> None:
    """Replaces the record's tag. The record keeps the events of the tag that it had."""
    if not normalise_tag(body.tag):
        raise InvalidInputError(
            "tag_invalid", "tag has no letter or digit", fields={"tag": "tag_invalid"}
        )
    if body.entity == "equipment":
        item = await get_visible_item(db, admin, body.record_id, lock=True)
        item.tag_id = body.tag
        await assign_tag(db, admin.org_id, body.tag, owner="equipment_id", owner_id=item.id)
        announce_item(db, item)
        return
    employees = select_visible_employees(admin).where(Employee.id == body.record_id)
    employee = await fetch_record(db, employees.with_for_update(key_share=True))
    employee.badge_tag = body.tag
    await assign_tag(db, admin.org_id, body.tag, owner="employee_id", owner_id=employee.id)
    announce_change(db, admin.org_id, TargetType.EMPLOYEE, employee.id, site_id=employee.site_id)
