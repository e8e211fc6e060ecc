"""The qualification check as of a point in time. `lib/record-links/warnings.ts` is the app's."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, case, func, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_rows
from crewmark.equipment.models import Equipment, Inspection, ServiceChange
from crewmark.equipment.queries import build_due_date
from crewmark.forms.definition import LinkEntity, RowField
from crewmark.record_links.schemas import Qualification, QualificationWarning, WarningCode
from crewmark.roster.compliance import match_current_records, normalise_name
from crewmark.roster.models import TrainingRecord


async def fetch_qualifications(
    db: AsyncSession, day: date, *conditions: ColumnElement[bool]
) -> defaultdict[UUID, list[Qualification]]:
    """The training records that count on `day`, by the id of their employee or company."""
    holder_id: Any = func.coalesce(TrainingRecord.employee_id, TrainingRecord.company_id)
    statement = (
        select(holder_id, col(TrainingRecord.course_name), col(TrainingRecord.expires_on))
        .where(match_current_records(as_of=day), *conditions)
        .order_by(TrainingRecord.course_key)
    )
    qualifications = defaultdict(list)
    for holder, course_name, expires_on in await fetch_rows(db, statement):
        qualifications[holder].append(Qualification(course_name=course_name, expires_on=expires_on))
    return qualifications


def compute_training_warnings(
    field: RowField, qualifications: list[Qualification], day: date
) -> list[QualificationWarning]:
    """An employee is checked for the required courses; a company for every certificate too."""
    is_company = field.link_entity is LinkEntity.COMPANY
    expired_code = WarningCode.CERTIFICATE_EXPIRED if is_company else WarningCode.COURSE_EXPIRED
    required = {normalise_name(name): name for name in field.required_courses or []}
    held = {normalise_name(record.course_name): record for record in qualifications}
    expired = [
        QualificationWarning(
            code=expired_code,
            course_name=required.get(key, record.course_name),
            since=record.expires_on,
        )
        for key, record in held.items()
        if (is_company or key in required) and record.expires_on and record.expires_on < day
    ]
    return expired + [
        QualificationWarning(code=WarningCode.COURSE_MISSING, course_name=name, since=None)
        for key, name in required.items()
        if key not in held
    ]


async def fetch_equipment_warnings(
    db: AsyncSession, item_ids: Collection[UUID], at: datetime, timezone: str
) -> defaultdict[UUID, list[QualificationWarning]]:
    latest_change = (
        select(col(ServiceChange.out_of_service), col(ServiceChange.at))
        .where(col(ServiceChange.equipment_id) == Equipment.id, col(ServiceChange.at) <= at)
        .order_by(col(ServiceChange.at).desc())
        .limit(1)
        .lateral()
    )
    latest_inspection = select(func.max(Inspection.inspected_at)).where(
        col(Inspection.equipment_id) == Equipment.id, col(Inspection.inspected_at) <= at
    )
    # An imported `last_inspected_at` has no Inspection row.
    inspected_at = case(
        (col(Equipment.last_inspected_at) <= at, col(Equipment.last_inspected_at)),
        else_=latest_inspection.scalar_subquery(),
    )
    statement = (
        select(col(Equipment.id), build_due_date(inspected_at, timezone), latest_change)
        .outerjoin_from(Equipment, latest_change, true())
        .where(col(Equipment.id).in_(item_ids))
    )
    zone = ZoneInfo(timezone)
    warnings: defaultdict[UUID, list[QualificationWarning]] = defaultdict(list)
    for item_id, due_on, out_of_service, changed_at in await fetch_rows(db, statement):
        if out_of_service:
            since = changed_at.astimezone(zone).date()
            warnings[item_id].append(
                QualificationWarning(code=WarningCode.OUT_OF_SERVICE, course_name=None, since=since)
            )
        if due_on and due_on < at.astimezone(zone).date():
            warnings[item_id].append(
                QualificationWarning(
                    code=WarningCode.INSPECTION_OVERDUE, course_name=None, since=due_on
                )
            )
    return warnings
