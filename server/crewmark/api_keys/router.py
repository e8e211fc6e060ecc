from uuid import UUID

from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentAdmin
from crewmark.api_keys import service
from crewmark.api_keys.schemas import ApiKeyInput, ApiKeyOutput, CreatedApiKey
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging

router = APIRouter(prefix="/api-keys", tags=["api_keys"])


@router.get("")
async def list_api_keys(db: Database, admin: CurrentAdmin, paging: Paging) -> Page[ApiKeyOutput]:
    return await service.list_api_keys(db, admin, paging)


@router.post("", status_code=201)
async def create_api_key(db: Database, admin: CurrentAdmin, body: ApiKeyInput) -> CreatedApiKey:
    key = await service.create_api_key(db, admin, body)
    record_audit_entry(db, admin, AuditResource.API_KEY, AuditVerb.CREATED, body.name)
    return key


@router.post("/{id}/revoke", status_code=204)
async def revoke_api_key(db: Database, admin: CurrentAdmin, id: UUID) -> None:
    await service.revoke_api_key(db, admin, id)
