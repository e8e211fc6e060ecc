from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from crewmark.accounts.dependencies import CurrentAdmin, CurrentManager, CurrentUser
from crewmark.api_keys.dependencies import EventSender
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.device_events import ingestion, queries, unmatched
from crewmark.device_events.schemas import (
    DeviceEventOutput,
    DeviceEventReceipt,
    EventBatch,
    LastSeen,
    TagAssignmentInput,
    UnmatchedTag,
)

router = APIRouter(tags=["device_events"])


@router.post("/device-events")
async def create_device_events(
    db: Database, sender: EventSender, events: Annotated[EventBatch, Body()]
) -> DeviceEventReceipt:
    """Takes one event or an array. One invalid event is a 422, and nothing is stored."""
    return await ingestion.store_events(db, sender.org_id, events)


@router.get("/device-events/unmatched")
async def list_unmatched_tags(
    db: Database, admin: CurrentAdmin, paging: Paging
) -> Page[UnmatchedTag]:
    return await unmatched.list_unmatched_tags(db, admin, paging)


@router.post("/tag-assignments", status_code=204)
async def create_tag_assignment(
    db: Database, admin: CurrentAdmin, body: TagAssignmentInput
) -> None:
    await unmatched.assign_tag_to_record(db, admin, body)
    record_audit_entry(db, admin, AuditResource(body.entity), AuditVerb.UPDATED, body.tag)


@router.get("/roster/{id}/device-events")
async def list_employee_events(
    db: Database, manager: CurrentManager, id: UUID, paging: Paging
) -> Page[DeviceEventOutput]:
    return await queries.list_employee_events(db, manager, id, paging)


@router.get("/equipment/{id}/last-seen")
async def get_equipment_last_seen(db: Database, principal: CurrentUser, id: UUID) -> LastSeen:
    return await queries.get_last_seen(db, principal, id)
