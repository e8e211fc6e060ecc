from uuid import UUID

from sqlalchemy import column, func, or_, table, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.accounts.models import User
from crewmark.accounts.sessions import revoke_user_sessions
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_now
from crewmark.core.database import fetch_record
from crewmark.core.errors import ConflictError, InvalidInputError
from crewmark.core.name_search import match_name
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import STAFF_ROLES, Principal, Role
from crewmark.core.schemas import Line
from crewmark.organisations.locking import lock_organisation
from crewmark.organisations.references import check_site_ids
from crewmark.roster.logins import link_roster_entry
from crewmark.users.announcements import announce_user_change
from crewmark.users.schemas import Colleague, UserInput, UserOutput

# The invites domain imports this one, so its table is named without its model.
INVITES = table("invites", column("issuer_id"), column("expires_at"))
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


async def list_users(
    db: AsyncSession, admin: Principal, paging: PageRequest, *, search: str, company_id: UUID | None
) -> Page[UserOutput]:
    statement = select(User).where(User.org_id == admin.org_id)
    if search:
        statement = statement.where(match_name(User.name, search) | match_name(User.email, search))
    if company_id:
        statement = statement.where(User.company_id == company_id)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=UserOutput)


async def list_colleagues(
    db: AsyncSession, staff: Principal, paging: PageRequest
) -> Page[Colleague]:
    statement = select_visible_colleagues(staff)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=Colleague)


async def check_admin_remains(db: AsyncSession, user: User) -> None:
    other_admins = select(User.id).where(
        User.org_id == user.org_id, User.role == Role.ADMIN, User.active, User.id != user.id
    )
    if (await db.exec(other_admins.limit(1))).first() is None:
        raise ConflictError("last_admin", f"user id={user.id} is the only active admin")


async def expire_issued_invites(db: AsyncSession, issuer_id: UUID) -> None:
    """A former admin knows these codes and could join with one. Another admin can resend them."""
    statement = update(INVITES).where(INVITES.c.issuer_id == issuer_id)
    await db.exec(statement.values(expires_at=func.least(INVITES.c.expires_at, get_now())))


async def update_user(
    db: AsyncSession, admin: Principal, user_id: UUID, body: UserInput
) -> UserOutput:
    # Without the lock, two admins could demote each other at the same time.
    await lock_organisation(db, admin.org_id)
    user = await fetch_record(
        db, select(User).where(User.org_id == admin.org_id, User.id == user_id)
    )
    is_staff = user.role in STAFF_ROLES
    if body.role not in (STAFF_ROLES if is_staff else (user.role,)):
        message = f"role={user.role} cannot change to role={body.role}"
        raise InvalidInputError("role_fixed", message, fields={"role": "role_fixed"})
    if user.role is Role.ADMIN and not (body.role is Role.ADMIN and body.active):
        await check_admin_remains(db, user)
        await expire_issued_invites(db, user.id)
    await check_site_ids(db, admin.org_id, body.site_ids)
    user.sqlmodel_update(body.model_dump(), update={"site_ids": body.site_ids if is_staff else []})
    if user.active:
        await link_roster_entry(db, user)
    else:
        await revoke_user_sessions(db, user.id)
    await announce_user_change(db, admin.org_id, user.id)
    verb = AuditVerb.UPDATED if user.active else AuditVerb.DEACTIVATED
    record_audit_entry(db, admin, AuditResource.USER, verb, user.email, role=user.role)
    return UserOutput.model_validate(user)
