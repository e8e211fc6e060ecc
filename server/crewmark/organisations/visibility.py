from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.principal import Principal, Role
from crewmark.organisations.models import Company, Site
from crewmark.organisations.references import COMPANY_SITE_IDS


def select_visible_sites(principal: Principal) -> SelectOfScalar[Site]:
    return select(Site).where(Site.org_id == principal.org_id, principal.match_sites(Site.id))


def select_visible_companies(principal: Principal) -> SelectOfScalar[Company]:
    statement = select(Company).where(Company.org_id == principal.org_id)
    if principal.role is Role.ADMIN:
        return statement
    if principal.role is Role.SUPERVISOR:
        return statement.where(COMPANY_SITE_IDS.bool_op("&&")(principal.site_ids))
    return statement.where(Company.id == principal.company_id)
