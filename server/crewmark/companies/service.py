from uuid import UUID

from sqlalchemy import update
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.companies.schemas import CompanyInput, CompanyOutput
from crewmark.core.database import add_record
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Line
from crewmark.organisations.models import Company, CompanyKind, Site
from crewmark.organisations.references import COMPANY_SITE_IDS, check_site_ids
from crewmark.organisations.visibility import select_visible_companies

BY_NAME = Keyset(Company.name, Company.id, value_types=tuple[Line, UUID])


async def list_companies(
    db: AsyncSession, principal: Principal, paging: PageRequest
) -> Page[CompanyOutput]:
    statement = select_visible_companies(principal).add_columns(COMPANY_SITE_IDS.label("site_ids"))
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=CompanyOutput)


async def create_company(db: AsyncSession, admin: Principal, body: CompanyInput) -> CompanyOutput:
    await check_site_ids(db, admin.org_id, body.site_ids)
    company = Company(org_id=admin.org_id, **body.model_dump(exclude={"site_ids"}))
    await add_record(db, company)
    if body.kind is CompanyKind.VENDOR:
        company.vendor_site_ids = body.site_ids
    else:
        await db.exec(
            update(Site).where(col(Site.id).in_(body.site_ids)).values(client_id=company.id)
        )
    return CompanyOutput(id=company.id, **body.model_dump())
