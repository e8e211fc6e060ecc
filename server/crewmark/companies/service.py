from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.companies.schemas import CompanyInput, CompanyOutput
from crewmark.core.clock import get_today
from crewmark.core.database import add_record, fetch_record, fetch_rows
from crewmark.core.errors import InvalidInputError, NotFoundError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Line
from crewmark.organisations.departures import record_departures
from crewmark.organisations.models import Company, CompanyKind, Site
from crewmark.organisations.references import COMPANY_SITE_IDS, check_site_ids
from crewmark.organisations.visibility import select_visible_companies
from crewmark.roster.compliance import build_earliest_expiry, build_status_expression
from crewmark.roster.models import TrainingRecord

BY_NAME = Keyset(Company.name, Company.id, value_types=tuple[Line, UUID])


def select_company_rows(principal: Principal) -> Select[*tuple[Any, ...]]:
    is_holder = col(TrainingRecord.company_id) == Company.id
    status = build_status_expression(
        build_earliest_expiry(is_holder), get_today(principal.timezone)
    )
    certificate_count = select(func.count(col(TrainingRecord.course_key).distinct()))
    return select_visible_companies(principal).add_columns(
        COMPANY_SITE_IDS.label("site_ids"),
        status.label("compliance_status"),
        certificate_count.where(is_holder).scalar_subquery().label("certificate_count"),
    )


async def list_companies(
    db: AsyncSession, principal: Principal, paging: PageRequest
) -> Page[CompanyOutput]:
    statement = select_company_rows(principal)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=CompanyOutput)


async def get_company(db: AsyncSession, principal: Principal, company_id: UUID) -> CompanyOutput:
    rows = await fetch_rows(db, select_company_rows(principal).where(col(Company.id) == company_id))
    if not rows:
        raise NotFoundError("Company")
    return CompanyOutput.model_validate(rows[0]._asdict())


async def announce_company_change(db: AsyncSession, org_id: UUID, company_id: UUID) -> None:
    """The company's users also renew their sessions, which hold its sites."""
    user_ids = (await db.exec(select(User.id).where(User.company_id == company_id))).all()
    announce_change(db, org_id, TargetType.COMPANY, company_id, user_ids=user_ids)
    if user_ids:
        announce_change(db, org_id, TargetType.USER, user_ids=user_ids)


async def assign_sites(db: AsyncSession, company: Company, site_ids: list[UUID]) -> None:
    """A site has one client, so a client takes each of `site_ids` over from its previous one."""
    await check_site_ids(db, company.org_id, site_ids)
    affected_ids: set[UUID | None] = {company.id}
    if company.kind is CompanyKind.VENDOR:
        left_site_ids = set(company.vendor_site_ids) - set(site_ids)
        await record_departures(db, [(company.id, site_id) for site_id in left_site_ids])
        company.vendor_site_ids = site_ids
    else:
        is_assigned = col(Site.id).in_(site_ids)
        affected_ids.update(await db.exec(select(Site.client_id).where(is_assigned)))
        is_changing = is_assigned != (col(Site.client_id) == company.id)
        changes = await db.exec(
            select(Site.client_id, Site.id).where(Site.org_id == company.org_id, is_changing)
        )
        await record_departures(db, [(client, site) for client, site in changes if client])
        await db.exec(update(Site).where(col(Site.client_id) == company.id).values(client_id=None))
        await db.exec(update(Site).where(is_assigned).values(client_id=company.id))
    announce_change(db, company.org_id, TargetType.SITE)
    for company_id in filter(None, affected_ids):
        await announce_company_change(db, company.org_id, company_id)


async def create_company(db: AsyncSession, admin: Principal, body: CompanyInput) -> CompanyOutput:
    company = Company(org_id=admin.org_id, **body.model_dump(exclude={"site_ids"}))
    await assign_sites(db, await add_record(db, company), body.site_ids)
    return await get_company(db, admin, company.id)


async def update_company(
    db: AsyncSession, admin: Principal, company_id: UUID, body: CompanyInput
) -> CompanyOutput:
    statement = select_visible_companies(admin).where(Company.id == company_id)
    company = await fetch_record(db, statement)
    if body.kind is not company.kind:
        message = f"kind={company.kind} cannot change to kind={body.kind}"
        raise InvalidInputError("invalid_input", message, fields={"kind": "invalid"})
    company.sqlmodel_update(body.model_dump(exclude={"site_ids"}))
    await assign_sites(db, company, body.site_ids)
    return await get_company(db, admin, company.id)
