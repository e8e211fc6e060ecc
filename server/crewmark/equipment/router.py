from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from crewmark.accounts.dependencies import CurrentAdmin, CurrentManager, CurrentUser
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.language import RequestLanguage
from crewmark.core.pagination import Page, Paging
from crewmark.core.responses import FILE_RESPONSES, TRANSLATED_FILE_HEADERS
from crewmark.equipment import labels, queries, service
from crewmark.equipment.schemas import (
    EquipmentInput,
    EquipmentOutput,
    NewEquipmentInput,
    ServiceStatusInput,
)

router = APIRouter(prefix="/equipment", tags=["equipment"])


@router.get("")
async def list_equipment(
    db: Database, principal: CurrentUser, paging: Paging
) -> Page[EquipmentOutput]:
    return await queries.list_equipment(db, principal, paging)


@router.post("", status_code=201)
async def create_equipment(
    db: Database, admin: CurrentAdmin, body: NewEquipmentInput
) -> EquipmentOutput:
    item = await service.create_equipment(db, admin, body)
    record_audit_entry(db, admin, AuditResource.EQUIPMENT, AuditVerb.CREATED, body.name)
    return await queries.get_equipment(db, admin, item.id)


@router.get("/labels", response_class=Response, responses=FILE_RESPONSES)
async def get_equipment_labels(
    db: Database,
    manager: CurrentManager,
    language: RequestLanguage,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    item_id: Annotated[UUID | None, Query(alias="equipmentId")] = None,
) -> Response:
    """A PDF of QR labels: for one item, or for the items that are not retired."""
    sheet = await labels.create_label_sheet(db, manager, language, site_id=site_id, item_id=item_id)
    return Response(sheet, media_type="application/pdf", headers=TRANSLATED_FILE_HEADERS)


@router.get("/{id}")
async def get_equipment(db: Database, principal: CurrentUser, id: UUID) -> EquipmentOutput:
    return await queries.get_equipment(db, principal, id)


@router.put("/{id}")
async def update_equipment(
    db: Database, admin: CurrentAdmin, id: UUID, body: EquipmentInput
) -> EquipmentOutput:
    await service.update_equipment(db, admin, id, body)
    verb = AuditVerb.UPDATED if body.active else AuditVerb.DEACTIVATED
    record_audit_entry(db, admin, AuditResource.EQUIPMENT, verb, body.name)
    return await queries.get_equipment(db, admin, id)


@router.post("/{id}/service-status")
async def set_service_status(
    db: Database, manager: CurrentManager, id: UUID, body: ServiceStatusInput
) -> EquipmentOutput:
    await service.set_service_status(db, manager, id, body)
    return await queries.get_equipment(db, manager, id)
