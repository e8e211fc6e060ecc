from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.companies.service import announce_company_change
from crewmark.core.database import add_record, fetch_record
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import Principal
from crewmark.core.schemas import Line
from crewmark.organisations.departures import record_departures
from crewmark.organisations.models import CompanyKind, Site
from crewmark.organisations.references import check_company_id
from crewmark.organisations.visibility import select_visible_sites
from crewmark.sites.schemas import SiteInput, SiteOutput

BY_NAME = Keyset(Site.name, Site.id, value_types=tuple[Line, UUID])


async def list_sites(
    db: AsyncSession, principal: Principal, paging: PageRequest
) -> Page[SiteOutput]:
    statement = select_visible_sites(principal)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=SiteOutput)


async def check_client(db: AsyncSession, admin: Principal, body: SiteInput) -> None:
    if body.client_id:
        await check_company_id(
            db, admin.org_id, body.client_id, kind=CompanyKind.CLIENT, field="clientId"
        )


async def announce_site_change(
    db: AsyncSession, admin: Principal, client_ids: set[UUID | None]
) -> None:
    """`client_ids` are the clients that gained or lost the site."""
    announce_change(db, admin.org_id, TargetType.SITE)
    for client_id in filter(None, client_ids):
        await announce_company_change(db, admin.org_id, client_id)


async def create_site(db: AsyncSession, admin: Principal, body: SiteInput) -> SiteOutput:
    await check_client(db, admin, body)
    site = await add_record(db, Site(org_id=admin.org_id, **body.model_dump()))
    await announce_site_change(db, admin, {site.client_id})
    return SiteOutput.model_validate(site)


async def update_site(
    db: AsyncSession, admin: Principal, site_id: UUID, body: SiteInput
) -> SiteOutput:
    site = await fetch_record(db, select_visible_sites(admin).where(Site.id == site_id))
    await check_client(db, admin, body)
    if site.client_id and site.client_id != body.client_id:
        await record_departures(db, [(site.client_id, site.id)])
    await announce_site_change(db, admin, {site.client_id} ^ {body.client_id})
    return SiteOutput.model_validate(site.sqlmodel_update(body.model_dump()))
