from sqlalchemy import false, not_, or_
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.principal import STAFF_ROLES, Principal
from crewmark.news.models import NewsPost


def select_visible_news(principal: Principal) -> SelectOfScalar[NewsPost]:
    is_in_scope = or_(col(NewsPost.site_id).is_(None), principal.match_sites(NewsPost.site_id))
    return select(NewsPost).where(
        NewsPost.org_id == principal.org_id,
        not_(col(NewsPost.removed)),
        is_in_scope if principal.role in STAFF_ROLES else false(),
    )
