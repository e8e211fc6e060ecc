from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from crewmark.accounts.dependencies import CurrentManager, CurrentUser
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_now
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.core.schemas import CalendarDate
from crewmark.schedules import due, occurrences, service
from crewmark.schedules.occurrences import OccurrenceFilter
from crewmark.schedules.schemas import (
    DueSchedule,
    OccurrenceCounts,
    OccurrenceOutput,
    OccurrenceStatus,
    SchedulableForm,
    ScheduleInput,
    ScheduleOutput,
)

router = APIRouter(prefix="/schedules", tags=["schedules"])

FormId = Annotated[UUID | None, Query(alias="formId")]


async def parse_occurrence_filter(
    date_from: Annotated[CalendarDate | None, Query(alias="dateFrom")] = None,
    date_to: Annotated[CalendarDate | None, Query(alias="dateTo")] = None,
    form_id: FormId = None,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> OccurrenceFilter:
    return OccurrenceFilter(date_from=date_from, date_to=date_to, form_id=form_id, site_id=site_id)


Filters = Annotated[OccurrenceFilter, Depends(parse_occurrence_filter)]


@router.get("")
async def list_schedules(
    db: Database, manager: CurrentManager, paging: Paging, form_id: FormId = None
) -> Page[ScheduleOutput]:
    return await service.list_schedules(db, manager, form_id, paging)


@router.get("/due")
async def list_due_schedules(db: Database, principal: CurrentUser) -> Page[DueSchedule]:
    """Every schedule that is assigned to the caller, in one page."""
    return Page(items=await due.list_due_schedules(db, principal, get_now()), next_cursor=None)


@router.get("/forms")
async def list_schedulable_forms(
    db: Database, manager: CurrentManager, paging: Paging
) -> Page[SchedulableForm]:
    """The published forms of the caller's sites, whichever roles fill them in."""
    return await service.list_schedulable_forms(db, manager, paging)


@router.get("/occurrences")
async def list_schedule_occurrences(
    db: Database,
    manager: CurrentManager,
    filters: Filters,
    paging: Paging,
    status: Annotated[list[OccurrenceStatus] | None, Query()] = None,
    soonest_first: Annotated[bool, Query(alias="soonestFirst")] = False,
) -> Page[OccurrenceOutput]:
    return await occurrences.list_occurrences(
        db, manager, filters, status or [], paging, soonest_first=soonest_first
    )


@router.get("/occurrence-counts")
async def count_schedule_occurrences(
    db: Database, manager: CurrentManager, filters: Filters
) -> OccurrenceCounts:
    return await occurrences.count_occurrences(db, manager, filters)


@router.post("", status_code=201)
async def create_schedule(
    db: Database, manager: CurrentManager, body: ScheduleInput
) -> ScheduleOutput:
    schedule = await service.create_schedule(db, manager, body)
    record_audit_entry(db, manager, AuditResource.SCHEDULE, AuditVerb.CREATED, schedule.form_title)
    return schedule


@router.put("/{id}")
async def update_schedule(
    db: Database, manager: CurrentManager, id: UUID, body: ScheduleInput
) -> ScheduleOutput:
    schedule = await service.update_schedule(db, manager, id, body)
    record_audit_entry(db, manager, AuditResource.SCHEDULE, AuditVerb.UPDATED, schedule.form_title)
    return schedule


@router.post("/{id}/stop")
async def stop_schedule(db: Database, manager: CurrentManager, id: UUID) -> ScheduleOutput:
    schedule = await service.stop_schedule(db, manager, id)
    record_audit_entry(
        db, manager, AuditResource.SCHEDULE, AuditVerb.DEACTIVATED, schedule.form_title
    )
    return schedule
