from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from crewmark.accounts.dependencies import CurrentStaff
from crewmark.actions import queries, service
from crewmark.actions.models import ActionStatus
from crewmark.actions.schemas import (
    ActionClosure,
    ActionCounts,
    ActionDetail,
    ActionInput,
    ActionSummary,
    ActionUpdate,
)
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging

router = APIRouter(prefix="/actions", tags=["actions"])


async def parse_action_filter(
    status: ActionStatus | None = None,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    assignee_id: Annotated[UUID | None, Query(alias="assigneeId")] = None,
    submission_id: Annotated[UUID | None, Query(alias="submissionId")] = None,
    is_overdue: Annotated[bool, Query(alias="isOverdue")] = False,
) -> queries.ActionFilter:
    return queries.ActionFilter(status, site_id, assignee_id, submission_id, is_overdue)


@router.get("")
async def list_actions(
    db: Database,
    staff: CurrentStaff,
    filters: Annotated[queries.ActionFilter, Depends(parse_action_filter)],
    paging: Paging,
) -> Page[ActionSummary]:
    """Earliest due date first; with `status=closed`, the most recently closed first."""
    return await queries.list_actions(db, staff, filters, paging)


@router.post("")
async def create_action(db: Database, staff: CurrentStaff, body: ActionInput) -> ActionDetail:
    """Idempotent on `id`. The caller replaces an assignee who is not active staff of the site."""
    await service.create_action(db, staff, body)
    return await queries.get_action(db, staff, body.id)


@router.get("/counts")
async def count_actions(db: Database, staff: CurrentStaff) -> ActionCounts:
    return await queries.count_actions(db, staff)


@router.get("/{id}")
async def get_action(db: Database, staff: CurrentStaff, id: UUID) -> ActionDetail:
    return await queries.get_action(db, staff, id)


@router.put("/{id}")
async def update_action(
    db: Database, staff: CurrentStaff, id: UUID, body: ActionUpdate
) -> ActionDetail:
    await service.update_action(db, staff, id, body)
    return await queries.get_action(db, staff, id)


@router.post("/{id}/close")
async def close_action(
    db: Database, staff: CurrentStaff, id: UUID, body: ActionClosure
) -> ActionDetail:
    """Repeating the same closure returns the stored action; another closure is a 409."""
    await service.close_action(db, staff, id, body)
    return await queries.get_action(db, staff, id)
