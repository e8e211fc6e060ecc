"""Employees, companies and their training."""

from typing import Any
from uuid import UUID

from sqlalchemy import case, func, literal
from sqlmodel import col

from crewmark.api_keys.dependencies import Reader
from crewmark.core.clock import get_today
from crewmark.core.live_events import TargetType
from crewmark.core.pagination import Keyset
from crewmark.core.schemas import CalendarDate, Line
from crewmark.organisations.models import Company, CompanyKind, Site
from crewmark.organisations.references import COMPANY_SITE_IDS
from crewmark.organisations.visibility import select_visible_companies
from crewmark.reports.columns import (
    Column,
    Source,
    build_enum_column,
    build_site_column,
    join_site_names,
)
from crewmark.reports.schemas import ColumnType
from crewmark.roster.compliance import (
    ComplianceStatus,
    build_earliest_expiry,
    build_status_expression,
    match_current_records,
)
from crewmark.roster.models import Employee, TrainingRecord
from crewmark.roster.service import EARLIEST_EXPIRY, join_statuses
from crewmark.roster.visibility import select_visible_employees, select_visible_training

RENEWED_STATUS = "renewed"


def build_compliance_columns(status: Any, earliest_expiry: Any) -> list[Column]:
    return [
        build_enum_column("compliance", status, ComplianceStatus),
        Column("earliestExpiry", ColumnType.DATE, earliest_expiry),
    ]


def build_employees_source(reader: Reader) -> Source:
    principal = reader.principal
    employees, status = join_statuses(
        select_visible_employees(principal), principal, get_today(principal.timezone)
    )
    return Source(
        statement=employees.outerjoin(Site, col(Site.id) == Employee.site_id),
        columns=[
            Column("name", ColumnType.TEXT, Employee.name),
            Column("jobTitle", ColumnType.TEXT, Employee.job_title),
            build_site_column(Employee.site_id),
            *build_compliance_columns(status, EARLIEST_EXPIRY),
            Column("hiredOn", ColumnType.DATE, Employee.hired_on),
            Column("tag", ColumnType.TEXT, Employee.badge_tag),
            Column("active", ColumnType.BOOLEAN, Employee.active),
        ],
        keyset=Keyset(Employee.name, Employee.id, value_types=tuple[Line, UUID]),
        target_type=literal(TargetType.EMPLOYEE.value),
        target_id=Employee.id,
        date_column="hiredOn",
    )


def build_companies_source(reader: Reader) -> Source:
    earliest_expiry = build_earliest_expiry(col(TrainingRecord.company_id) == Company.id)
    status = build_status_expression(earliest_expiry, get_today(reader.principal.timezone))
    return Source(
        statement=select_visible_companies(reader.principal),
        columns=[
            Column("name", ColumnType.TEXT, Company.name),
            build_enum_column("kind", Company.kind, CompanyKind),
            Column("email", ColumnType.TEXT, Company.contact_email),
            Column("sites", ColumnType.TEXT, join_site_names(reader.principal, COMPANY_SITE_IDS)),
            *build_compliance_columns(status, earliest_expiry),
            Column("active", ColumnType.BOOLEAN, Company.active),
        ],
        keyset=Keyset(Company.name, Company.id, value_types=tuple[Line, UUID]),
        target_type=literal(TargetType.COMPANY.value),
        target_id=Company.id,
    )


def build_training_source(reader: Reader) -> Source:
    today = get_today(reader.principal.timezone)
    current_status = build_status_expression(col(TrainingRecord.expires_on), today)
    status = case((match_current_records(), current_status), else_=RENEWED_STATUS)
    has_certificate = col(TrainingRecord.certificate_media_id).is_not(None)
    return Source(
        statement=select_visible_training(reader.principal)
        .outerjoin(Employee, col(Employee.id) == TrainingRecord.employee_id)
        .outerjoin(Company, col(Company.id) == TrainingRecord.company_id)
        .outerjoin(Site, col(Site.id) == Employee.site_id),
        columns=[
            Column("holder", ColumnType.TEXT, func.coalesce(Employee.name, Company.name)),
            Column("course", ColumnType.TEXT, TrainingRecord.course_name),
            Column("completedOn", ColumnType.DATE, TrainingRecord.completed_on),
            Column("expiresOn", ColumnType.DATE, TrainingRecord.expires_on),
            build_enum_column("status", status, [*ComplianceStatus, RENEWED_STATUS]),
            build_site_column(Employee.site_id),
            Column("jobTitle", ColumnType.TEXT, Employee.job_title),
            Column("certificate", ColumnType.BOOLEAN, has_certificate),
            Column("active", ColumnType.BOOLEAN, func.coalesce(Employee.active, Company.active)),
        ],
        keyset=Keyset(
            TrainingRecord.completed_on,
            TrainingRecord.id,
            value_types=tuple[CalendarDate, UUID],
            descending=True,
        ),
        target_type=case(
            (col(TrainingRecord.company_id).is_(None), TargetType.EMPLOYEE.value),
            else_=TargetType.COMPANY.value,
        ),
        target_id=func.coalesce(TrainingRecord.employee_id, TrainingRecord.company_id),
        date_column="completedOn",
    )
