"""Loads users as principals, with their current role and sites."""

from typing import Any

from sqlalchemy import Select, func, or_, select
from sqlmodel import col

from crewmark.accounts.models import User
from crewmark.core.database import AnyRow
from crewmark.core.principal import Principal
from crewmark.organisations.models import Company, Organisation
from crewmark.organisations.references import COMPANY_SITE_IDS

SELECT_ACTIVE_PRINCIPALS: Select[*tuple[Any, ...]] = (
    select(
        col(User.id),
        col(User.org_id),
        col(User.role),
        col(User.name),
        col(User.email),
        func.array_cat(col(User.site_ids), COMPANY_SITE_IDS).label("site_ids"),
        col(User.company_id),
        col(Organisation.name).label("organisation_name"),
        col(Organisation.timezone),
    )
    .join_from(User, Organisation, col(Organisation.id) == User.org_id)
    .outerjoin(Company, col(Company.id) == User.company_id)
    .where(col(User.active), or_(col(Company.id).is_(None), col(Company.active)))
)


def build_principal(row: AnyRow) -> Principal:
    return Principal(**row._asdict())
