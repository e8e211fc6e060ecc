from uuid import UUID

from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentUser
from crewmark.core.database import Database, fetch_record
from crewmark.core.pagination import Paging
from crewmark.record_links import history, options, service
from crewmark.record_links.history_schemas import EquipmentHistory, EquipmentHistoryKind
from crewmark.record_links.schemas import (
    CompanyOptions,
    EmployeeOptions,
    EquipmentOptions,
    LinkedRecord,
)
from crewmark.submissions.models import Submission
from crewmark.submissions.visibility import select_visible_submissions

# The app refetches by tag, so each picker has its own: an inspection must not reload all three.
router = APIRouter()


@router.get("/record-links/employees", tags=["roster"])
async def list_employee_options(db: Database, principal: CurrentUser) -> EmployeeOptions:
    return await options.list_employee_options(db, principal)


@router.get("/record-links/equipment", tags=["record_links"])
async def list_equipment_item_options(db: Database, principal: CurrentUser) -> EquipmentOptions:
    return await options.list_equipment_options(db, principal)


@router.get("/record-links/companies", tags=["companies"])
async def list_company_options(db: Database, principal: CurrentUser) -> CompanyOptions:
    return await options.list_company_options(db, principal)


@router.get("/submissions/{id}/links", tags=["submissions"])
async def list_submission_links(
    db: Database, principal: CurrentUser, id: UUID
) -> list[LinkedRecord]:
    await fetch_record(db, select_visible_submissions(principal).where(Submission.id == id))
    return await service.list_linked_records(db, principal, id)


@router.get("/equipment/{id}/history", tags=["equipment"])
async def list_equipment_history(
    db: Database,
    principal: CurrentUser,
    id: UUID,
    paging: Paging,
    kind: EquipmentHistoryKind | None = None,
) -> EquipmentHistory:
    return await history.list_history(db, principal, id, paging, kind)
