from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.credentials import generate_code, hash_code, hash_password
from crewmark.accounts.models import User
from crewmark.accounts.schemas import RedeemCodeInput
from crewmark.accounts.service import add_user, build_code_error, build_email_conflict
from crewmark.core.clock import get_now
from crewmark.core.database import add_record
from crewmark.core.mail import send_mail
from crewmark.core.pagination import Keyset, Page, PageRequest, fetch_page
from crewmark.core.principal import STAFF_ROLES, Principal
from crewmark.core.schemas import Line
from crewmark.core.settings import get_settings
from crewmark.invites.models import Invite
from crewmark.invites.schemas import InviteInput, InviteOutput, IssuedInvite
from crewmark.organisations.models import CompanyKind
from crewmark.organisations.references import check_company_id, check_site_ids

INVITE_LIFETIME = timedelta(days=14)
BY_NAME = Keyset(Invite.name, Invite.id, value_types=tuple[Line, UUID])


async def list_invites(
    db: AsyncSession, admin: Principal, paging: PageRequest
) -> Page[InviteOutput]:
    statement = select(Invite).where(Invite.org_id == admin.org_id)
    return await fetch_page(db, statement, keyset=BY_NAME, paging=paging, item_type=InviteOutput)


async def create_invite(db: AsyncSession, admin: Principal, body: InviteInput) -> IssuedInvite:
    """Replaces any pending invite to the same address."""
    is_staff = body.role in STAFF_ROLES
    await check_site_ids(db, admin.org_id, body.site_ids)
    if not is_staff:
        kind = CompanyKind(body.role.value)
        await check_company_id(db, admin.org_id, body.company_id, kind=kind, field="companyId")
    members = select(User.id).where(User.org_id == admin.org_id, User.email == body.email)
    if (await db.exec(members)).first():
        raise build_email_conflict()
    await db.exec(
        delete(Invite).where(col(Invite.org_id) == admin.org_id, col(Invite.email) == body.email)
    )
    code = generate_code()
    invite = Invite(
        org_id=admin.org_id,
        name=body.name,
        email=body.email,
        role=body.role,
        site_ids=body.site_ids if is_staff else [],
        company_id=None if is_staff else body.company_id,
        code_hash=hash_code(code),
        expires_at=get_now() + INVITE_LIFETIME,
    )
    await add_record(db, invite)
    link = f"{get_settings().app_url}/join?code={code}"
    return IssuedInvite.model_validate({**invite.model_dump(), "code": code, "link": link})


async def send_invite_mail(admin: Principal, invite: IssuedInvite) -> None:
    await send_mail(
        recipient=invite.email,
        subject=f"Join {admin.organisation_name} on Crewmark",
        body=f"Hello {invite.name},\n\n{admin.name} has invited you to {admin.organisation_name}."
        f"\n\nOpen this link to choose your password:\n{invite.link}\n\n"
        f'Or tap "Join with an invite" in the Crewmark app and enter {invite.code}\n\n'
        f"The invite works once, within {INVITE_LIFETIME.days} days.\n",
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
    return await add_user(db, user)
