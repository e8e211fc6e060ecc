"""Adds, corrects and deletes training records and vendors' certificates."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_today
from crewmark.core.database import add_record, fetch_record
from crewmark.core.errors import InvalidInputError, NotFoundError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Principal
from crewmark.media.models import MediaKind
from crewmark.media.service import MediaReference, attach_media
from crewmark.organisations.models import Company, CompanyKind
from crewmark.organisations.visibility import select_visible_companies
from crewmark.roster.announcements import announce_holder_change
from crewmark.roster.compliance import normalise_name
from crewmark.roster.models import Employee, TrainingRecord
from crewmark.roster.schemas import (
    TrainingClassInput,
    TrainingClassOutput,
    TrainingDetails,
    TrainingRecordInput,
    TrainingRecordOutput,
)
from crewmark.roster.visibility import select_visible_employees, select_visible_training

# The author's calendar can be a day ahead of the organisation's.
COMPLETION_TOLERANCE = timedelta(days=1)


async def fetch_holder(
    db: AsyncSession, principal: Principal, employee_id: UUID | None, company_id: UUID | None
) -> Employee | Company:
    if employee_id:
        employees = select_visible_employees(principal)
        return await fetch_record(db, employees.where(Employee.id == employee_id))
    vendors = select_visible_companies(principal).where(Company.kind == CompanyKind.VENDOR)
    return await fetch_record(db, vendors.where(Company.id == company_id))


async def accept_details(
    db: AsyncSession, author: Principal, body: TrainingDetails, stored_media_id: UUID | None = None
) -> None:
    """Validate the dates, and attach the certificate unless it is `stored_media_id`."""
    if body.completed_on > get_today(author.timezone) + COMPLETION_TOLERANCE:
        message = f"completedOn={body.completed_on} is in the future"
        raise InvalidInputError("invalid_input", message, fields={"completedOn": "future_date"})
    if body.expires_on and body.expires_on < body.completed_on:
        message = f"expiresOn={body.expires_on} is before completedOn={body.completed_on}"
        raise InvalidInputError("invalid_input", message, fields={"expiresOn": "early_expiry"})
    if body.certificate_media_id and body.certificate_media_id != stored_media_id:
        certificate = MediaReference(body.certificate_media_id, MediaKind.DOCUMENT)
        await attach_media(db, author, {"certificateMediaId": certificate})


async def create_training_record(
    db: AsyncSession, author: Principal, body: TrainingRecordInput
) -> TrainingRecordOutput:
    holder = await fetch_holder(db, author, body.employee_id, body.company_id)
    await accept_details(db, author, body)
    record = TrainingRecord(
        org_id=author.org_id, course_key=normalise_name(body.course_name), **body.model_dump()
    )
    announce_holder_change(db, holder)
    subject = f"{body.course_name}, {holder.name}"
    record_audit_entry(db, author, AuditResource.TRAINING, AuditVerb.CREATED, subject)
    return TrainingRecordOutput.model_validate(await add_record(db, record))


async def create_training_class(
    db: AsyncSession, manager: Principal, body: TrainingClassInput
) -> TrainingClassOutput:
    statement = select_visible_employees(manager).where(col(Employee.id).in_(body.employee_ids))
    employees = (await db.exec(statement)).all()
    if len(employees) != len(body.employee_ids):
        raise NotFoundError("Employee")
    await accept_details(db, manager, body)
    details = body.model_dump(exclude={"employee_ids"})
    details["course_key"] = normalise_name(body.course_name)
    records = [
        TrainingRecord(org_id=manager.org_id, employee_id=employee_id, **details)
        for employee_id in body.employee_ids
    ]
    db.add_all(records)
    announce_change(db, manager.org_id, TargetType.EMPLOYEE)
    record_audit_entry(db, manager, AuditResource.TRAINING, AuditVerb.CREATED, body.course_name)
    return TrainingClassOutput(record_ids=[record.id for record in records])


async def fetch_record_to_change(
    db: AsyncSession, author: Principal, record_id: UUID, verb: AuditVerb
) -> TrainingRecord:
    """Locks the record, and logs and announces the change that follows."""
    statement = select_visible_training(author).where(TrainingRecord.id == record_id)
    record = await fetch_record(db, statement.with_for_update(of=TrainingRecord))
    holder = await fetch_holder(db, author, record.employee_id, record.company_id)
    announce_holder_change(db, holder)
    subject = f"{record.course_name}, {holder.name}"
    record_audit_entry(db, author, AuditResource.TRAINING, verb, subject)
    return record


async def update_training_record(
    db: AsyncSession, author: Principal, record_id: UUID, body: TrainingDetails
) -> TrainingRecordOutput:
    record = await fetch_record_to_change(db, author, record_id, AuditVerb.UPDATED)
    await accept_details(db, author, body, record.certificate_media_id)
    record.sqlmodel_update(body.model_dump())
    record.course_key = normalise_name(body.course_name)
    return TrainingRecordOutput.model_validate(record)


async def delete_training_record(db: AsyncSession, manager: Principal, record_id: UUID) -> None:
    await db.delete(await fetch_record_to_change(db, manager, record_id, AuditVerb.DELETED))
