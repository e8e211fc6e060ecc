"""The events of one record."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, literal, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_now
from crewmark.core.database import fetch_record, fetch_rows
from crewmark.core.pagination import Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.device_events.models import DeviceEvent
from crewmark.device_events.schemas import DeviceEventOutput, LastSeen
from crewmark.device_events.timeline import create_keyset, merge_pages
from crewmark.equipment.service import get_visible_item
from crewmark.roster.models import Employee
from crewmark.roster.visibility import select_visible_employees
from crewmark.tags.periods import TAG_PERIODS
from crewmark.tags.service import TagOwner

CLOCK_TOLERANCE = timedelta(minutes=10)
NEWEST_FIRST = create_keyset(DeviceEvent.at, DeviceEvent.id)
SELECT_EVENTS = select(DeviceEvent, literal("deviceEvent").label("kind"))


async def fetch_event_pages(
    db: AsyncSession,
    owner: TagOwner,
    owner_id: UUID,
    paging: PageRequest,
    *conditions: ColumnElement[bool],
) -> list[Page[DeviceEventOutput]]:
    """One page per tag that the record has held: each is an ordered range of one index.

    The caller has checked that the record is visible.
    """
    periods = await fetch_rows(db, select(TAG_PERIODS).where(TAG_PERIODS.c[owner] == owner_id))
    statements = [
        SELECT_EVENTS.where(
            col(DeviceEvent.org_id) == period.org_id,
            col(DeviceEvent.tag_key) == period.tag_key,
            col(DeviceEvent.at) > period.starts_after,
            col(DeviceEvent.at) <= period.ends_at,
            *conditions,
        )
        for period in periods
    ]
    return [
        await fetch_page(
            db, statement, keyset=NEWEST_FIRST, paging=paging, item_type=DeviceEventOutput
        )
        for statement in statements
    ]


async def list_employee_events(
    db: AsyncSession, manager: Principal, employee_id: UUID, paging: PageRequest
) -> Page[DeviceEventOutput]:
    await fetch_record(db, select_visible_employees(manager).where(Employee.id == employee_id))
    pages = await fetch_event_pages(db, "employee_id", employee_id, paging)
    return Page(**merge_pages(pages, paging))


async def get_last_seen(db: AsyncSession, principal: Principal, equipment_id: UUID) -> LastSeen:
    """Skips events dated in the future: one wrong device clock would hide all later events."""
    await get_visible_item(db, principal, equipment_id)
    is_past = col(DeviceEvent.at) <= get_now() + CLOCK_TOLERANCE
    pages = await fetch_event_pages(db, "equipment_id", equipment_id, PageRequest(limit=1), is_past)
    events = [event for page in pages for event in page.items]
    return LastSeen(event=max(events, key=lambda event: event.at, default=None))
