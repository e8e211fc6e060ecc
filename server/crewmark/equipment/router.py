from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentAdmin, CurrentUser
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.equipment import service
from crewmark.equipment.schemas import EquipmentInput, EquipmentOutput

router = APIRouter(prefix="/equipment", tags=["equipment"])


@router.get("")
async def list_equipment(
    db: Database, principal: CurrentUser, paging: Paging
) -> Page[EquipmentOutput]:
    return await service.list_equipment(db, principal, paging)


@router.post("", status_code=201)
async def create_equipment(
    db: Database, admin: CurrentAdmin, body: EquipmentInput
) -> EquipmentOutput:
    return await service.create_equipment(db, admin, body)
