from uuid import UUID

from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentAdmin, CurrentUser
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.companies import service
from crewmark.companies.schemas import CompanyInput, CompanyOutput
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging

router = APIRouter(prefix="/companies", tags=["companies"])


@router.get("")
async def list_companies(
    db: Database, principal: CurrentUser, paging: Paging
) -> Page[CompanyOutput]:
    return await service.list_companies(db, principal, paging)


@router.post("", status_code=201)
async def create_company(db: Database, admin: CurrentAdmin, body: CompanyInput) -> CompanyOutput:
    company = await service.create_company(db, admin, body)
    record_audit_entry(db, admin, AuditResource.COMPANY, AuditVerb.CREATED, body.name)
    return company


@router.get("/{id}")
async def get_company(db: Database, principal: CurrentUser, id: UUID) -> CompanyOutput:
    return await service.get_company(db, principal, id)


@router.put("/{id}")
async def update_company(
    db: Database, admin: CurrentAdmin, id: UUID, body: CompanyInput
) -> CompanyOutput:
    company = await service.update_company(db, admin, id, body)
    verb = AuditVerb.UPDATED if body.active else AuditVerb.DEACTIVATED
    record_audit_entry(db, admin, AuditResource.COMPANY, verb, body.name)
    return company
