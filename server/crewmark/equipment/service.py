from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_record
from crewmark.core.errors import ConflictError, InvalidInputError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import MANAGER_ROLES, Principal
from crewmark.equipment.models import Equipment, ServiceChange
from crewmark.equipment.schemas import EquipmentInput, ServiceStatusInput
from crewmark.equipment.visibility import select_visible_equipment
from crewmark.forms.definition import FieldType, LinkEntity
from crewmark.forms.models import FormTemplate
from crewmark.forms.queries import get_form_definition, select_organisation_forms
from crewmark.notifications.models import NotificationType
from crewmark.notifications.sending import Message, match_recipients, notify_users
from crewmark.organisations.departures import record_departures
from crewmark.organisations.references import build_reference_error, check_site_ids
from crewmark.tags.service import assign_tag


async def get_visible_item(
    db: AsyncSession, principal: Principal, item_id: UUID, *, lock: bool = False
) -> Equipment:
    statement = select_visible_equipment(principal).where(Equipment.id == item_id)
    return await fetch_record(db, statement.with_for_update(key_share=True) if lock else statement)


def announce_item(db: AsyncSession, item: Equipment) -> None:
    announce_change(db, item.org_id, TargetType.EQUIPMENT, item.id, site_id=item.site_id)


async def check_inspection_form(db: AsyncSession, org_id: UUID, form_id: UUID) -> None:
    """Without an equipment field, no submission of the form could name the item."""
    forms = select_organisation_forms(org_id).where(FormTemplate.id == form_id)
    form = (await db.exec(forms.where(FormTemplate.version > 0))).first()
    if form is None:
        raise build_reference_error("inspectionFormId")
    definition = await get_form_definition(
        db, org_id=org_id, template_id=form.id, version=form.version
    )
    if not any(
        field.type is FieldType.RECORD_LINK and field.link_entity is LinkEntity.EQUIPMENT
        for field in definition.fields
    ):
        raise InvalidInputError(
            "no_equipment_field",
            f"inspectionFormId={form_id} has no top-level recordLink field for equipment",
            fields={"inspectionFormId": "no_equipment_field"},
        )


async def save_equipment(
    db: AsyncSession, admin: Principal, body: EquipmentInput, item: Equipment
) -> Equipment:
    await check_site_ids(db, admin.org_id, [body.site_id], field="siteId")
    if body.inspection_form_id and body.inspection_form_id != item.inspection_form_id:
        await check_inspection_form(db, admin.org_id, body.inspection_form_id)
    await add_record(db, item.sqlmodel_update(body.model_dump()))
    await assign_tag(db, admin.org_id, body.tag_id, owner="equipment_id", owner_id=item.id)
    announce_item(db, item)
    return item


async def create_equipment(db: AsyncSession, admin: Principal, body: EquipmentInput) -> Equipment:
    item = Equipment(org_id=admin.org_id, site_id=body.site_id, name=body.name)
    return await save_equipment(db, admin, body, item)


async def update_equipment(
    db: AsyncSession, admin: Principal, item_id: UUID, body: EquipmentInput
) -> None:
    item = await get_visible_item(db, admin, item_id, lock=True)
    if body.site_id != item.site_id:
        # The former site's users can no longer read the item, so this event names no record.
        announce_change(db, item.org_id, TargetType.EQUIPMENT, site_id=item.site_id)
        await record_departures(db, [(item.id, item.site_id)])
    await save_equipment(db, admin, body, item)


async def apply_service_change(
    db: AsyncSession,
    actor: Principal,
    item: Equipment,
    *,
    out_of_service: bool,
    reason: str,
    at: datetime,
) -> None:
    """`item` must be locked. A failure that arrives late is dated after the item's last change."""
    if item.service_changed_at:
        at = max(at, item.service_changed_at + timedelta.resolution)
    item.out_of_service, item.service_reason, item.service_changed_at = out_of_service, reason, at
    change = ServiceChange(
        equipment_id=item.id, out_of_service=out_of_service, reason=reason, user_id=actor.id, at=at
    )
    await add_record(db, change)
    if out_of_service:
        managers = match_recipients(
            roles=MANAGER_ROLES, site_ids=[item.site_id], excluded_id=actor.id
        )
        message = Message(
            type=NotificationType.EQUIPMENT_OUT_OF_SERVICE,
            target_type=TargetType.EQUIPMENT,
            target_id=item.id,
            subject=" · ".join(filter(None, (item.serial, item.name))),
            person_name=actor.name,
        )
        await notify_users(db, item.org_id, managers, message)


async def set_service_status(
    db: AsyncSession, manager: Principal, item_id: UUID, body: ServiceStatusInput
) -> None:
    item = await get_visible_item(db, manager, item_id, lock=True)
    if item.out_of_service == body.out_of_service:
        raise ConflictError(
            "service_status_unchanged", f"the item already has outOfService={item.out_of_service}"
        )
    await apply_service_change(
        db, manager, item, out_of_service=body.out_of_service, reason=body.reason, at=get_now()
    )
    announce_item(db, item)
    verb = AuditVerb.DEACTIVATED if body.out_of_service else AuditVerb.RESTORED
    record_audit_entry(db, manager, AuditResource.EQUIPMENT, verb, item.name)
