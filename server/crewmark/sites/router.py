from uuid import UUID

from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentAdmin, CurrentUser
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.sites import service
from crewmark.sites.schemas import SiteInput, SiteOutput

router = APIRouter(prefix="/sites", tags=["sites"])


@router.get("")
async def list_sites(db: Database, principal: CurrentUser, paging: Paging) -> Page[SiteOutput]:
    return await service.list_sites(db, principal, paging)


@router.post("", status_code=201)
async def create_site(db: Database, admin: CurrentAdmin, body: SiteInput) -> SiteOutput:
    site = await service.create_site(db, admin, body)
    record_audit_entry(db, admin, AuditResource.SITE, AuditVerb.CREATED, body.name)
    return site


@router.put("/{id}")
async def update_site(db: Database, admin: CurrentAdmin, id: UUID, body: SiteInput) -> SiteOutput:
    site = await service.update_site(db, admin, id, body)
    verb = AuditVerb.UPDATED if body.active else AuditVerb.DEACTIVATED
    record_audit_entry(db, admin, AuditResource.SITE, verb, body.name)
    return site
