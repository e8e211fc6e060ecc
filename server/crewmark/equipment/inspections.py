"""The effects of an inspection on the items that it links."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.principal import Principal
from crewmark.core.schemas import MAX_TEXT_LENGTH
from crewmark.equipment.models import Equipment, Inspection
from crewmark.equipment.service import announce_item, apply_service_change


async def record_inspections(
    db: AsyncSession,
    inspector: Principal,
    *,
    submission_id: UUID,
    form_id: UUID,
    filled_at: datetime,
    failures: dict[UUID, list[str]],
) -> None:
    """`failures` maps each linked item's id to the text of its flagged answers.

    Only items whose inspection form is `form_id` are affected.
    """
    statement = select(Equipment).where(
        col(Equipment.id).in_(failures), Equipment.inspection_form_id == form_id
    )
    # In id order, so that concurrent inspections of the same items cannot deadlock.
    locked = statement.order_by(col(Equipment.id)).with_for_update(key_share=True)
    for item in (await db.exec(locked)).all():
        inspection = await db.get(Inspection, (submission_id, item.id)) or Inspection(
            submission_id=submission_id, equipment_id=item.id, inspected_at=filled_at, failed=False
        )
        db.add(inspection)
        if item.last_inspected_at is None or item.last_inspected_at < inspection.inspected_at:
            item.last_inspected_at = inspection.inspected_at
        # A later revision that repeats a failure must not undo a return to service.
        if failures[item.id] and not inspection.failed:
            inspection.failed = True
            if not item.out_of_service:
                reason = "; ".join(failures[item.id])[:MAX_TEXT_LENGTH]
                await apply_service_change(
                    db, inspector, item, out_of_service=True, reason=reason, at=filled_at
                )
        announce_item(db, item)
