from datetime import timedelta
from typing import Any
from uuid import UUID

import segno
from anyio import to_thread
from sqlalchemy import delete, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.credentials import generate_code, hash_code, hash_password
from crewmark.accounts.models import User
from crewmark.accounts.schemas import RedeemCodeInput
from crewmark.accounts.service import add_user, build_code_error, build_email_conflict
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_now
from crewmark.core.database import add_record, fetch_record
from crewmark.core.language import Language
from crewmark.core.mail import send_mail
from crewmark.core.mail_templates import INVITE_TEMPLATE
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import STAFF_ROLES, Principal
from crewmark.core.schemas import Line
from crewmark.core.settings import get_settings
from crewmark.invites.models import Invite
from crewmark.invites.schemas import InviteInput, InviteOutput, IssuedInvite
from crewmark.organisations.locking import lock_organisation
from crewmark.organisations.models import CompanyKind
from crewmark.organisations.references import check_company_id, check_site_ids
from crewmark.roster.logins import check_employee_has_no_login, link_roster_entry
from crewmark.users.announcements import announce_user_change

INVITE_LIFETIME = timedelta(days=14)
QR_MODULE_PIXELS = 12
BY_NAME = Keyset(Invite.name, Invite.id, value_types=tuple[Line, UUID])


async def list_invites(
    db: AsyncSession, admin: Principal, paging: PageRequest
) -> Page[InviteOutput]:
    statement = select(Invite).where(Invite.org_id == admin.org_id)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=InviteOutput)


async def create_invite(db: AsyncSession, admin: Principal, body: InviteInput) -> IssuedInvite:
    """Replaces any pending invite to the same address or for the same employee."""
    await lock_organisation(db, admin.org_id)
    is_staff = body.role in STAFF_ROLES
    await check_site_ids(db, admin.org_id, body.site_ids)
    if not is_staff:
        kind = CompanyKind(body.role.value)
        await check_company_id(db, admin.org_id, body.company_id, kind=kind, field="companyId")
    employee_id = body.employee_id if is_staff else None
    if employee_id:
        await check_employee_has_no_login(db, admin, employee_id)
    members = select(User.id).where(User.org_id == admin.org_id, User.email == body.email)
    if (await db.exec(members)).first():
        raise build_email_conflict()
    is_replaced = col(Invite.email) == body.email
    if employee_id:
        is_replaced = or_(is_replaced, col(Invite.employee_id) == employee_id)
    await db.exec(delete(Invite).where(col(Invite.org_id) == admin.org_id, is_replaced))
    scope: dict[str, Any] = (
        {"company_id": None} if is_staff else {"site_ids": [], "employee_id": None}
    )
    invite = Invite(org_id=admin.org_id, **body.model_dump() | scope)
    return await issue_code(db, admin, invite)


def render_qr_code(link: str) -> str:
    return segno.make_qr(link).png_data_uri(scale=QR_MODULE_PIXELS)


async def issue_code(db: AsyncSession, admin: Principal, invite: Invite) -> IssuedInvite:
    """Store `invite` with a new code and lifetime. Its previous code stops working."""
    code = generate_code()
    invite.issuer_id = admin.id
    invite.code_hash = hash_code(code)
    invite.expires_at = get_now() + INVITE_LIFETIME
    await add_record(db, invite)
    link = f"{get_settings().app_url}/join?code={code}"
    qr_code = await to_thread.run_sync(render_qr_code, link)
    return IssuedInvite(**invite.model_dump(), code=code, link=link, qr_code=qr_code)


async def lock_invite(db: AsyncSession, admin: Principal, invite_id: UUID) -> Invite:
    statement = select(Invite).where(Invite.org_id == admin.org_id, Invite.id == invite_id)
    return await fetch_record(db, statement.with_for_update())


async def resend_invite(db: AsyncSession, admin: Principal, invite_id: UUID) -> IssuedInvite:
    return await issue_code(db, admin, await lock_invite(db, admin, invite_id))


async def revoke_invite(db: AsyncSession, admin: Principal, invite_id: UUID) -> None:
    invite = await lock_invite(db, admin, invite_id)
    await db.delete(invite)
    record_audit_entry(db, admin, AuditResource.INVITE, AuditVerb.REVOKED, invite.email)


async def send_invite_mail(admin: Principal, invite: IssuedInvite, language: Language) -> None:
    await send_mail(
        invite.email,
        INVITE_TEMPLATE,
        language,
        name=invite.name,
        sender=admin.name,
        organisation=admin.organisation_name,
        link=invite.link,
        code=invite.code,
        day_count=INVITE_LIFETIME.days,
    )


async def accept_invite(db: AsyncSession, body: RedeemCodeInput) -> User:
    statement = select(Invite).where(
        Invite.code_hash == hash_code(body.code), Invite.expires_at > get_now()
    )
    invite = (await db.exec(statement.with_for_update())).first()
    if invite is None:
        raise build_code_error()
    await db.delete(invite)
    user = User(
        org_id=invite.org_id,
        role=invite.role,
        name=invite.name,
        email=invite.email,
        password_hash=await hash_password(body.password),
        site_ids=invite.site_ids,
        company_id=invite.company_id,
    )
    await add_user(db, user)
    await link_roster_entry(db, user, invite.employee_id)
    await announce_user_change(db, user.org_id, user.id)
    return user
