from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import add_record
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Line
from crewmark.equipment.models import Equipment
from crewmark.equipment.schemas import EquipmentInput, EquipmentOutput
from crewmark.equipment.visibility import select_visible_equipment
from crewmark.organisations.references import check_site_ids
from crewmark.tags.service import assign_tag

BY_NAME = Keyset(Equipment.name, Equipment.id, value_types=tuple[Line, UUID])


async def list_equipment(
    db: AsyncSession, principal: Principal, paging: PageRequest
) -> Page[EquipmentOutput]:
    statement = select_visible_equipment(principal)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=EquipmentOutput)


async def create_equipment(
    db: AsyncSession, admin: Principal, body: EquipmentInput
) -> EquipmentOutput:
    await check_site_ids(db, admin.org_id, [body.site_id], field="siteId")
    item = await add_record(db, Equipment(org_id=admin.org_id, **body.model_dump()))
    await assign_tag(db, admin.org_id, body.tag_id, owner="equipment_id", owner_id=item.id)
    return EquipmentOutput.model_validate(item)
