"""Lists and details of equipment."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Select, cast, func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_rows
from crewmark.core.errors import NotFoundError
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Line
from crewmark.equipment.models import Equipment
from crewmark.equipment.schemas import EquipmentOutput
from crewmark.equipment.visibility import select_visible_equipment

BY_NAME = Keyset(Equipment.name, Equipment.id, value_types=tuple[Line, UUID])
# Several items can share a name, so a linked item is shown with its identifier.
EQUIPMENT_LABEL = func.concat_ws(" · ", func.nullif(Equipment.serial, ""), Equipment.name)


def build_due_date(inspected_at: Any, timezone: str) -> ColumnElement[date]:
    """NULL without an interval. Before the first inspection, it runs from the item's creation."""
    start = func.timezone(timezone, func.coalesce(inspected_at, Equipment.created_at))
    return cast(start, Date) + col(Equipment.inspection_interval_days)


def select_equipment_outputs(principal: Principal) -> Select[*tuple[Any, ...]]:
    due_date = build_due_date(Equipment.last_inspected_at, principal.timezone)
    return select_visible_equipment(principal).add_columns(due_date.label("inspection_due_on"))


async def list_equipment(
    db: AsyncSession, principal: Principal, paging: PageRequest
) -> Page[EquipmentOutput]:
    statement = select_equipment_outputs(principal)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=EquipmentOutput)


async def get_equipment(db: AsyncSession, principal: Principal, item_id: UUID) -> EquipmentOutput:
    statement = select_equipment_outputs(principal).where(col(Equipment.id) == item_id)
    if not (rows := await fetch_rows(db, statement)):
        raise NotFoundError("Equipment")
    return EquipmentOutput.model_validate(rows[0])
