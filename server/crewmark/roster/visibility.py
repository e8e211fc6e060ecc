from uuid import UUID

from sqlalchemy import Exists, false, or_
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.principal import MANAGER_ROLES, Principal
from crewmark.organisations.models import Company
from crewmark.organisations.visibility import select_visible_companies
from crewmark.roster.models import Employee, TrainingRecord


def select_visible_employees(principal: Principal) -> SelectOfScalar[Employee]:
    is_manager = principal.role in MANAGER_ROLES
    return select(Employee).where(
        Employee.org_id == principal.org_id,
        or_(
            principal.match_sites(Employee.site_id) if is_manager else false(),
            col(Employee.user_id) == principal.id,
        ),
    )


def select_visible_training(principal: Principal) -> SelectOfScalar[TrainingRecord]:
    employee_ids = select_visible_employees(principal).with_only_columns(col(Employee.id))
    company_ids = select_visible_companies(principal).with_only_columns(col(Company.id))
    return select(TrainingRecord).where(
        TrainingRecord.org_id == principal.org_id,
        or_(
            col(TrainingRecord.employee_id).in_(employee_ids.correlate(None)),
            col(TrainingRecord.company_id).in_(company_ids.correlate(None)),
        ),
    )


def match_certificate_media(principal: Principal, media_id: UUID) -> Exists:
    statement = select_visible_training(principal)
    return statement.where(TrainingRecord.certificate_media_id == media_id).exists()
