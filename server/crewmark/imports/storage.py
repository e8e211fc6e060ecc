"""Loads what a plan is compared with, and writes a plan."""

from typing import Any, NamedTuple
from uuid import UUID

from anyio import to_thread
from sqlalchemy import any_, insert, literal, update
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_today
from crewmark.core.database import UUID_ARRAY, fetch_rows
from crewmark.core.errors import ConflictError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Principal
from crewmark.equipment.models import Equipment
from crewmark.imports.inspection_forms import resolve_inspection_forms
from crewmark.imports.plan import Plan, Record
from crewmark.imports.rows import ImportRow
from crewmark.imports.schemas import ImportField, ImportKind
from crewmark.imports.site_records import SiteRecordPlanner
from crewmark.imports.training import build_training_plan
from crewmark.organisations.departures import record_departures
from crewmark.organisations.models import Site
from crewmark.roster.models import Employee, TrainingRecord
from crewmark.tags.models import Tag
from crewmark.tags.service import TagOwner, normalise_tag, release_tags


class Destination(NamedTuple):
    model: Any
    target_type: TargetType
    columns: dict[ImportField, str]
    tag_owner: TagOwner | None


NAME_AND_SITE = {ImportField.NAME: "name", ImportField.SITE: "site_id"}
DESTINATIONS = {
    ImportKind.EMPLOYEES: Destination(
        Employee,
        TargetType.EMPLOYEE,
        NAME_AND_SITE
        | {
            ImportField.JOB_TITLE: "job_title",
            ImportField.TAG: "badge_tag",
            ImportField.HIRED_ON: "hired_on",
        },
        "employee_id",
    ),
    ImportKind.EQUIPMENT: Destination(
        Equipment,
        TargetType.EQUIPMENT,
        NAME_AND_SITE
        | {
            ImportField.SERIAL: "serial",
            ImportField.TAG: "tag_id",
            ImportField.INSPECTION_FORM: "inspection_form_id",
            ImportField.INSPECTION_INTERVAL: "inspection_interval_days",
        },
        "equipment_id",
    ),
    ImportKind.TRAINING: Destination(TrainingRecord, TargetType.EMPLOYEE, {}, None),
}


async def load_records(db: AsyncSession, model: Any, org_id: UUID) -> list[Record]:
    return [
        row._asdict() for row in await fetch_rows(db, select(model).where(model.org_id == org_id))
    ]


async def build_plan(
    db: AsyncSession, admin: Principal, kind: ImportKind, rows: list[ImportRow]
) -> Plan:
    """Adds the problems that it finds to `rows`, and leaves those rows out of the plan."""
    destination = DESTINATIONS[kind]
    records = await load_records(db, destination.model, admin.org_id)
    if kind is ImportKind.TRAINING:
        employees = await load_records(db, Employee, admin.org_id)
        today = get_today(admin.timezone)
        return await to_thread.run_sync(build_training_plan, rows, employees, records, today)
    sites = await load_records(db, Site, admin.org_id)
    tag_keys = set(await db.exec(select(Tag.tag_key).where(Tag.org_id == admin.org_id)))
    planner = SiteRecordPlanner(
        destination.columns,
        records,
        sites,
        tag_keys,
        form_ids=await resolve_inspection_forms(db, admin.org_id, rows),
        are_names_distinctive=kind is ImportKind.EMPLOYEES,
    )
    return await to_thread.run_sync(planner.build_plan, rows)


async def write_tags(
    db: AsyncSession, org_id: UUID, plan: Plan, owner: TagOwner, column: str
) -> None:
    tags = [
        {"org_id": org_id, "tag_key": tag_key, owner: record["id"]}
        for record in plan.inserts + plan.updates
        if (tag_key := normalise_tag(record.get(column) or ""))
    ]
    replaced_ids = [record["id"] for record in plan.updates if column in record]
    await release_tags(db, getattr(Tag, owner) == any_(literal(replaced_ids, UUID_ARRAY)))
    try:
        if tags:
            await db.exec(insert(Tag), params=tags)
    except IntegrityError as error:
        raise ConflictError("tag_taken", "a tag was assigned during the import") from error


async def write_plan(db: AsyncSession, org_id: UUID, kind: ImportKind, plan: Plan) -> None:
    model, target_type, columns, tag_owner = DESTINATIONS[kind]
    if plan.inserts:
        await db.exec(insert(model.__table__).values(org_id=org_id), params=plan.inserts)
    if moved_ids := [record["id"] for record in plan.updates if "site_id" in record]:
        is_moved = model.id == any_(literal(moved_ids, UUID_ARRAY))
        await record_departures(db, await db.exec(select(model.id, model.site_id).where(is_moved)))
    if plan.updates:
        await db.exec(update(model), params=plan.updates)
    if tag_owner:
        await write_tags(db, org_id, plan, tag_owner, columns[ImportField.TAG])
    announce_change(db, org_id, target_type)
