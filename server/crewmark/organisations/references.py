"""Checks that ids in a request body belong to the caller's organisation."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import UUID_ARRAY
from crewmark.core.errors import InvalidInputError
from crewmark.organisations.models import Company, CompanyKind, Site

# The sites of the `Company` row in the enclosing query, for either kind.
COMPANY_SITE_IDS = func.array_cat(
    col(Company.vendor_site_ids),
    func.array(
        select(Site.id).where(Site.client_id == Company.id).correlate(Company).scalar_subquery()
    ),
    type_=UUID_ARRAY,
)


def build_reference_error(field: str) -> InvalidInputError:
    return InvalidInputError(
        "unknown_reference", f"{field} names an unknown record", fields={field: "unknown_reference"}
    )


async def check_site_ids(
    db: AsyncSession, org_id: UUID, site_ids: Collection[UUID], *, field: str = "siteIds"
) -> None:
    statement = select(Site.id).where(Site.org_id == org_id, col(Site.id).in_(site_ids))
    if site_ids and set(await db.exec(statement)) != set(site_ids):
        raise build_reference_error(field)


async def check_company_id(
    db: AsyncSession, org_id: UUID, company_id: UUID | None, *, kind: CompanyKind, field: str
) -> None:
    statement = select(Company.id).where(
        Company.org_id == org_id, Company.id == company_id, Company.kind == kind
    )
    if (await db.exec(statement)).first() is None:
        raise build_reference_error(field)
