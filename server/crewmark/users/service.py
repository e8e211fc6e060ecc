from uuid import UUID

from sqlalchemy import or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.accounts.models import User
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import STAFF_ROLES, Principal, Role
from crewmark.core.schemas import Line
from crewmark.users.schemas import Colleague, UserOutput

BY_NAME = Keyset(User.name, User.id, value_types=tuple[Line, UUID])


def select_visible_colleagues(staff: Principal) -> SelectOfScalar[User]:
    """Active admins, and active staff who share a site with `staff`."""
    statement = select(User).where(
        User.org_id == staff.org_id, User.active, col(User.role).in_(STAFF_ROLES)
    )
    if staff.role is Role.ADMIN:
        return statement
    shares_site = col(User.site_ids).bool_op("&&")(staff.site_ids)
    return statement.where(or_(col(User.role) == Role.ADMIN, shares_site))


async def list_users(db: AsyncSession, admin: Principal, paging: PageRequest) -> Page[UserOutput]:
    statement = select(User).where(User.org_id == admin.org_id)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=UserOutput)


async def list_colleagues(
    db: AsyncSession, staff: Principal, paging: PageRequest
) -> Page[Colleague]:
    statement = select_visible_colleagues(staff)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=Colleague)
